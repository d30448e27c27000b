import * as fc from 'fast-check';

import { FIRST_MIDI_SOURCE_ID, TOUCH_SOURCE_ID } from '../../../src/constants/noteSources.js';
import { createPatch } from '../../../src/domain/patch.js';
import { getLargestStep, getPeak, sliceSeconds } from '../../support/signalAnalysis.js';
import { getSpectralCentroidHz } from '../../support/spectrumAnalysis.js';
import { createPlayer, midi, SAMPLE_RATE, SINE_PATCH } from './enginePlayer.js';

let player;
let engine;

beforeEach(() => {
  player = createPlayer();
  engine = player.engine;
});

describe('byte parser', () => {
  const STREAM = [0x90, 0x3c, 0xf8, 0x64, 0x40, 0x64, 0x3c, 0x00];

  test.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
    'follows running status across a clock byte when split at byte %i',
    (splitIndex) => {
      engine.sendMidi(STREAM.slice(0, splitIndex));
      engine.sendMidi(STREAM.slice(splitIndex));

      expect(player.pollChanges().heldNotes).toEqual([64]);
      // Note 60 is in its release.
      expect(engine.getMeter().voiceCount).toBe(2);
    }
  );

  test('discards the data of a system exclusive message', () => {
    engine.sendMidi([...midi.noteOn(60), 0xf0, 64, 100, 0xf7, 67, 100]);

    expect(player.pollChanges().heldNotes).toEqual([60]);
  });

  test('keeps the running status of each source apart', () => {
    engine.sendMidi([0x90, 60], 2);
    engine.sendMidi([0x80, 72, 0], 3);
    engine.sendMidi([100], 2);

    expect(player.pollChanges().heldNotes).toEqual([60]);
  });

  test('never leaves a note that a panic cannot stop, whatever the bytes', () => {
    const packetArbitrary = fc.record({
      bytes: fc.uint8Array({ maxLength: 400, size: 'max' }),
      sourceId: fc.integer({ min: 0, max: 15 }),
    });
    const scenarioArbitrary = fc.tuple(fc.array(packetArbitrary), fc.boolean(), fc.boolean());
    fc.assert(
      fc.property(scenarioArbitrary, ([packets, isLatchEnabled, isArpeggiatorEnabled]) => {
        engine.setParam('isLatchEnabled', isLatchEnabled);
        engine.setParam('arpeggiator.isEnabled', isArpeggiatorEnabled);
        for (const { bytes, sourceId } of packets) {
          engine.sendMidi(bytes, sourceId);
          player.render(0.003);
        }

        engine.releaseAllNotes();
        player.render(0.02);

        expect(getPeak(player.render(0.15).left)).toBe(0);
      }),
      { seed: 1, numRuns: 150 }
    );
  });
});

describe('controllers', () => {
  test.each([
    ['up', [0xe0, 0x7f, 0x7f], 71],
    ['down', [0xe0, 0x00, 0x00], 67],
  ])('a full pitch bend %s is two semitones', (_, message, expectedNote) => {
    player.sendMessages(midi.noteOn(69), message);

    expect(player.measurePitchErrorCents(expectedNote)).toBeCloseTo(0, 0);
  });

  test('the mod wheel adds vibrato', () => {
    player.sendMessages(midi.noteOn(81));
    const plainStep = getLargestStep(player.render(0.5).left);

    player.sendMessages(midi.controlChange(1, 127));

    // The slope of a sine is proportional to its frequency.
    expect(getLargestStep(player.render(0.5).left)).toBeGreaterThan(1.01 * plainStep);
  });

  test('channel pressure brightens the sound', () => {
    engine.loadPatch(createPatch({ cutoff: 500 }));
    player.sendMessages(midi.noteOn(48));
    const plainCentroidHz = getSpectralCentroidHz(player.measureSpectrum());

    player.sendMessages([0xd0, 127]);

    expect(getSpectralCentroidHz(player.measureSpectrum())).toBeGreaterThan(1.5 * plainCentroidHz);
  });

  test('a program change is reported each time it is sent', () => {
    player.sendMessages([0xc0, 5]);
    player.pollChanges();

    player.sendMessages([0xc0, 5]);

    expect(player.pollChanges().programNumber).toBe(5);
  });

  test('bank select moves a program change by 128 presets per bank', () => {
    player.sendMessages(midi.controlChange(0, 2), [0xc0, 5]);

    expect(player.pollChanges().programNumber).toBe(261);
  });

  test('a disconnect returns its source to the first bank', () => {
    player.sendMessages(midi.controlChange(0, 2));
    player.engine.releaseSource(FIRST_MIDI_SOURCE_ID);

    player.sendMessages([0xc0, 5]);

    expect(player.pollChanges().programNumber).toBe(5);
  });
});

describe('channel mode messages', () => {
  test('all sound off silences a held note within 20 ms without a click', () => {
    player.sendMessages(midi.noteOn(60));
    const steadyStep = getLargestStep(player.render(0.2).left);

    const { left } = player.render(0.1, [
      { timeSeconds: 0.01, apply: () => player.sendMessages(midi.controlChange(120, 0)) },
    ]);

    expect(getPeak(sliceSeconds(left, SAMPLE_RATE, 0.03))).toBe(0);
    expect(getLargestStep(left)).toBeLessThan(2 * steadyStep);
  });

  test('reset all controllers lifts the pedal and centres the bend', () => {
    player.sendMessages(midi.pedalDown(), midi.noteOn(60), midi.noteOff(60));
    player.sendMessages(midi.noteOn(69), midi.fullBendUp());

    player.sendMessages(midi.controlChange(121, 0));

    expect(player.measureSoundingNotes()).toEqual([69]);
  });

  test('all notes off releases only its own channel', () => {
    player.sendMessages(midi.noteOn(60, 1), midi.noteOn(64, 2), midi.controlChange(123, 0, 1));

    expect(player.measureSoundingNotes()).toEqual([64]);
  });

  test('all notes off respects the pedal', () => {
    player.sendMessages(midi.pedalDown(), midi.noteOn(60), midi.controlChange(123, 0));

    expect(player.measureSoundingNotes()).toEqual([60]);
  });
});

describe('panic', () => {
  test('cuts effect tails', () => {
    engine.loadPatch(createPatch({ ...SINE_PATCH, fx: [{ type: 'Reverb' }, { type: 'Delay' }] }));
    engine.noteOn(60, 100);
    player.render(0.5);

    engine.releaseAllNotes();
    player.render(0.02);

    expect(getPeak(player.render(0.6).left)).toBe(0);
  });

  test('lifts a pedal that is stuck down', () => {
    player.sendMessages(midi.pedalDown());

    engine.releaseAllNotes();
    player.sendMessages(midi.noteOn(60), midi.noteOff(60));

    expect(player.measureSoundingNotes()).toEqual([]);
  });

  test('does not stop a note that follows it', () => {
    engine.noteOn(60, 100);
    engine.releaseAllNotes();
    engine.noteOn(64, 100);

    expect(player.measureSoundingNotes()).toEqual([64]);
  });
});

describe('channel filter', () => {
  test('passes only the chosen channel', () => {
    engine.setParam('midiChannel', 2);

    player.sendMessages(midi.noteOn(60, 1), midi.noteOn(64, 2));

    expect(player.measureSoundingNotes()).toEqual([64]);
  });

  test('does not apply to the on-screen keyboard and strips', () => {
    engine.setParam('midiChannel', 2);

    engine.noteOn(69, 100);
    engine.sendMidi(midi.fullBendUp(), TOUCH_SOURCE_ID);

    expect(player.measureSoundingNotes()).toEqual([71]);
  });

  test('releases the held notes of a channel that it starts to exclude', () => {
    player.sendMessages(midi.noteOn(60, 1), midi.noteOn(64, 2));
    player.render(0.01);

    engine.setParam('midiChannel', 2);

    expect(player.measureSoundingNotes()).toEqual([64]);
  });
});

describe('MIDI activity', () => {
  test('is reported for a device', () => {
    player.sendMessages(midi.fullBendUp());

    expect(player.pollChanges()).toEqual({ hasMidiActivity: true });
  });

  test('is not reported for clock bytes or the on-screen strips', () => {
    engine.sendMidi([0xf8, 0xfe]);
    engine.sendMidi(midi.controlChange(1, 90), TOUCH_SOURCE_ID);

    expect(player.pollChanges()).toEqual({});
  });
});

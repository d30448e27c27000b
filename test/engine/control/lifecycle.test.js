import { createOfflineRenderer } from '../../../scripts/offline/offlineRenderer.js';
import { PARAMETERS } from '../../../src/constants/parameters.js';
import { createPatch } from '../../../src/domain/patch.js';
import { getPeak } from '../../support/signalAnalysis.js';
import { createPlayer, midi } from './enginePlayer.js';

let player;
let engine;

beforeEach(() => {
  player = createPlayer();
  engine = player.engine;
});

describe('parameters', () => {
  const numericPaths = PARAMETERS.filter(({ kind }) => kind !== 'enum').map(({ path }) => path);

  test.each([NaN, Infinity, -Infinity])('ignore %p, and the next note sounds', (value) => {
    const valuesBefore = engine.getParameterValues();

    numericPaths.forEach((path) => engine.setParam(path, value));
    engine.setTempo(value);
    engine.noteOn(69, 100);

    expect(engine.getParameterValues()).toEqual(valuesBefore);
    expect(player.measureSoundingNotes()).toEqual([69]);
  });

  test('ignore a non-finite value in a patch and take the rest', () => {
    engine.loadPatch(createPatch({ cutoff: NaN, resonance: 0.5 }));

    expect(engine.getParameterValues()).toMatchObject({ cutoff: 20000, resonance: 0.5 });
  });

  test('are clamped to their range', () => {
    engine.setParam('cutoff', -5);
    engine.setParam('voices', 1e9);
    engine.noteOn(69, 100);
    player.render(0.05);

    expect(engine.getParameterValues()).toMatchObject({ cutoff: 20, voices: 16 });
  });

  test('refuse an unknown option by name', () => {
    expect(() => engine.setParam('filterType', 'Comb')).toThrow(
      'filterType must be one of LP, HP, BP, Notch, Morph, received Comb'
    );
  });

  test('are not reported back to the app that set them', () => {
    engine.setParam('cutoff', 777);
    engine.loadPatch(createPatch({ drive: 1 }));

    expect(player.pollChanges()).toEqual({});
  });
});

describe('restarting the output', () => {
  test('at 44.1 kHz keeps the patch, the tempo and the mappings', () => {
    engine.setTempo(97.5);
    engine.setMidiMappings([{ paramPath: 'drive', channel: 1, cc: 20 }]);
    const valuesBefore = engine.getParameterValues();

    player.prepare(44100);
    player.sendMessages(midi.controlChange(20, 127));
    player.render(0.01);

    expect(engine.getParameterValues()).toEqual({ ...valuesBefore, drive: 1 });
  });

  test('at 44.1 kHz keeps a held note sounding at the same pitch', () => {
    engine.noteOn(69, 100);
    player.render(0.1);

    player.prepare(44100);

    expect(player.measurePitchErrorCents(69)).toBeCloseTo(0, 0);
  });

  test('does not replay the notes tapped while it was stopped', () => {
    player.tapKeys(60, 64);
    player.sendMessages(midi.pedalDown(), midi.noteOn(67), midi.noteOff(67));

    player.prepare(48000);

    expect(getPeak(player.render(0.1).left)).toBe(0);
  });

  test('does not lose a note-off sent while it was stopped', () => {
    engine.noteOn(60, 100);
    engine.noteOn(64, 100);
    player.render(0.1);
    engine.noteOff(60);

    player.prepare(48000);

    expect(player.measureSoundingNotes()).toEqual([64]);
  });

  test('does not lose the last of many changes made while it was stopped', () => {
    for (let cutoff = 20; cutoff <= 5000; cutoff += 1) {
      engine.setParam('cutoff', cutoff);
    }

    player.prepare(48000);

    expect(engine.getParameterValues().cutoff).toBe(5000);
  });

  test.each([0, 7999, 192001, NaN])('refuses the sample rate %p', (sampleRate) => {
    expect(() => createOfflineRenderer({ sampleRate })).toThrow(
      `sampleRate must be in 8000..192000, received ${sampleRate}`
    );
  });
});

import { createNoteEvents } from '../../../scripts/offline/offlineRenderer.js';
import { EFFECTS_BY_TYPE } from '../../../src/constants/effects.js';
import { createEffectSlot, createPatch } from '../../../src/domain/patch.js';
import {
  createEvent,
  createMidiEvent,
  createParameterEvent,
  renderEvents,
  sliceLeft,
} from '../../support/noteRendering.js';
import {
  getLargestDifference,
  getPeak,
  getPeakDb,
  getRms,
  toDecibels,
} from '../../support/signalAnalysis.js';
import {
  ACTIVE_EFFECT_TYPES,
  TONE_BURST,
  findRiseTimesMs,
  getSpanLevelDb,
  renderChain,
  renderEffect,
  SAW,
} from './effectRendering.js';

const EMPTY_SLOT = createEffectSlot('None');
const ALL_SOUND_OFF = [0xb0, 120, 0];
const CHORD_EVENTS = [48, 52, 55, 62].flatMap((note) => createNoteEvents(note));

const createEchoSlot = (delayTimeMs, mix = 1) =>
  createEffectSlot('Delay', mix, { isTempoSynced: 0, delayTimeMs, feedbackGain: 0 });

const createPatchEvent = (timeSeconds, differences) =>
  createEvent(timeSeconds, (engine) => engine.loadPatch(createPatch(differences)));

test('runs the same effect in all three slots in series', () => {
  const audio = renderChain(
    TONE_BURST,
    [50, 110, 230].map((timeMs) => createEchoSlot(timeMs)),
    { note: 81 }
  );

  expect(findRiseTimesMs(audio)).toEqual([390]);
});

test('keeps a tail ringing over a patch change that keeps the effect type', () => {
  const fx = [createEffectSlot('Reverb', 0.5)];
  const events = [createPatchEvent(0.2, { ...TONE_BURST, model: 'Dual', fx })];

  const [changed, unchanged] = [events, []].map((list) =>
    renderChain(TONE_BURST, fx, { events: list })
  );

  expect(getSpanLevelDb(changed, 0.3)).toBeCloseTo(getSpanLevelDb(unchanged, 0.3), 1);
});

describe.each(ACTIVE_EFFECT_TYPES)('%s', (type) => {
  const slot = createEffectSlot(type);

  test('sounds the same in every slot', () => {
    const first = renderChain(SAW, [slot]);

    for (const fx of [
      [EMPTY_SLOT, slot],
      [EMPTY_SLOT, EMPTY_SLOT, slot],
    ]) {
      expect(getLargestDifference(renderChain(SAW, fx).left, first.left)).toBe(0);
    }
    expect(getLargestDifference(renderChain(SAW, []).left, first.left)).toBeGreaterThan(0.01);
  });

  test('keeps the level of a note at a mix of zero', () => {
    const audio = renderEffect(SAW, type, { mix: 0 });

    expect(getSpanLevelDb(audio, 0.1)).toBeCloseTo(getSpanLevelDb(renderChain(SAW, []), 0.1), 1);
  });

  test.each([0.5, 1])('keeps a chord within 3 dB of its dry power at a mix of %f', (mix) => {
    const getPowerDb = (fx) => {
      const patch = createPatch({ fx });
      const { left, right } = renderEvents({}, CHORD_EVENTS, { patch, durationSeconds: 4 });
      return toDecibels(Math.hypot(getRms(left), getRms(right)));
    };

    expect(Math.abs(getPowerDb([createEffectSlot(type, mix)]) - getPowerDb([]))).toBeLessThan(3);
  });

  test('stays silent when loaded twice without notes', () => {
    const params = Object.fromEntries(
      EFFECTS_BY_TYPE[type].parameters.map(({ key, max }) => [key, max])
    );
    const fx = Array(3).fill({ type, mix: 1, params });
    const events = [0, 0.1].flatMap((time) => [
      createPatchEvent(time, { fx }),
      createPatchEvent(time + 0.05, {}),
    ]);

    expect(getPeak(renderEvents({}, events).left)).toBe(0);
  });

  test('replays nothing of the effect that used the slot before', () => {
    const previousSlot = type === 'Delay' ? createEffectSlot('Reverb') : createEchoSlot(200);
    const events = [createPatchEvent(0.3, { fx: [createEffectSlot(type, 1)] })];

    const audio = renderChain(SAW, [previousSlot], {
      heldSeconds: 0.1,
      events,
      durationSeconds: 1,
    });

    expect(getPeak(sliceLeft(audio, 0.33))).toBe(0);
  });

  test('is silent 20 ms after All Sound Off', () => {
    const events = [createMidiEvent(0.4, ALL_SOUND_OFF)];

    const audio = renderChain(SAW, [slot, slot, slot], { events, durationSeconds: 1 });

    expect(getPeakDb(sliceLeft(audio, 0.42))).toBeLessThan(-90);
  });

  test('renders the same samples in blocks of 1, 37, 512 and 4096 frames', () => {
    const events = [
      createParameterEvent(0.0777, 'fx.0.mix', 0.8),
      createParameterEvent(0.1, 'tempo', 280),
    ];
    const options = { parameters: { tempo: 300 }, heldSeconds: 0.05, events, durationSeconds: 0.2 };

    const [expected, ...others] = [4096, 512, 37, 1].map((blockSize) =>
      renderChain(SAW, [slot], { ...options, blockSize })
    );

    for (const audio of others) {
      expect(getLargestDifference(audio.left, expected.left)).toBeLessThan(1e-5);
      expect(getLargestDifference(audio.right, expected.right)).toBeLessThan(1e-5);
    }
  });

  test.each([8000, 192000])('sounds at both ends of every range at %i Hz', (sampleRate) => {
    for (const end of ['min', 'max']) {
      const entries = EFFECTS_BY_TYPE[type].parameters.map((row) => [row.key, row[end]]);

      const audio = renderEffect(
        SAW,
        type,
        { mix: 0.5, ...Object.fromEntries(entries) },
        { sampleRate, durationSeconds: 0.3 }
      );

      expect(getPeak(audio.left)).toBeGreaterThan(0.05);
      expect(getPeak(audio.left)).toBeLessThan(0.9);
    }
  });
});

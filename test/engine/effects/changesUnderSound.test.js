import { EFFECTS_BY_TYPE } from '../../../src/constants/effects.js';
import { createEffectSlot } from '../../../src/domain/patch.js';
import { CLICK_STEP_RATIO, getZipperLevelDb } from '../../support/clickAnalysis.js';
import { createParameterEvent, sliceLeft } from '../../support/noteRendering.js';
import { getLargestStep } from '../../support/signalAnalysis.js';
import { ACTIVE_EFFECT_TYPES, renderChain, SINE } from './effectRendering.js';

// Off the beat grid and away from the sine's zero crossings.
const CHANGE_SECONDS = 0.4133;
const NOTE_OPTIONS = { note: 57, durationSeconds: 0.8 };

/** Settings under which an effect adds no edges of its own to a sine. */
const SMOOTH_PARAMS_BY_TYPE = {
  Delay: { isTempoSynced: 0, delayTimeMs: 130 },
  Distortion: { inputGainDb: 6 },
  Decimator: { sampleRateHz: 44100, bitDepth: 16 },
};

function createSmoothSlot(type, params) {
  return createEffectSlot(type, 0.7, { ...SMOOTH_PARAMS_BY_TYPE[type], ...params });
}

function getStep(slot, events) {
  return getLargestStep(sliceLeft(renderChain(SINE, [slot], { ...NOTE_OPTIONS, events }), 0.05));
}

const steadyStepsBySlot = new Map();

function getSteadyStep(slot) {
  const key = JSON.stringify(slot);
  steadyStepsBySlot.set(key, steadyStepsBySlot.get(key) ?? getStep(slot));
  return steadyStepsBySlot.get(key);
}

/**
 * Returns the largest step of a render that changes at CHANGE_SECONDS, relative to the largest of
 * the dry sine and of the renders that stay on either setting. It spans any delayed click too.
 */
function getChangeStepRatio(fromSlot, toSlot, changesByPath) {
  const events = Object.entries(changesByPath).map(([path, value]) =>
    createParameterEvent(CHANGE_SECONDS, path, value)
  );
  const steadySteps = [createEffectSlot('None'), fromSlot, toSlot].map(getSteadyStep);
  return getStep(fromSlot, events) / Math.max(...steadySteps);
}

function getTypeChangeStepRatio(fromType, toType) {
  const toSlot = createSmoothSlot(toType);
  const paramEntries = Object.entries(toSlot.params).map(([key, value]) => [
    `fx.0.${toType}.${key}`,
    value,
  ]);
  const changes = { ...Object.fromEntries(paramEntries), 'fx.0.type': toType };
  return getChangeStepRatio(createSmoothSlot(fromType), toSlot, changes);
}

describe.each(ACTIVE_EFFECT_TYPES)('%s', (type) => {
  const { parameters } = EFFECTS_BY_TYPE[type];
  const otherType = type === 'Delay' ? 'Reverb' : 'Delay';

  test.each([
    ['None', type],
    [type, 'None'],
    [type, otherType],
  ])('changes from %s to %s without a click', (fromType, toType) => {
    expect(getTypeChangeStepRatio(fromType, toType)).toBeLessThan(CLICK_STEP_RATIO);
  });

  test('jumps from dry to wet without a click', () => {
    const [dry, wet] = [0, 1].map((mix) => ({ ...createSmoothSlot(type), mix }));

    expect(getChangeStepRatio(dry, wet, { 'fx.0.mix': 1 })).toBeLessThan(CLICK_STEP_RATIO);
  });

  test.each(parameters)('jumps between the ends of $key without a click', ({ key, min, max }) => {
    const isSyncedDivision = key === 'divisionDenominator' && type !== 'Repeat';
    const createSlot = (value) =>
      createSmoothSlot(type, { ...(isSyncedDivision && { isTempoSynced: 1 }), [key]: value });

    for (const [from, to] of [
      [min, max],
      [max, min],
    ]) {
      const ratio = getChangeStepRatio(createSlot(from), createSlot(to), {
        [`fx.0.${type}.${key}`]: to,
      });
      expect(ratio).toBeLessThan(CLICK_STEP_RATIO);
    }
  });
});

test.each(['Delay', 'Repeat', 'Tremolo'])(
  'a synced %s follows a tempo jump without a click',
  (type) => {
    const slot = createSmoothSlot(type, { isTempoSynced: 1 });

    expect(getChangeStepRatio(slot, slot, { tempo: 287 })).toBeLessThan(CLICK_STEP_RATIO);
  }
);

// The Decimator's steps are its purpose.
describe.each(ACTIVE_EFFECT_TYPES.filter((type) => type !== 'Decimator'))('%s', (type) => {
  const rows = [
    { path: 'fx.0.mix', min: 0, max: 1 },
    ...EFFECTS_BY_TYPE[type].parameters
      .filter(({ kind }) => kind === 'number')
      .map((row) => ({ ...row, path: `fx.0.${type}.${row.key}` })),
  ];

  test.each(rows)('has no zipper noise while $path is turned', ({ path, min, max }) => {
    const events = Array.from({ length: 30 }, (_, index) =>
      createParameterEvent(0.2 + index / 100, path, min + ((max - min) * index) / 29)
    );

    const audio = renderChain(SINE, [createSmoothSlot(type)], {
      note: 45,
      events,
      durationSeconds: 0.5,
    });

    expect(getZipperLevelDb(sliceLeft(audio, 0.2))).toBeLessThan(-80);
  });
});

import { createOfflineRenderer } from '../../../scripts/offline/offlineRenderer.js';
import { FACTORY_PRESETS, INIT_PRESET } from '../../../src/domain/factoryPresets.js';
import { getMaxMomentaryLoudness } from '../../support/loudness.js';
import {
  isPercussive,
  measurePresetChord,
  measurePresetNote,
} from '../../support/presetAnalysis.js';
import { getPeakDb } from '../../support/signalAnalysis.js';

const PRESETS = [INIT_PRESET, ...FACTORY_PRESETS];

let measurements;

beforeAll(() => {
  measurements = PRESETS.map(({ name, patch }) => ({
    name,
    isPercussive: isPercussive(patch),
    ...measurePresetNote(patch),
    ...measurePresetChord(patch),
  }));
}, 180000);

/** Returns the presets whose `field` is more than `tolerance` from the median of `group`. */
function findOutliers(group, field, tolerance) {
  const median = group.map((preset) => preset[field]).sort((first, second) => first - second)[
    group.length >> 1
  ];
  return group.filter((preset) => Math.abs(preset[field] - median) > tolerance);
}

test('the loudness meter reads -3.01 LUFS for a full-scale 997 Hz sine in one channel', () => {
  const left = Float32Array.from({ length: 48000 }, (_, index) =>
    Math.sin((2 * Math.PI * 997 * index) / 48000)
  );

  expect(getMaxMomentaryLoudness({ left, right: new Float32Array(48000) })).toBeCloseTo(-3.01, 1);
});

test('every preset is audible', () => {
  expect(measurements.filter(({ peakDb }) => peakDb < -24)).toEqual([]);
});

test('no preset has a DC offset above -60 dBFS', () => {
  expect(measurements.filter(({ dcOffset }) => dcOffset > 0.001)).toEqual([]);
});

test('every preset ends in silence', () => {
  expect(measurements.filter(({ tailSeconds }) => tailSeconds === Infinity)).toEqual([]);
});

// Soft clipping begins above this level, so a lower peak is the unclipped one.
test('no preset reaches -1 dBFS on a four-note chord at velocity 100', () => {
  expect(measurements.filter(({ chordPeakDb }) => chordPeakDb >= -1)).toEqual([]);
});

test('sustained presets are within 3 LU of their median loudness', () => {
  const sustainedPresets = measurements.filter((preset) => !preset.isPercussive);

  expect(findOutliers(sustainedPresets, 'loudnessLufs', 3)).toEqual([]);
});

test('percussive presets are within 3 dB of their median peak', () => {
  const percussivePresets = measurements.filter((preset) => preset.isPercussive);

  expect(findOutliers(percussivePresets, 'peakDb', 3)).toEqual([]);
});

test('loading every preset twice without a note stays below -90 dBFS', () => {
  const { engine, render } = createOfflineRenderer();

  const peaksDb = [...PRESETS, ...PRESETS].map(({ patch }) => {
    engine.loadPatch(patch);
    return getPeakDb(render(0.05).left);
  });

  expect(Math.max(...peaksDb)).toBeLessThan(-90);
});

import { getParameter } from '../../../src/domain/parameterValue.js';
import {
  arePatchesEqual,
  createPatch,
  getPatchValue,
  INIT_PATCH,
  setPatchValue,
  toEngineValues,
} from '../../../src/domain/patch.js';

const DELAY_PATCH = createPatch({
  fx: [{ type: 'Delay', mix: 0.3, params: { feedbackGain: 0.5 } }],
});

test('sets an envelope value without changing the original patch', () => {
  const patch = setPatchValue(INIT_PATCH, 'ampEnv.attack', 250);

  expect([patch.ampEnv.attack, INIT_PATCH.ampEnv.attack]).toEqual([250, 3]);
});

test('fills a missing effect parameter with its default', () => {
  expect(getPatchValue(DELAY_PATCH, 'fx.0.Delay.delayTimeMs')).toBe(375);
});

test('keeps only the parameters of the new effect when the type changes', () => {
  const patch = setPatchValue(DELAY_PATCH, 'fx.0.type', 'Decimator');

  expect(patch.fx[0].params).toEqual({ sampleRateHz: 8000, bitDepth: 8 });
});

test('ignores a parameter of an inactive effect', () => {
  expect(setPatchValue(DELAY_PATCH, 'fx.0.Phaser.feedbackGain', 0.1)).toBe(DELAY_PATCH);
});

test('treats a patch as equal once a value returns to its original', () => {
  const editedPatch = setPatchValue(INIT_PATCH, 'cutoff', 500);

  expect(arePatchesEqual(setPatchValue(editedPatch, 'cutoff', 20000), INIT_PATCH)).toBe(true);
});

test('gives the engine each value at the index of its row', () => {
  const engineValues = toEngineValues(DELAY_PATCH);

  expect(engineValues[getParameter('fx.0.Delay.feedbackGain').index]).toBe(0.5);
});

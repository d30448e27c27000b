import { createOfflineRenderer } from '../../../scripts/offline/offlineRenderer.js';
import { FACTORY_PRESETS } from '../../../src/domain/factoryPresets.js';
import { CLICK_STEP_RATIO } from '../../support/clickAnalysis.js';
import { getLargestStep, sliceSeconds } from '../../support/signalAnalysis.js';

const SAMPLE_RATE = 48000;
const LOAD_SECONDS = 0.2;
const TRANSITION_END_SECONDS = 0.3;
const DURATION_SECONDS = 0.4;

/** Holds two notes of `firstPreset`, loads `secondPreset`, and returns the left channel. */
function renderChange({ engine, prepare, render }, firstPreset, secondPreset) {
  engine.releaseAllNotes();
  engine.loadPatch(firstPreset.patch);
  prepare(SAMPLE_RATE);
  [55, 64].forEach((note) => engine.noteOn(note, 100));
  const load = { timeSeconds: LOAD_SECONDS, apply: () => engine.loadPatch(secondPreset.patch) };
  return render(DURATION_SECONDS, [load]).left;
}

/** A struck preset strikes the held notes again, so its own attack is part of the reference. */
function getTransitionStepRatio(renderer, firstPreset, secondPreset) {
  const samples = renderChange(renderer, firstPreset, secondPreset);
  const getStep = (...span) => getLargestStep(sliceSeconds(samples, SAMPLE_RATE, ...span));
  const referenceStep = Math.max(
    getStep(0, LOAD_SECONDS),
    getStep(TRANSITION_END_SECONDS),
    getLargestStep(renderChange(renderer, secondPreset, secondPreset))
  );
  return getStep(LOAD_SECONDS, TRANSITION_END_SECONDS) / referenceStep;
}

test('stepping to the next factory preset under held notes makes no click', () => {
  const renderer = createOfflineRenderer();

  const changes = FACTORY_PRESETS.slice(1).map((preset, previousIndex) => ({
    name: preset.name,
    stepRatio: getTransitionStepRatio(renderer, FACTORY_PRESETS[previousIndex], preset),
  }));

  expect(changes.filter(({ stepRatio }) => stepRatio >= CLICK_STEP_RATIO)).toEqual([]);
});

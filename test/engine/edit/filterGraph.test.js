import { createNoteEvents, renderOffline } from '../../../scripts/offline/offlineRenderer.js';
import { FILTER_TYPES } from '../../../src/constants/parameters.js';
import { getFilterLevelDb } from '../../../src/domain/graphs/filterGraph.js';
import { createPatch } from '../../../src/domain/patch.js';
import { getNoteFrequencyHz, sliceSeconds } from '../../support/signalAnalysis.js';
import { getLevelDb, getSpectrum } from '../../support/spectrumAnalysis.js';

const NOTE = 60;
const HARMONICS_HZ = [1, 2, 3, 5, 8].map((number) => number * getNoteFrequencyHz(NOTE));

function getHarmonicLevelsDb(patch) {
  const events = createNoteEvents(NOTE, { velocity: 60 });
  const { left, sampleRate } = renderOffline({ patch, events, durationSeconds: 0.4 });
  const spectrum = getSpectrum(sliceSeconds(left, sampleRate, 0.1, 0.4), sampleRate);
  return HARMONICS_HZ.map((frequencyHz) => getLevelDb(spectrum, frequencyHz));
}

test.each(FILTER_TYPES)('the %s graph is within 0.5 dB of the engine', (filterType) => {
  const patch = createPatch({ filterType, cutoff: 900, resonance: 0.5, filterMorph: 0.3 });
  const unfilteredLevelsDb = getHarmonicLevelsDb(createPatch());

  const errorsDb = getHarmonicLevelsDb(patch).map((levelDb, index) =>
    Math.abs(levelDb - unfilteredLevelsDb[index] - getFilterLevelDb(patch, HARMONICS_HZ[index]))
  );

  expect(Math.max(...errorsDb)).toBeLessThan(0.5);
});

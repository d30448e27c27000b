import { measureAliasingDb } from '../../support/aliasingMeasurement.js';
import { getNoteSpectrum } from '../../support/noteRendering.js';
import { getNoteFrequencyHz } from '../../support/signalAnalysis.js';
import { findStrongestComponent } from '../../support/spectrumAnalysis.js';

test.each([96, 108])("Init's saw aliases at or below -110 dB on note %i", (note) => {
  expect(measureAliasingDb({ edit2: 0 }, note)).toBeLessThanOrEqual(-110);
});

test.each([0, 1])('Analog at Shape %i aliases at or below -100 dB on note 96', (edit1) => {
  expect(measureAliasingDb({ edit1 }, 96)).toBeLessThanOrEqual(-100);
});

test.each([
  ['Analog', -90],
  ['Dual', -90],
  ['Unison', -90],
  ['Chord', -90],
  ['Additive', -90],
  ['Sync', -60],
  ['Formant', -60],
  ['VPM', -60],
  ['Wavefold', -60],
  ['FM FB', -60],
  ['Ring/Cross', -60],
])('%s aliases at or below %i dB on note 84', (model, limitDb) => {
  expect(measureAliasingDb({ model }, 84)).toBeLessThanOrEqual(limitDb);
});

test.each([
  [0.25, -75],
  [1, -55],
])('a saw with drive at %f aliases at or below %i dB on note 84', (drive, limitDb) => {
  expect(measureAliasingDb({ edit2: 0, drive }, 84)).toBeLessThanOrEqual(limitDb);
});

test('a saw stays clean below its fundamental under a vibrato of half a semitone', () => {
  const note = 108;

  const spectrum = getNoteSpectrum({ lfoDepth: 0.35 }, { note });

  const aliasDb = findStrongestComponent(spectrum, { maxHz: getNoteFrequencyHz(note) / 2 }).levelDb;
  expect(aliasDb - findStrongestComponent(spectrum).levelDb).toBeLessThan(-75);
});

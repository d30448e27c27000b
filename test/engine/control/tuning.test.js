import { createPatch } from '../../../src/domain/patch.js';
import { getIntervalCents } from '../../support/signalAnalysis.js';
import { findStrongestComponent } from '../../support/spectrumAnalysis.js';
import { createPlayer } from './enginePlayer.js';

const WHITE_KEYS = [60, 62, 64, 65, 67, 69, 71, 72];

function measureFrequencyHz(player, note) {
  player.engine.releaseAllNotes();
  player.engine.noteOn(note, 100);
  return findStrongestComponent(player.measureSpectrum()).frequencyHz;
}

test('Thai tuning puts 171.4 cents between adjacent white keys', () => {
  const player = createPlayer({ parameters: { 'tuning.system': 'Thai 7-tone' } });

  const frequenciesHz = WHITE_KEYS.map((note) => measureFrequencyHz(player, note));

  frequenciesHz.slice(1).forEach((frequencyHz, index) => {
    expect(getIntervalCents(frequencyHz, frequenciesHz[index])).toBeCloseTo(171.4, 0);
  });
});

test('a custom offset moves its pitch class in every octave', () => {
  const player = createPlayer({
    parameters: { 'tuning.system': 'Custom', 'tuning.offsetsCents.9': -35 },
  });

  expect(getIntervalCents(measureFrequencyHz(player, 69), 440)).toBeCloseTo(-35, 0);
  expect(getIntervalCents(measureFrequencyHz(player, 81), 880)).toBeCloseTo(-35, 0);
});

test('Standard tuning ignores the custom offsets', () => {
  const player = createPlayer({ parameters: { 'tuning.offsetsCents.9': -35 } });

  expect(measureFrequencyHz(player, 69)).toBeCloseTo(440, 1);
});

test('the reference pitch sets A4 and survives a preset change', () => {
  const player = createPlayer({ parameters: { 'tuning.referenceHz': 432 } });

  player.engine.loadPatch(createPatch({ model: 'Analog' }));

  expect(measureFrequencyHz(player, 69)).toBeCloseTo(432, 1);
});

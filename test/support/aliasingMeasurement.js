import { getNoteSpectrum } from './noteRendering.js';
import { getNoteFrequencyHz } from './signalAnalysis.js';
import { findStrongestUnexpectedComponent, getHarmonicFrequencies } from './spectrumAnalysis.js';

const convertToRatios = (semitones) => semitones.map((offset) => 2 ** (offset / 12));

/** The fundamentals of a model's harmonic series with both EDIT knobs at 0.5, where not only 1. */
const SERIES_RATIOS_BY_MODEL = {
  Dual: convertToRatios([-0.075, 12.075]),
  Unison: convertToRatios([0, -0.23, 0.19, -0.55, 0.62, -1, 0.97].map((offset) => offset / 4)),
  Chord: convertToRatios([-12, 4, 7, 11]),
};

/**
 * Returns the strongest component below 20 kHz that is not one of the model's partials, in decibels
 * relative to its strongest partial. Both EDIT knobs default to 0.5.
 */
export function measureAliasingDb(parameters, note, options) {
  const spectrum = getNoteSpectrum(
    // A steady filter envelope keeps the models that follow it from sweeping their partials.
    { edit1: 0.5, edit2: 0.5, 'filterEnv.decay': 0, ...parameters },
    { note, durationSeconds: 1, ...options }
  );
  const partialsHz = (SERIES_RATIOS_BY_MODEL[parameters.model] ?? [1]).flatMap((ratio) =>
    getHarmonicFrequencies(ratio * getNoteFrequencyHz(note))
  );
  return findStrongestUnexpectedComponent(spectrum, partialsHz).levelDb;
}

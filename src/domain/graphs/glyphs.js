import { sampleCurve, toUnipolar } from '../curvePath.js';
import {
  getDrift,
  getFraction,
  getSampleAndHold,
  getSaw,
  getSine,
  getSquare,
  getTriangle,
  LFO_WAVEFORMS,
} from './waveforms.js';

const SEGMENT_COUNT = 160;

function getPeak(x, center, width) {
  return Math.exp(-(((x - center) / width) ** 2));
}

/** The lines of each model's glyph, as functions from x in 0..1 to a value in -1..1. */
const MODEL_GLYPH_LINES = {
  Analog: [(x) => getSaw(2 * x + 0.5)],
  Dual: [(x) => 0.55 + 0.45 * getSaw(3 * x + 0.5), (x) => -0.55 + 0.45 * getSaw(2 * x + 0.5)],
  'Ring/Cross': [(x) => getSine(x) * getSine(6 * x)],
  Noise: [(x) => getDrift(12 * x) * (0.75 + 0.25 * getSine(2.3 * x))],
  Sync: [
    (x) => getTriangle(2.4 * getFraction(1.999 * x) - 0.25) * (1 - 0.6 * getFraction(1.999 * x)),
  ],
  Unison: [0, 0.2, 0.4].map((offset) => (x) => getSaw(1.3 * x + 0.15 + offset)),
  Chord: [2, 3, 4].map((ratio, index) => (x) => 0.8 * (index - 1) + 0.2 * getSine(ratio * x)),
  Comb: [(x) => 2 * (1 - Math.abs(getSine(2 * x + 0.25))) ** 1.3 * (1.08 - 0.65 * x) - 1],
  VPM: [(x) => getSine(4 * x - 0.42 * getSine(x))],
  Additive: [(x) => (getSine(x) + getSine(3 * x) / 2.2 + getSine(5 * x) / 2.6) * 0.85],
  Formant: [
    (x) => 2 * getPeak(x, 0.2, 0.1) + 1.4 * getPeak(x, 0.5, 0.08) + getPeak(x, 0.8, 0.07) - 1,
  ],
  Perc: [(x) => getSine(3 * x ** 0.55) * (1 - x) ** 0.7 * 1.05],
  Metal: [(x) => 0.55 * getSquare(2.4 * x) + 0.45 * getSquare(3.7 * x + 0.2)],
  Wavefold: [(x) => Math.sin(3 * getSine(x))],
  'FM FB': [(x) => getSine(2 * x + 0.13 * getSine(2 * x + 0.13 * getSine(2 * x)))],
  Modal: [(x) => getSine(5 * x) * Math.exp(-2.4 * x) * 1.1],
  Bowed: [(x) => getSaw(4.5 * x + 0.5) * (0.2 + 0.8 * x)],
};

function toCurves(lines) {
  return lines.map((getValue) => sampleCurve((x) => toUnipolar(getValue(x)), SEGMENT_COUNT));
}

/** Returns the curves of a model's glyph. A model without one shows a sine. */
export function getModelGlyph(modelName) {
  return toCurves(MODEL_GLYPH_LINES[modelName] ?? [getSine]);
}

export function getLfoGlyph(shape) {
  const waveform = LFO_WAVEFORMS[shape];
  const cycleCount = [getSampleAndHold, getDrift].includes(waveform) ? 3.99 : 1.49;
  return toCurves([(x) => waveform(cycleCount * x)]);
}

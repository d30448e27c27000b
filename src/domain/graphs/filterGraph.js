import { sampleCurve } from '../curvePath.js';
import { formatParameterValue } from '../parameterText.js';
import { clampNumber, getParameter } from '../parameterValue.js';
import { FREQUENCY_TICKS, fromFrequencyX, toDecibels, toFrequencyX } from './axes.js';

export const FILTER_TYPE_LABELS = {
  LP: 'Low Pass',
  HP: 'High Pass',
  BP: 'Band Pass',
  Notch: 'Notch',
  Morph: 'Morph',
};

const CUTOFF = getParameter('cutoff');
const MAX_Q_RATIO = 32;
const ENVELOPE_RANGE_OCTAVES = 8;

const MIN_LEVEL_DB = -36;
const MAX_LEVEL_DB = 20;
const SEGMENT_COUNT = 120;

function toLevelY(levelDb) {
  return (levelDb - MIN_LEVEL_DB) / (MAX_LEVEL_DB - MIN_LEVEL_DB);
}

/**
 * Returns the gains of the filter's low-pass, band-pass and high-pass outputs. They fall as
 * `qRatio` rises, to offset the resonant peak.
 */
function getOutputGains(filterType, morph, qRatio) {
  if (filterType === 'Notch') {
    return { low: 1, band: 0, high: 1 };
  }
  const position = { LP: 0, BP: 0.5, HP: 1, Morph: morph }[filterType];
  const lowWeight = Math.max(0, 1 - 2 * position);
  const highWeight = Math.max(0, 2 * position - 1);
  return {
    low: lowWeight * qRatio ** -0.25,
    band: (1 - lowWeight - highWeight) * Math.SQRT2 * qRatio ** -0.5,
    high: highWeight * qRatio ** -0.25,
  };
}

/** Returns the gain of the engine's state-variable filter at note 60, where key tracking is zero. */
export function getFilterLevelDb({ filterType, cutoff, resonance, filterMorph }, frequencyHz) {
  const qRatio = MAX_Q_RATIO ** resonance;
  const { low, band, high } = getOutputGains(filterType, filterMorph, qRatio);
  const ratio = frequencyHz / cutoff;
  const numerator = Math.hypot(low - high * ratio ** 2, band * ratio);
  const denominator = Math.hypot(1 - ratio ** 2, (ratio * Math.SQRT2) / qRatio);
  return toDecibels(numerator / denominator);
}

/** The handle sits on the curve at the cutoff. A notch has no level there, so it uses a low pass's. */
function getHandleY(filter, resonance) {
  const filterType = filter.filterType === 'Notch' ? 'LP' : filter.filterType;
  return toLevelY(getFilterLevelDb({ ...filter, filterType, resonance }, filter.cutoff));
}

function getResponsePoints(filter) {
  const getY = (x) => toLevelY(getFilterLevelDb(filter, fromFrequencyX(x)));
  // A narrow peak or notch would fall between evenly spaced points.
  const cutoffX = toFrequencyX(filter.cutoff);
  const pointsNearCutoff = [-0.006, -0.003, 0, 0.003, 0.006].map((offset) => ({
    x: cutoffX + offset,
    y: getY(cutoffX + offset),
  }));
  return [...sampleCurve(getY, SEGMENT_COUNT), ...pointsNearCutoff].sort(
    (first, second) => first.x - second.x
  );
}

/** The reference curve is the response at the peak of the filter envelope. */
export function createFilterGraph(filter) {
  const { filterType, cutoff, resonance, filterEnvAmt } = filter;
  const curves = [{ points: getResponsePoints(filter), style: 'primary', fillY: -1 }];
  if (filterEnvAmt !== 0) {
    const peakCutoff = cutoff * 2 ** (filterEnvAmt * ENVELOPE_RANGE_OCTAVES);
    const peakFilter = { ...filter, cutoff: clampNumber(peakCutoff, CUTOFF.min, CUTOFF.max) };
    curves.unshift({ points: getResponsePoints(peakFilter), style: 'reference' });
  }
  return {
    title: FILTER_TYPE_LABELS[filterType],
    detail: formatParameterValue(CUTOFF, cutoff),
    curves,
    ticks: FREQUENCY_TICKS,
    guideY: toLevelY(0),
    handles: [
      {
        x: toFrequencyX(cutoff),
        y: getHandleY(filter, resonance),
        xAxis: { path: 'cutoff', span: toFrequencyX(CUTOFF.max) - toFrequencyX(CUTOFF.min) },
        yAxis: { path: 'resonance', span: getHandleY(filter, 1) - getHandleY(filter, 0) },
      },
    ],
  };
}

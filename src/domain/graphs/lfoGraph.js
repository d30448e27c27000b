import { DIVISION_DENOMINATORS } from '../../constants/divisions.js';
import { sampleCurve, toUnipolar } from '../curvePath.js';
import { formatParameterValue } from '../parameterText.js';
import { getParameter } from '../parameterValue.js';
import { getSyncedRateHz } from '../syncedRate.js';
import { getTimeTicks, getVisibleCycleCount } from './axes.js';
import { LFO_WAVEFORMS } from './waveforms.js';

const SEGMENT_COUNT = 400;

/** Returns how far the engine moves `target` at `depth`, in the target's own unit. */
function formatExcursion(target, depth) {
  if (depth === 0) {
    return 'Depth is 0';
  }
  const formatValue = (unit, value) => formatParameterValue({ unit, min: 0 }, value);
  switch (target) {
    case 'Pitch': {
      const semitones = 12 * depth ** 3;
      return `±${semitones < 1 ? formatValue('cents', 100 * semitones) : formatValue('semitones', semitones)}`;
    }
    case 'Cutoff':
      return `±${formatValue('octaves', 4 * depth)}`;
    case 'Amp':
      return `−${formatValue('ratio', depth)}`;
    default:
      return `±${formatValue('ratio', depth / 2)}`;
  }
}

/** The reference curve is the shape at full depth, so that it shows while the depth is zero. */
export function createLfoGraph(lfo, tempo) {
  const { lfoShape, lfoSync, lfoRateHz, lfoDivision, lfoDepth, lfoTarget } = lfo;
  const rateHz = lfoSync ? getSyncedRateHz(tempo, DIVISION_DENOMINATORS[lfoDivision]) : lfoRateHz;
  const rateText = formatParameterValue(getParameter('lfoRateHz'), rateHz);
  const cycleCount = getVisibleCycleCount(rateHz, 3.2);
  const getPoints = (depth) =>
    sampleCurve((x) => toUnipolar(depth * LFO_WAVEFORMS[lfoShape](x * cycleCount)), SEGMENT_COUNT);
  return {
    title: lfoShape,
    detail: `${rateText} · ${formatExcursion(lfoTarget, lfoDepth)}`,
    curves: [
      { points: getPoints(1), style: 'reference' },
      { points: getPoints(lfoDepth), style: 'primary', fillY: 0.5 },
    ],
    ticks: getTimeTicks(cycleCount / rateHz),
    guideY: 0.5,
  };
}

import { DIVISION_DENOMINATORS } from '../../constants/divisions.js';
import { sampleCurve, toUnipolar } from '../curvePath.js';
import { formatParameterValue } from '../parameterText.js';
import { getParameter } from '../parameterValue.js';
import { getSyncedRateHz } from '../syncedRate.js';
import { getTimeTicks, getVisibleCycleCount } from './axes.js';
import { LFO_WAVEFORMS } from './waveforms.js';

const SEGMENT_COUNT = 400;

/** The reference curve is the shape at full depth, so that it shows while the depth is zero. */
export function createLfoGraph({ lfoShape, lfoSync, lfoRateHz, lfoDivision, lfoDepth }, tempo) {
  const rateHz = lfoSync ? getSyncedRateHz(tempo, DIVISION_DENOMINATORS[lfoDivision]) : lfoRateHz;
  const cycleCount = getVisibleCycleCount(rateHz, 3.2);
  const getPoints = (depth) =>
    sampleCurve((x) => toUnipolar(depth * LFO_WAVEFORMS[lfoShape](x * cycleCount)), SEGMENT_COUNT);
  return {
    title: lfoShape,
    detail: lfoDepth === 0 ? 'Depth is 0' : formatParameterValue(getParameter('lfoRateHz'), rateHz),
    curves: [
      { points: getPoints(1), style: 'reference' },
      { points: getPoints(lfoDepth), style: 'primary', fillY: 0.5 },
    ],
    ticks: getTimeTicks(cycleCount / rateHz),
    guideY: 0.5,
  };
}

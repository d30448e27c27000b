/** Each effect's response, from the formulas of its C++ implementation. */
import { sampleCurve, toUnipolar } from '../curvePath.js';
import { formatParameterValue } from '../parameterText.js';
import { getSyncedRateHz } from '../syncedRate.js';
import {
  FREQUENCY_TICKS,
  fromDecibels,
  fromFrequencyX,
  getTimeTicks,
  getVisibleCycleCount,
  toDecibels,
} from './axes.js';
import { getSine } from './waveforms.js';

const SEGMENT_COUNT = 240;
const START_X = 0.05;
const TEST_TONE_HZ = 220;
const TREBLE_HZ = 5000;
const ROOM_NAMES = ['Small room', 'Room', 'Hall', 'Large hall'];
const TIME_PARAMETER = { unit: 'ms', min: 0 };
const RATE_PARAMETER = { unit: 'Hz', min: 0 };

function getEqualPowerGains(mix) {
  return { dryGain: Math.cos((mix * Math.PI) / 2), wetGain: Math.sin((mix * Math.PI) / 2) };
}

/** Draws amplitudes on a square-root scale, so that quiet tails stay visible. */
const toAmplitudeY = Math.sqrt;

/** Returns the outline of `bars` (`{ x, width, y }`) standing on the line at `baseY`. */
function getBarPoints(bars, baseY) {
  const corners = bars.flatMap(({ x, width, y }) => [
    { x, y: baseY },
    { x, y },
    { x: x + width, y },
    { x: x + width, y: baseY },
  ]);
  return [{ x: 0, y: baseY }, ...corners, { x: Math.max(1, corners.at(-1).x), y: baseY }];
}

/** The left channel points up and the right down. The inner bars are the treble in each echo. */
function createDelayGraph({ mix, params }, tempo) {
  const { isTempoSynced, divisionDenominator, delayTimeMs } = params;
  const rateHz = isTempoSynced ? getSyncedRateHz(tempo, divisionDenominator) : 1000 / delayTimeMs;
  const cycleCount = getVisibleCycleCount(rateHz, 6);
  const { dryGain, wetGain } = getEqualPowerGains(mix);
  const trebleGain = 1 / Math.hypot(1, TREBLE_HZ / params.lowpassCutoffHz);

  function getGain(echoIndex, direction, passGain) {
    const isFarSide = (echoIndex % 2 === 1) !== (direction === 1);
    const sideGain = isFarSide ? 1 - params.crossfeedAmount : 1;
    const echoGain = params.feedbackGain ** (echoIndex - 1) * passGain ** echoIndex;
    return echoIndex === 0 ? dryGain : wetGain * sideGain * echoGain;
  }
  function createCurve(direction, passGain, style) {
    const bars = Array.from({ length: Math.ceil(cycleCount) }, (_, echoIndex) => ({
      x: START_X + echoIndex / cycleCount,
      width: 0.2 / cycleCount,
      y: toUnipolar(direction * toAmplitudeY(getGain(echoIndex, direction, passGain))),
    }));
    return { points: getBarPoints(bars, 0.5), style, fillY: 0.5 };
  }

  return {
    title: 'Echoes, left and right',
    detail: formatParameterValue(TIME_PARAMETER, 1000 / rateHz),
    curves: [1, -1].flatMap((direction) => [
      createCurve(direction, 1, 'secondary'),
      createCurve(direction, trebleGain, 'primary'),
    ]),
    ticks: getTimeTicks(cycleCount / rateHz, START_X),
  };
}

function createRepeatGraph({ mix, params }, tempo) {
  const rateHz = getSyncedRateHz(tempo, params.divisionDenominator);
  const sliceCount = params.repeatCount + 1;
  const sliceWidth = (1 - 2 * START_X) / sliceCount;
  const bars = Array.from({ length: sliceCount }, (_, sliceIndex) => ({
    x: START_X + sliceIndex * sliceWidth,
    width: params.gateRatio * sliceWidth,
    y: mix * fromDecibels(-sliceIndex * params.attenuationDb),
  }));
  return {
    title: 'Slice and repeats',
    detail: formatParameterValue(TIME_PARAMETER, 1000 / rateHz),
    curves: [{ points: getBarPoints(bars, 0), style: 'primary', fillY: 0 }],
    ticks: getTimeTicks(1 / (rateHz * sliceWidth), START_X),
  };
}

/** Shows `cycleCount` cycles of a sine before and after the effect; `wetPoints` are in -1..1. */
function createToneGraph(cycleCount, mix, wetPoints) {
  const getDryValue = (x) => getSine(x * cycleCount);
  const points = wetPoints.map(({ x, y }) => ({
    x,
    y: toUnipolar((1 - mix) * getDryValue(x) + mix * y),
  }));
  return {
    title: 'Sine, in and out',
    detail: formatParameterValue(RATE_PARAMETER, TEST_TONE_HZ),
    curves: [
      { points: sampleCurve((x) => toUnipolar(getDryValue(x)), SEGMENT_COUNT), style: 'reference' },
      { points, style: 'primary', fillY: 0.5 },
    ],
    ticks: getTimeTicks(cycleCount / TEST_TONE_HZ),
    guideY: 0.5,
  };
}

function createDistortionGraph({ mix, params }) {
  const cycleCount = 2;
  const saturateSample = (value) => value / Math.hypot(1, value);
  const inputPeak = 0.25 * fromDecibels(params.inputGainDb);
  const [min, max] = [-1, 1].map((sign) => saturateSample(sign * inputPeak + params.biasAmount));
  const cutoffPerSegment = (params.lowpassCutoffHz * cycleCount) / (TEST_TONE_HZ * SEGMENT_COUNT);
  const smoothing = -Math.expm1(-2 * Math.PI * cutoffPerSegment);
  let lowpassOutput = 0;
  const wetPoints = sampleCurve((x) => {
    const output = saturateSample(inputPeak * getSine(x * cycleCount) + params.biasAmount);
    lowpassOutput += smoothing * ((2 * (output - min)) / (max - min) - 1 - lowpassOutput);
    return lowpassOutput;
  }, SEGMENT_COUNT);
  return createToneGraph(cycleCount, mix, wetPoints);
}

function createDecimatorGraph({ mix, params }) {
  const sampleCount = params.sampleRateHz / TEST_TONE_HZ;
  const levelCount = 2 ** (params.bitDepth - 1);
  const wetPoints = sampleCurve((x) => {
    const heldValue = getSine(Math.floor(x * sampleCount) / sampleCount);
    return Math.round(heldValue * levelCount) / levelCount;
  }, 2 * SEGMENT_COUNT);
  return createToneGraph(1, mix, wetPoints);
}

/** Returns a graph of `lines`, which are `{ getY(phase), style, fillY }`, over a few cycles. */
function createModulationGraph(title, rateHz, lines) {
  const cycleCount = getVisibleCycleCount(rateHz, 2.4);
  return {
    title,
    detail: formatParameterValue(RATE_PARAMETER, rateHz),
    curves: lines.map(({ getY, ...curve }) => ({
      ...curve,
      points: sampleCurve((x) => getY(x * cycleCount), SEGMENT_COUNT),
    })),
    ticks: getTimeTicks(cycleCount / rateHz),
  };
}

function createChorusGraph({ params: { rateHz, depthMs, delayTimeMs } }) {
  const maxDepthMs = 5;
  const tapDelaysMs = [delayTimeMs, 1.4 * delayTimeMs, delayTimeMs];
  const minDelayMs = delayTimeMs - maxDepthMs;
  const rangeMs = tapDelaysMs[1] + maxDepthMs - minDelayMs;
  const lines = tapDelaysMs.map((tapDelayMs, tapIndex) => ({
    getY: (phase) => (tapDelayMs + depthMs * getSine(phase + tapIndex / 3) - minDelayMs) / rangeMs,
    style: tapIndex === 2 ? 'secondary' : 'primary',
  }));
  return createModulationGraph('Delay of each copy', rateHz, lines);
}

function createTremoloGraph({ mix, params }, tempo) {
  const { isTempoSynced, divisionDenominator, modulationDepth, stereoPhaseDegrees } = params;
  const rateHz = isTempoSynced ? getSyncedRateHz(tempo, divisionDenominator) : params.rateHz;
  const steepness = 16 ** params.waveShape;
  function getGain(phase) {
    const sine = getSine(phase);
    const lfo = (steepness * sine) / Math.sqrt(1 + (steepness ** 2 - 1) * sine ** 2);
    return 1 - (mix * modulationDepth * (1 - lfo)) / 2;
  }
  return createModulationGraph('Level, left and right', rateHz, [
    { getY: (phase) => getGain(phase + stereoPhaseDegrees / 360), style: 'secondary', fillY: 0 },
    { getY: getGain, style: 'primary', fillY: 0 },
  ]);
}

/** The inner curve is the treble, which damping shortens. */
function createReverbGraph({ mix, params }) {
  const { decayTimeSeconds, roomSize, dampingCutoffHz, preDelayMs } = params;
  const { dryGain, wetGain } = getEqualPowerGains(mix);
  const durationSeconds = 0.25 + 1.4 * decayTimeSeconds ** 0.75;
  const onsetX = START_X + preDelayMs / 1000 / durationSeconds;
  function createCurve(decayRate, style) {
    const tail = sampleCurve((x) => {
      const decayCount = (decayRate * x * durationSeconds) / decayTimeSeconds;
      return toAmplitudeY(wetGain * fromDecibels(-60 * decayCount));
    }, SEGMENT_COUNT).map(({ x, y }) => ({ x: onsetX + x, y }));
    return { points: [{ x: 0, y: 0 }, { x: onsetX, y: 0 }, ...tail], style, fillY: 0 };
  }
  const dryBar = { x: START_X - 0.015, width: 0.015, y: toAmplitudeY(dryGain) };
  return {
    title: 'Tail',
    detail: ROOM_NAMES[Math.round(roomSize * (ROOM_NAMES.length - 1))],
    curves: [
      { points: getBarPoints([dryBar], 0), style: 'secondary', fillY: 0 },
      createCurve(1 + (TREBLE_HZ / dampingCutoffHz) ** 2, 'secondary'),
      createCurve(1, 'primary'),
    ],
    ticks: getTimeTicks(durationSeconds, START_X),
  };
}

/** The reference curves are the two ends of the sweep. */
function createPhaserGraph({ mix, params }) {
  const { rateHz, depthOctaves, centerFrequencyHz, feedbackGain } = params;
  const { dryGain, wetGain } = getEqualPowerGains(mix);
  const toLevelY = (gain) => (toDecibels(gain) + 24) / 36;
  function getGain(frequencyRatio) {
    const phase = -12 * Math.atan(frequencyRatio);
    // wet = A * sqrt(1 - feedback²) / (1 - feedback * A), where A = exp(j * phase).
    const scale =
      (wetGain * Math.sqrt(1 - feedbackGain ** 2)) /
      (1 - 2 * feedbackGain * Math.cos(phase) + feedbackGain ** 2);
    return Math.hypot(dryGain + scale * (Math.cos(phase) - feedbackGain), scale * Math.sin(phase));
  }
  function getPoints(offsetOctaves) {
    const frequencyHz = centerFrequencyHz * 2 ** offsetOctaves;
    return sampleCurve((x) => toLevelY(getGain(fromFrequencyX(x) / frequencyHz)), SEGMENT_COUNT);
  }
  return {
    title: 'Notches',
    detail: formatParameterValue(RATE_PARAMETER, rateHz),
    curves: [
      { points: getPoints(-depthOctaves / 2), style: 'reference' },
      { points: getPoints(depthOctaves / 2), style: 'reference' },
      { points: getPoints(0), style: 'primary', fillY: -1 },
    ],
    ticks: FREQUENCY_TICKS,
    guideY: toLevelY(1),
  };
}

const GRAPH_FACTORIES = {
  Delay: createDelayGraph,
  Repeat: createRepeatGraph,
  Distortion: createDistortionGraph,
  Decimator: createDecimatorGraph,
  Chorus: createChorusGraph,
  Reverb: createReverbGraph,
  Phaser: createPhaserGraph,
  Tremolo: createTremoloGraph,
};

/** Returns the graph of an effect slot. A type without a graph gets an empty one. */
export function createEffectGraph(slot, tempo) {
  return GRAPH_FACTORIES[slot.type]?.(slot, tempo) ?? { title: slot.type, curves: [], ticks: [] };
}

import { MODELS_BY_NAME } from '../../constants/models.js';
import { sampleCurve } from '../curvePath.js';
import { formatParameterValue } from '../parameterText.js';
import { getParameter, toNormalizedValue } from '../parameterValue.js';

/** `amountPath` is the parameter that scales the envelope. */
export const ENVELOPES = [
  { path: 'ampEnv', label: 'Amp', tone: 'accent' },
  { path: 'filterEnv', label: 'Filter', tone: 'signal', amountPath: 'filterEnvAmt' },
  { path: 'pitchEnv', label: 'Pitch', tone: 'modulation', amountPath: 'pitchEnvAmt' },
];

// Each stage is as wide as its knob's position, so a few milliseconds and many seconds both show.
const START_X = 0.05;
const STAGE_SPAN = 0.29;
const RELEASE_START_X = 0.67;
const STAGE_SEGMENT_COUNT = 24;

// How often the distance to the target halves during a stage, as in the engine.
const ATTACK_CURVATURE = 2;
const DECAY_CURVATURE = 7;

function createStage(start, end, curvature) {
  const getProgress = (x) => (1 - 2 ** (-curvature * x)) / (1 - 2 ** -curvature);
  return sampleCurve(getProgress, STAGE_SEGMENT_COUNT).map(({ x, y }) => ({
    x: start.x + x * (end.x - start.x),
    y: start.y + y * (end.y - start.y),
  }));
}

/** Returns the caption that says what the envelope does, and whether it does anything. */
function describeEffect({ path, amountPath }, amount, modelName) {
  if (amount !== 0) {
    const detail = amountPath ? formatParameterValue(getParameter(amountPath), amount) : '';
    return { detail, isActive: true };
  }
  const model = MODELS_BY_NAME[modelName];
  return path === 'filterEnv' && model.followsFilterEnvelope
    ? { detail: `Moves ${model.edit1.label}`, isActive: true }
    : { detail: 'Amount is 0', isActive: false };
}

/** `envelope` is a row of ENVELOPES, `values` its ADSR, and `amount` the value at `amountPath`. */
export function createEnvelopeGraph(envelope, values, amount, modelName) {
  const { path, label } = envelope;
  const { detail, isActive } = describeEffect(envelope, amount, modelName);
  const getTimeAxis = (stage) => ({ path: `${path}.${stage}`, span: STAGE_SPAN });
  const getWidth = (stage) =>
    STAGE_SPAN * toNormalizedValue(getParameter(`${path}.${stage}`), values[stage]);

  const start = { x: START_X, y: 0 };
  const attackEnd = { x: start.x + getWidth('attack'), y: 1 };
  const decayEnd = { x: attackEnd.x + getWidth('decay'), y: values.sustain };
  const releaseStart = { x: RELEASE_START_X, y: values.sustain };
  const releaseEnd = { x: releaseStart.x + getWidth('release'), y: 0 };
  const points = [
    { x: 0, y: 0 },
    ...createStage(start, attackEnd, ATTACK_CURVATURE),
    ...createStage(attackEnd, decayEnd, DECAY_CURVATURE),
    ...createStage(releaseStart, releaseEnd, DECAY_CURVATURE),
    { x: 1, y: 0 },
  ];

  return {
    title: `${label} envelope`,
    detail,
    curves: [{ points, style: isActive ? 'primary' : 'secondary', fillY: 0 }],
    ticks: [
      { x: START_X, label: 'key down' },
      { x: RELEASE_START_X, label: 'key up' },
    ],
    guideY: 0.5,
    handles: [
      { ...attackEnd, xAxis: getTimeAxis('attack') },
      { ...decayEnd, xAxis: getTimeAxis('decay'), yAxis: { path: `${path}.sustain`, span: 1 } },
      { ...releaseEnd, xAxis: getTimeAxis('release') },
    ],
  };
}

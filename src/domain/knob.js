import { MODELS_BY_NAME } from '../constants/models.js';
import { PATCH_PARAMETERS } from '../constants/parameters.js';
import {
  clampNumber,
  fromNormalizedValue,
  getParameter,
  toNormalizedValue,
} from './parameterValue.js';

const FULL_RANGE_DISTANCE = 200;
const FINE_MODE_OFFSET = 60;
const FINE_MODE_SENSITIVITY = 0.1;
const CONTINUOUS_INCREMENT = 0.05;

/** False for a performance row, such as the tempo. */
export function isPatchPath(path) {
  return getParameter(path).index < PATCH_PARAMETERS.length;
}

/** The labels of these rows depend on the active model. */
export const MODEL_DEPENDENT_PATHS = ['edit1', 'edit2', 'lfoTarget'];

/** Returns the row at `path`, with the label and step names that the model `modelName` gives it. */
export function getKnobParameter(path, modelName) {
  const parameter = getParameter(path);
  if (!MODEL_DEPENDENT_PATHS.includes(path)) {
    return parameter;
  }
  const model = MODELS_BY_NAME[modelName];
  if (path === 'lfoTarget') {
    const stepNames = parameter.options.map((name) => model[name.toLowerCase()]?.label ?? name);
    return { ...parameter, stepNames };
  }
  return { ...parameter, ...model[path], name: `${parameter.name} · ${model[path].label}` };
}

/** Returns the number of values that a knob selects from, or null when it is continuous. */
export function getStepCount({ kind, min, max, steps, stepNames }) {
  return (stepNames ?? steps)?.length ?? (kind === 'number' ? null : max - min + 1);
}

function isBipolar({ min, max }) {
  return min === -max;
}

/** Returns the position (0..1) at which a knob's arc starts. */
export function getOriginPosition(parameter) {
  return isBipolar(parameter) ? 0.5 : 0;
}

/** Returns the value at `position` (0..1) of the knob travel, on a step if the knob has steps. */
export function getKnobValue(parameter, position) {
  const stepCount = getStepCount(parameter);
  const snappedPosition = stepCount
    ? Math.round(position * (stepCount - 1)) / (stepCount - 1)
    : position;
  return fromNormalizedValue(parameter, snappedPosition);
}

/** Returns every value of a stepped knob, in order. */
export function getStepValues(parameter) {
  const stepCount = getStepCount(parameter);
  return Array.from({ length: stepCount }, (_, index) =>
    getKnobValue(parameter, index / (stepCount - 1))
  );
}

/** Returns `value` moved by one screen-reader increment in `direction` (1 or -1). */
export function getAdjacentValue(parameter, value, direction) {
  const stepCount = getStepCount(parameter);
  const increment = stepCount ? 1 / (stepCount - 1) : CONTINUOUS_INCREMENT;
  return getKnobValue(parameter, toNormalizedValue(parameter, value) + direction * increment);
}

/** True when a move reaches another step, an end of the range, or the centre of a bipolar range. */
export function hasReachedDetent(parameter, previousValue, value) {
  if (value === previousValue) {
    return false;
  }
  const hasCrossedZero =
    isBipolar(parameter) && previousValue !== 0 && Math.sign(previousValue) !== Math.sign(value);
  const isAtEnd = value === parameter.min || value === parameter.max;
  return getStepCount(parameter) !== null || isAtEnd || hasCrossedZero;
}

/** Returns the state of a drag that touched down at `point` with the knob at `position` (0..1). */
export function startKnobDrag(position, point) {
  return { position, startX: point.x, previousY: point.y, isFine: false };
}

/**
 * Returns the state of `drag` after the finger moved to `point`. Each move is scaled on its own, so
 * entering or leaving fine mode never changes the position.
 */
export function moveKnobDrag(drag, point) {
  const isFine = Math.abs(point.x - drag.startX) >= FINE_MODE_OFFSET;
  const sensitivity = (isFine ? FINE_MODE_SENSITIVITY : 1) / FULL_RANGE_DISTANCE;
  const position = clampNumber(drag.position + (drag.previousY - point.y) * sensitivity, 0, 1);
  return { position, startX: drag.startX, previousY: point.y, isFine };
}

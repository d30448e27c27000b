import { PARAMETERS_BY_PATH } from '../constants/parameters.js';

// Finer than a fine knob drag on every range, and short enough to keep stored presets small.
const SIGNIFICANT_DIGIT_COUNT = 5;

export function clampNumber(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

export function getParameter(path) {
  const parameter = PARAMETERS_BY_PATH.get(path);
  if (!parameter) {
    throw new Error(`path must name a row of the parameter table, received ${path}`);
  }
  return parameter;
}

/** Converts a patch value (number, enum name or boolean) to the number that the engine stores. */
export function toEngineValue(parameter, value) {
  return parameter.kind === 'enum' ? parameter.options.indexOf(value) : Number(value);
}

/** Converts a number to a patch value: clamped to the range, rounded, and of the row's kind. */
export function fromEngineValue(parameter, engineValue) {
  const clampedValue = clampNumber(engineValue, parameter.min, parameter.max);
  switch (parameter.kind) {
    case 'enum':
      return parameter.options[Math.round(clampedValue)];
    case 'boolean':
      return Math.round(clampedValue) === 1;
    case 'integer':
      return Math.round(clampedValue);
    default:
      return roundNumber(clampedValue);
  }
}

/** Keeps SIGNIFICANT_DIGIT_COUNT digits, or that many decimals of a value below 1. */
function roundNumber(value) {
  const integerDigitCount = Math.max(0, Math.floor(Math.log10(Math.abs(value))) + 1);
  const scale = 10 ** Math.max(0, SIGNIFICANT_DIGIT_COUNT - integerDigitCount);
  const roundedValue = Math.round(value * scale) / scale;
  // JSON has no negative zero, so it would not survive a round trip.
  return roundedValue === 0 ? 0 : roundedValue;
}

/** Returns the position of `value` along the parameter's knob travel, in 0..1. */
export function toNormalizedValue(parameter, value) {
  const { curve, curveOffset, min, max, steps } = parameter;
  const engineValue = toEngineValue(parameter, value);
  switch (curve) {
    case 'logarithmic':
      return (
        Math.log((engineValue + curveOffset) / (min + curveOffset)) /
        Math.log((max + curveOffset) / (min + curveOffset))
      );
    case 'stepped':
      return steps.findIndex((step) => step >= engineValue) / (steps.length - 1);
    default:
      return (engineValue - min) / (max - min);
  }
}

/** Returns the patch value at `normalizedValue` (0..1) along the parameter's knob travel. */
export function fromNormalizedValue(parameter, normalizedValue) {
  const { curve, curveOffset, min, max, steps } = parameter;
  const position = clampNumber(normalizedValue, 0, 1);
  switch (curve) {
    case 'logarithmic': {
      const rangeRatio = (max + curveOffset) / (min + curveOffset);
      return fromEngineValue(parameter, (min + curveOffset) * rangeRatio ** position - curveOffset);
    }
    case 'stepped':
      return steps[Math.round(position * (steps.length - 1))];
    default:
      return fromEngineValue(parameter, min + position * (max - min));
  }
}

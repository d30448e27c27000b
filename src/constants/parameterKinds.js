/**
 * Builders for the value domain of a parameter table row. Every row has a numeric `min` and `max`,
 * which bound its engine value: the option index for an enum, and 0 or 1 for a boolean.
 */

export function defineLinear(min, max, defaultValue, unit) {
  return { kind: 'number', curve: 'linear', min, max, defaultValue, unit };
}

/** `curveOffset` is added before taking the logarithm, so that a range can start at zero. */
export function defineLogarithmic(min, max, defaultValue, unit, curveOffset = 0) {
  return { kind: 'number', curve: 'logarithmic', curveOffset, min, max, defaultValue, unit };
}

/** A fraction of one, displayed as a percentage. */
export function defineRatio(defaultValue, min = 0, max = 1) {
  return defineLinear(min, max, defaultValue, 'ratio');
}

export function defineInteger(min, max, defaultValue, unit = 'count') {
  return { kind: 'integer', curve: 'linear', min, max, defaultValue, unit };
}

/** Any integer in the range is valid, but knobs and MIDI controllers select only from `steps`. */
export function defineStepped(steps, defaultValue, unit) {
  return { ...defineInteger(steps[0], steps.at(-1), defaultValue, unit), curve: 'stepped', steps };
}

/** The order of `options` is stored in host projects: only append to it. */
export function defineEnum(options, defaultValue = options[0]) {
  return { ...defineInteger(0, options.length - 1, defaultValue, 'option'), kind: 'enum', options };
}

export function defineBoolean(defaultValue) {
  return { ...defineInteger(0, 1, defaultValue, 'switch'), kind: 'boolean' };
}

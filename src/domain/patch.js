import { EFFECT_SLOT_COUNT, EFFECTS_BY_TYPE } from '../constants/effects.js';
import { PATCH_PARAMETERS } from '../constants/parameters.js';
import { getParameter, toEngineValue } from './parameterValue.js';

/** Returns the value at the dot-separated `path` of a nested object. */
export function getNestedValue(object, path) {
  return path.split('.').reduce((parent, key) => parent[key], object);
}

/** Returns a copy of `object` with `value` at the dot-separated `path`; other branches are shared. */
export function setNestedValue(object, path, value) {
  const [key, ...childKeys] = path.split('.');
  const copy = Array.isArray(object) ? [...object] : { ...object };
  copy[key] = childKeys.length ? setNestedValue(copy[key], childKeys.join('.'), value) : value;
  return copy;
}

/** Returns a slot that has every parameter of the effect `type`; `params` override the defaults. */
export function createEffectSlot(type, mix = EFFECTS_BY_TYPE[type].defaultMix, params = {}) {
  const entries = EFFECTS_BY_TYPE[type].parameters.map(({ key, defaultValue }) => [
    key,
    params[key] ?? defaultValue,
  ]);
  return { type, mix, params: Object.fromEntries(entries) };
}

/** A patch stores only its active effects' parameters; those of other effects read as defaults. */
export function getPatchValue(patch, path) {
  const { effectType, slotIndex, key, defaultValue } = getParameter(path);
  if (!effectType) {
    return getNestedValue(patch, path);
  }
  const slot = patch.fx[slotIndex];
  return slot.type === effectType ? slot.params[key] : defaultValue;
}

/**
 * Returns `patch` with `value` at `path`, or `patch` itself when that changes nothing. A new effect
 * type starts with default parameters, and a parameter of an inactive effect is ignored.
 */
export function setPatchValue(patch, path, value) {
  if (getPatchValue(patch, path) === value) {
    return patch;
  }
  const { effectType, slotIndex, key } = getParameter(path);
  if (effectType) {
    const isActive = patch.fx[slotIndex].type === effectType;
    return isActive ? setNestedValue(patch, `fx.${slotIndex}.params.${key}`, value) : patch;
  }
  if (path.endsWith('.type')) {
    const slotPath = path.slice(0, -'.type'.length);
    const { mix } = getNestedValue(patch, slotPath);
    return setNestedValue(patch, slotPath, createEffectSlot(value, mix));
  }
  return setNestedValue(patch, path, value);
}

export const INIT_PATCH = PATCH_PARAMETERS.filter(({ path }) => !path.startsWith('fx.')).reduce(
  (patch, { path, defaultValue }) => setNestedValue(patch, path, defaultValue),
  { fx: Array.from({ length: EFFECT_SLOT_COUNT }, () => createEffectSlot('None')) }
);

/**
 * Returns Init with `differences` applied. Envelopes may be partial, and `fx` may list fewer than
 * three slots, each with only the parameters that differ from their defaults.
 */
export function createPatch({ ampEnv, filterEnv, pitchEnv, fx = [], ...differences } = {}) {
  return {
    ...INIT_PATCH,
    ...differences,
    ampEnv: { ...INIT_PATCH.ampEnv, ...ampEnv },
    filterEnv: { ...INIT_PATCH.filterEnv, ...filterEnv },
    pitchEnv: { ...INIT_PATCH.pitchEnv, ...pitchEnv },
    fx: INIT_PATCH.fx.map((emptySlot, slotIndex) => {
      const { type, mix, params } = fx[slotIndex] ?? emptySlot;
      return createEffectSlot(type, mix, params);
    }),
  };
}

export function arePatchesEqual(firstPatch, secondPatch) {
  return PATCH_PARAMETERS.every(
    ({ path }) => getPatchValue(firstPatch, path) === getPatchValue(secondPatch, path)
  );
}

/** Returns the engine value of every patch parameter, in table order. */
export function toEngineValues(patch) {
  return Float32Array.from(PATCH_PARAMETERS, (parameter) =>
    toEngineValue(parameter, getPatchValue(patch, parameter.path))
  );
}

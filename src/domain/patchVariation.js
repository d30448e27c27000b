import { EFFECTS_BY_TYPE } from '../constants/effects.js';
import { MODELS_BY_NAME } from '../constants/models.js';
import {
  clampNumber,
  fromNormalizedValue,
  getParameter,
  toNormalizedValue,
} from './parameterValue.js';
import { getPatchValue, setPatchValue } from './patch.js';

/** The largest change of one parameter, as a fraction of its knob travel. */
export const MAX_VARIATION = 0.1;
const MAX_SECONDARY_VARIATION = 0.05;

// These change the timbre of every patch.
const PRIMARY_PATHS = ['edit1', 'edit2'];

// These change only when they are in use: a value of zero is a decision, such as an instant attack.
const SECONDARY_PATHS = [
  'cutoff',
  'glide',
  'width',
  'drive',
  'resonance',
  'filterEnvAmt',
  'ampEnv.attack',
  'ampEnv.decay',
  'ampEnv.release',
  'filterEnv.attack',
  'filterEnv.decay',
  'filterEnv.sustain',
  'filterEnv.release',
];

// These knobs change the loudness about as much as the timbre, so they move less.
const LEVEL_SENSITIVE_SCALE = 0.3;
const LEVEL_SENSITIVE_PATHS_BY_MODEL = {
  Noise: ['edit2'],
  Perc: ['edit1'],
  Metal: ['edit1', 'edit2'],
  'FM FB': ['edit1'],
  Modal: ['edit1'],
  Bowed: ['edit1', 'edit2'],
};

// These set the length of a delay line, and so an echo's rhythm or which notes an effect reinforces.
const DELAY_LENGTH_KEYS = ['delayTimeMs', 'preDelayMs', 'roomSize'];

// Repeated variations never move a knob out of these parts of its travel, which would silence the
// patch or make it ring.
const SAFE_RANGES = {
  cutoff: { min: 0.3, max: 0.8 },
  resonance: { min: 0, max: 0.6 },
  feedbackGain: { min: 0, max: 0.6 },
  drive: { min: 0, max: 0.6 },
};
const LOW_PASS_CUTOFF_RANGE = { min: 0.3, max: 1 };
const FULL_RANGE = { min: 0, max: 1 };

/** A stepped EDIT knob selects an interval, chord or ratio; the Ring/Cross ratio sets the pitch. */
function isPitchControl(modelName, path) {
  const isRingRatio = modelName === 'Ring/Cross' && path === 'edit1';
  return isRingRatio || Boolean(MODELS_BY_NAME[modelName][path]?.stepNames);
}

function getEffectPaths(patch) {
  return patch.fx.flatMap(({ type }, slotIndex) =>
    EFFECTS_BY_TYPE[type].parameters
      .filter(({ kind, unit }) => kind === 'number' && unit !== 'dB')
      .filter(({ key }) => !DELAY_LENGTH_KEYS.includes(key))
      .map(({ key }) => `fx.${slotIndex}.${type}.${key}`)
  );
}

function getSecondaryPaths(patch) {
  const lfoPaths = patch.lfoDepth > 0 && !patch.lfoSync ? ['lfoRateHz'] : [];
  return [...SECONDARY_PATHS, ...lfoPaths, ...getEffectPaths(patch)].filter(
    (path) => getPatchValue(patch, path) !== 0
  );
}

/** Returns the part of the knob travel that `path` may move within from `position`. */
function getAllowedRange(patch, { path, key = path }, position) {
  const isLowPassCutoff = path === 'cutoff' && patch.filterType === 'LP';
  const { min, max } = isLowPassCutoff ? LOW_PASS_CUTOFF_RANGE : (SAFE_RANGES[key] ?? FULL_RANGE);
  return { min: Math.min(min, position), max: Math.max(max, position) };
}

function isLevelSensitive({ model, filterType, ampEnv }, path) {
  if (path === 'cutoff') {
    return filterType !== 'LP';
  }
  if (path === 'ampEnv.decay') {
    return ampEnv.sustain === 0;
  }
  return Boolean(LEVEL_SENSITIVE_PATHS_BY_MODEL[model]?.includes(path));
}

function varyParameter(patch, path, unscaledOffset) {
  const offset = unscaledOffset * (isLevelSensitive(patch, path) ? LEVEL_SENSITIVE_SCALE : 1);
  const parameter = getParameter(path);
  const position = toNormalizedValue(parameter, getPatchValue(patch, path));
  const { min, max } = getAllowedRange(patch, parameter, position);
  // Reversing at a limit keeps a knob that rests there from ignoring half of the variations.
  const isInRange = position + offset >= min && position + offset <= max;
  const nextPosition = clampNumber(isInRange ? position + offset : position - offset, min, max);
  return setPatchValue(patch, path, fromNormalizedValue(parameter, nextPosition));
}

/**
 * Returns `patch` with small random changes to its timbre. Pitch, intervals, chords, rhythm, types,
 * levels and effect mixes are unchanged. `getRandom` returns a number in 0..1.
 */
export function createPatchVariation(patch, getRandom) {
  const varyPaths = (initialPatch, paths, maxOffset) =>
    paths.reduce(
      (variedPatch, path) => varyParameter(variedPatch, path, (getRandom() * 2 - 1) * maxOffset),
      initialPatch
    );
  const primaryPaths = PRIMARY_PATHS.filter((path) => !isPitchControl(patch.model, path));
  const variedPatch = varyPaths(patch, primaryPaths, MAX_VARIATION);
  return varyPaths(variedPatch, getSecondaryPaths(patch), MAX_SECONDARY_VARIATION);
}

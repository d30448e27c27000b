import { MAX_NAME_LENGTH } from '../constants/presetLimits.js';
import { FACTORY_PRESETS, INIT_PRESET } from './factoryPresets.js';

const LINE_BREAKS_AND_CONTROLS = /[\p{Cc}\u2028\u2029]+/gu;
const ONLY_INVISIBLE_CHARACTERS = /^[\s\p{Cf}]*$/u;

export const FACTORY_NAME_KEYS = new Set(
  [INIT_PRESET, ...FACTORY_PRESETS].map(({ name }) => getNameKey(name))
);

export function normalizeName(text) {
  return text.normalize('NFC').replace(LINE_BREAKS_AND_CONTROLS, ' ').trim();
}

/** Returns the length in code points. */
export function getNameLength(name) {
  return [...name].length;
}

/** Returns a key that is equal for names that differ only in case or in the kind of space. */
export function getNameKey(name) {
  return name.toLowerCase().toUpperCase().replace(/\s/g, ' ').normalize('NFC');
}

export function isFactoryName(name) {
  return FACTORY_NAME_KEYS.has(getNameKey(name));
}

export function isBlankName(name) {
  return ONLY_INVISIBLE_CHARACTERS.test(name);
}

/** Returns the user-facing reason why the normalized `name` cannot name a user preset, or null. */
export function getNameError(name) {
  if (isBlankName(name)) {
    return 'Enter a name.';
  }
  if (getNameLength(name) > MAX_NAME_LENGTH) {
    return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
  }
  if (isFactoryName(name)) {
    return `“${name}” is a factory sound. Choose a new name.`;
  }
  return null;
}

export function findPresetByName(presets, name) {
  const nameKey = getNameKey(name);
  return presets.find((preset) => getNameKey(preset.name) === nameKey);
}

/** Returns whether a preset other than the one with `ownId` has `name`. */
export function isNameInUse(presets, name, ownId) {
  const preset = findPresetByName(presets, name);
  return preset !== undefined && preset.id !== ownId;
}

function appendSuffix(name, suffixNumber) {
  const suffix = ` ${suffixNumber}`;
  const codePoints = [...name].slice(0, MAX_NAME_LENGTH - suffix.length);
  return codePoints.join('').trimEnd() + suffix;
}

/**
 * Returns `allocateName(name)`, which reserves and returns `name` or, if that is a factory name or
 * already in use, `name` with the next free suffix (" 2", " 3").
 */
export function createNameAllocator(usedNames) {
  const usedKeys = new Set([...FACTORY_NAME_KEYS, ...usedNames.map(getNameKey)]);
  // Resuming from the last suffix keeps the allocation of many equal names linear.
  const lastSuffixNumbers = new Map();

  return function allocateName(name) {
    const nameKey = getNameKey(name);
    let suffixNumber = lastSuffixNumbers.get(nameKey) ?? 1;
    let candidate = name;
    while (usedKeys.has(getNameKey(candidate))) {
      suffixNumber += 1;
      candidate = appendSuffix(name, suffixNumber);
    }
    lastSuffixNumbers.set(nameKey, suffixNumber);
    usedKeys.add(getNameKey(candidate));
    return candidate;
  };
}

export function getUniqueName(name, presets) {
  return createNameAllocator(presets.map((preset) => preset.name))(name);
}

import * as z from 'zod';
import { PATCH_PARAMETERS } from '../constants/parameters.js';
import { FACTORY_PRESETS, INIT_PRESET } from './factoryPresets.js';
import { arePatchesEqual, INIT_PATCH, setPatchValue } from './patch.js';
import { getProgramPresets } from './presetLibrary.js';
import { createUserPreset, PATCH_SCHEMA, PRESET_SCHEMA } from './presetSchema.js';

const FIRST_LAUNCH_PRESET_NAME = 'Rainy Window';

export const FIRST_LAUNCH_PRESET = FACTORY_PRESETS.find(
  ({ name }) => name === FIRST_LAUNCH_PRESET_NAME
);

/**
 * The stored form of the loaded preset and its unsaved edit. A user preset is stored whole, so it
 * still opens after it has left the library. `editedPatch` is null when nothing was edited.
 */
export const CURRENT_PATCH_SCHEMA = z.object({
  presetId: z.string(),
  userPreset: PRESET_SCHEMA.nullable(),
  editedPatch: PATCH_SCHEMA.nullable(),
});

export function toStoredCurrentPatch({ preset, patch }) {
  return {
    presetId: preset.id,
    userPreset: preset.isFactory ? null : preset,
    editedPatch: arePatchesEqual(patch, preset.patch) ? null : patch,
  };
}

/** The preset's entry in `userPresets` takes precedence over its stored copy. */
export function fromStoredCurrentPatch({ presetId, userPreset, editedPatch }, userPresets) {
  const candidates = userPreset ? [...userPresets, userPreset] : FACTORY_PRESETS;
  const preset = candidates.find(({ id }) => id === presetId) ?? INIT_PRESET;
  return { preset, patch: editedPatch ?? preset.patch };
}

/**
 * Returns the preset and patch of a host's project. A preset that the library lacks, because it was
 * deleted or the project came from another device, keeps the name that the project stores.
 */
export function fromHostState({ presetId, presetName }, valuesByPath, userPresets) {
  const patch = PATCH_PARAMETERS.reduce(
    (partialPatch, { path }) => setPatchValue(partialPatch, path, valuesByPath[path]),
    INIT_PATCH
  );
  const unlistedPreset = presetName
    ? createUserPreset({ id: presetId, name: presetName, patch })
    : INIT_PRESET;
  const preset = getProgramPresets(userPresets).find(({ id }) => id === presetId);
  return { preset: preset ?? unlistedPreset, patch };
}

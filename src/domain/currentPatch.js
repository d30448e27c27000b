import * as z from 'zod';
import { FACTORY_PRESETS, INIT_PRESET } from './factoryPresets.js';
import { arePatchesEqual } from './patch.js';
import { PATCH_SCHEMA, PRESET_SCHEMA } from './presetSchema.js';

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

import { createPatch } from '../../src/domain/patch.js';
import { createUserPreset } from '../../src/domain/presetSchema.js';

export const BUILD_TIMESTAMP = '2027-01-10T08:00:00.000Z';

export function buildId(idNumber) {
  return `00000000-0000-4000-8000-${String(idNumber).padStart(12, '0')}`;
}

/** Returns a user preset. `patch` holds only the differences from Init. */
export function buildPreset(idNumber, name, { patch, ...fields } = {}) {
  return createUserPreset({
    id: buildId(idNumber),
    name,
    createdAt: BUILD_TIMESTAMP,
    updatedAt: BUILD_TIMESTAMP,
    patch: createPatch(patch),
    ...fields,
  });
}

/** Returns presets named "Sound 1", "Sound 2" and so on, from `firstIdNumber`. */
export function buildPresets(presetCount, firstIdNumber = 1) {
  return Array.from({ length: presetCount }, (_, index) =>
    buildPreset(firstIdNumber + index, `Sound ${firstIdNumber + index}`)
  );
}

export function getNames(presets) {
  return presets.map(({ name }) => name);
}

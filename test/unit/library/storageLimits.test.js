import { EFFECTS } from '../../../src/constants/effects.js';
import { PATCH_PARAMETERS } from '../../../src/constants/parameters.js';
import {
  MAX_FILE_SIZE_BYTES,
  MAX_STORED_VALUE_BYTES,
  MAX_TOMBSTONE_COUNT,
  MAX_USER_PRESET_COUNT,
} from '../../../src/constants/presetLimits.js';
import { fromNormalizedValue } from '../../../src/domain/parameterValue.js';
import { INIT_PATCH, setPatchValue } from '../../../src/domain/patch.js';
import { parsePresetFile, serializePresetFile } from '../../../src/domain/presetFile.js';
import { buildId, buildPreset } from '../../support/presetBuilders.js';
import { createTestLibrary, getPresetsAfterRelaunch } from './createTestLibrary.js';

const POSITION_COUNT = 97;

function getLongest(values) {
  const getLength = (value) => JSON.stringify(value).length;
  return values.reduce((longest, value) =>
    getLength(value) > getLength(longest) ? value : longest
  );
}

/** Returns the patch with `effectType` in every slot and the longest spelling of every value. */
function createLongestPatch(effectType) {
  return PATCH_PARAMETERS.reduce((patch, parameter) => {
    const values = Array.from({ length: POSITION_COUNT + 1 }, (_, index) =>
      fromNormalizedValue(parameter, index / POSITION_COUNT)
    );
    const value = parameter.path.endsWith('.type') ? effectType : getLongest(values);
    return setPatchValue(patch, parameter.path, value);
  }, INIT_PATCH);
}

const LONGEST_PATCH = getLongest(EFFECTS.map(({ type }) => createLongestPatch(type)));

// JSON spells a lone surrogate in six bytes, more than any other code point.
const WORST_CASE_PRESETS = Array.from({ length: MAX_USER_PRESET_COUNT }, (_, index) =>
  buildPreset(index, String.fromCharCode(0xd800 + index).repeat(40), { patch: LONGEST_PATCH })
);

test('1,000 worst-case presets fit in one stored value', async () => {
  const { getState, storage } = await createTestLibrary();

  await getState().importPresets(WORST_CASE_PRESETS);

  expect(Buffer.byteLength(storage.items.get('presets'))).toBeLessThan(MAX_STORED_VALUE_BYTES);
  expect(await getPresetsAfterRelaunch(storage)).toHaveLength(MAX_USER_PRESET_COUNT);
});

test('1,000 worst-case presets fit in one pack', () => {
  const text = serializePresetFile(WORST_CASE_PRESETS);

  expect(Buffer.byteLength(text)).toBeLessThan(MAX_FILE_SIZE_BYTES);
  expect(parsePresetFile('Pack.stpzmx', text)).toHaveLength(MAX_USER_PRESET_COUNT);
});

test('the oldest tombstones are dropped so that the rest fit in one stored value', async () => {
  const { getState } = await createTestLibrary();
  const tombstones = Array.from({ length: 2 * MAX_TOMBSTONE_COUNT }, (_, index) => ({
    id: buildId(index),
    deletedAt: new Date(index).toISOString(),
  }));

  const isStored = await getState().applySyncChanges({ tombstones });

  expect(isStored).toBe(true);
  expect(getState().tombstones).toHaveLength(MAX_TOMBSTONE_COUNT);
  expect(getState().tombstones[0]).toEqual(tombstones[MAX_TOMBSTONE_COUNT]);
});

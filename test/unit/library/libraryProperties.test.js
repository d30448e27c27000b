import * as fc from 'fast-check';

import { INIT_PATCH, setNestedValue } from '../../../src/domain/patch.js';
import {
  parsePresetFile,
  PresetFileError,
  serializePresetFile,
} from '../../../src/domain/presetFile.js';
import { getNameError, getNameKey } from '../../../src/domain/presetName.js';
import { nameArbitrary, patchArbitrary } from '../../support/presetArbitraries.js';
import { buildPreset, getNames } from '../../support/presetBuilders.js';
import { createTestLibrary, getPresetsAfterRelaunch } from './createTestLibrary.js';

const FILE_NAME = 'Pack.stpzmx';
const SEED = 20270110;

test('export then import returns identical names and patches', async () => {
  const soundsArbitrary = fc.uniqueArray(
    fc.record({ name: nameArbitrary, patch: patchArbitrary }),
    {
      minLength: 1,
      maxLength: 4,
      selector: ({ name }) => getNameKey(name),
    }
  );

  await fc.assert(
    fc.asyncProperty(soundsArbitrary, async (sounds) => {
      const source = await createTestLibrary();
      await Promise.all(sounds.map(({ name, patch }) => source.getState().savePreset(name, patch)));
      const fileBytes = Buffer.from(serializePresetFile(source.getState().userPresets));
      const target = await createTestLibrary();

      await target.getState().importPresets(parsePresetFile(FILE_NAME, fileBytes.toString()));

      const importedSounds = target.getState().userPresets.map(({ name, patch }) => ({
        name,
        patch,
      }));
      expect(new Set(importedSounds)).toEqual(new Set(sounds));
    }),
    { seed: SEED, numRuns: 60 }
  );
});

describe('a mutated file', () => {
  const text = serializePresetFile([
    buildPreset(1, 'Ebb', { patch: { fx: [{ type: 'Delay' }, { type: 'Reverb' }] } }),
    buildPreset(2, 'Tide'),
  ]);
  const content = JSON.parse(text);

  function getPaths(value, pathPrefix = '') {
    return Object.entries(value).flatMap(([key, child]) => [
      pathPrefix + key,
      ...(typeof child === 'object' ? getPaths(child, `${pathPrefix}${key}.`) : []),
    ]);
  }

  const splicedTextArbitrary = fc
    .tuple(fc.nat(text.length), fc.nat(6), fc.string({ unit: 'binary-ascii', maxLength: 3 }))
    .map(([start, length, insert]) => text.slice(0, start) + insert + text.slice(start + length));
  const changedValueArbitrary = fc
    .tuple(
      fc.constantFrom(...getPaths(content)),
      fc.oneof(fc.jsonValue(), fc.double({ min: 0, max: 1 }), fc.constant(undefined))
    )
    .map(([path, value]) => JSON.stringify(setNestedValue(content, path, value)));

  test.each([
    ['spliced text', splicedTextArbitrary],
    ['a changed value', changedValueArbitrary],
  ])('with %s is refused by name or imports as presets that reopen', async (_, textArbitrary) => {
    await fc.assert(
      fc.asyncProperty(textArbitrary, async (mutatedText) => {
        let presets;
        try {
          presets = parsePresetFile(FILE_NAME, mutatedText);
        } catch (error) {
          expect(error).toBeInstanceOf(PresetFileError);
          expect(error.message).toContain(`“${FILE_NAME}”`);
          return;
        }
        const { getState, storage } = await createTestLibrary();

        await getState().importPresets(presets);

        expect(getState().userPresets).toHaveLength(presets.length);
        expect(await getPresetsAfterRelaunch(storage)).toEqual(getState().userPresets);
      }),
      { seed: SEED, numRuns: 600 }
    );
  });
});

test('names stay unique and valid under any sequence of operations', async () => {
  const collidingName = fc.constantFrom(
    ...['Pad', 'pad', 'Pad 2', 'PAD 3', 'Café', 'Straße', 'STRASSE'],
    ...['x'.repeat(40), `${'X'.repeat(38)} 2`]
  );
  const incomingPreset = fc
    .tuple(fc.nat(5), collidingName)
    .map(([idNumber, name]) => buildPreset(idNumber, name));
  const operation = fc.record({
    type: fc.constantFrom('save', 'rename', 'duplicate', 'delete', 'restore', 'import', 'sync'),
    name: fc.oneof(collidingName, fc.constantFrom('Init', ' pad ', 'Cafe\u0301')),
    targetIndex: fc.nat(),
    presets: fc.array(incomingPreset, { minLength: 1, maxLength: 4 }),
    replacingIndexes: fc.uniqueArray(fc.nat(3)),
  });

  function runOperation(state, { type, name, targetIndex, presets, replacingIndexes }) {
    const targetId = state.userPresets[targetIndex % state.userPresets.length]?.id;
    const actions = {
      save: () => state.savePreset(name, INIT_PATCH),
      rename: () => state.renamePreset(targetId, name),
      duplicate: () => state.duplicatePreset(targetId),
      delete: () => state.deletePreset(targetId),
      restore: () => state.restorePreset(presets[0]),
      import: () => state.importPresets(presets, new Set(replacingIndexes)),
      sync: () => state.applySyncChanges({ presets }),
    };
    return actions[type]();
  }

  await fc.assert(
    fc.asyncProperty(fc.array(operation, { maxLength: 25, size: 'max' }), async (operations) => {
      const { getState, storage } = await createTestLibrary();

      for (const nextOperation of operations) {
        await runOperation(getState(), nextOperation);

        const names = getNames(getState().userPresets);
        expect(new Set(names.map(getNameKey)).size).toBe(names.length);
        expect(names.filter(getNameError)).toEqual([]);
      }
      expect(await getPresetsAfterRelaunch(storage)).toEqual(getState().userPresets);
    }),
    { seed: SEED, numRuns: 100 }
  );
});

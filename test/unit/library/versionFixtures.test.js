// The fixtures were written by version 1.0. Every later version must open them: never edit them.
import { readFileSync } from 'node:fs';

import { createMemoryStorage } from '../../../dev/memoryStorage.js';
import {
  createMemoryDirectory,
  createMemorySyncDirectory,
} from '../../../dev/memorySyncDirectory.js';
import { createSimulatedEntitlements } from '../../../dev/simulatedEntitlements.js';
import { parsePresetFile } from '../../../src/domain/presetFile.js';
import { createTestStores } from '../../support/createTestStores.js';
import { getNames } from '../../support/presetBuilders.js';

const FIXTURE_DIRECTORY = 'test/fixtures/version-1.0';
const PACK_TEXT = readFileSync(`${FIXTURE_DIRECTORY}/pack.stpzmx`, 'utf8');
const STORED_VALUES = JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/storage.json`, 'utf8'));

async function launchWithFixture() {
  const items = Object.entries(STORED_VALUES).map(([key, value]) => [key, JSON.stringify(value)]);
  const storage = createMemoryStorage(Object.fromEntries(items));
  const getItem = jest.spyOn(storage, 'getItem');
  const { stores } = await createTestStores({
    storage,
    entitlements: createSimulatedEntitlements({ mode: 'unreachable' }),
    syncDirectory: createMemorySyncDirectory({
      sharedDirectory: createMemoryDirectory({ uri: 'memory://group' }),
    }),
  });
  await stores.sync.getState().waitUntilIdle();
  return { stores, readKeys: new Set(getItem.mock.calls.flat()) };
}

test('opens a version 1.0 pack with every value unchanged', () => {
  expect(parsePresetFile('pack.stpzmx', PACK_TEXT)).toMatchObject(JSON.parse(PACK_TEXT).presets);
});

describe('with version 1.0 storage', () => {
  // An unparsable value would make the app read a further key, the one for its copy.
  test('reads exactly the stored keys, and finds none unparsable', async () => {
    const { readKeys } = await launchWithFixture();

    expect(readKeys).toEqual(new Set(Object.keys(STORED_VALUES)));
  });

  test('opens the saved, pending and deleted presets', async () => {
    const { userPresets, tombstones } = (await launchWithFixture()).stores.library.getState();

    expect(getNames(userPresets)).toEqual(['Grit 🎹', 'My Pad', 'Pending Bell', 'ระนาด/เอก']);
    expect(userPresets.filter(({ name }) => name !== 'Pending Bell')).toMatchObject(
      STORED_VALUES.presets
    );
    expect(tombstones).toEqual(STORED_VALUES.presetTombstones);
  });

  test('opens every setting', async () => {
    const { lastSyncAt, ...expectedSettings } = STORED_VALUES.settings;

    const { stores } = await launchWithFixture();

    expect(stores.settings.getState()).toMatchObject(expectedSettings);
  });

  test.each([
    ['patch', { preset: { name: 'My Pad' }, patch: { cutoff: 777 }, isModified: true }],
    ['midi', { mappings: [{ paramPath: 'cutoff', channel: 3, cc: 74 }] }],
    ['entitlement', { isUnlocked: true }],
  ])('restores the %s store', async (storeName, expectedState) => {
    const { stores } = await launchWithFixture();

    expect(stores[storeName].getState()).toMatchObject(expectedState);
  });
});

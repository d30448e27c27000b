import { createSimulatedEntitlements } from '../../../dev/simulatedEntitlements.js';
import { FACTORY_PRESETS, INIT_PRESET } from '../../../src/domain/factoryPresets.js';
import { readPresetFile, serializePresetFile } from '../../../src/domain/presetFile.js';
import { createTestStores } from '../../support/createTestStores.js';
import { createFakeFiles, createTextFile } from '../../support/fakeFiles.js';
import { buildPreset, buildPresets, getNames } from '../../support/presetBuilders.js';
import { createStorageWithPresets } from './createTestLibrary.js';

const PAD = buildPreset(1, 'My Pad');
const TIDE_FILE = createTextFile('Tide.stpzmx', serializePresetFile([buildPreset(2, 'Tide')]));
const INVALID_FILE = createTextFile('Broken.stpzmx', '{');

function waitForPendingPromises() {
  return new Promise(setImmediate);
}

async function launchApp(serviceOverrides) {
  const storage = createStorageWithPresets([PAD]);
  const { stores, services } = await createTestStores({ storage, ...serviceOverrides });
  await waitForPendingPromises();
  return {
    ...services,
    stores,
    getActions: stores.presetActions.getState,
    getUserNames: () => getNames(stores.library.getState().userPresets),
    getNotice: () => stores.notice.getState().notice,
  };
}

describe('saving', () => {
  test('stores the keyboard’s low note and clears the unsaved flag', async () => {
    const { stores, getActions } = await launchApp();
    stores.patch.getState().loadPreset(INIT_PRESET);
    stores.keyboard.getState().shiftOctave(1);

    await getActions().saveCurrentPatch('High Saw');

    expect(stores.patch.getState()).toMatchObject({
      isModified: false,
      preset: { name: 'High Saw', patch: { keyboardLowNote: 60 } },
    });
  });

  test('leaves a preset that was loaded during the write loaded', async () => {
    const { stores, getActions } = await launchApp();

    const save = getActions().saveCurrentPatch('High Saw');
    stores.patch.getState().loadPreset(INIT_PRESET);
    await save;

    expect(stores.patch.getState()).toMatchObject({ isModified: false, preset: INIT_PRESET });
  });
});

describe('when a repository fails without a notice of its own', () => {
  const presetRepository = {
    loadLibrary: async () => ({
      library: { presets: [PAD], tombstones: [] },
      isComplete: true,
      invalidCount: 0,
    }),
    storeLibrary: async () => false,
  };

  test.each([
    ['a rename', (actions) => actions.renamePreset(PAD, 'Tide')],
    ['a duplicate', (actions) => actions.duplicatePreset(PAD)],
    [
      'a retried save',
      (actions) => actions.saveCurrentPatch('Tide').then(() => actions.retrySave(PAD)),
    ],
  ])('%s shows an error', async (_, runAction) => {
    const { getActions, getNotice } = await launchApp({ presetRepository });

    await runAction(getActions());

    expect(getNotice()?.tone).toBe('error');
  });
});

describe('exporting', () => {
  test('a Thai name with a slash round-trips under a valid file name', async () => {
    const { stores, files, getActions } = await launchApp();
    await getActions().saveCurrentPatch('ระนาด/เอก');

    await getActions().exportPreset(stores.patch.getState().preset);

    expect(files.sharedFiles[0].name).toBe('ระนาด-เอก.stpzmx');
    expect(getNames(await readPresetFile(files.sharedFiles[0]))).toEqual(['ระนาด/เอก']);
  });

  test('a pack is named after the local date', async () => {
    const getCurrentTime = () => new Date(2027, 0, 10, 23, 30).getTime();
    const { files, getActions } = await launchApp({ getCurrentTime });

    await getActions().exportPresetPack();

    expect(files.sharedFiles[0].name).toBe('Siang sounds 2027-01-10.stpzmx');
  });

  test('a second tap opens no second share sheet', async () => {
    const { files, getActions } = await launchApp();

    await Promise.all([getActions().exportPresetPack(), getActions().exportPresetPack()]);

    expect(files.sharedFiles).toHaveLength(1);
  });

  test('a library above the limit is exported as packs that can be imported', async () => {
    const storage = createStorageWithPresets(buildPresets(1001));
    const { files, getActions } = await launchApp({ storage });

    await getActions().exportPresetPack();

    const packs = await Promise.all(files.sharedFiles.map(readPresetFile));
    expect(packs.map((pack) => pack.length)).toEqual([1000, 1]);
  });

  test('a failed share shows an error', async () => {
    const { files, getActions, getNotice } = await launchApp();
    jest.spyOn(files, 'shareFile').mockRejectedValue(new Error('no space'));

    await getActions().exportPreset(PAD);

    expect(getNotice().message).toBe('Siang couldn’t share “My Pad.stpzmx”. Try again.');
  });
});

describe('importing', () => {
  test('opens a file that launched the app', async () => {
    const files = createFakeFiles();
    files.receiveFiles([TIDE_FILE]);

    const { getActions } = await launchApp({ files });

    expect(getActions().currentImport).toMatchObject({
      status: 'summary',
      fileName: 'Tide.stpzmx',
    });
  });

  test('opens files that arrive while the app runs, one at a time', async () => {
    const { files, getActions } = await launchApp();

    files.receiveFiles([INVALID_FILE]);
    files.receiveFiles([TIDE_FILE]);
    await waitForPendingPromises();
    const firstImport = getActions().currentImport;
    await getActions().closeImport();

    expect([firstImport, getActions().currentImport]).toMatchObject([
      { status: 'failed', fileName: 'Broken.stpzmx' },
      { status: 'summary', fileName: 'Tide.stpzmx' },
    ]);
  });

  test('a refused file changes nothing in storage', async () => {
    const { files, storage, getActions } = await launchApp();
    const itemsBefore = new Map(storage.items);
    files.setPickedFiles([INVALID_FILE]);

    await getActions().importPickedFiles();

    expect(storage.items).toEqual(itemsBefore);
  });

  test('a cancelled picker shows nothing', async () => {
    const { getActions, getNotice } = await launchApp();

    await getActions().importPickedFiles();

    expect([getActions().currentImport, getNotice()]).toEqual([null, null]);
  });

  test('a picker that fails shows an error', async () => {
    const { files, getActions, getNotice } = await launchApp();
    jest.spyOn(files, 'pickFiles').mockRejectedValue(new Error('provider crashed'));

    await getActions().importPickedFiles();

    expect(getNotice().tone).toBe('error');
  });

  test('a read that finishes after Cancel opens nothing', async () => {
    const { files, getActions } = await launchApp();
    let finishRead;
    const readText = () => new Promise((resolve) => (finishRead = resolve));
    files.receiveFiles([{ ...TIDE_FILE, readText }]);
    await waitForPendingPromises();

    await getActions().closeImport();
    finishRead(await TIDE_FILE.readText());
    await waitForPendingPromises();

    expect(getActions().currentImport).toBeNull();
  });

  test('confirming twice imports once', async () => {
    const { files, getActions, getUserNames } = await launchApp();
    files.setPickedFiles([TIDE_FILE]);
    await getActions().importPickedFiles();

    await Promise.all([getActions().confirmImport(), getActions().confirmImport()]);

    expect(getUserNames()).toEqual(['My Pad', 'Tide']);
  });
});

describe('while locked', () => {
  const launchLockedApp = () =>
    launchApp({ entitlements: createSimulatedEntitlements({ mode: 'locked' }) });

  test.each([
    ['Save', (actions) => actions.openSaveDialog()],
    ['Duplicate', (actions) => actions.duplicatePreset(PAD)],
    ['Import', (actions) => actions.importPickedFiles()],
  ])('%s opens the unlock sheet and nothing else', async (_, runAction) => {
    const { stores, files, getActions, getUserNames } = await launchLockedApp();
    files.setPickedFiles([TIDE_FILE]);

    await runAction(getActions());

    expect(stores.entitlement.getState().isSheetOpen).toBe(true);
    expect(getActions()).toMatchObject({ dialog: null, currentImport: null });
    expect(getUserNames()).toEqual(['My Pad']);
  });

  test('an incoming file is imported only after the purchase', async () => {
    const { stores, files, getActions, getUserNames } = await launchLockedApp();
    files.receiveFiles([TIDE_FILE]);
    await waitForPendingPromises();
    await getActions().confirmImport();
    const namesBeforePurchase = getUserNames();

    await stores.entitlement.getState().purchase();

    expect([namesBeforePurchase, getUserNames()]).toEqual([['My Pad'], ['My Pad', 'Tide']]);
  });

  test('export and the undo of a deletion still work', async () => {
    const { files, getActions, getNotice, getUserNames } = await launchLockedApp();

    await getActions().exportPresetPack();
    await getActions().deletePreset(PAD);
    await getNotice().onAction();

    expect(files.sharedFiles).toHaveLength(1);
    expect(getUserNames()).toEqual(['My Pad']);
  });
});

describe('stepping through presets', () => {
  test.each([
    ['from Init to the first factory preset', INIT_PRESET, 1, FACTORY_PRESETS[0]],
    ['from the last factory preset to the user presets', FACTORY_PRESETS.at(-1), 1, PAD],
    ['forwards past the end', PAD, 1, INIT_PRESET],
    ['backwards past the start', INIT_PRESET, -1, PAD],
  ])('steps %s', async (_, loadedPreset, step, expectedPreset) => {
    const { stores, getActions } = await launchApp();
    stores.patch.getState().loadPreset(loadedPreset);

    getActions().loadAdjacentPreset(step);

    expect(stores.patch.getState().preset.id).toBe(expectedPreset.id);
  });

  test('program 99 is the first user preset, and a higher program changes nothing', async () => {
    const { stores, getActions } = await launchApp();

    getActions().loadProgram(99);
    getActions().loadProgram(100);

    expect(stores.patch.getState().preset.id).toBe(PAD.id);
  });
});

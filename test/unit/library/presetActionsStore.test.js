import { createSimulatedEntitlements } from '../../../dev/simulatedEntitlements.js';
import { FACTORY_PRESETS, INIT_PRESET } from '../../../src/domain/factoryPresets.js';
import { readPresetFile } from '../../../src/domain/presetFile.js';
import { buildPresets, getNames } from '../../support/presetBuilders.js';
import { waitForPendingPromises } from '../../support/waitForPendingPromises.js';
import { createStorageWithPresets } from './createTestLibrary.js';
import { launchApp, PAD, TIDE_FILE } from './launchApp.js';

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
    const getCurrentTimeMs = () => new Date(2027, 0, 10, 23, 30).getTime();
    const { files, getActions } = await launchApp({ getCurrentTimeMs });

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

  test('Export all still works', async () => {
    const { files, getActions } = await launchLockedApp();

    await getActions().exportPresetPack();

    expect(files.sharedFiles).toHaveLength(1);
  });

  test('a deletion can be undone', async () => {
    const { getActions, getNotice, getUserNames } = await launchLockedApp();
    await getActions().deletePreset(PAD);

    await getNotice().onAction();

    expect(getUserNames()).toEqual(['My Pad']);
  });

  test('a saved sound can be renamed', async () => {
    const { getActions, getUserNames } = await launchLockedApp();

    await getActions().renamePreset(PAD, 'Tide');

    expect(getUserNames()).toEqual(['Tide']);
  });

  test('a saved sound can be loaded and edited', async () => {
    const { stores } = await launchLockedApp();

    stores.patch.getState().loadPreset(PAD);
    stores.patch.getState().setParameter('cutoff', 800);

    expect(stores.patch.getState()).toMatchObject({ preset: PAD, patch: { cutoff: 800 } });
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

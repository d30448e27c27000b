import { createMemoryDirectory } from '../../../dev/memorySyncDirectory.js';
import { createPatch } from '../../../src/domain/patch.js';
import { runStoreAction } from '../../../src/stores/createStores.js';
import { getNames } from '../../support/presetBuilders.js';
import { launchPlugInLibrary } from '../../support/sync/launchPlugInLibrary.js';
import { launchDevice } from '../../support/sync/testDevices.js';

beforeEach(() => jest.useFakeTimers());

/** Returns an app and its plug-in, which have both received "Pad" from `otherDevice`. */
async function launchAppAndPlugIn() {
  const cloudDirectory = createMemoryDirectory();
  const sharedDirectory = createMemoryDirectory({ uri: 'memory://app-group' });
  const otherDevice = await launchDevice({ cloudDirectory });
  await otherDevice.savePreset('Pad');
  const app = await launchDevice({ cloudDirectory, sharedDirectory });
  const plugIn = await launchPlugInLibrary(app.services);
  const getMenuTitles = () => sharedDirectory.userMenuText.match(/(?<=^title ).*/gm);
  return { app, plugIn, otherDevice, getMenuTitles };
}

function savePreset(plugIn, name, cutoff = 1000) {
  return plugIn.getState().savePreset(name, createPatch({ cutoff }));
}

test('a sound from another device reaches an open plug-in', async () => {
  const { app, plugIn, otherDevice } = await launchAppAndPlugIn();

  await otherDevice.savePreset('Bell');
  await app.bringToForeground();
  await plugIn.getState().flush();

  expect(getNames(plugIn.getState().userPresets)).toEqual(['Bell', 'Pad']);
});

test('a plug-in that missed a notification catches up when its editor is shown', async () => {
  const { app, plugIn } = await launchAppAndPlugIn();
  const { syncDirectory } = app.services;
  jest.spyOn(syncDirectory, 'notifySharedDirectoryChanged').mockReturnValue();
  await app.savePreset('Bell');

  await plugIn.getState().handleForeground();

  expect(getNames(plugIn.getState().userPresets)).toEqual(['Bell', 'Pad']);
});

test('a deletion in the plug-in reaches another device', async () => {
  const { app, plugIn, otherDevice } = await launchAppAndPlugIn();
  const { userPresets, deletePreset } = plugIn.getState();

  await app.waitForSync(deletePreset(userPresets[0].id));
  await otherDevice.bringToForeground();

  expect(otherDevice.getPresets()).toEqual([]);
});

test("a failed write sends no notification, which would restart the app's own run", async () => {
  const { app } = await launchAppAndPlugIn();
  const { syncDirectory } = app.services;
  jest.spyOn(syncDirectory, 'createFile').mockRejectedValue(new Error('disk full'));
  const notify = jest.spyOn(syncDirectory, 'notifySharedDirectoryChanged').mockReturnValue();

  await app.savePreset('Bell');

  expect(notify).not.toHaveBeenCalled();
});

describe('two plug-in editors', () => {
  test('keep the sounds that they save at the same time', async () => {
    const { app, plugIn } = await launchAppAndPlugIn();
    const secondPlugIn = await launchPlugInLibrary(app.services);

    await app.waitForSync(
      Promise.all([savePreset(plugIn, 'Bell'), savePreset(secondPlugIn, 'Lead')])
    );

    expect(getNames(app.getPresets())).toEqual(['Bell', 'Lead', 'Pad']);
  });

  test('keep both edits of one sound if the second missed the first', async () => {
    const { app, plugIn } = await launchAppAndPlugIn();
    const unsubscribedPlugIn = await launchPlugInLibrary(app.services);
    unsubscribedPlugIn.getState().dispose();

    await app.waitForSync(savePreset(plugIn, 'Pad', 2000));
    jest.advanceTimersByTime(10);
    await app.waitForSync(savePreset(unsubscribedPlugIn, 'Pad', 3000));

    expect(app.getCutoffsByName()).toEqual({ Pad: 3000, 'Pad (conflict)': 2000 });
  });
});

describe("the hosts' user menu", () => {
  test('lists a sound that is saved in the app', async () => {
    const { app, getMenuTitles } = await launchAppAndPlugIn();

    await app.savePreset('My Pad');

    expect(getMenuTitles()).toEqual(['User: My Pad', 'User: Pad']);
  });

  test('lists a sound that is saved in the plug-in while the app is closed', async () => {
    const { app, plugIn, getMenuTitles } = await launchAppAndPlugIn();
    await runStoreAction(app.stores, 'dispose');

    await savePreset(plugIn, 'Bell');

    expect(getMenuTitles()).toEqual(['User: Bell', 'User: Pad']);
  });

  test('is not written again while nothing changes', async () => {
    const { app } = await launchAppAndPlugIn();
    const writeUserMenu = jest.spyOn(app.services.syncDirectory, 'writeUserMenu');

    await app.bringToForeground();

    expect(writeUserMenu).not.toHaveBeenCalled();
  });
});

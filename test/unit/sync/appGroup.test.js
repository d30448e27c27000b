import { createMemoryDirectory } from '../../../dev/memorySyncDirectory.js';
import { createPatch } from '../../../src/domain/patch.js';
import { runStoreAction } from '../../../src/stores/createStores.js';
import { getNames } from '../../support/presetBuilders.js';
import { launchPluginLibrary } from '../../support/sync/launchPluginLibrary.js';
import { launchDevice } from '../../support/sync/testDevices.js';

beforeEach(() => jest.useFakeTimers());

/** Returns an app and its plug-in, which have both received "Pad" from `otherDevice`. */
async function launchAppAndPlugin() {
  const cloudDirectory = createMemoryDirectory();
  const sharedDirectory = createMemoryDirectory({ uri: 'memory://app-group' });
  const otherDevice = await launchDevice({ cloudDirectory });
  await otherDevice.savePreset('Pad');
  const app = await launchDevice({ cloudDirectory, sharedDirectory });
  const plugin = await launchPluginLibrary(app.services);
  const getMenuTitles = () => sharedDirectory.userMenuText.match(/(?<=^title ).*/gm);
  return { app, plugin, otherDevice, getMenuTitles };
}

function savePreset(plugin, name, cutoff = 1000) {
  return plugin.getState().savePreset(name, createPatch({ cutoff }));
}

test('a sound from another device reaches an open plug-in', async () => {
  const { app, plugin, otherDevice } = await launchAppAndPlugin();

  await otherDevice.savePreset('Bell');
  await app.bringToForeground();
  await plugin.getState().flush();

  expect(getNames(plugin.getState().userPresets)).toEqual(['Bell', 'Pad']);
});

test('a plug-in that missed a notification catches up when its editor is shown', async () => {
  const { app, plugin } = await launchAppAndPlugin();
  const { syncDirectory } = app.services;
  jest.spyOn(syncDirectory, 'notifySharedDirectoryChanged').mockReturnValue();
  await app.savePreset('Bell');

  await plugin.getState().handleForeground();

  expect(getNames(plugin.getState().userPresets)).toEqual(['Bell', 'Pad']);
});

test('a deletion in the plug-in reaches another device', async () => {
  const { app, plugin, otherDevice } = await launchAppAndPlugin();
  const { userPresets, deletePreset } = plugin.getState();

  await app.waitForSync(deletePreset(userPresets[0].id));
  await otherDevice.bringToForeground();

  expect(otherDevice.getPresets()).toEqual([]);
});

test("a failed write sends no notification, which would restart the app's own run", async () => {
  const { app } = await launchAppAndPlugin();
  const { syncDirectory } = app.services;
  jest.spyOn(syncDirectory, 'createFile').mockRejectedValue(new Error('disk full'));
  const notify = jest.spyOn(syncDirectory, 'notifySharedDirectoryChanged').mockReturnValue();

  await app.savePreset('Bell');

  expect(notify).not.toHaveBeenCalled();
});

describe('two plug-in editors', () => {
  test('keep the sounds that they save at the same time', async () => {
    const { app, plugin } = await launchAppAndPlugin();
    const secondPlugin = await launchPluginLibrary(app.services);

    await app.waitForSync(
      Promise.all([savePreset(plugin, 'Bell'), savePreset(secondPlugin, 'Lead')])
    );

    expect(getNames(app.getPresets())).toEqual(['Bell', 'Lead', 'Pad']);
  });

  test('keep both edits of one sound if the second missed the first', async () => {
    const { app, plugin } = await launchAppAndPlugin();
    const unsubscribedPlugin = await launchPluginLibrary(app.services);
    unsubscribedPlugin.getState().dispose();

    await app.waitForSync(savePreset(plugin, 'Pad', 2000));
    jest.advanceTimersByTime(10);
    await app.waitForSync(savePreset(unsubscribedPlugin, 'Pad', 3000));

    expect(app.getCutoffsByName()).toEqual({ Pad: 3000, 'Pad (conflict)': 2000 });
  });
});

describe("the hosts' user menu", () => {
  test('lists a sound that is saved in the app', async () => {
    const { app, getMenuTitles } = await launchAppAndPlugin();

    await app.savePreset('My Pad');

    expect(getMenuTitles()).toEqual(['User: My Pad', 'User: Pad']);
  });

  test('lists a sound that is saved in the plug-in while the app is closed', async () => {
    const { app, plugin, getMenuTitles } = await launchAppAndPlugin();
    await runStoreAction(app.stores, 'dispose');

    await savePreset(plugin, 'Bell');

    expect(getMenuTitles()).toEqual(['User: Bell', 'User: Pad']);
  });

  test('is not written again while nothing changes', async () => {
    const { app } = await launchAppAndPlugin();
    const writeUserMenu = jest.spyOn(app.services.syncDirectory, 'writeUserMenu');

    await app.bringToForeground();

    expect(writeUserMenu).not.toHaveBeenCalled();
  });
});

import { createMemoryStorage } from '../../../dev/memoryStorage.js';
import { createMemoryDirectory } from '../../../dev/memorySyncDirectory.js';
import { MAX_USER_PRESET_COUNT } from '../../../src/constants/presetLimits.js';
import { createPatch } from '../../../src/domain/patch.js';
import { parsePresetFile, serializePresetFile } from '../../../src/domain/presetFile.js';
import { MIN_RETRY_DELAY_MS } from '../../../src/stores/syncStore.js';
import { buildPreset, buildPresets } from '../../support/presetBuilders.js';
import { launchDevice } from '../../support/sync/testDevices.js';

let cloudDirectory;

beforeEach(() => {
  jest.useFakeTimers();
  cloudDirectory = createMemoryDirectory();
});

/** Returns two devices that have both synced "Pad". */
async function launchSyncedDevices(secondDeviceServices) {
  const deviceA = await launchDevice({ cloudDirectory });
  await deviceA.savePreset('Pad', 1000);
  const deviceB = await launchDevice({ cloudDirectory, ...secondDeviceServices });
  jest.advanceTimersByTime(1);
  return [deviceA, deviceB];
}

function getNoticeMessage(device) {
  return device.stores.notice.getState().notice?.message;
}

describe('between two devices', () => {
  test('acceptance check 10: a preset deleted on device A is gone when device B opens', async () => {
    const [deviceA, deviceB] = await launchSyncedDevices();

    await deviceA.deletePreset('Pad');

    expect(deviceB.getPresets()).toHaveLength(1);
    expect((await deviceB.relaunch()).getPresets()).toEqual([]);
  });

  test('acceptance check 7: an exported, deleted and imported pack survives its tombstones', async () => {
    const [deviceA, deviceB] = await launchSyncedDevices();
    await deviceA.savePreset('Bell', 2000);
    const pack = parsePresetFile('pack', serializePresetFile(deviceA.getPresets()));
    await deviceA.deletePreset('Pad');
    await deviceA.deletePreset('Bell');
    await deviceB.bringToForeground();

    await deviceA.waitForSync(deviceA.stores.library.getState().importPresets(pack));
    await deviceB.bringToForeground();

    expect(deviceA.getPresets().map(({ patch }) => patch)).toEqual(pack.map(({ patch }) => patch));
    expect(deviceB.getPresets()).toEqual(deviceA.getPresets());
  });

  test('edits made in turn leave no copy, even if one clock is a day behind', async () => {
    const [deviceA, deviceB] = await launchSyncedDevices({
      getCurrentTimeMs: () => Date.now() - 86400000,
    });

    await deviceB.savePreset('Pad', 2000);
    await deviceA.bringToForeground();
    await deviceA.savePreset('Pad', 3000);
    await deviceB.bringToForeground();

    expect(deviceB.getCutoffsByName()).toEqual({ Pad: 3000 });
  });

  test('concurrent edits both survive, and a notice names the copy', async () => {
    const [deviceA, deviceB] = await launchSyncedDevices();
    await deviceA.savePreset('Pad', 2000);
    jest.advanceTimersByTime(1);

    await deviceB.savePreset('Pad', 3000);
    await deviceA.bringToForeground();

    expect(deviceA.getCutoffsByName()).toEqual({ Pad: 3000, 'Pad (conflict)': 2000 });
    expect(getNoticeMessage(deviceB)).toContain('“Pad (conflict)”');
  });

  test('the baseline survives a relaunch, so a remote edit leaves no copy', async () => {
    const [deviceA, deviceB] = await launchSyncedDevices();

    await deviceA.savePreset('Pad', 2000);

    expect((await deviceB.relaunch()).getCutoffsByName()).toEqual({ Pad: 2000 });
  });

  test('a full library skips a new preset and says so', async () => {
    const presets = JSON.stringify(buildPresets(MAX_USER_PRESET_COUNT));
    cloudDirectory.putFile('extra.stpzmx', serializePresetFile([buildPreset(5000, 'Extra')]));

    const device = await launchDevice({
      cloudDirectory,
      storage: createMemoryStorage({ presets }),
    });

    expect(device.getPresets()).toHaveLength(MAX_USER_PRESET_COUNT);
    expect(getNoticeMessage(device)).toBe(
      '1 new sound couldn’t be added: Siang holds 1,000 saved sounds.'
    );
  });
});

describe('when the directory is unreachable', () => {
  async function launchPausedDevice() {
    const device = await launchDevice({ cloudDirectory });
    cloudDirectory.isReachable = false;
    await device.savePreset('Pad');
    return device;
  }

  test('sync pauses and the preset stays on the device', async () => {
    const device = await launchPausedDevice();

    expect(device.getSyncState().failure).toBe('directory');
    expect(device.getPresets()).toHaveLength(1);
  });

  test('sync resumes on its own once the directory is back', async () => {
    const device = await launchPausedDevice();

    cloudDirectory.isReachable = true;
    await jest.advanceTimersByTimeAsync(MIN_RETRY_DELAY_MS);

    expect(device.getSyncState().failure).toBeNull();
    expect(cloudDirectory.files.size).toBe(1);
  });

  test('the notice does not displace an offer to undo', async () => {
    const device = await launchDevice({ cloudDirectory });
    device.stores.notice.getState().showNotice({ message: 'Deleted', onAction() {} });

    cloudDirectory.isReachable = false;
    await device.bringToForeground();

    expect(getNoticeMessage(device)).toBe('Deleted');
  });
});

describe('when storage fails', () => {
  test('sync waits for an unreadable library and continues after a successful read', async () => {
    const [deviceA, deviceB] = await launchSyncedDevices();
    await deviceA.savePreset('Bell', 2000);
    deviceB.services.storage.failReads('presets');
    const relaunchedB = await deviceB.relaunch();
    expect(relaunchedB.getSyncState().failure).toBe('storage');

    deviceB.services.storage.restore();
    await relaunchedB.bringToForeground();

    expect(relaunchedB.getCutoffsByName()).toEqual({ Bell: 2000, Pad: 1000 });
  });

  test('no file is overwritten until the conflict copy of its edit is stored', async () => {
    const [deviceA, deviceB] = await launchSyncedDevices();
    await deviceA.savePreset('Pad', 2000);
    const filesBefore = new Map(cloudDirectory.files);
    jest.advanceTimersByTime(1);

    deviceB.services.storage.failWrites('presets');
    await deviceB.savePreset('Pad', 3000);

    expect(cloudDirectory.files).toEqual(filesBefore);
  });
});

describe('scheduling', () => {
  test('requests during a run wait for it, and share one more run', async () => {
    const device = await launchDevice({ cloudDirectory });
    const listFolder = jest.spyOn(device.services.syncDirectory, 'listFolder');
    cloudDirectory.latencyMs = 1000;

    for (let requestCount = 0; requestCount < 3; requestCount += 1) {
      device.getSyncState().syncNow();
      await jest.advanceTimersByTimeAsync(100);
    }
    expect(listFolder).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(5000);

    expect(listFolder).toHaveBeenCalledTimes(2);
  });

  test('a save during a run reaches the other device', async () => {
    const [deviceA, deviceB] = await launchSyncedDevices();
    const { syncDirectory } = deviceA.services;
    const { writeFile } = syncDirectory;
    jest.spyOn(syncDirectory, 'writeFile').mockImplementationOnce(async (uri, text) => {
      await deviceA.stores.library.getState().savePreset('Pad', createPatch({ cutoff: 3000 }));
      await writeFile(uri, text);
    });

    await deviceA.savePreset('Pad', 2000);
    await deviceB.bringToForeground();

    expect(deviceB.getCutoffsByName()).toEqual({ Pad: 3000 });
  });
});

describe('choosing a directory', () => {
  test('a new directory receives the tombstones too', async () => {
    const [deviceA] = await launchSyncedDevices();
    await deviceA.deletePreset('Pad');

    const otherDirectory = createMemoryDirectory({ uri: 'memory://other' });
    const { storage } = deviceA.services;
    const device = await launchDevice({ cloudDirectory: otherDirectory, storage });
    await device.getSyncState().chooseDirectory();

    expect([...otherDirectory.files.keys()]).toEqual([expect.stringMatching(/stpzmx-deleted$/)]);
  });

  test('stopping releases the directory and leaves its files and the library alone', async () => {
    const [device] = await launchSyncedDevices();
    const releaseDirectory = jest.spyOn(device.services.syncDirectory, 'releaseDirectory');

    await device.getSyncState().stopSyncing();
    await device.savePreset('Bell');

    expect(releaseDirectory).toHaveBeenCalledWith(cloudDirectory.uri);
    expect([cloudDirectory.files.size, device.getPresets().length]).toEqual([1, 2]);
  });

  test('a second tap opens no second picker', async () => {
    const { services, getSyncState } = await launchDevice();
    const pickDirectory = jest.spyOn(services.syncDirectory, 'pickDirectory');

    await Promise.all([getSyncState().chooseDirectory(), getSyncState().chooseDirectory()]);

    expect(pickDirectory).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['cancelled', async () => null],
    ['failing', () => Promise.reject(new Error('refused'))],
  ])('a %s picker keeps the current directory', async (_, pickDirectory) => {
    const device = await launchDevice({ cloudDirectory });
    device.services.syncDirectory.pickDirectory = pickDirectory;

    await device.getSyncState().chooseDirectory();

    expect(device.stores.settings.getState().syncFolderUri).toBe(cloudDirectory.uri);
  });
});

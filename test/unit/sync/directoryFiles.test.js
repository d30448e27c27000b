import { createMemoryDirectory } from '../../../dev/memorySyncDirectory.js';
import { serializePresetFile } from '../../../src/domain/presetFile.js';
import { serializeRecordFile } from '../../../src/domain/recordFile.js';
import {
  MODIFICATION_TIME_RESOLUTION_MS,
  PARTIAL_FILE_TIMEOUT_MS,
} from '../../../src/stores/recordDirectory.js';
import { buildPreset, buildPresets } from '../../support/presetBuilders.js';
import { launchDevice } from '../../support/sync/testDevices.js';

const PAD = buildPreset(1, 'Pad', { patch: { cutoff: 1000 } });
const PAD_TEXT = serializeRecordFile(PAD);
const PAD_FILE_NAME = `${PAD.id}.stpzmx`;

let cloudDirectory;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 1, 1) });
  cloudDirectory = createMemoryDirectory();
});

function serializePadEdit(cutoff) {
  const updatedAt = new Date().toISOString();
  return serializeRecordFile(buildPreset(1, 'Pad', { patch: { cutoff }, updatedAt }));
}

/** Returns a device that has synced PAD from a file that is old enough to be cached. */
async function launchSyncedDevice() {
  cloudDirectory.putFile(PAD_FILE_NAME, PAD_TEXT);
  jest.advanceTimersByTime(MODIFICATION_TIME_RESOLUTION_MS + 1);
  return launchDevice({ cloudDirectory });
}

describe('file contents', () => {
  test('a preset file counts whatever its name and formatting', async () => {
    cloudDirectory.putFile('renamed by a provider', `\uFEFF${PAD_TEXT.replaceAll('\n', '\r\n')}`);

    const device = await launchDevice({ cloudDirectory });

    expect(device.getPresets()).toEqual([PAD]);
  });

  test('a tombstone file counts whatever its name and formatting', async () => {
    const device = await launchSyncedDevice();
    const tombstone = { id: PAD.id, deletedAt: new Date().toISOString() };

    cloudDirectory.putFile('notes.json', `\uFEFF${serializeRecordFile(tombstone)}`);
    await device.bringToForeground();

    expect(device.getPresets()).toEqual([]);
  });

  test.each([
    ['a partial file', PAD_TEXT.slice(0, 200)],
    ['an empty file', ''],
    ['a newer format', PAD_TEXT.replace('"formatVersion": 1', '"formatVersion": 2')],
    ['an invalid preset', PAD_TEXT.replace('"cutoff": 1000', '"cutoff": -1')],
    ['an invalid tombstone', JSON.stringify({ formatVersion: 1, tombstone: { id: PAD.id } })],
    ['a preset pack', serializePresetFile(buildPresets(2))],
    ['other JSON', 'null'],
  ])('%s is left alone, changes no preset and does not pause sync', async (_, text) => {
    const device = await launchSyncedDevice();

    cloudDirectory.putFile(PAD_FILE_NAME, text);
    await device.bringToForeground();

    expect(cloudDirectory.files.get(PAD_FILE_NAME).text).toBe(text);
    expect(device.getPresets()).toEqual([PAD]);
    expect(device.getSyncState().failure).toBeNull();
  });

  test('files in a newer format are counted for the user', async () => {
    cloudDirectory.putFile(PAD_FILE_NAME, '{ "formatVersion": 2 }');

    const device = await launchDevice({ cloudDirectory });

    expect(device.getSyncState().newerFileCount).toBe(1);
  });

  test('a preset whose file stays partial gets a new file after the timeout', async () => {
    const device = await launchSyncedDevice();
    cloudDirectory.putFile(PAD_FILE_NAME, '{');
    await device.bringToForeground();
    expect(cloudDirectory.files.size).toBe(1);

    await jest.advanceTimersByTimeAsync(2 * PARTIAL_FILE_TIMEOUT_MS);

    expect(cloudDirectory.files.get(`${PAD_FILE_NAME} (1)`).text).toBe(PAD_TEXT);
  });

  test('a file that is not downloaded is awaited without pausing sync', async () => {
    cloudDirectory.putFile(PAD_FILE_NAME, PAD_TEXT);
    cloudDirectory.files.get(PAD_FILE_NAME).isDownloaded = false;

    const device = await launchDevice({ cloudDirectory });

    expect(device.getSyncState()).toMatchObject({ failure: null, isComplete: false });
  });

  test('an edit that arrives between the scan and the write is not overwritten', async () => {
    const device = await launchSyncedDevice();
    const { syncDirectory } = device.services;
    const { listFolder } = syncDirectory;
    const remoteText = serializePadEdit(2000);
    jest.advanceTimersByTime(1);
    jest.spyOn(syncDirectory, 'listFolder').mockImplementationOnce(async (uri) => {
      const listing = await listFolder(uri);
      cloudDirectory.putFile(PAD_FILE_NAME, remoteText);
      return listing;
    });

    await device.savePreset('Pad', 3000);

    expect(device.getCutoffsByName()).toEqual({ Pad: 3000, 'Pad (conflict)': 2000 });
  });
});

describe('with nothing changed', () => {
  function spyOnFileCalls({ services }) {
    const spies = ['readFile', 'writeFile', 'createFile', 'deleteFile'].map((name) =>
      jest.spyOn(services.syncDirectory, name)
    );
    return () => spies.flatMap((spy) => spy.mock.calls);
  }

  test('a run reads and writes no file', async () => {
    const device = await launchSyncedDevice();
    const getFileCalls = spyOnFileCalls(device);

    await device.bringToForeground();

    expect(getFileCalls()).toEqual([]);
  });

  test('the first run after a relaunch reads and writes no preset file', async () => {
    const device = await launchSyncedDevice();
    const getFileCalls = spyOnFileCalls(device);

    await device.relaunch();

    expect(getFileCalls()).toEqual([]);
  });

  test('a run stores nothing but its time', async () => {
    const device = await launchSyncedDevice();
    const setItem = jest.spyOn(device.services.storage, 'setItem');

    await device.bringToForeground();
    await device.stores.settings.getState().flush();

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['settings']);
  });

  test('Sync now reads every file', async () => {
    const device = await launchSyncedDevice();
    const getFileCalls = spyOnFileCalls(device);

    await device.getSyncState().syncNow();

    expect(getFileCalls()).toEqual([[`${cloudDirectory.uri}/${PAD_FILE_NAME}`]]);
  });
});

test.each([
  ['too recent to be reliable', () => Date.now()],
  ['unknown', () => null],
])(
  'an edit of the same size is found when the modification time is %s',
  async (_, getCurrentTimeMs) => {
    cloudDirectory = createMemoryDirectory({ getCurrentTimeMs });
    cloudDirectory.putFile(PAD_FILE_NAME, PAD_TEXT);
    const device = await launchDevice({ cloudDirectory });

    cloudDirectory.putFile(PAD_FILE_NAME, serializePadEdit(2000));
    await device.bringToForeground();

    expect(device.getCutoffsByName()).toEqual({ Pad: 2000 });
  }
);

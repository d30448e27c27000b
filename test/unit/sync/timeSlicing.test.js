import { createMemoryDirectory } from '../../../dev/memorySyncDirectory.js';
import { getRecordFileName, serializeRecordFile } from '../../../src/domain/recordFile.js';
import { buildPresets } from '../../support/presetBuilders.js';
import { launchDevice } from '../../support/sync/testDevices.js';
import { waitForPendingPromises } from '../../support/waitForPendingPromises.js';

const PRESET_COUNT = 20;

afterEach(() => jest.restoreAllMocks());

test('other tasks, such as a key press, run between the file reads of a long run', async () => {
  const cloudDirectory = createMemoryDirectory();
  const device = await launchDevice({ cloudDirectory });
  for (const preset of buildPresets(PRESET_COUNT)) {
    cloudDirectory.putFile(getRecordFileName(preset), serializeRecordFile(preset));
  }
  const readFile = jest.spyOn(device.services.syncDirectory, 'readFile');
  // Each read takes 1 ms on this clock.
  jest.spyOn(performance, 'now').mockImplementation(() => readFile.mock.calls.length);

  const run = device.getSyncState().syncNow();
  await waitForPendingPromises();
  const readCountAtNextTask = readFile.mock.calls.length;
  await run;

  expect(readCountAtNextTask).toBeLessThan(PRESET_COUNT);
  expect(readFile).toHaveBeenCalledTimes(PRESET_COUNT);
});

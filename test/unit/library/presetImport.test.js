import { createFakeFiles, createTextFile } from '../../support/fakeFiles.js';
import { waitForPendingPromises } from '../../support/waitForPendingPromises.js';
import { launchApp, TIDE_FILE } from './launchApp.js';

const INVALID_FILE = createTextFile('Broken.stpzmx', '{');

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

  test('a second tap opens no second picker', async () => {
    const { files, getActions } = await launchApp();
    const pickFiles = jest.spyOn(files, 'pickFiles');

    await Promise.all([getActions().importPickedFiles(), getActions().importPickedFiles()]);

    expect(pickFiles).toHaveBeenCalledTimes(1);
  });

  test('confirming twice imports once', async () => {
    const { files, getActions, getUserNames } = await launchApp();
    files.setPickedFiles([TIDE_FILE]);
    await getActions().importPickedFiles();

    await Promise.all([getActions().confirmImport(), getActions().confirmImport()]);

    expect(getUserNames()).toEqual(['My Pad', 'Tide']);
  });
});

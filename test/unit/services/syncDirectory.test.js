import { createSyncDirectory } from '../../../src/services/syncDirectory.js';
import { createDeclaredModules } from '../../support/native/declaredModules.js';

function createFile(name, fields) {
  return {
    uri: `directory/${name}`,
    name,
    sizeBytes: 10,
    modifiedAtMs: 5,
    isDownloaded: true,
    ...fields,
  };
}

function setUpDirectory(...listings) {
  const { SyncDirectory: module, SharedDirectory: sharedModule } = createDeclaredModules('ios');
  listings.forEach((files) =>
    module.results.listFolder.mockReturnValueOnce({ files, isComplete: true })
  );
  return { module, directory: createSyncDirectory(module, sharedModule) };
}

test('downloads evicted preset files and none of the user’s other documents', async () => {
  const { module, directory } = setUpDirectory([
    createFile('a.stpzmx', { isDownloaded: false }),
    createFile('b.stpzmx'),
    createFile('Holiday.mov', { isDownloaded: false }),
  ]);

  await directory.listFolder('directory');

  expect(module.startDownload.mock.calls).toEqual([['directory/a.stpzmx']]);
});

test('still lists a file whose download cannot start', async () => {
  const file = createFile('a.stpzmx', { isDownloaded: false });
  const { module, directory } = setUpDirectory([file]);
  module.results.startDownload.mockRejectedValue(new Error('Offline'));

  await expect(directory.listFolder('directory')).resolves.toEqual({
    files: [file],
    isComplete: true,
  });
});

test('lists an iCloud conflict version as a file of its own', async () => {
  const extractedFiles = [createFile('a.stpzmx'), createFile('a 1F2E3D4C.stpzmx')];
  const { module, directory } = setUpDirectory(
    [createFile('a.stpzmx', { hasConflictVersions: true })],
    extractedFiles
  );

  const { files } = await directory.listFolder('directory');

  expect(module.extractConflictVersions).toHaveBeenCalledWith('directory/a.stpzmx');
  expect(files).toEqual(extractedFiles);
});

test('leaves the conflict versions of the user’s other documents alone', async () => {
  const { module, directory } = setUpDirectory([
    createFile('Lyrics.txt', { hasConflictVersions: true }),
  ]);

  await directory.listFolder('directory');

  expect(module.extractConflictVersions).not.toHaveBeenCalled();
});

test.each([undefined, null, 0])(
  'reports the modification time %s as unknown',
  async (modifiedAtMs) => {
    const { directory } = setUpDirectory([createFile('a.stpzmx', { modifiedAtMs })]);

    const { files } = await directory.listFolder('directory');

    expect(files[0].modifiedAtMs).toBeNull();
  }
);

test('rejects when the directory is unreachable', async () => {
  const { module, directory } = setUpDirectory();
  module.results.listFolder.mockRejectedValue(new Error('No access'));

  await expect(directory.listFolder('directory')).rejects.toThrow('No access');
});

test('resolves to null when the picker is cancelled', async () => {
  await expect(setUpDirectory().directory.pickDirectory()).resolves.toBeNull();
});

test('has no shared directory without the App Group module', () => {
  const directory = createSyncDirectory(createDeclaredModules('android').SyncDirectory, null);

  expect(directory.getSharedDirectoryUri()).toBeNull();
});

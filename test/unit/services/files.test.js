import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { MAX_FILE_SIZE_BYTES } from '../../../src/constants/presetLimits.js';
import { readPresetFile } from '../../../src/domain/presetFile.js';
import { createFiles } from '../../../src/services/files.js';
import { createDeclaredModules } from '../../support/native/declaredModules.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: jest.fn(),
  Paths: {},
}));

function setUpFiles(incomingDocuments = []) {
  const module = createDeclaredModules('android').IncomingFiles;
  module.results.takeFiles.mockReturnValue(incomingDocuments);
  return { module, files: createFiles(module) };
}

test('returns no file when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await expect(setUpFiles().files.pickFiles()).resolves.toEqual([]);
});

test('returns the name and size of a picked file without reading it', async () => {
  const text = jest.fn();
  File.mockImplementation(() => ({ size: 6000000, text }));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'Pads.stpzmx', uri: 'file:///cache/1' }],
  });

  const [file] = await setUpFiles().files.pickFiles();

  expect(file).toMatchObject({ name: 'Pads.stpzmx', sizeBytes: 6000000 });
  expect(text).not.toHaveBeenCalled();
});

test('shares an export under a type that no app renames', async () => {
  const file = { uri: 'file:///cache/exports/Pad.stpzmx', create: jest.fn(), write: jest.fn() };
  File.mockImplementation(() => file);

  await setUpFiles().files.shareFile('Pad.stpzmx', '{}');

  expect(file.write).toHaveBeenCalledWith('{}');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'application/octet-stream' });
});

test('gives the native queue the size limit', async () => {
  const { module, files } = setUpFiles();

  await files.takeIncomingFiles();

  expect(module.takeFiles).toHaveBeenCalledWith(MAX_FILE_SIZE_BYTES);
});

test.each(['{}', ''])('returns the text “%s” of an incoming file', async (text) => {
  const { files } = setUpFiles([{ name: 'Pad.stpzmx', sizeBytes: text.length, text }]);

  const [file] = await files.takeIncomingFiles();

  await expect(file.readText()).resolves.toBe(text);
});

test.each([
  ['tooLarge', { sizeBytes: MAX_FILE_SIZE_BYTES + 1 }],
  ['unreadable', { sizeBytes: 0, errorMessage: 'Permission denied' }],
])('an incoming file without text is refused as %s', async (reason, fields) => {
  const { files } = setUpFiles([{ name: 'Pad.stpzmx', ...fields }]);

  const [file] = await files.takeIncomingFiles();

  await expect(readPresetFile(file)).rejects.toMatchObject({ reason });
});

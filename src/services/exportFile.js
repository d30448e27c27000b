import { Directory, File, Paths } from 'expo-file-system';

/**
 * Writes `text` to the cache under `fileName` and returns the file's URI. The file is kept, because
 * the receiving app can read it after the share sheet closes; the system reclaims the cache.
 */
export function writeExportFile(fileName, text) {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}

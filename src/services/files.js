import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { PRESET_MIME_TYPE } from '../constants/presetFileType.js';
import { writeExportFile } from './exportFile.js';
import { createIncomingFiles } from './incomingFiles.js';

function toPickedFile({ name, uri }) {
  const file = new File(uri);
  return { name, sizeBytes: file.size, readText: () => file.text() };
}

/** Returns the app's `files` service: the system picker, the share sheet and incoming files. */
export function createFiles(incomingModule) {
  return {
    async pickFiles() {
      // Any type can be picked, because chat apps rename files and only the content counts.
      const { canceled, assets } = await getDocumentAsync({ type: '*/*', multiple: true });
      return canceled ? [] : assets.map(toPickedFile);
    },

    async shareFile(fileName, text) {
      await shareAsync(writeExportFile(fileName, text), { mimeType: PRESET_MIME_TYPE });
    },

    ...createIncomingFiles(incomingModule),
  };
}

import { createDirectoryPresetRepository } from '../../../src/stores/directoryPresetRepository.js';
import { createLibraryStore } from '../../../src/stores/libraryStore.js';
import { createNoticeStore } from '../../../src/stores/noticeStore.js';

/** Resolves to a library store that, like the plug-in's, lives in the App Group directory. */
export async function launchPluginLibrary(services) {
  const presetRepository = createDirectoryPresetRepository(services);
  const library = createLibraryStore(
    { ...services, presetRepository },
    { notice: createNoticeStore() }
  );
  await library.getState().initialize();
  return library;
}

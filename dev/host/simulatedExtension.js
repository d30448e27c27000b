import { formatFactoryMenu } from '../../src/domain/hostMenu.js';
import { createMemoryStorage } from '../memoryStorage.js';
import { createMemoryDirectory, createMemorySyncDirectory } from '../memorySyncDirectory.js';

/**
 * Stands in for the extension's process: its storage and the App Group. `deviceServices` are the
 * `entitlements`, `files`, `haptics`, `createId` and `getCurrentTimeMs` that its editors use.
 */
export function createSimulatedExtension(deviceServices) {
  const sharedDirectory = createMemoryDirectory({ uri: 'memory://app-group' });
  const syncDirectory = createMemorySyncDirectory({ sharedDirectory });
  const factoryMenuText = formatFactoryMenu();

  return {
    services: { ...deviceServices, storage: createMemoryStorage(), syncDirectory },
    storageListeners: new Set(),

    /** Calls `setMenu(factoryText, userText)` now and after each change, as an audio unit does. */
    subscribeToMenu(setMenu) {
      const loadMenu = () => setMenu(factoryMenuText, sharedDirectory.userMenuText ?? '');
      loadMenu();
      return syncDirectory.subscribeToSharedDirectory(loadMenu);
    },
  };
}

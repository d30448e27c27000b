import { createRoot } from 'react-dom/client';
import { createMemoryStorage } from '../memoryStorage.js';
import { createMemorySyncDirectory } from '../memorySyncDirectory.js';
import { launchSyncDevice } from '../syncDevice.js';
import DevPanel from './DevPanel.js';

const TOGGLE_KEY_CODE = 'F2';

async function launchSecondDevice({
  syncDirectory: { cloudDirectory },
  createId,
  getCurrentTimeMs,
}) {
  const stores = await launchSyncDevice({
    storage: createMemoryStorage(),
    syncDirectory: createMemorySyncDirectory({ cloudDirectory }),
    createId,
    getCurrentTimeMs,
  });
  await stores.sync.getState().chooseDirectory();
  return stores;
}

/**
 * Adds the panel that controls the stand-ins in `services`, beside the app and outside its tree.
 * F2 shows and hides it. In the URL, `?panel` starts with it shown.
 */
export function installDevPanel(services) {
  const searchParameters = new URLSearchParams(location.search);
  const root = createRoot(document.body.appendChild(document.createElement('div')));
  let secondDeviceLaunch;
  let isShown = false;

  async function togglePanel() {
    isShown = !isShown;
    secondDeviceLaunch ??= launchSecondDevice(services);
    const secondDeviceStores = await secondDeviceLaunch;
    root.render(
      isShown && <DevPanel services={services} secondDeviceStores={secondDeviceStores} />
    );
  }

  window.addEventListener('keydown', ({ code }) => code === TOGGLE_KEY_CODE && togglePanel());
  if (searchParameters.has('panel')) {
    togglePanel();
  }
}

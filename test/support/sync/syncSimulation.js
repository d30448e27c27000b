import { createMemoryStorage } from '../../../dev/memoryStorage.js';
import {
  createMemoryDirectory,
  createMemorySyncDirectory,
} from '../../../dev/memorySyncDirectory.js';
import { launchSyncDevice } from '../../../dev/syncDevice.js';
import { runStoreAction } from '../../../src/stores/createStores.js';
import { PARTIAL_FILE_TIMEOUT_MS } from '../../../src/stores/recordDirectory.js';
import { createSeededRandom } from '../seededRandom.js';
import { addDirectoryFaults } from './faultyDirectory.js';
import { launchPlugInLibrary } from './launchPlugInLibrary.js';
import { createSimulatedProvider } from './simulatedProvider.js';
import { createSimulatedUser } from './simulatedUser.js';

const DEVICE_COUNT = 3;
const STEP_COUNT = 60;
const MAX_SETTLING_ROUND_COUNT = 12;
const START_TIME_MS = Date.UTC(2027, 0, 10);
const CLOCK_SKEWS_MS = [0, 0, 5000, -5000, 3600000, -86400000];
const FAULT_PROBABILITIES = [0, 0.03, 0.1];

function createWorld(seed) {
  const random = createSeededRandom(seed);
  const createHexDigits = (count) =>
    Array.from({ length: count }, () => random.getInteger(16).toString(16)).join('');
  return {
    random,
    timeMs: START_TIME_MS,
    faults: { probability: 0, changeCount: 0 },
    allowsInterleaving: false,
    provider: createSimulatedProvider(random),
    user: createSimulatedUser(random),
    createId: () => [8, 4, 4, 4, 12].map(createHexDigits).join('-'),
  };
}

/** A device runs the app and the plug-in, which share its App Group directory. */
async function createDevice(world) {
  const { random, faults, provider, user, createId } = world;
  const skewMs = random.pickItem(CLOCK_SKEWS_MS);
  const getCurrentTime = () => world.timeMs + skewMs;
  const cloudDirectory = createMemoryDirectory({ getCurrentTime });
  const sharedDirectory = createMemoryDirectory({ uri: 'memory://app-group', getCurrentTime });
  const syncDirectory = createMemorySyncDirectory({ cloudDirectory, sharedDirectory });
  const faultOptions = { random, faults, truncatingUri: cloudDirectory.uri };
  provider.addReplica(cloudDirectory);

  const device = {
    changeInApp: () => user.changeLibrary(device.stores.library),
    changeInPlugIn: () => user.changeLibrary(device.plugInLibrary),
    transferFiles: () => provider.transferSomeFiles(cloudDirectory),
    waitUntilIdle: () => device.stores.sync.getState().waitUntilIdle(),

    async bringToForeground() {
      await device.plugInLibrary.getState().handleForeground();
      await runStoreAction(device.stores, 'handleForeground');
      await device.waitUntilIdle();
    },

    async relaunchApp() {
      await runStoreAction(device.stores, 'flush');
      await runStoreAction(device.stores, 'dispose');
      world.allowsInterleaving = false;
      device.stores = await launchSyncDevice(appServices);
    },

    async relaunchPlugIn() {
      device.plugInLibrary?.getState().dispose();
      device.plugInLibrary = await launchPlugInLibrary(plugInServices);
    },
  };

  async function interleaveAction() {
    if (world.allowsInterleaving && random.hasOccurred(0.03)) {
      await random.pickItem([device.changeInApp, device.changeInPlugIn, device.transferFiles])();
    }
  }

  const appServices = {
    createId,
    getCurrentTime,
    storage: createMemoryStorage(),
    syncDirectory: addDirectoryFaults(syncDirectory, {
      ...faultOptions,
      onPause: interleaveAction,
    }),
  };
  const plugInServices = {
    createId,
    getCurrentTime,
    syncDirectory: addDirectoryFaults(syncDirectory, faultOptions),
  };
  device.stores = await launchSyncDevice(appServices);
  await device.relaunchPlugIn();
  await device.stores.sync.getState().chooseDirectory();
  return device;
}

async function runRandomStep(world, device) {
  const { changeInApp, changeInPlugIn, transferFiles, bringToForeground, relaunchApp } = device;
  const action = world.random.pickItem([
    ...[changeInApp, changeInApp, changeInApp, changeInPlugIn],
    ...[transferFiles, transferFiles, transferFiles, transferFiles],
    ...[bringToForeground, bringToForeground, relaunchApp],
  ]);
  world.timeMs += world.random.pickItem([0, 1, 1500, 10000]);
  world.allowsInterleaving = true;
  await action();
  await device.waitUntilIdle();
  world.allowsInterleaving = false;
}

/** Resolves to whether a round of sync on every device, with no faults, finally wrote nothing. */
async function settleDevices(world, devices) {
  world.faults.probability = 0;
  let quietRoundCount = 0;
  // The first quiet round may only have noticed a partial file, which times out in the second.
  for (let round = 0; round < MAX_SETTLING_ROUND_COUNT && quietRoundCount < 2; round += 1) {
    const previousChangeCount = world.faults.changeCount;
    world.timeMs += PARTIAL_FILE_TIMEOUT_MS;
    world.provider.transferAllFiles();
    for (const device of devices) {
      await device.bringToForeground();
    }
    quietRoundCount = world.faults.changeCount === previousChangeCount ? quietRoundCount + 1 : 0;
  }
  return quietRoundCount === 2;
}

/**
 * Runs three devices through random changes, transfers and faults, then lets them settle. Resolves
 * to the user's `history` and the final presets of each app and plug-in as `libraries`. It needs
 * fake timers, so that no retry starts on its own.
 */
export async function simulateSync(seed) {
  const world = createWorld(seed);
  const devices = [];
  while (devices.length < DEVICE_COUNT) {
    devices.push(await createDevice(world));
  }

  world.faults.probability = world.random.pickItem(FAULT_PROBABILITIES);
  for (let step = 0; step < STEP_COUNT; step += 1) {
    await runRandomStep(world, world.random.pickItem(devices));
  }
  const isQuiet = await settleDevices(world, devices);

  const libraries = [];
  for (const device of devices) {
    await device.relaunchPlugIn();
    libraries.push(device.stores.library.getState().userPresets);
    libraries.push(device.plugInLibrary.getState().userPresets);
    await runStoreAction(device.stores, 'dispose');
  }
  return {
    seed,
    isQuiet,
    libraries,
    history: world.user.history,
    providerConflictCount: world.provider.getConflictCount(),
  };
}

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
import { launchPluginLibrary } from './launchPluginLibrary.js';
import { createSimulatedProvider } from './simulatedProvider.js';
import { createSimulatedUser } from './simulatedUser.js';

const DEVICE_COUNT = 3;
const STEP_COUNT = 60;
const MAX_CONVERGENCE_ROUND_COUNT = 12;
const START_TIME_MS = Date.UTC(2027, 0, 10);
const CLOCK_SKEWS_MS = [0, 0, 5000, -5000, 3600000, -86400000];
const FAULT_PROBABILITIES = [0, 0.03, 0.1];

function createSimulation(seed) {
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
async function createDevice(simulation) {
  const { random, faults, provider, user, createId } = simulation;
  const skewMs = random.pickItem(CLOCK_SKEWS_MS);
  const getCurrentTimeMs = () => simulation.timeMs + skewMs;
  const cloudDirectory = createMemoryDirectory({ getCurrentTimeMs });
  const sharedDirectory = createMemoryDirectory({ uri: 'memory://app-group', getCurrentTimeMs });
  const syncDirectory = createMemorySyncDirectory({ cloudDirectory, sharedDirectory });
  const faultOptions = { random, faults, truncatingUri: cloudDirectory.uri };
  provider.addReplica(cloudDirectory);

  const device = {
    changeInApp: () => user.changeLibrary(device.stores.library),
    changeInPlugin: () => user.changeLibrary(device.pluginLibrary),
    transferFiles: () => provider.transferSomeFiles(cloudDirectory),
    waitUntilIdle: () => device.stores.sync.getState().waitUntilIdle(),

    async bringToForeground() {
      await device.pluginLibrary.getState().handleForeground();
      await runStoreAction(device.stores, 'handleForeground');
      await device.waitUntilIdle();
    },

    async relaunchApp() {
      await runStoreAction(device.stores, 'flush');
      await runStoreAction(device.stores, 'dispose');
      simulation.allowsInterleaving = false;
      device.stores = await launchSyncDevice(appServices);
    },

    async relaunchPlugin() {
      device.pluginLibrary?.getState().dispose();
      device.pluginLibrary = await launchPluginLibrary(pluginServices);
    },
  };

  async function interleaveAction() {
    if (simulation.allowsInterleaving && random.hasOccurred(0.03)) {
      await random.pickItem([device.changeInApp, device.changeInPlugin, device.transferFiles])();
    }
  }

  const appServices = {
    createId,
    getCurrentTimeMs,
    storage: createMemoryStorage(),
    syncDirectory: addDirectoryFaults(syncDirectory, {
      ...faultOptions,
      onPause: interleaveAction,
    }),
  };
  const pluginServices = {
    createId,
    getCurrentTimeMs,
    syncDirectory: addDirectoryFaults(syncDirectory, faultOptions),
  };
  device.stores = await launchSyncDevice(appServices);
  await device.relaunchPlugin();
  await device.stores.sync.getState().chooseDirectory();
  return device;
}

async function runRandomStep(simulation, device) {
  const { changeInApp, changeInPlugin, transferFiles, bringToForeground, relaunchApp } = device;
  const action = simulation.random.pickItem([
    ...[changeInApp, changeInApp, changeInApp, changeInPlugin],
    ...[transferFiles, transferFiles, transferFiles, transferFiles],
    ...[bringToForeground, bringToForeground, relaunchApp],
  ]);
  simulation.timeMs += simulation.random.pickItem([0, 1, 1500, 10000]);
  simulation.allowsInterleaving = true;
  await action();
  await device.waitUntilIdle();
  simulation.allowsInterleaving = false;
}

/** Resolves to whether a round of sync on every device, with no faults, finally wrote nothing. */
async function syncUntilConverged(simulation, devices) {
  simulation.faults.probability = 0;
  let idleRoundCount = 0;
  // The first idle round may only have noticed a partial file, which times out in the second.
  for (let round = 0; round < MAX_CONVERGENCE_ROUND_COUNT && idleRoundCount < 2; round += 1) {
    const previousChangeCount = simulation.faults.changeCount;
    simulation.timeMs += PARTIAL_FILE_TIMEOUT_MS;
    simulation.provider.transferAllFiles();
    for (const device of devices) {
      await device.bringToForeground();
    }
    idleRoundCount = simulation.faults.changeCount === previousChangeCount ? idleRoundCount + 1 : 0;
  }
  return idleRoundCount === 2;
}

/**
 * Runs three devices through random changes, transfers and faults, then syncs until they converge. Resolves
 * to the user's `history` and the final presets of each app and plug-in as `libraries`. It needs
 * fake timers, so that no retry starts on its own.
 */
export async function simulateSync(seed) {
  const simulation = createSimulation(seed);
  const devices = [];
  while (devices.length < DEVICE_COUNT) {
    devices.push(await createDevice(simulation));
  }

  simulation.faults.probability = simulation.random.pickItem(FAULT_PROBABILITIES);
  for (let step = 0; step < STEP_COUNT; step += 1) {
    await runRandomStep(simulation, simulation.random.pickItem(devices));
  }
  const hasConverged = await syncUntilConverged(simulation, devices);

  const libraries = [];
  for (const device of devices) {
    await device.relaunchPlugin();
    libraries.push(device.stores.library.getState().userPresets);
    libraries.push(device.pluginLibrary.getState().userPresets);
    await runStoreAction(device.stores, 'dispose');
  }
  return {
    seed,
    hasConverged,
    libraries,
    history: simulation.user.history,
    providerConflictCount: simulation.provider.getConflictCount(),
  };
}

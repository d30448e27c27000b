import { createStore } from 'zustand/vanilla';

import { toTimestamp } from '../domain/presetSchema.js';
import { describeConflictCopies, describeSkippedPresets } from '../domain/syncStatusText.js';
import { ignoreOverlappingCalls } from './ignoreOverlappingCalls.js';
import { publishUserMenu } from './publishUserMenu.js';
import { createSyncRunner } from './syncRunner.js';

export const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300000;

const INITIAL_CLOUD_STATE = { failure: null, isComplete: true, skippedCount: 0, newerFileCount: 0 };

/**
 * Schedules sync with the cloud directory and with the App Group directory, which the plug-in
 * reads and writes. Runs never overlap. The state describes the cloud directory's last run:
 * `failure` is null, 'directory' or 'storage', and `isComplete` is false while files are arriving.
 */
export function createSyncStore(services, stores) {
  const { syncDirectory, getCurrentTimeMs, host } = services;
  const { library, notice, settings } = stores;
  let isActive = false;

  const getCloudUri = () => (isActive ? settings.getState().syncFolderUri : null);
  const pickDirectory = ignoreOverlappingCalls(() => syncDirectory.pickDirectory());
  const cloudRunner = createSyncRunner(services, stores, {
    storageKey: 'cloudSyncState',
    getUri: getCloudUri,
  });
  const sharedRunner = createSyncRunner(services, stores, {
    storageKey: 'appGroupSyncState',
    getUri: () => (isActive ? syncDirectory.getSharedDirectoryUri() : null),
  });
  const runners = [sharedRunner, cloudRunner];

  const dueRunners = new Set();
  const unfinishedRunners = new Set();
  let activeRuns = null;
  let publishedPresets = null;
  let retryTimer;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let unsubscribers = [];

  function showBackgroundNotice(message, tone) {
    notice.getState().showBackgroundNotice({ message, tone });
  }

  /** The menu is also written once per launch, in case a plug-in was stopped before it could. */
  async function updatePlugins({ failure, hasChangedFiles }) {
    const { userPresets } = library.getState();
    const isMenuDue = !failure && userPresets !== publishedPresets;
    const isPublished = isMenuDue && (await publishUserMenu(syncDirectory, userPresets));
    if (isPublished) {
      publishedPresets = userPresets;
    }
    if (isPublished || hasChangedFiles) {
      syncDirectory.notifySharedDirectoryChanged();
    }
  }

  return createStore((set, get) => {
    function reportCloudOutcome(outcome) {
      const { failure, isComplete, skippedCount, newerFileCount } = { ...get(), ...outcome };
      if (failure && !get().failure) {
        showBackgroundNotice('Sync paused. Your sounds are kept on this device.', 'error');
      } else if (skippedCount > get().skippedCount) {
        showBackgroundNotice(describeSkippedPresets(skippedCount), 'error');
      }
      set({ failure, isComplete, skippedCount, newerFileCount });
      if (!failure) {
        settings.getState().updateSettings({ lastSyncAt: toTimestamp(getCurrentTimeMs()) });
      }
    }

    function scheduleFollowUps(runner, outcome) {
      if (outcome.needsAnotherRun) {
        dueRunners.add(runner);
      }
      if (outcome.hasChangedLibrary) {
        dueRunners.add(runner === cloudRunner ? sharedRunner : cloudRunner);
      }
      if (outcome.failure || !outcome.isComplete) {
        unfinishedRunners.add(runner);
      }
    }

    async function runOnce(runner) {
      const cloudUri = getCloudUri();
      dueRunners.delete(runner);
      unfinishedRunners.delete(runner);
      set({ isRunning: runner === cloudRunner && cloudUri !== null });
      const outcome = await runner.run();
      if (!outcome || !isActive) {
        return;
      }
      scheduleFollowUps(runner, outcome);
      if (outcome.conflictCopies?.length > 0) {
        showBackgroundNotice(describeConflictCopies(outcome.conflictCopies), 'info');
      }
      if (runner === sharedRunner) {
        await updatePlugins(outcome);
      } else if (cloudUri === getCloudUri()) {
        reportCloudOutcome(outcome);
      }
    }

    function scheduleRetry() {
      clearTimeout(retryTimer);
      if (unfinishedRunners.size === 0 || !isActive) {
        retryDelayMs = MIN_RETRY_DELAY_MS;
        return;
      }
      retryTimer = setTimeout(() => requestRuns(unfinishedRunners), retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }

    async function runDueRunners() {
      try {
        while (dueRunners.size > 0) {
          const [runner] = dueRunners;
          await runOnce(runner);
        }
      } finally {
        activeRuns = null;
        set({ isRunning: false });
        scheduleRetry();
      }
    }

    /** Resolves when no run is due. A request during a run is served by one more run. */
    function requestRuns(requestedRunners = runners) {
      requestedRunners.forEach((runner) => dueRunners.add(runner));
      // Deferred, so that a run never starts inside another store's listener.
      activeRuns ??= Promise.resolve().then(runDueRunners);
      return activeRuns;
    }

    function handleLibraryChange(state, previousState) {
      const hasLocalChange = state.localChangeCount !== previousState.localChangeCount;
      if (hasLocalChange || state.isReadable !== previousState.isReadable) {
        requestRuns();
      }
    }

    function handleSettingsChange(state, previousState) {
      if (state.syncFolderUri !== previousState.syncFolderUri) {
        set(INITIAL_CLOUD_STATE);
        requestRuns([cloudRunner]);
      }
    }

    async function setCloudDirectory({ uri, name }) {
      const { syncFolderUri: previousUri, updateSettings, flush } = settings.getState();
      updateSettings({ syncFolderUri: uri, syncFolderName: name, lastSyncAt: null });
      await flush();
      if (previousUri && previousUri !== uri) {
        // The release fails if the system has already revoked the access, which is the goal.
        await syncDirectory.releaseDirectory(previousUri).catch(() => {});
      }
    }

    return {
      ...INITIAL_CLOUD_STATE,
      isRunning: false,

      /** The plug-in has no sync of its own: it stores its library in the App Group directory. */
      initialize() {
        if (host) {
          return;
        }
        isActive = true;
        unsubscribers = [
          library.subscribe(handleLibraryChange),
          settings.subscribe(handleSettingsChange),
          syncDirectory.subscribeToSharedDirectory(() => requestRuns([sharedRunner])),
        ];
        requestRuns();
      },

      dispose() {
        isActive = false;
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        clearTimeout(retryTimer);
      },

      handleForeground() {
        requestRuns();
      },

      /** Resolves when the runs that are in progress or due have finished. */
      waitUntilIdle: async () => activeRuns,

      /** Unlike an automatic run, this one reads every file. */
      syncNow() {
        runners.forEach((runner) => runner.invalidateReads());
        return requestRuns();
      },

      async chooseDirectory() {
        let directory;
        try {
          directory = await pickDirectory();
        } catch {
          notice.getState().showNotice({
            tone: 'error',
            message: 'Siang can’t use that folder. Choose another one.',
          });
        }
        if (directory) {
          await setCloudDirectory(directory);
          await requestRuns([cloudRunner]);
        }
      },

      stopSyncing: () => setCloudDirectory({ uri: null, name: null }),
    };
  });
}

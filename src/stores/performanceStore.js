import { createStore } from 'zustand/vanilla';
import { PERFORMANCE_PARAMETERS } from '../constants/parameters.js';
import { getNestedValue, setNestedValue } from '../domain/patch.js';
import { addTapTime, getTappedTempo, normalizeTempo, TEMPO_STEP_BPM } from '../domain/tempo.js';

// Latch is left out: a launch never starts with notes that cannot be released by lifting a finger.
const PERSISTED_KEYS = ['tempo', 'midiChannel', 'arpeggiator', 'tuning'];
const PERFORMANCE_PATHS = PERFORMANCE_PARAMETERS.map(({ path }) => path);

function pickPersistedValues(state) {
  return Object.fromEntries(PERSISTED_KEYS.map((key) => [key, state[key]]));
}

/** Returns the tempo that synced rates follow. */
export function selectActiveTempo({ hostTempo, tempo }) {
  return hostTempo ?? tempo;
}

/**
 * Holds the table's performance rows, nested by path. The app loads them from settings and saves
 * them there. In a host they belong to the project, so they are read from the engine instead.
 */
export function createPerformanceStore({ engine, getCurrentTimeMs, host }, { settings }) {
  let tapTimesMs = [];
  let unsubscribers = [];

  return createStore((set, get) => {
    function sendValue(path, value) {
      if (path === 'tempo') {
        engine.setTempo(value);
      } else {
        engine.setParam(path, value);
      }
    }

    function storeValue(path, value) {
      const [key] = path.split('.');
      const changes = { [key]: setNestedValue(get(), path, value)[key] };
      set(changes);
      if (!host && PERSISTED_KEYS.includes(key)) {
        settings.getState().updateSettings(changes);
      }
    }

    /** Settings also change on their own, when a read that failed at launch succeeds later. */
    function followSettings(settingsState) {
      if (PERSISTED_KEYS.every((key) => settingsState[key] === get()[key])) {
        return;
      }
      const previousState = get();
      set(pickPersistedValues(settingsState));
      PERFORMANCE_PATHS.filter(
        (path) => getNestedValue(get(), path) !== getNestedValue(previousState, path)
      ).forEach((path) => sendValue(path, getNestedValue(get(), path)));
    }

    function readEngineValues() {
      const valuesByPath = engine.getParameterValues();
      PERFORMANCE_PATHS.forEach((path) => storeValue(path, valuesByPath[path]));
    }

    function followEngine({ parameterChanges = [], hostTempo, hasHostStateChanged }) {
      if (hasHostStateChanged) {
        readEngineValues();
      }
      parameterChanges
        .filter(({ path }) => PERFORMANCE_PATHS.includes(path))
        .forEach(({ path, value }) => storeValue(path, value));
      if (hostTempo !== undefined) {
        set({ hostTempo });
      }
    }

    return {
      ...pickPersistedValues(settings.getState()),
      isLatchEnabled: false,
      hostTempo: null,

      initialize() {
        unsubscribers = [engine.subscribe(followEngine)];
        if (host) {
          readEngineValues();
          return;
        }
        set(pickPersistedValues(settings.getState()));
        PERFORMANCE_PATHS.forEach((path) => sendValue(path, getNestedValue(get(), path)));
        unsubscribers.push(settings.subscribe(followSettings));
      },

      setParameter(path, requestedValue) {
        const value = path === 'tempo' ? normalizeTempo(requestedValue) : requestedValue;
        if (value !== getNestedValue(get(), path)) {
          sendValue(path, value);
          storeValue(path, value);
        }
      },

      beginGesture: (path) => host?.setParameterTouched(path, true),
      endGesture: (path) => host?.setParameterTouched(path, false),

      stepTempo(stepCount) {
        get().setParameter('tempo', get().tempo + stepCount * TEMPO_STEP_BPM);
      },

      tapTempo() {
        tapTimesMs = addTapTime(tapTimesMs, getCurrentTimeMs());
        get().setParameter('tempo', getTappedTempo(tapTimesMs) ?? get().tempo);
      },

      dispose() {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
      },
    };
  });
}

import { createStore } from 'zustand/vanilla';

import { isPatchPath } from '../domain/knob.js';
import {
  addMapping,
  findMappingByController,
  MAPPING_LIST_SCHEMA,
} from '../domain/midiMappings.js';
import { fromNormalizedValue, getParameter } from '../domain/parameterValue.js';
import { createEnginePoller } from './enginePoller.js';
import { createStoredValue } from './storedValue.js';

export const ACTIVITY_DURATION_MS = 120;
const MAX_CC_VALUE = 127;

/**
 * MIDI devices, mappings and MIDI Learn. MIDI bytes go straight into the engine, which applies the
 * mappings; this store polls it once a frame for what to display. In a host the mappings belong to
 * the project, so they are read from the audio unit and not stored.
 *
 * `learn` is null, `{ path, status: 'waiting' }`, or `{ path, status: 'bound', mapping,
 * previousParamPath }`, where `previousParamPath` names the knob that the CC was moved from.
 */
export function createMidiStore({ engine, midiDevices, storage, createId, host }, stores) {
  const storedMappings = createStoredValue({
    storage,
    notice: stores.notice,
    key: 'midiMappings',
    schema: MAPPING_LIST_SCHEMA,
    label: 'your MIDI mappings',
  });
  const poller = createEnginePoller(engine);
  let unsubscribers = [];
  let activityTimer;

  return createStore((set, get) => {
    function updatePolling() {
      const { isLatchEnabled, arpeggiator } = stores.performance.getState();
      const hasMidiInput = Boolean(host) || get().devices.length > 0;
      const canChange = hasMidiInput || isLatchEnabled || arpeggiator.isEnabled;
      poller.setEnabled(canChange && !stores.host.getState().isEditorHidden);
    }

    /** A prompt that nobody sees would keep the engine from applying any mapping. */
    function followEditorVisibility({ isEditorHidden }) {
      if (isEditorHidden) {
        get().cancelLearn();
      }
      updatePolling();
    }

    function applyMappings(mappings) {
      set({ mappings });
      engine.setMidiMappings(mappings);
    }

    function saveMappings(mappings) {
      applyMappings(mappings);
      return host ? Promise.resolve(true) : storedMappings.write(mappings);
    }

    function adoptHostMappings() {
      set({ mappings: host.getState().mappings.map((fields) => ({ id: createId(), ...fields })) });
    }

    /** Mappings learned while the stored ones were unreadable are added on top of them. */
    async function loadMappings() {
      if (host) {
        adoptHostMappings();
        return;
      }
      if (storedMappings.isReadable()) {
        return;
      }
      const loadedMappings = (await storedMappings.read()) ?? [];
      const unstoredMappings = get().mappings;
      applyMappings(unstoredMappings.reduce(addMapping, loadedMappings));
      if (storedMappings.isReadable() && unstoredMappings.length > 0) {
        await storedMappings.write(get().mappings);
      }
    }

    function moveKnob(path, ccValue) {
      const parameter = getParameter(path);
      const store = isPatchPath(path) ? stores.patch : stores.performance;
      store.getState().setParameter(path, fromNormalizedValue(parameter, ccValue / MAX_CC_VALUE));
    }

    function bindController(path, { channel, cc, value }) {
      const mapping = { id: createId(), paramPath: path, channel, cc };
      const displacedPath = findMappingByController(get().mappings, mapping)?.paramPath ?? path;
      const previousParamPath = displacedPath === path ? null : displacedPath;
      set({ learn: { path, status: 'bound', mapping, previousParamPath } });
      // While learning, the engine only reports the message, so it is applied here.
      moveKnob(path, value);
      saveMappings(addMapping(get().mappings, mapping));
      engine.setMidiLearnActive(false);
    }

    function showActivity() {
      clearTimeout(activityTimer);
      activityTimer = setTimeout(() => set({ isReceiving: false }), ACTIVITY_DURATION_MS);
      if (!get().isReceiving) {
        set({ isReceiving: true });
      }
    }

    function handleEngineChanges(changes) {
      const { learn } = get();
      if (changes.hasHostStateChanged) {
        adoptHostMappings();
      }
      if (changes.controlChange && learn?.status === 'waiting') {
        bindController(learn.path, changes.controlChange);
      }
      if (changes.softTakeoverPaths) {
        set({ softTakeoverPaths: changes.softTakeoverPaths });
      }
      // In a host, the audio unit resolves program changes, also with the editor closed.
      if (changes.programNumber !== undefined && !host) {
        stores.presetActions.getState().loadProgram(changes.programNumber);
      }
      if (changes.hasMidiActivity) {
        showActivity();
      }
    }

    function handleDeviceChange({ devices, disconnectedDeviceId }) {
      const disconnectedDevice = get().devices.find(({ id }) => id === disconnectedDeviceId);
      if (disconnectedDevice) {
        stores.notice
          .getState()
          .showBackgroundNotice({ message: `${disconnectedDevice.name} disconnected` });
      }
      set({ devices });
      updatePolling();
    }

    return {
      devices: [],
      mappings: [],
      learn: null,
      softTakeoverPaths: [],
      isReceiving: false,

      async initialize() {
        await loadMappings();
        unsubscribers = [
          engine.subscribe(handleEngineChanges),
          midiDevices.subscribe(handleDeviceChange),
          stores.performance.subscribe(updatePolling),
          stores.host.subscribe(followEditorVisibility),
        ];
        handleDeviceChange({ devices: midiDevices.getDevices() });
      },

      dispose() {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        if (get().learn) {
          get().cancelLearn();
        }
        poller.dispose();
        clearTimeout(activityTimer);
      },

      flush: storedMappings.flush,
      handleForeground: loadMappings,

      startLearn(path) {
        // Consumes any earlier CC, so that only the next one binds.
        engine.pollChanges();
        engine.setMidiLearnActive(true);
        set({ learn: { path, status: 'waiting' } });
      },

      cancelLearn() {
        engine.setMidiLearnActive(false);
        set({ learn: null });
      },

      deleteMapping: (id) => saveMappings(get().mappings.filter((mapping) => mapping.id !== id)),

      clearMappings: () => saveMappings([]),
    };
  });
}

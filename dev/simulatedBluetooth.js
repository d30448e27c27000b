import { createEmitter } from '../src/services/emitter.js';
import { simulateLatency } from './simulateLatency.js';

export const BLUETOOTH_DEVICES = [
  { id: 'stage-keys', name: 'Stage Keys 49' },
  { id: 'pocket-pads', name: 'Pocket Pads' },
];

/** 'unpairable' lists the devices but fails to connect; 'empty' has no device in range. */
export const BLUETOOTH_MODES = ['ready', 'unpairable', 'empty', 'off', 'denied', 'unsupported'];

const UNAVAILABLE_MODES = ['off', 'denied', 'unsupported'];

/** Stands in for Bluetooth MIDI. A paired device appears in the simulated `midiDevices`. */
export function createSimulatedBluetooth(midiDevices, { mode = 'ready', latencyMs = 0 } = {}) {
  const { subscribe, emit } = createEmitter();
  let currentMode = mode;
  let discoveredDevices = [];

  const isAvailable = () => !UNAVAILABLE_MODES.includes(currentMode);
  const hasDevicesInRange = () => isAvailable() && currentMode !== 'empty';

  function emitState() {
    const connectedIds = midiDevices.getDevices().map(({ id }) => id);
    emit({
      status: isAvailable() ? 'ready' : currentMode,
      devices: discoveredDevices.map((device) => ({
        ...device,
        isConnected: connectedIds.includes(device.id),
      })),
    });
  }

  midiDevices.subscribe(() => discoveredDevices.length > 0 && emitState());

  return {
    subscribe,
    getMode: () => currentMode,

    setMode(nextMode) {
      currentMode = nextMode;
      if (!hasDevicesInRange()) {
        discoveredDevices.forEach(({ id }) => midiDevices.disconnectDevice(id));
        discoveredDevices = [];
      }
      emitState();
    },

    async startScan() {
      await simulateLatency(latencyMs);
      discoveredDevices = hasDevicesInRange() ? BLUETOOTH_DEVICES : [];
      emitState();
    },

    async stopScan() {},

    async connect(id) {
      await simulateLatency(latencyMs);
      const device = discoveredDevices.find((candidate) => candidate.id === id);
      if (!device || currentMode !== 'ready') {
        throw new Error(`simulated connection failure for device ${id}`);
      }
      midiDevices.connectDevice(device);
    },

    async disconnect(id) {
      midiDevices.disconnectDevice(id);
    },

    /** Acts as a user who grants the permission or switches Bluetooth on, and comes back. */
    async openSystemSettings() {
      currentMode = 'ready';
      emitState();
    },
  };
}

import { FIRST_MIDI_SOURCE_ID, LAST_MIDI_SOURCE_ID } from '../src/constants/noteSources.js';
import { createEmitter } from '../src/services/emitter.js';

export const VIRTUAL_CONTROLLER = { id: 'virtual-controller', name: 'Virtual controller' };

/**
 * Stands in for the native MIDI ports. Each connected device has its own engine source, which is
 * released when the device disconnects.
 */
export function createSimulatedMidiDevices(engine) {
  const { subscribe, emit } = createEmitter();
  const portsByDeviceId = new Map();

  const getDevices = () => [...portsByDeviceId.values()].map(({ device }) => device);

  function allocateSourceId() {
    const usedIds = new Set([...portsByDeviceId.values()].map(({ sourceId }) => sourceId));
    for (let sourceId = FIRST_MIDI_SOURCE_ID; sourceId <= LAST_MIDI_SOURCE_ID; sourceId += 1) {
      if (!usedIds.has(sourceId)) {
        return sourceId;
      }
    }
    throw new Error(`at most ${usedIds.size} MIDI devices can be connected`);
  }

  return {
    getDevices,
    subscribe,

    connectDevice({ id, name }) {
      if (!portsByDeviceId.has(id)) {
        portsByDeviceId.set(id, { device: { id, name }, sourceId: allocateSourceId() });
        emit({ devices: getDevices() });
      }
    },

    disconnectDevice(id) {
      const port = portsByDeviceId.get(id);
      if (port) {
        portsByDeviceId.delete(id);
        engine.releaseSource(port.sourceId);
        emit({ devices: getDevices(), disconnectedDeviceId: id });
      }
    },

    sendBytes(id, bytes) {
      const port = portsByDeviceId.get(id);
      if (!port) {
        throw new Error(`id must name a connected device, received ${id}`);
      }
      engine.sendMidi(bytes, port.sourceId);
    },
  };
}

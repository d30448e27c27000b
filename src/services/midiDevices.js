import { createEmitter } from './emitter.js';

const UNNAMED_DEVICE_NAME = 'MIDI device';

/** A platform may report a device without a name. */
export function applyDefaultName(device) {
  return { ...device, name: device.name || UNNAMED_DEVICE_NAME };
}

/** Returns the `midiDevices` service and starts MIDI input, which goes natively into the engine. */
export function createMidiDevices(devicesModule, { appState }) {
  const { subscribe, emit } = createEmitter();
  let devices = [];

  function handleDevicesChange(event) {
    const previousDevices = devices;
    devices = event.devices.map(applyDefaultName);
    const disconnectedDevice = previousDevices.find(({ id }) =>
      devices.every((device) => device.id !== id)
    );
    emit({ devices, disconnectedDeviceId: disconnectedDevice?.id });
  }

  function startInput() {
    // Without the system's MIDI service the list stays empty, and the next foreground tries again.
    devicesModule.start().catch(() => {});
  }

  devicesModule.addListener('onDevicesChange', handleDevicesChange);
  // A suspended app misses hot-plug notifications.
  appState.addEventListener('change', (state) => {
    if (state === 'active') {
      startInput();
    }
  });
  startInput();

  return {
    getDevices: () => devices,
    subscribe,
  };
}

import { applyDefaultName } from './midiDevices.js';
import { subscribeToEvent } from './subscribeToEvent.js';

/** Core Bluetooth waits for an absent device forever. This leaves time for a pairing prompt. */
export const CONNECT_TIMEOUT_MS = 30000;

/** Returns the `bluetooth` service. Only `startScan` and `connect` show the permission prompt. */
export function createBluetooth(bluetoothModule, { midiDevices, openSystemSettings }) {
  function refreshState() {
    // The state arrives as an event; if this request fails, the list keeps its last state.
    bluetoothModule.refreshState().catch(() => {});
  }

  async function connectDevice(id) {
    let timer;
    const timeout = new Promise((_resolve, reject) => {
      timer = setTimeout(() => {
        reject(new Error(`Device ${id} did not connect within ${CONNECT_TIMEOUT_MS} ms`));
        // The caller already has its error; cancelling only stops a late connection.
        bluetoothModule.disconnect(id).catch(() => {});
      }, CONNECT_TIMEOUT_MS);
    });
    try {
      await Promise.race([bluetoothModule.connect(id), timeout]);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    startScan: () => bluetoothModule.startScan(),
    stopScan: () => bluetoothModule.stopScan(),
    connect: connectDevice,
    disconnect: (id) => bluetoothModule.disconnect(id),
    openSystemSettings,

    subscribe(listener) {
      const unsubscribeFromState = subscribeToEvent(
        bluetoothModule,
        'onStateChange',
        ({ status, devices }) => listener({ status, devices: devices.map(applyDefaultName) })
      );
      // The system's MIDI service makes and loses links without telling the Bluetooth API. The
      // list is also reported on each foreground, when the permission may have changed.
      const unsubscribeFromDevices = midiDevices.subscribe(refreshState);
      refreshState();
      return () => {
        unsubscribeFromState();
        unsubscribeFromDevices();
      };
    },
  };
}

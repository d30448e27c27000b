import { createStore } from 'zustand/vanilla';

export const SCAN_DURATION_MS = 10000;

/**
 * The Bluetooth MIDI pairing list. The first scan is what asks for the Bluetooth permission, so
 * only the user starts one.
 *
 * `scanStatus` is 'idle', 'scanning', 'finished' or 'failed'. `requestStatusById` holds
 * 'connecting', 'connectFailed', 'disconnecting' or 'disconnectFailed' for a device's last request.
 */
export function createBluetoothStore({ bluetooth }, stores) {
  let scanTimer;
  let unsubscribe;

  return createStore((set, get) => {
    function setRequestStatus(deviceId, requestStatus) {
      set({ requestStatusById: { ...get().requestStatusById, [deviceId]: requestStatus } });
    }

    async function sendRequest(deviceId, request, pendingStatus, failedStatus) {
      setRequestStatus(deviceId, pendingStatus);
      try {
        await request();
        setRequestStatus(deviceId, undefined);
      } catch {
        setRequestStatus(deviceId, failedStatus);
      }
    }

    function handleAdapterChange({ status, devices }) {
      set({ status, devices });
      if (status !== 'ready') {
        clearTimeout(scanTimer);
        set({ scanStatus: 'idle', requestStatusById: {} });
      }
    }

    async function stopScan() {
      clearTimeout(scanTimer);
      if (get().scanStatus !== 'scanning') {
        return;
      }
      set({ scanStatus: 'finished' });
      try {
        await bluetooth.stopScan();
      } catch {
        set({ scanStatus: 'failed' });
      }
    }

    return {
      status: 'ready',
      devices: [],
      scanStatus: 'idle',
      requestStatusById: {},

      initialize() {
        unsubscribe = bluetooth?.subscribe(handleAdapterChange);
      },

      dispose() {
        unsubscribe?.();
        stopScan();
      },

      async startScan() {
        clearTimeout(scanTimer);
        set({ status: 'ready', scanStatus: 'scanning' });
        try {
          await bluetooth.startScan();
        } catch {
          set({ scanStatus: 'failed' });
        }
        if (get().scanStatus === 'scanning') {
          scanTimer = setTimeout(stopScan, SCAN_DURATION_MS);
        }
      },

      stopScan,

      connectDevice: (id) =>
        sendRequest(id, () => bluetooth.connect(id), 'connecting', 'connectFailed'),

      disconnectDevice: (id) =>
        sendRequest(id, () => bluetooth.disconnect(id), 'disconnecting', 'disconnectFailed'),

      async openSystemSettings() {
        try {
          await bluetooth.openSystemSettings();
        } catch {
          stores.notice.getState().showNotice({
            tone: 'error',
            message: 'Couldn’t open system settings. Open them from your home screen.',
          });
        }
      },
    };
  });
}

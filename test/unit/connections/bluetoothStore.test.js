import { BLUETOOTH_DEVICES } from '../../../dev/simulatedBluetooth.js';
import { SCAN_DURATION_MS } from '../../../src/stores/bluetoothStore.js';
import { createTestStores } from '../../support/createTestStores.js';

const [KEYBOARD] = BLUETOOTH_DEVICES;

beforeEach(() => jest.useFakeTimers());

async function scanForDevices(mode = 'ready') {
  const { services, stores } = await createTestStores();
  services.bluetooth.setMode(mode);
  await stores.bluetooth.getState().startScan();
  return { services, stores, getBluetooth: stores.bluetooth.getState };
}

test('a launch starts no scan, which would ask for the permission', async () => {
  const bluetooth = { subscribe: () => () => {}, startScan: jest.fn() };

  await createTestStores({ bluetooth });

  expect(bluetooth.startScan).not.toHaveBeenCalled();
});

test('a scan stops on its own and keeps what it found', async () => {
  const { services, getBluetooth } = await scanForDevices();
  const stopScan = jest.spyOn(services.bluetooth, 'stopScan');

  await jest.advanceTimersByTimeAsync(SCAN_DURATION_MS);

  expect(stopScan).toHaveBeenCalledTimes(1);
  expect(getBluetooth()).toMatchObject({ scanStatus: 'finished', devices: BLUETOOTH_DEVICES });
});

test.each(['off', 'denied', 'unsupported'])('a scan ends when Bluetooth is %s', async (status) => {
  const { getBluetooth } = await scanForDevices(status);

  expect(getBluetooth()).toMatchObject({ status, scanStatus: 'idle' });
});

test('a scan that cannot start is reported', async () => {
  const { services, getBluetooth } = await scanForDevices();
  jest.spyOn(services.bluetooth, 'startScan').mockRejectedValue(new Error('refused'));

  await getBluetooth().startScan();

  expect(getBluetooth().scanStatus).toBe('failed');
});

test('a paired keyboard becomes a MIDI device', async () => {
  const { stores, getBluetooth } = await scanForDevices();

  await getBluetooth().connectDevice(KEYBOARD.id);

  expect(stores.midi.getState().devices).toEqual([KEYBOARD]);
});

test('a keyboard that lost its link can be paired again', async () => {
  const { services, getBluetooth } = await scanForDevices();
  await getBluetooth().connectDevice(KEYBOARD.id);
  services.midiDevices.disconnectDevice(KEYBOARD.id);
  expect(getBluetooth().devices[0].isConnected).toBe(false);

  await getBluetooth().connectDevice(KEYBOARD.id);

  expect(getBluetooth().devices[0].isConnected).toBe(true);
});

test('a failed connection marks only that device', async () => {
  const { getBluetooth } = await scanForDevices('unpairable');

  await getBluetooth().connectDevice(KEYBOARD.id);

  expect(getBluetooth().requestStatusById).toEqual({ [KEYBOARD.id]: 'connectFailed' });
});

import { CONNECT_TIMEOUT_MS, createBluetooth } from '../../../src/services/bluetooth.js';
import { createEmitter } from '../../../src/services/emitter.js';
import { createDeclaredModules } from '../../support/native/declaredModules.js';

function setUpBluetooth() {
  const module = createDeclaredModules('ios').BluetoothMidi;
  const midiDevices = createEmitter();
  return { module, midiDevices, bluetooth: createBluetooth(module, { midiDevices }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('subscribing asks for the state and starts no scan, which would prompt for permission', () => {
  const { module, bluetooth } = setUpBluetooth();

  bluetooth.subscribe(() => {});

  expect(module.refreshState).toHaveBeenCalledTimes(1);
  expect(module.startScan).not.toHaveBeenCalled();
});

test('reports the status with a name for every device', () => {
  const { module, bluetooth } = setUpBluetooth();
  const listener = jest.fn();
  bluetooth.subscribe(listener);

  module.emit('onStateChange', {
    status: 'ready',
    devices: [{ id: 'a', name: '', isConnected: true }],
  });

  expect(listener).toHaveBeenCalledWith({
    status: 'ready',
    devices: [{ id: 'a', name: 'MIDI device', isConnected: true }],
  });
});

test('asks for the state again when the MIDI devices change', () => {
  const { module, midiDevices, bluetooth } = setUpBluetooth();
  bluetooth.subscribe(() => {});

  midiDevices.emit({ devices: [] });

  expect(module.refreshState).toHaveBeenCalledTimes(2);
});

test('rejects and cancels a connection that does not complete', async () => {
  const { module, bluetooth } = setUpBluetooth();
  module.results.connect.mockReturnValue(new Promise(() => {}));

  const connection = bluetooth.connect('a');
  jest.advanceTimersByTime(CONNECT_TIMEOUT_MS);

  await expect(connection).rejects.toThrow('did not connect');
  expect(module.disconnect).toHaveBeenCalledWith('a');
});

test('leaves a completed connection alone', async () => {
  const { module, bluetooth } = setUpBluetooth();

  await bluetooth.connect('a');
  jest.advanceTimersByTime(CONNECT_TIMEOUT_MS);

  expect(module.disconnect).not.toHaveBeenCalled();
});

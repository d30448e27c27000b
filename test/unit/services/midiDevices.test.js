import { createMidiDevices } from '../../../src/services/midiDevices.js';
import { createDeclaredModules, createFakeAppState } from '../../support/native/declaredModules.js';

const KEYBOARD = { id: '1', name: 'Keyboard' };
const PADS = { id: '2', name: 'Pads' };

function setUpDevices() {
  const module = createDeclaredModules('android').MidiDevices;
  const appState = createFakeAppState();
  const midiDevices = createMidiDevices(module, { appState });
  return { module, appState, midiDevices };
}

test('starts MIDI input before anything subscribes', () => {
  expect(setUpDevices().module.start).toHaveBeenCalledTimes(1);
});

test('keeps the devices that were reported before anything subscribed', () => {
  const { module, midiDevices } = setUpDevices();

  module.emit('onDevicesChange', { devices: [KEYBOARD] });

  expect(midiDevices.getDevices()).toEqual([KEYBOARD]);
});

test('names the device that was unplugged', () => {
  const { module, midiDevices } = setUpDevices();
  const listener = jest.fn();
  module.emit('onDevicesChange', { devices: [KEYBOARD, PADS] });
  midiDevices.subscribe(listener);

  module.emit('onDevicesChange', { devices: [KEYBOARD] });

  expect(listener).toHaveBeenCalledWith({ devices: [KEYBOARD], disconnectedDeviceId: PADS.id });
});

test('gives a nameless device a name to display', () => {
  const { module, midiDevices } = setUpDevices();

  module.emit('onDevicesChange', { devices: [{ id: '3', name: '' }] });

  expect(midiDevices.getDevices()).toEqual([{ id: '3', name: 'MIDI device' }]);
});

test('looks for devices again in the foreground', () => {
  const { module, appState } = setUpDevices();

  appState.emit('change', 'background');
  appState.emit('change', 'active');

  expect(module.start).toHaveBeenCalledTimes(2);
});

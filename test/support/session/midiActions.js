import { act } from '@testing-library/react-native';

const DEVICES = [
  { id: 'keys', name: 'Keys' },
  { id: 'pads', name: 'Pads' },
];
const CHANNELS = [0, 1];
// These overlap the on-screen keys, so that several sources hold one note.
const NOTES = [0, 36, 48, 52, 55, 60, 64, 67, 72, 127];
const CONTROLLERS = [1, 7, 20, 21, 71, 74];
const CHANNEL_MODE_CONTROLLERS = [120, 121, 123];

const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const CONTROL_CHANGE = 0xb0;
const PROGRAM_CHANGE = 0xc0;
const CHANNEL_PRESSURE = 0xd0;
const PITCH_BEND = 0xe0;
const SUSTAIN_CC = 64;

/** Random input from two devices. `releaseAll` lifts their keys and pedals, and nothing else. */
export function createMidiActions({ random, services: { midiDevices } }) {
  // For each key or pedal that is down, the device and the bytes that release it.
  const releasesByControl = new Map();
  const getDataByte = () => random.getInteger(128);
  const isConnected = (device) => midiDevices.getDevices().some(({ id }) => id === device.id);

  function toggleControl(device, pressBytes, releaseBytes) {
    const control = `${device.id} ${releaseBytes}`;
    const wasDown = releasesByControl.delete(control);
    if (!wasDown) {
      releasesByControl.set(control, { device, releaseBytes });
    }
    midiDevices.sendBytes(device.id, wasDown ? releaseBytes : pressBytes);
  }

  function toggleNote(device, channel) {
    const note = random.pickItem(NOTES);
    const velocity = 1 + random.getInteger(127);
    toggleControl(device, [NOTE_ON | channel, note, velocity], [NOTE_OFF | channel, note, 0]);
  }

  function togglePedal(device, channel) {
    const getBytes = (value) => [CONTROL_CHANGE | channel, SUSTAIN_CC, value];
    toggleControl(device, getBytes(127), getBytes(0));
  }

  function disconnectDevice(device) {
    [...releasesByControl]
      .filter(([, release]) => release.device === device)
      .forEach(([control]) => releasesByControl.delete(control));
    midiDevices.disconnectDevice(device.id);
  }

  /** `sendInput` receives a connected device and a channel. */
  function createAction(name, weight, sendInput) {
    function runAction() {
      const device = random.pickItem(DEVICES);
      act(() => {
        if (!isConnected(device)) {
          midiDevices.connectDevice(device);
        }
        sendInput(device, random.pickItem(CHANNELS));
      });
    }
    return { name, weight, run: runAction };
  }

  const createMessageAction = (name, weight, status, getData) =>
    createAction(name, weight, (device, channel) =>
      midiDevices.sendBytes(device.id, [status | channel, ...getData()])
    );

  return {
    actions: [
      createAction('MIDI note', 14, toggleNote),
      createAction('pedal', 3, togglePedal),
      createAction('disconnect', 1.5, disconnectDevice),
      createMessageAction('CC', 7, CONTROL_CHANGE, () => [
        random.pickItem(CONTROLLERS),
        getDataByte(),
      ]),
      createMessageAction('channel mode', 0.3, CONTROL_CHANGE, () => [
        random.pickItem(CHANNEL_MODE_CONTROLLERS),
        0,
      ]),
      createMessageAction('program change', 1, PROGRAM_CHANGE, () => [getDataByte()]),
      createMessageAction('pressure', 1, CHANNEL_PRESSURE, () => [getDataByte()]),
      createMessageAction('pitch bend', 1, PITCH_BEND, () => [getDataByte(), getDataByte()]),
    ],
    releaseAll() {
      releasesByControl.forEach(({ device, releaseBytes }) =>
        midiDevices.sendBytes(device.id, releaseBytes)
      );
      releasesByControl.clear();
    },
  };
}

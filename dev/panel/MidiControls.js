import { useState } from 'react';
import { getNoteName } from '../../src/domain/noteNames.js';
import { VIRTUAL_CONTROLLER } from '../simulatedMidiDevices.js';

const NOTE_ON_STATUS = 0x90;
const CONTROL_CHANGE_STATUS = 0xb0;
const PROGRAM_CHANGE_STATUS = 0xc0;
const SUSTAIN_CC = 64;
const MAX_DATA_VALUE = 127;
const VELOCITY = 100;
const NOTES = [60, 64, 67];
const SLIDER_CCS = [1, 71, 74, 91];
const CHANNELS = Array.from({ length: 16 }, (_, index) => index + 1);

/** A virtual MIDI controller. Its keys and pedal are checkboxes, so that they can stay down. */
export default function MidiControls({ midiDevices }) {
  const [channel, setChannel] = useState(1);
  const isConnected = midiDevices.getDevices().some(({ id }) => id === VIRTUAL_CONTROLLER.id);

  function sendMessage(status, ...dataBytes) {
    midiDevices.sendBytes(VIRTUAL_CONTROLLER.id, [status | (channel - 1), ...dataBytes]);
  }

  function toggleConnection() {
    if (isConnected) {
      midiDevices.disconnectDevice(VIRTUAL_CONTROLLER.id);
    } else {
      midiDevices.connectDevice(VIRTUAL_CONTROLLER);
    }
  }

  return (
    <fieldset>
      <legend>Virtual controller</legend>
      <label>
        Plugged in
        <input type="checkbox" checked={isConnected} onChange={toggleConnection} />
      </label>
      {isConnected && (
        <>
          <label>
            Send on channel
            <select value={channel} onChange={({ target }) => setChannel(Number(target.value))}>
              {CHANNELS.map((number) => (
                <option key={number}>{number}</option>
              ))}
            </select>
          </label>
          {NOTES.map((note) => (
            <label key={note}>
              {`Hold ${getNoteName(note)}`}
              <input
                type="checkbox"
                onChange={({ target }) =>
                  sendMessage(NOTE_ON_STATUS, note, target.checked ? VELOCITY : 0)
                }
              />
            </label>
          ))}
          <label>
            Sustain pedal
            <input
              type="checkbox"
              onChange={({ target }) =>
                sendMessage(CONTROL_CHANGE_STATUS, SUSTAIN_CC, target.checked ? MAX_DATA_VALUE : 0)
              }
            />
          </label>
          {SLIDER_CCS.map((cc) => (
            <label key={cc}>
              {`Send CC ${cc}`}
              <input
                type="range"
                max={MAX_DATA_VALUE}
                defaultValue={0}
                onChange={({ target }) =>
                  sendMessage(CONTROL_CHANGE_STATUS, cc, target.valueAsNumber)
                }
              />
            </label>
          ))}
          <label>
            Send program
            <input
              type="range"
              max={MAX_DATA_VALUE}
              defaultValue={0}
              onChange={({ target }) => sendMessage(PROGRAM_CHANGE_STATUS, target.valueAsNumber)}
            />
          </label>
        </>
      )}
    </fieldset>
  );
}

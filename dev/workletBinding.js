import { METER_LENGTH, SCOPE_LENGTH, STATUS_LENGTH } from '../src/services/engineLayout.js';

const COMMAND_NAMES = [
  'sendNote',
  'sendMidi',
  'releaseSource',
  'releaseAllNotes',
  'setParameter',
  'loadPatch',
  'setMidiMappings',
  'setMidiLearnActive',
];

/**
 * The page's binding to an engine in an AudioWorklet. Commands are posted to it, and wait until
 * `connectPort` is called. Reads return the latest snapshot that it posted back.
 */
export function createWorkletBinding() {
  const pendingCommands = [];
  let sendCommand = (command) => pendingCommands.push(command);
  let snapshot = {
    meter: new Float32Array(METER_LENGTH),
    scope: new Float32Array(SCOPE_LENGTH),
    status: new Float32Array(STATUS_LENGTH),
  };

  return {
    ...Object.fromEntries(
      COMMAND_NAMES.map((name) => [name, (...args) => sendCommand({ name, args })])
    ),
    readMeter: (values) => values.set(snapshot.meter),
    readScope: (values) => values.set(snapshot.scope),
    readStatus: (values) => values.set(snapshot.status),
    getSnapshot: () => snapshot,

    connectPort(port) {
      port.onmessage = ({ data }) => {
        snapshot = data;
      };
      sendCommand = (command) => port.postMessage(command);
      pendingCommands.splice(0).forEach(sendCommand);
    },
  };
}

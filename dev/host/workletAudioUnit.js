import { createWorkletBinding } from '../workletBinding.js';

export const PROCESSOR_URL = '/audioUnitProcessor.js';

const COMMAND_NAMES = [
  'selectPreset',
  'setCurrentPreset',
  'setLane',
  'setMenu',
  'setParameterTouched',
  'setState',
  'setTransport',
];

/**
 * The page's side of one audio unit in an AudioWorklet. Commands are posted to it. `binding` and
 * `getState` read its latest report, so they are valid once `requestReport` has resolved.
 */
export function createWorkletAudioUnit(destination, processorOptions) {
  const binding = createWorkletBinding();
  const node = new AudioWorkletNode(destination.context, 'siang-audio-unit', {
    numberOfInputs: 0,
    outputChannelCount: [2],
    processorOptions: { ...processorOptions, snapshot: binding.getSnapshot() },
  });
  const sendCommand = (name, ...args) => node.port.postMessage({ name, args });
  const reportResolvers = [];

  binding.connectPort(node.port);
  node.port.addEventListener('message', ({ data }) => reportResolvers.shift()(data));
  node.connect(destination);

  return {
    ...Object.fromEntries(
      COMMAND_NAMES.map((name) => [name, (...args) => sendCommand(name, ...args)])
    ),
    binding,
    getState: () => binding.getSnapshot().stateText,

    /** Resolves to a report that reflects every command sent so far. */
    requestReport() {
      sendCommand('postReport');
      return new Promise((resolve) => reportResolvers.push(resolve));
    },

    dispose() {
      sendCommand('deactivate');
      node.disconnect();
    },
  };
}

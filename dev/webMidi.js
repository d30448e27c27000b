/**
 * Connects the browser's MIDI inputs to the simulated `midiDevices`, with hot-plug. Resolves to
 * whether the browser has Web MIDI and allows it.
 */
export async function connectWebMidi(midiDevices) {
  const access = await navigator.requestMIDIAccess?.().catch(() => null);
  if (!access) {
    return false;
  }

  function updateInput(input) {
    if (input.state === 'connected') {
      midiDevices.connectDevice(input);
      input.onmidimessage = ({ data }) => midiDevices.sendBytes(input.id, data);
    } else {
      input.onmidimessage = null;
      midiDevices.disconnectDevice(input.id);
    }
  }

  access.inputs.forEach(updateInput);
  access.onstatechange = ({ port }) => port.type === 'input' && updateInput(port);
  return true;
}

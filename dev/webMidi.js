/**
 * Connects the browser's MIDI inputs to the simulated `midiDevices`, with hot-plug. Does nothing
 * if the browser lacks or refuses Web MIDI.
 */
export async function connectWebMidi(midiDevices) {
  const access = await navigator.requestMIDIAccess?.().catch(() => null);
  if (!access) {
    return;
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
}

import { createSimulatedMidiDevices } from '../../../dev/simulatedMidiDevices.js';
import { connectWebMidi } from '../../../dev/webMidi.js';
import { createFakeEngine } from '../../support/fakeEngine.js';

const createInput = (id) => ({ id, name: id, type: 'input', state: 'connected' });

async function connectBrowser(requestMIDIAccess) {
  globalThis.navigator = { requestMIDIAccess };
  const engine = createFakeEngine();
  const midiDevices = createSimulatedMidiDevices(engine);
  await connectWebMidi(midiDevices);
  return { engine, midiDevices };
}

test('unplugging an input releases the source that its bytes used', async () => {
  const [keys, pads] = [createInput('keys'), createInput('pads')];
  const access = { inputs: [keys, pads] };
  const { engine } = await connectBrowser(async () => access);
  keys.onmidimessage({ data: [0x90, 60, 100] });
  pads.onmidimessage({ data: [0x90, 64, 100] });
  const [keysSourceId, padsSourceId] = engine.sendMidi.mock.calls.map(([, sourceId]) => sourceId);

  access.onstatechange({ port: { ...pads, state: 'disconnected' } });

  expect(engine.releaseSource.mock.calls).toEqual([[padsSourceId]]);
  expect(padsSourceId).not.toBe(keysSourceId);
});

test.each([
  ['lacks', undefined],
  ['refuses', () => Promise.reject(new Error('NotAllowedError'))],
])('a browser that %s Web MIDI has no devices', async (_, requestMIDIAccess) => {
  const { midiDevices } = await connectBrowser(requestMIDIAccess);

  expect(midiDevices.getDevices()).toEqual([]);
});

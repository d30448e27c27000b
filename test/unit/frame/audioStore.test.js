import { createAudioStore } from '../../../src/stores/audioStore.js';
import { createTestServices } from '../../support/createTestServices.js';

async function createStartedStore() {
  const services = createTestServices();
  const store = createAudioStore(services);
  store.getState().initialize();
  await services.audioOutput.start.mock.results[0].value;
  return { store, audioOutput: services.audioOutput };
}

test('is running once the output has started', async () => {
  const { store } = await createStartedStore();

  expect(store.getState().status).toBe('running');
});

test('has failed when the output refuses to start', async () => {
  const { store, audioOutput } = await createStartedStore();
  audioOutput.start.mockRejectedValue(new Error('No output device'));

  await store.getState().startAudio();

  expect(store.getState().status).toBe('failed');
});

test('keeps an interruption that arrives while the output starts', async () => {
  const { store, audioOutput } = await createStartedStore();
  audioOutput.start.mockImplementation(async () => audioOutput.emit({ status: 'interrupted' }));

  await store.getState().startAudio();

  expect(store.getState().status).toBe('interrupted');
});

test.each([
  ['interrupted', 1],
  ['failed', 1],
  ['running', 0],
])('restarts a %s output %d times on return to the foreground', async (status, expectedCount) => {
  const { store, audioOutput } = await createStartedStore();
  audioOutput.emit({ status });
  audioOutput.start.mockClear();

  store.getState().handleForeground();

  expect(audioOutput.start).toHaveBeenCalledTimes(expectedCount);
});

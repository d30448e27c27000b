import {
  BACKGROUND_CHECK_INTERVAL_MS,
  createAudioOutput,
  isInstrumentInUse,
} from '../../../src/services/audioOutput.js';
import { createFakeEngine } from '../../support/fakeEngine.js';
import { createDeclaredModules, createFakeAppState } from '../../support/native/declaredModules.js';

const SILENT_METER = { left: 0, right: 0, voiceCount: 0 };

function setUpOutput({ isNeeded }) {
  const module = createDeclaredModules('ios').AudioOutput;
  const appState = createFakeAppState();
  const isNeededInBackground = jest.fn(() => isNeeded);
  const engine = createFakeEngine();
  const output = createAudioOutput(module, { engine, appState, isNeededInBackground });
  return { module, engine, appState, isNeededInBackground, output };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports a native status until the subscriber leaves', () => {
  const { module, output } = setUpOutput({ isNeeded: false });
  const listener = jest.fn();
  const unsubscribe = output.subscribe(listener);

  module.emit('onStatusChange', { status: 'interrupted' });
  unsubscribe();
  module.emit('onStatusChange', { status: 'running' });

  expect(listener.mock.calls).toEqual([[{ status: 'interrupted' }]]);
});

test.each([
  ['interrupted', 1],
  ['running', 0],
])('on the status %s, releases all notes %i times', (status, expectedCount) => {
  const { module, engine } = setUpOutput({ isNeeded: false });

  module.emit('onStatusChange', { status });

  expect(engine.releaseAllNotes).toHaveBeenCalledTimes(expectedCount);
});

test('stops on entering the background when nothing needs it', () => {
  const { module, appState } = setUpOutput({ isNeeded: false });

  appState.emit('change', 'background');

  expect(module.stop).toHaveBeenCalledTimes(1);
});

test('keeps running while the app is only inactive', () => {
  const { module, appState } = setUpOutput({ isNeeded: false });

  appState.emit('change', 'inactive');

  expect(module.stop).not.toHaveBeenCalled();
});

test('runs in the background until it is no longer needed', () => {
  const { module, appState, isNeededInBackground } = setUpOutput({ isNeeded: true });
  appState.emit('change', 'background');
  jest.advanceTimersByTime(3 * BACKGROUND_CHECK_INTERVAL_MS);
  expect(module.stop).not.toHaveBeenCalled();

  isNeededInBackground.mockReturnValue(false);
  jest.advanceTimersByTime(BACKGROUND_CHECK_INTERVAL_MS);

  expect(module.stop).toHaveBeenCalledTimes(1);
});

test('restarts in the foreground after it stopped', () => {
  const { module, appState } = setUpOutput({ isNeeded: false });
  appState.emit('change', 'background');

  appState.emit('change', 'active');

  expect(module.start).toHaveBeenCalledTimes(1);
});

test('never stops once the app is back in the foreground', () => {
  const { module, appState, isNeededInBackground } = setUpOutput({ isNeeded: true });
  appState.emit('change', 'background');
  appState.emit('change', 'active');

  isNeededInBackground.mockReturnValue(false);
  jest.advanceTimersByTime(BACKGROUND_CHECK_INTERVAL_MS);

  expect(module.stop).not.toHaveBeenCalled();
});

test.each([
  ['silence and no device', false, SILENT_METER, []],
  ['a sounding voice', true, { ...SILENT_METER, voiceCount: 1 }, []],
  ['an effect tail', true, { ...SILENT_METER, right: 0.01 }, []],
  ['a MIDI device', true, SILENT_METER, [{ id: '1', name: 'Keys' }]],
])('with %s, the instrument is in use: %s', (_description, expectedIsInUse, meter, devices) => {
  expect(isInstrumentInUse({ getMeter: () => meter }, { getDevices: () => devices })).toBe(
    expectedIsInUse
  );
});

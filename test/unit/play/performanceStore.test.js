import { createMemoryStorage } from '../../../dev/memoryStorage.js';
import { getTuningLabel } from '../../../src/domain/tuningLabel.js';
import { runStoreAction } from '../../../src/stores/createStores.js';
import { selectActiveTempo } from '../../../src/stores/performanceStore.js';
import { createTestStores } from '../../support/createTestStores.js';
import { createFakeEngine } from '../../support/fakeEngine.js';
import { createFakeHost } from '../../support/fakeHost.js';

async function relaunchAfterSetting(path, value) {
  const { stores, services } = await createTestStores();
  stores.performance.getState().setParameter(path, value);
  await runStoreAction(stores, 'flush');
  return createTestStores({ storage: services.storage });
}

test('sends a changed value to the engine', async () => {
  const { stores, engine } = await createTestStores();

  stores.performance.getState().setParameter('isLatchEnabled', true);

  expect(engine.setParam).toHaveBeenLastCalledWith('isLatchEnabled', true);
});

test.each([
  ['arpeggiator.isEnabled', true],
  ['arpeggiator.mode', 'Roll'],
  ['arpeggiator.division', '1/8T'],
  ['arpeggiator.octaveCount', 3],
  ['arpeggiator.gateRatio', 0.25],
  ['tuning.system', 'Thai 7-tone'],
  ['tuning.offsetsCents.4', -14],
  ['midiChannel', 5],
])('restores %s to the engine after a relaunch', async (path, value) => {
  const { engine } = await relaunchAfterSetting(path, value);

  expect(engine.setParam).toHaveBeenCalledWith(path, value);
});

test('restores the tempo after a relaunch', async () => {
  const { engine } = await relaunchAfterSetting('tempo', 133.3);

  expect(engine.setTempo).toHaveBeenLastCalledWith(133.3);
});

test('starts with latch off after a relaunch', async () => {
  const { stores } = await relaunchAfterSetting('isLatchEnabled', true);

  expect(stores.performance.getState().isLatchEnabled).toBe(false);
});

test('applies settings that become readable after the launch', async () => {
  const storage = createMemoryStorage({ settings: JSON.stringify({ tempo: 90 }) });
  storage.failReads('settings');
  const { stores, engine } = await createTestStores({ storage });

  storage.restore();
  await runStoreAction(stores, 'handleForeground');

  expect(engine.setTempo).toHaveBeenLastCalledWith(90);
});

test('accumulates no error over many tempo steps', async () => {
  const { stores } = await createTestStores();

  for (let stepIndex = 0; stepIndex < 133; stepIndex += 1) {
    stores.performance.getState().stepTempo(1);
  }

  expect(stores.performance.getState().tempo).toBe(133.3);
});

test('mirrors a value changed by MIDI without sending it back', async () => {
  const { stores, engine } = await createTestStores();
  engine.setParam.mockClear();

  engine.emitChanges({ parameterChanges: [{ path: 'arpeggiator.gateRatio', value: 0.9 }] });

  expect(stores.performance.getState().arpeggiator.gateRatio).toBe(0.9);
  expect(engine.setParam).not.toHaveBeenCalled();
});

describe('in a host', () => {
  function setEngineValue(engine, path, value) {
    engine.getParameterValues.mockReturnValue({ ...engine.getParameterValues(), [path]: value });
  }

  test('follows the host tempo outside the local range', async () => {
    const { stores, engine } = await createTestStores({ host: createFakeHost() });

    engine.emitChanges({ hostTempo: 480 });

    expect(selectActiveTempo(stores.performance.getState())).toBe(480);
  });

  test('opens with the values of the project and leaves them unchanged', async () => {
    const engine = createFakeEngine();
    setEngineValue(engine, 'arpeggiator.mode', 'Down');

    const { stores } = await createTestStores({ host: createFakeHost(), engine });

    expect(stores.performance.getState().arpeggiator.mode).toBe('Down');
    expect(engine.setParam).not.toHaveBeenCalled();
  });

  test('reads the values again when the host restores a state', async () => {
    const { stores, engine } = await createTestStores({ host: createFakeHost() });

    setEngineValue(engine, 'isLatchEnabled', true);
    engine.emitChanges({ hasHostStateChanged: true });

    expect(stores.performance.getState().isLatchEnabled).toBe(true);
  });
});

test.each([
  ['Standard', 440, ''],
  ['Standard', 442, '442 Hz'],
  ['Thai 7-tone', 440, 'Thai 7-tone tuning'],
  ['Custom', 431.5, 'Custom tuning · 431.5 Hz'],
])('labels %s tuning at %d Hz as %j', (system, referenceHz, expectedLabel) => {
  expect(getTuningLabel({ system, referenceHz })).toBe(expectedLabel);
});

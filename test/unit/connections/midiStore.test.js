import { createMemoryStorage } from '../../../dev/memoryStorage.js';
import { VIRTUAL_CONTROLLER } from '../../../dev/simulatedMidiDevices.js';
import { runStoreAction } from '../../../src/stores/createStores.js';
import { POLL_INTERVAL_MS, STOP_DELAY_MS } from '../../../src/stores/enginePoller.js';
import { ACTIVITY_DURATION_MS } from '../../../src/stores/midiStore.js';
import { createTestStores } from '../../support/createTestStores.js';

const CUTOFF_MAPPING = { id: 'a', paramPath: 'cutoff', channel: 1, cc: 74 };

beforeEach(() => jest.useFakeTimers());

function createStorage(storedMappings) {
  return createMemoryStorage({ midiMappings: JSON.stringify(storedMappings) });
}

async function launchApp(storage = createStorage([])) {
  const app = await createTestStores({ storage });
  const getMidi = app.stores.midi.getState;
  return {
    ...app,
    getMidi,
    getMappingLabels: () => getMidi().mappings.map(({ paramPath, cc }) => `${paramPath} ${cc}`),
    learnMapping(path, cc, { channel = 1, value = 0 } = {}) {
      getMidi().startLearn(path);
      app.engine.emitChanges({ controlChange: { channel, cc, value } });
    },
  };
}

describe('MIDI Learn', () => {
  test('moves a CC that another knob had, and names that knob', async () => {
    const app = await launchApp(createStorage([CUTOFF_MAPPING]));

    app.learnMapping('resonance', 74);

    expect(app.getMappingLabels()).toEqual(['resonance 74']);
    expect(app.getMidi().learn.previousParamPath).toBe('cutoff');
  });

  test("replaces the knob's earlier CC", async () => {
    const app = await launchApp(createStorage([CUTOFF_MAPPING]));

    app.learnMapping('cutoff', 20);

    expect(app.getMappingLabels()).toEqual(['cutoff 20']);
  });

  test('treats the same CC on another channel as another controller', async () => {
    const app = await launchApp(createStorage([CUTOFF_MAPPING]));

    app.learnMapping('resonance', 74, { channel: 2 });

    expect(app.getMappingLabels()).toEqual(['cutoff 74', 'resonance 74']);
  });

  test('binds only the first CC', async () => {
    const app = await launchApp();
    app.learnMapping('cutoff', 74);

    app.engine.emitChanges({ controlChange: { channel: 1, cc: 20, value: 0 } });

    expect(app.getMappingLabels()).toEqual(['cutoff 74']);
  });

  test('ignores a CC that arrived before it started', async () => {
    const { engine, getMidi } = await launchApp();
    const controlChange = { channel: 1, cc: 20, value: 0 };
    engine.pollChanges.mockImplementationOnce(() => engine.emitChanges({ controlChange }));

    getMidi().startLearn('cutoff');
    engine.pollChanges();

    expect(getMidi().learn.status).toBe('waiting');
  });

  test('binds nothing after it is cancelled', async () => {
    const app = await launchApp();
    app.getMidi().startLearn('cutoff');

    app.getMidi().cancelLearn();
    app.engine.emitChanges({ controlChange: { channel: 1, cc: 74, value: 0 } });

    expect(app.getMappingLabels()).toEqual([]);
  });

  test('moves a knob that is not part of the patch with the first message', async () => {
    const app = await launchApp();

    app.learnMapping('arpeggiator.octaveCount', 20, { value: 127 });

    expect(app.stores.performance.getState().arpeggiator.octaveCount).toBe(4);
  });
});

describe('stored mappings', () => {
  test('reach the engine after a relaunch', async () => {
    const firstLaunch = await launchApp();
    firstLaunch.learnMapping('cutoff', 74);
    await jest.advanceTimersByTimeAsync(0);

    const { engine } = await launchApp(firstLaunch.services.storage);

    expect(engine.setMidiMappings).toHaveBeenLastCalledWith(firstLaunch.getMidi().mappings);
  });

  test('an invalid entry does not hide the others', async () => {
    const invalidEntries = [null, { ...CUTOFF_MAPPING, cc: 128 }, { paramPath: 'unknown' }];

    const app = await launchApp(createStorage([CUTOFF_MAPPING, ...invalidEntries]));

    expect(app.getMappingLabels()).toEqual(['cutoff 74']);
  });

  test('are written when the app leaves the foreground after a failed write', async () => {
    const storage = createStorage([]);
    const app = await launchApp(storage);
    storage.failWrites();
    app.learnMapping('cutoff', 74);
    await jest.advanceTimersByTimeAsync(0);
    storage.restore();

    await runStoreAction(app.stores, 'flush');

    expect((await launchApp(storage)).getMappingLabels()).toEqual(['cutoff 74']);
  });

  test('survive a failed read, and merge with those learned meanwhile', async () => {
    const storage = createStorage([CUTOFF_MAPPING]);
    storage.failReads('midiMappings');
    const app = await launchApp(storage);
    app.learnMapping('resonance', 71);

    storage.restore();
    await app.getMidi().handleForeground();

    expect((await launchApp(storage)).getMappingLabels()).toEqual(['cutoff 74', 'resonance 71']);
  });
});

describe('polling', () => {
  function countPolls(engine, frameCount) {
    engine.pollChanges.mockClear();
    jest.advanceTimersByTime(frameCount * POLL_INTERVAL_MS);
    return engine.pollChanges.mock.calls.length;
  }

  test('is off while nothing but touches can change the engine', async () => {
    const { engine } = await launchApp();

    expect(countPolls(engine, 10)).toBe(0);
  });

  test.each(['isLatchEnabled', 'arpeggiator.isEnabled'])(
    'runs each frame with %s',
    async (path) => {
      const { engine, stores } = await launchApp();

      stores.performance.getState().setParameter(path, true);

      expect(countPolls(engine, 10)).toBe(10);
    }
  );

  test('stops shortly after the last device disconnects', async () => {
    const { engine, services } = await launchApp();
    services.midiDevices.connectDevice(VIRTUAL_CONTROLLER);

    services.midiDevices.disconnectDevice(VIRTUAL_CONTROLLER.id);
    const finalPollCount = countPolls(engine, 1);
    jest.advanceTimersByTime(STOP_DELAY_MS);

    expect([finalPollCount, countPolls(engine, 10)]).toEqual([1, 0]);
  });
});

test('the activity light goes off shortly after the last message', async () => {
  const { engine, getMidi } = await launchApp();
  engine.emitChanges({ hasMidiActivity: true });
  expect(getMidi().isReceiving).toBe(true);

  jest.advanceTimersByTime(ACTIVITY_DURATION_MS);

  expect(getMidi().isReceiving).toBe(false);
});

test('a disconnect does not displace an offer to undo', async () => {
  const { services, stores } = await launchApp();
  services.midiDevices.connectDevice(VIRTUAL_CONTROLLER);
  stores.notice.getState().showNotice({ message: 'Deleted', onAction: () => {} });

  services.midiDevices.disconnectDevice(VIRTUAL_CONTROLLER.id);

  expect(stores.notice.getState().notice.message).toBe('Deleted');
});

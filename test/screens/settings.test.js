import { act, screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../dev/memoryStorage.js';
import { createMemoryDirectory, createMemorySyncDirectory } from '../../dev/memorySyncDirectory.js';
import { createSimulatedEntitlements } from '../../dev/simulatedEntitlements.js';
import { VIRTUAL_CONTROLLER } from '../../dev/simulatedMidiDevices.js';
import licenses from '../../src/constants/licenses.json';
import { THEMES } from '../../src/constants/theme.js';
import { SCAN_DURATION_MS } from '../../src/stores/bluetoothStore.js';
import { createFakeHost } from '../support/fakeHost.js';
import { dragKnob, longPressKnob } from '../support/knobGestures.js';
import { createRealEngine } from '../support/realEngine.js';
import { openTab, pressControl, renderApp, setAppState } from '../support/renderApp.js';
import { launchDevice } from '../support/sync/testDevices.js';

const MAPPINGS = [
  { id: 'a', paramPath: 'cutoff', channel: 1, cc: 74 },
  { id: 'b', paramPath: 'resonance', channel: 2, cc: 71 },
];

beforeEach(() => jest.useFakeTimers());

async function openSettings(services) {
  const app = await renderApp({ services });
  openTab('Settings');
  return app;
}

async function relaunchApp(services) {
  await setAppState('background');
  screen.unmount();
  await setAppState('active');
  return renderApp({ services });
}

describe('appearance and playing', () => {
  test('acceptance check 11: the Night theme persists across a relaunch', async () => {
    const { services } = await openSettings();
    await pressControl('Night');

    await relaunchApp({ storage: services.storage });

    const backgroundColor = THEMES.Night.colors.background;
    expect(screen.getByTestId('app-frame')).toHaveStyle({ backgroundColor });
  });

  test('each control changes its setting', async () => {
    const { stores } = await openSettings();

    for (const label of ['88 keys', 'Thai 7-tone', 'Haptics off', 'Keep screen awake off']) {
      await pressControl(label);
    }
    await pressControl('MIDI channel, All');
    await pressControl('Channel 10');

    expect(stores.settings.getState()).toMatchObject({
      keyboardSize: 88,
      tuning: { system: 'Thai 7-tone' },
      isHapticsEnabled: false,
      isKeepAwakeEnabled: false,
      midiChannel: 10,
    });
  });

  test('a custom offset reaches the engine again when a reset is undone', async () => {
    const { engine } = await openSettings();
    await pressControl('Custom');
    await pressControl('Adjust tuning');
    dragKnob('tuning.offsetsCents.4', [0, -20]);

    await pressControl('Reset notes');
    await pressControl('Undo');

    expect(engine.setParam.mock.calls.slice(-3)).toEqual(
      [20, 0, 20].map((cents) => ['tuning.offsetsCents.4', cents])
    );
  });
});

describe('MIDI', () => {
  test('acceptance check 9: long-pressing cutoff and moving CC 74 maps and lists it', async () => {
    const { engine, advanceFrames } = createRealEngine();
    const { midiDevices } = (await renderApp({ services: { engine } })).services;
    const sendCc74 = (value) =>
      act(async () => {
        midiDevices.sendBytes(VIRTUAL_CONTROLLER.id, [0xb0, 74, value]);
        advanceFrames();
      });
    act(() => midiDevices.connectDevice(VIRTUAL_CONTROLLER));

    longPressKnob('cutoff');
    await sendCc74(64);
    await pressControl('Done');
    await sendCc74(0);

    expect(screen.getByLabelText('Cutoff')).toHaveAccessibilityValue({ text: '20.0 Hz' });
    openTab('Settings');
    expect(screen.getByText('CH 1 · CC 74')).toBeOnTheScreen();
  });

  const openMappings = () =>
    openSettings({ storage: createMemoryStorage({ midiMappings: JSON.stringify(MAPPINGS) }) });

  test('a mapping can be deleted', async () => {
    const { engine } = await openMappings();

    await pressControl('Delete Cutoff mapping');

    expect(screen.queryByText('CH 1 · CC 74')).toBeNull();
    expect(engine.setMidiMappings).toHaveBeenLastCalledWith([MAPPINGS[1]]);
  });

  test('Clear all asks first', async () => {
    const { stores } = await openMappings();

    await pressControl('Clear all');
    expect(stores.midi.getState().mappings).toEqual(MAPPINGS);
    await pressControl('Clear 2 mappings');

    expect(screen.getByText('No mappings yet')).toBeOnTheScreen();
  });
});

describe('Bluetooth MIDI', () => {
  test('a keyboard is paired and disconnected from the list', async () => {
    const { services } = await openSettings();
    await pressControl('Scan');

    await pressControl('Pair Stage Keys 49');
    expect(screen.getByText('Connected')).toBeOnTheScreen();
    await pressControl('Disconnect Stage Keys 49');

    expect(services.midiDevices.getDevices()).toEqual([]);
  });

  test('a denied permission leads to the system settings', async () => {
    const { services } = await openSettings();
    const openSystemSettings = jest.spyOn(services.bluetooth, 'openSystemSettings');

    act(() => services.bluetooth.setMode('denied'));
    expect(screen.getByText('Allow Bluetooth in system settings')).toBeOnTheScreen();
    await pressControl('Open settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('a scan that finds nothing says so', async () => {
    const { services } = await openSettings();
    act(() => services.bluetooth.setMode('empty'));

    await pressControl('Scan');
    await act(() => jest.advanceTimersByTimeAsync(SCAN_DURATION_MS));

    expect(screen.getByText('No keyboards found')).toBeOnTheScreen();
  });
});

describe('sync', () => {
  /** The rendered app and `otherDevice` have both synced "My Pad" and "My Lead". */
  async function openSyncedApp() {
    const cloudDirectory = createMemoryDirectory();
    const otherDevice = await launchDevice({ cloudDirectory });
    await otherDevice.savePreset('My Pad', 777);
    await otherDevice.savePreset('My Lead', 888);
    const app = await openSettings({
      syncDirectory: createMemorySyncDirectory({ cloudDirectory }),
    });
    await pressControl('Choose sync folder');
    return { ...app, cloudDirectory, otherDevice };
  }

  async function openUserPresets() {
    openTab('Presets');
    await pressControl(/^User, /);
  }

  test('acceptance check 10: a preset deleted on device A is gone when device B opens', async () => {
    const { services, otherDevice } = await openSyncedApp();

    await otherDevice.deletePreset('My Pad');
    await relaunchApp(services);
    await openUserPresets();

    expect(screen.getByLabelText('My Lead')).toBeOnTheScreen();
    expect(screen.queryByLabelText('My Pad')).toBeNull();
  });

  test('acceptance check 7: with sync on, an imported pack restores both deleted presets', async () => {
    const { services, otherDevice } = await openSyncedApp();
    await openUserPresets();
    await pressControl('Export all');
    for (const name of ['My Pad', 'My Lead']) {
      await pressControl(`Options for ${name}`);
      await pressControl('Delete');
    }
    await otherDevice.bringToForeground();
    expect(otherDevice.getPresets()).toEqual([]);

    services.files.setPickedFiles(services.files.sharedFiles);
    await pressControl('Import');
    await pressControl('Import 2 presets');
    await pressControl('Done');
    await otherDevice.bringToForeground();

    expect(screen.getByLabelText('User, 2 sounds')).toBeOnTheScreen();
    expect(otherDevice.getCutoffsByName()).toEqual({ 'My Pad': 777, 'My Lead': 888 });
  });

  test('an unreachable folder shows "Sync paused" beside the last synced time', async () => {
    const { cloudDirectory } = await openSyncedApp();

    cloudDirectory.isReachable = false;
    await pressControl('Sync now');
    await act(() => jest.advanceTimersByTimeAsync(150000));

    expect(screen.getByText('Sync paused')).toBeOnTheScreen();
    expect(screen.getByText('Last synced 2 minutes ago')).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  async function requestSave(mode) {
    const entitlements = createSimulatedEntitlements({ mode });
    const app = await renderApp({ services: { entitlements } });
    await act(async () => app.stores.presetActions.getState().openSaveDialog());
  }

  test('Save asks for the unlock, and continues after the purchase', async () => {
    await requestSave('locked');
    expect(screen.queryByLabelText('Name')).toBeNull();

    await pressControl('Unlock for $9.99');

    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  test.each([
    ['refusing', /^The store declined the purchase/],
    ['unreachable', /^Can’t reach the store/],
  ])('a store that is %s leaves the sheet open with a message', async (mode, message) => {
    await requestSave(mode);

    await pressControl(/^Unlock( for .*)?$/);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

test('in a host, sync, Bluetooth and the purchase point to the Siang app', async () => {
  await openSettings({
    host: createFakeHost(),
    entitlements: createSimulatedEntitlements({ mode: 'locked' }),
  });

  expect(screen.getAllByText(/^Open the Siang app to/)).toHaveLength(3);
  expect(screen.queryByLabelText(/^(Choose sync folder|Scan|Unlock|Restore purchase)$/)).toBeNull();
});

test('About opens the licence of a library', async () => {
  const [library] = licenses.libraries;
  await openSettings();

  await pressControl('Open-source licences');
  await pressControl(`${library.name}, ${library.license}`);

  expect(screen.getByText(licenses.texts[library.textIndex])).toBeOnTheScreen();
});

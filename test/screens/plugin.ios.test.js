/** The editor over the real host layer. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { createSimulatedEntitlements } from '../../dev/simulatedEntitlements.js';
import { getParameter } from '../../src/domain/parameterValue.js';
import { getProgramPresets } from '../../src/domain/presetLibrary.js';
import { dragGraph } from '../support/knobGestures.js';
import { fireLayout, openTab, pressButton, renderApp } from '../support/renderApp.js';
import { createTestAudioUnit, createTestExtension } from '../support/testHost.js';

jest.useFakeTimers();

const EDITOR_SIZE = { width: 1024, height: 335 };
const CUTOFF = getParameter('cutoff');

async function renderEditor(serviceOverrides) {
  const audioUnit = createTestAudioUnit(createTestExtension(serviceOverrides));
  const { services, setVisible } = audioUnit.connectEditor();
  const { stores } = await renderApp({ services, size: EDITOR_SIZE });
  return { audioUnit, services, setVisible, stores };
}

test('acceptance check 2: a saved edit of Init follows the factory presets in the host', async () => {
  const { audioUnit } = await renderEditor();
  const factoryNames = getProgramPresets([]).map(({ name }) => name);
  fireEvent.press(screen.getByLabelText('Enter Cutoff'));
  fireEvent.changeText(screen.getByLabelText('Value'), '777');
  pressButton('Set');
  openTab('Presets');

  pressButton('Save current');
  fireEvent.changeText(screen.getByLabelText('Name'), 'My Pad');
  pressButton('Save');
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByLabelText('User, 1 sound')).toBeOnTheScreen();
  expect(screen.getByLabelText('My Pad')).toBeSelected();
  expect(audioUnit.getMenuTitles()).toEqual([...factoryNames, 'User: My Pad']);
  audioUnit.selectPreset(0);
  audioUnit.selectPreset(factoryNames.length);
  expect(audioUnit.getParameter(CUTOFF.address)).toBe(777);
});

test("shows the host's tempo, read-only, beside the HOST badge", async () => {
  const { audioUnit } = await renderEditor();

  act(() => audioUnit.advanceFrame({ tempo: 333.3 }));

  expect(screen.getByLabelText('Tempo 333.3, set by the host')).toHaveTextContent(/HOST/);
  expect(screen.queryByLabelText('Tap tempo')).toBeNull();
});

test('keeps the HOST badge and its own tempo in a host that has none', async () => {
  await renderEditor();

  expect(screen.getByText('HOST')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tap tempo')).toBeOnTheScreen();
});

test('turns a knob that the host automates', async () => {
  const { audioUnit } = await renderEditor();

  act(() => audioUnit.advanceFrame({ events: [{ address: CUTOFF.address, value: 500 }] }));

  expect(screen.getByLabelText('Cutoff')).toHaveAccessibilityValue({ text: '500 Hz' });
});

test('reports a drag on a graph as one gesture on each of its parameters', async () => {
  const { services } = await renderEditor();
  const setParameterTouched = jest.spyOn(services.host, 'setParameterTouched');
  openTab('Edit');
  await act(async () => openTab('Filter'));
  fireLayout(screen.getByTestId('graph-canvas'), { width: 340, height: 200 });

  dragGraph('cutoff', { x: 300, y: 80 }, [-50, -10], [-100, -20]);

  expect(setParameterTouched.mock.calls).toEqual([
    ['cutoff', true],
    ['resonance', true],
    ['cutoff', false],
    ['resonance', false],
  ]);
});

test('stops reading the meter while the host hides it', async () => {
  const { services, setVisible } = await renderEditor();
  const getMeter = jest.spyOn(services.engine, 'getMeter');
  act(() => jest.advanceTimersByTime(200));
  expect(getMeter).toHaveBeenCalled();

  await act(async () => setVisible(false));
  getMeter.mockClear();
  act(() => jest.advanceTimersByTime(200));

  expect(getMeter).not.toHaveBeenCalled();
});

test('scales no text, which an extension would draw invisible', async () => {
  await renderEditor();
  fireEvent.press(screen.getByLabelText('Enter Cutoff'));

  const textElements = screen.UNSAFE_root.findAll(({ type }) =>
    ['Text', 'TextInput'].includes(type)
  );

  expect(new Set(textElements.map(({ props }) => props.allowFontScaling))).toEqual(
    new Set([false])
  );
});

test('keeps room for a sheet under a software keyboard that is taller than the editor', async () => {
  await renderEditor();
  fireEvent.press(screen.getByLabelText('Enter Cutoff'));

  act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { height: 400 } }));

  const { paddingBottom } = StyleSheet.flatten(screen.getByTestId('sheet-container').props.style);
  expect(EDITOR_SIZE.height - paddingBottom).toBeGreaterThan(240);
});

test('hides a confirmation that would cover an open sheet', async () => {
  const { stores } = await renderEditor();
  act(() => stores.notice.getState().showNotice({ message: 'Saved' }));

  fireEvent.press(screen.getByLabelText('Enter Cutoff'));

  expect(screen.queryByText('Saved', { includeHiddenElements: true })).toBeNull();
});

test('says where to unlock when Save is locked', async () => {
  await renderEditor({ entitlements: createSimulatedEntitlements({ mode: 'locked' }) });
  openTab('Presets');

  await act(async () => pressButton('Save current'));

  expect(screen.getByText(/^Open the Siang app to unlock saving/)).toBeOnTheScreen();
});

import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent, requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import '../../index.js';
import { TOUCH_SOURCE_ID } from '../../src/constants/noteSources.js';
import { KEY_CODES } from '../../src/services/computerKeyboard.js';
import { STANDALONE_INSTANCE_ID } from '../../src/services/nativeBinding.js';
import { createKeyboardFingers } from '../support/keyboardGestures.js';
import { openTab, PHONE_PORTRAIT, pressButton, resizeApp } from '../support/renderApp.js';

jest.useFakeTimers();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

jest.mock('expo', () => jest.requireActual('../support/native/expoMock.js').createExpoMock());

const [[Root]] = registerRootComponent.mock.calls;
const { AudioOutput, ComputerKeyboard, SynthEngine } = Object.fromEntries(
  ['AudioOutput', 'ComputerKeyboard', 'SynthEngine'].map((name) => [
    name,
    requireOptionalNativeModule(name),
  ])
);

beforeEach(async () => {
  jest.clearAllMocks();
  render(<Root />);
  await screen.findByTestId('app-frame', {}, { timeout: 10000 });
  await resizeApp(PHONE_PORTRAIT);
});

test('starts the native audio output', () => {
  expect(AudioOutput.start).toHaveBeenCalledTimes(1);
});

test('loads a patch into the native engine', () => {
  expect(SynthEngine.loadPatch).toHaveBeenCalledWith(
    STANDALONE_INSTANCE_ID,
    expect.any(Float32Array)
  );
});

test('plays a touched key on the native engine', async () => {
  await createKeyboardFingers().press(1, 'C4');

  expect(SynthEngine.sendNote).toHaveBeenCalledWith(
    STANDALONE_INSTANCE_ID,
    TOUCH_SOURCE_ID,
    60,
    expect.any(Number)
  );
});

test('plays a hardware key on the native engine', () => {
  act(() =>
    ComputerKeyboard.emit('onKeyChange', { keyCode: KEY_CODES.KeyA[Platform.OS], isDown: true })
  );

  expect(SynthEngine.sendNote).toHaveBeenCalledTimes(1);
});

test('starts locked on iOS and unlocked on Android, where the app is sold up front', async () => {
  openTab('Presets');

  await act(async () => pressButton('Save current'));

  const title = Platform.select({ ios: 'Unlock Siang', android: 'Save sound' });
  expect(screen.getByText(title)).toBeOnTheScreen();
});

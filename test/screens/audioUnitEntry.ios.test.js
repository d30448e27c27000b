import { render, screen } from '@testing-library/react-native';
import { registerRootComponent, requireNativeModule } from 'expo';

import '../../audio-unit/index.js';
import { TOUCH_SOURCE_ID } from '../../src/constants/noteSources.js';
import { createKeyboardFingers } from '../support/keyboardGestures.js';
import { resizeApp } from '../support/renderApp.js';

jest.useFakeTimers();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

jest.mock('expo', () => jest.requireActual('../support/native/expoMock.js').createExpoMock());

const INSTANCE_ID = 7;

const [[Editor]] = registerRootComponent.mock.calls;
const PluginHost = requireNativeModule('PluginHost');
const SynthEngine = requireNativeModule('SynthEngine');

beforeEach(async () => {
  jest.clearAllMocks();
  PluginHost.results.copyState.mockReturnValue('siang-state 1\npreset 1\nname Song Pad\n');
  render(<Editor instanceId={INSTANCE_ID} />);
  await screen.findByTestId('app-frame', {}, { timeout: 10000 });
  await resizeApp({ width: 1024, height: 335 });
});

test('shows the preset of its own audio unit, and loads none into it', () => {
  expect(PluginHost.copyState).toHaveBeenCalledWith(INSTANCE_ID);
  expect(screen.getByLabelText(/^Current preset: Song Pad/)).toBeOnTheScreen();
  expect(SynthEngine.loadPatch).not.toHaveBeenCalled();
});

test('plays a touched key on the engine of its own audio unit', async () => {
  await createKeyboardFingers().press(1, 'C1');

  expect(SynthEngine.sendNote).toHaveBeenCalledWith(
    INSTANCE_ID,
    TOUCH_SOURCE_ID,
    24,
    expect.any(Number)
  );
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../App.js';
import * as storesModule from '../../src/stores/createStores.js';
import { createTestServices } from './createTestServices.js';

export const PHONE_PORTRAIT = { width: 390, height: 844 };
export const PHONE_LANDSCAPE = { width: 844, height: 390 };
export const TABLET = { width: 1180, height: 820 };

export function fireLayout(element, size) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
}

export async function resizeApp(size) {
  fireLayout(screen.getByTestId('app-frame'), size);
  // The navigator finishes mounting in a microtask.
  await act(async () => {});
}

/** Renders the whole app at `size`. `services` replaces some of the test services. */
export async function renderApp({ services: serviceOverrides, size = PHONE_PORTRAIT } = {}) {
  const services = createTestServices(serviceOverrides);
  const createStores = jest.spyOn(storesModule, 'createStores');
  render(<App services={services} />);
  const stores = createStores.mock.results[0].value;
  createStores.mockRestore();

  await screen.findByTestId('app-frame', {}, { timeout: 10000, interval: 1 });
  await resizeApp(size);
  return { services, stores, engine: services.engine };
}

/** Notifies the AppState listeners added during this test. */
export function setAppState(appState) {
  AppState.currentState = appState;
  return act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState));
  });
}

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Presses the topmost control with this accessibility label, and waits for what it starts. */
export async function pressControl(label) {
  const control = screen.getAllByLabelText(label).at(-1);
  await act(async () => fireEvent.press(control));
}

export function openTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
}

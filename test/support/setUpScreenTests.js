import { format } from 'node:util';
import { cleanup } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

setUpTests();

const consoleMessages = [];

// A test that expects a message gives `console.error` its own mock implementation.
beforeEach(() => {
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...values) => {
      consoleMessages.push(new Error(`console.${level}: ${format(...values)}`));
    });
  }
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
});

afterEach(() => {
  cleanup();
  const [firstMessage] = consoleMessages.splice(0);
  if (firstMessage) {
    throw firstMessage;
  }
});

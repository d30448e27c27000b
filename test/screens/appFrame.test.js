import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.js';

test('opens on Play', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Play' })).toBeSelected();
});

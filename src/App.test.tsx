import { screen } from '@testing-library/react-native';

import { getCurrentRouteName, pressControl, renderApp } from '../test/support/renderApp';

test('opens on Home when onboarding is complete', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('opens the Log tab when its button is pressed', async () => {
  await renderApp();

  await pressControl('tab', 'Log');

  expect(getCurrentRouteName()).toBe('Log');
});

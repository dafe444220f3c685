import { screen } from 'expo-router/testing-library';

import { renderApp } from '../helpers/render-app';

describe('startup', () => {
  test('shows a way back from an unknown route', async () => {
    await renderApp({ url: '/unknown' });

    expect(screen.getByRole('button', { name: 'Go to my spots' })).toBeOnTheScreen();
  });
});

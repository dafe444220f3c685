import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, renderApp } from '../helpers/render-app';

const FIRST_RUN_SETTINGS = { tutorialDone: false, disclaimerAccepted: false };

describe('a link that launches the app', () => {
  test.each([
    '/spot/deleted',
    '/activity/deleted',
    '/business/deleted',
    '/checklist/deleted',
    '/feed-source/deleted',
    '/session/edit/deleted',
    '/log/deleted',
    '/log/compare?firstId=deleted&secondId=deleted',
    '/more/checklists/deleted',
  ])('shows the not-found screen for %s', async (url) => {
    await renderApp({ url });

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });

  test('links to Spots from an unknown route', async () => {
    await renderApp({ url: '/unknown' });

    expect(screen.getByRole('button', { name: 'Go to my spots' })).toBeOnTheScreen();
  });

  test('opens Spots when its form is cancelled', async () => {
    await renderApp({ url: '/spot/new' });

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    await advanceTime(0);

    expect(screen).toHavePathname('/');
  });

  test.each(['/forecast', '/spot/new', '/more/data', '/unknown'])(
    'shows the tutorial instead of %s before the disclaimer is accepted',
    async (url) => {
      await renderApp({ url, settings: FIRST_RUN_SETTINGS });

      expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
    },
  );
});

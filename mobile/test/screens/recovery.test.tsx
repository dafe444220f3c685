import * as expoFont from 'expo-font';
import { fireEvent, screen } from 'expo-router/testing-library';
import { hideAsync } from 'expo-splash-screen';

import { createMemoryLogger } from '../fakes/memory-logger';
import { buildBusiness } from '../helpers/builders';
import { advanceTime, renderApp } from '../helpers/render-app';

jest.mock('expo-splash-screen');
jest.mock('expo-font', () => ({ __esModule: true, ...jest.requireActual('expo-font') }));

const TITLE = 'Something went wrong';

function throwError(): never {
  throw new Error('Injected render error');
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => {});
  jest.mocked(hideAsync).mockClear();
});

describe('a render error in a screen', () => {
  test('is replaced by the recovery screen', async () => {
    await renderApp({ url: '/spot/new', services: { MapView: throwError } });

    expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
  });

  test('is retried by Retry', async () => {
    const MapView = jest.fn<null, []>(throwError);
    await renderApp({ url: '/spot/new', services: { MapView } });
    MapView.mockReturnValue(null);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await advanceTime(0);

    expect(screen.getByLabelText('Latitude')).toBeOnTheScreen();
  });

  test('keeps the Back button', async () => {
    await renderApp({ url: '/spot/new', services: { MapView: throwError } });

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    await advanceTime(0);

    expect(screen).toHavePathname('/');
  });

  test('keeps the tab bar when the screen is in a tab', async () => {
    await renderApp({
      url: '/more/businesses',
      businesses: [buildBusiness()],
      services: { MapView: throwError },
    });

    expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
    expect(screen.getByLabelText('Forecast')).toBeOnTheScreen();
  });
});

describe('an error in a provider', () => {
  test('shows the recovery screen in the language setting', async () => {
    await renderApp({
      settings: { language: 'fr' },
      services: { setSystemAppearance: throwError },
    });

    expect(screen.getByRole('heading', { name: 'Un problème est survenu' })).toBeOnTheScreen();
  });

  test('hides the splash screen when startup itself failed', async () => {
    const useFonts = jest.spyOn(expoFont, 'useFonts').mockImplementation(throwError);

    await renderApp();
    useFonts.mockRestore();

    expect(hideAsync).toHaveBeenCalled();
  });

  test('restarts the app on Retry', async () => {
    const setSystemAppearance = jest.fn<void, []>(throwError);
    await renderApp({ services: { setSystemAppearance } });
    setSystemAppearance.mockReset();

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await advanceTime(0);

    expect(await screen.findByText('Add your first spot')).toBeOnTheScreen();
  });
});

test.each([
  ['a screen', { MapView: throwError }],
  ['a provider', { setSystemAppearance: throwError }],
])('an error in %s is logged', async (_description, services) => {
  const logger = createMemoryLogger();
  await renderApp({ url: '/spot/new', services: { ...services, logger } });

  expect(logger.entries).toContainEqual({
    operation: 'Render',
    error: new Error('Injected render error'),
  });
});

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Carousel } from 'react-native-reanimated-carousel';

import { settingsCollection } from '@/stores/collections';

import { pressControl } from '../helpers/press-control';
import { renderApp } from '../helpers/render-app';

const FIRST_RUN_OPTIONS = { settings: { tutorialDone: false, disclaimerAccepted: false } };
const ACCEPT_LABEL = 'I understand and accept';

describe('first run', () => {
  test('opens on the first card', async () => {
    await renderApp(FIRST_RUN_OPTIONS);
    expect(screen.getByRole('heading', { name: 'Know when to go' })).toBeOnTheScreen();
  });

  test('reaches the disclaimer after four presses of Next', async () => {
    await renderApp(FIRST_RUN_OPTIONS);
    for (const cardNumber of [1, 2, 3, 4]) {
      expect(screen.getByLabelText(`Card ${cardNumber} of 5`)).toBeOnTheScreen();
      await pressControl('button', 'Next');
    }
    expect(screen.getByRole('checkbox', { name: ACCEPT_LABEL })).not.toBeChecked();
  });

  test('Skip does not bypass the disclaimer', async () => {
    await renderApp(FIRST_RUN_OPTIONS);
    await pressControl('button', 'Skip');
    await pressControl('button', 'Get started');
    expect(screen).toHavePathname('/first-run');
  });

  test('a swipe to the last card does not accept the disclaimer', async () => {
    await renderApp(FIRST_RUN_OPTIONS);
    fireEvent(screen.UNSAFE_getByType(Carousel), 'snapToItem', 4);
    expect(screen.getByRole('button', { name: 'Get started' })).toBeDisabled();
  });

  test('has an empty navigation history', async () => {
    await renderApp(FIRST_RUN_OPTIONS);
    expect(router.canGoBack()).toBe(false);
  });

  test('a link does not bypass the disclaimer', async () => {
    await renderApp(FIRST_RUN_OPTIONS);
    act(() => router.push('/activity/kitesurf'));
    expect(screen).toHavePathname('/first-run');
  });

  test('accepting stores both flags and opens Spots', async () => {
    await renderApp(FIRST_RUN_OPTIONS);
    await pressControl('button', 'Skip');
    await pressControl('checkbox', ACCEPT_LABEL);
    await pressControl('button', 'Get started');
    expect(settingsCollection.getValue()).toMatchObject({
      tutorialDone: true,
      disclaimerAccepted: true,
    });
    expect(screen).toHavePathname('/');
  });
});

test('a replay returns to More without asking for acceptance again', async () => {
  await renderApp({ url: '/more' });
  await pressControl('button', 'Tutorial');
  await pressControl('button', 'Skip');
  await pressControl('button', 'Done');
  expect(screen).toHavePathname('/more');
});

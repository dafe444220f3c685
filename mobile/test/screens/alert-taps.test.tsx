import { act, screen } from 'expo-router/testing-library';

import { HOUR_MS } from '@/domain/time';

import { createMemoryNotifications } from '../fakes/memory-notifications';
import { buildSpot, TEST_NOW } from '../helpers/builders';
import { advanceTime, renderApp } from '../helpers/render-app';

const SPOT = buildSpot();
const TARGET = {
  spotId: SPOT.id,
  activityId: 'kitesurf',
  start: TEST_NOW + 24 * HOUR_MS,
  end: TEST_NOW + 27 * HOUR_MS,
};

test.each(['before', 'after'])('a tap %s the launch opens its window', async (order) => {
  const notifications = createMemoryNotifications();
  if (order === 'before') notifications.tap(TARGET);
  await renderApp({ spots: [SPOT], services: { notifications } });
  if (order === 'after') act(() => notifications.tap(TARGET));
  await advanceTime(100);
  expect(screen).toHavePathname('/forecast');
  expect(await screen.findByRole('heading', { name: /^Wed 17 · / })).toBeOnTheScreen();
});

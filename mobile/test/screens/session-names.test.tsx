import { act, screen } from 'expo-router/testing-library';

import { deleteActivity } from '@/stores/activities';
import { encodeSession } from '@/stores/session-format';
import { deleteSpot } from '@/stores/spots';

import { createMemoryStorage } from '../fakes/memory-storage';
import { buildActivity, buildSpot } from '../helpers/builders';
import { advanceTime, renderApp } from '../helpers/render-app';
import { buildSession } from '../helpers/session-builders';

const SESSION = buildSession();

test.each([
  ['spot', () => deleteSpot(SESSION.spotId), 'Le Fort'],
  ['activity', () => deleteActivity(SESSION.activityId), 'Big air'],
])('a session keeps the last name of a deleted %s', async (_kind, deleteRecord, expectedName) => {
  const storage = createMemoryStorage();
  await storage.multiSet([encodeSession(SESSION)]);
  await renderApp({
    url: '/log',
    spots: [buildSpot({ name: 'Le Fort' })],
    activities: [buildActivity({ id: SESSION.activityId, name: 'Big air' })],
    services: { storage },
  });
  await advanceTime(10);
  await act(async () => deleteRecord());
  await advanceTime(10);
  expect(screen.getByTestId('session-row')).toHaveAccessibleName(new RegExp(expectedName));
  const [key] = encodeSession(SESSION);
  expect(await storage.multiGet([key])).toEqual([[key, expect.stringContaining(expectedName)]]);
});

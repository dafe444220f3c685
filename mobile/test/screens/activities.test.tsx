import { fireEvent, screen } from 'expo-router/testing-library';

import { MAX_ACTIVITY_COUNT } from '@/domain/activity';
import { activityCollection, spotCollection } from '@/stores/collections';

import { buildActivity, buildSpot } from '../helpers/builders';
import { pressControl } from '../helpers/press-control';
import { renderApp } from '../helpers/render-app';

const url = '/more/activities';

function buildActivities(count: number) {
  return Array.from({ length: count }, (_, index) => buildActivity({ id: `activity-${index}` }));
}

async function addActivity(name: string): Promise<void> {
  await pressControl('button', 'Add an activity');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressControl('button', 'Save conditions');
}

test('summarises each activity', async () => {
  await renderApp({ url });
  expect(screen.getByText('0–15 kt · swell 0.6–1.8 m · 6 s or more')).toBeOnTheScreen();
  expect(screen.getByText('0–22 kt · any swell')).toBeOnTheScreen();
});

test('says that the default values are not safety limits', async () => {
  await renderApp({ url });
  expect(screen.getByText(/not safety limits/)).toBeOnTheScreen();
});

test('lists an added activity', async () => {
  await renderApp({ url });
  await addActivity(' Big air ');
  expect(screen.getByRole('button', { name: /^Big air, 15–25/ })).toBeOnTheScreen();
});

test('rejects a new activity without a name', async () => {
  await renderApp({ url });
  await addActivity('');
  expect(screen.getByText('Give this activity a name.')).toBeOnTheScreen();
  expect(activityCollection.getValue()).toHaveLength(8);
});

test('accepts the last activity within the limit', async () => {
  await renderApp({ url, activities: buildActivities(MAX_ACTIVITY_COUNT - 1) });
  await addActivity('Foil');
  expect(activityCollection.getValue()).toHaveLength(MAX_ACTIVITY_COUNT);
});

test('explains the limit instead of opening the form', async () => {
  await renderApp({ url, activities: buildActivities(MAX_ACTIVITY_COUNT) });
  await pressControl('button', 'Add an activity');
  expect(screen.getByText(/up to 30 activities/)).toBeOnTheScreen();
});

describe('a confirmed deletion', () => {
  beforeEach(async () => {
    await renderApp({ url, activities: [buildActivity()], spots: [buildSpot()] });
    await pressControl('button', /^Kitesurf/);
    await pressControl('button', 'Delete activity');
    await pressControl('button', 'Delete');
  });

  test('removes the activity from the list', () => {
    expect(screen.getByText('No activities')).toBeOnTheScreen();
  });

  test('removes the activity from spots', () => {
    expect(spotCollection.getValue()[0]?.activityIds).toEqual([]);
  });
});

test('deletes nothing before the confirmation', async () => {
  await renderApp({ url: '/activity/kitesurf' });
  await pressControl('button', 'Delete activity');
  expect(screen.getByText('Delete Kitesurf?')).toBeOnTheScreen();
  expect(activityCollection.getValue()).toHaveLength(8);
});

import { screen } from 'expo-router/testing-library';

import { spotCollection } from '@/stores/collections';

import { buildActivity, buildSpot } from '../helpers/builders';
import { enterText } from '../helpers/enter-text';
import { pressControl } from '../helpers/press-control';
import { renderApp } from '../helpers/render-app';

const activities = [buildActivity()];
const spots = [
  buildSpot({ id: 'a', name: 'Gâvres', order: 0, activityIds: ['kitesurf'] }),
  buildSpot({ id: 'b', name: 'Kerhillio', order: 1, activityIds: [] }),
];

function listActivityCounts(): number[] {
  return spotCollection.getValue().map((spot) => spot.activityIds.length);
}

async function saveNewActivity(openLabel: string): Promise<void> {
  await pressControl('button', openLabel);
  await enterText('Name', 'Big air');
  await pressControl('button', 'Save conditions');
}

describe('a saved new activity', () => {
  beforeEach(async () => {
    await renderApp({ url: '/more/activities', activities, spots });
    await saveNewActivity('Add an activity');
  });

  test('is added to the ticked spot', async () => {
    await pressControl('checkbox', 'Kerhillio');
    await pressControl('button', 'Save spots');
    expect(listActivityCounts()).toEqual([1, 1]);
    expect(screen).toHavePathname('/more/activities');
  });

  test('is added to all spots at once', async () => {
    await pressControl('checkbox', 'All spots');
    await pressControl('button', 'Save spots');
    expect(listActivityCounts()).toEqual([2, 1]);
  });

  test('is listed as on no spot when the offer is cancelled', async () => {
    await pressControl('button', 'Cancel');
    expect(screen.getByRole('button', { name: /^Big air.*On no spot$/s })).toBeOnTheScreen();
  });
});

describe('the spots of an existing activity', () => {
  beforeEach(async () => {
    await renderApp({ url: '/activity/kitesurf', activities, spots });
    await pressControl('button', 'Spots, On 1 spot');
    await pressControl('checkbox', 'Gâvres');
  });

  test('are changed from its editor', async () => {
    await pressControl('button', 'Save spots');
    expect(screen.getByRole('button', { name: 'Spots, On no spot' })).toBeOnTheScreen();
  });

  test('warn when a spot loses its last activity', () => {
    expect(screen.getByText('This spot will have no activity.')).toBeOnTheScreen();
  });

  test('ask before an edit is discarded', async () => {
    await pressControl('button', 'Cancel');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test.each(['/spot/a', '/spot/new'])('an activity created from %s is ticked there', async (url) => {
  await renderApp({ url, activities, spots });
  await saveNewActivity('New activity');
  expect(screen).toHavePathname(url);
  expect(screen.getByRole('checkbox', { name: 'Big air' })).toBeChecked();
});

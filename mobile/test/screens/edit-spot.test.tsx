import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { getForecastKeyPrefix } from '@/queries/forecast-resources';
import { spotCollection } from '@/stores/collections';

import { buildSpot } from '../helpers/builders';
import { enterText } from '../helpers/enter-text';
import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp } from '../helpers/render-app';

const spot = buildSpot({ lat: 47.123456789, lon: -3.987654321, orientationDeg: 0 });

/** Opens the form from Spots, which has by then cached the spot's forecast. */
async function openForm() {
  const app = await renderApp({ spots: [spot] });
  await advanceTime(1000);
  await act(async () => router.push(`/spot/${spot.id}`));

  async function hasCachedForecast(): Promise<boolean> {
    await advanceTime(1000);
    const keys = await app.services.storage.getAllKeys();
    return keys.some((key) => key.includes(getForecastKeyPrefix(spot)));
  }
  return { app, hasCachedForecast };
}

test('changes only the name when only the name is edited', async () => {
  await openForm();
  await enterText('Name', 'Le Fort');
  await pressControl('button', 'Save spot');
  expect(spotCollection.getValue()).toEqual([{ ...spot, name: 'Le Fort' }]);
});

test('keeps the stored longitude when only the latitude is edited', async () => {
  await openForm();
  await enterText('Latitude', '47.125');
  await pressControl('button', 'Save spot');
  expect(spotCollection.getValue()).toEqual([{ ...spot, lat: 47.125 }]);
});

test('does not warn that the spot is near itself', async () => {
  await openForm();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(spot.name);
  expect(screen.queryByText(/from your spot/)).toBeNull();
});

test('keeps the cache of a spot that has not moved', async () => {
  const { hasCachedForecast } = await openForm();
  await pressControl('button', 'Save spot');
  expect(await hasCachedForecast()).toBe(true);
});

test('evicts the cached forecast of a moved spot', async () => {
  const { hasCachedForecast } = await openForm();
  await enterText('Latitude', '48');
  await pressControl('button', 'Save spot');
  expect(await hasCachedForecast()).toBe(false);
});

test('keeps the spot until its deletion is confirmed', async () => {
  await openForm();
  await pressControl('button', 'Delete spot');
  expect(screen.getByText('Delete Penthièvre?')).toBeOnTheScreen();
  expect(spotCollection.getValue()).toEqual([spot]);
});

describe('a confirmed deletion', () => {
  async function deleteSpot() {
    const form = await openForm();
    await pressControl('button', 'Delete spot');
    await pressControl('button', 'Delete');
    return form;
  }

  test('removes the spot and returns to Spots', async () => {
    const { app } = await deleteSpot();
    expect(spotCollection.getValue()).toEqual([]);
    expect(app.getPathname()).toBe('/');
  });

  test('evicts the cached forecast', async () => {
    const { hasCachedForecast } = await deleteSpot();
    expect(await hasCachedForecast()).toBe(false);
  });
});

test('shows Not found for an unknown id', async () => {
  await renderApp({ url: '/spot/unknown', spots: [spot] });
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

import { screen } from 'expo-router/testing-library';

import { getLevelLimits } from '@/domain/levels';
import { MAX_SPOT_COUNT } from '@/domain/spot';
import { activityCollection } from '@/stores/collections';

import { buildActivity, buildSpot } from '../helpers/builders';
import { enterText } from '../helpers/enter-text';
import { pressControl } from '../helpers/press-control';
import { renderApp } from '../helpers/render-app';
import { fillRequiredFields, saveSpot } from '../helpers/spot-form';

const url = '/spot/new';

test('stores the spot and returns to Spots', async () => {
  const app = await renderApp({ url });
  await fillRequiredFields();
  expect(await saveSpot()).toMatchObject({
    name: 'Conleau',
    lat: 47.65,
    lon: -2.76,
    activityIds: ['kitesurf'],
    orientationDeg: null,
    isFlatWater: false,
  });
  expect(app.getPathname()).toBe('/');
});

test('stores a spot at longitude 0', async () => {
  await renderApp({ url });
  await fillRequiredFields();
  await enterText('Longitude', '0');
  expect((await saveSpot())?.lon).toBe(0);
});

test('names each missing field and stores nothing', async () => {
  await renderApp({ url });
  await pressControl('checkbox', 'Kitesurf');
  expect(await saveSpot()).toBeUndefined();
  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Enter a latitude, or tap the map.',
    'Enter a longitude, or tap the map.',
    'Give this spot a name.',
    'Choose at least one activity.',
  ]);
});

test('rejects a name of 41 characters', async () => {
  await renderApp({ url });
  await fillRequiredFields();
  await enterText('Name', 'a'.repeat(41));
  expect(await saveSpot()).toBeUndefined();
  expect(screen.getByText('Shorten the name to 40 characters or fewer.')).toBeOnTheScreen();
});

test('counts the name in code points', async () => {
  await renderApp({ url });
  await fillRequiredFields();
  await enterText('Name', '🌊'.repeat(40));
  expect((await saveSpot())?.name).toBe('🌊'.repeat(40));
});

test('preselects the activities of the last added spot', async () => {
  const spots = [
    buildSpot({ id: 'newer', activityIds: ['surf', 'sup'], createdAt: '2026-02-01T00:00:00.000Z' }),
    buildSpot({ id: 'older', order: 1 }),
  ];
  await renderApp({ url, spots });
  await fillRequiredFields();
  expect((await saveSpot())?.activityIds).toEqual(['surf', 'sup']);
});

test('warns of a spot within 200 m and still saves', async () => {
  await renderApp({ url, spots: [buildSpot({ lat: 47.6511, lon: -2.76 })] });
  await fillRequiredFields();
  expect(screen.getByText(/120\sm from your spot Penthièvre/)).toBeOnTheScreen();
  expect((await saveSpot())?.name).toBe('Conleau');
});

test('stores the flat-water switch', async () => {
  await renderApp({ url });
  await fillRequiredFields();
  await pressControl('switch', 'Flat water');
  expect((await saveSpot())?.isFlatWater).toBe(true);
});

test('states the limit instead of the form when the list is full', async () => {
  const spots = Array.from({ length: MAX_SPOT_COUNT }, (_, index) => buildSpot({ id: `${index}` }));
  await renderApp({ url, spots });
  expect(screen.getByText(/keeps up to 100 spots/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

describe('the level', () => {
  const beginnerLimits = getLevelLimits('kitesurf', 'beginner');

  test('is asked with the first spot, with Intermediate selected', async () => {
    await renderApp({ url });
    expect(screen.getByRole('radio', { name: 'Intermediate' })).toBeChecked();
  });

  test('is not asked with a later spot', async () => {
    await renderApp({ url, spots: [buildSpot()] });
    expect(screen.queryByRole('radio', { name: 'Intermediate' })).toBeNull();
  });

  test('sets the limits of the activities', async () => {
    await renderApp({ url });
    await fillRequiredFields();
    await pressControl('radio', 'Beginner');
    await saveSpot();
    expect(activityCollection.getValue()[0]).toMatchObject(beginnerLimits);
  });

  test('does not raise lowered limits when it is left as preselected', async () => {
    await renderApp({ url, activities: [buildActivity(beginnerLimits)] });
    await fillRequiredFields();
    await saveSpot();
    expect(activityCollection.getValue()[0]).toMatchObject(beginnerLimits);
  });
});

import { screen } from 'expo-router/testing-library';

import { DEFAULT_POSITION_SETTINGS } from '@/domain/position-settings';

import { buildSpot } from '../helpers/builders';
import { enterText, typeText } from '../helpers/enter-text';
import { pressControl } from '../helpers/press-control';
import { renderApp } from '../helpers/render-app';
import { saveSpot } from '../helpers/spot-form';

const spot = buildSpot({
  lat: 47.837,
  lon: 4.349,
  orientationDeg: 0,
  isFlatWater: true,
  tideSource: 'model',
  tideShiftMinutes: 30,
  isOffshoreSafe: true,
  note: 'Rocks at low water',
});

describe('a stored spot', () => {
  beforeEach(() => renderApp({ url: `/spot/${spot.id}`, spots: [spot] }));

  test('loses only the settings of its old position when the longitude is corrected', async () => {
    await pressControl('button', 'Switch between east and west');
    expect(await saveSpot()).toEqual({ ...spot, ...DEFAULT_POSITION_SETTINGS, lon: -4.349 });
  });

  test('names the cleared settings', async () => {
    await enterText('Longitude', '-4.349');
    expect(
      screen.getByText(/: shore orientation, flat water, tide gauge, tide shift, “Offshore wind/),
    ).toBeOnTheScreen();
  });

  test('loses nothing when a coordinate typed digit by digit ends within 1 km', async () => {
    await typeText('Latitude', '47.845');
    expect(screen.queryByText(/The pin moved/)).toBeNull();
    expect(await saveSpot()).toEqual({ ...spot, lat: 47.845 });
  });

  test('adds up short moves, also across a changed setting', async () => {
    await enterText('Latitude', '47.843');
    await pressControl('switch', 'Flat water');
    await enterText('Latitude', '47.849');
    expect(await saveSpot()).toMatchObject(DEFAULT_POSITION_SETTINGS);
  });

  test('keeps a setting chosen at the new position', async () => {
    await enterText('Longitude', '-4.349');
    await pressControl('switch', 'Flat water');
    expect(await saveSpot()).toMatchObject({ ...DEFAULT_POSITION_SETTINGS, isFlatWater: true });
  });
});

describe('a new spot', () => {
  beforeEach(async () => {
    await renderApp({ url: '/spot/new' });
    await enterText('Name', 'La Torche');
  });

  test('loses flat water when its pin moves', async () => {
    await enterText('Latitude', '47.837, 4.349');
    await pressControl('switch', 'Flat water');
    await enterText('Longitude', '-4.349');
    expect((await saveSpot())?.isFlatWater).toBe(false);
  });

  test('keeps flat water that was chosen before any position', async () => {
    await pressControl('switch', 'Flat water');
    await typeText('Latitude', '47.837');
    await typeText('Longitude', '4.349');
    expect((await saveSpot())?.isFlatWater).toBe(true);
  });
});

import { screen } from 'expo-router/testing-library';

import type { Spot } from '@/domain/spot';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { buildSpot } from '../helpers/builders';
import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp } from '../helpers/render-app';
import { saveSpot } from '../helpers/spot-form';

const ETANG_DE_BERRE = { lat: 43.433, lon: 5.165 };
/** The shoreline lacks this lagoon, and has the sea 700 m to the south. */
const ETANG_DE_L_OR = { lat: 43.562, lon: 4.03 };
const LYON = { lat: 45.76, lon: 4.84, isFlatWater: true };
const TORBOLE = { lat: 45.8705, lon: 10.8725, isFlatWater: true };
const NOTICE = /so offshore wind is unknown\.$/;

async function renderSpot(overrides: Partial<Spot>, dirDeg = 180, url = '/') {
  await renderApp({
    url,
    spots: [buildSpot({ orientationDeg: null, ...overrides })],
    services: { forecast: createConstantForecastProvider({ dirDeg }) },
  });
  await advanceTime(100);
}

test.each([
  ['the Étang de Berre', 135, 'No data', ETANG_DE_BERRE],
  ['the Étang de l’Or', 170, 'No data', ETANG_DE_L_OR],
  ['the Étang de Berre as flat water', 135, 'No data', { ...ETANG_DE_BERRE, isFlatWater: true }],
  ['Torbole', 0, 'No', TORBOLE],
])('at %s, offshore wind from %d° is %s', async (_, dirDeg, level, spot) => {
  await renderSpot(spot, dirDeg);
  expect(screen.getByText(`Kitesurf · ${level}`)).toBeOnTheScreen();
});

test('onshore wind is Go at Torbole, with no notice', async () => {
  await renderSpot(TORBOLE, 200);
  expect(screen.getByText('Kitesurf · Go')).toBeOnTheScreen();
  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('flat water far from the sea is Go, with no notice', async () => {
  await renderSpot(LYON);
  expect(screen.getByText('Kitesurf · Go')).toBeOnTheScreen();
  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('wind from a distant sea is not called onshore', async () => {
  await renderSpot(ETANG_DE_L_OR, 170);
  expect(screen.queryByText(/onshore/i)).toBeNull();
});

test('Forecast says that offshore wind is unknown', async () => {
  await renderSpot(ETANG_DE_BERRE, 135, '/forecast');
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test.each([{ isOffshoreSafe: true }, { orientationDeg: 180 }, { activityIds: ['hiking'] }])(
  'a spot with %j is Go, with no notice',
  async (overrides) => {
    await renderSpot({ ...ETANG_DE_BERRE, ...overrides });
    expect(screen.getByText(/ · Go/)).toBeOnTheScreen();
    expect(screen.queryByText(NOTICE)).toBeNull();
  },
);

test('the notice marks offshore wind as safe after a confirmation', async () => {
  await renderSpot(ETANG_DE_BERRE);
  await pressControl('button', 'Mark as safe');
  await pressControl('button', 'Turn off the safety stop');
  expect(await screen.findByText('Kitesurf · Go')).toBeOnTheScreen();
});

test('a cancelled confirmation keeps the offshore stop', async () => {
  await renderSpot(ETANG_DE_BERRE);
  await pressControl('button', 'Mark as safe');
  await pressControl('button', 'Cancel');
  expect(screen.getByText('Kitesurf · No data')).toBeOnTheScreen();
});

test('the notice does not offer to mark offshore wind as safe near the open sea', async () => {
  await renderSpot(ETANG_DE_L_OR);
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  expect(screen.queryByText('Mark as safe')).toBeNull();
});

test('the notice opens the orientation dial in one tap', async () => {
  await renderSpot(ETANG_DE_BERRE);
  await pressControl('button', 'Set the orientation');
  expect(await screen.findByRole('adjustable')).toBeOnTheScreen();
});

test('a pin that the form moves to the shore has a verdict', async () => {
  await renderSpot(ETANG_DE_L_OR);
  await pressControl('button', 'Set the orientation');
  await advanceTime(100);
  await pressControl('button', 'Move the pin there');
  await saveSpot();
  expect(await screen.findByText('Kitesurf · Go')).toBeOnTheScreen();
});

import { fireEvent, screen, within } from 'expo-router/testing-library';

import { createTideRule } from '@/domain/tides/tide-rule';
import { HOUR_MS } from '@/domain/time';
import { useForecastSelection } from '@/stores/forecast-selection';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { buildBeacon } from '../helpers/beacon-builders';
import { buildSpot, TEST_NOW } from '../helpers/builders';
import { createOneWindowProvider } from '../helpers/planner-forecast';
import { advanceTime, renderApp } from '../helpers/render-app';

test.each([
  [[0, 1, 2], 'Go'],
  [[0], 'Go until 13:00'],
  [[0, 2], 'Go until 13:00'],
  [[1], 'Go 13:00–14:00'],
  [[1, 2], 'Go from 13:00'],
])('with Go at the hour offsets %j, the chip says %s', async (hourOffsets, expected) => {
  const getOverrides = (time: number) =>
    hourOffsets.includes((time - TEST_NOW) / HOUR_MS) ? { windKt: 20 } : undefined;
  const forecast = createConstantForecastProvider({ windKt: 5 }, { getOverrides });
  await renderApp({ spots: [buildSpot()], services: { forecast } });
  expect(await screen.findByText(`Kitesurf · ${expected}`)).toBeOnTheScreen();
});

test('a chip waits while the first sea forecast is loading', async () => {
  const fetchMarine = () => new Promise<never>(() => undefined);
  const forecast = { ...createConstantForecastProvider(), fetchMarine };
  await renderApp({ spots: [buildSpot()], services: { forecast } });
  expect(await screen.findByText('Kitesurf · …')).toBeOnTheScreen();
});

test('at a surf spot the swell leads, and the wind follows', async () => {
  const forecast = createConstantForecastProvider({
    windKt: 6,
    dirDeg: 90,
    surfHeightM: 1.4,
    surfPeriodS: 12,
  });
  await renderApp({ spots: [buildSpot({ activityIds: ['surf'] })], services: { forecast } });
  expect(await screen.findByText('6 kt E, offshore')).toBeOnTheScreen();
  expect(screen.getByTestId('leading-measure')).toHaveTextContent(/1\.4 m\s*12 s/);
});

test("a nearby station's wind is shown", async () => {
  const spot = buildSpot();
  const observedAt = new Date(TEST_NOW).toISOString();
  const station = buildBeacon({ lat: spot.lat, lon: spot.lon, windKt: 18, gustKt: 22, observedAt });
  await renderApp({
    spots: [spot],
    services: { beacons: { fetchStations: async () => [station] } },
  });
  expect(await screen.findByText(/Live 18.kt/)).toBeOnTheScreen();
});

describe('the tide line', () => {
  const surfSpot = buildSpot({ activityIds: ['surf'] });

  test('gives the trend at a surf spot', async () => {
    await renderApp({ spots: [surfSpot] });
    expect(await screen.findByText(/^Tide (rising|falling)$/)).toBeOnTheScreen();
  });

  test.each([
    ['high', /^Tide suits from 1\d:\d\d$/],
    ['low', /^Tide suits until 1\d:\d\d$/],
  ] as const)('says when a rule for %s water changes', async (stage, expected) => {
    await renderApp({ spots: [buildSpot({ tideRule: createTideRule(stage) })] });
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('reads no asset before the card has a forecast', async () => {
    const createPendingPromise = () => new Promise<never>(() => undefined);
    const readBytes = jest.fn(createPendingPromise);
    const forecast = { ...createConstantForecastProvider(), fetchWeather: createPendingPromise };
    await renderApp({ spots: [surfSpot], services: { forecast, bundledData: { readBytes } } });
    await advanceTime(1000);
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe('the week', () => {
  async function renderWeek(activityIds: string[]) {
    const services = { forecast: createOneWindowProvider() };
    await renderApp({ spots: [buildSpot({ activityIds })], services });
    return within(await screen.findByTestId('spot-week'));
  }

  test("has seven days, with each day's window", async () => {
    const week = await renderWeek(['kitesurf']);
    expect(week.getAllByRole('button')).toHaveLength(7);
    expect(week.getAllByRole('button')[2]).toHaveTextContent(/14–17h/);
  });

  test('is for the activity that works on the most days, and names it', async () => {
    const week = await renderWeek(['kitesurf', 'surf']);
    expect(week.getByText('This week: Surf')).toBeOnTheScreen();
  });

  test('prefers a water sport to hiking', async () => {
    const week = await renderWeek(['hiking', 'kitesurf']);
    expect(week.getByText('This week: Kitesurf')).toBeOnTheScreen();
  });

  test('opens the tapped day and its activity', async () => {
    const week = await renderWeek(['kitesurf', 'surf']);
    fireEvent.press(week.getAllByRole('button')[2]!);
    await advanceTime(100);
    expect(screen).toHavePathname('/forecast');
    expect(useForecastSelection.getState()).toMatchObject({
      activityId: 'surf',
      dayTime: Date.parse('2026-06-18T00:00:00+02:00'),
    });
  });
});

test("the spot switcher shows each spot's verdict", async () => {
  const spots = [
    buildSpot(),
    buildSpot({ id: 'east', name: 'East', orientationDeg: 90, order: 1 }),
  ];
  await renderApp({ spots, url: '/forecast' });
  fireEvent.press(await screen.findByRole('button', { name: /Change spot$/ }));
  expect(await screen.findByRole('radio', { name: 'Penthièvre, Kitesurf · Go' })).toBeChecked();
  expect(await screen.findByRole('radio', { name: 'East, Kitesurf · No' })).toBeOnTheScreen();
});

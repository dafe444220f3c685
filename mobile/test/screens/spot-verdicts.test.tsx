import { fireEvent, screen } from 'expo-router/testing-library';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { useForecastSelection } from '@/stores/forecast-selection';

import {
  createConstantForecastProvider,
  type HourConditions,
} from '../fakes/constant-forecast-provider';
import { buildBeacon } from '../helpers/beacon-builders';
import { buildSpot, TEST_NOW } from '../helpers/builders';
import { advanceTime, renderApp, type RenderAppOptions } from '../helpers/render-app';

async function renderSpots(weather: Partial<HourConditions>, options: RenderAppOptions = {}) {
  const services = { forecast: createConstantForecastProvider(weather), ...options.services };
  await renderApp({ spots: [buildSpot()], ...options, services });
  await advanceTime(100);
  await advanceTime(100);
}

beforeEach(() => useForecastSelection.setState(useForecastSelection.getInitialState()));

describe('a spot without an orientation', () => {
  const spots = [buildSpot({ lat: 47.609, lon: -3.166, orientationDeg: null })];

  test.each([
    [45, 'No'],
    [225, 'Go'],
  ])('uses the shoreline: 20 kt from %s° is %s', async (dirDeg, expected) => {
    await renderSpots({ dirDeg }, { spots });
    expect(await screen.findByText(`Kitesurf · ${expected}`)).toBeOnTheScreen();
  });

  test('on an isthmus counts both sides until one is picked on the card', async () => {
    const isthmus = buildSpot({ lat: 47.5505, lon: -3.1335, orientationDeg: null });
    await renderSpots({ dirDeg: 270 }, { spots: [isthmus] });
    expect(await screen.findByText('Kitesurf · No')).toBeOnTheScreen();
    fireEvent.press(screen.getByText('West'));
    expect(await screen.findByText('Kitesurf · Go')).toBeOnTheScreen();
  });

  test('has no verdict when the shoreline cannot be read', async () => {
    const bundledData = { readBytes: () => Promise.reject(new Error('Read failed')) };
    await renderSpots({}, { spots, services: { bundledData } });
    expect(screen.getByText('Kitesurf · No data')).toBeOnTheScreen();
    expect(screen.getByText(/^The shoreline couldn’t be read/)).toBeOnTheScreen();
  });

  test('needs no asset for a cached card at launch', async () => {
    const { services, unmount } = await renderApp({ spots });
    await screen.findByText('Kitesurf · Go');
    await advanceTime(1000);
    unmount();
    const readBytes = jest.fn(() => new Promise<never>(() => undefined));
    await renderApp({ services: { ...services, bundledData: { readBytes } } });
    expect(await screen.findByText('Kitesurf · Go')).toBeOnTheScreen();
  });
});

describe('a tide rule', () => {
  const tideRule = { stage: 'high', minutesBefore: 60, minutesAfter: 60 } as const;

  test('decides the verdict from the nearest gauge', async () => {
    await renderSpots({}, { spots: [buildSpot({ tideRule })] });
    fireEvent.press(await screen.findByRole('button', { name: 'Kitesurf · No' }));
    expect(screen.getByText(/^The tide is outside this spot’s span/)).toBeOnTheScreen();
  });

  test('gives no verdict where there is no tide', async () => {
    await renderSpots({}, { spots: [buildSpot({ lat: 45.76, lon: 4.84, tideRule })] });
    expect(await screen.findByText(/has a tide rule, but no tide data/)).toBeOnTheScreen();
    expect(screen.getByText('Kitesurf · No data')).toBeOnTheScreen();
  });
});

describe('live wind', () => {
  function renderWithStation(distanceKm: number, ageMinutes: number, spots = [buildSpot()]) {
    const { lat, lon } = buildSpot();
    const station = buildBeacon({
      name: 'Isthme',
      lat: lat + distanceKm / 111.3,
      lon,
      windKt: 31,
      gustKt: 39,
      observedAt: new Date(TEST_NOW - ageMinutes * MINUTE_MS).toISOString(),
    });
    const fetchStations = jest.fn(async () => [station]);
    return renderSpots({}, { spots, services: { beacons: { fetchStations } } }).then(
      () => fetchStations,
    );
  }

  test('stops the current hour, with the reading', async () => {
    await renderWithStation(2.9, 29);
    expect(screen.getByText('Isthme reads 31 kt, gusting 39 kt')).toBeOnTheScreen();
    expect(screen.getByText(/^Kitesurf · Go .*13:00/)).toBeOnTheScreen();
  });

  test.each([
    [3.1, 5],
    [1, 30],
  ])('from %s km and %s minutes ago stops nothing', async (distanceKm, ageMinutes) => {
    await renderWithStation(distanceKm, ageMinutes);
    expect(screen.getByText('Kitesurf · Go')).toBeOnTheScreen();
  });

  test('takes one request for all spots', async () => {
    const spots = [0, 1, 2].map((order) => buildSpot({ id: `${order}`, lat: 47 + order, order }));
    expect(await renderWithStation(1, 5, spots)).toHaveBeenCalledTimes(1);
  });
});

test('a hiking-only spot does not ask about flat water', async () => {
  const forecast = { ...createConstantForecastProvider(), fetchMarine: async () => null };
  await renderSpots(
    {},
    { spots: [buildSpot({ activityIds: ['hiking'] })], services: { forecast } },
  );
  expect(screen.getByText('Hiking · Go')).toBeOnTheScreen();
  expect(screen.queryByText(/flat water\?/)).toBeNull();
});

describe('a paused spot', () => {
  const spots = [buildSpot({ isPaused: true })];

  test('keeps its card and leaves the next session', async () => {
    await renderSpots({}, { spots });
    expect(screen.getByText('Kitesurf · Go')).toBeOnTheScreen();
    expect(screen.getByText('Resume a paused spot')).toBeOnTheScreen();
  });

  test('is offered for resuming when the other spots have no activities', async () => {
    await renderSpots({}, { spots: [...spots, buildSpot({ id: 'other', activityIds: [] })] });
    expect(screen.getByText('Resume a paused spot')).toBeOnTheScreen();
  });

  test('leaves the planner', async () => {
    await renderSpots({}, { spots, url: '/planner' });
    expect(screen.getByText('These spots are paused')).toBeOnTheScreen();
  });

  test('is resumed from its card', async () => {
    await renderSpots({}, { spots });
    fireEvent.press(screen.getByRole('button', { name: 'Resume' }));
    expect(await screen.findByText('Kitesurf at Penthièvre')).toBeOnTheScreen();
  });
});

describe('on Forecast', () => {
  const renderForecast = (getOverrides: (time: number) => Partial<HourConditions>) =>
    renderSpots(
      {},
      {
        url: '/forecast',
        services: { forecast: createConstantForecastProvider({}, { getOverrides }) },
      },
    );

  test("a spot's note is shown", async () => {
    await renderSpots({}, { url: '/forecast', spots: [buildSpot({ note: 'Oyster beds' })] });
    expect(screen.getByText('Oyster beds')).toBeOnTheScreen();
  });

  test('separate spells are listed separately', async () => {
    const offshoreTimes = [TEST_NOW + HOUR_MS, TEST_NOW + 6 * HOUR_MS];
    await renderForecast((time) => (offshoreTimes.includes(time) ? { dirDeg: 90 } : {}));
    expect(
      screen.getAllByText(/^Offshore wind between/).map(({ props }) => props.children),
    ).toEqual(['Offshore wind between 13:00 and 14:00', 'Offshore wind between 18:00 and 19:00']);
  });

  test('a No day is explained by its closest daylight hour, with the date', async () => {
    const noon = TEST_NOW + DAY_MS;
    await renderForecast((time) => ({
      gustKt: time === noon + HOUR_MS ? 38 : 45,
      isDay: Math.abs(time - noon) < 6 * HOUR_MS,
    }));
    fireEvent.press(screen.getByRole('tab', { name: /^Wed 17/ }));
    fireEvent.press(screen.getByTestId('answer-line'));
    expect(screen.getByRole('heading', { name: 'Wed 17 Jun · 13:00' })).toBeOnTheScreen();
    expect(screen.getByText(/^Safety stop: gusts of 38.kt/)).toBeOnTheScreen();
  });
});

test.each([
  [/^Gusts,/, '/activity/kitesurf?section=gusts'],
  [/^Offshore wind,/, '/spot/spot-1?section=shore'],
])('the check %s opens its setting', async (name, expectedUrl) => {
  await renderSpots({});
  fireEvent.press(screen.getByRole('button', { name: 'Kitesurf · Go' }));
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
  expect(screen).toHavePathnameWithParams(expectedUrl);
});

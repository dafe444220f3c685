/** Runs the real forecast adapter, with its HTTP responses replaced. */
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { createForecastProvider } from '@/api/forecast/forecast-provider';
import * as http from '@/api/http';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { ServiceError } from '@/services/service-error';
import { updateForecastSelection, useForecastSelection } from '@/stores/forecast-selection';

import { createMarineBody, createWeatherBody, START_SECONDS } from '../api/forecast-bodies';
import { createManualNetworkMonitor } from '../fakes/manual-network-monitor';
import { buildSpot } from '../helpers/builders';
import { advanceTime, renderApp, type RenderAppOptions } from '../helpers/render-app';

type Service = 'weather' | 'gfs' | 'waves' | 'longRangeWaves';
type Respond = () => string | Promise<string>;

const NOW = START_SECONDS * 1000 + DAY_MS + 12 * HOUR_MS;
const SIX_SPOTS = [0, 1, 2, 3, 4, 5].map((order) =>
  buildSpot({ id: `spot-${order}`, name: `Spot ${order}`, lat: 40 + order, order }),
);

const fillDays = (value: number | null, dayCount = 14) => Array(dayCount * 24).fill(value);
const createWindBody = (gustKt: number | null = 25) =>
  createWeatherBody({
    wind_speed_10m: fillDays(20),
    wind_gusts_10m: fillDays(gustKt),
    wind_direction_10m: fillDays(270),
    temperature_2m: fillDays(15),
    precipitation: fillDays(0),
    is_day: fillDays(1),
    weather_code: fillDays(0),
  });
const respondWithNulls = () => createMarineBody({ wave_height: fillDays(null) });
const failWith503 = (retryAfterMs?: number) =>
  Promise.reject(new ServiceError('serverError', 'Status 503', { retryAfterMs }));
const rejectAfterTimeout = () =>
  new Promise<never>((_, reject) =>
    setTimeout(() => reject(new ServiceError('timeout', 'No response')), 8000),
  );

let responses: Record<Service, Respond>;
let requestedServices: Service[];

function getService({ url, params }: AxiosRequestConfig): Service {
  if (url === '/v1/forecast') return params.models === 'ncep_gfs_global' ? 'gfs' : 'weather';
  return params.models === 'ncep_gfswave025' ? 'longRangeWaves' : 'waves';
}

const countRequests = (service: Service) =>
  requestedServices.filter((requested) => requested === service).length;

beforeEach(() => {
  useForecastSelection.setState(useForecastSelection.getInitialState());
  requestedServices = [];
  responses = {
    weather: createWindBody,
    gfs: createWindBody,
    waves: () => createMarineBody({ wave_height: fillDays(1, 10) }),
    longRangeWaves: () => createMarineBody({ wave_height: fillDays(1.5) }),
  };
  jest.spyOn(http, 'sendRequest').mockImplementation(async (config) => {
    requestedServices.push(getService(config));
    return { status: 200, data: await responses[getService(config)]() } as AxiosResponse;
  });
});

async function flushRequests(durationMs = 100): Promise<void> {
  await advanceTime(durationMs);
  await advanceTime(10);
}

async function renderSpots({ services, ...options }: RenderAppOptions = {}): Promise<void> {
  const forecast = createForecastProvider({ forecastApiUrl: 'weather', marineApiUrl: 'marine' });
  await renderApp({
    now: NOW,
    spots: [buildSpot()],
    services: { forecast, ...services },
    ...options,
  });
  await flushRequests();
}

const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl).props;

async function pullToRefresh(): Promise<void> {
  act(() => getRefreshControl().onRefresh());
  await flushRequests();
}

describe('a failed or empty answer', () => {
  test('from one wave model is a failure when the other has no sea', async () => {
    responses.waves = respondWithNulls;
    responses.longRangeWaves = failWith503;
    await renderSpots();
    expect(screen.getByText('The sea forecast didn’t load.')).toBeOnTheScreen();
    expect(screen.queryByText(/flat water\?/)).toBeNull();
  });

  test('from the long-range wave model is named when the other has data', async () => {
    responses.longRangeWaves = failWith503;
    await renderSpots();
    expect(screen.getByText('Part of the sea forecast didn’t load.')).toBeOnTheScreen();
  });

  test.each([
    ['a 503', failWith503],
    ['nulls', respondWithNulls],
  ])("keeps the last days' swell after %s from the long-range model", async (_name, respond) => {
    await renderSpots({ url: '/forecast' });
    responses.longRangeWaves = respond;
    await pullToRefresh();
    expect(screen.getAllByRole('tab', { name: /wind up to/ }).at(-1)).toHaveAccessibleName(/, Go/);
  });

  test('keeps the swell after nulls from both wave models', async () => {
    await renderSpots();
    responses.waves = responses.longRangeWaves = respondWithNulls;
    await pullToRefresh();
    expect(screen.getByText('Kitesurf · Go')).toBeOnTheScreen();
    expect(screen.getByText(/^Couldn’t refresh/)).toBeOnTheScreen();
  });

  test('keeps GFS after nulls', async () => {
    await renderSpots({ url: '/forecast', settings: { defaultModel: 'gfs' } });
    responses.gfs = () => createWeatherBody({ wind_speed_10m: fillDays(null) });
    await pullToRefresh();
    expect(screen.queryAllByText(/GFS doesn’t cover/)).toEqual([]);
    expect(screen.getAllByText(/^Couldn’t refresh/)[0]).toBeOnTheScreen();
  });

  test('keeps recent gusts after an answer without them', async () => {
    responses.weather = () => createWindBody(45);
    await renderSpots();
    responses.weather = () => createWindBody(null);
    await pullToRefresh();
    expect(screen.getByText('Kitesurf · No')).toBeOnTheScreen();
  });
});

describe("one service's failure", () => {
  test.each([
    ['hangs', rejectAfterTimeout],
    ['asks for a delay', () => failWith503(300_000)],
  ])('leaves all wind on time when the marine host %s', async (_name, respond) => {
    responses.waves = responses.longRangeWaves = respond;
    await renderSpots({ spots: SIX_SPOTS });
    expect(countRequests('weather')).toBe(SIX_SPOTS.length);
  });

  test('leaves the default waves on time when the long-range model hangs', async () => {
    responses.longRangeWaves = rejectAfterTimeout;
    await renderSpots({ spots: SIX_SPOTS });
    expect(countRequests('waves')).toBe(SIX_SPOTS.length);
  });

  test('ends pull to refresh within 10 s', async () => {
    await renderSpots({ spots: SIX_SPOTS });
    responses.weather = rejectAfterTimeout;
    await pullToRefresh();
    expect(getRefreshControl().refreshing).toBe(true);
    await flushRequests(10_000);
    expect(getRefreshControl().refreshing).toBe(false);
  });
});

describe('the retry delay', () => {
  async function expectRetryAfter(delayMs: number): Promise<void> {
    const requestCount = countRequests('weather');
    await flushRequests(delayMs - 1000);
    expect(countRequests('weather')).toBe(requestCount);
    await flushRequests(1000);
    expect(countRequests('weather')).toBe(requestCount + 1);
  }

  beforeEach(() => {
    responses.weather = failWith503;
  });

  test('doubles with each consecutive failure', async () => {
    await renderSpots();
    await expectRetryAfter(15_000);
    await expectRetryAfter(30_000);
  });

  test('is 15 s again after a success', async () => {
    await renderSpots();
    await flushRequests(17 * MINUTE_MS);
    responses.weather = createWindBody;
    await pullToRefresh();
    responses.weather = failWith503;
    await pullToRefresh();
    await expectRetryAfter(15_000);
  });

  test('does not grow with manual retries', async () => {
    await renderSpots();
    await pullToRefresh();
    await pullToRefresh();
    await expectRetryAfter(15_000);
  });

  test('does not grow while offline', async () => {
    const network = createManualNetworkMonitor({ isOnline: false });
    await renderSpots({ services: { network } });
    act(() => network.setOnline(true));
    await flushRequests();
    await expectRetryAfter(15_000);
  });

  test('ends on time when the clock is set back a day', async () => {
    await renderSpots();
    jest.setSystemTime(NOW - DAY_MS);
    await expectRetryAfter(15_000);
  });
});

describe('while the monitor says offline', () => {
  test('Retry sends the request, and its success ends the offline state', async () => {
    await renderSpots({ services: { network: createManualNetworkMonitor({ isOnline: false }) } });
    fireEvent.press(screen.getAllByRole('button', { name: 'Retry' })[0]!);
    await flushRequests();
    expect(screen.getByText('Kitesurf · Go')).toBeOnTheScreen();
    expect(screen.queryByText(/You’re offline/)).toBeNull();
  });

  test('a model that is not cached shows Mixed, and says so', async () => {
    // Without a window, Spots downloads no model to rate it.
    responses.weather = () => createWindBody(45);
    const network = createManualNetworkMonitor();
    await renderSpots({ services: { network } });
    act(() => network.setOnline(false));
    fireEvent.press(screen.getByRole('button', { name: 'Penthièvre' }));
    act(() => updateForecastSelection({ model: 'gfs' }));
    await flushRequests();
    expect(screen.getByText('GFS isn’t saved for offline use. Showing Mixed.')).toBeOnTheScreen();
    expect(screen.getByText(/^W, onshore · /)).toBeOnTheScreen();
  });
});

import { act, screen } from 'expo-router/testing-library';

import { REPORT_MAX_AGE_MS, type Report } from '@/domain/reports/report';
import { MINUTE_MS } from '@/domain/time';
import { POLLING_INTERVAL_MS } from '@/queries/reports';
import type { ReportsApi } from '@/services/reports-api';
import { ServiceError } from '@/services/service-error';
import { toggleFavourite } from '@/stores/spots';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { mockAppState } from '../helpers/app-state';
import { buildSpot } from '../helpers/builders';
import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp, type RenderAppOptions } from '../helpers/render-app';
import { buildReport } from '../helpers/report-builders';

const FAVOURITE = buildSpot({ favourite: true });
const OTHER_SPOT = buildSpot({ id: 'other', name: 'Other', lat: 48 });
const SERVER_ERROR = new ServiceError('serverError', 'HTTP 503');

/** Renders Community on a mock API whose socket stays down until `setLive` is called. */
async function renderCommunity(reports: Report[], options: RenderAppOptions = {}) {
  const unsubscribe = jest.fn();
  const api: jest.Mocked<ReportsApi> = {
    listReports: jest.fn(),
    postReport: jest.fn(),
    subscribeToReports: jest.fn(),
  };
  api.listReports.mockResolvedValue(reports);
  api.subscribeToReports.mockReturnValue(unsubscribe);
  const view = await renderApp({
    url: '/community',
    spots: [FAVOURITE],
    ...options,
    services: { reports: api, ...options.services },
  });
  await advanceTime(10);
  const getListener = () => api.subscribeToReports.mock.lastCall![1];

  async function setLive(): Promise<void> {
    act(() => getListener().onLiveChange(true));
    await advanceTime(10);
  }
  async function emitReport(report: Report): Promise<void> {
    act(() => getListener().onReport(report));
    await advanceTime(10);
  }
  return { view, api, unsubscribe, setLive, emitReport };
}

test('a report shows its distance, its age and the forecast for its hour', async () => {
  await renderCommunity([buildReport({ spotKey: '47.559_-3.137' }, 12 * MINUTE_MS)]);
  expect(screen.getByText('330 m away · 12 min ago')).toBeOnTheScreen();
  expect(await screen.findByText('Forecast said 20 kt')).toBeOnTheScreen();
});

test('without favourites, Community asks for one', async () => {
  await renderCommunity([buildReport()], { spots: [buildSpot()] });
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});

test('a report is removed at 3 hours while the screen is open', async () => {
  await renderCommunity([buildReport({}, REPORT_MAX_AGE_MS - MINUTE_MS)]);
  expect(screen.getByText('Steady')).toBeOnTheScreen();
  await advanceTime(MINUTE_MS);
  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
});

test('a live report survives a list response that predates it', async () => {
  const { api, setLive, emitReport } = await renderCommunity([]);
  api.listReports.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000, [])));
  await setLive();
  await emitReport(buildReport());
  await advanceTime(2000);
  expect(screen.getByText('Steady')).toBeOnTheScreen();
});

test('the list is polled while the socket is down', async () => {
  const { api } = await renderCommunity([]);
  api.listReports.mockResolvedValue([buildReport()]);
  await advanceTime(POLLING_INTERVAL_MS + 100);
  expect(screen.getByText('Steady')).toBeOnTheScreen();
});

test('connecting fetches the missed reports once, and stops the polling', async () => {
  const { api, setLive } = await renderCommunity([]);
  api.listReports.mockClear().mockResolvedValue([buildReport()]);
  await setLive();
  await advanceTime(2 * POLLING_INTERVAL_MS);
  expect(screen.getByText('Steady')).toBeOnTheScreen();
  expect(api.listReports).toHaveBeenCalledTimes(1);
});

test('the subscription lasts only while the app is in the foreground', async () => {
  const setAppState = mockAppState();
  const { api, unsubscribe } = await renderCommunity([]);
  await setAppState('background');
  expect(unsubscribe).toHaveBeenCalledTimes(1);
  await setAppState('active');
  expect(api.subscribeToReports).toHaveBeenCalledTimes(2);
});

test('all spots share one request and one subscription, which starring keeps', async () => {
  const { api } = await renderCommunity([], { spots: [FAVOURITE, OTHER_SPOT] });
  act(() => toggleFavourite(FAVOURITE));
  await advanceTime(10);
  expect(api.listReports.mock.calls.map(([area]) => area)).toEqual([
    { spotKeys: ['47.556_-3.137', '48.000_-3.137'], radiusKm: 2 },
  ]);
  expect(api.subscribeToReports).toHaveBeenCalledTimes(1);
});

test('a failing server leaves the stored list and a banner, also with changed spots', async () => {
  const { view, api, emitReport } = await renderCommunity([]);
  await emitReport(buildReport());
  view.unmount();
  api.listReports.mockRejectedValue(SERVER_ERROR);
  await renderApp({ url: '/community', spots: [FAVOURITE, OTHER_SPOT], services: view.services });
  expect(await screen.findByText('Steady')).toBeOnTheScreen();
  expect(await screen.findByText(/Couldn’t refresh. Last updated/)).toBeOnTheScreen();
});

test('a hidden report stays hidden after a restart', async () => {
  const { view } = await renderCommunity([buildReport()]);
  await pressControl('button', 'Hide this report');
  await pressControl('button', 'Hide');
  view.unmount();
  await renderApp({ url: '/community', services: view.services });
  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});

test("a spot card shows its newest report's age", async () => {
  const reports = [buildReport({ id: 'older' }, 40 * MINUTE_MS), buildReport({}, 5 * MINUTE_MS)];
  await renderCommunity(reports, { url: '/' });
  expect(screen.getByText(/Report 5 min ago/)).toBeOnTheScreen();
});

test('Forecast lists the reports when the forecast is unavailable', async () => {
  const forecast = {
    ...createConstantForecastProvider(),
    fetchWeather: () => Promise.reject(SERVER_ERROR),
  };
  await renderCommunity([buildReport()], { url: '/forecast', services: { forecast } });
  expect(screen.getByText('Chop · current 2/5')).toBeOnTheScreen();
});

import { act, screen } from 'expo-router/testing-library';

import { REPORT_MAX_AGE_MS, type Report } from '@/domain/reports/report';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { POLLING_INTERVAL_MS } from '@/queries/reports';
import { ServiceError } from '@/services/service-error';
import { toggleFavourite } from '@/stores/spots';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { mockAppState } from '../helpers/app-state';
import { buildSpot, TEST_NOW } from '../helpers/builders';
import { advanceTime, renderApp } from '../helpers/render-app';
import { FAVOURITE, renderCommunity } from '../helpers/render-community';
import { buildReport, buildReportDraft } from '../helpers/report-builders';

const OTHER_SPOT = buildSpot({ id: 'other', name: 'Other', lat: 48 });
const SERVER_ERROR = new ServiceError('serverError', 'HTTP 503');

test('a report shows its distance, its age and the forecast for its hour', async () => {
  await renderCommunity([buildReport({ spotKey: '47.559_-3.137' }, 12 * MINUTE_MS)]);
  expect(screen.getByText('330 m away · 12 min ago')).toBeOnTheScreen();
  expect(await screen.findByText('Forecast said 20 kt')).toBeOnTheScreen();
});

test('without favourites, Community lists the reports near every spot', async () => {
  await renderCommunity([buildReport()], { spots: [buildSpot()] });
  expect(screen.getByText('Steady')).toBeOnTheScreen();
  expect(screen.getByText(/Near your spots/)).toBeOnTheScreen();
});

test.each([
  ['/community', /Also near Penthièvre/, 1],
  ['/forecast', /Steady/, 1],
  ['/', /Report just now/, 2],
])('%s shows a report at a spot that is not its nearest', async (url, pattern, expectedCount) => {
  const nearestSpot = { ...FAVOURITE, id: 'nearest', name: 'Nearest', lat: 47.565, order: 1 };
  const report = buildReport({ spotKey: '47.565_-3.137' });
  await renderCommunity([report], { url, spots: [FAVOURITE, nearestSpot] });
  expect(screen.getAllByText(pattern)).toHaveLength(expectedCount);
});

test('a comment is one paragraph', async () => {
  await renderCommunity([buildReport({ comment: `See${'\n'.repeat(170)}https://a.invalid` })]);
  const comment = screen.getByText(/^See/);
  expect(comment.props.children).toBe('See https://a.invalid');
});

test('a URL in a comment is plain text', async () => {
  await renderCommunity([buildReport({ comment: 'https://a.invalid' })]);

  expect(screen.getByText('https://a.invalid')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

test.each([3, -3])('a clock that is %d hours fast shows the true age', async (hours) => {
  const clockOffsetMs = hours * HOUR_MS;
  await renderCommunity([buildReport({ clockOffsetMs }, 12 * MINUTE_MS)], {
    now: TEST_NOW + clockOffsetMs,
  });
  expect(screen.getByText('12 min ago')).toBeOnTheScreen();
});

test('Forecast says that its reports are cached while the server fails', async () => {
  const { api } = await renderCommunity([buildReport()], { url: '/forecast' });
  api.listReports.mockRejectedValue(SERVER_ERROR);
  await advanceTime(POLLING_INTERVAL_MS + 100);
  expect(screen.getByText('Steady')).toBeOnTheScreen();
  expect(screen.getByText(/Couldn’t refresh. Last updated/)).toBeOnTheScreen();
});

test('a rate-limited list is kept, and requested again after Retry-After', async () => {
  const { api } = await renderCommunity([buildReport()]);
  const error = new ServiceError('rateLimited', 'HTTP 429', { retryAfterMs: 2 * MINUTE_MS });
  api.listReports.mockClear().mockRejectedValueOnce(error);
  await advanceTime(2 * MINUTE_MS);
  expect(screen.getByText('Steady')).toBeOnTheScreen();
  expect(api.listReports).toHaveBeenCalledTimes(1);
  await advanceTime(POLLING_INTERVAL_MS + 100);
  expect(api.listReports).toHaveBeenCalledTimes(2);
});

test('a list that release 1.0.0 cached still opens', async () => {
  const storedReport = { ...buildReportDraft(), id: '1', createdAt: '2026-06-16T10:00:00Z' };
  const { view, api } = await renderCommunity([storedReport as Report]);
  view.unmount();
  api.listReports.mockRejectedValue(SERVER_ERROR);
  await renderApp({ url: '/community', services: view.services });
  expect(await screen.findByText('Steady')).toBeOnTheScreen();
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

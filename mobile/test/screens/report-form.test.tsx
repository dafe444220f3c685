import { act, fireEvent, screen } from 'expo-router/testing-library';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { PostLimitError } from '@/services/reports-api';
import { ServiceError } from '@/services/service-error';

import { createFixedLocationProvider } from '../fakes/fixed-location-provider';
import { createManualNetworkMonitor } from '../fakes/manual-network-monitor';
import { mockAppState } from '../helpers/app-state';
import { pressControl } from '../helpers/press-control';
import { advanceTime } from '../helpers/render-app';
import { buildReport } from '../helpers/report-builders';
import { fillRequiredFields, openForm, submitForm } from '../helpers/report-form';

test("the report contains the nearest spot's key and the entered values", async () => {
  const postReport = await openForm();
  await pressControl('button', 'Increase: Wind');
  await submitForm();
  expect(postReport).toHaveBeenCalledWith(
    {
      spotKey: '47.556_-3.137',
      windKt: 21,
      gustKt: 25,
      dirDeg: 270,
      seaState: 'chop',
      currentFeel: 2,
      comment: '',
    },
    expect.any(String),
    expect.any(String),
  );
});

test('prefilled wind values name their source', async () => {
  await openForm();
  expect(screen.getByText(/Filled in from the forecast/)).toBeOnTheScreen();
});

test('an incomplete form is rejected with its missing fields', async () => {
  const postReport = await openForm();
  await pressControl('button', 'Send report');
  expect(screen.getByText('Still to check: Sea state, Current')).toBeOnTheScreen();
  expect(postReport).not.toHaveBeenCalled();
});

test('a field leaves the list of missing fields once it is filled', async () => {
  await openForm();
  await pressControl('button', 'Send report');
  await pressControl('radio', 'Chop');
  expect(screen.getByText('Still to check: Current')).toBeOnTheScreen();
});

test('changing the spot keeps the entered values', async () => {
  await openForm();
  await fillRequiredFields();
  fireEvent.changeText(screen.getByLabelText('Wind'), '30');
  await pressControl('button', 'Spot: Penthièvre');
  await pressControl('radio', 'Distant');
  await advanceTime(100);
  expect(screen.getByRole('radio', { name: 'Chop' })).toBeChecked();
  expect(screen.getByLabelText('Wind')).toHaveDisplayValue('30');
  expect(screen.getByLabelText('Gust')).toHaveDisplayValue('30');
});

test("the rider's report on a non-favourite shows in Community", async () => {
  await openForm();
  await submitForm();
  expect(screen).toHavePathname('/community');
  expect(screen.getByText('Your report · just now')).toBeOnTheScreen();
});

test('a second report within 15 minutes is rejected with the remaining time', async () => {
  await openForm();
  await submitForm();
  await advanceTime(4 * MINUTE_MS);
  await pressControl('button', 'Report');
  expect(screen.getByText(/report again in 1[12] min/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test("the server's rate limit is shown with the remaining time", async () => {
  const postReport = await openForm();
  postReport.mockRejectedValue(
    new ServiceError('rateLimited', 'HTTP 429', { retryAfterMs: 6.5 * MINUTE_MS }),
  );
  await submitForm();
  expect(screen.getByText(/report again in 7 min/)).toBeOnTheScreen();
});

test('a double tap sends once', async () => {
  const postReport = await openForm();
  await fillRequiredFields();
  const button = screen.getByRole('button', { name: 'Send report' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(100);
  expect(postReport).toHaveBeenCalledTimes(1);
});

test('a failed post is sent again only on request, with the same values', async () => {
  const postReport = await openForm();
  postReport.mockRejectedValueOnce(new ServiceError('timeout', 'No response in 8000 ms'));
  await submitForm();
  await advanceTime(MINUTE_MS);
  expect(screen.getByText(/Your report may not have been sent/)).toBeOnTheScreen();
  await pressControl('button', 'Try again');
  await advanceTime(100);
  expect(postReport.mock.calls).toEqual([postReport.mock.calls[0], postReport.mock.calls[0]]);
});

test('a distance over 5 km disables Send, with the reason', async () => {
  await openForm(
    createFixedLocationProvider({ status: 'found', position: { lat: 47.5, lon: -3.1372 } }),
  );
  expect(screen.getByText(/You’re 6.2 km from Penthièvre/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('an approximate position within 5 km can send', async () => {
  const position = { lat: 47.53, lon: -3.1372 };
  const postReport = await openForm(
    createFixedLocationProvider({ status: 'approximate', position }),
  );
  await submitForm();
  expect(postReport).toHaveBeenCalledTimes(1);
});

test('an approximate position over 5 km away asks for a precise one', async () => {
  const position = { lat: 47.5, lon: -3.1372 };
  await openForm(createFixedLocationProvider({ status: 'approximate', position }));
  expect(screen.getByText(/Allow precise location/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('a report is sent although the network monitor reports offline', async () => {
  const network = createManualNetworkMonitor();
  const postReport = await openForm(createFixedLocationProvider(), { network });
  act(() => network.setOnline(false));
  await submitForm();
  expect(postReport).toHaveBeenCalledTimes(1);
});

test('an unavailable position is reported', async () => {
  await openForm(createFixedLocationProvider({ status: 'unavailable' }));
  expect(screen.getByText(/Your position could not be found/)).toBeOnTheScreen();
});

test('returning from Settings checks a denied permission again', async () => {
  const setAppState = mockAppState();
  const location = createFixedLocationProvider({ status: 'denied' });
  await openForm(location);
  expect(screen.getByText('Location needed to report')).toBeOnTheScreen();
  await pressControl('button', 'Settings');
  location.requestPosition = createFixedLocationProvider().requestPosition;
  await setAppState('active');
  expect(screen.getByRole('button', { name: 'Send report' })).toBeEnabled();
});

test('Cancel asks before discarding an edit that was made for another spot', async () => {
  await openForm();
  await pressControl('radio', 'Chop');
  await pressControl('button', 'Spot: Penthièvre');
  await pressControl('radio', 'Distant');
  await advanceTime(100);
  await pressControl('button', 'Cancel');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  ['device', /already have a report at this spot/],
  ['address', /Too many reports have come from your network/],
] as const)('a 429 names the %s limit', async (limit, expectedPattern) => {
  const postReport = await openForm();
  postReport.mockRejectedValue(new PostLimitError(limit, { retryAfterMs: MINUTE_MS }));
  await submitForm();
  expect(screen.getByText(expectedPattern)).toBeOnTheScreen();
});

test("the rider's own report has no flag button", async () => {
  await openForm();
  await submitForm();
  expect(screen.getByTestId('report-card')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /this report/ })).not.toBeOnTheScreen();
});

test('the gust follows a corrected wind', async () => {
  await openForm();
  fireEvent.changeText(screen.getByLabelText('Wind'), '51');
  fireEvent.changeText(screen.getByLabelText('Wind'), '15');
  await advanceTime(10);
  expect(screen.getByLabelText('Gust')).toHaveDisplayValue('19');
});

test('a gust that the rider set returns after the wind is corrected', async () => {
  await openForm();
  await pressControl('button', 'Increase: Gust');
  fireEvent.changeText(screen.getByLabelText('Wind'), '51');
  fireEvent.changeText(screen.getByLabelText('Wind'), '15');
  await advanceTime(10);
  expect(screen.getByLabelText('Gust')).toHaveDisplayValue('26');
});

test.each([
  [47.55, 1],
  [47.4, 0],
])('after 16 minutes, a rider now at latitude %d posts %d reports', async (lat, expectedCount) => {
  const location = createFixedLocationProvider();
  const postReport = await openForm(location);
  await advanceTime(16 * MINUTE_MS);
  location.requestPosition = async () => ({ status: 'found', position: { lat, lon: -3.1372 } });
  await submitForm();
  expect(postReport).toHaveBeenCalledTimes(expectedCount);
});

test('a form that is discarded while the position is read posts nothing', async () => {
  const location = createFixedLocationProvider();
  const postReport = await openForm(location);
  const result = await location.requestPosition();
  await advanceTime(3 * MINUTE_MS);
  location.requestPosition = () => new Promise((resolve) => setTimeout(resolve, 5000, result));
  await submitForm();
  await pressControl('button', 'Cancel');
  await pressControl('button', 'Discard');
  await advanceTime(6000);
  expect(postReport).not.toHaveBeenCalled();
});

test.each([4, -4])('a clock that is %d hours fast keeps the 15-minute limit', async (hours) => {
  const postReport = await openForm();
  const clockOffsetMs = hours * HOUR_MS;
  postReport.mockResolvedValue(buildReport({ clockOffsetMs }, clockOffsetMs));
  await submitForm();
  await pressControl('button', 'Report');
  expect(screen.getByText(/report again in 15 min/)).toBeOnTheScreen();
});

import { act, fireEvent, screen } from 'expo-router/testing-library';

import { MINUTE_MS } from '@/domain/time';
import type { LocationProvider } from '@/services/location-provider';
import { ServiceError } from '@/services/service-error';
import type { Services } from '@/services/services';

import { createMemoryReportsApi } from '../../dev/stand-ins/memory-reports-api';
import { createFixedLocationProvider } from '../fakes/fixed-location-provider';
import { createManualNetworkMonitor } from '../fakes/manual-network-monitor';
import { mockAppState } from '../helpers/app-state';
import { buildSpot } from '../helpers/builders';
import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp } from '../helpers/render-app';

const SPOTS = [buildSpot({ id: 'distant', name: 'Distant', lat: 47.7 }), buildSpot({ order: 1 })];

/** Opens the form from Community, and returns a spy on postReport. */
async function openForm(
  location: LocationProvider = createFixedLocationProvider(),
  services: Partial<Services> = {},
) {
  const reports = createMemoryReportsApi();
  await renderApp({
    url: '/community',
    spots: SPOTS,
    services: { reports, location, ...services },
  });
  await pressControl('button', 'Report');
  await advanceTime(100);
  return jest.spyOn(reports, 'postReport');
}

async function fillRequiredFields(): Promise<void> {
  await pressControl('radio', 'Chop');
  await pressControl('radio', 'Current 2 of 5');
}

async function submitForm(buttonName = 'Send report'): Promise<void> {
  await fillRequiredFields();
  await pressControl('button', buttonName);
  await advanceTime(100);
}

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

test('changing the spot keeps the entered values', async () => {
  await openForm();
  await fillRequiredFields();
  fireEvent.changeText(screen.getByLabelText('Wind'), '30');
  await pressControl('button', 'Spot: Penthièvre');
  await pressControl('radio', 'Distant');
  await advanceTime(100);
  expect(screen.getByRole('radio', { name: 'Chop' })).toBeChecked();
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
  expect(screen.getByText(/Your report was not sent/)).toBeOnTheScreen();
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

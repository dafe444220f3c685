import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import type { Beacon } from '@/domain/forecast/beacon';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { BeaconProvider } from '@/services/beacon-provider';
import { ServiceError } from '@/services/service-error';
import { updateSettings } from '@/stores/settings';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { createManualNetworkMonitor } from '../fakes/manual-network-monitor';
import { buildBeacon } from '../helpers/beacon-builders';
import { buildSpot, TEST_NOW } from '../helpers/builders';
import { advanceTime, renderApp, type RenderAppOptions } from '../helpers/render-app';

const AIRFIELD = buildBeacon({ id: 'airfield:LFRV', kind: 'airfield', name: 'Vannes', lat: 47.7 });

const createSource = (...beacons: Beacon[]) => jest.fn(async () => beacons);
const rejectRequest = () => Promise.reject(new ServiceError('serverError', 'Status 503'));
const getCard = () => within(screen.getByTestId('beacons-card'));

async function renderBeacons(beacons: BeaconProvider, options: RenderAppOptions = {}) {
  const services = { ...options.services, beacons };
  const view = await renderApp({ url: '/forecast', spots: [buildSpot()], ...options, services });
  await advanceTime(100);
  return view;
}

test('a row has the distance, age, reading and difference from the forecast', async () => {
  await renderBeacons({ fetchStations: createSource(buildBeacon()) });
  expect(screen.getByTestId('beacon-row')).toHaveAccessibleName(
    'Isthme, 830 m, 3 min ago, Wind 22 kt, gusts 26 kt, from the south-west, 2 kt above forecast',
  );
});

test('a calm reading shows no direction', async () => {
  await renderBeacons({ fetchStations: createSource(buildBeacon({ windKt: 0, gustKt: null })) });
  expect(screen.getByTestId('beacon-row')).toHaveTextContent(/Calm0–/);
});

test('a reading stops being live as the clock advances', async () => {
  await renderBeacons({ fetchStations: createSource(buildBeacon({ ageMinutes: 30 })) });
  expect(getCard().queryByText(/Not live/)).toBeNull();
  await advanceTime(MINUTE_MS);
  expect(getCard().getByText('830 m · 31 min ago · Not live')).toBeOnTheScreen();
});

test('readings show without a forecast', async () => {
  const forecast = { ...createConstantForecastProvider(), fetchWeather: rejectRequest };
  await renderBeacons({ fetchStations: createSource(buildBeacon()) }, { services: { forecast } });
  expect(screen.getByTestId('beacon-row')).toHaveAccessibleName(/south-west$/);
});

test('the card is loading until every source has answered', async () => {
  await renderBeacons({
    fetchStations: createSource(),
    fetchAirfields: () => new Promise(() => {}),
  });
  expect(getCard().getByRole('progressbar')).toBeOnTheScreen();
});

test('one failed source leaves the other, and Refresh adds it', async () => {
  const fetchStations = createSource(buildBeacon()).mockImplementationOnce(rejectRequest);
  await renderBeacons({ fetchStations, fetchAirfields: createSource(AIRFIELD) });
  expect(getCard().getByText('The wind stations didn’t answer.')).toBeOnTheScreen();
  expect(screen.getByTestId('beacon-row')).toHaveAccessibleName(/^Vannes/);

  fireEvent.press(getCard().getByRole('button', { name: 'Refresh' }));
  await advanceTime(100);

  expect(screen.getAllByTestId('beacon-row')).toHaveLength(2);
});

test('a failure after a restart shows the cache with its age', async () => {
  const { unmount, services } = await renderBeacons({ fetchStations: createSource(buildBeacon()) });
  unmount();
  const now = TEST_NOW + 2.5 * HOUR_MS;
  await renderBeacons({ fetchStations: rejectRequest }, { services, now });
  expect(getCard().getByText('The beacons didn’t answer. Last updated 2 h ago.')).toBeOnTheScreen();
  expect(getCard().getByText('Isthme')).toBeOnTheScreen();
});

test('offline without a cache does not claim that no beacon is near', async () => {
  const network = createManualNetworkMonitor({ isOnline: false });
  await renderBeacons({ fetchStations: createSource() }, { services: { network } });
  expect(getCard().getByText('Live readings need a connection.')).toBeOnTheScreen();
  expect(getCard().queryByText(/No live beacon/)).toBeNull();
});

test('another spot of the region makes no request', async () => {
  const beacons = { fetchStations: createSource(buildBeacon()), fetchAirfields: createSource() };
  const spots = [buildSpot(), buildSpot({ id: 'spot-2', lat: 48.7, lon: -4.06, order: 1 })];
  await renderBeacons(beacons, { spots });

  act(() => void updateSettings({ lastSpotId: 'spot-2' }));
  await advanceTime(100);

  expect(getCard().getByText('No live beacon within 30 km of this spot.')).toBeOnTheScreen();
  expect(beacons.fetchStations).toHaveBeenCalledTimes(1);
  expect(beacons.fetchAirfields).toHaveBeenCalledTimes(1);
});

test('polling of airfields stops on another tab', async () => {
  const fetchAirfields = createSource();
  await renderBeacons({ fetchAirfields });
  await advanceTime(6 * MINUTE_MS);
  fireEvent.press(screen.getByText('More'));
  await advanceTime(6 * MINUTE_MS);
  expect(fetchAirfields).toHaveBeenCalledTimes(2);
});

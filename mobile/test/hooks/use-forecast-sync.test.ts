import { act } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { useForecastSync } from '@/hooks/forecast/use-forecast-sync';
import { useSpotForecasts } from '@/hooks/forecast/use-spot-forecasts';
import { ServiceError } from '@/services/service-error';

import { advanceTime, createHarness, delayResponses, SPOT, START_TIME } from './forecast-harness';

const SPOTS = Array.from({ length: 17 }, (_, index) => ({ ...SPOT, lat: 40 + index }));

const useSync = (spots = SPOTS) => useForecastSync(spots, 'gfs');

test('downloads only the given model for every spot', async () => {
  const harness = createHarness();
  await harness.launch(useSync);
  expect(harness.fetchWeather.mock.calls.map(([{ lat }, model]) => [lat, model])).toEqual(
    SPOTS.map(({ lat }) => [lat, 'gfs']),
  );
});

test('has no download time without spots', async () => {
  const { result } = await createHarness().launch(useSync, []);
  expect(result.current.oldestFetchedAt).toBeNull();
});

test('reports the spot whose refresh failed as the oldest', async () => {
  const harness = createHarness();
  const { result } = await harness.launch(useSync);
  await advanceTime(10 * MINUTE_MS);
  harness.fetchWeather.mockRejectedValueOnce(new ServiceError('timeout', 'No response'));
  await act(() => result.current.refreshAll());
  await advanceTime();
  expect(harness.fetchWeather).toHaveBeenCalledTimes(2 * SPOTS.length);
  expect(result.current).toMatchObject({ oldestFetchedAt: START_TIME, hasRefreshFailed: true });
});

test('shows 17 stale forecasts before any request ends', async () => {
  const harness = createHarness();
  (await harness.launch(useSync)).unmount();
  jest.setSystemTime(START_TIME + 2 * HOUR_MS);
  delayResponses(harness.fetchWeather, harness.provider.fetchWeather, 8000);
  delayResponses(harness.fetchMarine, harness.provider.fetchMarine, 8000);
  const { result } = await harness.launch(() => useSpotForecasts(SPOTS, 'gfs'));
  expect(result.current.map(({ forecast }) => forecast?.seaStatus)).toEqual(
    SPOTS.map(() => 'available'),
  );
});

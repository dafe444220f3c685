import { act } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { useSpotState, useSpotStates } from '@/hooks/forecast/use-spot-states';
import { useRuntime } from '@/hooks/runtime-provider';
import { getForecastKeyPrefix } from '@/queries/forecast-resources';
import { removeResources } from '@/queries/runtime';
import { ServiceError } from '@/services/service-error';

import { advanceTime, createHarness, delayResponses, SPOT, START_TIME } from './forecast-harness';

const useMixedForecast = () => useSpotState(SPOT, 'mixed');

/** Returns a harness whose storage has a forecast from START_TIME, `ageMs` ago. */
async function createCachedHarness(ageMs: number) {
  const harness = createHarness();
  (await harness.launch(useMixedForecast)).unmount();
  jest.setSystemTime(START_TIME + ageMs);
  harness.fetchWeather.mockClear();
  return harness;
}

describe('after a restart', () => {
  test('uses a fresh cache without a request', async () => {
    const harness = await createCachedHarness(59 * MINUTE_MS);
    const { result } = await harness.launch(useMixedForecast);
    expect(result.current.forecast?.fetchedAt).toBe(START_TIME);
    expect(harness.fetchWeather).not.toHaveBeenCalled();
  });

  test('shows a stale cache before its refresh ends', async () => {
    const harness = await createCachedHarness(HOUR_MS);
    delayResponses(harness.fetchWeather, harness.provider.fetchWeather, 8000);
    const { result } = await harness.launch(useMixedForecast);
    expect(result.current).toMatchObject({
      status: 'ready',
      forecast: { fetchedAt: START_TIME },
    });
    await advanceTime(8000);
    expect(result.current.forecast?.fetchedAt).toBeGreaterThanOrEqual(START_TIME + HOUR_MS);
  });

  test('refreshes a cache that is dated in the future', async () => {
    const harness = await createCachedHarness(-HOUR_MS);
    await harness.launch(useMixedForecast);
    expect(harness.fetchWeather).toHaveBeenCalledTimes(1);
  });

  test.each(['timeout', 'rateLimited', 'invalidResponse'] as const)(
    'keeps the cache and its fetchedAt when the refresh fails with %s',
    async (kind) => {
      const harness = await createCachedHarness(2 * HOUR_MS);
      harness.fetchWeather.mockRejectedValue(new ServiceError(kind, 'Request failed'));
      (await harness.launch(useMixedForecast)).unmount();
      const { result } = await harness.launch(useMixedForecast);
      expect(result.current).toMatchObject({
        status: 'ready',
        hasRefreshFailed: true,
        forecast: { fetchedAt: START_TIME },
      });
    },
  );
});

describe('offline', () => {
  test('shows a stale cache and sends no request', async () => {
    const harness = await createCachedHarness(2 * DAY_MS);
    await harness.setOnline(false);
    const { result } = await harness.launch(useMixedForecast);
    expect(result.current).toMatchObject({ status: 'ready', forecast: { fetchedAt: START_TIME } });
    expect(harness.fetchWeather).not.toHaveBeenCalled();
  });

  test('has no forecast once its last hour passes', async () => {
    const harness = await createCachedHarness(12 * DAY_MS + 13.5 * HOUR_MS);
    await harness.setOnline(false);
    const { result } = await harness.launch(useMixedForecast);
    expect(result.current.status).toBe('ready');
    await advanceTime(30 * MINUTE_MS);
    expect(result.current).toMatchObject({ status: 'unavailable', forecast: undefined });
  });

  test('has no forecast without a cache, and loads it when the network returns', async () => {
    const harness = createHarness();
    await harness.setOnline(false);
    const { result } = await harness.launch(useMixedForecast);
    expect(result.current.status).toBe('unavailable');
    await harness.setOnline(true);
    expect(result.current.status).toBe('ready');
  });
});

describe('refreshing', () => {
  test('happens when the cache turns 60 minutes old', async () => {
    const harness = await createCachedHarness(40 * MINUTE_MS);
    await harness.launch(useMixedForecast);
    await advanceTime(19 * MINUTE_MS);
    expect(harness.fetchWeather).not.toHaveBeenCalled();
    await advanceTime(MINUTE_MS);
    expect(harness.fetchWeather).toHaveBeenCalledTimes(1);
  });

  test('waits for the return to the foreground', async () => {
    const harness = await createCachedHarness(40 * MINUTE_MS);
    await harness.launch(useMixedForecast);
    await harness.setAppState('background');
    await advanceTime(30 * MINUTE_MS);
    expect(harness.fetchWeather).not.toHaveBeenCalled();
    await harness.setAppState('active');
    expect(harness.fetchWeather).toHaveBeenCalledTimes(1);
  });

  test('downloads a fresh forecast again on request', async () => {
    const harness = await createCachedHarness(MINUTE_MS);
    const { result } = await harness.launch(useMixedForecast);
    await act(() => result.current.refresh());
    await advanceTime();
    expect(result.current.forecast?.fetchedAt).toBeGreaterThan(START_TIME);
  });

  test.each([
    [new ServiceError('serverError', 'Status 500'), 15_000],
    [new ServiceError('rateLimited', 'Status 429', { retryAfterMs: 90_000 }), 90_000],
  ])('retries after %s in %i ms', async (error, delayMs) => {
    const harness = createHarness();
    harness.fetchWeather.mockRejectedValueOnce(error);
    const { result } = await harness.launch(useMixedForecast);
    await advanceTime(delayMs - 1000);
    expect(result.current.status).toBe('unavailable');
    await advanceTime(1000);
    expect(result.current).toMatchObject({ status: 'ready', hasRefreshFailed: false });
  });

  test('logs the cause of a failure', async () => {
    const harness = createHarness();
    const error = new ServiceError('serverError', 'Status 500');
    harness.fetchWeather.mockRejectedValue(error);
    await harness.launch(useMixedForecast);
    expect(harness.logger.entries).toEqual([{ operation: 'Download forecast', error }]);
  });

  test('does not retry a rejected request', async () => {
    const harness = createHarness();
    harness.fetchWeather.mockRejectedValue(new ServiceError('rejected', 'Status 400'));
    await harness.launch(useMixedForecast);
    await advanceTime(HOUR_MS);
    expect(harness.fetchWeather).toHaveBeenCalledTimes(1);
  });
});

describe('removal', () => {
  test("drops a moved spot's entries and keeps those of a spot nearby", async () => {
    const harness = createHarness();
    const nearbySpot = { ...SPOT, lon: -2.761 };
    const useSpots = (spots: (typeof SPOT)[]) => {
      useSpotStates(spots, 'mixed');
      return useRuntime();
    };
    const { result, rerender } = await harness.launch(useSpots, [SPOT, nearbySpot]);
    act(() => {
      rerender([nearbySpot]);
      removeResources(result.current, getForecastKeyPrefix(SPOT));
    });
    await advanceTime();
    expect([...(await harness.storage.getAllKeys())].sort()).toEqual([
      'cache:forecast:47.65,-2.761:marine',
      'cache:forecast:47.65,-2.761:mixed',
      'cache:forecast:47.65,-2.761:waves',
      'cache:index',
    ]);
  });

  test('writes nothing back from a request in flight after the cache is cleared', async () => {
    const harness = createHarness();
    delayResponses(harness.fetchWeather, harness.provider.fetchWeather, 1000);
    const { result } = await harness.launch(() => {
      useMixedForecast();
      return useRuntime();
    });
    act(() => removeResources(result.current, ''));
    await advanceTime(1000);
    expect(await harness.storage.getAllKeys()).toEqual([]);
  });
});

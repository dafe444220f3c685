import type { ForecastModel } from '@/domain/forecast/forecast';
import { getHourAt } from '@/domain/forecast/forecast-days';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { useSpotForecast } from '@/hooks/forecast/use-spot-forecast';
import { useSpotForecasts } from '@/hooks/forecast/use-spot-forecasts';
import { ServiceError } from '@/services/service-error';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { createFakeForecastProvider } from '../fakes/fake-forecast-provider';
import { advanceTime, createHarness, delayResponses, SPOT, START_TIME } from './forecast-harness';

const useMixedForecast = () => useSpotForecast(SPOT, 'mixed');
const useAromeForecast = () => useSpotForecast(SPOT, 'arome');
const SERVER_ERROR = new ServiceError('serverError', 'Status 500');

describe('loading', () => {
  test('is loading until the wind arrives', async () => {
    const harness = createHarness();
    delayResponses(harness.fetchWeather, harness.provider.fetchWeather, 1000);
    const { result } = await harness.launch(useMixedForecast);
    expect(result.current).toMatchObject({ status: 'loading', forecast: undefined });
    await advanceTime(1000);
    expect(result.current.status).toBe('ready');
  });

  test('shows the wind before the marine data arrives', async () => {
    const harness = createHarness();
    delayResponses(harness.fetchMarine, harness.provider.fetchMarine, 1000);
    const { result } = await harness.launch(useMixedForecast);
    expect(result.current.forecast?.seaStatus).toBe('loading');
    await advanceTime(1000);
    expect(result.current.forecast?.seaStatus).toBe('available');
  });

  test('keeps the wind usable when the marine request fails', async () => {
    const harness = createHarness();
    harness.fetchMarine.mockRejectedValue(SERVER_ERROR);
    const { result } = await harness.launch(useMixedForecast);
    expect(result.current).toMatchObject({
      status: 'ready',
      hasRefreshFailed: false,
      forecast: { seaStatus: 'failed' },
    });
  });

  test('is failed when the weather request fails with no cache', async () => {
    const harness = createHarness();
    harness.fetchWeather.mockRejectedValue(SERVER_ERROR);
    const { result } = await harness.launch(useMixedForecast);
    expect(result.current.status).toBe('failed');
  });

  test('requests no marine data for flat water', async () => {
    const harness = createHarness();
    const { result } = await harness.launch(() =>
      useSpotForecast({ ...SPOT, isFlatWater: true }, 'mixed'),
    );
    expect(result.current.forecast?.seaStatus).toBe('flatWater');
    expect(harness.fetchMarine).not.toHaveBeenCalled();
  });

  test('prioritizes its position only while it is on screen', async () => {
    const harness = createHarness();
    const releasePriority = jest.fn();
    harness.prioritizePosition.mockReturnValue(releasePriority);
    const useForecast = (isOnScreen: boolean) => useSpotForecast(SPOT, 'mixed', { isOnScreen });
    const { rerender } = await harness.launch(useForecast, true);
    rerender(false);
    expect(harness.prioritizePosition.mock.calls).toEqual([[{ lat: SPOT.lat, lon: SPOT.lon }]]);
    expect(releasePriority).toHaveBeenCalledTimes(1);
  });
});

describe('models', () => {
  test('loads only the requested model when it reaches day 12, and shares marine data', async () => {
    const harness = createHarness();
    const useForecast = (model: ForecastModel) => useSpotForecast(SPOT, model);
    const { rerender } = await harness.launch(useForecast, 'gfs');
    rerender('ecmwf');
    await advanceTime();
    expect(harness.fetchWeather.mock.calls.map(([, model]) => model)).toEqual(['gfs', 'ecmwf']);
    expect(harness.fetchMarine).toHaveBeenCalledTimes(1);
  });

  test("fills AROME's later days from Mixed", async () => {
    const { result } = await createHarness(createFakeForecastProvider()).launch(useAromeForecast);
    const { forecast } = result.current;
    const getModel = (time: number) => forecast && getHourAt(forecast, time)?.model;
    expect([getModel(START_TIME), getModel(START_TIME + 11 * DAY_MS)]).toEqual(['arome', 'mixed']);
  });

  test("shows Mixed outside the model's area", async () => {
    const provider = createConstantForecastProvider({}, { uncoveredModels: ['arome'] });
    const { result } = await createHarness(provider).launch(useAromeForecast);
    expect(result.current).toMatchObject({ status: 'ready', forecast: { isModelCovered: false } });
  });
});

describe('identity', () => {
  test('keeps the forecast when the spot is starred and when the clock ticks', async () => {
    const useForecast = (spot: typeof SPOT & { favourite: boolean }) =>
      useSpotForecast(spot, 'mixed');
    const { result, rerender } = await createHarness().launch(useForecast, {
      ...SPOT,
      favourite: false,
    });
    const { forecast } = result.current;
    rerender({ ...SPOT, favourite: true });
    await advanceTime(30 * MINUTE_MS);
    expect(forecast).toBeDefined();
    expect(result.current.forecast).toBe(forecast);
  });

  test('shares one request and one forecast with useSpotForecasts', async () => {
    const harness = createHarness();
    const { result } = await harness.launch(() => ({
      single: useMixedForecast(),
      multiple: useSpotForecasts([{ ...SPOT, isFlatWater: true }, SPOT], 'mixed'),
    }));
    const { single, multiple } = result.current;
    expect(multiple.map(({ forecast }) => forecast?.seaStatus)).toEqual(['flatWater', 'available']);
    expect(multiple[1]?.forecast).toBe(single.forecast);
    expect(harness.fetchWeather).toHaveBeenCalledTimes(1);
  });
});

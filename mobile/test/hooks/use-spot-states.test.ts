import type { ForecastModel } from '@/domain/forecast/forecast';
import { getHourAt } from '@/domain/forecast/forecast-days';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { useSpotState, useSpotStates } from '@/hooks/forecast/use-spot-states';
import { ServiceError } from '@/services/service-error';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { createFakeForecastProvider } from '../fakes/fake-forecast-provider';
import { advanceTime, createHarness, delayResponses, SPOT, START_TIME } from './forecast-harness';

const useMixedForecast = () => useSpotState(SPOT, 'mixed');
const useAromeForecast = () => useSpotState(SPOT, 'arome');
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

  test('is unavailable when the weather request fails with no cache', async () => {
    const harness = createHarness();
    harness.fetchWeather.mockRejectedValue(SERVER_ERROR);
    const { result } = await harness.launch(useMixedForecast);
    expect(result.current.status).toBe('unavailable');
  });

  test('requests no marine data for flat water', async () => {
    const harness = createHarness();
    const { result } = await harness.launch(() =>
      useSpotState({ ...SPOT, isFlatWater: true }, 'mixed'),
    );
    expect(result.current.forecast?.seaStatus).toBe('flatWater');
    expect(harness.fetchMarine).not.toHaveBeenCalled();
  });
});

describe('models', () => {
  test('share Mixed and the marine data', async () => {
    const harness = createHarness();
    const useForecast = (model: ForecastModel) => useSpotState(SPOT, model);
    const { rerender } = await harness.launch(useForecast, 'gfs');
    rerender('ecmwf');
    await advanceTime();
    expect(harness.fetchWeather.mock.calls.map(([, model]) => model)).toEqual([
      'mixed',
      'gfs',
      'ecmwf',
    ]);
    expect(harness.fetchMarine).toHaveBeenCalledTimes(2);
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
    expect(result.current).toMatchObject({
      status: 'ready',
      forecast: { modelStatus: 'notCovered' },
    });
  });
});

test('shows 17 stale forecasts before any request ends', async () => {
  const spots = Array.from({ length: 17 }, (_, index) => ({ ...SPOT, lat: 40 + index }));
  const useStates = () => useSpotStates(spots, 'gfs').states;
  const harness = createHarness();
  (await harness.launch(useStates)).unmount();
  jest.setSystemTime(START_TIME + 2 * HOUR_MS);
  delayResponses(harness.fetchWeather, harness.provider.fetchWeather, 8000);
  delayResponses(harness.fetchMarine, harness.provider.fetchMarine, 8000);
  const { result } = await harness.launch(useStates);
  expect(result.current.map(({ forecast }) => forecast?.seaStatus)).toEqual(
    spots.map(() => 'available'),
  );
});

describe('identity', () => {
  test('keeps the forecast when the spot is starred and when the clock ticks', async () => {
    const useForecast = (spot: typeof SPOT) => useSpotState(spot, 'mixed');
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

  test('shares one request and one forecast with useSpotStates', async () => {
    const harness = createHarness();
    const { result } = await harness.launch(() => ({
      single: useMixedForecast(),
      multiple: useSpotStates([{ ...SPOT, isFlatWater: true }, SPOT], 'mixed').states,
    }));
    const { single, multiple } = result.current;
    expect(multiple.map(({ forecast }) => forecast?.seaStatus)).toEqual(['flatWater', 'available']);
    expect(multiple[1]?.forecast).toBe(single.forecast);
    expect(harness.fetchWeather).toHaveBeenCalledTimes(1);
  });
});

import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { RuntimeProvider } from '@/hooks/runtime-provider';
import { ServicesContext, type Services } from '@/services/services';
import { openStorage } from '@/stores/storage/storage-handle';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { createManualNetworkMonitor } from '../fakes/manual-network-monitor';
import { createMemoryLogger } from '../fakes/memory-logger';
import { createMemoryStorage } from '../fakes/memory-storage';
import { buildSpot } from '../helpers/builders';

export const SPOT = buildSpot({ lat: 47.65, lon: -2.76 });
export const START_TIME = Date.parse('2027-06-11T10:00:00+02:00');

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

/** Advances the clock by `durationMs`, then lets dependent queries and their renders finish. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Makes `mock` resolve like `fetchValue`, `delayMs` after each call. */
export function delayResponses<Value, Args extends unknown[]>(
  mock: jest.Mock<Promise<Value>, Args>,
  fetchValue: (...args: Args) => Promise<Value>,
  delayMs: number,
): void {
  mock.mockImplementation(async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return fetchValue(...args);
  });
}

/** One phone: its storage outlasts each `launch`, and its network and app state can be set. */
export function createHarness(provider = createConstantForecastProvider()) {
  const forecast = {
    fetchWeather: jest.fn(provider.fetchWeather),
    fetchMarine: jest.fn(provider.fetchMarine),
    fetchLand: jest.fn(provider.fetchLand),
    fetchPastWeather: jest.fn(provider.fetchPastWeather),
    fetchPastMarine: jest.fn(provider.fetchPastMarine),
    prioritizePosition: jest.fn(provider.prioritizePosition),
  };
  const storage = createMemoryStorage();
  const logger = createMemoryLogger();

  const network = createManualNetworkMonitor();

  const appStateListeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  // The forecast hooks use no other service.
  const services = {
    forecast,
    beacons: {},
    storage,
    network,
    logger,
  } as Partial<Services> as Services;
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>
      <RuntimeProvider>{children}</RuntimeProvider>
    </ServicesContext>
  );

  return {
    ...forecast,
    provider,
    storage,
    logger,
    async launch<Result, Props>(useHook: (props: Props) => Result, initialProps?: NoInfer<Props>) {
      await openStorage(storage, logger);
      const view = renderHook(useHook, { wrapper, initialProps });
      await advanceTime();
      return view;
    },
    async setOnline(isOnline: boolean) {
      act(() => network.setOnline(isOnline));
      await advanceTime();
    },
    async setAppState(state: AppStateStatus) {
      act(() => appStateListeners.forEach((listener) => listener(state)));
      await advanceTime();
    },
  };
}

/** Wrappers that apply the dev panel's state to a real adapter or to a stand-in. */
import type { ForecastProvider } from '@/services/forecast-provider';
import type { LocationProvider } from '@/services/location-provider';
import type { NetworkMonitor } from '@/services/network-monitor';

import { createConstantForecastProvider } from '../test/fakes/constant-forecast-provider';
import { callService } from './call-service';
import { devStore } from './dev-store';

export function controlForecast(provider: ForecastProvider): ForecastProvider {
  function selectProvider(): ForecastProvider {
    const { constantWeather } = devStore.getState();
    return constantWeather ? createConstantForecastProvider(constantWeather) : provider;
  }

  return {
    fetchWeather: (...args) => callService('weather', () => selectProvider().fetchWeather(...args)),
    fetchMarine: (...args) => callService('marine', () => selectProvider().fetchMarine(...args)),
    prioritizePosition: (position) => provider.prioritizePosition(position),
  };
}

export function controlNetwork(monitor: NetworkMonitor): NetworkMonitor {
  return {
    subscribe(listener) {
      let isDeviceOnline = true;
      const notifyListener = () => listener(isDeviceOnline && !devStore.getState().isOffline);
      const unsubscribeFromStore = devStore.subscribe(notifyListener);
      const unsubscribeFromMonitor = monitor.subscribe((isOnline) => {
        isDeviceOnline = isOnline;
        notifyListener();
      });
      notifyListener();
      return () => {
        unsubscribeFromStore();
        unsubscribeFromMonitor();
      };
    },
  };
}

export function controlLocation(provider: LocationProvider): LocationProvider {
  return {
    async requestPosition() {
      const { isLocationDenied, position } = devStore.getState();
      if (isLocationDenied) return { status: 'denied' };
      return position ? { status: 'found', position } : provider.requestPosition();
    },
    async getKnownPosition() {
      const { isLocationDenied, position } = devStore.getState();
      if (isLocationDenied) return null;
      return position ?? provider.getKnownPosition();
    },
  };
}

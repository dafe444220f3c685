/** Wrappers that apply the dev panel's state to a real adapter or to a stand-in. */
import type { BeaconProvider } from '@/services/beacon-provider';
import type { BundledData } from '@/services/bundled-data';
import { FeedError, type FeedReader } from '@/services/feed-reader';
import type { ForecastProvider } from '@/services/forecast-provider';
import type { LocationProvider } from '@/services/location-provider';
import type { NetworkMonitor } from '@/services/network-monitor';
import type { ReportsApi } from '@/services/reports-api';
import { ServiceError } from '@/services/service-error';
import type { SummaryModel } from '@/services/summary-model';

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
    fetchLand: (...args) => callService('land', () => selectProvider().fetchLand(...args)),
    fetchPastWeather: (...args) =>
      callService('weather', () => selectProvider().fetchPastWeather(...args)),
    fetchPastMarine: (...args) =>
      callService('marine', () => selectProvider().fetchPastMarine(...args)),
    prioritizePosition: (position) => provider.prioritizePosition(position),
  };
}

export function controlBeacons({ fetchStations, fetchAirfields }: BeaconProvider): BeaconProvider {
  return {
    fetchStations:
      fetchStations && ((...args) => callService('stations', () => fetchStations(...args))),
    fetchAirfields:
      fetchAirfields && ((...args) => callService('airfields', () => fetchAirfields(...args))),
  };
}

export function controlReports(api: ReportsApi): ReportsApi {
  let postCount = 0;
  return {
    listReports: (...args) => callService('reports', () => api.listReports(...args)),
    async postReport(...args) {
      const report = await callService('reports', () => api.postReport(...args));
      if (++postCount === 1 && devStore.getState().losesFirstPostResponse) {
        throw new ServiceError('timeout', 'losesFirstPostResponse is true');
      }
      return report;
    },
    flagReport: (...args) => callService('reports', () => api.flagReport(...args)),

    /** Disconnects while the dev state has any fault that concerns reports. */
    subscribeToReports(area, listener) {
      let unsubscribeFromApi: (() => void) | undefined;
      function updateSubscription(): void {
        const { isOffline, losesFirstPostResponse, serviceModes } = devStore.getState();
        if (
          !isOffline &&
          !losesFirstPostResponse &&
          (serviceModes.reports ?? 'normal') === 'normal'
        ) {
          unsubscribeFromApi ??= api.subscribeToReports(area, listener);
          return;
        }
        unsubscribeFromApi?.();
        unsubscribeFromApi = undefined;
        listener.onLiveChange(false);
      }
      const unsubscribeFromStore = devStore.subscribe(updateSubscription);
      updateSubscription();
      return () => {
        unsubscribeFromStore();
        unsubscribeFromApi?.();
      };
    },
  };
}

function rethrowAsFeedError(error: unknown): never {
  if (!(error instanceof ServiceError)) throw error;
  throw error.kind === 'unreachable'
    ? new FeedError('unreachable', error.message, { cause: error })
    : new FeedError('httpError', error.message, { cause: error, status: 500 });
}

export function controlFeeds(reader: FeedReader): FeedReader {
  return {
    fetchFeed: (...args) =>
      callService('feeds', () => reader.fetchFeed(...args)).catch(rethrowAsFeedError),
    findFeed: (...args) =>
      callService('feeds', () => reader.findFeed(...args)).catch(rethrowAsFeedError),
  };
}

export function controlSummaryModel(model: SummaryModel): SummaryModel {
  return {
    writeSummary: async (...args) =>
      devStore.getState().isOffline ? { failure: 'unreachable' } : model.writeSummary(...args),
  };
}

export function controlBundledData(data: BundledData): BundledData {
  return {
    async readBytes(...args) {
      if (devStore.getState().isBundledDataUnreadable) {
        throw new Error(`Asset ${args[0]}: isBundledDataUnreadable is true`);
      }
      return data.readBytes(...args);
    },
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

import { Platform } from 'react-native';

import { createBeaconProvider } from '@/api/beacons/beacon-provider';
import { createFeedReader } from '@/api/feeds/feed-reader';
import { createForecastProvider } from '@/api/forecast/forecast-provider';
import { createReportsApi } from '@/api/reports/reports-api';
import type { Services } from '@/services/services';

import { createFakeBeaconProvider } from '../test/fakes/fake-beacon-provider';
import { createFakeForecastProvider } from '../test/fakes/fake-forecast-provider';
import {
  controlBeacons,
  controlBundledData,
  controlFeeds,
  controlForecast,
  controlLocation,
  controlNetwork,
  controlReports,
  controlSummaryModel,
} from './controlled-services';
import type { ServiceUrls } from './dev-state';
import { loadSampleReports } from './sample-data/load-sample-reports';
import { backgroundTaskStandIn, notificationsStandIn } from './stand-ins/alert-stand-ins';
import { browserServices } from './stand-ins/browser-services';
import { fakeSummaryModel } from './stand-ins/fake-summary-model';
import { createMemoryReportsApi } from './stand-ins/memory-reports-api';
import { addSampleFeeds } from './stand-ins/sample-feed-reader';

type DeviceServicesModule = typeof import('@/device/device-services');

const platformServices =
  Platform.OS === 'web'
    ? browserServices
    : // eslint-disable-next-line @typescript-eslint/no-require-imports -- react-native-maps throws when a browser evaluates it.
      (require('@/device/device-services') as DeviceServicesModule).deviceServices;

export interface DevServices extends Services {
  /** Bypasses the dev panel's network and service modes. Rejects for a configured server. */
  loadSampleReports(): Promise<void>;
}

/** Uses the real adapter for each service that has an address, and its stand-in otherwise. */
export function createDevServices(urls: ServiceUrls): DevServices {
  const { forecastApiUrl, marineApiUrl, stationApiUrl, metarApiUrl, reportsApiUrl } = urls;
  const forecast =
    forecastApiUrl && marineApiUrl
      ? createForecastProvider({ forecastApiUrl, marineApiUrl })
      : createFakeForecastProvider();
  const beacons =
    stationApiUrl || metarApiUrl
      ? createBeaconProvider({ stationApiUrl, metarApiUrl })
      : createFakeBeaconProvider();
  const reports = reportsApiUrl ? createReportsApi(reportsApiUrl) : createMemoryReportsApi();

  return {
    ...platformServices,
    forecast: controlForecast(forecast),
    beacons: controlBeacons(beacons),
    reports: controlReports(reports),
    feeds: controlFeeds(addSampleFeeds(createFeedReader())),
    summaryModel: controlSummaryModel(fakeSummaryModel),
    bundledData: controlBundledData(platformServices.bundledData),
    network: controlNetwork(platformServices.network),
    location: controlLocation(platformServices.location),
    notifications: notificationsStandIn,
    backgroundTask: backgroundTaskStandIn,
    loadSampleReports: () => loadSampleReports(reports, reportsApiUrl),
  };
}

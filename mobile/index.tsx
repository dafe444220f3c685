import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { fetch } from 'expo/fetch';

import { createBeaconProvider } from '@/api/beacons/beacon-provider';
import { createFeedReader } from '@/api/feeds/feed-reader';
import { createForecastProvider } from '@/api/forecast/forecast-provider';
import { createReportsApi } from '@/api/reports/reports-api';
import { createChatCompletionsModel } from '@/api/summary/summary-model';
import { AppRoot } from '@/app-root';
import { deviceServices } from '@/device/device-services';
import { defineAlertTask } from '@/hooks/alerts/define-alert-task';
import type { Services } from '@/services/services';

// app.config.ts refuses to build without these addresses. One beacon address is enough.
const services: Services = {
  ...deviceServices,
  forecast: createForecastProvider({
    forecastApiUrl: process.env.EXPO_PUBLIC_FORECAST_API_URL!,
    marineApiUrl: process.env.EXPO_PUBLIC_MARINE_API_URL!,
  }),
  beacons: createBeaconProvider({
    stationApiUrl: process.env.EXPO_PUBLIC_STATION_API_URL,
    metarApiUrl: process.env.EXPO_PUBLIC_METAR_API_URL,
    userAgent: 'Shorecall',
  }),
  summaryModel: createChatCompletionsModel({ fetch, logger: deviceServices.logger }),
  reports: createReportsApi(process.env.EXPO_PUBLIC_REPORTS_API_URL!),
  feeds: createFeedReader(),
};

defineAlertTask(services);

function ProductionApp() {
  return <AppRoot services={services} />;
}

registerRootComponent(ProductionApp);

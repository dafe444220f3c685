import { Platform } from 'react-native';

import { createForecastProvider } from '@/api/forecast-provider';
import type { Services } from '@/services/services';

import { createFakeForecastProvider } from '../test/fakes/fake-forecast-provider';
import {
  controlForecast,
  controlLocation,
  controlNetwork,
  controlReports,
} from './controlled-services';
import { browserServices } from './stand-ins/browser-services';
import { createMemoryReportsApi } from './stand-ins/memory-reports-api';

type DeviceServicesModule = typeof import('@/device/device-services');

const platformServices =
  Platform.OS === 'web'
    ? browserServices
    : // eslint-disable-next-line @typescript-eslint/no-require-imports -- react-native-maps throws when a browser evaluates it.
      (require('@/device/device-services') as DeviceServicesModule).deviceServices;

const forecastApiUrl = process.env.EXPO_PUBLIC_FORECAST_API_URL;
const marineApiUrl = process.env.EXPO_PUBLIC_MARINE_API_URL;

const forecast =
  forecastApiUrl && marineApiUrl
    ? createForecastProvider({ forecastApiUrl, marineApiUrl })
    : createFakeForecastProvider();

export const isForecastLive = Boolean(forecastApiUrl && marineApiUrl);

export const devServices: Services = {
  ...platformServices,
  forecast: controlForecast(forecast),
  reports: controlReports(createMemoryReportsApi()),
  network: controlNetwork(platformServices.network),
  location: controlLocation(platformServices.location),
};

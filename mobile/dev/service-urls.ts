import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { DevState, ServiceUrls } from './dev-state';

/** The server that `npm run dev` starts is on the same host as Expo's dev server. */
export function getLocalServerUrl(): string | undefined {
  const port = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;
  const expoHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  return port && expoHost ? `http://${new URL(`http://${expoHost}`).hostname}:${port}` : undefined;
}

export function getServiceUrls({ serviceUrls }: DevState): ServiceUrls {
  return (
    serviceUrls ?? {
      forecastApiUrl: process.env.EXPO_PUBLIC_FORECAST_API_URL,
      marineApiUrl: process.env.EXPO_PUBLIC_MARINE_API_URL,
      stationApiUrl: process.env.EXPO_PUBLIC_STATION_API_URL,
      metarApiUrl: process.env.EXPO_PUBLIC_METAR_API_URL,
      reportsApiUrl: process.env.EXPO_PUBLIC_REPORTS_API_URL || getLocalServerUrl(),
    }
  );
}

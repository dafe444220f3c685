import type { Position } from '@/domain/spot';

import type { HourConditions } from '../test/fakes/constant-forecast-provider';

/** Holds `{ "state": Partial<DevState>, "version": 0 }`. Browser tests preset it. */
export const DEV_STATE_KEY = 'dev:state';

/** Holds a `Partial<NotificationsState>`. */
export const DEV_NOTIFICATIONS_KEY = 'dev:notifications';

export const SLOW_DELAY_MS = 8_000;

/** The remote services that can be made slow or failing, with their labels in the dev panel. */
export const REMOTE_SERVICE_LABELS = {
  weather: 'Weather forecast',
  marine: 'Marine forecast',
  land: 'Land temperature',
  stations: 'Wind stations',
  airfields: 'Airfields',
  reports: 'Reports',
  feeds: 'News feeds',
};
export type RemoteService = keyof typeof REMOTE_SERVICE_LABELS;

export type ServiceMode = 'normal' | 'slow' | 'failing' | 'slowFailingOnce' | 'pending';

/** A service without an address uses its stand-in. */
export interface ServiceUrls {
  forecastApiUrl?: string;
  marineApiUrl?: string;
  stationApiUrl?: string;
  metarApiUrl?: string;
  reportsApiUrl?: string;
}

export interface DevState {
  /** Replaces all of the configured addresses. Read once, at startup. */
  serviceUrls: ServiceUrls | null;
  /** Loads the sample reports at startup, since the stand-in keeps none across a reload. */
  hasSampleReports: boolean;
  /** The first post is stored, and then rejects as if its response were lost. */
  losesFirstPostResponse: boolean;
  isOffline: boolean;
  /** A service without an entry is 'normal'. */
  serviceModes: Partial<Record<RemoteService, ServiceMode>>;
  /** Makes every read of the shoreline and the tide gauges fail. */
  isBundledDataUnreadable: boolean;
  /** Replaces the device's position. */
  position: Position | null;
  isLocationDenied: boolean;
  /** Replaces the forecast with these values in every hour. */
  constantWeather: Partial<HourConditions> | null;
}

export const DEFAULT_DEV_STATE: DevState = {
  serviceUrls: null,
  hasSampleReports: false,
  losesFirstPostResponse: false,
  isOffline: false,
  serviceModes: {},
  isBundledDataUnreadable: false,
  position: null,
  isLocationDenied: false,
  constantWeather: null,
};

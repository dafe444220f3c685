import { createContext, use, type ComponentType } from 'react';

import type { Settings } from '@/domain/settings';

import type { BackgroundTask } from './background-task';
import type { BeaconProvider } from './beacon-provider';
import type { BundledData } from './bundled-data';
import type { DateTimeInputProps } from './date-time-input';
import type { FeedReader } from './feed-reader';
import type { FileExchange } from './file-exchange';
import type { ForecastProvider } from './forecast-provider';
import type { KeyValueStorage } from './key-value-storage';
import type { LocationProvider } from './location-provider';
import type { Logger } from './logger';
import type { MapViewProps } from './map-view';
import type { NetworkMonitor } from './network-monitor';
import type { Notifications } from './notifications';
import type { ReportsApi } from './reports-api';
import type { SecretStorage } from './secret-storage';
import type { Speech } from './speech';
import type { SummaryModel } from './summary-model';

/** Everything outside the app's own code. Each entry point supplies its own implementations. */
export interface Services {
  forecast: ForecastProvider;
  beacons: BeaconProvider;
  reports: ReportsApi;
  feeds: FeedReader;
  summaryModel: SummaryModel;
  speech: Speech;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  bundledData: BundledData;
  files: FileExchange;
  network: NetworkMonitor;
  location: LocationProvider;
  notifications: Notifications;
  backgroundTask: BackgroundTask;
  logger: Logger;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  MapView: ComponentType<MapViewProps>;
  /** Makes the keyboard, pickers and other system controls follow the rider's setting. */
  setSystemAppearance: (appearance: Settings['appearance']) => void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services/services';

import { backgroundTask } from './background-task';
import { bundledData } from './bundled-data';
import { NativeDateTimeInput } from './date-time-input';
import { fileExchange } from './file-exchange';
import { fileLogger } from './file-logger';
import { GoogleMapView } from './google-map-view';
import { locationProvider } from './location-provider';
import { networkMonitor } from './network-monitor';
import { notifications } from './notifications';
import { secretStorage } from './secret-storage';
import { speech } from './speech';
import { setSystemAppearance } from './system-appearance';

/** The services that the phone itself provides. */
export const deviceServices = {
  storage: AsyncStorage,
  secrets: secretStorage,
  speech,
  bundledData,
  files: fileExchange,
  network: networkMonitor,
  location: locationProvider,
  notifications,
  backgroundTask,
  logger: fileLogger,
  DateTimeInput: NativeDateTimeInput,
  MapView: GoogleMapView,
  setSystemAppearance,
} satisfies Partial<Services>;

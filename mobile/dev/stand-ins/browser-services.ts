import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services/services';

import { createFixedLocationProvider } from '../../test/fakes/fixed-location-provider';
import { createManualNetworkMonitor } from '../../test/fakes/manual-network-monitor';
import { createMemoryLogger } from '../../test/fakes/memory-logger';
import { createMemorySecretStorage } from '../../test/fakes/memory-secret-storage';
import { browserBundledData } from './browser-bundled-data';
import { BrowserDateTimeInput } from './browser-date-time-input';
import { browserFileExchange } from './browser-file-exchange';
import { browserSpeech } from './browser-speech';
import { CoastMapView } from './coast-map-view';

/** A browser's replacements for the services that a phone provides. */
export const browserServices = {
  storage: AsyncStorage,
  secrets: createMemorySecretStorage(),
  speech: browserSpeech,
  bundledData: browserBundledData,
  files: browserFileExchange,
  network: createManualNetworkMonitor(),
  location: createFixedLocationProvider(),
  logger: createMemoryLogger(),
  DateTimeInput: BrowserDateTimeInput,
  MapView: CoastMapView,
  setSystemAppearance: () => undefined,
} satisfies Partial<Services>;

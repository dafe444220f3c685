import { createRuntime, type Runtime, type RuntimeServices } from '@/queries/runtime';
import type { KeyValueStorage } from '@/services/key-value-storage';
import { createPersistentCache } from '@/stores/storage/persistent-cache';

import { createMemoryReportsApi } from '../../dev/stand-ins/memory-reports-api';
import { sampleFeedReader } from '../../dev/stand-ins/sample-feed-reader';
import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { createFileBundledData } from '../fakes/file-bundled-data';
import { createManualNetworkMonitor } from '../fakes/manual-network-monitor';
import { createMemoryLogger } from '../fakes/memory-logger';
import { createMemoryStorage } from '../fakes/memory-storage';
import { createConnection } from './storage-connection';

/** Creates a runtime on fakes. To simulate a restart, create another on the same `storage`. */
export function createTestRuntime(
  services: Partial<RuntimeServices> = {},
  storage: KeyValueStorage = createMemoryStorage(),
): Runtime {
  const cache = createPersistentCache(createConnection(storage));
  return createRuntime(
    {
      forecast: createConstantForecastProvider(),
      beacons: {},
      reports: createMemoryReportsApi(),
      feeds: sampleFeedReader,
      bundledData: createFileBundledData(),
      network: createManualNetworkMonitor(),
      logger: createMemoryLogger(),
      ...services,
    },
    () => cache,
  );
}

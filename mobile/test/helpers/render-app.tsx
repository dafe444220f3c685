import path from 'node:path';

import { act, renderRouter, waitFor } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import type { Activity } from '@/domain/activity';
import type { Business } from '@/domain/business';
import type { Checklist } from '@/domain/checklist';
import type { GearItem } from '@/domain/gear';
import type { FeedSource } from '@/domain/news/feed-source';
import type { Session } from '@/domain/sessions/session';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { Spot } from '@/domain/spot';
import { ServicesContext, type Services } from '@/services/services';
import {
  activityCollection,
  businessCollection,
  checklistCollection,
  feedSourceCollection,
  gearCollection,
  settingsCollection,
  spotCollection,
} from '@/stores/collections';
import { usePendingConfirmation } from '@/stores/confirmation';
import { encodeSession } from '@/stores/session-format';
import { openStorage } from '@/stores/storage/storage-handle';

import { fakeSummaryModel } from '../../dev/stand-ins/fake-summary-model';
import { createMemoryReportsApi } from '../../dev/stand-ins/memory-reports-api';
import { sampleFeedReader } from '../../dev/stand-ins/sample-feed-reader';
import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { createFileBundledData } from '../fakes/file-bundled-data';
import { createFixedLocationProvider } from '../fakes/fixed-location-provider';
import { createManualBackgroundTask } from '../fakes/manual-background-task';
import { createManualNetworkMonitor } from '../fakes/manual-network-monitor';
import { createMemoryFileExchange } from '../fakes/memory-file-exchange';
import { createMemoryLogger } from '../fakes/memory-logger';
import { createMemoryNotifications } from '../fakes/memory-notifications';
import { createMemorySecretStorage } from '../fakes/memory-secret-storage';
import { createMemoryStorage } from '../fakes/memory-storage';
import { createRecordingSpeech } from '../fakes/recording-speech';
import { TEST_NOW } from './builders';
import { FakeDateTimeInput } from './fake-date-time-input';
import { FakeMapView } from './fake-map-view';

const ROUTES_DIRECTORY = path.resolve(__dirname, '../../src/app');

export interface RenderAppOptions {
  url?: string;
  spots?: Spot[];
  sessions?: Session[];
  /** Defaults to the eight starting activities. */
  activities?: Activity[];
  gear?: GearItem[];
  checklists?: Checklist[];
  businesses?: Business[];
  feedSources?: FeedSource[];
  /** The disclaimer is accepted unless this overrides it. */
  settings?: Partial<Settings>;
  services?: Partial<Services>;
  /** The fake clock's start, in epoch milliseconds. */
  now?: number;
}

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    forecast: createConstantForecastProvider(),
    beacons: { fetchStations: async () => [] },
    reports: createMemoryReportsApi(),
    feeds: sampleFeedReader,
    summaryModel: fakeSummaryModel,
    speech: createRecordingSpeech(),
    storage: createMemoryStorage(),
    secrets: createMemorySecretStorage(),
    bundledData: createFileBundledData(),
    files: createMemoryFileExchange(),
    network: createManualNetworkMonitor(),
    location: createFixedLocationProvider(),
    notifications: createMemoryNotifications(),
    backgroundTask: createManualBackgroundTask(),
    logger: createMemoryLogger(),
    DateTimeInput: FakeDateTimeInput,
    MapView: FakeMapView,
    setSystemAppearance: jest.fn(),
    ...overrides,
  };
}

/** Writes only the given collections, so that a storage from an earlier render keeps the others. */
async function seedStorage(
  { storage, logger }: Services,
  { spots, activities, gear, checklists, businesses, feedSources, settings }: RenderAppOptions,
): Promise<void> {
  const keys = await storage.getAllKeys();
  const hasSettings = keys.includes('data:settings');
  if (
    !spots &&
    !activities &&
    !gear &&
    !checklists &&
    !businesses &&
    !feedSources &&
    !settings &&
    hasSettings
  )
    return;
  await openStorage(storage, logger);
  if (spots) await spotCollection.update(() => spots);
  if (activities) await activityCollection.update(() => activities);
  if (gear) await gearCollection.update(() => gear);
  if (checklists) await checklistCollection.update(() => checklists);
  if (businesses) await businessCollection.update(() => businesses);
  if (feedSources) await feedSourceCollection.update(() => feedSources);
  await settingsCollection.update((stored) => ({
    ...(hasSettings
      ? stored
      : { ...DEFAULT_SETTINGS, tutorialDone: true, disclaimerAccepted: true }),
    ...settings,
  }));
}

/**
 * Renders the real routes on fakes and fake timers, and resolves once the first screen is drawn.
 * To simulate a restart, call `unmount` and render again with the returned `services`.
 */
export async function renderApp(options: RenderAppOptions = {}) {
  const { url = '/', now = TEST_NOW } = options;
  const services = createTestServices(options.services);
  await seedStorage(services, options);
  if (options.sessions) await services.storage.multiSet(options.sessions.map(encodeSession));
  usePendingConfirmation.setState(null, true);

  function ServicesProvider({ children }: { children: ReactNode }) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }

  jest.useFakeTimers({ now });
  const view = renderRouter(ROUTES_DIRECTORY, { initialUrl: url, wrapper: ServicesProvider });
  await advanceTime(0);
  await waitFor(() => expect(view.queryAllByText(/./)).not.toHaveLength(0));
  return Object.assign(view, { services });
}

/** Advances the fake clock, and runs the timers, promises and renders that become due. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

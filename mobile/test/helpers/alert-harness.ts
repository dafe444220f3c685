import { DEFAULT_ALERT_SETTINGS } from '@/domain/alerts/alert';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { defineAlertTask } from '@/hooks/alerts/define-alert-task';
import { getAppInstance } from '@/hooks/app-instance';
import type { ForecastProvider } from '@/services/forecast-provider';
import { settingsCollection, spotCollection } from '@/stores/collections';
import { openStorage } from '@/stores/storage/storage-handle';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { createManualBackgroundTask } from '../fakes/manual-background-task';
import { createMemoryLogger } from '../fakes/memory-logger';
import { createMemoryNotifications } from '../fakes/memory-notifications';
import { buildSpot, TEST_NOW } from './builders';
import { createTestServices } from './render-app';

export const FAVOURITE = buildSpot({ favourite: true });
const ALERTS_ON = { ...DEFAULT_ALERT_SETTINGS, isEveningOn: true, isChangeOn: true };

/** A phone with alerts on, one favourite and one other spot, on which the app has not started. */
export async function createAlertHarness(provider = createConstantForecastProvider()) {
  jest.useFakeTimers({ now: TEST_NOW });
  const fetchWeather = jest.fn<
    ReturnType<ForecastProvider['fetchWeather']>,
    Parameters<ForecastProvider['fetchWeather']>
  >(provider.fetchWeather);
  const notifications = createMemoryNotifications({ permission: 'granted' });
  const backgroundTask = createManualBackgroundTask();
  const logger = createMemoryLogger();
  const forecast = { ...provider, fetchWeather };
  const services = createTestServices({ forecast, notifications, backgroundTask, logger });
  await openStorage(services.storage, logger);
  await spotCollection.update(() => [FAVOURITE, buildSpot({ id: 'other', lat: 48, order: 1 })]);
  await settingsCollection.update(() => ({ ...DEFAULT_SETTINGS, alerts: ALERTS_ON }));
  defineAlertTask(services);
  return {
    ...getAppInstance(services),
    services,
    provider,
    fetchWeather,
    notifications,
    backgroundTask,
    logger,
    listScheduled: () => notifications.store.getState().scheduled,
  };
}

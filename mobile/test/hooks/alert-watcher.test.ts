import { focusManager } from '@tanstack/query-core';

import { DEFAULT_ALERT_SETTINGS } from '@/domain/alerts/alert';
import { HOUR_MS } from '@/domain/time';
import { DEBOUNCE_MS, watchAlertInputs } from '@/queries/alerts/watch-alert-inputs';
import { loadSpotStates } from '@/queries/spot-state';
import { spotCollection } from '@/stores/collections';
import { readPersonalData, replacePersonalData } from '@/stores/personal-data';
import { updateSettings } from '@/stores/settings';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { createAlertHarness, FAVOURITE } from '../helpers/alert-harness';

let app: Awaited<ReturnType<typeof createAlertHarness>>;
let runAlerts: jest.Mock;
let stopWatching: () => void;

const waitForRuns = () => jest.advanceTimersByTimeAsync(5 * DEBOUNCE_MS);

beforeEach(async () => {
  app = await createAlertHarness();
  await app.loadData();
  runAlerts = jest.fn(app.runAlerts);
  stopWatching = watchAlertInputs(app.runtime, runAlerts);
  await waitForRuns();
  runAlerts.mockClear();
});

afterEach(() => {
  stopWatching();
  jest.useRealTimers();
});

test('startup schedules the alerts', () => {
  expect(app.listScheduled()).not.toEqual([]);
});

test('startup registers the task', () => {
  expect(app.backgroundTask.isEnabled()).toBe(true);
});

test('no run follows the one at startup while the inputs are unchanged', async () => {
  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);

  expect(runAlerts).not.toHaveBeenCalled();
});

test('a burst of changes causes one run, in the new language and units', async () => {
  updateSettings({ language: 'fr' });
  updateSettings({ units: 'kmh' });
  await waitForRuns();
  expect(runAlerts).toHaveBeenCalledTimes(1);
  expect(app.listScheduled()[0]?.body).toMatch(/km\/h.*Prévision/);
});

test('removing the favourite cancels its alerts', async () => {
  await spotCollection.update(() => [{ ...FAVOURITE, favourite: false }]);
  await waitForRuns();
  expect(app.listScheduled()).toEqual([]);
});

test('a refresh by a screen reschedules', async () => {
  app.fetchWeather.mockImplementation(createConstantForecastProvider({ windKt: 3 }).fetchWeather);
  await loadSpotStates(app.runtime, [FAVOURITE], 'mixed', 'manual');
  await waitForRuns();
  expect(app.listScheduled()).toEqual([]);
});

test('a return to the foreground applies a permission that was withdrawn', async () => {
  focusManager.setFocused(false);
  app.notifications.store.setState({ permission: 'denied' });
  focusManager.setFocused(true);
  await waitForRuns();
  expect(app.listScheduled()).toEqual([]);
});

test('a failed download is not repeated by the runs that follow it', async () => {
  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);
  app.fetchWeather.mockRejectedValue(new Error('Unreachable'));
  updateSettings({ language: 'fr' });
  await waitForRuns();
  app.fetchWeather.mockClear();
  updateSettings({ language: 'en' });
  await waitForRuns();
  expect(app.fetchWeather).not.toHaveBeenCalled();
});

test('turning both alerts off cancels the alerts and the task', async () => {
  updateSettings({ alerts: DEFAULT_ALERT_SETTINGS });
  await waitForRuns();

  expect(app.listScheduled()).toEqual([]);
  expect(app.backgroundTask.isEnabled()).toBe(false);
});

test('a change after both alerts are turned off causes no further run', async () => {
  updateSettings({ alerts: DEFAULT_ALERT_SETTINGS });
  updateSettings({ language: 'fr' });
  await waitForRuns();

  expect(runAlerts).toHaveBeenCalledTimes(1);
});

test('an import with alerts off cancels them when the spots load after the settings', async () => {
  const { data } = await readPersonalData();
  const { storage } = app.services;
  const getItem = storage.getItem.bind(storage);
  jest.spyOn(storage, 'getItem').mockImplementation(async (key) => {
    if (key === 'data:spots') await new Promise((resolve) => setTimeout(resolve, 10));
    return getItem(key);
  });
  const settings = { ...data.settings, alerts: DEFAULT_ALERT_SETTINGS };
  await Promise.all([replacePersonalData({ ...data, settings }), waitForRuns()]);
  expect(app.listScheduled()).toEqual([]);
  expect(app.backgroundTask.isEnabled()).toBe(false);
});

import { focusManager } from '@tanstack/query-core';

import {
  activityCollection,
  gearCollection,
  settingsCollection,
  spotCollection,
} from '@/stores/collections';

import { getForecastKeyPrefix } from '../forecast-resources';
import type { Runtime } from '../runtime';
import { listAlertSpots } from './alert-inputs';
import { areAlertsOn } from './alert-runner';

export const DEBOUNCE_MS = 1000;

/** Calls `runAlerts` at once, and after each change of its inputs. Returns the unsubscribe function. */
export function watchAlertInputs(runtime: Runtime, runAlerts: () => Promise<void>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startRun(): void {
    clearTimeout(timer);
    timer = undefined;
    void runAlerts();
  }
  function requestRun(): void {
    if (!areAlertsOn()) return;
    clearTimeout(timer);
    timer = setTimeout(startRun, DEBOUNCE_MS);
  }

  const unsubscribers = [
    ...[spotCollection, activityCollection, gearCollection].map(({ store }) =>
      store.subscribe(requestRun),
    ),
    settingsCollection.store.subscribe((settings, previous) => {
      if (areAlertsOn(previous) && !areAlertsOn(settings)) startRun();
      else requestRun();
    }),
    focusManager.subscribe((isFocused) => {
      if (isFocused) requestRun();
      // Timers stop in the background.
      else if (timer !== undefined) startRun();
    }),
    // Only a success counts, and a run downloads only what is stale, so runs cannot loop.
    runtime.queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual)
        return;
      const key = String(event.query.queryKey[0]);
      if (listAlertSpots().some((spot) => key.startsWith(getForecastKeyPrefix(spot)))) requestRun();
    }),
  ];
  // With alerts off, this cancels what an interrupted cancellation left.
  if (areAlertsOn()) requestRun();
  else startRun();

  return () => {
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

import { LIKELY_WITHIN_MS } from '@/domain/planner/confidence';
import { listWindows, pickComparedSpots } from '@/domain/planner/planner';
import type { Spot } from '@/domain/spot';
import { MINUTE_MS } from '@/domain/time';
import { activityCollection, settingsCollection, spotCollection } from '@/stores/collections';

import { createStationsResource } from '../beacons';
import { loadResources, readStoredResources } from '../load-resources';
import { listComparisonResources, selectModelComparison } from '../model-comparison';
import { selectPlannerRows } from '../planner-rows';
import type { Trigger } from '../query-options';
import { UNREQUESTED_STATE, type Resource, type ResourceReader } from '../resource';
import type { Runtime } from '../runtime';
import { listSpotResources, selectSpotState } from '../spot-state';
import { listTideResources } from '../tides';

/** An automatic run does not repeat a download that failed more recently than this. */
const RETRY_DELAY_MS = 5 * MINUTE_MS;
const UNFINISHED_ERROR = new Error('The download did not finish before the deadline');

export function listAlertSpots(): Spot[] {
  return spotCollection.getValue().filter(({ favourite, isPaused }) => favourite && !isPaused);
}

/** Returns the planner rows of the favourites, each with the age and state of its forecast. */
export function selectAlertRows(runtime: Runtime, readResource: ResourceReader, now: number) {
  const { defaultModel } = settingsCollection.getValue();
  return listAlertSpots().flatMap((spot) => {
    const state = selectSpotState(runtime, readResource, spot, defaultModel, now);
    const isTideMissing = !!spot.tideRule && !state.conditions.tide;
    return selectPlannerRows(runtime, [state], activityCollection.getValue(), now).map((row) => ({
      ...row,
      // Without its shore, an offshore wind would be Go.
      plan: state.shore === 'failed' ? undefined : row.plan,
      forecast: state.forecast,
      fetchedAt: state.forecast?.fetchedAt ?? 0,
      hasRefreshFailed:
        state.hasRefreshFailed ||
        state.shore === 'failed' ||
        isTideMissing ||
        row.status !== 'ready',
    }));
  });
}

/** Returns the favourites with a window that their compared models could make likely. */
function listCandidateSpots(runtime: Runtime, readResource: ResourceReader): Spot[] {
  const now = Date.now();
  const { freeHours } = settingsCollection.getValue();
  const candidates = listWindows(selectAlertRows(runtime, readResource, now), {
    now,
    freeHours,
  }).filter(({ window }) => window.start - now <= LIKELY_WITHIN_MS);
  return pickComparedSpots(candidates, Infinity);
}

/** Returns a snapshot in which nothing is loading: an unfinished download reads as failed. */
async function readSettledResources(
  runtime: Runtime,
  resources: Resource<unknown>[],
): Promise<ResourceReader> {
  const states = new Map(
    resources.map(({ key }) => [key, runtime.queryClient.getQueryState([key])]),
  );
  const readStored = await readStoredResources(
    runtime,
    resources.filter(({ key }) => !states.get(key)?.data),
  );
  return <Value>(resource: Resource<Value>) => {
    const state = states.get(resource.key) as ReturnType<typeof readStored<Value>> | undefined;
    if (state?.data && state.fetchStatus === 'idle') return state;
    const data = state?.data ?? readStored(resource).data;
    return { ...UNREQUESTED_STATE, data, error: UNFINISHED_ERROR, errorUpdateCount: 1 };
  };
}

/**
 * Refreshes the favourites, then the compared models and tides of those with a candidate window.
 * Once `signal` aborts it starts no download, and resolves with what has arrived or is stored.
 */
export async function loadAlertInputs(runtime: Runtime, trigger: Trigger, signal: AbortSignal) {
  const abortPromise = new Promise((resolve) => signal.addEventListener('abort', resolve));
  // The whole station network is one download, so only a copy that a screen loaded is used.
  const stationsKey = createStationsResource(runtime)?.key;

  function isDue({ key }: Resource<unknown>): boolean {
    const state = runtime.queryClient.getQueryState([key]);
    const hasFailedRecently = !!state?.error && Date.now() - state.errorUpdatedAt < RETRY_DELAY_MS;
    return key !== stationsKey && (trigger === 'manual' || !hasFailedRecently);
  }
  async function loadUntilAborted(resources: Resource<unknown>[]): Promise<void> {
    if (signal.aborted) return;
    await Promise.race([loadResources(runtime, resources.filter(isDue), trigger), abortPromise]);
  }

  const { defaultModel } = settingsCollection.getValue();
  const spotResources = listAlertSpots().flatMap((spot) =>
    listSpotResources(runtime, spot, defaultModel),
  );
  await loadUntilAborted(spotResources);

  const spots = listCandidateSpots(runtime, await readSettledResources(runtime, spotResources));
  const loadedKeys = new Set(spotResources.map(({ key }) => key));
  const candidateResources = spots
    .flatMap((spot) => [
      ...listComparisonResources(runtime, spot),
      ...listTideResources(runtime, spot),
    ])
    .filter(({ key }) => !loadedKeys.has(key));
  await loadUntilAborted(candidateResources);

  const readResource = await readSettledResources(runtime, [
    ...spotResources,
    ...candidateResources,
  ]);
  const modelsBySpotId = new Map(
    spots.map((spot) => [
      spot.id,
      selectModelComparison(runtime, readResource, spot, Date.now()).forecasts,
    ]),
  );
  return { readResource, modelsBySpotId };
}

export type AlertInputs = Awaited<ReturnType<typeof loadAlertInputs>>;

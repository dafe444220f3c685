import type { QueryState } from '@tanstack/query-core';

import type { CacheEntry, CacheEntryDefinition } from '@/stores/storage/persistent-cache';

/** Downloaded or derived data that is kept in the persistent cache. */
export interface Resource<Value> extends CacheEntryDefinition<Value> {
  /** How long a download stays fresh. */
  staleTimeMs: number;
  /** Downloads the resource after its stored entry is restored, even if that entry is fresh. */
  revalidatesOnRestore?: boolean;
  /** Derived from bundled data: it loads offline, and a manual refresh repeats only a failure. */
  isLocal?: boolean;
  /** A manual refresh leaves out a download that is younger than this. */
  minRefreshIntervalMs?: number;
  fetchValue(signal: AbortSignal): Promise<Value>;
  /** True when `value` lacks data that `previous` has. The download then counts as failed. */
  hasLostData?(value: Value, previous: CacheEntry<Value>): boolean;
}

export type ResourceState<Value> = Pick<
  QueryState<CacheEntry<Value>>,
  'data' | 'error' | 'errorUpdateCount' | 'fetchStatus'
>;

/** Returns the state of a resource. `loadResources` and `useResources` each supply one. */
export type ResourceReader = <Value>(resource: Resource<Value>) => ResourceState<Value>;

export const UNREQUESTED_STATE: ResourceState<never> = {
  data: undefined,
  error: null,
  errorUpdateCount: 0,
  fetchStatus: 'idle',
};

/** True when the latest download failed, also for lack of a network, and during its retry. */
export function hasFailed({ data, error, errorUpdateCount }: ResourceState<unknown>): boolean {
  return data ? error !== null : errorUpdateCount > 0;
}

/** Returns the value of `state`, or the reason why it has none. */
export function getValueOrStatus<Value>(state: ResourceState<Value>): Value | 'loading' | 'failed' {
  if (state.data) return state.data.value;
  return hasFailed(state) ? 'failed' : 'loading';
}

/** Returns how long `entry` stays fresh after `time`. One dated after `time` is stale. */
export function getRemainingFreshMs(
  entry: CacheEntry<unknown> | undefined,
  staleTimeMs: number,
  time: number,
): number {
  if (!entry || entry.fetchedAt > time) return 0;
  return Math.max(0, entry.fetchedAt + staleTimeMs - time);
}

/** The `hasLostData` of a list. */
export function hasLostAllItems(items: unknown[], previous: CacheEntry<unknown[]>): boolean {
  return items.length === 0 && previous.value.length > 0;
}

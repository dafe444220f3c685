import { focusManager, onlineManager, type QueryObserverOptions } from '@tanstack/query-core';

import { MINUTE_MS } from '@/domain/time';
import { ServiceError } from '@/services/service-error';
import type { CacheEntry } from '@/stores/storage/persistent-cache';

import { getRemainingFreshMs, type Resource } from './resource';
import type { Runtime } from './runtime';

const MIN_RETRY_DELAY_MS = 1000;
const INITIAL_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

/** For a query of bundled data whose result is not stored. */
export const MEMORY_QUERY_OPTIONS = {
  staleTime: Infinity,
  networkMode: 'always',
  retry: false,
  structuralSharing: false,
} as const;

/** A manual download is sent even while the network monitor says offline, which can be wrong. */
export type Trigger = 'automatic' | 'manual';

function getBackoffMs(failureCount: number): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** An attempt before the end of the delay, such as that of an opening screen, is not counted. */
function countFailure(failures: Runtime['failures'], key: string): void {
  const last = failures.get(key);
  const time = performance.now();
  if (last && time - last.time < getBackoffMs(last.count)) return;
  failures.set(key, { count: (last?.count ?? 0) + 1, time });
}

function getRetryDelayMs(error: Error, failureCount = 1): number | false {
  // Reconnecting refetches every failed query.
  if (!onlineManager.isOnline()) return false;
  if (error instanceof ServiceError) {
    if (error.kind === 'rejected') return false;
    if (error.retryAfterMs !== null) return Math.max(error.retryAfterMs, MIN_RETRY_DELAY_MS);
  }
  return getBackoffMs(failureCount);
}

/** Resolves to the stored entry of `resource` if that is fresh, or else to a download. */
async function loadEntry<Value>(
  { queryClient, getCache, failures, services }: Runtime,
  resource: Resource<Value>,
  trigger: Trigger,
  signal: AbortSignal,
): Promise<CacheEntry<Value>> {
  const { key } = resource;
  // Keys hold positions and addresses, which stay out of the log.
  const kind = key.split(':')[0];
  const cache = getCache();
  let previous = queryClient.getQueryData<CacheEntry<Value>>([key]) ?? null;
  if (!previous) {
    previous = await cache.read(resource);
    if (signal.aborted) throw new Error(`The ${kind} query was cancelled`);
    if (previous) {
      const isFresh = getRemainingFreshMs(previous, resource.staleTimeMs, Date.now()) > 0;
      if (isFresh && trigger === 'automatic' && !resource.revalidatesOnRestore) return previous;
      queryClient.setQueryData([key], previous);
    }
  }
  if (trigger === 'automatic' && !resource.isLocal && !onlineManager.isOnline()) {
    throw new ServiceError('unreachable', `Cannot download ${kind} while offline`);
  }

  try {
    const entry = { value: await resource.fetchValue(signal), fetchedAt: Date.now() };
    if (trigger === 'manual') onlineManager.setOnline(true);
    if (previous && resource.hasLostData?.(entry.value, previous)) {
      throw new ServiceError('invalidResponse', `The ${kind} response lacks data that is cached`);
    }
    failures.delete(key);
    if (!signal.aborted) void cache.write(resource, entry);
    return entry;
  } catch (error) {
    if (!signal.aborted && (resource.isLocal || onlineManager.isOnline())) {
      if (trigger === 'automatic') countFailure(failures, key);
      services.logger.logError(`Download ${kind}`, error);
    }
    throw error;
  }
}

/**
 * Returns the options of a query that shows the stored entry first, then downloads `resource`
 * whenever it is stale. A failed download keeps the entry and its `fetchedAt`.
 */
export function createQueryOptions<Value>(
  runtime: Runtime,
  resource: Resource<Value>,
  trigger: Trigger = 'automatic',
) {
  const { key, staleTimeMs } = resource;
  return {
    queryKey: [key],
    queryFn: ({ signal }) => loadEntry(runtime, resource, trigger, signal),
    // A restored entry is older than dataUpdatedAt, from which staleTime is counted.
    staleTime: ({ state }) =>
      state.dataUpdatedAt > Date.now()
        ? 0
        : getRemainingFreshMs(state.data, staleTimeMs, state.dataUpdatedAt),
    refetchInterval({ state }) {
      if (state.error) return getRetryDelayMs(state.error, runtime.failures.get(key)?.count);
      // The return to the foreground refetches every stale query.
      if (state.fetchStatus !== 'idle' || !focusManager.isFocused()) return false;
      return Math.max(1, getRemainingFreshMs(state.data, staleTimeMs, Date.now()));
    },
    // The query function also runs offline, to read the stored entry.
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    structuralSharing: false,
  } satisfies QueryObserverOptions<CacheEntry<Value>>;
}

import type { CacheEntry } from '@/stores/storage/persistent-cache';

import { createQueryOptions, type Trigger } from './query-options';
import {
  getRemainingFreshMs,
  hasFailed,
  UNREQUESTED_STATE,
  type Resource,
  type ResourceReader,
} from './resource';
import type { Runtime } from './runtime';

function createResourceReader({ queryClient }: Runtime): ResourceReader {
  return ({ key }) => queryClient.getQueryState([key]) ?? UNREQUESTED_STATE;
}

/**
 * Downloads the stale `resources`, or all of them on a manual trigger, joining downloads in
 * progress. Never rejects: a failure is part of a resource's state.
 */
export async function loadResources(
  runtime: Runtime,
  resources: Resource<unknown>[],
  trigger: Trigger = 'automatic',
): Promise<ResourceReader> {
  const readResource = createResourceReader(runtime);
  function isForced(resource: Resource<unknown>): boolean {
    if (trigger !== 'manual' || resource.isLocal) return false;
    const state = readResource(resource);
    const minAgeMs = resource.minRefreshIntervalMs ?? 0;
    return hasFailed(state) || getRemainingFreshMs(state.data, minAgeMs, Date.now()) === 0;
  }
  await Promise.allSettled(
    resources.map((resource) =>
      runtime.queryClient.fetchQuery(
        isForced(resource)
          ? { ...createQueryOptions(runtime, resource, trigger), staleTime: 0 }
          : createQueryOptions(runtime, resource),
      ),
    ),
  );
  return readResource;
}

/** Resolves to a reader of the stored entries of `resources`, whatever their age. */
export async function readStoredResources(
  runtime: Runtime,
  resources: Resource<unknown>[],
): Promise<ResourceReader> {
  const cache = runtime.getCache();
  const entries = await Promise.all(resources.map((resource) => cache.read(resource)));
  return <Value>({ key }: Resource<Value>) => {
    const entry = entries[resources.findIndex((resource) => resource.key === key)];
    // An absent entry reads as failed, since nothing is loading it.
    return entry
      ? { ...UNREQUESTED_STATE, data: entry as CacheEntry<Value> }
      : { ...UNREQUESTED_STATE, errorUpdateCount: 1 };
  };
}

/** Stores an entry that was obtained outside the resource's query. */
export function storeEntry<Value>(
  runtime: Runtime,
  resource: Pick<Resource<Value>, 'key' | 'version' | 'schema'>,
  entry: CacheEntry<Value>,
): void {
  runtime.queryClient.setQueryData([resource.key], entry);
  void runtime.getCache().write(resource, entry);
}

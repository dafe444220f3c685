import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import type { CacheEntry } from '@/stores/storage/persistent-cache';

import { createCachedQueryOptions, type CachedResource } from './cached-query-options';
import { usePersistentCache } from './query-provider';

export type CachedQuery<Value> = UseQueryResult<CacheEntry<Value>>;

/** Returns one query per element of `resources`, or undefined for a null element. */
export function useCachedQueries<Value>(
  resources: readonly (CachedResource<Value> | null)[],
): (CachedQuery<Value> | undefined)[] {
  const cache = usePersistentCache();
  // useQueries does not support duplicate keys.
  const resourcesByKey = new Map(
    resources.filter((resource) => resource !== null).map((resource) => [resource.key, resource]),
  );
  const queries = useQueries({
    queries: [...resourcesByKey.values()].map((resource) =>
      createCachedQueryOptions(cache, resource),
    ),
  });
  const queriesByKey = new Map(
    [...resourcesByKey.keys()].map((key, index) => [key, queries[index]]),
  );
  return resources.map((resource) => (resource ? queriesByKey.get(resource.key) : undefined));
}

/** Downloads `queries` again, fresh or not, joining requests in progress. Never rejects. */
export async function refreshQueries(
  queries: readonly Pick<CachedQuery<unknown>, 'refetch'>[],
): Promise<void> {
  await Promise.all(queries.map((query) => query.refetch({ cancelRefetch: false })));
}

import { useQueries } from '@tanstack/react-query';

import { loadResources } from '@/queries/load-resources';
import { createQueryOptions } from '@/queries/query-options';
import {
  UNREQUESTED_STATE,
  type Resource,
  type ResourceReader,
  type ResourceState,
} from '@/queries/resource';

import { useRuntime } from './runtime-provider';

/** Keeps `resources` downloaded. `overrides` are TanStack Query options. */
export function useResources(
  resources: Resource<unknown>[],
  overrides?: { enabled?: boolean; refetchInterval?: false; retryOnMount?: false },
) {
  const runtime = useRuntime();
  // useQueries does not support duplicate keys.
  const uniqueResources = [...new Map(resources.map((item) => [item.key, item])).values()];
  const states = useQueries({
    queries: uniqueResources.map((item) => ({
      ...createQueryOptions(runtime, item),
      ...overrides,
    })),
  });
  const statesByKey = new Map(uniqueResources.map(({ key }, index) => [key, states[index]]));
  const readResource: ResourceReader = <Value>({ key }: Resource<Value>) =>
    (statesByKey.get(key) ?? UNREQUESTED_STATE) as ResourceState<Value>;
  return {
    readResource,
    /** Downloads `resources` again, even fresh ones. Never rejects. */
    refresh: () => loadResources(runtime, uniqueResources, 'manual'),
  };
}

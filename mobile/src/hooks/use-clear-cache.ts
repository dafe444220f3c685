import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { usePersistentCache } from './query-provider';

/**
 * Returns a function that removes the cached resources whose key starts with `keyPrefix` (all by
 * default) from memory and storage. Their requests in progress are cancelled and write nothing.
 */
export function useClearCache(): (keyPrefix?: string) => Promise<void> {
  const queryClient = useQueryClient();
  const cache = usePersistentCache();
  return useCallback(
    (keyPrefix = '') => {
      queryClient.removeQueries({
        predicate: ({ queryKey }) => String(queryKey[0]).startsWith(keyPrefix),
      });
      return cache.clear(keyPrefix);
    },
    [queryClient, cache],
  );
}

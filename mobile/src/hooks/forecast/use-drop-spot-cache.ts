import { useCallback } from 'react';

import type { Position } from '@/domain/spot';

import { getForecastKeyPrefix } from '../forecast-resources';
import { useClearCache } from '../use-clear-cache';

/** Returns a function to call with a spot's former position after it is moved or deleted. */
export function useDropSpotCache(): (position: Position) => void {
  const clearCache = useClearCache();
  return useCallback(
    (position) => {
      // Entries that could not be removed are never read again and are evicted in time.
      clearCache(getForecastKeyPrefix(position)).catch(() => undefined);
    },
    [clearCache],
  );
}

import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useColors } from './use-colors';

/** Downloads that take longer continue without the spinner. */
const MAX_SPINNER_MS = 10_000;

/** Returns RefreshControl props whose spinner shows for a pull, not for a background refresh. */
export function useRefreshControl(refresh: () => Promise<unknown>): RefreshControlProps {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    tintColor: colors.brand,
    colors: [colors.brand],
    progressBackgroundColor: colors.card,
    onRefresh: () => {
      setIsRefreshing(true);
      const timer = setTimeout(() => setIsRefreshing(false), MAX_SPINNER_MS);
      void refresh().finally(() => {
        clearTimeout(timer);
        setIsRefreshing(false);
      });
    },
  };
}

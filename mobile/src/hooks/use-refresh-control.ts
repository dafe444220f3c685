import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useColors } from './use-colors';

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
      void refresh().finally(() => setIsRefreshing(false));
    },
  };
}

import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services';
import type { PersistentCache } from '@/stores/storage/persistent-cache';

const PersistentCacheContext = createContext<(() => PersistentCache) | null>(null);

interface QueryProviderProps {
  getCache: () => PersistentCache;
  children: ReactNode;
}

/** Owns the query client and the persistent cache. Must be inside ServicesContext. */
export function QueryProvider({ getCache, children }: QueryProviderProps) {
  const { network } = useServices();
  const [queryClient] = useState(() => new QueryClient());

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
  }, [network]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <PersistentCacheContext value={getCache}>{children}</PersistentCacheContext>
    </QueryClientProvider>
  );
}

export function usePersistentCache(): PersistentCache {
  'use no memo';
  const getCache = use(PersistentCacheContext);
  if (!getCache) throw new Error('usePersistentCache was called outside QueryProvider');
  return getCache();
}

import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { KeyValueStorage } from '@/services/key-value-storage';
import { useServices } from '@/services/services';
import { createPersistentCache, type PersistentCache } from '@/stores/storage/persistent-cache';

const PersistentCacheContext = createContext<PersistentCache | null>(null);

interface QueryProviderProps {
  /** Holds the persistent cache. */
  storage: KeyValueStorage;
  children: ReactNode;
}

/** Owns the query client and the persistent cache. Must be inside ServicesContext. */
export function QueryProvider({ storage, children }: QueryProviderProps) {
  const { network } = useServices();
  const [queryClient] = useState(() => new QueryClient());
  const cache = useMemo(() => createPersistentCache(storage), [storage]);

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
      <PersistentCacheContext value={cache}>{children}</PersistentCacheContext>
    </QueryClientProvider>
  );
}

export function usePersistentCache(): PersistentCache {
  const cache = use(PersistentCacheContext);
  if (!cache) throw new Error('usePersistentCache was called outside QueryProvider');
  return cache;
}

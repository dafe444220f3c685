import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { createRuntime, type Runtime } from '@/queries/runtime';
import { useServices } from '@/services/services';
import { getPersistentCache } from '@/stores/storage/storage-handle';

const RuntimeContext = createContext<Runtime | null>(null);

/** Must be inside ServicesContext, with the storage open. */
export function RuntimeProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [runtime] = useState(() => createRuntime(services, getPersistentCache));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      subscription.remove();
      runtime.queryClient.clear();
    };
  }, [runtime]);

  return (
    <QueryClientProvider client={runtime.queryClient}>
      <RuntimeContext value={runtime}>{children}</RuntimeContext>
    </QueryClientProvider>
  );
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeProvider');
  return runtime;
}

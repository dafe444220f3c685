import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { Runtime } from '@/queries/runtime';
import { useServices } from '@/services/services';

import { getAppInstance } from './app-instance';

const RuntimeContext = createContext<Runtime | null>(null);

/** Must be inside ServicesContext, with the storage open. */
export function RuntimeProvider({ children }: { children: ReactNode }) {
  const { runtime } = getAppInstance(useServices());

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      subscription.remove();
      runtime.queryClient.clear();
      runtime.failures.clear();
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

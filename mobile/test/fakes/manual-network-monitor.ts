import type { NetworkMonitor } from '@/services/network-monitor';

interface ManualNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

/** A monitor whose state changes only through `setOnline`. */
export function createManualNetworkMonitor({ isOnline = true } = {}): ManualNetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

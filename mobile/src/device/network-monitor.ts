import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '@/services/network-monitor';

/** An unknown state counts as online, so that it never blocks a request that could succeed. */
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let isInitialStateNeeded = true;
    const subscription = addNetworkStateListener((state) => {
      isInitialStateNeeded = false;
      listener(isOnline(state));
    });

    void getNetworkStateAsync()
      .catch((): NetworkState => ({}))
      .then((state) => {
        if (isInitialStateNeeded) listener(isOnline(state));
      });

    return () => {
      isInitialStateNeeded = false;
      subscription.remove();
    };
  },
};

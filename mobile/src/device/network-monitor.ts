import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '@/services/network-monitor';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    /** Cleared by an event, which is newer than the result of a pending read. */
    let isStateNeeded = false;

    /** An unknown state counts as online, so that it never blocks a request that could succeed. */
    function emitState({ isConnected }: NetworkState): void {
      isStateNeeded = false;
      listener(isConnected !== false);
    }

    async function readState(): Promise<void> {
      isStateNeeded = true;
      const state = await getNetworkStateAsync().catch(() => ({}));
      if (isStateNeeded) emitState(state);
    }

    const subscriptions = [
      addNetworkStateListener(emitState),
      // Android reports no network while Doze blocks the app, and emits no event afterwards.
      AppState.addEventListener('change', (status) => status === 'active' && void readState()),
    ];
    void readState();

    return () => {
      isStateNeeded = false;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },
};

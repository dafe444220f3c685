import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToOnlineState = (listener: () => void) => onlineManager.subscribe(listener);
const getOnlineState = () => onlineManager.isOnline();

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, getOnlineState);
}

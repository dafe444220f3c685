import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);
const getFocusState = () => focusManager.isFocused();

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, getFocusState);
}

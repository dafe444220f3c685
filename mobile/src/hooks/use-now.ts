import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { HOUR_BOUNDARY_RESOLUTION_MS, MINUTE_MS } from '@/domain/time';

const listeners = new Set<() => void>();
let stopClock: (() => void) | undefined;

function notifyListeners(): void {
  listeners.forEach((listener) => listener());
}

function startClock(): () => void {
  let timeout: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timeout = setTimeout(
      () => {
        notifyListeners();
        scheduleTick();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleTick();
  const subscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) stopClock = startClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock?.();
  };
}

/**
 * Returns the time in epoch milliseconds, rounded down to a multiple of `resolutionMs` (whole
 * minutes). The caller re-renders when that value changes, also on return to the foreground.
 */
export function useNow(resolutionMs = MINUTE_MS): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / resolutionMs) * resolutionMs,
  );
}

/** Like `useNow`, at the resolution that finds the current hour in every time zone. */
export function useQuarterHour(): number {
  return useNow(HOUR_BOUNDARY_RESOLUTION_MS);
}

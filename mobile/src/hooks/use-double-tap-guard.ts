import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { DOUBLE_TAP_MS } from '@/domain/time';

/** Returns a function that runs `action`, unless it ran one within DOUBLE_TAP_MS on this visit. */
export function useDoubleTapGuard(): (action: () => unknown) => void {
  const lastTapTimeRef = useRef(0);
  useFocusEffect(
    useCallback(() => {
      lastTapTimeRef.current = 0;
    }, []),
  );
  return (action) => {
    // The absolute value keeps the controls working after the clock is set back.
    if (Math.abs(Date.now() - lastTapTimeRef.current) < DOUBLE_TAP_MS) return;
    lastTapTimeRef.current = Date.now();
    action();
  };
}

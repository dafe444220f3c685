import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Linking } from 'react-native';

import type { Position } from '@/domain/spot';
import { MINUTE_MS } from '@/domain/time';
import { useServices } from '@/services/services';

import { useLocationRequest } from '../use-location';

const POSITION_MAX_AGE_MS = 2 * MINUTE_MS;

export type ReporterPosition = ReturnType<typeof useReporterPosition>;

function isFresh({ time }: { time: number }): boolean {
  return Math.abs(Date.now() - time) <= POSITION_MAX_AGE_MS;
}

/** Reads the position on mount, and again on return from Settings or after POSITION_MAX_AGE_MS. */
export function useReporterPosition() {
  const { location } = useServices();
  const [reading, setReading] = useState<{ position: Position; time: number } | null>(null);
  const { status, requestLocation } = useLocationRequest((position) =>
    setReading({ position, time: Date.now() }),
  );
  const hasOpenedSettingsRef = useRef(false);
  const isMountedRef = useRef(false);

  // Android leaves the foreground for each permission request, so repeating the request on
  // every return would loop.
  async function shouldRequestAgain(): Promise<boolean> {
    if (hasOpenedSettingsRef.current) return true;
    if (status === 'denied') return (await location.getKnownPosition()) !== null;
    const hasPosition = status === 'found' || status === 'approximate';
    return hasPosition && !!reading && !isFresh(reading);
  }

  const handleMount = useEffectEvent(requestLocation);
  const handleForeground = useEffectEvent(async () => {
    if (!(await shouldRequestAgain())) return;
    hasOpenedSettingsRef.current = false;
    await requestLocation();
  });

  useEffect(() => {
    isMountedRef.current = true;
    void handleMount();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void handleForeground();
    });
    return () => {
      isMountedRef.current = false;
      subscription.remove();
    };
  }, []);

  function openSettings(): void {
    hasOpenedSettingsRef.current = true;
    void Linking.openSettings();
  }

  /** Resolves to null if no position is found, or if the caller has unmounted meanwhile. */
  async function getFreshPosition(): Promise<Position | null> {
    if (reading && isFresh(reading)) return reading.position;
    const result = await requestLocation();
    return isMountedRef.current && 'position' in result ? result.position : null;
  }

  const position = reading?.position ?? null;
  return { status, position, requestLocation, getFreshPosition, openSettings };
}

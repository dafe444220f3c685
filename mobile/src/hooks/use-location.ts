import { useEffect, useState } from 'react';

import type { Position } from '@/domain/spot';
import type { LocationResult } from '@/services/location-provider';
import { useServices } from '@/services/services';

/** Returns a recent device position once it is read. It never prompts for permission. */
export function useKnownPosition(): Position | null {
  const { location } = useServices();
  const [position, setPosition] = useState<Position | null>(null);
  useEffect(() => {
    void location.getKnownPosition().then((result) => result && setPosition(result));
  }, [location]);
  return position;
}

/** Tracks a request for the current position, which may prompt for permission. */
export function useLocationRequest(onPosition: (position: Position, isPrecise: boolean) => void) {
  const { location } = useServices();
  const [status, setStatus] = useState<'idle' | 'pending' | LocationResult['status']>('idle');

  async function requestLocation(): Promise<LocationResult> {
    setStatus('pending');
    const result = await location.requestPosition();
    setStatus(result.status);
    if ('position' in result) onPosition(result.position, result.status === 'found');
    return result;
  }

  return { status, requestLocation };
}

import { useEffect, useState } from 'react';

import type { Position } from '@/domain/spot';
import { useServices } from '@/services/services';

export type LocationStatus = 'idle' | 'pending' | 'found' | 'denied' | 'unavailable';

/** Returns a recent device position once it is read. It never prompts for permission. */
export function useKnownPosition(): Position | null {
  const { location } = useServices();
  const [position, setPosition] = useState<Position | null>(null);
  useEffect(() => {
    void location.getKnownPosition().then((knownPosition) => {
      if (knownPosition) setPosition(knownPosition);
    });
  }, [location]);
  return position;
}

/** Tracks a request for the current position, which may prompt for permission. */
export function useLocationRequest(onFound: (position: Position) => void) {
  const { location } = useServices();
  const [status, setStatus] = useState<LocationStatus>('idle');

  async function requestLocation(): Promise<void> {
    setStatus('pending');
    const result = await location.requestPosition();
    setStatus(result.status);
    if (result.status === 'found') onFound(result.position);
  }

  return { status, requestLocation };
}

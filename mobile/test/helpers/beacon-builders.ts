import type { Beacon } from '@/domain/forecast/beacon';
import { MINUTE_MS } from '@/domain/time';

import { TEST_NOW } from './builders';

/** Builds a station 830 m from the default spot, observed `ageMinutes` before TEST_NOW. */
export function buildBeacon({
  ageMinutes = 3,
  ...overrides
}: Partial<Beacon> & { ageMinutes?: number } = {}): Beacon {
  return {
    id: 'station:1',
    kind: 'station',
    name: 'Isthme',
    lat: 47.549,
    lon: -3.134,
    windKt: 22,
    gustKt: 26,
    dirDeg: 225,
    isVariable: false,
    observedAt: new Date(TEST_NOW - ageMinutes * MINUTE_MS).toISOString(),
    ...overrides,
  };
}

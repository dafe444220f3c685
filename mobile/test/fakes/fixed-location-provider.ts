import type { LocationProvider, LocationResult } from '@/services/location-provider';

/** The beach of Penthièvre, on the Quiberon peninsula. */
const DEFAULT_POSITION = { lat: 47.5561, lon: -3.1372 };

/** A provider that answers every request with `result`. */
export function createFixedLocationProvider(
  result: LocationResult = { status: 'found', position: DEFAULT_POSITION },
): LocationProvider {
  return {
    requestPosition: async () => result,
    getKnownPosition: async () => (result.status === 'found' ? result.position : null),
  };
}

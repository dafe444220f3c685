import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

import type { Position } from '@/domain/spot';
import { HOUR_MS } from '@/domain/time';
import type { LocationProvider } from '@/services/location-provider';

export const POSITION_TIMEOUT_MS = 15_000;
const KNOWN_POSITION_MAX_AGE_MS = HOUR_MS;

function toPosition({ coords }: LocationObject): Position {
  return { lat: coords.latitude, lon: coords.longitude };
}

/** getCurrentPositionAsync has no timeout option, and can wait indefinitely for a GPS fix. */
function readCurrentLocation(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No location within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const locationProvider: LocationProvider = {
  async requestPosition() {
    try {
      const { granted } = await requestForegroundPermissionsAsync();
      if (!granted) return { status: 'denied' };
      return { status: 'found', position: toPosition(await readCurrentLocation()) };
    } catch {
      return { status: 'unavailable' };
    }
  },

  async getKnownPosition() {
    try {
      const { granted } = await getForegroundPermissionsAsync();
      if (!granted) return null;
      const location = await getLastKnownPositionAsync({ maxAge: KNOWN_POSITION_MAX_AGE_MS });
      return location && toPosition(location);
    } catch {
      return null;
    }
  },
};

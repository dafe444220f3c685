import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
  type LocationPermissionResponse,
} from 'expo-location';

import type { Position } from '@/domain/spot';
import { HOUR_MS } from '@/domain/time';
import type { LocationProvider } from '@/services/location-provider';

export const POSITION_TIMEOUT_MS = 15_000;
const KNOWN_POSITION_MAX_AGE_MS = HOUR_MS;
const MAX_PRECISE_ACCURACY_M = 500;

function isApproximate({ coords }: LocationObject, { ios, android }: LocationPermissionResponse) {
  const isPermissionReduced = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return isPermissionReduced || (coords.accuracy ?? 0) > MAX_PRECISE_ACCURACY_M;
}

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
      const permission = await requestForegroundPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };
      const location = await readCurrentLocation();
      const status = isApproximate(location, permission) ? 'approximate' : 'found';
      return { status, position: toPosition(location) };
    } catch {
      return { status: 'unavailable' };
    }
  },

  async getKnownPosition() {
    try {
      const permission = await getForegroundPermissionsAsync();
      if (!permission.granted) return null;
      const location = await getLastKnownPositionAsync({ maxAge: KNOWN_POSITION_MAX_AGE_MS });
      return location && !isApproximate(location, permission) ? toPosition(location) : null;
    } catch {
      return null;
    }
  },
};

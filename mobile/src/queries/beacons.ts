import * as z from 'zod';

import { beaconSchema, type Beacon, type BeaconKind } from '@/domain/forecast/beacon';
import { getBeaconTile } from '@/domain/forecast/beacon-tile';
import type { Position } from '@/domain/spot';
import { MINUTE_MS } from '@/domain/time';

import { hasLostAllItems, type Resource } from './resource';
import type { Runtime } from './runtime';

export const BEACON_STALE_TIME_MS = 5 * MINUTE_MS;
const BEACON_OPTIONS = {
  version: 1,
  schema: z.array(beaconSchema),
  staleTimeMs: BEACON_STALE_TIME_MS,
  // The station network allows one download a minute.
  minRefreshIntervalMs: MINUTE_MS,
  hasLostData: hasLostAllItems,
} satisfies Partial<Resource<Beacon[]>>;

type BeaconResource = Resource<Beacon[]> & { kind: BeaconKind };

/** One download of the station network serves every spot. Null when it is not configured. */
export function createStationsResource({ services }: Runtime): BeaconResource | null {
  const fetchValue = services.beacons.fetchStations;
  return fetchValue
    ? { ...BEACON_OPTIONS, kind: 'station', key: 'beacons:stations', fetchValue }
    : null;
}

/** Returns a resource for each configured source. */
export function listBeaconResources(runtime: Runtime, position: Position): BeaconResource[] {
  const { fetchAirfields } = runtime.services.beacons;
  const stations = createStationsResource(runtime);
  const resources = stations ? [stations] : [];
  if (fetchAirfields) {
    const tile = getBeaconTile(position);
    resources.push({
      ...BEACON_OPTIONS,
      kind: 'airfield',
      key: `beacons:airfields:${tile.south},${tile.west}`,
      fetchValue: (signal) => fetchAirfields(tile, signal),
    });
  }
  return resources;
}

import { z } from 'zod';

import { beaconSchema, type Beacon, type BeaconKind } from '@/domain/forecast/beacon';
import { getBeaconTile } from '@/domain/forecast/beacon-tile';
import type { Position } from '@/domain/spot';
import { MINUTE_MS } from '@/domain/time';

import { createResourceReader, loadResources } from './load-resources';
import { getRemainingFreshMs, hasFailed, type Resource } from './resource';
import type { Runtime } from './runtime';

export const BEACON_STALE_TIME_MS = 5 * MINUTE_MS;
/** The station network allows one download a minute. */
const MIN_REFRESH_INTERVAL_MS = MINUTE_MS;
const BEACON_OPTIONS = {
  version: 1,
  schema: z.array(beaconSchema),
  staleTimeMs: BEACON_STALE_TIME_MS,
  hasLostData: (beacons, previous) => beacons.length === 0 && previous.value.length > 0,
} satisfies Partial<Resource<Beacon[]>>;

type BeaconResource = Resource<Beacon[]> & { kind: BeaconKind };

/** Returns a resource for each configured source. */
export function listBeaconResources({ services }: Runtime, position: Position): BeaconResource[] {
  const { fetchStations, fetchAirfields } = services.beacons;
  const resources: BeaconResource[] = [];
  if (fetchStations) {
    const key = 'beacons:stations';
    resources.push({ ...BEACON_OPTIONS, kind: 'station', key, fetchValue: fetchStations });
  }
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

/** Downloads the sources of `position`, except those that were just downloaded. Never rejects. */
export async function refreshBeacons(runtime: Runtime, position: Position): Promise<void> {
  const readResource = createResourceReader(runtime);
  const resources = listBeaconResources(runtime, position).filter((resource) => {
    const state = readResource(resource);
    return (
      hasFailed(state) || !getRemainingFreshMs(state.data, MIN_REFRESH_INTERVAL_MS, Date.now())
    );
  });
  await loadResources(runtime, resources, 'manual');
}

import { getExtent } from '@/domain/extent';
import { selectNearbyBeacons } from '@/domain/forecast/beacon';
import type { Position } from '@/domain/spot';
import { BEACON_STALE_TIME_MS, listBeaconResources } from '@/queries/beacons';
import { hasFailed } from '@/queries/resource';

import { useRuntime } from '../runtime-provider';
import { useNow } from '../use-now';
import { useResources } from '../use-resources';

/** Merges the sources' readings near `position`. Downloads them only while `isOnScreen`. */
export function useNearbyBeacons(position: Position, isOnScreen: boolean) {
  const runtime = useRuntime();
  const now = useNow();
  const resources = listBeaconResources(runtime, position);
  const { readResource, refresh } = useResources(resources, { enabled: isOnScreen });
  const states = resources.map(readResource);
  const failedResources = resources.filter((resource) => readResource(resource).error);
  const beacons = states.flatMap(({ data }) => data?.value ?? []);

  return {
    nearbyBeacons: selectNearbyBeacons(beacons, position, now),
    /** The configured sources. */
    kinds: resources.map(({ kind }) => kind),
    /** The sources whose last download failed. */
    failedKinds: failedResources.map(({ kind }) => kind),
    /** When the oldest data in use from a failed source was downloaded; null without any. */
    fallbackFetchedAt: getExtent(
      states.filter(hasFailed).map(({ data }) => data?.fetchedAt ?? null),
    ).min,
    /** True while a source is downloading and has no recent data. */
    isLoading: states.some(
      ({ data, fetchStatus }) =>
        fetchStatus === 'fetching' && (!data || now - data.fetchedAt >= 2 * BEACON_STALE_TIME_MS),
    ),
    refresh,
  };
}

export type NearbyBeaconsResult = ReturnType<typeof useNearbyBeacons>;

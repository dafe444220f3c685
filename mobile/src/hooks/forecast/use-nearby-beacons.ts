import { useQueries, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import {
  beaconSchema,
  selectNearbyBeacons,
  type Beacon,
  type BeaconKind,
  type NearbyBeacon,
} from '@/domain/forecast/beacon';
import { getBeaconTile } from '@/domain/forecast/beacon-tile';
import { getExtent } from '@/domain/extent';
import type { Position } from '@/domain/spot';
import { MINUTE_MS } from '@/domain/time';
import type { BeaconProvider } from '@/services/beacon-provider';
import { useServices } from '@/services/services';

import { createCachedQueryOptions, type CachedResource } from '../cached-query-options';
import { usePersistentCache } from '../query-provider';
import type { CachedQuery } from '../use-cached-queries';
import { useNow } from '../use-now';

const KEY_PREFIX = 'beacons:';
const STALE_TIME_MS = 5 * MINUTE_MS;
/** The station network allows one download a minute. */
const MIN_REFRESH_INTERVAL_MS = MINUTE_MS;
const DEFINITION = { version: 1, schema: z.array(beaconSchema), staleTimeMs: STALE_TIME_MS };

type BeaconResource = CachedResource<Beacon[]> & { kind: BeaconKind };

export interface NearbyBeaconsResult {
  nearbyBeacons: NearbyBeacon[];
  /** The configured sources. */
  kinds: BeaconKind[];
  /** The sources whose last download failed. */
  failedKinds: BeaconKind[];
  /** When the oldest data in use from a failed source was downloaded; null without any. */
  fallbackFetchedAt: number | null;
  /** True while a source is downloading and has no recent data. */
  isLoading: boolean;
}

function listResources(
  { fetchStations, fetchAirfields }: BeaconProvider,
  position: Position,
): BeaconResource[] {
  const resources: BeaconResource[] = [];
  if (fetchStations) {
    const key = `${KEY_PREFIX}stations`;
    resources.push({ ...DEFINITION, kind: 'station', key, fetchValue: fetchStations });
  }
  if (fetchAirfields) {
    const tile = getBeaconTile(position);
    resources.push({
      ...DEFINITION,
      kind: 'airfield',
      key: `${KEY_PREFIX}airfields:${tile.south},${tile.west}`,
      fetchValue: (signal) => fetchAirfields(tile, signal),
    });
  }
  return resources;
}

function hasRecentData({ data }: CachedQuery<Beacon[]>, now: number): boolean {
  return data !== undefined && now - data.fetchedAt < 2 * STALE_TIME_MS;
}

/** Merges the sources' readings near `position`. Downloads them only while `isOnScreen`. */
export function useNearbyBeacons(position: Position, isOnScreen: boolean): NearbyBeaconsResult {
  const cache = usePersistentCache();
  const now = useNow();
  const resources = listResources(useServices().beacons, position);
  const queries = useQueries({
    queries: resources.map((resource) => ({
      ...createCachedQueryOptions(cache, resource),
      enabled: isOnScreen,
    })),
  });
  const beacons = queries.flatMap(({ data }) => data?.value ?? []);
  const kinds = resources.map(({ kind }) => kind);
  const fallbackTimes = queries.flatMap(({ isError, data }) =>
    isError && data ? data.fetchedAt : [],
  );

  return {
    nearbyBeacons: selectNearbyBeacons(beacons, position, now),
    kinds,
    failedKinds: kinds.filter((_, index) => queries[index]?.isError),
    fallbackFetchedAt: getExtent(fallbackTimes).min,
    isLoading: queries.some((query) => query.isFetching && !hasRecentData(query, now)),
  };
}

/** Returns a function that downloads the sources on screen, unless just done. It never rejects. */
export function useRefreshBeacons(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.refetchQueries(
      {
        type: 'active',
        predicate: ({ queryKey, state }) =>
          String(queryKey[0]).startsWith(KEY_PREFIX) &&
          (state.error !== null || Date.now() - state.dataUpdatedAt >= MIN_REFRESH_INTERVAL_MS),
      },
      { cancelRefetch: false },
    );
}

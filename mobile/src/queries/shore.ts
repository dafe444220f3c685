import type { QueryObserverOptions } from '@tanstack/query-core';

import { shoreSchema, type Shore } from '@/domain/shore/shore';
import type { Position } from '@/domain/spot';

import { getForecastKeyPrefix } from './forecast-resources';
import type { Resource } from './resource';
import type { Runtime } from './runtime';

/** Increase it when the analysis or the shoreline asset changes, to discard stored results. */
const SHORE_VERSION = 1;

async function loadShore({ services }: Runtime, { lat }: Position): Promise<Shore> {
  const bytes = await services.bundledData.readBytes('shoreline', 0, 8);
  throw new Error(`The shoreline index has ${bytes.length} bytes for latitude ${Math.round(lat)}`);
}

/** The shore of a saved spot, which is computed once and then stored. */
export function createShoreResource(runtime: Runtime, { lat, lon }: Position): Resource<Shore> {
  return {
    key: `${getForecastKeyPrefix({ lat, lon })}shore`,
    version: SHORE_VERSION,
    schema: shoreSchema,
    staleTimeMs: Infinity,
    isLocal: true,
    fetchValue: () => loadShore(runtime, { lat, lon }),
  };
}

/** The shore of any position, such as a moving pin. It is kept in memory only. */
export function createShoreQueryOptions(runtime: Runtime, position: Position | null) {
  return {
    queryKey: ['shore', position?.lat, position?.lon],
    queryFn: () => position && loadShore(runtime, position),
    enabled: position !== null,
    staleTime: Infinity,
    networkMode: 'always',
    retry: false,
  } satisfies QueryObserverOptions<Shore | null>;
}

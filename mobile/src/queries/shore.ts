import type { QueryObserverOptions } from '@tanstack/query-core';

import { analyzeShore } from '@/domain/shore/analyze-shore';
import type { Coast } from '@/domain/shore/coast';
import { shoreSchema, type Shore } from '@/domain/shore/shore';
import { readCoast } from '@/domain/shore/shoreline-format';
import type { Position } from '@/domain/spot';

import { getForecastKeyPrefix } from './forecast-resources';
import { MEMORY_QUERY_OPTIONS } from './query-options';
import type { Resource } from './resource';
import type { Runtime } from './runtime';

/** Increase it when the analysis or the shoreline asset changes, to discard stored results. */
const SHORE_VERSION = 3;

function loadCoast({ services }: Runtime, origin: Position, radiusM: number): Promise<Coast> {
  return readCoast(
    (offset, length) => services.bundledData.readBytes('shoreline', offset, length),
    origin,
    radiusM,
  );
}

function loadShore(runtime: Runtime, position: Position): Promise<Shore> {
  return analyzeShore(position, (radiusM) => loadCoast(runtime, position, radiusM));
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
    ...MEMORY_QUERY_OPTIONS,
    queryKey: ['shore', position?.lat, position?.lon],
    queryFn: () =>
      position &&
      loadShore(runtime, position).catch((error: unknown) => {
        runtime.services.logger.logError('Read the shore', error);
        throw error;
      }),
    enabled: position !== null,
  } satisfies QueryObserverOptions<Shore | null>;
}

/** The outlines to draw around `origin`. They are kept in memory only. */
export function createCoastQueryOptions(runtime: Runtime, { lat, lon }: Position, radiusM: number) {
  return {
    ...MEMORY_QUERY_OPTIONS,
    queryKey: ['coast', lat, lon, radiusM],
    queryFn: () => loadCoast(runtime, { lat, lon }, radiusM),
  } satisfies QueryObserverOptions<Coast>;
}

import { onlineManager } from '@tanstack/react-query';

import { buildSpotForecast, type SeaInput } from '@/domain/forecast/build-spot-forecast';
import type { ForecastModel } from '@/domain/forecast/forecast';
import type { WeatherSeries } from '@/domain/forecast/forecast-series';
import type { Session, SnapshotHour } from '@/domain/sessions/session';
import {
  getSessionRange,
  isTooOldToFetch,
  selectCoveredHours,
} from '@/domain/sessions/session-snapshot';
import { HOUR_MS } from '@/domain/time';
import type { ForecastProvider } from '@/services/forecast-provider';
import { ServiceError } from '@/services/service-error';
import type { PersistentCache } from '@/stores/storage/persistent-cache';

import { createMarineResource, createWeatherResource } from './forecast-resources';

export interface SnapshotSources {
  provider: ForecastProvider;
  cache: PersistentCache;
  /** The model to look for in the cache. A download is always Mixed, which covers every spot. */
  model: ForecastModel;
}

export interface Snapshot {
  hours: SnapshotHour[];
  timeZone: string;
  hasSeaFailed: boolean;
}

function assertFetchable(session: Session): void {
  if (isTooOldToFetch(session, Date.now())) {
    throw new RangeError(`start ${session.start} precedes the provider's past data`);
  }
  if (!onlineManager.isOnline()) {
    throw new ServiceError('unreachable', 'Cannot fetch past hours while offline');
  }
}

async function loadSea(session: Session, { provider, cache }: SnapshotSources): Promise<SeaInput> {
  if (session.spot.isFlatWater) return 'flatWater';
  const range = getSessionRange(session);
  const entry = await cache.read(createMarineResource(provider, session.spot));
  if (entry) {
    if (!entry.value) return null;
    const { startTime, swellM } = entry.value;
    const endTime = startTime + swellM.length * HOUR_MS;
    if (startTime <= range.startTime && endTime >= range.endTime) return entry.value;
  }
  try {
    assertFetchable(session);
    return await provider.fetchPastMarine(session.spot, range);
  } catch {
    return 'failed';
  }
}

/**
 * Resolves to exactly the hours that `session` covers, from the cache if it has them all. Rejects
 * without the wind of each; a failed sea request only leaves the sea values null.
 */
export async function takeSnapshot(session: Session, sources: SnapshotSources): Promise<Snapshot> {
  const { provider, cache } = sources;
  const range = getSessionRange(session);

  async function readWeather(model: ForecastModel): Promise<WeatherSeries | null> {
    return (await cache.read(createWeatherResource(provider, session.spot, model)))?.value ?? null;
  }

  let inputs = {
    model: sources.model,
    weather: await readWeather(sources.model),
    fill: sources.model === 'mixed' ? null : await readWeather('mixed'),
  };

  function joinSeries(sea: SeaInput): Snapshot | null {
    const forecast = buildSpotForecast({ ...inputs, sea, fetchedAt: Date.now() });
    const hours = selectCoveredHours(forecast?.hours ?? [], range);
    if (!forecast || hours.length === 0) return null;
    return { hours, timeZone: forecast.timeZone, hasSeaFailed: sea === 'failed' };
  }

  if (!joinSeries(null)) {
    assertFetchable(session);
    const weather = await provider.fetchPastWeather(session.spot, range);
    inputs = { model: 'mixed', weather, fill: null };
  }
  const snapshot = joinSeries(await loadSea(session, sources));
  if (snapshot) return snapshot;
  throw new ServiceError('invalidResponse', `No wind from ${session.start} to ${session.end}`);
}

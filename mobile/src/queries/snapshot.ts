import { buildSpotForecast } from '@/domain/forecast/build-spot-forecast';
import type { ForecastModel, SpotForecast } from '@/domain/forecast/forecast';
import type { SeaInput } from '@/domain/forecast/sea';
import type { Session } from '@/domain/sessions/session';
import {
  getSessionRange,
  hasProvisionalHours,
  isTooOldToFetch,
  markProvisionalHours,
  selectCoveredHours,
} from '@/domain/sessions/session-snapshot';
import { ServiceError } from '@/services/service-error';

import { readStoredResources } from './load-resources';
import type { Runtime } from './runtime';
import { listForecastResources, selectSpotForecast } from './spot-forecast';

export interface Snapshot {
  hours: Session['snapshot'];
  timeZone: string;
  hasSeaFailed: boolean;
}

function createSnapshot(forecast: SpotForecast | undefined, session: Session): Snapshot | null {
  const hours = selectCoveredHours(forecast?.hours ?? [], getSessionRange(session));
  if (!forecast || hours.length === 0) return null;
  return {
    hours: markProvisionalHours(hours, forecast.fetchedAt),
    timeZone: forecast.timeZone,
    hasSeaFailed: forecast.seaStatus === 'failed',
  };
}

/** Downloads Mixed, which covers every spot. */
async function downloadSnapshot({ services }: Runtime, session: Session): Promise<Snapshot> {
  const { spot, start, end } = session;
  if (isTooOldToFetch(session, Date.now())) {
    throw new RangeError(`start ${start} precedes the provider's past data`);
  }
  const range = getSessionRange(session);
  const weather = await services.forecast.fetchPastWeather(spot, range);
  const sea: SeaInput = spot.isFlatWater
    ? 'flatWater'
    : await services.forecast.fetchPastMarine(spot, range).catch((error: unknown) => {
        services.logger.logError('Download past sea', error);
        return 'failed' as const;
      });
  const inputs = { weather, fill: null, sea, longRangeSea: null, fetchedAt: Date.now() };
  const snapshot = createSnapshot(buildSpotForecast({ model: 'mixed', ...inputs }), session);
  if (!snapshot) throw new ServiceError('invalidResponse', `No wind from ${start} to ${end}`);
  return snapshot;
}

/**
 * Resolves to exactly the hours that `session` covers, from the cache of `model` if it has them
 * all. Provisional cached hours are used only if the download fails. Rejects without the wind of
 * each; a failed sea request only leaves the sea values null.
 */
export async function takeSnapshot(
  runtime: Runtime,
  session: Session,
  model: ForecastModel,
): Promise<Snapshot> {
  const resources = listForecastResources(runtime, session.spot, model);
  const readResource = await readStoredResources(runtime, resources);
  const forecast = selectSpotForecast(runtime, readResource, session.spot, model);
  const cached = createSnapshot(forecast, session);
  const hasSwell = cached?.hours.every(({ swellM }) => swellM !== null);
  const hasSeaResult = hasSwell || forecast?.seaStatus === 'absent';
  if (cached && hasSeaResult && !hasProvisionalHours(cached.hours)) return cached;
  try {
    return await downloadSnapshot(runtime, session);
  } catch (error) {
    if (!cached) throw error;
    return { ...cached, hasSeaFailed: !hasSeaResult };
  }
}

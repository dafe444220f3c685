import { buildSpotForecast } from '@/domain/forecast/build-spot-forecast';
import type { Session } from '@/domain/sessions/session';
import { getSessionRange, selectCoveredHours } from '@/domain/sessions/session-snapshot';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { createFakeForecastProvider } from '../fakes/fake-forecast-provider';
import { TEST_NOW } from './builders';
import { buildSession } from './session-builders';

/** Returns `session` with the fake provider's hours and time zone. */
export async function addFakeSnapshot(session: Session): Promise<Session> {
  const provider = createFakeForecastProvider();
  const range = getSessionRange(session);
  const weather = await provider.fetchPastWeather(session.spot, range);
  const sea = session.spot.isFlatWater
    ? 'flatWater'
    : await provider.fetchPastMarine(session.spot, range);
  const inputs = { weather, fill: null, sea, longRangeSea: null, fetchedAt: 0 } as const;
  const forecast = buildSpotForecast({ model: 'mixed', ...inputs });
  return {
    ...session,
    spot: { ...session.spot, timeZone: weather.timeZone },
    snapshot: selectCoveredHours(forecast?.hours ?? [], range),
  };
}

/** Builds one session a day, newest first, each with the same four hours of fake weather. */
export async function buildRealisticSessions(sessionCount: number): Promise<Session[]> {
  const startTime = TEST_NOW - DAY_MS + 30 * MINUTE_MS;
  const getTimes = (offsetMs: number) => ({
    start: new Date(startTime + offsetMs).toISOString(),
    end: new Date(startTime + offsetMs + 3 * HOUR_MS).toISOString(),
  });
  const template = await addFakeSnapshot(
    buildSession({
      ...getTimes(0),
      gearNotes: '9 m kite, 138 twin-tip, 4/3 wetsuit',
      notes: 'Gusty for the first hour, then steady once the tide turned. Landed two back rolls.',
    }),
  );
  return Array.from({ length: sessionCount }, (_, index) => ({
    ...template,
    ...getTimes(-index * DAY_MS),
    // As long as a UUID.
    id: String(index).padStart(36, '0'),
    snapshot: template.snapshot.map((hour) => ({ ...hour, time: hour.time - index * DAY_MS })),
  }));
}

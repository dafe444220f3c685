import fc from 'fast-check';

import { DEFAULT_ALERT_SETTINGS, EMPTY_ALERT_HISTORY, type Alert } from '@/domain/alerts/alert';
import { decideAlerts } from '@/domain/alerts/decide-alerts';
import type { SpotForecast } from '@/domain/forecast/forecast';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { buildWindForecast } from '../planner-fixtures';
import { buildAlertRow, buildModels } from './alert-fixtures';

/** A Monday's midnight in Paris. Its clocks go back on 25 October, and New York's on 1 November. */
const START_TIME = Date.parse('2026-10-11T22:00:00Z');
const DAY_COUNT = 28;
const FORECAST_HOUR_COUNT = 6 * 24;
/** 20:00 in Paris, so that 19:00 comes twice that day. */
const FLIGHT_TIME = Date.parse('2026-10-29T19:00:00Z');
const SPOTS = [
  { id: 'favourite-1', favourite: true },
  { id: 'favourite-2', favourite: true },
  { id: 'other', favourite: false },
];

export const FREE_HOURS = {
  weekdays: { startHour: 14, endHour: 22 },
  weekends: { startHour: 0, endHour: 24 },
};

/** A delivered alert, with the inputs of the run that scheduled it. */
export interface Delivery extends Alert {
  phoneTimeZone: string;
  forecast: SpotForecast;
  modelForecast: SpotForecast;
}

/** Returns a seeded generator of integers below a bound. */
function createRandom(seed: number) {
  const values = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 30_000 });
  return (bound: number) => values.pop()! % bound;
}

/** Simulates four weeks in which runs are late, skipped or failing, and the rider flies west. */
export function simulateAlerts(seed: number): Delivery[] {
  const getRandomInteger = createRandom(seed);
  const createRandomDay = () => ({
    windKt: [5, 20, 20, 45][getRandomInteger(4)]!,
    startHour: 8 + getRandomInteger(9),
    hourCount: 1 + getRandomInteger(6),
    isConfirmed: getRandomInteger(4) > 0,
  });

  const spots = SPOTS.map((spot) => ({
    spot,
    days: Array.from({ length: DAY_COUNT + 7 }, createRandomDay),
    download: undefined as Pick<Delivery, 'forecast' | 'modelForecast'> | undefined,
  }));

  function downloadForecasts(days: ReturnType<typeof createRandomDay>[], now: number) {
    const firstHourIndex = Math.floor((now - START_TIME) / HOUR_MS);
    const todayIndex = Math.floor(firstHourIndex / 24);
    for (let dayIndex = todayIndex; dayIndex < todayIndex + 4; dayIndex++) {
      if (getRandomInteger(4) === 0) days[dayIndex] = createRandomDay();
      else days[dayIndex]!.startHour += getRandomInteger(3) - 1;
    }

    const buildSeries = (isModel: boolean): SpotForecast => {
      const windsKt = Array.from({ length: FORECAST_HOUR_COUNT }, (_, offset) => {
        const hourIndex = firstHourIndex + offset;
        const { windKt, startHour, hourCount, isConfirmed } = days[Math.floor(hourIndex / 24)]!;
        const isWindy = hourIndex % 24 >= startHour && hourIndex % 24 < startHour + hourCount;
        return isWindy && (isConfirmed || !isModel) ? windKt : 5;
      });
      return {
        ...buildWindForecast(windsKt, START_TIME + firstHourIndex * HOUR_MS),
        fetchedAt: now,
      };
    };
    return { forecast: buildSeries(false), modelForecast: buildSeries(true) };
  }

  const deliveries: Delivery[] = [];
  let scheduled: Delivery[] = [];
  let history = EMPTY_ALERT_HISTORY;
  let offlineUntil = 0;

  for (let now = START_TIME; now < START_TIME + DAY_COUNT * DAY_MS;) {
    deliveries.push(...scheduled.filter(({ fireAt }) => fireAt <= now));
    scheduled = scheduled.filter(({ fireAt }) => fireAt > now);

    if (now > START_TIME && getRandomInteger(40) === 0) offlineUntil = now + 2 * DAY_MS;
    const hasRefreshFailed = now > START_TIME && (now < offlineUntil || getRandomInteger(5) === 0);
    if (!hasRefreshFailed) {
      for (const entry of spots) entry.download = downloadForecasts(entry.days, now);
    }

    const phoneTimeZone = now < FLIGHT_TIME ? 'Europe/Paris' : 'America/New_York';
    const result = decideAlerts({
      rows: spots.map(({ spot, download }) => ({
        ...buildAlertRow(download!.forecast, now, spot),
        hasRefreshFailed,
      })),
      modelsBySpotId: new Map(
        spots.map(({ spot, download }) => [spot.id, buildModels(download!.modelForecast)]),
      ),
      settings: { ...DEFAULT_ALERT_SETTINGS, isEveningOn: true, isChangeOn: true },
      scheduledIds: scheduled.map(({ id }) => id),
      freeHours: FREE_HOURS,
      timeZone: phoneTimeZone,
      history,
      now,
    });
    history = result.history;
    scheduled = result.alerts.map((alert) => ({
      ...alert,
      ...spots.find(({ spot }) => spot.id === alert.target.spotId)!.download!,
      phoneTimeZone,
    }));

    const isSkipped = getRandomInteger(20) === 0;
    now += (isSkipped ? 30 * 60 : 15 + getRandomInteger(6 * 60)) * MINUTE_MS;
  }
  return deliveries;
}

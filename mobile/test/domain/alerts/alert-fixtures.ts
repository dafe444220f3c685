import {
  DEFAULT_ALERT_SETTINGS,
  EMPTY_ALERT_HISTORY,
  type AlertHistory,
} from '@/domain/alerts/alert';
import { decideAlerts, type AlertInput } from '@/domain/alerts/decide-alerts';
import type { SpotForecast } from '@/domain/forecast/forecast';
import { buildSpotPlan } from '@/domain/planner/spot-plan';
import type { Spot } from '@/domain/spot';
import { HOUR_MS } from '@/domain/time';

import { buildActivity, buildConditions, buildSpot, TEST_NOW } from '../../helpers/builders';
import { buildWindForecast } from '../planner-fixtures';

/** Returns an instant in Paris. Day 0 is Tuesday, the day of TEST_NOW. */
export function getTime(dayIndex: number, hour: number): number {
  return TEST_NOW + (dayIndex * 24 + hour - 12) * HOUR_MS;
}

export type WindSpan = [dayIndex: number, startHour: number, endHour: number, kt?: number | null];

/** Builds a week of 5 kt. Each of `spans` has 20 kt, or its own speed. */
function buildSpanForecast(spans: WindSpan[]): SpotForecast {
  const windsKt: (number | null)[] = Array(7 * 24).fill(5);
  for (const [dayIndex, startHour, endHour, windKt = 20] of spans) {
    windsKt.fill(windKt, dayIndex * 24 + startHour, dayIndex * 24 + endHour);
  }
  return buildWindForecast(windsKt, getTime(0, 0));
}

/** Returns two models that both forecast `forecast`. */
export function buildModels(forecast: SpotForecast) {
  const copyAsModel = (model: 'ecmwf' | 'gfs') => ({
    ...forecast,
    hours: forecast.hours.map((hour) => ({ ...hour, model })),
  });
  return { ecmwf: copyAsModel('ecmwf'), gfs: copyAsModel('gfs') };
}

export function buildAlertRow(forecast: SpotForecast, now: number, spot: Partial<Spot> = {}) {
  const activity = buildActivity();
  return {
    spot: buildSpot({ favourite: true, ...spot }),
    activity,
    plan: buildSpotPlan(forecast, activity, buildConditions(), now),
    fetchedAt: forecast.fetchedAt,
    hasRefreshFailed: false,
  };
}

export interface RunOptions extends Partial<Pick<AlertInput, 'freeHours' | 'timeZone'>> {
  now?: number;
  fetchedAt?: number;
  hasRefreshFailed?: boolean;
  spot?: Partial<Spot>;
  modelSpans?: WindSpan[];
  settings?: Partial<AlertInput['settings']>;
  history?: AlertHistory;
  /** By default, the alerts whose time has not come. */
  scheduledIds?: string[];
}

/** Decides the alerts of one favourite whose forecast is `spans`. */
export function runDecision(spans: WindSpan[], options: RunOptions) {
  const { now = TEST_NOW, fetchedAt = now, history = EMPTY_ALERT_HISTORY } = options;
  const row = buildAlertRow({ ...buildSpanForecast(spans), fetchedAt }, now, options.spot);
  const models = buildModels(buildSpanForecast(options.modelSpans ?? spans));
  return decideAlerts({
    rows: [{ ...row, hasRefreshFailed: options.hasRefreshFailed ?? false }],
    modelsBySpotId: new Map([[row.spot.id, models]]),
    settings: { ...DEFAULT_ALERT_SETTINGS, ...options.settings },
    scheduledIds:
      options.scheduledIds ??
      history.scheduled.filter(({ fireAt }) => fireAt > now).map(({ id }) => id),
    freeHours: options.freeHours,
    timeZone: options.timeZone ?? 'Europe/Paris',
    history,
    now,
  });
}

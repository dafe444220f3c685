import { tz } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';

import { isLedBySwell, type Activity } from '@/domain/activity';
import type { SpotWindow } from '@/domain/planner/planner';
import type { WindowChange } from '@/domain/planner/window-change';
import { findPeakHour, type GoWindow } from '@/domain/planner/windows';
import { getTideState, listTideExtrema, type TideResult } from '@/domain/tides/tide';

import { formatMinutes } from './duration-text';
import type { Formatter } from './formatter';

const MAX_EXTREMUM_COUNT = 4;

/** Returns the highest total sea of `window`. Undefined on flat water and without sea data. */
export function formatSea(
  t: TFunction,
  formatter: Formatter,
  window: GoWindow,
): string | undefined {
  const { swellM, swellPeriodS } = findPeakHour(window.hours, 'swellM');
  if (!swellM) return undefined;
  const height = formatter.formatHeight(swellM);
  return swellPeriodS
    ? t('windows.swell', { height, period: formatter.formatPeriod(swellPeriodS) })
    : height;
}

/** Returns the high and low waters within the window, or else the trend and the nearest one. */
export function formatWindowTide(
  t: TFunction,
  { formatHeight, formatTime }: Formatter,
  tide: TideResult,
  { window: { start, end }, timeZone }: SpotWindow,
): string | undefined {
  if (tide === null) return undefined;
  if (typeof tide === 'string') return t(`windows.statuses.${tide}`);
  const state = getTideState(tide, (start + end) / 2);
  if (!state) return undefined;

  const extrema = listTideExtrema(tide, { startTime: start, endTime: end });
  const texts = (extrema.length > 0 ? extrema : [state.nearestExtremum])
    .slice(0, MAX_EXTREMUM_COUNT)
    .map(({ kind, time, levelM }) =>
      t(`windows.tide.${tide.gauge ? 'exact' : 'approximate'}`, {
        kind: t(`windows.tide.${kind}`),
        time: formatTime(time, timeZone),
        height: formatHeight(levelM),
      }),
    );
  return (extrema.length > 0 ? texts : [t(`windows.tide.${state.trend}`), ...texts]).join(' · ');
}

/** Returns "Since 09:10", "Since yesterday" or "Since Monday 14". */
export function formatChangeLabel(
  t: TFunction,
  { formatDate, formatTime }: Formatter,
  seenAt: number,
  now: number,
  timeZone: string,
): string {
  const dayCount = differenceInCalendarDays(now, seenAt, { in: tz(timeZone) });
  if (dayCount === 1) return t('windows.change.sinceYesterday');
  return t('windows.change.since', {
    time:
      dayCount < 1 ? formatTime(seenAt, timeZone) : formatDate(seenAt, 'shortWeekdayDay', timeZone),
  });
}

/** Returns "2 kt more, 1 h longer". A delta that is displayed as 0 is no change. */
export function formatChange(
  t: TFunction,
  { measures }: Formatter,
  change: WindowChange,
  activity: Activity,
): string {
  const formatHours = (hourCount: number) => formatMinutes(t, hourCount * 60);
  const deltas = [
    ['height', isLedBySwell(activity) ? change.surfHeightDeltaM : 0, measures.height.format],
    ['wind', change.windDeltaKt, measures.speed.format],
    ['start', change.startDeltaHours, formatHours],
    ['length', change.lengthDeltaHours, formatHours],
  ] as const;
  const texts = deltas.flatMap(([name, delta, format]) => {
    const amount = format(Math.abs(delta));
    if (amount === format(0)) return [];
    return t(`windows.change.${name}.${delta > 0 ? 'up' : 'down'}`, { amount });
  });
  return texts.join(', ') || t('windows.change.none');
}

import { tz } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';

import type { Alert } from '@/domain/alerts/alert';
import { listTideExtrema, type TideResult } from '@/domain/tides/tide';

import { capitalize } from '../capitalize';
import { formatWindowText, type WindowText, type WindowTextContext } from '../window-text';

export interface AlertTextContext extends Omit<WindowTextContext, 'now'> {
  tide: TideResult;
}

/** Returns "today", "tomorrow" or the weekday, as read at `fireAt` at the spot. */
function formatDay({ fireAt, spotWindow }: Alert, { t, formatter }: AlertTextContext): string {
  const { timeZone, window } = spotWindow;
  const dayCount = differenceInCalendarDays(window.start, fireAt, { in: tz(timeZone) });
  if (dayCount <= 1) return t(dayCount === 1 ? 'notifications.tomorrow' : 'notifications.today');
  return formatter.formatDate(window.start, 'weekday', timeZone);
}

/** Returns the first high or low water within the window. */
function formatTide({ spotWindow }: Alert, { t, formatter, tide }: AlertTextContext) {
  if (tide === null || typeof tide === 'string') return undefined;
  const { start, end } = spotWindow.window;
  const [extremum] = listTideExtrema(tide, { startTime: start, endTime: end });
  return (
    extremum &&
    t(`notifications.tide.${tide.gauge ? 'exact' : 'approximate'}`, {
      kind: t(`notifications.tide.${extremum.kind}`),
      time: formatter.formatTime(extremum.time, spotWindow.timeZone),
    })
  );
}

function formatReason({ limitingFactor }: Alert, text: WindowText, { t }: AlertTextContext) {
  if (limitingFactor === 'windLow' || limitingFactor === 'windHigh') {
    return t(`notifications.${limitingFactor}`, { wind: text.windRangeText });
  }
  return t(`planner.limitingFactors.${limitingFactor ?? 'daylight'}`);
}

function formatSource({ fetchedAt, fireAt }: Alert, { t, formatter }: AlertTextContext): string {
  const time = formatter.formatTime(fetchedAt);
  return t('notifications.source', {
    time: isSameDay(fetchedAt, fireAt)
      ? time
      : `${formatter.formatDate(fetchedAt, 'weekday')} ${time}`,
  });
}

/** Words `alert` as it will be read at its `fireAt`. */
export function formatAlert(
  alert: Alert,
  context: AlertTextContext,
): { title: string; body: string } {
  const { t, formatter } = context;
  const { spot, activity } = alert.spotWindow;
  const text = formatWindowText(alert.spotWindow, { ...context, now: alert.fireAt });
  const session = `${formatter.formatActivityName(activity)} ${text.hoursText}${text.zoneText}`;
  const sentences =
    alert.kind === 'off'
      ? [session, formatReason(alert, text, context)]
      : [
          [session, text.measureText, formatTide(alert, context)].filter(Boolean).join(', '),
          text.gearText && t('notifications.take', { gear: text.gearText }),
          alert.limitingFactor &&
            t('notifications.otherHours', {
              reason: t(`planner.limitingFactors.${alert.limitingFactor}`),
            }),
        ];
  const title = t(`notifications.titles.${alert.kind}`, {
    day: formatDay(alert, context),
    spot: spot.name,
  });
  return {
    title: capitalize(title),
    body: `${[...sentences, formatSource(alert, context)].filter(Boolean).join('. ')}.`,
  };
}

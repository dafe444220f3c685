import type { Activity } from '@/domain/activity';
import type { ForecastHour } from '@/domain/forecast/forecast';
import type { DayOutlook } from '@/domain/planner/day-outlook';
import { findLimitingFactor } from '@/domain/planner/limiting-factors';
import type { SpotWindow } from '@/domain/planner/planner';
import { findClosestHour } from '@/domain/verdict/outlook';
import type { VerdictLevel } from '@/domain/verdict/verdict';
import { formatWindowText, type WindowTextContext } from '@/lib/window-text';

import type { ForecastView } from './forecast-view';

/** Further ahead than this, a weekday alone would be ambiguous. */
const MAX_WEEKDAY_INDEX = 6;

export interface Answer {
  level: VerdictLevel;
  title: string;
  /** The second line in words. */
  detail: string;
  /** What follows the confidence of a window. */
  windowDetails?: string[];
  /** Without a window, the hour whose verdict a tap explains. */
  closestHour?: ForecastHour;
}

/** Returns undefined without an activity, and while the day has no outlook. */
export function describeAnswer(view: ForecastView, context: WindowTextContext): Answer | undefined {
  const outlook = view.outlooks[view.dayIndex];
  if (!view.activity || !outlook) return undefined;
  return outlook.bestWindow
    ? describeWindow(outlook.bestWindow, context)
    : describeMissingWindow(view, view.activity, outlook, context);
}

function describeWindow(spotWindow: SpotWindow, context: WindowTextContext): Answer {
  const { t } = context;
  const { hoursText, measureText, gearText, wetsuitText } = formatWindowText(spotWindow, context);
  const windowDetails = [measureText, [gearText, wetsuitText].filter(Boolean).join(', ')];
  const confidenceText = t(`windows.confidences.${spotWindow.confidence}`);
  return {
    level: 'go',
    title: `${t('levels.go')} ${hoursText}`,
    detail: [confidenceText, ...windowDetails].filter(Boolean).join(', '),
    windowDetails,
  };
}

function describeMissingWindow(
  view: ForecastView,
  activity: Activity,
  { hours, level }: DayOutlook,
  { t, formatter: { formatDate, formatShortTime } }: WindowTextContext,
): Answer {
  const { conditions, outlooks, dayIndex } = view;
  const { timeZone } = view.forecast;
  const closestHour = findClosestHour(hours, activity, conditions);
  const laterOutlooks = outlooks.slice(dayIndex + 1);
  const next = laterOutlooks.find(({ bestWindow }) => bestWindow)?.bestWindow;
  const isNextUnknown = laterOutlooks.some((outlook) => outlook.level === 'noData');

  function formatTitle(): string {
    if (level === 'noData' || !closestHour) return t('forecast.answer.noData');
    const time = formatShortTime(closestHour.time, timeZone);
    if (level === 'go') return t('forecast.answer.brief', { time });
    const judgedHours = level === 'no' ? hours : [closestHour];
    const factor = findLimitingFactor(judgedHours, activity, conditions) ?? 'daylight';
    const reason = t(`planner.limitingFactors.${factor}`).toLowerCase();
    return t(`forecast.answer.${level}`, { reason, time });
  }

  function formatNext({ window: { start }, dayIndex: index, confidence }: SpotWindow): string {
    return t(`forecast.answer.${confidence === 'uncertain' ? 'nextUncertain' : 'next'}`, {
      day: formatDate(start, index > MAX_WEEKDAY_INDEX ? 'weekdayDay' : 'weekday', timeZone),
      time: formatShortTime(start, timeZone),
    });
  }

  return {
    level: level === 'go' ? 'marginal' : level,
    title: formatTitle(),
    detail: next
      ? formatNext(next)
      : t(`forecast.answer.${isNextUnknown ? 'nextUnknown' : 'noNext'}`),
    closestHour: closestHour ?? undefined,
  };
}

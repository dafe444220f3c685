import type { TFunction } from 'i18next';

import { isLedBySwell } from '@/domain/activity';
import { getExtent } from '@/domain/extent';
import type { GearItem } from '@/domain/gear';
import type { SpotWindow } from '@/domain/planner/planner';
import { chooseWindowGear } from '@/domain/planner/window-gear';
import { summarizeWindow, type WindowSummary } from '@/domain/planner/windows';
import { DAY_MS } from '@/domain/time';
import { getCalendarDayIndex, hasDifferentUtcOffset } from '@/domain/time-zone';

import type { Formatter } from './formatter';

interface WindowGearTexts {
  /** "9 m² kite", or "12 m² kite and 9 m² kite". Undefined if no item covers the wind. */
  gearText: string | undefined;
  /** "4/3 wetsuit". Undefined on land and without a water temperature, as is `waterText`. */
  wetsuitText: string | undefined;
  /** "water 16°", or "cold water 12°". */
  waterText: string | undefined;
}

export interface WindowText extends WindowSummary, WindowGearTexts {
  /** "Sat 15 · 13:00–19:00" or "Now–19:00", in the spot's time, followed by `zoneText`. */
  timeText: string;
  /** `timeText` without the first day and the zone: "13:00–19:00" or "All day". */
  hoursText: string;
  /** " GMT+2", or empty if the spot's clock is the phone's. */
  zoneText: string;
  /** "19–22 kt W", or for surf "1.5 m at 13 s · offshore". */
  measureText: string;
  /** "19–22 kt". */
  windRangeText: string;
  /** "1.5 m at 13 s". */
  swellText: string;
  /** The shore angle. */
  shoreText: string | undefined;
}

export interface WindowTextContext {
  t: TFunction;
  formatter: Formatter;
  /** All of the rider's gear. */
  gear: GearItem[];
  /** When the text is read. */
  now: number;
}

function formatGear(
  { activity, window }: SpotWindow,
  { t, formatter, gear }: WindowTextContext,
): WindowGearTexts {
  const { items, water } = chooseWindowGear(gear, activity, window.hours);
  const [first, second] = items.map(({ name }) => name);
  return {
    gearText: second ? t('gear.pair', { first, second }) : first,
    wetsuitText: water ? t(`gear.wetsuits.${water.wetsuit}`) : undefined,
    waterText: water
      ? t(water.isCold ? 'gear.coldWater' : 'gear.water', {
          temperature: formatter.formatDegrees(water.tempC),
        })
      : undefined,
  };
}

/** True when the window runs from one local midnight to the next, also across a clock change. */
function isWholeDay({ window: { start, end }, timeZone }: SpotWindow): boolean {
  const getDayIndex = (time: number) => getCalendarDayIndex(time, timeZone);
  const dayIndex = getDayIndex(start);
  return (
    getDayIndex(start - 1) < dayIndex &&
    getDayIndex(end - 1) === dayIndex &&
    getDayIndex(end) > dayIndex
  );
}

export function formatWindowText(spotWindow: SpotWindow, context: WindowTextContext): WindowText {
  const { t, formatter, now } = context;
  const { formatDate, formatUtcOffset, formatShortTime, formatTimeSpan } = formatter;
  const { activity, conditions, timeZone, dayIndex, window } = spotWindow;
  const { start, end } = window;
  const isInProgress = start <= now;
  const summary = summarizeWindow(window);

  const formatDay = (time: number) => formatDate(time, 'shortWeekdayDay', timeZone);
  const startText = isInProgress ? t('windows.now') : formatShortTime(start, timeZone);
  const endText = formatShortTime(end, timeZone);
  const sameDayText = isInProgress ? `${startText}–${endText}` : formatTimeSpan(window, timeZone);
  const spanText =
    end - start >= DAY_MS ? `${startText} – ${formatDay(end)} · ${endText}` : sameDayText;
  const hoursText = !isInProgress && isWholeDay(spotWindow) ? t('windows.allDay') : spanText;
  const dayText = dayIndex === 0 ? t('windows.today') : formatDay(start);
  const zoneText = hasDifferentUtcOffset(timeZone, start)
    ? ` ${formatUtcOffset(start, timeZone)}`
    : '';

  const wind = getExtent(window.hours.map(({ windKt }) => windKt));
  // A Go hour always has a wind speed.
  const windRangeText = formatter.formatSpeedRange(wind.min!, wind.max!);
  const swellText = t('windows.swell', {
    height: formatter.formatHeight(summary.surfHeightM),
    period: formatter.formatPeriod(summary.surfPeriodS),
  });
  const shoreText = formatter.formatShoreAngle(summary.dirDeg, conditions.exposure);

  return {
    ...summary,
    ...formatGear(spotWindow, context),
    timeText: (isInProgress ? hoursText : `${dayText} · ${hoursText}`) + zoneText,
    hoursText,
    zoneText,
    measureText: isLedBySwell(activity)
      ? [swellText, shoreText].filter(Boolean).join(' · ')
      : `${windRangeText} ${formatter.formatDirection(summary.dirDeg)}`,
    windRangeText,
    swellText,
    shoreText,
  };
}

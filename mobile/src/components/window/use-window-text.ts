import { useTranslation } from 'react-i18next';

import { isLedBySwell } from '@/domain/activity';
import { getExtent } from '@/domain/extent';
import type { SpotWindow } from '@/domain/planner/planner';
import { summarizeWindow, type WindowSummary } from '@/domain/planner/windows';
import { DAY_MS } from '@/domain/time';
import { hasDifferentUtcOffset } from '@/domain/time-zone';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useWindowGear, type WindowGearTexts } from '@/hooks/use-window-gear';

export interface WindowText extends WindowSummary, WindowGearTexts {
  /** "Sat 15 · 13:00–19:00" or "Now–19:00", in the spot's time, with its zone if not the phone's. */
  timeText: string;
  /** `timeText` without the first day and the zone: "13:00–19:00". */
  hoursText: string;
  /** "19–22 kt W", or for surf "1.5 m at 13 s · offshore". */
  measureText: string;
  /** "19–22 kt". */
  windRangeText: string;
  /** "1.5 m at 13 s". */
  swellText: string;
  /** The shore angle. */
  shoreText: string | undefined;
}

export function useWindowText(spotWindow: SpotWindow): WindowText {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDate, formatShortTime, formatTimeSpan } = formatter;
  const { activity, conditions, timeZone, dayIndex, window } = spotWindow;
  const { start, end } = window;
  const isInProgress = start <= useNow();
  const gearTexts = useWindowGear(spotWindow);
  const summary = summarizeWindow(window);

  const formatDay = (time: number) => formatDate(time, 'shortWeekdayDay', timeZone);
  const startText = isInProgress ? t('windows.now') : formatShortTime(start, timeZone);
  const endText = formatShortTime(end, timeZone);
  const sameDayText = isInProgress ? `${startText}–${endText}` : formatTimeSpan(window, timeZone);
  const hoursText =
    end - start >= DAY_MS ? `${startText} – ${formatDay(end)} · ${endText}` : sameDayText;
  const dayText = dayIndex === 0 ? t('windows.today') : formatDay(start);
  const zoneText = hasDifferentUtcOffset(timeZone, start)
    ? ` ${formatDate(start, 'utcOffset', timeZone)}`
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
    ...gearTexts,
    timeText: (isInProgress ? hoursText : `${dayText} · ${hoursText}`) + zoneText,
    hoursText,
    measureText: isLedBySwell(activity)
      ? [swellText, shoreText].filter(Boolean).join(' · ')
      : `${windRangeText} ${formatter.formatDirection(summary.dirDeg)}`,
    windRangeText,
    swellText,
    shoreText,
  };
}

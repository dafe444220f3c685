import { useTranslation } from 'react-i18next';

import type { SpotWindow } from '@/domain/planner/planner';
import { summarizeWindow, type WindowSummary } from '@/domain/planner/windows';
import { DAY_MS } from '@/domain/time';
import { hasDifferentUtcOffset } from '@/domain/time-zone';
import { useFormatter } from '@/hooks/use-formatter';

export interface WindowText extends WindowSummary {
  /** Such as "Sun 16 · 10:00–16:00", in the spot's time. Names the zone if it is not the phone's. */
  timeText: string;
  /** The shore angle. */
  shoreText: string | undefined;
  /** The strongest wind and gust, for screen readers. */
  windText: string;
}

export function useWindowText(spotWindow: SpotWindow): WindowText {
  const { t } = useTranslation();
  const { formatDate, formatShoreAngle, formatTime, formatWindAndGust } = useFormatter();
  const { conditions, timeZone, dayIndex, window } = spotWindow;
  const { start, end } = window;
  const summary = summarizeWindow(window);

  const startDay =
    dayIndex === 0 ? `${t('planner.windows.today')} ` : formatDate(start, 'EEE d · ', timeZone);
  const endDay = end - start >= DAY_MS ? formatDate(end, 'EEE d · ', timeZone) : '';
  const zone = hasDifferentUtcOffset(timeZone, start) ? formatDate(start, ' O', timeZone) : '';
  const startText = startDay + formatTime(start, timeZone);
  const endText = endDay + formatTime(end, timeZone);

  return {
    ...summary,
    timeText: `${startText}${endDay ? ' – ' : '–'}${endText}${zone}`,
    shoreText: formatShoreAngle(summary.dirDeg, conditions.exposure),
    windText: formatWindAndGust(summary.windKt, summary.gustKt),
  };
}

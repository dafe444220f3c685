import { useEffect } from 'react';

import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { capitalize } from '@/lib/capitalize';
import { i18n } from '@/lib/i18n';
import type { WindowTextContext } from '@/lib/window-text';
import { createMemoize } from '@/queries/memoize';
import { useGear } from '@/stores/gear';

import { describeAnswer } from './answer';
import type { ForecastView } from './forecast-view';
import { describeDayTide } from './timeline/day-tide';
import { formatTimelineLabel } from './timeline/timeline-label';

const memoize = createMemoize();

function describeDay(view: ForecastView, context: WindowTextContext) {
  const { t, formatter, gear, now } = context;
  const { day, dayIndex, forecast, outlooks } = view;
  // Each overview has its own `outlooks` array.
  return memoize(outlooks, String(dayIndex), [formatter, gear, now], () => {
    const tide = describeDayTide(view, context);
    return {
      dateText:
        dayIndex === 0
          ? t('forecast.header.today')
          : capitalize(formatter.formatDate(day.start, 'weekdayDay', forecast.timeZone)),
      answer: describeAnswer(view, context),
      tide,
      timelineLabel: formatTimelineLabel(view, tide, context),
    };
  });
}

function useTextContext(): WindowTextContext {
  const formatter = useFormatter();
  // The memoized texts are keyed by the formatter, whose language changes before i18n's does.
  return { t: i18n.getFixedT(formatter.language), formatter, gear: useGear(), now: useNow() };
}

/** Returns the texts and the tide of the selected day, which its callers compute only once. */
export function useDayDescription(view: ForecastView) {
  return describeDay(view, useTextContext());
}

/** Describes the days before and after that of `view`, ahead of their selection. */
export function usePrefetchAdjacentDays(view: ForecastView): void {
  const context = useTextContext();
  useEffect(() => {
    for (const dayIndex of [view.dayIndex - 1, view.dayIndex + 1]) {
      const day = view.days[dayIndex];
      if (day) describeDay({ ...view, dayIndex, day }, context);
    }
  }, [view, context]);
}

import { useEffect } from 'react';

import type { ForecastDay } from '@/domain/forecast/forecast';
import { getNoonOfSameDate } from '@/domain/time-zone';
import { updateForecastSelection, useForecastSelection } from '@/stores/forecast-selection';

import type { ForecastOverview, ForecastView } from './forecast-view';

/** Returns `overview` on the day with the selected calendar date. */
export function useSelectedDay(overview: ForecastOverview | undefined): ForecastView | undefined {
  const dayTime = useForecastSelection((selection) => selection.dayTime);
  const dayTimeZone = useForecastSelection((selection) => selection.dayTimeZone);
  const timeZone = overview?.forecast.timeZone;

  useEffect(() => {
    if (timeZone && dayTime !== null && dayTimeZone === null) {
      updateForecastSelection({ dayTimeZone: timeZone });
    }
  }, [dayTime, dayTimeZone, timeZone]);

  if (!overview || !timeZone) return undefined;
  const time =
    dayTime === null || dayTimeZone === null || dayTimeZone === timeZone
      ? dayTime
      : getNoonOfSameDate(dayTime, dayTimeZone, timeZone);
  const dayIndex = Math.max(
    0,
    overview.days.findLastIndex(({ start }) => time !== null && start <= time),
  );
  const day = overview.days[dayIndex];
  return day && { ...overview, dayIndex, day };
}

export function selectDay({ start }: Pick<ForecastDay, 'start'>, timeZone: string): void {
  updateForecastSelection({ dayTime: start, dayTimeZone: timeZone });
}

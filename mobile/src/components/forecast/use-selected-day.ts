import { useEffect } from 'react';

import type { ForecastDay, SpotForecast } from '@/domain/forecast/forecast';
import { listForecastDays } from '@/domain/forecast/forecast-days';
import { getNoonOfSameDate } from '@/domain/time-zone';
import { useQuarterHour } from '@/hooks/use-now';
import { updateForecastSelection, useForecastSelection } from '@/stores/forecast-selection';

function useForecastDays(forecast: SpotForecast | undefined): ForecastDay[] {
  const now = useQuarterHour();
  return forecast ? listForecastDays(forecast, now) : [];
}

/** Returns the days of `forecast`, and the index of the one with the selected calendar date. */
export function useSelectedDay(forecast: SpotForecast | undefined) {
  const days = useForecastDays(forecast);
  const { dayTime, dayTimeZone } = useForecastSelection();
  const timeZone = forecast?.timeZone;

  useEffect(() => {
    if (timeZone && dayTime !== null && dayTimeZone === null) {
      updateForecastSelection({ dayTimeZone: timeZone });
    }
  }, [dayTime, dayTimeZone, timeZone]);

  if (dayTime === null || !timeZone) return { days, dayIndex: 0 };
  const time =
    dayTimeZone === null || dayTimeZone === timeZone
      ? dayTime
      : getNoonOfSameDate(dayTime, dayTimeZone, timeZone);
  const dayIndex = days.findLastIndex(({ start }) => start <= time);
  return { days, dayIndex: Math.max(0, dayIndex) };
}

export function selectDay({ start }: Pick<ForecastDay, 'start'>, timeZone: string): void {
  updateForecastSelection({ dayTime: start, dayTimeZone: timeZone });
}

import type { ForecastHour } from '@/domain/forecast/forecast';
import { HOUR_MS } from '@/domain/time';
import { findClosestHour } from '@/domain/verdict/outlook';
import { useQuarterHour } from '@/hooks/use-now';
import { useForecastCursor } from '@/stores/forecast-selection';

import type { ForecastView } from './forecast-view';

const getMiddleHour = (hours: ForecastHour[]) => hours[Math.floor(hours.length / 2)]!;

/** Today starts on now. A later day starts in its window, or else on its closest hour. */
function useDefaultHour({ day, dayIndex, outlooks, activity, conditions }: ForecastView) {
  const now = useQuarterHour();
  if (dayIndex === 0) return day.hours.findLast(({ time }) => time <= now) ?? day.hours[0]!;
  const bestWindow = outlooks[dayIndex]?.bestWindow;
  if (bestWindow) return getMiddleHour(bestWindow.window.hours);
  return (activity && findClosestHour(day.hours, activity, conditions)) ?? getMiddleHour(day.hours);
}

/** Returns the hour under the cursor. Only the callers re-render when the cursor moves. */
export function useCursorHour(view: ForecastView): { hour: ForecastHour; isNow: boolean } {
  const now = useQuarterHour();
  const defaultHour = useDefaultHour(view);
  const cursorTime = useForecastCursor((state) => state.time);
  const hour = view.day.hours.find(({ time }) => time === cursorTime) ?? defaultHour;
  return { hour, isNow: hour.time <= now && now < hour.time + HOUR_MS };
}

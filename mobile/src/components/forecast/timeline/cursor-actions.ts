import { selectionAsync } from 'expo-haptics';
import { Gesture } from 'react-native-gesture-handler';

import type { ChartScale } from '@/components/charts/chart-scale';
import type { ForecastView } from '@/components/forecast/forecast-view';
import { selectDay } from '@/components/forecast/use-selected-day';
import type { ForecastHour } from '@/domain/forecast/forecast';
import { HOUR_MS } from '@/domain/time';
import { moveForecastCursor, useForecastCursor } from '@/stores/forecast-selection';

/** How far past the plot's edge a drag must end to change the day, in points. */
const DAY_CHANGE_DISTANCE = 10;

/** Returns an action that moves the cursor from `hour`, across midnight too, if it can go on. */
export function createCursorStep(view: ForecastView, hour: ForecastHour, hourCount: number) {
  const time = hour.time + hourCount * HOUR_MS;
  const day = view.days.find(({ start, end }) => start <= time && time < end);
  if (!day) return undefined;
  return () => {
    if (day !== view.day) selectDay(day, view.forecast.timeZone);
    moveForecastCursor(time);
  };
}

/** A tap or a sideways drag moves the cursor. A drag that ends past an edge changes the day. */
export function createCursorGesture(view: ForecastView, scale: ChartScale) {
  const { hours } = view.day;

  function moveCursor({ x }: { x: number }): void {
    const index = Math.floor((x - scale.left) / scale.hourWidth);
    const { time } = hours[Math.min(Math.max(index, 0), hours.length - 1)]!;
    if (time === useForecastCursor.getState().time) return;
    moveForecastCursor(time);
    void selectionAsync();
  }

  function changeDay({ x }: { x: number }, isSuccess: boolean): void {
    const isPastEnd = x > scale.right + DAY_CHANGE_DISTANCE;
    const isPastStart = x < scale.left - DAY_CHANGE_DISTANCE;
    if (!isSuccess || !(isPastEnd || isPastStart)) return;
    const day = view.days[view.dayIndex + (isPastEnd ? 1 : -1)];
    if (day) selectDay(day, view.forecast.timeZone);
  }

  // A vertical drag fails the pan gesture, so the parent scroll view handles it.
  return Gesture.Race(
    Gesture.Pan()
      .withTestId('timeline-pan')
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-12, 12])
      .onUpdate(moveCursor)
      .onEnd(changeDay),
    Gesture.Tap().runOnJS(true).onStart(moveCursor),
  );
}

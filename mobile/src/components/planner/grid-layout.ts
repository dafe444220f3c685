import { MIN_TARGET_SIZE, SPACING, TEXT_VARIANTS } from '@/constants/theme';
import type { PlannerRow } from '@/domain/planner/planner';
import { hasDifferentUtcOffset } from '@/domain/time-zone';
import { useDenseScale } from '@/hooks/use-dense-scale';
import { listCalendarDates } from '@/lib/calendar-dates';

/** Spot names lie over the scrolling cells, so both layers take their sizes from here. */
export function useGridSizes() {
  const scale = useDenseScale();
  return {
    columnWidth: (MIN_TARGET_SIZE + SPACING.xxs) * scale,
    datesHeight: 2 * TEXT_VARIANTS.caption.lineHeight * scale,
    nameHeight: TEXT_VARIANTS.strong.lineHeight * scale + SPACING.xs,
  };
}

/** `spotTimeZone` is set if its offset is not the phone's, and `hasOwnDates` if its date is not. */
export function getRowCalendar({ plan }: PlannerRow, now: number) {
  const spotTimeZone =
    plan && hasDifferentUtcOffset(plan.timeZone, now) ? plan.timeZone : undefined;
  const dates = listCalendarDates(now, spotTimeZone);
  return { spotTimeZone, dates, hasOwnDates: dates[0] !== listCalendarDates(now)[0] };
}

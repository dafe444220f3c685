import { useWindowDimensions } from 'react-native';

import { MIN_TARGET_SIZE, SPACING, TEXT_VARIANTS } from '@/constants/theme';
import type { PlannerRow } from '@/domain/planner/planner';
import { hasDifferentUtcOffset } from '@/domain/time-zone';
import { useDenseScale } from '@/hooks/use-dense-scale';
import { listCalendarDates } from '@/lib/calendar-dates';

/** Slightly above the mean advance of a name's characters, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.57;
/** The screen's and the card's padding, on both sides. */
const NAME_INSET = 4 * SPACING.lg;

/** Spot names lie over the scrolling cells, so both layers take their sizes from here. */
export function useGridSizes(spotName = '') {
  const scale = useDenseScale();
  const { width } = useWindowDimensions();
  const { fontSize, lineHeight } = TEXT_VARIANTS.strong;
  const nameWidth = spotName.length * CHARACTER_WIDTH_EM * fontSize * scale;
  const nameLineCount = nameWidth > width - NAME_INSET ? 2 : 1;
  return {
    columnWidth: (MIN_TARGET_SIZE + SPACING.xxs) * scale,
    datesHeight: 2 * TEXT_VARIANTS.caption.lineHeight * scale,
    nameLineCount,
    nameHeight: nameLineCount * lineHeight * scale + SPACING.xs,
  };
}

/** `spotTimeZone` is set if its offset is not the phone's, and `hasOwnDates` if its date is not. */
export function getRowCalendar({ plan }: PlannerRow, now: number) {
  const spotTimeZone =
    plan && hasDifferentUtcOffset(plan.timeZone, now) ? plan.timeZone : undefined;
  const dates = listCalendarDates(now, spotTimeZone);
  return { spotTimeZone, dates, hasOwnDates: dates[0] !== listCalendarDates(now)[0] };
}

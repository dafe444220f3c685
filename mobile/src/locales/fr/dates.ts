import { dates as english } from '../en/dates';

/** French dates have the day-first patterns in every region. */
export const dates: typeof english = { dayFirst: english.dayFirst, monthFirst: english.dayFirst };

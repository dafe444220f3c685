/** date-fns patterns. */
const dayFirst = {
  weekday: 'EEEE', // Saturday
  shortWeekday: 'EEE', // Sat
  day: 'd', // 16
  shortWeekdayDay: 'EEE d', // Sat 16
  weekdayDay: 'EEEE d', // Saturday 16
  dayMonth: 'd MMMM', // 16 January
  shortWeekdayDayMonth: 'EEE d MMM', // Sat 16 Jan
  weekdayDayMonth: 'EEEE d MMMM', // Saturday 16 January
  shortDate: 'd MMM y', // 16 Jan 2027
  date: 'd MMMM y', // 16 January 2027
  shortWeekdayDate: 'EEE d MMM y', // Sat 16 Jan 2027
  monthYear: 'LLLL y', // January 2027
};

export const dates = {
  dayFirst,
  /** For phones in the United States. */
  monthFirst: {
    ...dayFirst,
    dayMonth: 'MMMM d',
    shortWeekdayDayMonth: 'EEE, MMM d',
    weekdayDayMonth: 'EEEE, MMMM d',
    shortDate: 'MMM d, y',
    date: 'MMMM d, y',
    shortWeekdayDate: 'EEE, MMM d, y',
  },
};

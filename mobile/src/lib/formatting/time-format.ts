import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import type { TFunction } from 'i18next';

import type { Language } from '@/domain/settings';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { getCalendarDayIndex, getUtcOffsetMs } from '@/domain/time-zone';
import type { Units } from '@/domain/units';
import type { dates } from '@/locales/en/dates';

import { getAge } from './age';
import { NO_BREAK_SPACE } from './number-format';

const DATE_LOCALES = { en: enGB, fr };

export type DateOrder = keyof typeof dates;
/** The names are listed, with examples, in locales/en/dates.ts. */
export type DatePattern = keyof typeof dates.dayFirst;

interface TimeSpan {
  start: number;
  end: number;
}

const padNumber = (value: number) => String(value).padStart(2, '0');

/** Tables call this for each row, so it avoids building a TZDate. */
export function getClockTime(time: number, timeZone: string | undefined) {
  const date = new Date(time + getUtcOffsetMs(time, timeZone));
  const hour = date.getUTCHours();
  return {
    hour,
    hour12: hour % 12 || 12,
    minutes: padNumber(date.getUTCMinutes()),
    meridiem: hour < 12 ? 'am' : 'pm',
  } as const;
}

/** Returns "GMT+1". */
function formatUtcOffset(time: number, timeZone: string): string {
  return format(new TZDate(time, timeZone), 'O');
}

/** `isInOneHalfDay` is true if one "am" or "pm" describes both ends. */
function getClockSpan({ start, end }: TimeSpan, timeZone: string | undefined) {
  const from = getClockTime(start, timeZone);
  const to = getClockTime(end, timeZone);
  return { from, to, isInOneHalfDay: from.meridiem === to.meridiem && end - start < DAY_MS / 2 };
}

/** Times are epoch milliseconds. Without `timeZone`, the phone's zone applies. */
export function createTimeFormat(
  t: TFunction,
  language: Language,
  clock: Units['clock'],
  dateOrder: DateOrder,
) {
  /** Returns "14:05" or "2:05 pm". */
  function formatTime(time: number, timeZone?: string): string {
    const { hour, hour12, minutes, meridiem } = getClockTime(time, timeZone);
    return clock === '24h'
      ? `${padNumber(hour)}:${minutes}`
      : `${hour12}:${minutes}${NO_BREAK_SPACE}${meridiem}`;
  }

  /** Returns "14:00" or "2 pm", and "14:05" or "2:05 pm". */
  function formatShortTime(time: number, timeZone?: string): string {
    const text = formatTime(time, timeZone);
    return clock === '24h' ? text : text.replace(':00', '');
  }

  /** Returns "14" or "2pm", for axes and table rows. */
  function formatHour(time: number, timeZone?: string): string {
    const { hour, hour12, meridiem } = getClockTime(time, timeZone);
    return clock === '24h' ? padNumber(hour) : `${hour12}${meridiem}`;
  }

  /** Returns "14:00" or "2 pm" for an `hour` from 0 to 24 that belongs to no date. */
  function formatHourOfDay(hour: number): string {
    return clock === '24h' ? `${padNumber(hour)}:00` : formatShortTime(hour * HOUR_MS, 'UTC');
  }

  /** Returns "13:00–19:00", or "1–7 pm" and "10:30 am–2 pm". */
  function formatTimeSpan(span: TimeSpan, timeZone?: string): string {
    const startText = formatShortTime(span.start, timeZone);
    const { isInOneHalfDay } = getClockSpan(span, timeZone);
    return `${isInOneHalfDay ? startText.split(NO_BREAK_SPACE)[0] : startText}–${formatShortTime(span.end, timeZone)}`;
  }

  /** Returns "13–19h", or "1–7pm" and "10a–2p": at most 7 characters, for day cells. */
  function formatHourSpan(span: TimeSpan, timeZone?: string): string {
    const { from, to, isInOneHalfDay } = getClockSpan(span, timeZone);
    if (clock === '24h') return `${from.hour}–${to.hour || 24}h`;
    return isInOneHalfDay
      ? `${from.hour12}–${to.hour12}${to.meridiem}`
      : `${from.hour12}${from.meridiem[0]}–${to.hour12}${to.meridiem[0]}`;
  }

  function formatDate(time: number, pattern: DatePattern, timeZone?: string): string {
    // The same calendar date at local noon. A TZDate would call Intl, which is slow on phones.
    const date = new Date(1970, 0, 1 + getCalendarDayIndex(time, timeZone), 12);
    return format(date, t(`dates.${dateOrder}.${pattern}`), { locale: DATE_LOCALES[language] });
  }

  /** Returns the date in `pattern`, then the time: "Sat 16 Jan · 14:05". */
  function formatDateTime(time: number, pattern: DatePattern, timeZone?: string): string {
    return `${formatDate(time, pattern, timeZone)} · ${formatTime(time, timeZone)}`;
  }

  function formatAge(time: number, now: number): string {
    const age = getAge(now - time);
    return age ? t(`age.${age.unit}`, { count: age.count }) : t('age.justNow');
  }

  return {
    formatTime,
    formatShortTime,
    formatHour,
    formatHourOfDay,
    formatTimeSpan,
    formatHourSpan,
    formatDate,
    formatDateTime,
    formatUtcOffset,
    formatAge,
  };
}

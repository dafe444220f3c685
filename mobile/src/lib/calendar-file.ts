import { getRandomValues, randomUUID } from 'expo-crypto';
import { ICalCalendar } from 'ical-generator';

import type { CalendarEntry } from '@/domain/planner/calendar-entry';

interface CalendarEvent extends CalendarEntry {
  summary: string;
  location: string;
  description: string;
}

/** Returns an iCalendar file with one event, whose times are in UTC. */
export function encodeCalendarFile({ uid, start, end, ...event }: CalendarEvent): string {
  // ical-generator calls `crypto.randomUUID` even when `id` is given, and Hermes has no `crypto`.
  globalThis.crypto ??= { getRandomValues, randomUUID } as Crypto;
  const calendar = new ICalCalendar({
    prodId: { company: 'Shorecall', product: 'Shorecall' },
    events: [{ ...event, id: uid, start: new Date(start), end: new Date(end) }],
  });
  return `${calendar.toString()}\r\n`;
}

import fc from 'fast-check';
import ICAL from 'ical.js';

import { encodeCalendarFile } from '@/lib/calendar-file';

/** Paris sets its clocks back between these instants. */
const EVENT = {
  uid: 'event',
  sequence: 3,
  start: Date.parse('2026-10-25T01:00:00+02:00'),
  end: Date.parse('2026-10-25T05:00:00+01:00'),
  summary: 'Kitesurf',
  location: 'Gâvres',
  description: 'Go',
};

/** Encodes `text` as a file does, which replaces half of a surrogate pair. */
function parseEvent(text: string) {
  const calendar = ICAL.Component.fromString(Buffer.from(text).toString());
  return new ICAL.Event(calendar.getFirstSubcomponent('vevent')!);
}

test('keeps the instants across a clock change', () => {
  const { startDate, endDate } = parseEvent(encodeCalendarFile(EVENT));
  expect([startDate, endDate].map((date) => date.toJSDate().getTime())).toEqual([
    EVENT.start,
    EVENT.end,
  ]);
});

test('keeps any name, on lines of at most 75 bytes', () => {
  const unit = fc.constantFrom(',', ';', '"', ':', '\\', '\n', '🪁', 'é', 'n', ' ', '\nEND:VEVENT');
  fc.assert(
    fc.property(fc.string({ unit, minLength: 20, maxLength: 60 }), (text) => {
      const name = `a${text}z`;
      const texts = { summary: name, location: name, description: name };
      const content = encodeCalendarFile({ ...EVENT, ...texts });
      const { summary, location, description } = parseEvent(content);
      expect({ summary, location, description }).toEqual(texts);
      expect(content.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
    }),
    { seed: 13 },
  );
});

test('needs no global crypto, which Hermes lacks', () => {
  const descriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto')!;
  Reflect.deleteProperty(globalThis, 'crypto');
  try {
    expect(parseEvent(encodeCalendarFile(EVENT)).uid).toBe('event');
  } finally {
    Object.defineProperty(globalThis, 'crypto', descriptor);
  }
});

/** Reads feed dates without Date.parse, which on Hermes rejects most of these forms. */

/** Prefixes of the English and French month names. */
const MONTH_PATTERNS = [
  /^jan/,
  /^f[eé][bv]/,
  /^mar/,
  /^a[pv]r/,
  /^ma[yi]/,
  /^jui?n/,
  /^jui?l/,
  /^(aug|ao[uû])/,
  /^sep/,
  /^oct/,
  /^nov/,
  /^d[eé]c/,
];

/** Offsets are east of UTC. CST and BST are the American and British zones. */
const ZONES_BY_OFFSET: [offsetHours: number, zones: string[]][] = [
  [-10, ['hst']],
  [-9, ['akst']],
  [-8, ['pst', 'akdt']],
  [-7, ['mst', 'pdt']],
  [-6, ['cst', 'mdt']],
  [-5, ['est', 'cdt']],
  [-4, ['ast', 'edt']],
  [-3, ['brt', 'adt']],
  [0, ['z', 'ut', 'utc', 'gmt', 'wet']],
  [1, ['west', 'bst', 'cet', 'met', 'mez']],
  [2, ['cest', 'mest', 'mesz', 'eet', 'sast']],
  [3, ['eest', 'msk']],
  [8, ['awst']],
  [9, ['jst']],
  [9.5, ['acst']],
  [10, ['aest']],
  [10.5, ['acdt']],
  [11, ['aedt']],
  [12, ['nzst']],
  [13, ['nzdt']],
];

const ISO_DATE = /^(\d{4})-(\d\d)-(\d\d)t?(.*)$/;
const DAY_FIRST_DATE = /^(?:[^\d\s,]+,? ?)?(\d\d?)[ -]([^\d\s,-]+),?[ -](\d{4}|\d\d)\b,?(.*)$/;
const MONTH_FIRST_DATE = /^(?:[^\d\s,]+,? )?([^\d\s,]+) (\d\d?),? (\d{4})\b,?(.*)$/;
const TIME = /^(?:- )?(\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?([ap]m\b)? ?([^(]*)/;
const NUMERIC_ZONE = /^(?:gmt|utc)? ?([+-])(\d\d?):?(\d\d)?(?: |$)/;

function parseZoneMinutes(zone: string): number {
  if (zone === '') return 0;
  const [, sign, hours, minutes = 0] = NUMERIC_ZONE.exec(zone) ?? [];
  if (!sign) return (ZONES_BY_OFFSET.find(([, zones]) => zones.includes(zone))?.[0] ?? NaN) * 60;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Returns the milliseconds since midnight UTC, or NaN. */
function parseTimeMs(text: string): number {
  if (text === '') return 0;
  const [, hours, minutes, seconds = 0, meridiem, zone = ''] = TIME.exec(text) ?? [];
  if (Number(hours) > 24 || Number(minutes) > 59 || Number(seconds) > 60) return NaN;
  const hour = meridiem ? (Number(hours) % 12) + (meridiem === 'pm' ? 12 : 0) : Number(hours);
  const minuteCount = hour * 60 + Number(minutes) - parseZoneMinutes(zone.trim());
  return (minuteCount * 60 + Number(seconds)) * 1000;
}

function parseMonthIndex(month: string): number {
  return Number(month) ? Number(month) - 1 : MONTH_PATTERNS.findIndex((name) => name.test(month));
}

function parseYear(year: string): number {
  if (year.length !== 2) return Number(year);
  // RFC 2822, section 4.3.
  return Number(year) + (Number(year) < 50 ? 2000 : 1900);
}

function splitDate(text: string): (string | undefined)[] {
  const iso = ISO_DATE.exec(text);
  if (iso) return iso.slice(1);
  const dayFirst = DAY_FIRST_DATE.exec(text);
  if (dayFirst) return [dayFirst[3], dayFirst[2], dayFirst[1], dayFirst[4]];
  const monthFirst = MONTH_FIRST_DATE.exec(text);
  return monthFirst ? [monthFirst[3], monthFirst[1], monthFirst[2], monthFirst[4]] : [];
}

/** Returns epoch milliseconds, or null for an unreadable date or zone. A missing zone is UTC. */
export function parseFeedDate(text: string): number | null {
  const normalizedText = text.trim().toLowerCase().replace(/\s+/g, ' ');
  const [year = '', month = '', day, time = ''] = splitDate(normalizedText);
  const monthIndex = parseMonthIndex(month);
  const midnight = new Date(Date.UTC(parseYear(year), monthIndex, Number(day)));
  // An impossible day or month overflows into another month.
  if (midnight.getUTCMonth() !== monthIndex) return null;
  const timestamp = midnight.getTime() + parseTimeMs(time.trim());
  return Number.isNaN(timestamp) ? null : timestamp;
}

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

/** Returns null under a minute. Counts hours for two days: "1 day" would understate 47 hours. */
export function getAge(ageMs: number) {
  if (ageMs < MINUTE_MS) return null;
  if (ageMs < HOUR_MS) return { unit: 'minutes', count: Math.floor(ageMs / MINUTE_MS) } as const;
  if (ageMs < 2 * DAY_MS) return { unit: 'hours', count: Math.floor(ageMs / HOUR_MS) } as const;
  return { unit: 'days', count: Math.round(ageMs / DAY_MS) } as const;
}

import type { TFunction } from 'i18next';

/** Returns "45 min", "2 h" or "2 h 05". */
export function formatMinutes(t: TFunction, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('log.duration.minutes', { minutes });
  if (minutes === 0) return t('log.duration.hours', { hours });
  return t('log.duration.both', { hours, minutes: String(minutes).padStart(2, '0') });
}

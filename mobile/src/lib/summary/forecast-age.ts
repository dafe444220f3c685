import type { DayFacts } from '@/domain/planner/day-facts';
import { HOUR_MS } from '@/domain/time';
import { hasDifferentUtcOffset } from '@/domain/time-zone';

import { getAge } from '../formatting/age';
import type { SpeechFormatter } from './speech-formatter';

const OLD_FORECAST_AGE_MS = 3 * HOUR_MS;

function formatSpokenAge(ageMs: number, { t }: SpeechFormatter): string {
  const age = getAge(ageMs);
  if (!age) return t('summary.age.justNow');
  return t(age.unit === 'days' ? 'age.days' : `summary.age.${age.unit}`, { count: age.count });
}

/** Returns the warning that precedes the verdicts of an old forecast, or none. */
export function listAgeWarnings(
  fetchedAt: number | null,
  speechFormatter: SpeechFormatter,
): string[] {
  const { t, now } = speechFormatter;
  if (fetchedAt === null || now - fetchedAt < OLD_FORECAST_AGE_MS) return [];
  return [t('summary.age.old', { age: formatSpokenAge(now - fetchedAt, speechFormatter) })];
}

/** Formats a recent forecast's age and the reminder. `fetchedAt` is the oldest one in use. */
export function describeClosing(
  { spots }: DayFacts,
  fetchedAt: number | null,
  speechFormatter: SpeechFormatter,
): string {
  const { t, now } = speechFormatter;
  const sentences: string[] = [];
  if (spots.some(({ timeZone }) => timeZone && hasDifferentUtcOffset(timeZone, now))) {
    sentences.push(t('summary.localTimes'));
  }
  if (fetchedAt !== null && now - fetchedAt < OLD_FORECAST_AGE_MS) {
    sentences.push(
      t('summary.age.fresh', { age: formatSpokenAge(now - fetchedAt, speechFormatter) }),
    );
  }
  return [...sentences, t('summary.reminder')].join(' ');
}

import { getExtent } from '@/domain/extent';
import {
  lacksForecast,
  type ActivityFacts,
  type DayFacts,
  type SpotFacts,
} from '@/domain/planner/day-facts';
import type { Spot } from '@/domain/spot';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { hasDifferentUtcOffset } from '@/domain/time-zone';
import { SAFETY_STOPS } from '@/domain/verdict/check-names';
import { listSkippedStops } from '@/domain/verdict/outlook';

import { mergeSentences, type SpeechFormatter } from './speech-formatter';

const OLD_FORECAST_AGE_MS = 3 * HOUR_MS;

function describeSpotStops(
  { spot, timeZone, activities }: SpotFacts,
  speechFormatter: SpeechFormatter,
): string[] {
  const { t, formatTime } = speechFormatter;
  const sentences = activities.flatMap(({ activity, stops }) =>
    stops.map(({ stop, hours }) => {
      const times = hours.map((hour) => hour.time);
      const gustKt = getExtent(hours.map((hour) => hour.gustKt)).max;
      const values = {
        spot: speechFormatter.formatSpot(spot),
        hazard:
          stop === 'gusts' && gustKt !== null
            ? t('summary.gustHazard', { gust: speechFormatter.formatSpeed(gustKt) })
            : t(`summary.hazards.${stop}`),
        start: formatTime(Math.min(...times), timeZone),
        end: formatTime(Math.max(...times) + HOUR_MS, timeZone),
      };
      return {
        activity,
        formatSentence: (names: string) => t('summary.stop', { ...values, activities: names }),
      };
    }),
  );
  return mergeSentences(sentences, speechFormatter);
}

function formatMatchingSpots(
  spots: SpotFacts[],
  isMatch: (facts: ActivityFacts, spot: Spot) => boolean,
  speechFormatter: SpeechFormatter,
): string {
  return speechFormatter.formatList(
    spots
      .filter(({ spot, activities }) => activities.some((facts) => isMatch(facts, spot)))
      .map(({ spot }) => speechFormatter.formatSpot(spot)),
  );
}

/** Formats every safety stop, in full at featured spots, and the stops that could not be checked. */
export function listSafetyWarnings(
  { spots, nextWindow }: DayFacts,
  speechFormatter: SpeechFormatter,
): string[] {
  const { t } = speechFormatter;
  const otherSpots = spots.filter(({ isFeatured }) => !isFeatured);
  // The conditions already say so when no spot has a forecast.
  if (spots.every(lacksForecast)) return [];
  const unforecastNames = otherSpots
    .filter(lacksForecast)
    .map(({ spot }) => speechFormatter.formatSpot(spot));
  return [
    ...spots.flatMap((facts) =>
      facts.isFeatured ? describeSpotStops(facts, speechFormatter) : [],
    ),
    ...SAFETY_STOPS.flatMap((stop) => {
      const names = formatMatchingSpots(
        otherSpots,
        ({ stops }) => stops.some((entry) => entry.stop === stop),
        speechFormatter,
      );
      return names
        ? [t('summary.otherStops', { hazard: t(`summary.hazards.${stop}`), spots: names })]
        : [];
    }),
    ...SAFETY_STOPS.flatMap((stop) => {
      const isNextWindowUnchecked =
        nextWindow &&
        listSkippedStops(
          nextWindow.window.hours,
          [nextWindow.activity],
          nextWindow.conditions,
        ).includes(stop);
      const names = formatMatchingSpots(
        spots,
        ({ uncheckedStops }, spot) =>
          uncheckedStops.includes(stop) ||
          (isNextWindowUnchecked === true && spot.id === nextWindow?.spot.id),
        speechFormatter,
      );
      return names ? [t(`summary.unchecked.${stop}`, { spots: names })] : [];
    }),
    ...(unforecastNames.length > 0
      ? [t('summary.noForecast', { spots: speechFormatter.formatList(unforecastNames) })]
      : []),
  ];
}

function formatSpokenAge(ageMs: number, { t }: SpeechFormatter): string {
  if (ageMs < MINUTE_MS) return t('summary.age.justNow');
  if (ageMs >= DAY_MS) return t('age.days', { count: Math.floor(ageMs / DAY_MS) });
  const [unit, unitMs] =
    ageMs < HOUR_MS ? (['minutes', MINUTE_MS] as const) : (['hours', HOUR_MS] as const);
  return t(`summary.age.${unit}`, { count: Math.floor(ageMs / unitMs) });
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

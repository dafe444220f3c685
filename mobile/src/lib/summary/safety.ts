import { getExtent } from '@/domain/extent';
import { type Beacon, getPeakSpeedKt } from '@/domain/forecast/beacon';
import { lacksForecast, type DayFacts, type SpotFacts } from '@/domain/planner/day-facts';
import { HOUR_MS } from '@/domain/time';
import { hasDifferentUtcOffset } from '@/domain/time-zone';
import { SAFETY_STOPS } from '@/domain/verdict/check-names';
import type { StopSpell } from '@/domain/verdict/outlook';

import { getAge } from '../formatting/age';
import { mergeSentences, type SpeechFormatter } from './speech-formatter';

const OLD_FORECAST_AGE_MS = 3 * HOUR_MS;

function describeHazard(
  { stop, hours }: StopSpell,
  liveStation: Beacon | undefined,
  { t, formatSpeed }: SpeechFormatter,
): string {
  if (stop === 'liveWind' && liveStation) {
    return t('summary.liveHazard', { gust: formatSpeed(getPeakSpeedKt(liveStation)) });
  }
  const gustKt = getExtent(hours.map((hour) => hour.gustKt)).max;
  return stop === 'gusts' && gustKt !== null
    ? t('summary.gustHazard', { gust: formatSpeed(gustKt) })
    : t(`summary.hazards.${stop}`);
}

function describeSpotStops(
  { spot, timeZone, activities }: SpotFacts,
  speechFormatter: SpeechFormatter,
): string[] {
  const { t, formatTime } = speechFormatter;
  const sentences = activities.flatMap(({ activity, stops, liveStation }) =>
    stops.map((spell) => {
      const values = {
        spot: speechFormatter.formatSpot(spot),
        hazard: describeHazard(spell, liveStation, speechFormatter),
        start: formatTime(spell.start, timeZone),
        end: formatTime(spell.end, timeZone),
      };
      return {
        activity,
        formatSentence: (names: string) => t('summary.stop', { ...values, activities: names }),
      };
    }),
  );
  return mergeSentences(sentences, speechFormatter);
}

/** Formats every safety stop, in full at featured spots. */
export function listSafetyWarnings(
  { spots }: DayFacts,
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
      const names = speechFormatter.formatList(
        otherSpots
          .filter(({ activities }) =>
            activities.some(({ stops }) => stops.some((spell) => spell.stop === stop)),
          )
          .map(({ spot }) => speechFormatter.formatSpot(spot)),
      );
      return names
        ? [t('summary.otherStops', { hazard: t(`summary.hazards.${stop}`), spots: names })]
        : [];
    }),
    ...(unforecastNames.length > 0
      ? [t('summary.noForecast', { spots: speechFormatter.formatList(unforecastNames) })]
      : []),
  ];
}

/** Returns the warning of cold water during the window that the summary leads with, or none. */
export function listColdWaterWarnings(
  { bestWindow, nextWindow, windowGear }: DayFacts,
  { t, formatSpot, formatTemperature }: SpeechFormatter,
): string[] {
  const spot = (bestWindow ?? nextWindow)?.spot;
  const water = windowGear?.water;
  if (!spot || !water?.isCold) return [];
  return [
    t('summary.coldWater', { spot: formatSpot(spot), temperature: formatTemperature(water.tempC) }),
  ];
}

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

import { getExtent } from '@/domain/extent';
import { type Beacon, getPeakSpeedKt } from '@/domain/forecast/beacon';
import {
  lacksForecast,
  SUMMARY_DAYS,
  type DayFacts,
  type SpotFacts,
} from '@/domain/planner/day-facts';
import { SAFETY_STOPS } from '@/domain/verdict/check-names';
import type { StopSpell } from '@/domain/verdict/outlook';

import { mergeSentences } from './merge-sentences';
import type { SpeechFormatter } from './speech-formatter';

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

/** Formats every safety stop of a featured spot, with its times and activities. */
export function describeSpotStops(
  { spot, day, timeZone, activities }: SpotFacts,
  speechFormatter: SpeechFormatter,
): string[] {
  const { t, formatTime } = speechFormatter;
  const sentences = activities.flatMap(({ activity, stops, liveStation }) =>
    stops.map((spell) => {
      const values = {
        spot: spot.name,
        daySuffix: speechFormatter.formatDaySuffix(day),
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

/** Names the members of `spots` that have a safety stop or no forecast. */
export function listOtherSpotWarnings(
  spots: SpotFacts[],
  { t, formatList, formatLocations, formatDaySuffix }: SpeechFormatter,
): string[] {
  const warnings: string[] = SUMMARY_DAYS.flatMap((day) =>
    SAFETY_STOPS.flatMap((stop) => {
      const names = spots
        .filter((facts) => facts.day === day)
        .filter(({ activities }) =>
          activities.some(({ stops }) => stops.some((spell) => spell.stop === stop)),
        )
        .map(({ spot }) => spot.name);
      if (names.length === 0) return [];
      return t('summary.otherStops', {
        hazard: t(`summary.hazards.${stop}`),
        daySuffix: formatDaySuffix(day),
        spots: formatLocations(names),
      });
    }),
  );
  const unforecastNames = formatList(spots.filter(lacksForecast).map(({ spot }) => spot.name));
  if (unforecastNames) warnings.push(t('summary.noForecast', { spots: unforecastNames }));
  return warnings;
}

/** Returns the warning of cold water during the window that the summary leads with, or none. */
export function listColdWaterWarnings(
  { bestWindow, nextWindow, windowGear }: DayFacts,
  { t, formatTemperature }: SpeechFormatter,
): string[] {
  const spot = (bestWindow ?? nextWindow)?.spot;
  const water = windowGear?.water;
  if (!spot || !water?.isCold) return [];
  return [t('summary.coldWater', { spot: spot.name, temperature: formatTemperature(water.tempC) })];
}

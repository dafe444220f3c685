import { isLedBySwell, type Activity } from '@/domain/activity';
import type { ForecastHour } from '@/domain/forecast/forecast';
import type { SpotWindow } from '@/domain/planner/planner';
import type { WindowGear } from '@/domain/planner/window-gear';
import { getTideState } from '@/domain/tides/tide';

import type { SpeechFormatter } from './speech-formatter';

/** Formats the wind during `hours`, after the swell if that leads for one of `activities`. */
export function describeMeasures(
  hours: ForecastHour[],
  activities: Activity[],
  { t, formatSwell, formatWind }: SpeechFormatter,
): string | undefined {
  const swell = activities.some(isLedBySwell) ? formatSwell(hours) : undefined;
  const wind = formatWind(hours);
  return swell && wind ? t('summary.swell.withWind', { swell, wind }) : (swell ?? wind);
}

/** Formats the high or low water nearest to the middle of `window`, where the spot has a rule. */
export function describeTide(
  { window, conditions: { tide, tideRule }, timeZone }: SpotWindow,
  { t, now, formatTime }: SpeechFormatter,
): string[] {
  const state = tideRule && tide && getTideState(tide, (window.start + window.end) / 2);
  if (!state) return [];
  const { kind, time } = state.nearestExtremum;
  const precision = tide.gauge ? 'at' : 'around';
  return [
    t(`summary.tide.${time <= now ? 'past' : precision}`, {
      stage: t(`summary.tide.${kind}`),
      time: formatTime(time, timeZone),
    }),
  ];
}

export function describeGear(
  { items, water }: WindowGear,
  { t, formatList }: SpeechFormatter,
): string[] {
  const names = items.map(({ name }) => t('summary.gear.item', { name }));
  if (water) names.push(t(`summary.gear.wetsuits.${water.wetsuit}`));
  return names.length > 0 ? [t('summary.gear.take', { gear: formatList(names) })] : [];
}

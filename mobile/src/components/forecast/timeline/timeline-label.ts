import type { ForecastView } from '@/components/forecast/forecast-view';
import { getExtent } from '@/domain/extent';
import { getRiddenWaves } from '@/domain/verdict/measure-checks';
import type { WindowTextContext } from '@/lib/window-text';

import type { DayTide } from './day-tide';

/** Without an activity, the waves are the total sea, as they are for a wind sport. */
export const DEFAULT_ACTIVITY = { sport: 'kitesurf' } as const;

/** Returns the text equivalent of the wind, swell and tide lanes. */
export function formatTimelineLabel(
  { day, activity }: ForecastView,
  tide: DayTide | undefined,
  { t, formatter }: WindowTextContext,
): string {
  const { formatHeightRange, formatPeriod, formatSpeed } = formatter;
  const wind = getExtent(day.hours.map(({ windKt }) => windKt));
  const waves = day.hours.map((hour) => getRiddenWaves(hour, activity ?? DEFAULT_ACTIVITY));
  const height = getExtent(waves.map(({ heightM }) => heightM));
  const extremaText = tide?.extrema
    .map(({ kind, label }) => t(`tides.card.${kind}`, { time: label }))
    .join(', ');
  const sentences = [
    wind.max !== null &&
      t('forecast.timeline.wind', {
        min: formatSpeed(wind.min),
        max: formatSpeed(wind.max),
        gust: formatSpeed(getExtent(day.hours.map(({ gustKt }) => gustKt)).max),
      }),
    height.max &&
      t('forecast.timeline.swell', {
        height: formatHeightRange(height.min!, height.max),
        period: formatPeriod(getExtent(waves.map(({ periodS }) => periodS)).max),
      }),
    tide && t('tides.card.summary', { extrema: extremaText || t('tides.card.noExtrema') }),
  ];
  return sentences.filter(Boolean).join('. ');
}

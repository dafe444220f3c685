import type { ForecastView } from '@/components/forecast/forecast-view';
import {
  listTideExtrema,
  sampleTideCurve,
  type TideExtremum,
  type TidePoint,
} from '@/domain/tides/tide';
import { listTideSpans } from '@/domain/tides/tide-rule';
import type { TimeRange } from '@/domain/time';
import type { WindowTextContext } from '@/lib/window-text';

export interface DayTide {
  curve: TidePoint[];
  extrema: (TideExtremum & { label: string })[];
  /** When the spot's tide rule holds. */
  spans: TimeRange[];
}

/** Returns the selected day's tide, or undefined when it has no curve to draw. */
export function describeDayTide(
  { spot, forecast, day, tide }: ForecastView,
  { t, formatter }: WindowTextContext,
): DayTide | undefined {
  const { formatHeight, formatTime } = formatter;
  if (!tide) return undefined;
  const range = { startTime: day.start, endTime: day.end };
  const curve = sampleTideCurve(tide, range);
  if (curve.length < 2) return undefined;

  const extrema = listTideExtrema(tide, range).map((extremum) => {
    const time = formatTime(extremum.time, forecast.timeZone);
    const label = tide.gauge
      ? `${time} · ${formatHeight(extremum.levelM)}`
      : t('tides.card.about', { time });
    return { ...extremum, label };
  });
  return { curve, extrema, spans: spot.tideRule ? listTideSpans(spot.tideRule, tide, range) : [] };
}

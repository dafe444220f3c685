import { useTranslation } from 'react-i18next';

import type { ForecastView } from '@/components/forecast/forecast-view';
import {
  listTideExtrema,
  sampleTideCurve,
  type TideExtremum,
  type TidePoint,
} from '@/domain/tides/tide';
import { listTideSpans } from '@/domain/tides/tide-rule';
import type { TimeRange } from '@/domain/time';
import { useFormatter } from '@/hooks/use-formatter';

export interface DayTide {
  curve: TidePoint[];
  extrema: (TideExtremum & { label: string })[];
  /** When the spot's tide rule holds. */
  spans: TimeRange[];
}

/** Returns the selected day's tide, or undefined when it has no curve to draw. */
export function useDayTide({ spot, forecast, day, tide }: ForecastView): DayTide | undefined {
  const { t } = useTranslation();
  const { formatHeight, formatTime } = useFormatter();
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

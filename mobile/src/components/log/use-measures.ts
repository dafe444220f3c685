import { useTranslation } from 'react-i18next';

import type { Session } from '@/domain/sessions/session';
import { summarizeSession } from '@/domain/sessions/session-summary';
import { MINUTE_MS } from '@/domain/time';
import { useFormatter } from '@/hooks/use-formatter';

export const TRACK_MEASURE_NAMES = ['distanceM', 'bestSpeedKt'] as const;
export const WIND_MEASURE_NAMES = ['windKt', 'gustKt'] as const;
export const SWELL_MEASURE_NAMES = ['swellM', 'swellPeriodS'] as const;
export type MeasureName =
  | (typeof WIND_MEASURE_NAMES | typeof SWELL_MEASURE_NAMES | typeof TRACK_MEASURE_NAMES)[number]
  | 'tempC'
  | 'duration';

interface Measure {
  /** In the stored unit. Null is missing. */
  value: number | null;
  /** The value and its unit, for screen readers. */
  description: string;
  /** The props of its `ValueTile`. */
  tile: { value: string; unit?: string; windKt?: number | null; isSwell?: boolean };
}

/** Returns the session's summary, ready to display. */
export function useMeasures(session: Session): Record<MeasureName, Measure> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatNumber, formatSpeedValue, speedUnitLabel } = formatter;
  const summary = summarizeSession(session);

  function createMeasure(
    value: number | null,
    text: string,
    unit: string,
    kind?: 'wind' | 'swell',
  ): Measure {
    if (value === null) {
      return { value, description: t('levels.noData'), tile: { value: text } };
    }
    const tile = {
      value: text,
      unit,
      windKt: kind === 'wind' ? value : null,
      isSwell: kind === 'swell',
    };
    return { value, description: `${text} ${unit}`, tile };
  }

  const { windKt, gustKt, swellM, swellPeriodS, tempC } = summary;
  const minutes = summary.durationMs / MINUTE_MS;
  const { distanceM = null, bestSpeedKt = null } = session.track ?? {};
  return {
    distanceM: createMeasure(
      distanceM,
      formatter.formatDistanceValue(distanceM),
      formatter.distanceUnitLabel,
    ),
    bestSpeedKt: createMeasure(bestSpeedKt, formatSpeedValue(bestSpeedKt, 1), speedUnitLabel),
    windKt: createMeasure(windKt, formatSpeedValue(windKt), speedUnitLabel, 'wind'),
    gustKt: createMeasure(gustKt, formatSpeedValue(gustKt), speedUnitLabel, 'wind'),
    swellM: createMeasure(
      swellM,
      formatter.formatHeightValue(swellM),
      formatter.heightUnitLabel,
      'swell',
    ),
    swellPeriodS: createMeasure(
      swellPeriodS,
      formatter.formatPeriodValue(swellPeriodS),
      formatter.periodUnitLabel,
      'swell',
    ),
    tempC: createMeasure(
      tempC,
      formatter.formatTemperatureValue(tempC),
      formatter.temperatureUnitLabel,
    ),
    duration: createMeasure(minutes, formatNumber(minutes), 'min'),
  };
}

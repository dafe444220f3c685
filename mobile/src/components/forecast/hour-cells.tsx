import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { WindArrow } from '@/components/ui/wind-arrow';
import { WindPair } from '@/components/ui/wind-pair';
import { SPACING } from '@/constants/theme';
import type { SnapshotHour } from '@/domain/sessions/session';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsNarrow } from '@/hooks/use-is-narrow';

/** Returns the text of an hour's cells, and the `description` that screen readers get. */
export function useHourText(hour: SnapshotHour, timeZone: string | undefined) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatNumber, formatHeight, formatPeriod, formatRain, formatSpeed } = formatter;
  const time = formatter.formatHour(hour.time, timeZone);
  const direction = formatter.formatDirection(hour.dirDeg);
  const swell = formatHeight(hour.swellM);
  const period = formatPeriod(hour.swellPeriodS);
  const temperature = formatter.formatDegrees(hour.tempC);
  const cloud = hour.cloudPct === null ? formatNumber(null) : `${formatNumber(hour.cloudPct)}%`;
  const description = t('forecast.hours.row', {
    time: formatter.formatTime(hour.time, timeZone),
    wind: t('wind.pair', { wind: formatSpeed(hour.windKt), gust: formatSpeed(hour.gustKt) }),
    direction,
    swell:
      hour.swellM === 0
        ? t('forecast.hours.noSwell')
        : t('forecast.hours.swell', { swell, period }),
    temperature,
    cloud,
    rain: formatRain(hour.rainMmH),
  });
  const rain = formatter.formatRainValue(hour.rainMmH);
  return { time, direction, swell, period, temperature, cloud, rain, description };
}

interface HourCellsProps {
  hour: SnapshotHour;
  text: ReturnType<typeof useHourText>;
  /** Drawn under the hour. */
  mark?: ReactNode;
}

/** The measures of one hour, for a parent that has the `hourColumns.row` style. */
export function HourCells({ hour, text, mark }: HourCellsProps) {
  const isNarrow = useIsNarrow();
  const { time, direction, swell, period, temperature, cloud, rain } = text;
  return (
    <>
      <View style={hourColumns.hour}>
        <AppText
          variant="value"
          color="textSecondary"
          isDense
          style={time.length > 2 && styles.longHour}
        >
          {time}
        </AppText>
        {mark}
      </View>
      <View style={hourColumns.wind}>
        <WindPair size="small" windKt={hour.windKt} gustKt={hour.gustKt} />
      </View>
      <View style={[hourColumns.from, styles.wrappingCell, isNarrow && styles.stackedCell]}>
        <WindArrow dirDeg={hour.dirDeg} size={14} />
        <AppText variant="caption" isDense>
          {direction}
        </AppText>
      </View>
      <View style={[hourColumns.swell, styles.wrappingCell]}>
        <AppText variant="caption" isDense>
          {swell}
        </AppText>
        {Boolean(hour.swellPeriodS) && (
          <AppText variant="caption" color="textSecondary" isDense>
            {period}
          </AppText>
        )}
      </View>
      <AppText variant="caption" isDense isCentered style={hourColumns.temperature}>
        {temperature}
      </AppText>
      <AppText variant="micro" color="textSecondary" isDense isCentered style={hourColumns.cloud}>
        {cloud}
      </AppText>
      <AppText
        variant={hour.rainMmH ? 'captionStrong' : 'caption'}
        color={hour.rainMmH ? 'brand' : 'textSecondary'}
        isDense
        isCentered
        style={hourColumns.rain}
      >
        {rain}
      </AppText>
    </>
  );
}

export function ColumnHeadings({ hasVerdicts }: { hasVerdicts: boolean }) {
  const { t } = useTranslation();
  const { temperatureUnitLabel } = useFormatter();
  const isNarrow = useIsNarrow();
  const headings = [
    ['hour', ''],
    ['wind', t('forecast.hours.columns.wind')],
    ['from', t('forecast.hours.columns.from')],
    ['swell', t('forecast.hours.columns.swell')],
    ['temperature', temperatureUnitLabel],
    ['cloud', t('forecast.hours.columns.cloud')],
    ['rain', t('forecast.hours.columns.rain')],
  ] as const;
  return (
    <View aria-hidden style={[hourColumns.row, styles.headings]}>
      {headings.map(([column, heading]) => (
        <AppText
          key={column}
          variant="micro"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={1}
          style={[hourColumns[column], isNarrow && styles.narrowHeading]}
        >
          {heading}
        </AppText>
      ))}
      {hasVerdicts && <View style={hourColumns.verdict} />}
    </View>
  );
}

/** On a narrow phone the two-part cells wrap. */
export const hourColumns = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  hour: { flexBasis: 26, flexGrow: 1, alignItems: 'center' },
  wind: { flexBasis: 72, flexGrow: 0.5, alignItems: 'center' },
  from: { flexBasis: 26, flexGrow: 5 },
  swell: { flexBasis: 36, flexGrow: 8 },
  temperature: { flexBasis: 26, flexGrow: 1 },
  cloud: { flexBasis: 33, flexGrow: 1 },
  rain: { flexBasis: 27, flexGrow: 1 },
  verdict: { flexBasis: 24, flexGrow: 1, alignItems: 'flex-end' },
});

const styles = StyleSheet.create({
  // Such as "12pm".
  longHour: { fontSize: 13 },
  headings: { paddingBottom: 6 },
  narrowHeading: { fontSize: 10, letterSpacing: -0.2 },
  wrappingCell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 3,
  },
  stackedCell: { flexDirection: 'column', flexWrap: 'nowrap' },
});

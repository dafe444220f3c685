import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { VerdictBadge } from '@/components/ui/verdict';
import { WindArrow } from '@/components/ui/wind-arrow';
import { WindPair } from '@/components/ui/wind-pair';
import { SPACING } from '@/constants/theme';
import type { ForecastHour } from '@/domain/forecast';
import { computeVerdict } from '@/domain/verdict';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';

import type { ForecastView } from './forecast-view';

const NARROW_WIDTH = 370;

interface HourRowProps {
  view: ForecastView;
  hour: ForecastHour;
  isCurrent: boolean;
}

export function HourRow({ view, hour, isCurrent }: HourRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const formatter = useFormatter();
  const { formatNumber, formatQuantity, formatSpeed } = formatter;
  const { spot, forecast, activity } = view;
  const level = activity && computeVerdict(hour, activity, spot.orientationDeg).level;
  const time = formatter.formatTime(hour.time, forecast.timeZone);
  const direction = formatter.formatDirection(hour.dirDeg);
  const swell = formatQuantity(hour.swellM, 'm', 1);
  const period = formatQuantity(hour.swellPeriodS, 's');
  const temperature = formatter.formatTemperature(hour.tempC);
  const cloud = hour.cloudPct === null ? formatNumber(null) : `${formatNumber(hour.cloudPct)}%`;
  const description = t('forecast.hours.row', {
    time,
    wind: t('wind.pair', { wind: formatSpeed(hour.windKt), gust: formatSpeed(hour.gustKt) }),
    direction,
    swell,
    period,
    temperature,
    cloud,
    rain: formatQuantity(hour.rainMmH, 'mm/h', 1),
  });
  const nightColor = hour.isDay === false ? colors.track : undefined;

  return (
    <Touchable
      testID="hour-row"
      label={level ? `${description}, ${t(`levels.${level}`)}` : description}
      accessibilityHint={t('verdict.explainHint')}
      onPress={() => view.explainHour(hour)}
      style={[
        hourColumns.row,
        styles.row,
        { borderColor: colors.border, backgroundColor: isCurrent ? colors.brandTint : nightColor },
      ]}
    >
      <AppText variant="value" color="textSecondary" isDense style={hourColumns.hour}>
        {time.slice(0, 2)}
      </AppText>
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
        {formatNumber(hour.rainMmH, 1)}
      </AppText>
      <View style={hourColumns.verdict}>{level && <VerdictBadge level={level} />}</View>
    </Touchable>
  );
}

/** Shared with the table's heading row. On a narrow phone the two-part cells wrap. */
export const hourColumns = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  hour: { flexBasis: 22, flexGrow: 1 },
  wind: { flexBasis: 76, flexGrow: 0.5, alignItems: 'center' },
  from: { flexBasis: 26, flexGrow: 5 },
  swell: { flexBasis: 36, flexGrow: 8 },
  temperature: { flexBasis: 26, flexGrow: 1 },
  cloud: { flexBasis: 33, flexGrow: 1 },
  rain: { flexBasis: 27, flexGrow: 1 },
  verdict: { flexBasis: 24, flexGrow: 1, alignItems: 'flex-end' },
});

const styles = StyleSheet.create({
  row: { borderTopWidth: 1 },
  wrappingCell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 3,
  },
  stackedCell: { flexDirection: 'column', flexWrap: 'nowrap' },
});

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayCell, useDayCellText } from '@/components/planner/day-cell';
import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { ValueTile } from '@/components/ui/value-tile';
import { RADIUS, SPACING } from '@/constants/theme';
import { isLedBySwell } from '@/domain/activity';
import type { LandSeries } from '@/domain/forecast/forecast-series';
import { computeThermalPotential } from '@/domain/forecast/thermal';
import { getDaylightPeak, getRemainingHours } from '@/domain/verdict/outlook';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import { useQuarterHour } from '@/hooks/use-now';

import { isFilledFromMixed, type ForecastOverview } from './forecast-view';
import { ThermalMark } from './thermal-meter';
import { selectDay } from './use-selected-day';

const CELL_HEIGHT = 22;

interface DayTabProps {
  overview: ForecastOverview;
  index: number;
  isSelected: boolean;
  land: LandSeries | undefined;
  width: number;
}

/** A hook of its own is memoized by itself, so that a change of selection converts no time zone. */
function useDayDetails(start: number, timeZone: string, land: LandSeries | undefined) {
  const { formatDate } = useFormatter();
  return {
    dateText: formatDate(start, 'shortWeekdayDay', timeZone),
    thermal: land && computeThermalPotential(land, start, timeZone),
  };
}

/** One day of the strip: the peak of the leading measure, and the day cell. */
export const DayTab = memo(function DayTab(props: DayTabProps) {
  const { overview, index, isSelected, land, width } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const { formatHeight, formatHeightValue, formatSpeed, formatSpeedValue } = useFormatter();
  const describeOutlook = useDayCellText();
  const now = useQuarterHour();
  const { conditions, forecast, activity } = overview;
  const day = overview.days[index]!;
  const outlook = overview.outlooks[index];
  const { dateText, thermal } = useDayDetails(day.start, forecast.timeZone, land);
  const dayName = index === 0 ? t('forecast.today') : dateText;
  const hours = getRemainingHours(day.hours, now);
  const isSwell = activity !== undefined && isLedBySwell(activity);
  const peak = getDaylightPeak(hours, isSwell ? 'surfHeightM' : 'windKt');
  const hasMixedHours = hours.some((hour) => isFilledFromMixed(hour, overview));
  const labelParts = [
    dayName,
    isSwell
      ? t('forecast.days.swell', { height: formatHeight(peak) })
      : t('forecast.days.wind', { wind: formatSpeed(peak) }),
    outlook && describeOutlook(outlook),
    thermal && thermal.level !== 'none' && t(`forecastCards.thermal.marks.${thermal.level}`),
    hasMixedHours && t('models.mixed'),
  ];

  return (
    <Touchable
      role="tab"
      label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => selectDay(day, forecast.timeZone)}
      style={[
        styles.tab,
        isSelected && { boxShadow: `0 0 0 1px ${colors.brand}` },
        {
          width,
          backgroundColor: colors.card,
          borderColor: isSelected ? colors.brand : colors.border,
        },
      ]}
    >
      <AppText
        variant="micro"
        color={isSelected ? 'brand' : 'textSecondary'}
        numberOfLines={1}
        isDense
      >
        {dayName}
      </AppText>
      {isSwell ? (
        <ValueTile size="small" isSwell={peak !== null} value={formatHeightValue(peak)} />
      ) : (
        <ValueTile size="small" windKt={peak} value={formatSpeedValue(peak)} />
      )}
      {outlook && <DayCell day={outlook} height={CELL_HEIGHT} />}
      {activity && !outlook && <View style={styles.pendingCell} />}
      {typeof conditions.exposure?.orientationDeg === 'number' && (
        <ThermalMark score={thermal?.score ?? 0} />
      )}
      {hasMixedHours && (
        <AppText variant="micro" color="textSecondary" isDense>
          {t('models.mixed')}
        </AppText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tab: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 3,
    paddingHorizontal: SPACING.xxs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxs,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  pendingCell: { height: CELL_HEIGHT },
});

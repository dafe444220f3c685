import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDayCellText } from '@/components/planner/day-cell';
import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import type { LandSeries } from '@/domain/forecast/forecast-series';
import { computeThermalPotential } from '@/domain/forecast/thermal';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import { useQuarterHour } from '@/hooks/use-now';

import { DayTabValues, summarizeDay } from './day-tab-values';
import type { ForecastOverview } from './forecast-view';
import { ThermalMark } from './thermal-meter';
import { selectDay } from './use-selected-day';

interface DayTabProps {
  overview: ForecastOverview;
  index: number;
  isSelected: boolean;
  land: LandSeries | undefined;
  width: number;
}

/** A hook of its own is memoized by itself, so that a change of selection formats no text. */
function useTabText(
  overview: ForecastOverview,
  index: number,
  land: LandSeries | undefined,
  now: number,
) {
  const { t } = useTranslation();
  const { formatDate, formatHeight, formatSpeed } = useFormatter();
  const describeOutlook = useDayCellText();
  const { start } = overview.days[index]!;
  const { timeZone } = overview.forecast;
  const { isSwell, peak, outlook, hasMixedHours } = summarizeDay(overview, index, now);
  const thermal = land && computeThermalPotential(land, start, timeZone);
  const dayName =
    index === 0 ? t('forecast.today') : formatDate(start, 'shortWeekdayDay', timeZone);
  const labelParts = [
    dayName,
    isSwell
      ? t('forecast.days.swell', { height: formatHeight(peak) })
      : t('forecast.days.wind', { wind: formatSpeed(peak) }),
    outlook && describeOutlook(outlook),
    thermal && thermal.level !== 'none' && t(`forecastCards.thermal.marks.${thermal.level}`),
    hasMixedHours && t('models.mixed'),
  ];
  return {
    dayName,
    label: labelParts.filter(Boolean).join(', '),
    thermalScore: thermal?.score ?? 0,
  };
}

/** One day of the strip: the peak of the leading measure, and the day cell. */
export const DayTab = memo(function DayTab(props: DayTabProps) {
  const { overview, index, isSelected, land, width } = props;
  const colors = useColors();
  const now = useQuarterHour();
  const { dayName, label, thermalScore } = useTabText(overview, index, land, now);
  const hasThermal = typeof overview.conditions.exposure?.orientationDeg === 'number';

  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={() => selectDay(overview.days[index]!, overview.forecast.timeZone)}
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
      <DayTabValues
        index={index}
        now={now}
        thermalMark={hasThermal && <ThermalMark score={thermalScore} />}
      />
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
});

import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { ValueTile } from '@/components/ui/value-tile';
import { VerdictBadge } from '@/components/ui/verdict';
import { DENSE_FONT_SCALE_LIMIT, RADIUS, SPACING } from '@/constants/theme';
import type { ForecastDay } from '@/domain/forecast/forecast';
import type { LandSeries } from '@/domain/forecast/forecast-series';
import { computeThermalPotential } from '@/domain/forecast/thermal';
import {
  findBestHour,
  findClosestHour,
  getPeakWindKt,
  getRemainingHours,
} from '@/domain/verdict/outlook';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import { useQuarterHour } from '@/hooks/use-now';
import { updateForecastSelection } from '@/stores/forecast-selection';

import { isFilledFromMixed, type ForecastView } from './forecast-view';
import { ThermalMark } from './thermal-meter';

const BASE_CELL_WIDTH = 54;
const CELL_GAP = 6;

interface DayStripProps {
  view: ForecastView;
  days: ForecastDay[];
  land: LandSeries | undefined;
}

export function DayStrip({ view, days, land }: DayStripProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const cellWidth = BASE_CELL_WIDTH * Math.min(Math.max(fontScale, 1), DENSE_FONT_SCALE_LIMIT);
  const selectedIndex = days.indexOf(view.day);

  useEffect(() => {
    const cellCenter = SPACING.lg + selectedIndex * (cellWidth + CELL_GAP) + cellWidth / 2;
    scrollRef.current?.scrollTo({ x: Math.max(0, cellCenter - windowWidth / 2) });
  }, [selectedIndex, cellWidth, windowWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      aria-label={t('forecast.days.label')}
      showsHorizontalScrollIndicator={false}
      style={{ backgroundColor: colors.page }}
      contentContainerStyle={styles.strip}
    >
      {days.map((day, index) => (
        <DayCell
          key={day.start}
          view={view}
          day={day}
          land={land}
          isToday={index === 0}
          width={cellWidth}
        />
      ))}
    </ScrollView>
  );
}

interface DayCellProps {
  view: ForecastView;
  day: ForecastDay;
  land: LandSeries | undefined;
  isToday: boolean;
  width: number;
}

/** A tap selects the day. A tap on the selected day explains its verdict. */
function DayCell({ view, day, land, isToday, width }: DayCellProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate, formatSpeed, formatSpeedValue } = useFormatter();
  const now = useQuarterHour();
  const { conditions, forecast, activity } = view;
  const isSelected = day === view.day;
  const hours = getRemainingHours(day.hours, now);
  const windKt = getPeakWindKt(hours);
  const best = activity && findBestHour(hours, activity, conditions);
  const hasMixedHours = hours.some((hour) => isFilledFromMixed(hour, view));
  const dateText = isToday
    ? t('forecast.today')
    : formatDate(day.start, 'shortWeekdayDay', forecast.timeZone);
  const thermal = land && computeThermalPotential(land, day.start, forecast.timeZone);
  const labelParts: string[] = [
    t('forecast.days.day', {
      date: dateText,
      wind: formatSpeed(windKt),
      level: t(`levels.${best?.level ?? 'noData'}`),
    }),
  ];
  if (thermal && thermal.level !== 'none') {
    labelParts.push(t(`forecastCards.thermal.marks.${thermal.level}`));
  }
  if (hasMixedHours) labelParts.push(t('models.mixed'));

  function handlePress(): void {
    const closestHour = isSelected && activity && findClosestHour(hours, activity, conditions);
    if (closestHour) view.explainHour(closestHour);
    else updateForecastSelection({ dayTime: day.start });
  }

  return (
    <Touchable
      role="tab"
      label={labelParts.join(', ')}
      aria-selected={isSelected}
      accessibilityHint={isSelected ? t('verdict.explainHint') : undefined}
      onPress={handlePress}
      style={[
        styles.cell,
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
        {dateText}
      </AppText>
      <ValueTile size="small" windKt={windKt} value={formatSpeedValue(windKt)} />
      {best && <VerdictBadge level={best.level} />}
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
}

const styles = StyleSheet.create({
  strip: { gap: CELL_GAP, paddingHorizontal: SPACING.lg, paddingTop: 6, paddingBottom: SPACING.sm },
  cell: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
});

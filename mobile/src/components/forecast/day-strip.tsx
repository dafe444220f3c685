import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { DENSE_FONT_SCALE_LIMIT, SPACING } from '@/constants/theme';
import type { LandSeries } from '@/domain/forecast/forecast-series';
import { useColors } from '@/hooks/use-colors';

import { DayTab } from './day-tab';
import type { ForecastOverview } from './forecast-view';
import { useSelectedDay } from './use-selected-day';

const BASE_TAB_WIDTH = 52;
const TAB_GAP = 5;

interface DayStripProps {
  overview: ForecastOverview;
  land: LandSeries | undefined;
}

export function DayStrip({ overview, land }: DayStripProps) {
  const dayIndex = useSelectedDay(overview)?.dayIndex ?? 0;
  const { t } = useTranslation();
  const colors = useColors();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const tabWidth = BASE_TAB_WIDTH * Math.min(Math.max(fontScale, 1), DENSE_FONT_SCALE_LIMIT);
  const tabCenter = SPACING.lg + dayIndex * (tabWidth + TAB_GAP) + tabWidth / 2;
  const offsetX = Math.max(0, tabCenter - windowWidth / 2);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: offsetX });
  }, [offsetX]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      aria-label={t('forecast.days.label')}
      showsHorizontalScrollIndicator={false}
      // A strip that mounts on a later day cannot scroll before it has been laid out.
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: offsetX, animated: false })}
      style={{ backgroundColor: colors.page }}
      contentContainerStyle={styles.strip}
    >
      {overview.days.map((day, index) => (
        <DayTab
          key={day.start}
          overview={overview}
          index={index}
          isSelected={index === dayIndex}
          land={land}
          width={tabWidth}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: TAB_GAP, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

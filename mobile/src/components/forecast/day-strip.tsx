import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { DENSE_FONT_SCALE_LIMIT, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { DayTab } from './day-tab';
import { TabOverviewContext } from './day-tab-values';
import { useModelData, type ForecastData } from './use-forecast-data';
import { useSelectedDay } from './use-selected-day';

const BASE_TAB_WIDTH = 52;
const TAB_GAP = 5;
/** How far the strip extends above its sticky position, which can round down by a pixel. */
export const STRIP_OVERLAP = 1;

export function DayStrip({ data }: { data: ForecastData }) {
  const { t } = useTranslation();
  const colors = useColors();
  const scrollRef = useRef<ScrollView>(null);
  const offsetXRef = useRef(0);

  function scrollToOffset(x: number): void {
    offsetXRef.current = x;
    scrollRef.current?.scrollTo({ x });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      aria-label={t('forecast.days.label')}
      showsHorizontalScrollIndicator={false}
      // A strip that mounts on a later day cannot scroll before it has been laid out.
      onContentSizeChange={() =>
        scrollRef.current?.scrollTo({ x: offsetXRef.current, animated: false })
      }
      style={{ marginTop: -STRIP_OVERLAP, backgroundColor: colors.page }}
      contentContainerStyle={styles.strip}
    >
      <DayTabs data={data} onOffsetChange={scrollToOffset} />
    </ScrollView>
  );
}

interface DayTabsProps {
  data: ForecastData;
  /** Receives the scroll offset that centres the selected tab. */
  onOffsetChange: (offsetX: number) => void;
}

/** After a change of model, the values update at once, and the tabs' labels with the page. */
function DayTabs({ data, onOffsetChange }: DayTabsProps) {
  const { overview } = data.modelData;
  const selectedOverview = useModelData(data).overview;
  const dayIndex = useSelectedDay(overview)?.dayIndex ?? 0;
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const tabWidth = BASE_TAB_WIDTH * Math.min(Math.max(fontScale, 1), DENSE_FONT_SCALE_LIMIT);
  const tabCenter = SPACING.lg + dayIndex * (tabWidth + TAB_GAP) + tabWidth / 2;
  const offsetX = Math.max(0, tabCenter - windowWidth / 2);

  useEffect(() => onOffsetChange(offsetX), [offsetX, onOffsetChange]);

  return (
    <TabOverviewContext value={selectedOverview}>
      {overview?.days.map((day, index) => (
        <DayTab
          key={day.start}
          overview={overview}
          index={index}
          isSelected={index === dayIndex}
          land={data.land.entry?.value}
          width={tabWidth}
        />
      ))}
    </TabOverviewContext>
  );
}

const styles = StyleSheet.create({
  strip: { gap: TAB_GAP, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

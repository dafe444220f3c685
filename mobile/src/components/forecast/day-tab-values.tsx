import { createContext, memo, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayCell, type DayCellValue } from '@/components/planner/day-cell';
import { AppText } from '@/components/ui/app-text';
import { ValueTile } from '@/components/ui/value-tile';
import { isLedBySwell } from '@/domain/activity';
import { getDaylightPeak, getRemainingHours } from '@/domain/verdict/outlook';
import { useFormatter } from '@/hooks/use-formatter';

import { isFilledFromMixed, type ForecastOverview } from './forecast-view';

const CELL_HEIGHT = 22;

/** The selected model's overview. It reaches the values without rendering the tabs around them. */
export const TabOverviewContext = createContext<ForecastOverview | undefined>(undefined);

function getCellKey({ level, isOutsideFreeHours, bestWindow }: DayCellValue): string {
  const { confidence, timeZone, window } = bestWindow ?? {};
  return [level, isOutsideFreeHours, confidence, timeZone, window?.start, window?.end].join();
}

/** Models often agree on a day, whose cell then formats no time. */
const TabCell = memo(
  DayCell,
  (previous, next) => getCellKey(previous.day) === getCellKey(next.day),
);

/** Returns the peak of the leading measure, and the outlook, of the day at `index`. */
export function summarizeDay(overview: ForecastOverview, index: number, now: number) {
  const { activity, days, outlooks } = overview;
  const hours = getRemainingHours(days[index]?.hours ?? [], now);
  const isSwell = activity !== undefined && isLedBySwell(activity);
  return {
    isSwell,
    peak: getDaylightPeak(hours, isSwell ? 'surfHeightM' : 'windKt'),
    outlook: outlooks[index],
    hasMixedHours: hours.some((hour) => isFilledFromMixed(hour, overview)),
  };
}

interface DayTabValuesProps {
  index: number;
  now: number;
  thermalMark: ReactNode;
}

export function DayTabValues({ index, now, thermalMark }: DayTabValuesProps) {
  const { formatHeightValue, formatSpeedValue } = useFormatter();
  const overview = use(TabOverviewContext);
  if (!overview) return null;
  const { isSwell, peak, outlook, hasMixedHours } = summarizeDay(overview, index, now);
  return (
    <>
      {isSwell ? (
        <ValueTile size="small" isSwell={peak !== null} value={formatHeightValue(peak)} />
      ) : (
        <ValueTile size="small" windKt={peak} value={formatSpeedValue(peak)} />
      )}
      {outlook && <TabCell day={outlook} height={CELL_HEIGHT} />}
      {overview.activity && !outlook && <View style={styles.pendingCell} />}
      {thermalMark}
      {hasMixedHours && <MixedMark />}
    </>
  );
}

function MixedMark() {
  const { t } = useTranslation();
  return (
    <AppText variant="micro" color="textSecondary" isDense>
      {t('models.mixed')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  pendingCell: { height: CELL_HEIGHT },
});

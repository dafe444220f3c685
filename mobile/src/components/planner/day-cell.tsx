import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FONTS, type ColorName } from '@/constants/theme';
import type { DayOutlook } from '@/domain/planner/day-outlook';
import type { SpotWindow } from '@/domain/planner/planner';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';

const VARIANTS = {
  window: { fill: 'go', border: 'go', text: 'onGo', glyph: '' },
  uncertain: { fill: 'card', border: 'go', text: 'go', glyph: '' },
  notFree: { fill: 'track', border: 'track', text: 'textSecondary', glyph: '' },
  marginal: { fill: 'marginal', border: 'marginal', text: 'onMarginal', glyph: '~' },
  no: { fill: 'track', border: 'track', text: 'textSecondary', glyph: '×' },
  noData: { fill: 'card', border: 'border', text: 'textSecondary', glyph: '–' },
} satisfies Record<string, { fill: ColorName; border: ColorName; text: ColorName; glyph: string }>;

/** The part of a day's outlook that a cell draws. */
export interface DayCellValue extends Pick<DayOutlook, 'level'> {
  isOutsideFreeHours?: boolean;
  bestWindow:
    | (Pick<SpotWindow, 'timeZone' | 'confidence'> & { window: { start: number; end: number } })
    | undefined;
}

function getVariant({
  bestWindow,
  level,
  isOutsideFreeHours,
}: DayCellValue): keyof typeof VARIANTS {
  if (isOutsideFreeHours) return 'notFree';
  if (bestWindow) return bestWindow.confidence === 'uncertain' ? 'uncertain' : 'window';
  return level === 'go' ? 'marginal' : level;
}

/** Returns a function that puts a day cell into words, for the label of the control around it. */
export function useDayCellText(): (day: DayOutlook) => string {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  return ({ bestWindow, level, isOutsideFreeHours }) => {
    if (!bestWindow) return t(level === 'go' ? 'windows.cell.loneHour' : `levels.${level}`);
    const { window, timeZone, confidence } = bestWindow;
    const text = t(`windows.cell.${confidence === 'uncertain' ? 'uncertain' : 'window'}`, {
      start: formatTime(window.start, timeZone),
      end: formatTime(window.end, timeZone),
    });
    return isOutsideFreeHours ? t('windows.cell.notFree', { text }) : text;
  };
}

/** The day's best window as hours, or its verdict as a glyph. It fills its parent's width. */
export function DayCell({ day, height = 24 }: { day: DayCellValue; height?: number }) {
  const colors = useColors();
  const { formatHourSpan } = useFormatter();
  const { fill, border, text, glyph } = VARIANTS[getVariant(day)];
  const { bestWindow } = day;
  return (
    <View
      style={[
        styles.cell,
        { minHeight: height, backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      <AppText
        color={text}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
        style={[styles.text, !bestWindow && styles.glyph]}
      >
        {bestWindow ? formatHourSpan(bestWindow.window, bestWindow.timeZone) : glyph}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', justifyContent: 'center', borderWidth: 1.5, borderRadius: 6 },
  text: { fontFamily: FONTS.display, fontSize: 13, lineHeight: 16, textAlign: 'center' },
  glyph: { fontFamily: FONTS.semibold, fontSize: 15 },
});

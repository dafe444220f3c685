import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { RADIUS, SPACING, type ColorName } from '@/constants/theme';
import type { Sport } from '@/domain/activity';
import type { VerdictLevel } from '@/domain/verdict/verdict';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { SportIcon } from './sport-icon';

export const LEVEL_COLORS: Record<VerdictLevel, { fill: ColorName; text: ColorName }> = {
  go: { fill: 'go', text: 'onGo' },
  marginal: { fill: 'marginal', text: 'onMarginal' },
  no: { fill: 'no', text: 'onNo' },
  noData: { fill: 'muted', text: 'textSecondary' },
};

const GLYPH_PATHS: Record<VerdictLevel, string> = {
  go: 'M7.5 12.4L10.7 15.5L16.5 8.8',
  marginal: 'M7 13.3C8.6 9.8 10.4 10.4 12 12S15.4 14.2 17 10.7',
  no: 'M8.8 8.8L15.2 15.2M15.2 8.8L8.8 15.2',
  noData: 'M8.5 12H15.5',
};

/** A round glyph for a verdict. The parent control has the accessibility label. */
export function VerdictBadge({ level, size = 22 }: { level: VerdictLevel; size?: number }) {
  const colors = useColors();
  const { fill, text } = LEVEL_COLORS[level];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={12} fill={colors[fill]} />
      <Path
        d={GLYPH_PATHS[level]}
        fill="none"
        stroke={colors[text]}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface VerdictChipProps {
  level: VerdictLevel;
  sport: Sport;
  /** Such as "Kitesurf · Go". */
  text: string;
}

export function VerdictChip({ level, sport, text }: VerdictChipProps) {
  const colors = useColors();
  const levelColors = LEVEL_COLORS[level];
  return (
    <View style={[styles.chip, { backgroundColor: colors[levelColors.fill] }]}>
      <SportIcon sport={sport} color={levelColors.text} />
      <AppText variant="captionStrong" color={levelColors.text} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: 28,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  text: { flexShrink: 1 },
});

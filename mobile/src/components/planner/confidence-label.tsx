import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { COLOR_SCHEMES, ON_HERO_COLOR, SPACING } from '@/constants/theme';
import { CONFIDENCES, type Confidence } from '@/domain/planner/confidence';
import { useColors } from '@/hooks/use-colors';

const BAR_HEIGHTS = [6, 9, 12];

interface ConfidenceLabelProps {
  confidence: Confidence;
  /** Follow the word, such as the spot and the gear. Empty ones are left out. */
  details?: (string | undefined)[];
  isOnHero?: boolean;
  /** Larger and darker, where the confidence stands alone. */
  isProminent?: boolean;
}

/** Three bars and a word. */
export function ConfidenceLabel({
  confidence,
  details = [],
  isOnHero,
  isProminent,
}: ConfidenceLabelProps) {
  const { t } = useTranslation();
  const themeColors = useColors();
  const colors = isOnHero ? COLOR_SCHEMES.dark : themeColors;
  const filledCount = BAR_HEIGHTS.length - CONFIDENCES.indexOf(confidence);
  // A no-break space keeps a number with its next word, as in "9 m²" and "3/2 wetsuit".
  const text = [t(`windows.confidences.${confidence}`), ...details]
    .filter(Boolean)
    .join('\u00A0· ')
    .replace(/(\d) /g, '$1\u00A0');
  return (
    <View style={styles.label}>
      <View aria-hidden style={[styles.bars, isProminent && styles.prominentBars]}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[
              styles.bar,
              { height, backgroundColor: index < filledCount ? colors.go : colors.fieldBorder },
              index >= filledCount && styles.emptyBar,
            ]}
          />
        ))}
      </View>
      <AppText
        variant={isProminent ? 'strong' : 'caption'}
        color={isProminent ? 'text' : 'textSecondary'}
        style={[styles.text, isOnHero && { color: ON_HERO_COLOR }]}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', gap: 6 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xxs, height: 14 },
  prominentBars: { height: 16 },
  bar: { width: 4, borderRadius: 1 },
  emptyBar: { opacity: 0.4 },
  text: { flexShrink: 1 },
});

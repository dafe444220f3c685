import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface SkeletonProps {
  /** One grey block per entry, top to bottom, sized like the content that it stands for. */
  blocks: { height: number; width?: DimensionValue }[];
}

export function Skeleton({ blocks }: SkeletonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.container, pulseStyle]}
    >
      {blocks.map((block, index) => (
        <View key={index} style={[styles.block, block, { backgroundColor: colors.muted }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  block: { borderRadius: RADIUS.md },
});

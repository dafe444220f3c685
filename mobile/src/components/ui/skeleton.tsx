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

import { Card } from './card';

interface SkeletonProps {
  /** One block per entry, top to bottom, with the size of the content that is loading. */
  blocks: { height: number; width?: DimensionValue; isCard?: boolean }[];
}

export function Skeleton({ blocks }: SkeletonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const blockStyle = [styles.block, { backgroundColor: colors.muted }];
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
      {blocks.map(({ isCard, ...size }, index) =>
        isCard ? (
          <Card key={index} style={[styles.card, size]}>
            <View style={[blockStyle, styles.cardTitle]} />
            <View style={[blockStyle, styles.cardBody]} />
          </Card>
        ) : (
          <View key={index} style={[blockStyle, size]} />
        ),
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  block: { borderRadius: RADIUS.md },
  card: { gap: SPACING.md, marginBottom: SPACING.xs },
  cardTitle: { width: '45%', height: SPACING.lg },
  cardBody: { flex: 1 },
});

import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { ON_HERO_COLOR, RADIUS, SPACING } from '@/constants/theme';

const BAR_HEIGHTS = [
  10, 14, 22, 16, 24, 44, 40, 12, 50, 62, 32, 36, 66, 52, 12, 52, 58, 28, 28, 44, 30, 12, 16, 14,
  10,
];
const IDLE_SCALE = 0.35;

/** Animates while `isActive`. With reduced motion, the bars are static at full height. */
export function Waveform({ isActive }: { isActive: boolean }) {
  return (
    <View aria-hidden style={[styles.waveform, !isActive && styles.inactive]}>
      {BAR_HEIGHTS.map((height, index) => (
        <Bar
          key={index}
          height={height}
          durationMs={260 + ((index * 70) % 220)}
          isActive={isActive}
        />
      ))}
    </View>
  );
}

function Bar({
  height,
  durationMs,
  isActive,
}: {
  height: number;
  durationMs: number;
  isActive: boolean;
}) {
  const scale = useSharedValue(IDLE_SCALE);

  useEffect(() => {
    const timing = { duration: durationMs };
    // With reduced motion, Reanimated skips to the last value of the sequence and does not repeat.
    scale.set(
      isActive
        ? withRepeat(withSequence(withTiming(IDLE_SCALE, timing), withTiming(1, timing)), -1)
        : withTiming(IDLE_SCALE, timing),
    );
  }, [durationMs, isActive, scale]);

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));
  return <Animated.View style={[styles.bar, { height }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  waveform: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  inactive: { opacity: 0.7 },
  bar: { width: 6, borderRadius: RADIUS.pill, backgroundColor: ON_HERO_COLOR },
});

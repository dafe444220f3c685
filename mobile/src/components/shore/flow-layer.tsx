import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { FLOW_PERIOD } from './flow-paths';

const DRIFT_DURATION_MS = 9000;

interface FlowLayerProps {
  width: number;
  height: number;
  /** The bearing that the flow comes from. */
  dirDeg: number;
  /** Returns a pattern that flows down a square of `size`, and repeats every FLOW_PERIOD. */
  buildPath: (size: number) => string;
  color: string;
  testID: string;
}

/** Covers its parent with a pattern that drifts on the UI thread while the screen is focused. */
export function FlowLayer({ width, height, dirDeg, buildPath, color, testID }: FlowLayerProps) {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(0);
  const driftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (offset.get() % FLOW_PERIOD) - FLOW_PERIOD / 2 }],
  }));

  useEffect(() => {
    if (!isFocused || isMotionReduced) return;
    const timing = { duration: DRIFT_DURATION_MS, easing: Easing.linear };
    offset.set(withRepeat(withTiming(offset.get() + FLOW_PERIOD, timing), -1));
    return () => cancelAnimation(offset);
  }, [isFocused, isMotionReduced, offset]);

  // The square covers the parent at every rotation and offset.
  const size = Math.ceil(Math.hypot(width, height)) + FLOW_PERIOD;
  return (
    <View
      testID={testID}
      style={[
        styles.square,
        {
          left: (width - size) / 2,
          top: (height - size) / 2,
          transform: [{ rotate: `${dirDeg}deg` }],
        },
      ]}
    >
      <Animated.View style={driftStyle}>
        <Svg width={size} height={size}>
          <Path
            d={buildPath(size)}
            fill="none"
            stroke={color}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  square: { position: 'absolute' },
});

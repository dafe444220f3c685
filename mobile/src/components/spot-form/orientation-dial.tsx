import { selectionAsync } from 'expo-haptics';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Line } from 'react-native-svg';

import { DIAL_RADIUS, ShoreDial } from '@/components/ui/shore-dial';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { getPolarPoint } from '@/lib/polar';

/** Equal to the size of ShoreDial's view box, so that one SVG unit is one point. */
const DIAL_SIZE = 120;
const DIAL_CENTER = DIAL_SIZE / 2;
/** A touch this close to the centre has no meaningful bearing. */
const DEAD_ZONE_RADIUS = 10;
const TOUCH_STEP_DEG = 5;
const ACCESSIBILITY_STEP_DEG = 15;

interface OrientationDialProps {
  label: string;
  /** The value as screen readers speak it. */
  valueText: string;
  orientationDeg: number | null;
  onChange: (orientationDeg: number) => void;
}

/** A shore dial that is set by a tap, a drag of its handle, or a screen reader's swipe. */
export function OrientationDial({
  label,
  valueText,
  orientationDeg,
  onChange,
}: OrientationDialProps) {
  const colors = useColors();
  const handle = getPolarPoint(orientationDeg ?? 0, orientationDeg === null ? 0 : DIAL_RADIUS);

  function rotateToPoint({ x, y }: { x: number; y: number }): void {
    const east = x - DIAL_CENTER;
    const north = DIAL_CENTER - y;
    if (Math.hypot(east, north) < DEAD_ZONE_RADIUS) return;
    const bearingDeg = (Math.atan2(east, north) * 180) / Math.PI;
    const snappedDeg = (Math.round(bearingDeg / TOUCH_STEP_DEG) * TOUCH_STEP_DEG + 360) % 360;
    if (snappedDeg === orientationDeg) return;
    void selectionAsync();
    onChange(snappedDeg);
  }

  function rotateByStep({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    if (orientationDeg === null) onChange(0);
    else onChange((orientationDeg + direction * ACCESSIBILITY_STEP_DEG + 360) % 360);
  }

  // A drag starts only on the handle, so that scrolling across the dial does not rotate it.
  const drag = Gesture.Pan()
    .withTestId('orientation-drag')
    .runOnJS(true)
    .minDistance(2)
    .hitSlop({
      left: MIN_TARGET_SIZE / 2 - DIAL_CENTER - handle.x,
      top: MIN_TARGET_SIZE / 2 - DIAL_CENTER - handle.y,
      width: MIN_TARGET_SIZE,
      height: MIN_TARGET_SIZE,
    })
    .onUpdate(rotateToPoint);
  const tap = Gesture.Tap()
    .withTestId('orientation-tap')
    .runOnJS(true)
    .maxDistance(DEAD_ZONE_RADIUS)
    .onStart(rotateToPoint);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={rotateByStep}
      >
        <ShoreDial size={DIAL_SIZE} orientationDeg={orientationDeg}>
          <Line x2={handle.x} y2={handle.y} stroke={colors.brand} strokeWidth={2.5} />
          <Circle r={3.5} fill={colors.brand} />
          <Circle
            cx={handle.x}
            cy={handle.y}
            r={10}
            fill={colors.brand}
            stroke={colors.card}
            strokeWidth={2.5}
          />
        </ShoreDial>
      </View>
    </GestureDetector>
  );
}

import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/app-text';
import { MIN_TARGET_SIZE, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { dragFreeSpan, type FreeSpan } from '@/domain/planner/free-hours';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';

const AXIS_HOURS = [6, 12, 18];
const HANDLE_SIZE = 24;
/** A touch that first moves this far vertically scrolls the page instead. */
const DRAG_THRESHOLD = 8;

interface FreeSpanBarProps {
  testId: string;
  span: FreeSpan;
  /** Drawn in place of `span` during a drag. */
  draggedSpan: FreeSpan | null;
  onDrag: (span: FreeSpan | null) => void;
  onChange: (span: FreeSpan) => void;
}

const toPercent = (hourCount: number) => `${(hourCount / 24) * 100}%` as const;

/** Hidden from screen readers, which use the buttons of FreeSpanSheet. */
export function FreeSpanBar({ testId, span, draggedSpan, onDrag, onChange }: FreeSpanBarProps) {
  const colors = useColors();
  const { formatHourOfDay } = useFormatter();
  const [trackWidth, setTrackWidth] = useState(1);
  const { startHour, endHour } = draggedSpan ?? span;

  function getSpanAt({ x, translationX }: { x: number; translationX: number }): FreeSpan {
    const toHour = (offset: number) => ((offset - HANDLE_SIZE / 2) / trackWidth) * 24;
    return dragFreeSpan(span, toHour(x - translationX), toHour(x));
  }

  const drag = Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate((event) => {
      const nextSpan = getSpanAt(event);
      if (nextSpan.startHour === startHour && nextSpan.endHour === endHour) return;
      void selectionAsync();
      onDrag(nextSpan);
    })
    .onEnd((event, isCompleted) => isCompleted && onChange(getSpanAt(event)))
    .onFinalize(() => onDrag(null));

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View aria-hidden testID={testId} collapsable={false} style={styles.bar}>
        <View
          testID={`${testId}-track`}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          style={[styles.track, { backgroundColor: colors.muted }]}
        >
          <View
            style={[
              styles.fill,
              { backgroundColor: colors.brand },
              { left: toPercent(startHour), width: toPercent(endHour - startHour) },
            ]}
          />
          {startHour < endHour &&
            [startHour, endHour].map((hour, index) => (
              <View
                key={index}
                style={[
                  styles.handle,
                  {
                    left: toPercent(hour),
                    backgroundColor: colors.card,
                    borderColor: colors.brand,
                  },
                ]}
              />
            ))}
        </View>
        <View style={styles.axis}>
          {AXIS_HOURS.map((hour) => (
            <AppText
              key={hour}
              variant="micro"
              color="textSecondary"
              isCentered
              isDense
              style={styles.axisLabel}
            >
              {formatHourOfDay(hour)}
            </AppText>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingTop: SPACING.xs,
    paddingHorizontal: HANDLE_SIZE / 2,
  },
  track: { justifyContent: 'center', height: SPACING.lg, borderRadius: RADIUS.sm },
  fill: { position: 'absolute', height: '100%' },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    marginLeft: -HANDLE_SIZE / 2,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.card,
  },
  axis: { flexDirection: 'row', justifyContent: 'center' },
  axisLabel: { width: toPercent(6) },
});

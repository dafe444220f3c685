import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useChartWidth } from '@/components/charts/chart-canvas';
import { AppText } from '@/components/ui/app-text';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import type { TideRule } from '@/domain/spot-rules';
import {
  getMaxTideSpanMinutes,
  moveTideSpanEdge,
  TIDE_SPAN_STEP_MINUTES,
  type TideSpanEdge,
} from '@/domain/tides/tide-rule';
import { useColors } from '@/hooks/use-colors';
import { formatMinutes } from '@/lib/duration-text';
import { createVisibleLayoutHandler } from '@/lib/layout-handler';

const HEIGHT = 80;
const HANDLE_RADIUS = 10;
/** Keeps a handle at an extreme of the curve inside the canvas. */
const INSET = HANDLE_RADIUS + 2;
const CURVE_POINT_COUNT = 49;
const DRAG_THRESHOLD = 4;

/** For each stage: the level from -1 to 1 at a `fraction` from -1 to 1, and the ends' stages. */
const CURVES = {
  high: { getLevel: (fraction: number) => Math.cos(Math.PI * fraction), ends: ['low', 'low'] },
  mid: {
    getLevel: (fraction: number) => Math.sin(Math.PI * fraction * 0.5),
    ends: ['low', 'high'],
  },
  low: { getLevel: (fraction: number) => -Math.cos(Math.PI * fraction), ends: ['high', 'high'] },
} as const;

interface TideSpanEditorProps {
  /** Null draws the curve with no handles. */
  rule: TideRule | null;
  onChange: (rule: TideRule) => void;
}

/** A schematic tide, whose span is set by a drag of a handle, a tap, or a screen reader's swipe. */
export function TideSpanEditor({ rule, onChange }: TideSpanEditorProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, onWidthChange } = useChartWidth();
  const stage = rule?.stage ?? 'high';
  const { getLevel, ends } = CURVES[stage];
  const maxMinutes = getMaxTideSpanMinutes(stage);
  const halfWidth = width / 2 - INSET;
  const getY = (x: number) =>
    HEIGHT / 2 - getLevel((x - width / 2) / halfWidth) * (HEIGHT / 2 - INSET);
  const curvePath = Array.from({ length: CURVE_POINT_COUNT }, (_, index) => {
    const x = (index * width) / (CURVE_POINT_COUNT - 1);
    return `${index === 0 ? 'M' : 'L'}${x} ${getY(x)}`;
  }).join('');

  function createHandle(currentRule: TideRule, edge: TideSpanEdge, direction: -1 | 1) {
    const minutes = currentRule[edge];
    function setMinutes(nextMinutes: number): void {
      const nextRule = moveTideSpanEdge(currentRule, edge, nextMinutes);
      if (nextRule[edge] === minutes) return;
      void selectionAsync();
      onChange(nextRule);
    }
    return {
      edge,
      minutes,
      x: width / 2 + direction * Math.min(minutes / maxMinutes, 1) * halfWidth,
      text: t(`tides.editor.${direction < 0 ? 'before' : 'after'}`, {
        duration: formatMinutes(t, minutes),
      }),
      setMinutes,
      moveToPoint: ({ x }: { x: number }) =>
        setMinutes(((direction * (x - width / 2)) / halfWidth) * maxMinutes),
    };
  }

  const start = rule && createHandle(rule, 'minutesBefore', -1);
  const end = rule && createHandle(rule, 'minutesAfter', 1);
  const handles = start && end ? [start, end] : [];
  // Only a horizontal drag near a handle moves it, so that the page still scrolls.
  const createDrag = (handle: typeof start, testId: string) =>
    Gesture.Pan()
      .withTestId(testId)
      .enabled(handle !== null)
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .hitSlop({
        left: Math.min(0, MIN_TARGET_SIZE / 2 - (handle?.x ?? 0)),
        width: MIN_TARGET_SIZE,
      })
      .onUpdate((point) => handle?.moveToPoint(point));
  const tap = Gesture.Tap()
    .withTestId('tide-span-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD * 2)
    .onStart((point) => (point.x < width / 2 ? start : end)?.moveToPoint(point));
  const spanLeft = start?.x ?? 0;
  const axisLabels = [
    t(`tides.stages.${ends[0]}`),
    start?.text,
    t(`tides.stages.${stage}`),
    end?.text,
    t(`tides.stages.${ends[1]}`),
  ];

  return (
    <View>
      <GestureDetector
        gesture={Gesture.Race(
          createDrag(start, 'tide-start-drag'),
          createDrag(end, 'tide-end-drag'),
          tap,
        )}
      >
        <View
          collapsable={false}
          onLayout={createVisibleLayoutHandler((layout) => onWidthChange(layout.width))}
        >
          <Svg aria-hidden width={width} height={HEIGHT}>
            <Path d={`${curvePath}V${HEIGHT}H0Z`} fill={colors.brand} opacity={0.13} />
            <Rect
              x={spanLeft}
              width={(end?.x ?? width) - spanLeft}
              height={HEIGHT}
              rx={RADIUS.sm}
              fill={colors.go}
              opacity={0.16}
            />
            <Path d={curvePath} fill="none" stroke={colors.brand} strokeWidth={2} />
            {handles.map(({ edge, x }) => (
              <Circle
                key={edge}
                cx={x}
                cy={getY(x)}
                r={HANDLE_RADIUS}
                fill={colors.card}
                stroke={colors.go}
                strokeWidth={3}
              />
            ))}
          </Svg>
          {handles.map(({ edge, x, minutes, text, setMinutes }) => (
            <View
              key={edge}
              accessible
              accessibilityRole="adjustable"
              aria-label={t(`tides.editor.${edge}`)}
              aria-valuemin={0}
              aria-valuemax={maxMinutes}
              aria-valuenow={minutes}
              aria-valuetext={text}
              accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
              onAccessibilityAction={({ nativeEvent: { actionName } }) =>
                setMinutes(minutes + (actionName === 'increment' ? 1 : -1) * TIDE_SPAN_STEP_MINUTES)
              }
              style={[styles.handle, { left: x - MIN_TARGET_SIZE / 2 }]}
            />
          ))}
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.axis}>
        {axisLabels.map((label, index) => (
          <AppText
            key={index}
            variant="caption"
            color={index % 2 === 1 ? 'text' : 'textSecondary'}
            isCentered
            isDense
            style={index % 2 === 1 && styles.spanLabel}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', top: 0, width: MIN_TARGET_SIZE, height: HEIGHT },
  axis: { flexDirection: 'row', gap: SPACING.xs, paddingTop: SPACING.xs },
  spanLabel: { flex: 1 },
});

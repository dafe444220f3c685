import { G, Path, Rect } from 'react-native-svg';

import { ChartLabel } from '@/components/charts/chart-canvas';
import { createChartScale, spreadLabels } from '@/components/charts/chart-scale';
import { useColors } from '@/hooks/use-colors';

import type { DayTide } from './day-tide';
import { LaneIcon, type LaneProps } from './lane-parts';

/** The curve's vertical inset, reserved for a row of labels on each side. */
const LABEL_ROW_HEIGHT = 15;
/** The mean width of a label's character, for keeping labels apart. */
const CHARACTER_WIDTH = 6.2;
/** The minimum range of the y axis, so that a range of a few centimetres is not magnified. */
const MIN_SCALE_RANGE_M = 0.5;

/** The sea level, with its high and low waters, and in green the spans of the tide rule. */
export function TideLane({ hours, bounds, tide }: LaneProps & { tide: DayTide }) {
  const colors = useColors();
  const { curve, extrema, spans } = tide;
  const { top, bottom } = bounds;
  const levelsM = curve.map(({ levelM }) => levelM);
  const minM = Math.min(...levelsM);
  const scale = createChartScale(
    hours,
    { ...bounds, top: top + LABEL_ROW_HEIGHT, bottom: bottom - LABEL_ROW_HEIGHT },
    minM,
    Math.max(...levelsM, minM + MIN_SCALE_RANGE_M),
  );
  const points = curve.map(({ time, levelM }) => `${scale.getX(time)} ${scale.getY(levelM)}`);
  const curvePath = `M${points.join('L')}`;
  const labelWidth = Math.max(...extrema.map(({ label }) => label.length)) * CHARACTER_WIDTH;
  const baselines = { high: top + 11, low: bottom - 3 };

  return (
    <G testID="tide-lane">
      <LaneIcon name="tide" y={(top + bottom) / 2} />
      {spans.map(({ startTime, endTime }, index) => (
        <Rect
          key={index}
          x={scale.getX(startTime)}
          y={top}
          width={scale.getX(endTime) - scale.getX(startTime)}
          height={bottom - top}
          fill={colors.go}
          fillOpacity={0.16}
        />
      ))}
      <Path
        d={`${curvePath}V${bottom}H${scale.getX(curve[0]!.time)}Z`}
        fill={colors.brand}
        fillOpacity={0.1}
      />
      <Path d={curvePath} fill="none" stroke={colors.brand} strokeWidth={1.8} />
      {(['high', 'low'] as const).flatMap((kind) => {
        const row = extrema.filter((extremum) => extremum.kind === kind);
        const centers = row.map(({ time }) => scale.getX(time));
        return spreadLabels(centers, labelWidth, scale).map((x, index) => (
          <ChartLabel key={`${kind}:${index}`} x={x} y={baselines[kind]} color="text">
            {row[index]!.label}
          </ChartLabel>
        ));
      })}
    </G>
  );
}

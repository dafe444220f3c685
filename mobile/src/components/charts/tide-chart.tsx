import { Circle, Path, Rect } from 'react-native-svg';

import { getExtent } from '@/domain/extent';
import type { ForecastHour } from '@/domain/forecast/forecast';
import type { TideExtremum, TidePoint } from '@/domain/tides/tide';
import type { TimeRange } from '@/domain/time';
import { useColors } from '@/hooks/use-colors';

import { ChartCanvas, ChartLabel, useChartWidth } from './chart-canvas';
import { getAxisHours, HourLabels, NightShading } from './chart-layers';
import { createChartScale, spreadLabels, VALUE_AXIS_WIDTH } from './chart-scale';

const PLOT_TOP = 2;
const PLOT_BOTTOM = 104;
/** The curve's vertical inset in the plot, reserved for a row of labels on each side. */
const LABEL_ROW_HEIGHT = 22;
const LABEL_BASELINES = { high: PLOT_TOP + 14, low: PLOT_BOTTOM - 6 };
const LABEL_WIDTH = 82;
const AXIS_BASELINE = 120;
/** The minimum range of the y axis, so that a range of a few centimetres is not magnified. */
const MIN_SCALE_RANGE_M = 0.5;

interface TideChartProps {
  hours: ForecastHour[];
  curve: TidePoint[];
  extrema: (TideExtremum & { label: string })[];
  /** When the spot's tide rule holds. */
  spans: TimeRange[];
  currentPoint: TidePoint | null;
  timeZone: string;
  /** The chart's text equivalent. */
  label: string;
}

/** One day's sea level, with its high and low waters. */
export function TideChart(props: TideChartProps) {
  const { hours, curve, extrema, spans, currentPoint, timeZone, label } = props;
  const colors = useColors();
  const chartWidth = useChartWidth();
  const { min, max } = getExtent(curve.map(({ levelM }) => levelM));
  const minM = min ?? 0;
  const scale = createChartScale(
    hours,
    {
      left: VALUE_AXIS_WIDTH,
      right: chartWidth.width,
      top: PLOT_TOP + LABEL_ROW_HEIGHT,
      bottom: PLOT_BOTTOM - LABEL_ROW_HEIGHT,
    },
    minM,
    Math.max(max ?? 0, minM + MIN_SCALE_RANGE_M),
  );
  const points = curve.map(({ time, levelM }) => `${scale.getX(time)} ${scale.getY(levelM)}`);
  const curvePath = `M${points.join('L')}`;
  const areaPath = `${curvePath}V${PLOT_BOTTOM}H${scale.getX(curve[0]?.time ?? 0)}Z`;

  return (
    <ChartCanvas {...chartWidth} height={AXIS_BASELINE + 2} label={label}>
      <NightShading hours={hours} scale={{ ...scale, top: PLOT_TOP, bottom: PLOT_BOTTOM }} />
      {spans.map(({ startTime, endTime }) => (
        <Rect
          key={startTime}
          x={scale.getX(startTime)}
          y={PLOT_TOP}
          width={scale.getX(endTime) - scale.getX(startTime)}
          height={PLOT_BOTTOM - PLOT_TOP}
          fill={colors.go}
          opacity={0.16}
        />
      ))}
      <Path d={areaPath} fill={colors.brand} opacity={0.13} />
      <Path
        d={curvePath}
        fill="none"
        stroke={colors.brand}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {(['high', 'low'] as const).flatMap((kind) => {
        const row = extrema.filter((extremum) => extremum.kind === kind);
        const xs = spreadLabels(
          row.map(({ time }) => scale.getX(time)),
          LABEL_WIDTH,
          scale,
        );
        return row.map((extremum, index) => (
          <ChartLabel key={extremum.time} x={xs[index]} y={LABEL_BASELINES[kind]} color="text">
            {extremum.label}
          </ChartLabel>
        ));
      })}
      {currentPoint && (
        <Circle
          cx={scale.getX(currentPoint.time)}
          cy={scale.getY(currentPoint.levelM)}
          r={5}
          fill={colors.brand}
          stroke={colors.card}
          strokeWidth={2}
        />
      )}
      <HourLabels hours={getAxisHours(hours)} scale={scale} y={AXIS_BASELINE} timeZone={timeZone} />
    </ChartCanvas>
  );
}

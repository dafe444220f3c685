import { Circle, Path } from 'react-native-svg';

import { getExtent } from '@/domain/extent';
import type { ForecastHour } from '@/domain/forecast/forecast';
import { getLevelAt, type TideExtremum, type TidePoint } from '@/domain/tides/tides';
import { useColors } from '@/hooks/use-colors';

import { ChartCanvas, ChartLabel, useChartWidth } from './chart-canvas';
import { getAxisHours, HourLabels, NightShading } from './chart-layers';
import { createChartScale, spreadLabels, VALUE_AXIS_WIDTH, type ChartScale } from './chart-scale';

const PLOT_TOP = 2;
const PLOT_BOTTOM = 104;
/** The curve's vertical inset in the plot, reserved for a row of labels on each side. */
const LABEL_ROW_HEIGHT = 22;
const LABEL_BASELINES = { high: PLOT_TOP + 14, low: PLOT_BOTTOM - 6 };
const LABEL_WIDTH = 68;
const AXIS_BASELINE = 120;
/** The minimum range of the y axis, so that a range of a few centimetres is not magnified. */
const MIN_SCALE_RANGE_M = 0.5;

interface TideChartProps {
  hours: ForecastHour[];
  segments: TidePoint[][];
  extrema: (TideExtremum & { label: string })[];
  timeZone: string;
  now: number;
  /** The chart's text equivalent. */
  label: string;
}

function buildCurvePath(segment: TidePoint[], scale: ChartScale): string {
  const points = segment.map(({ time, levelM }) => `${scale.getX(time)} ${scale.getY(levelM)}`);
  return `M${points.join('L')}`;
}

function buildAreaPath(segment: TidePoint[], scale: ChartScale): string {
  const startX = scale.getX(segment[0]?.time ?? 0);
  return `${buildCurvePath(segment, scale)}V${PLOT_BOTTOM}H${startX}Z`;
}

/** One day's sea level, with its high and low waters. */
export function TideChart({ hours, segments, extrema, timeZone, now, label }: TideChartProps) {
  const colors = useColors();
  const chartWidth = useChartWidth();
  const { min, max } = getExtent(segments.flat().map(({ levelM }) => levelM));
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
  const currentLevelM = getLevelAt(segments, now);

  return (
    <ChartCanvas {...chartWidth} height={AXIS_BASELINE + 2} label={label}>
      <NightShading hours={hours} scale={{ ...scale, top: PLOT_TOP, bottom: PLOT_BOTTOM }} />
      <Path
        d={segments.map((segment) => buildAreaPath(segment, scale)).join('')}
        fill={colors.brand}
        opacity={0.13}
      />
      <Path
        d={segments.map((segment) => buildCurvePath(segment, scale)).join('')}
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
      {currentLevelM !== null && (
        <Circle
          cx={scale.getX(now)}
          cy={scale.getY(currentLevelM)}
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

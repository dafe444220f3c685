import { G, Path } from 'react-native-svg';

import type { ForecastHour } from '@/domain/forecast/forecast';
import { convertFromKnots, convertToKnots } from '@/domain/units';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import { getWindColor } from '@/lib/wind-color';

import { ChartLabel } from './chart-canvas';
import { buildHourBlocksPath, roundCoordinate, type ChartScale } from './chart-scale';

const BAR_RADIUS = 2;
const MIN_BAR_HEIGHT = 2 * BAR_RADIUS;
const AXIS_STEP_HOURS = 3;
const BAR_GAP = 2;
const BAR_COLOR_STEP_KT = 2;
const GRID_STEPS = [2, 5, 10, 20, 50, 100];
const MIN_GRID_SPACING = 16;
/** The width of a character of `ChartLabel`, with a share of the gap between two labels. */
const LABEL_CHARACTER_WIDTH = 8;

interface LayerProps {
  hours: ForecastHour[];
  scale: ChartScale;
}

export function NightShading({ hours, scale }: LayerProps) {
  const colors = useColors();
  const nightHours = hours.filter((hour) => hour.isDay === false);
  return (
    <Path d={buildHourBlocksPath(nightHours, scale, scale.top, scale.bottom)} fill={colors.track} />
  );
}

/** The bars of one colour share a path, since each SVG element is a native view. */
export function WindBars({ hours, scale }: LayerProps) {
  const pathsByColor = new Map<string, string>();
  const width = roundCoordinate(scale.hourWidth - BAR_GAP - 2 * BAR_RADIUS);
  for (const { time, windKt } of hours) {
    if (windKt === null) continue;
    const color = getWindColor(Math.round(windKt / BAR_COLOR_STEP_KT) * BAR_COLOR_STEP_KT);
    const x = scale.getX(time) + BAR_GAP / 2 + BAR_RADIUS;
    const top = Math.min(scale.getY(windKt), scale.bottom - MIN_BAR_HEIGHT) + BAR_RADIUS;
    const path = `M${x} ${top}h${width}V${scale.bottom - BAR_RADIUS}H${x}Z`;
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + path);
  }
  // The stroke rounds the corners.
  return (
    <G strokeWidth={2 * BAR_RADIUS} strokeLinejoin="round">
      {[...pathsByColor].map(([color, path], index) => (
        <Path key={index} d={path} fill={color} stroke={color} />
      ))}
    </G>
  );
}

/** Grid lines at round speeds in the rider's unit, on a scale in knots up to `maxKt`. */
export function SpeedGrid({ scale, maxKt }: { scale: ChartScale; maxKt: number }) {
  const colors = useColors();
  const unit = useFormatter().units.speed;
  const maxSpeed = convertFromKnots(maxKt, unit);
  const maxLineCount = (scale.bottom - scale.top) / MIN_GRID_SPACING;
  const step = GRID_STEPS.find((candidate) => maxSpeed / candidate <= maxLineCount) ?? 100;
  const lines = Array.from({ length: Math.floor(maxSpeed / step) }, (_, index) => {
    const speed = (index + 1) * step;
    return { speed, y: scale.getY(convertToKnots(speed, unit)) };
  });
  return (
    <>
      <Path
        d={lines.map(({ y }) => `M${scale.left} ${y}H${scale.right}`).join('')}
        stroke={colors.border}
      />
      {lines.map(({ speed, y }, index) => (
        <ChartLabel
          key={index}
          x={scale.left - 5}
          y={Math.max(y + 4, scale.top + 6)}
          textAnchor="end"
        >
          {speed}
        </ChartLabel>
      ))}
    </>
  );
}

/** Returns the hours that have a label on the time axis: every third hour. */
export function getAxisHours(hours: ForecastHour[]): ForecastHour[] {
  return hours.filter((_, index) => index % AXIS_STEP_HOURS === 0);
}

interface HourLabelsProps extends LayerProps {
  y: number;
  timeZone: string;
}

/** Labels the start of each of `getAxisHours`, or of every second one where labels would touch. */
export function HourLabels({ hours, scale, y, timeZone }: HourLabelsProps) {
  const { formatHour } = useFormatter();
  const labels = hours.map(({ time }) => ({ time, text: formatHour(time, timeZone) }));
  const labelWidth = LABEL_CHARACTER_WIDTH * Math.max(...labels.map(({ text }) => text.length));
  const step = labelWidth > AXIS_STEP_HOURS * scale.hourWidth ? 2 : 1;
  return labels
    .filter((_, index) => index % step === 0)
    .map(({ time, text }, index) => (
      <ChartLabel key={index} x={Math.min(scale.getX(time), scale.right - labelWidth / 2)} y={y}>
        {text}
      </ChartLabel>
    ));
}

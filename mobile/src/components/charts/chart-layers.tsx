import { Fragment } from 'react';
import { Line, Path, Rect } from 'react-native-svg';

import type { ForecastHour } from '@/domain/forecast/forecast';
import { HOUR_MS } from '@/domain/time';
import { convertFromKnots, convertToKnots } from '@/domain/units';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import { getWindColor } from '@/lib/wind-color';

import { ChartLabel } from './chart-canvas';
import { buildHourBlocksPath, type ChartScale } from './chart-scale';

const MIN_BAR_HEIGHT = 3;
const BAR_GAP = 2;
const GRID_STEPS = [2, 5, 10, 20, 50, 100];
const MIN_GRID_SPACING = 16;

export interface LayerProps {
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

export function WindBars({ hours, scale }: LayerProps) {
  return hours.map(({ time, windKt }, index) => {
    if (windKt === null) return null;
    const height = Math.max(MIN_BAR_HEIGHT, scale.bottom - scale.getY(windKt));
    return (
      <Rect
        key={index}
        x={scale.getX(time) + BAR_GAP / 2}
        y={scale.bottom - height}
        width={scale.hourWidth - BAR_GAP}
        height={height}
        rx={2}
        fill={getWindColor(windKt)}
      />
    );
  });
}

/** Grid lines at round speeds in the rider's unit, on a scale in knots up to `maxKt`. */
export function SpeedGrid({ scale, maxKt }: { scale: ChartScale; maxKt: number }) {
  const colors = useColors();
  const unit = useFormatter().units.speed;
  const maxSpeed = convertFromKnots(maxKt, unit);
  const maxLineCount = (scale.bottom - scale.top) / MIN_GRID_SPACING;
  const step = GRID_STEPS.find((candidate) => maxSpeed / candidate <= maxLineCount) ?? 100;
  return Array.from({ length: Math.floor(maxSpeed / step) }, (_, index) => {
    const speed = (index + 1) * step;
    const y = scale.getY(convertToKnots(speed, unit));
    return (
      <Fragment key={speed}>
        <Line x1={scale.left} x2={scale.right} y1={y} y2={y} stroke={colors.border} />
        <ChartLabel x={scale.left - 5} y={Math.max(y + 4, scale.top + 6)} textAnchor="end">
          {speed}
        </ChartLabel>
      </Fragment>
    );
  });
}

/** Returns the hours that have a label on the time axis: every third hour. */
export function getAxisHours(hours: ForecastHour[]): ForecastHour[] {
  return hours.filter((_, index) => index % 3 === 0);
}

interface HourLabelsProps extends LayerProps {
  y: number;
  timeZone: string;
}

export function HourLabels({ hours, scale, y, timeZone }: HourLabelsProps) {
  const { formatHour } = useFormatter();
  return hours.map(({ time }, index) => (
    <ChartLabel key={index} x={scale.getX(time + HOUR_MS / 2)} y={y}>
      {formatHour(time, timeZone)}
    </ChartLabel>
  ));
}

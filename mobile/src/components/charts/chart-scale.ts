import type { ForecastHour } from '@/domain/forecast/forecast';
import { groupIntoRuns } from '@/domain/forecast/hour-runs';
import { HOUR_MS } from '@/domain/time';

/** The margin for value labels. Every chart of a day has it, so that their time axes align. */
export const VALUE_AXIS_WIDTH = 24;

export interface ChartBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ChartScale extends ChartBounds {
  hourWidth: number;
  getX(time: number): number;
  getY(value: number): number;
}

/** Rounds to a quarter of a point, so that paths are short to build and to parse. */
export function roundCoordinate(value: number): number {
  return Math.round(value * 4) / 4;
}

/** Maps the span of `hours` to the x axis, and `minValue` to `maxValue` to the y axis. */
export function createChartScale(
  hours: ForecastHour[],
  bounds: ChartBounds,
  minValue: number,
  maxValue: number,
): ChartScale {
  const { left, right, top, bottom } = bounds;
  const startTime = hours[0]?.time ?? 0;
  const hourWidth = (right - left) / hours.length;
  return {
    ...bounds,
    hourWidth,
    getX: (time) => roundCoordinate(left + ((time - startTime) / HOUR_MS) * hourWidth),
    getY: (value) =>
      roundCoordinate(bottom - ((value - minValue) / (maxValue - minValue)) * (bottom - top)),
  };
}

/** Returns an SVG path through the middle of each hour, with a gap at each missing value. */
export function buildHourlyLinePath(
  hours: ForecastHour[],
  getValue: (hour: ForecastHour) => number | null,
  scale: ChartScale,
): string {
  let path = '';
  let command = 'M';
  for (const hour of hours) {
    const value = getValue(hour);
    if (value !== null) {
      path += `${command}${scale.getX(hour.time + HOUR_MS / 2)} ${scale.getY(value)}`;
    }
    command = value === null ? 'M' : 'L';
  }
  return path;
}

/** Returns an SVG path of one rectangle per run of consecutive `hours`, from `top` to `bottom`. */
export function buildHourBlocksPath(
  hours: ForecastHour[],
  scale: ChartScale,
  top: number,
  bottom: number,
): string {
  return groupIntoRuns(hours)
    .map(
      ({ start, end }) =>
        `M${scale.getX(start)} ${top}H${scale.getX(end)}V${bottom}H${scale.getX(start)}Z`,
    )
    .join('');
}

/** Moves label centres `xs` (ascending) so that labels neither overlap nor leave the plot. */
export function spreadLabels(
  xs: number[],
  labelWidth: number,
  { left, right }: Pick<ChartBounds, 'left' | 'right'>,
): number[] {
  let previousX = left - labelWidth / 2;
  return xs.map((x, index) => {
    const maxX = right - (xs.length - index - 0.5) * labelWidth;
    previousX = Math.min(Math.max(x, previousX + labelWidth), maxX);
    return previousX;
  });
}

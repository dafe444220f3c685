import Svg, { Path, Rect } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import type { ForecastHour } from '@/domain/forecast/forecast';
import type { HourRun } from '@/domain/forecast/hour-runs';
import type { ComparedModel } from '@/domain/planner/model-agreement';
import { useColors } from '@/hooks/use-colors';

import { ChartCanvas, useChartWidth } from './chart-canvas';
import { getAxisHours, HourLabels, NightShading, SpeedGrid } from './chart-layers';
import { buildHourlyLinePath, createChartScale, VALUE_AXIS_WIDTH } from './chart-scale';

const PLOT_TOP = 4;
const PLOT_BOTTOM = 112;
const SPAN_BAR = { y: 115, height: 4 };
const AXIS_BASELINE = 134;
const MIN_SCALE_KT = 12;
const SCALE_HEADROOM = 1.15;
const SWATCH_SIZE = { width: 26, height: 8 };

/** Each model has its own dash pattern, so that colour is never the only difference. */
const LINE_STYLES: Record<ComparedModel, { color: ColorName; dashes?: string }> = {
  arome: { color: 'brand' },
  arpege: { color: 'seriesTeal', dashes: '8 5' },
  ecmwf: { color: 'seriesViolet', dashes: '0.1 4.5' },
  gfs: { color: 'seriesOrange', dashes: '7 4 0.1 4' },
};

export interface ModelLine {
  model: ComparedModel;
  /** Every hour of the day; `windKt` is null where the model has no value. */
  hours: ForecastHour[];
}

interface ModelsChartProps {
  hours: ForecastHour[];
  lines: ModelLine[];
  /** Underlined on the time axis. */
  highlightedSpan?: HourRun;
  timeZone: string;
  /** The chart's text equivalent. */
  label: string;
}

/** One day's mean wind, with one line per model. */
export function ModelsChart({ hours, lines, highlightedSpan, timeZone, label }: ModelsChartProps) {
  const colors = useColors();
  const chartWidth = useChartWidth();
  const windsKt = lines.flatMap((line) => line.hours.map((hour) => hour.windKt ?? 0));
  const maxKt = Math.max(MIN_SCALE_KT, ...windsKt) * SCALE_HEADROOM;
  const scale = createChartScale(
    hours,
    { left: VALUE_AXIS_WIDTH, right: chartWidth.width, top: PLOT_TOP, bottom: PLOT_BOTTOM },
    0,
    maxKt,
  );
  return (
    <ChartCanvas {...chartWidth} height={AXIS_BASELINE + 2} label={label}>
      <NightShading hours={hours} scale={scale} />
      <SpeedGrid scale={scale} maxKt={maxKt} />
      {lines.map((line) => (
        <ModelPath
          key={line.model}
          model={line.model}
          path={buildHourlyLinePath(line.hours, (hour) => hour.windKt, scale)}
        />
      ))}
      {highlightedSpan && (
        <Rect
          {...SPAN_BAR}
          x={scale.getX(highlightedSpan.start)}
          width={scale.getX(highlightedSpan.end) - scale.getX(highlightedSpan.start)}
          rx={2}
          fill={colors.textSecondary}
        />
      )}
      <HourLabels hours={getAxisHours(hours)} scale={scale} y={AXIS_BASELINE} timeZone={timeZone} />
    </ChartCanvas>
  );
}

/** A sample of the line of `model`, for a legend. */
export function ModelSwatch({ model }: { model: ComparedModel }) {
  return (
    <Svg aria-hidden {...SWATCH_SIZE}>
      <ModelPath model={model} path={`M2 ${SWATCH_SIZE.height / 2}H${SWATCH_SIZE.width - 1.5}`} />
    </Svg>
  );
}

function ModelPath({ model, path }: { model: ComparedModel; path: string }) {
  const colors = useColors();
  const { color, dashes } = LINE_STYLES[model];
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeWidth={2.2}
      strokeDasharray={dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

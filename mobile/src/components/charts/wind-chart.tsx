import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Line, Path, Rect } from 'react-native-svg';

import { LEVEL_COLORS } from '@/components/ui/verdict';
import { WIND_ARROW_PATH } from '@/components/ui/wind-arrow';
import { getExtent } from '@/domain/extent';
import type { ForecastHour } from '@/domain/forecast/forecast';
import { HOUR_MS } from '@/domain/time';
import type { VerdictLevel } from '@/domain/verdict/verdict';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';

import { ChartCanvas, ChartLabel, useChartWidth } from './chart-canvas';
import {
  getAxisHours,
  HourLabels,
  NightShading,
  SpeedGrid,
  WindBars,
  type LayerProps,
} from './chart-layers';
import {
  buildHourBlocksPath,
  buildHourlyLinePath,
  createChartScale,
  VALUE_AXIS_WIDTH,
  type ChartScale,
} from './chart-scale';

const PLOT_TOP = 4;
const PLOT_BOTTOM = 112;
const VERDICT_STRIP = { top: 116, bottom: 122 };
const ARROW_Y = 135;
const LABEL_BASELINE = 158;
const MIN_SCALE_KT = 20;
const SCALE_HEADROOM = 1.12;

interface WindChartProps {
  hours: ForecastHour[];
  /** The verdict of each of `hours`. Empty without an activity. */
  levels: VerdictLevel[];
  idealWind?: { windMinKt: number; windMaxKt: number };
  timeZone: string;
  now: number;
  cursorTime: number | null;
  onCursorChange: (time: number) => void;
}

/** One day's wind, gusts, direction and verdicts, with a draggable cursor. */
export function WindChart(props: WindChartProps) {
  const { hours, levels, idealWind, timeZone, now, cursorTime, onCursorChange } = props;
  const { t } = useTranslation();
  const { formatSpeed } = useFormatter();
  const colors = useColors();
  const chartWidth = useChartWidth();
  const wind = getExtent(hours.map((hour) => hour.windKt));
  const gust = getExtent(hours.map((hour) => hour.gustKt));
  const maxKt =
    Math.max(MIN_SCALE_KT, wind.max ?? 0, gust.max ?? 0, idealWind?.windMaxKt ?? 0) *
    SCALE_HEADROOM;
  const bounds = {
    left: VALUE_AXIS_WIDTH,
    right: chartWidth.width,
    top: PLOT_TOP,
    bottom: PLOT_BOTTOM,
  };
  const scale = createChartScale(hours, bounds, 0, maxKt);
  const axisHours = getAxisHours(hours);

  function moveCursor({ x }: { x: number }): void {
    const index = Math.floor((x - scale.left) / scale.hourWidth);
    const hour = hours[Math.min(Math.max(index, 0), hours.length - 1)];
    if (hour) onCursorChange(hour.time);
  }

  // A vertical drag fails the pan gesture, so the parent scroll view handles it.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('wind-chart-pan')
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-12, 12])
      .onUpdate(moveCursor),
    Gesture.Tap().runOnJS(true).onStart(moveCursor),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <ChartCanvas
          {...chartWidth}
          height={LABEL_BASELINE + 2}
          label={t('forecast.wind.summary', {
            min: formatSpeed(wind.min),
            max: formatSpeed(wind.max),
            gust: formatSpeed(gust.max),
          })}
        >
          <NightShading hours={hours} scale={scale} />
          {idealWind && (
            <Rect
              x={scale.left}
              y={scale.getY(idealWind.windMaxKt)}
              width={scale.right - scale.left}
              height={scale.getY(idealWind.windMinKt) - scale.getY(idealWind.windMaxKt)}
              fill={colors.go}
              opacity={0.12}
            />
          )}
          <SpeedGrid scale={scale} maxKt={maxKt} />
          <WindBars hours={hours} scale={scale} />
          <Path
            d={buildHourlyLinePath(hours, (hour) => hour.gustKt, scale)}
            fill="none"
            stroke={colors.textSecondary}
            strokeWidth={1.3}
            strokeDasharray="3 3"
            strokeLinejoin="round"
          />
          <VerdictStrip hours={hours} levels={levels} scale={scale} />
          <DirectionArrows hours={axisHours} scale={scale} />
          <HourLabels hours={axisHours} scale={scale} y={LABEL_BASELINE} timeZone={timeZone} />
          <NowMarker x={scale.getX(now)} scale={scale} />
          {cursorTime !== null && (
            <Rect
              x={scale.getX(cursorTime)}
              y={PLOT_TOP}
              width={scale.hourWidth}
              height={VERDICT_STRIP.bottom - PLOT_TOP}
              rx={3}
              fill="none"
              stroke={colors.text}
              strokeWidth={1.5}
            />
          )}
        </ChartCanvas>
      </View>
    </GestureDetector>
  );
}

function VerdictStrip({ hours, levels, scale }: LayerProps & { levels: VerdictLevel[] }) {
  const colors = useColors();
  return [...new Set(levels)].map((level) => {
    const levelHours = hours.filter((_, index) => levels[index] === level);
    return (
      <Path
        key={level}
        d={buildHourBlocksPath(levelHours, scale, VERDICT_STRIP.top, VERDICT_STRIP.bottom)}
        fill={colors[LEVEL_COLORS[level].fill]}
      />
    );
  });
}

function DirectionArrows({ hours, scale }: LayerProps) {
  const colors = useColors();
  return hours.map(
    ({ time, dirDeg }) =>
      dirDeg !== null && (
        <Path
          key={time}
          d={WIND_ARROW_PATH}
          fill={colors.text}
          transform={`translate(${scale.getX(time + HOUR_MS / 2)} ${ARROW_Y}) rotate(${dirDeg}) scale(0.62)`}
        />
      ),
  );
}

function NowMarker({ x, scale }: { x: number; scale: ChartScale }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (x < scale.left || x >= scale.right) return null;
  const isLabelOnLeft = x > (scale.left + scale.right) / 3;
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={PLOT_TOP}
        y2={VERDICT_STRIP.bottom}
        stroke={colors.brand}
        strokeWidth={1.5}
      />
      <ChartLabel
        x={isLabelOnLeft ? x - 4 : x + 4}
        y={PLOT_TOP + 11}
        textAnchor={isLabelOnLeft ? 'end' : 'start'}
        color="brand"
      >
        {t('forecast.now')}
      </ChartLabel>
    </>
  );
}

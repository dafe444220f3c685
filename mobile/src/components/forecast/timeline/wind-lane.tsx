import { G, Path, Rect } from 'react-native-svg';

import { getAxisHours, SpeedGrid, WindBars } from '@/components/charts/chart-layers';
import { buildHourlyLinePath, createChartScale } from '@/components/charts/chart-scale';
import type { Activity } from '@/domain/activity';
import { HOUR_MS } from '@/domain/time';
import { useColors } from '@/hooks/use-colors';

import { LaneArrows, type LaneProps } from './lane-parts';

const ARROW_ROW_HEIGHT = 16;
const MIN_SCALE_KT = 20;
const SCALE_HEADROOM = 1.08;

interface WindLaneProps extends LaneProps {
  idealWind: Pick<Activity, 'windMinKt' | 'windMaxKt'> | undefined;
}

/** Bars for the mean wind, a dotted line for gusts, and arrows for the direction. */
export function WindLane({ hours, bounds, idealWind }: WindLaneProps) {
  const colors = useColors();
  const speedsKt = hours.map(({ windKt, gustKt }) => gustKt ?? windKt ?? 0);
  const maxKt = Math.max(MIN_SCALE_KT, idealWind?.windMaxKt ?? 0, ...speedsKt) * SCALE_HEADROOM;
  const plot = { ...bounds, bottom: bounds.bottom - ARROW_ROW_HEIGHT };
  const scale = createChartScale(hours, plot, 0, maxKt);
  return (
    <G testID="wind-lane">
      {idealWind && (
        <Rect
          x={scale.left}
          y={scale.getY(idealWind.windMaxKt)}
          width={scale.right - scale.left}
          height={scale.getY(idealWind.windMinKt) - scale.getY(idealWind.windMaxKt)}
          fill={colors.go}
          fillOpacity={0.1}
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
      <LaneArrows
        arrows={getAxisHours(hours).map(({ time, dirDeg }) => ({
          x: scale.getX(time + HOUR_MS / 2),
          dirDeg,
        }))}
        y={plot.bottom + ARROW_ROW_HEIGHT / 2 + 1}
      />
    </G>
  );
}

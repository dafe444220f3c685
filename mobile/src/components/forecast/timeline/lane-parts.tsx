import { Path } from 'react-native-svg';

import { roundCoordinate, type ChartBounds } from '@/components/charts/chart-scale';
import { WIND_ARROW_POINTS } from '@/components/ui/wind-arrow';
import type { ForecastHour } from '@/domain/forecast/forecast';
import { useColors } from '@/hooks/use-colors';

const ARROW_SCALE = 0.55;
const WAVE = 'q1.75 -2 3.5 0t3.5 0t3.5 0t3.5 0';
const ICON_PATHS = {
  swell: `M0 -4${WAVE}M0 0${WAVE}M0 4${WAVE}`,
  tide: `M0 6${WAVE}M4 2v-8m-2 2l2 -2l2 2M10 -6v8m-2 -2l2 2l2 -2`,
};

export interface LaneProps {
  hours: ForecastHour[];
  bounds: ChartBounds;
}

/** Names a lane in the margin of the value axis, centred on `y`. */
export function LaneIcon({ name, y }: { name: keyof typeof ICON_PATHS; y: number }) {
  const colors = useColors();
  return (
    <Path
      d={ICON_PATHS[name]}
      transform={`translate(3 ${y})`}
      fill="none"
      stroke={colors.textSecondary}
      strokeWidth={1.2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface Arrow {
  x: number;
  dirDeg: number | null;
}

function buildArrowPath({ x, dirDeg }: Arrow, y: number): string {
  if (dirDeg === null) return '';
  const angle = (dirDeg * Math.PI) / 180;
  const cos = ARROW_SCALE * Math.cos(angle);
  const sin = ARROW_SCALE * Math.sin(angle);
  const points = WIND_ARROW_POINTS.map(([dx, dy]) => [
    roundCoordinate(x + dx * cos - dy * sin),
    roundCoordinate(y + dx * sin + dy * cos),
  ]);
  return `M${points.join('L')}Z`;
}

/** A row of arrows in one path. Each points where a flow from its `dirDeg` goes. */
export function LaneArrows({ arrows, y }: { arrows: Arrow[]; y: number }) {
  const colors = useColors();
  return <Path d={arrows.map((arrow) => buildArrowPath(arrow, y)).join('')} fill={colors.text} />;
}

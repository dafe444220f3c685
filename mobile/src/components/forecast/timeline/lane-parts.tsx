import { Path } from 'react-native-svg';

import type { ChartBounds } from '@/components/charts/chart-scale';
import { WIND_ARROW_PATH } from '@/components/ui/wind-arrow';
import type { ForecastHour } from '@/domain/forecast/forecast';
import { useColors } from '@/hooks/use-colors';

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

/** Points where a flow from `dirDeg` goes. */
export function LaneArrow({ x, y, dirDeg }: { x: number; y: number; dirDeg: number | null }) {
  const colors = useColors();
  if (dirDeg === null) return null;
  return (
    <Path
      d={WIND_ARROW_PATH}
      fill={colors.text}
      transform={`translate(${x} ${y}) rotate(${dirDeg}) scale(0.55)`}
    />
  );
}

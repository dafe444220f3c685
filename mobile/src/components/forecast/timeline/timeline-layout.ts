import type { ChartBounds } from '@/components/charts/chart-scale';

const LANE_GAP = 3;
const AXIS_HEIGHT = 16;

/** Each lane's height, from top to bottom. */
const WIND_FIRST_HEIGHTS = { verdict: 8, wind: 100, swell: 30, tide: 52 };
const SWELL_FIRST_HEIGHTS = { verdict: 8, swell: 72, wind: 58, tide: 52 };

type LaneName = keyof typeof WIND_FIRST_HEIGHTS;

interface TimelineLayout {
  /** A hidden lane has no entry. */
  lanes: Partial<Record<LaneName, ChartBounds>>;
  /** All the lanes together. */
  plot: ChartBounds;
  /** The height with the time axis. */
  height: number;
}

/** Stacks the visible lanes. The leading measure comes first and is the tallest. */
export function layOutLanes(
  edges: Pick<ChartBounds, 'left' | 'right'>,
  isVisible: Record<LaneName, boolean>,
  isSwellFirst: boolean,
): TimelineLayout {
  const heights = isSwellFirst && isVisible.swell ? SWELL_FIRST_HEIGHTS : WIND_FIRST_HEIGHTS;
  const lanes: TimelineLayout['lanes'] = {};
  let top = 0;
  for (const name of Object.keys(heights) as LaneName[]) {
    if (!isVisible[name]) continue;
    lanes[name] = { ...edges, top, bottom: top + heights[name] };
    top += heights[name] + LANE_GAP;
  }
  const bottom = top - LANE_GAP;
  return { lanes, plot: { ...edges, top: 0, bottom }, height: bottom + AXIS_HEIGHT };
}

import type { ChartBounds } from '@/components/charts/chart-scale';

const LANE_GAP = 3;
const AXIS_HEIGHT = 16;
const SKY_HEIGHT = 14;
const STACKED_SKY_HEIGHT = 28;
const SKY_GAP = 6;

/** Each lane's height, from top to bottom. */
const WIND_FIRST_HEIGHTS = { verdict: 8, wind: 100, swell: 30, tide: 52 };
const SWELL_FIRST_HEIGHTS = { verdict: 8, swell: 72, wind: 58, tide: 52 };

type LaneName = keyof typeof WIND_FIRST_HEIGHTS;

interface TimelineLayout {
  sky: ChartBounds;
  /** A hidden lane has no entry. */
  lanes: Partial<Record<LaneName, ChartBounds>>;
  /** All of `lanes` together. */
  plot: ChartBounds;
  /** The height with the time axis. */
  height: number;
}

/** Stacks the visible lanes under the sky. The leading measure comes first and is the tallest. */
export function layOutLanes(
  edges: Pick<ChartBounds, 'left' | 'right'>,
  isVisible: Record<LaneName, boolean>,
  { isSwellFirst, isSkyStacked }: { isSwellFirst: boolean; isSkyStacked: boolean },
): TimelineLayout {
  const heights = isSwellFirst && isVisible.swell ? SWELL_FIRST_HEIGHTS : WIND_FIRST_HEIGHTS;
  const lanes: TimelineLayout['lanes'] = {};
  const sky = { ...edges, top: 0, bottom: isSkyStacked ? STACKED_SKY_HEIGHT : SKY_HEIGHT };
  const plotTop = sky.bottom + SKY_GAP;
  let top = plotTop;
  for (const name of Object.keys(heights) as LaneName[]) {
    if (!isVisible[name]) continue;
    lanes[name] = { ...edges, top, bottom: top + heights[name] };
    top += heights[name] + LANE_GAP;
  }
  const bottom = top - LANE_GAP;
  return { sky, lanes, plot: { ...edges, top: plotTop, bottom }, height: bottom + AXIS_HEIGHT };
}

import { View } from 'react-native';
import Svg, { Circle, G, Polyline, Rect } from 'react-native-svg';

import { CoastDrawing } from '@/components/shore/coast-drawing';
import type { TrackProjection } from '@/domain/sessions/track-projection';
import type { Coast } from '@/domain/shore/coast';
import { useCoast } from '@/hooks/forecast/use-coast';
import { useColors } from '@/hooks/use-colors';

/** The share of the picture's width or height that the track fills. */
const FILL_RATIO = 0.8;
/** A closer view would magnify the shoreline's error. */
const MIN_METRES_PER_POINT = 1.5;
/** A wider view would decode too many shoreline tiles. */
const MAX_COAST_RADIUS_M = 120_000;
/** A shore's edge can cross the view between two vertices outside it. */
const SHORE_MARGIN_M = 3000;

interface TrackDrawingProps {
  projection: TrackProjection;
  width: number;
  height: number;
  /** Selects the background where no shore is near, as on a lake that the shoreline lacks. */
  isOnWater: boolean;
}

function hasShoreWithin(coast: Coast, radiusM: number): boolean {
  return coast.some(({ vertices }) =>
    vertices.some(({ x, y, isShore }) => isShore && Math.hypot(x, y) < radiusM),
  );
}

/** A track on the real coast, north up, with a ring at its start and a dot at its end. */
export function TrackDrawing({ projection, width, height, isOnWater }: TrackDrawingProps) {
  const colors = useColors();
  const { center, widthM, heightM } = projection;
  const fittedMetresPerPoint = Math.max(widthM / width, heightM / height) / FILL_RATIO;
  const metresPerPoint = Math.max(MIN_METRES_PER_POINT, fittedMetresPerPoint);
  const radiusM = (Math.max(width, height) / 2) * metresPerPoint;
  const isTooWide = radiusM > MAX_COAST_RADIUS_M;
  const coast = useCoast(center, isTooWide ? 0 : radiusM);
  const points = projection.points.map(({ x, y }) => ({
    x: width / 2 + x / metresPerPoint,
    y: height / 2 - y / metresPerPoint,
  }));
  const start = points[0]!;
  const end = points.at(-1)!;

  const track = (
    <G stroke={colors.brand} strokeWidth={1.5} strokeLinejoin="round">
      <Polyline
        testID="session-track"
        points={points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
        fill="none"
      />
      <Circle cx={end.x} cy={end.y} r={4.5} fill={colors.brand} stroke={colors.card} />
      <Circle cx={start.x} cy={start.y} r={3.5} fill={colors.card} strokeWidth={2} />
    </G>
  );
  if (!isTooWide && coast && hasShoreWithin(coast, radiusM + SHORE_MARGIN_M)) {
    return (
      <CoastDrawing position={center} {...{ width, height, metresPerPoint }}>
        {track}
      </CoastDrawing>
    );
  }
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Rect width={width} height={height} fill={isOnWater ? colors.sea : colors.land} />
        {track}
      </Svg>
    </View>
  );
}

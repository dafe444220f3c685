import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { ON_HERO_COLOR } from '@/constants/theme';
import { getWindColor } from '@/lib/wind-color';

const RING_RADIUS = 33;
const RING_WIDTH = 22;
const BAND_LENGTH = (2 * Math.PI * RING_RADIUS) / 8;
const BAND_COLOR = getWindColor(32);
const STRAP_BEARINGS_DEG = [0, 90, 180, 270];

/** A life ring, for the hero gradient. */
export function LifeRing({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-60 -60 120 120">
        <G transform="rotate(12)" fill="none" stroke={ON_HERO_COLOR}>
          <Circle r={59} strokeWidth={0.8} opacity={0.2} />
          <Rect
            x={-43}
            y={-43}
            width={86}
            height={86}
            rx={26}
            strokeWidth={2}
            strokeDasharray="4 1"
          />
          <Circle r={RING_RADIUS} strokeWidth={RING_WIDTH} />
          <Circle
            r={RING_RADIUS}
            stroke={BAND_COLOR}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[BAND_LENGTH, BAND_LENGTH]}
            strokeDashoffset={BAND_LENGTH / 2}
          />
          <Circle r={RING_RADIUS + 4} strokeWidth={3} opacity={0.3} />
          {STRAP_BEARINGS_DEG.map((bearingDeg) => (
            <Rect
              key={bearingDeg}
              x={-3}
              y={-46}
              width={6}
              height={25}
              rx={2}
              stroke="none"
              fill={ON_HERO_COLOR}
              transform={`rotate(${bearingDeg})`}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}

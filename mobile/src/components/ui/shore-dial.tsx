import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { getPolarPoint } from '@/lib/polar';

import { WIND_ARROW_PATH } from './wind-arrow';

/** The dial's radius in its 120-unit view box, whose origin is the centre. */
export const DIAL_RADIUS = 47;

const TICKS_PATH = Array.from({ length: 24 }, (_, index) => {
  const outerPoint = getPolarPoint(index * 15, DIAL_RADIUS);
  const innerPoint = getPolarPoint(index * 15, DIAL_RADIUS - (index % 6 === 0 ? 7 : 4));
  return `M${outerPoint.x} ${outerPoint.y}L${innerPoint.x} ${innerPoint.y}`;
}).join('');
const UPPER_HALF_PATH = `M${-DIAL_RADIUS} 0A${DIAL_RADIUS} ${DIAL_RADIUS} 0 0 1 ${DIAL_RADIUS} 0Z`;

interface ShoreDialProps {
  size: number;
  /** Bearing from the beach to the water. Null draws a plain compass. */
  orientationDeg: number | null;
  /** The bearing that the wind comes from. */
  windDirDeg?: number | null;
  /** SVG elements drawn on top. */
  children?: ReactNode;
}

/** A compass split into sea and land, north up. */
export function ShoreDial({ size, orientationDeg, windDirDeg = null, children }: ShoreDialProps) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-60 -60 120 120">
      <Circle r={DIAL_RADIUS} fill={orientationDeg === null ? colors.muted : colors.land} />
      {orientationDeg !== null && (
        <Path d={UPPER_HALF_PATH} fill={colors.sea} transform={`rotate(${orientationDeg})`} />
      )}
      <Path d={TICKS_PATH} stroke={colors.fieldBorder} strokeWidth={1} opacity={0.7} />
      <Text
        y={-DIAL_RADIUS - 3}
        textAnchor="middle"
        fontFamily={FONTS.medium}
        fontSize={11}
        fill={colors.textSecondary}
      >
        N
      </Text>
      {windDirDeg !== null && (
        <G transform={`rotate(${windDirDeg}) scale(2.9)`}>
          <Path
            d={WIND_ARROW_PATH}
            fill={colors.text}
            stroke={colors.card}
            strokeWidth={0.7}
            strokeLinejoin="round"
          />
        </G>
      )}
      {children}
    </Svg>
  );
}

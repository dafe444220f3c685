import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { Colors } from '@/constants/theme';
import type { Position } from '@/domain/spot';
import { useCoast } from '@/hooks/forecast/use-coast';
import { useColors } from '@/hooks/use-colors';

import { buildCoastPaths, type CoastView } from './coast-paths';

const SHALLOWS_WIDTH = 10;

export type CoastPalette = Pick<Colors, 'sea' | 'shallows' | 'land' | 'shoreline'>;

interface CoastDrawingProps extends Omit<CoastView, 'anchor'> {
  position: Position;
  /** Where `position` is drawn, in points from the top left corner. Defaults to the centre. */
  anchor?: CoastView['anchor'];
  /** Defaults to the theme's colours. */
  palette?: CoastPalette;
  /** SVG elements to draw above the coast, in points from the top left corner. */
  children?: ReactNode;
}

/** The real coast around `position`, north up. It is plain ground until the coast has loaded. */
export function CoastDrawing({
  position,
  width,
  height,
  metresPerPoint,
  anchor,
  palette,
  children,
}: CoastDrawingProps) {
  const themeColors = useColors();
  const colors = palette ?? themeColors;
  const x = anchor?.x ?? width / 2;
  const y = anchor?.y ?? height / 2;
  const coast = useCoast(position, Math.max(x, width - x, y, height - y) * metresPerPoint);
  const paths =
    coast && buildCoastPaths(coast, { width, height, metresPerPoint, anchor: { x, y } });

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Rect width={width} height={height} fill={paths ? colors.sea : colors.land} />
        {paths && (
          <G fill="none" strokeLinejoin="round" strokeLinecap="round">
            <Path d={paths.shore} stroke={colors.shallows} strokeWidth={SHALLOWS_WIDTH} />
            <Path testID="coast-land" d={paths.land} fill={colors.land} fillRule="evenodd" />
            <Path d={paths.shore} stroke={colors.shoreline} />
          </G>
        )}
        {children}
      </Svg>
    </View>
  );
}

import { StyleSheet, View } from 'react-native';

import { ON_WIND_COLOR, RADIUS, SPACING, SWELL_COLOR, type TextVariant } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { getWindColor } from '@/lib/wind-color';

import { AppText } from './app-text';

export type TileSize = 'small' | 'large' | 'hero';
export type TileSide = 'left' | 'right';

export const VALUE_VARIANTS: Record<TileSize, TextVariant> = {
  small: 'value',
  large: 'valueLarge',
  hero: 'valueHero',
};

const SWELL_TILE_COLORS = { backgroundColor: SWELL_COLOR, color: ON_WIND_COLOR };

interface ValueTileProps {
  value: string;
  unit?: string;
  /** Colours the tile from the wind scale. Without it the tile is grey. */
  windKt?: number | null;
  /** Colours the tile as a swell height or period. */
  isSwell?: boolean;
  size?: TileSize;
  /** The tile's position in a pair, whose outer corners are square. */
  side?: TileSide;
}

export function useTileColors(
  windKt: number | null,
  isSwell?: boolean,
): { backgroundColor: string; color: string } {
  const colors = useColors();
  if (isSwell) return SWELL_TILE_COLORS;
  if (windKt === null) return { backgroundColor: colors.muted, color: colors.text };
  return { backgroundColor: getWindColor(windKt), color: ON_WIND_COLOR };
}

/** A number on a tile that is skewed to the angle of the italic font. */
export function ValueTile({
  value,
  unit,
  windKt = null,
  isSwell,
  size = 'large',
  side,
}: ValueTileProps) {
  const { backgroundColor, ...textStyle } = useTileColors(windKt, isSwell);
  return (
    <View
      style={[tileStyles.tile, tileStyles[size], side && tileStyles[side], { backgroundColor }]}
    >
      <AppText
        variant={VALUE_VARIANTS[size]}
        numberOfLines={1}
        isDense
        style={[tileStyles.content, textStyle]}
      >
        {value}
        {unit && (
          <AppText variant="unit" isDense style={[textStyle, tileStyles.unit]}>
            {` ${unit}`}
          </AppText>
        )}
      </AppText>
    </View>
  );
}

export const tileStyles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', transform: [{ skewX: '-8deg' }] },
  content: { paddingHorizontal: SPACING.xxs, transform: [{ skewX: '8deg' }] },
  // A nested span inherits the number's line height, which a smaller one would replace on Android.
  unit: { lineHeight: undefined },
  small: { minWidth: 34, minHeight: 26, paddingHorizontal: SPACING.xxs, borderRadius: 5 },
  large: { minWidth: 52, minHeight: 40, paddingHorizontal: SPACING.sm, borderRadius: RADIUS.md },
  hero: { minWidth: 68, minHeight: 58, paddingHorizontal: 10, borderRadius: RADIUS.lg },
  pair: { flexDirection: 'row', gap: 3 },
  left: { borderTopLeftRadius: 0, borderBottomRightRadius: 0 },
  right: { borderTopRightRadius: 0, borderBottomLeftRadius: 0 },
});

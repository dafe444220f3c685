import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HERO_COAST_COLORS, HERO_GRADIENT } from '@/constants/theme';
import type { Sport } from '@/domain/activity';
import type { ForecastHour } from '@/domain/forecast/forecast';
import type { Position } from '@/domain/spot';
import { useColors } from '@/hooks/use-colors';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { createVisibleLayoutHandler } from '@/lib/layout-handler';

import { CoastDrawing } from './coast-drawing';
import { CoastPin } from './coast-pin';
import { FlowLayer } from './flow-layer';
import { buildArrowsPath, buildCrestsPath } from './flow-paths';

const METRES_PER_POINT = 45;
/** The spot's distance from the right edge, as a share of the width. Text goes on its left. */
const ANCHOR_INSET = 0.18;

interface ShorePictureProps {
  position: Position;
  /** Supplies the wind or the swell. Without it, only the coast is drawn. */
  hour: Partial<ForecastHour> | undefined;
  /** Surf draws swell lines. Any other sport draws wind arrows. */
  sport: Sport | undefined;
  /** Draws in the blues of `HeroCard`, and fades out on the left. */
  isOnHero?: boolean;
}

/** A decorative background that fills its parent: the coast, crossed by the wind or the swell. */
export function ShorePicture({ position, hour, sport, isOnHero }: ShorePictureProps) {
  const themeColors = useColors();
  const palette = isOnHero ? HERO_COAST_COLORS : themeColors;
  // On a narrow hero card, the text covers the whole picture.
  const isUnderText = useIsNarrow() && isOnHero;
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const { windKt = null, dirDeg = null, surfHeightM, surfPeriodS, surfDirDeg = null } = hour ?? {};
  const hasCrests = sport === 'surf' && Boolean(surfHeightM) && surfDirDeg !== null;
  const anchor = size && { x: size.width * (1 - ANCHOR_INSET), y: size.height / 2 };

  return (
    <View
      aria-hidden
      testID="shore-picture"
      style={[StyleSheet.absoluteFill, styles.picture, { backgroundColor: palette.sea }]}
      onLayout={createVisibleLayoutHandler(({ width, height }) => setSize({ width, height }))}
    >
      {size && hasCrests && (
        <FlowLayer
          {...size}
          testID="swell-lines"
          dirDeg={surfDirDeg}
          buildPath={(side) => buildCrestsPath(side, surfPeriodS ?? 0)}
          color={palette.swellLine}
        />
      )}
      {size && anchor && (
        <CoastDrawing
          {...size}
          position={position}
          anchor={anchor}
          metresPerPoint={METRES_PER_POINT}
          // The swell lines show through the sea, and the land hides them.
          palette={{ ...palette, sea: 'transparent' }}
        >
          {!isUnderText && <CoastPin {...anchor} />}
        </CoastDrawing>
      )}
      {size && !hasCrests && windKt !== null && dirDeg !== null && (
        <FlowLayer
          {...size}
          testID="wind-arrows"
          dirDeg={dirDeg}
          buildPath={(side) => buildArrowsPath(side, windKt)}
          color={palette.windArrow}
        />
      )}
      {isOnHero && (
        <LinearGradient
          colors={[HERO_GRADIENT[0], `${HERO_GRADIENT[0]}${isUnderText ? '99' : '00'}`]}
          start={{ x: 0.4, y: 0 }}
          end={{ x: 0.9, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden', pointerEvents: 'none' },
});

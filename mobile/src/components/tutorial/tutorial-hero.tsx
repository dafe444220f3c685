import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { HERO_GRADIENT, ON_HERO_COLOR, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const PICTURE_WIDTH = 310;
const WAVES_HEIGHT_RATIO = 0.2;

const BREEZE_PATH = 'M18 44q60-16 120-2M236 24q64-16 130-2M40 290q46-14 92-2M272 304q50-16 100-3';
/** Each wave starts and ends at the same height and slope, so it is continuous across cards. */
const BACK_WAVE_PATH = 'M0 14Q49 -6 97.5 14T195 14T292.5 14T390 14V76H0Z';
const MIDDLE_WAVE_PATH = 'M0 34Q49 52 97.5 34T195 34T292.5 34T390 34V76H0Z';
const FRONT_WAVE_PATH = 'M0 62Q97.5 40 195 62T390 62V80H0Z';

interface TutorialHeroProps {
  width: number;
  height: number;
  /** A decorative picture. It is scaled down to fit above the waves. */
  children: ReactNode;
}

export function TutorialHero({ width, height, children }: TutorialHeroProps) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [pictureHeight, setPictureHeight] = useState(1);
  // The picture's text follows the system size, so its layout grows by the same factor.
  const pictureWidth = PICTURE_WIDTH * Math.max(fontScale, 1);
  const wavesHeight = height * WAVES_HEIGHT_RATIO;
  const scale = Math.min(
    1,
    (width - 2 * SPACING.xl) / pictureWidth,
    (height - wavesHeight - SPACING.lg) / pictureHeight,
  );

  return (
    <View aria-hidden style={{ height }}>
      <LinearGradient colors={HERO_GRADIENT} style={[StyleSheet.absoluteFill, styles.gradient]}>
        <Svg width="100%" height="100%" viewBox="0 0 390 400" preserveAspectRatio="none">
          <Path
            d={BREEZE_PATH}
            fill="none"
            stroke={ON_HERO_COLOR}
            strokeWidth={3}
            strokeLinecap="round"
            opacity={0.2}
          />
        </Svg>
      </LinearGradient>
      <View style={styles.pictureArea}>
        <View
          onLayout={(event) => setPictureHeight(event.nativeEvent.layout.height)}
          style={[styles.picture, { width: pictureWidth, transform: [{ scale }] }]}
        >
          {children}
        </View>
      </View>
      <View>
        <Svg width="100%" height={wavesHeight} viewBox="0 0 390 80" preserveAspectRatio="none">
          <Path d={BACK_WAVE_PATH} fill={ON_HERO_COLOR} opacity={0.2} />
          <Path d={MIDDLE_WAVE_PATH} fill={ON_HERO_COLOR} opacity={0.25} />
          <Path d={FRONT_WAVE_PATH} fill={colors.card} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Ends above the bottom edge, where rounding would show a line under the front wave.
  gradient: { bottom: SPACING.xxs },
  pictureArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  picture: { position: 'absolute' },
});

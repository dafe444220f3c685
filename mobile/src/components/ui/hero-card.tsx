import { LinearGradient } from 'expo-linear-gradient';
import type { ComponentProps } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { HERO_GRADIENT, ON_HERO_COLOR, RADIUS, SPACING } from '@/constants/theme';

import { AppText } from './app-text';

/** The blue gradient card with waves. Its text is `HeroText`. */
export function HeroCard({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  return (
    <View style={[styles.card, style]}>
      <LinearGradient
        colors={HERO_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[StyleSheet.absoluteFill, styles.gradient]}
      >
        <Svg aria-hidden width="100%" height={44} viewBox="0 0 360 44" preserveAspectRatio="none">
          <Path d="M0 14Q45 0 100 10T220 10T360 6V44H0Z" fill={ON_HERO_COLOR} opacity={0.04} />
          <Path d="M0 24Q70 38 140 24T270 24T360 20V44H0Z" fill={ON_HERO_COLOR} opacity={0.04} />
        </Svg>
      </LinearGradient>
      {children}
    </View>
  );
}

export function HeroText({ style, ...textProps }: Omit<ComponentProps<typeof AppText>, 'color'>) {
  return <AppText style={[styles.text, style]} {...textProps} />;
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    overflow: 'hidden',
    backgroundColor: HERO_GRADIENT[0],
  },
  gradient: { justifyContent: 'flex-end' },
  text: { color: ON_HERO_COLOR },
});

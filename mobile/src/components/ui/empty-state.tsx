import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';

const PICTURE_SIZE = 168;
/** Below this window height, the picture and the title are smaller, so that the action stays visible. */
const SHORT_WINDOW_HEIGHT = 700;
const SHORT_WINDOW_SCALE = 0.6;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'isBusy' | 'onPress'>;
  /** Drawn under `action`, such as secondary actions. Buttons share one width. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to list, or whose data failed to load. */
export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  const colors = useColors();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <ScrollView contentContainerStyle={styles.container}>
      <View
        aria-hidden
        style={[
          styles.picture,
          isShortWindow && styles.smallPicture,
          { backgroundColor: colors.brandTint },
        ]}
      >
        <Svg width={PICTURE_SIZE} height={PICTURE_SIZE} style={StyleSheet.absoluteFill}>
          <Path d="M0 108Q35 100 75 108T168 100V168H0Z" fill={colors.brand} opacity={0.25} />
          <Path d="M0 124Q45 108 95 121T168 122V168H0Z" fill={colors.brand} opacity={0.25} />
          <Path d="M0 130Q50 148 100 140T168 132V168H0Z" fill={colors.brand} opacity={0.3} />
        </Svg>
        <Icon name={icon} size={68} color="brand" />
      </View>
      <AppText variant={isShortWindow ? 'title' : 'headline'} role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingBottom: 3 * SPACING.xxl,
  },
  picture: {
    alignItems: 'center',
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    paddingTop: 34,
    marginBottom: SPACING.sm,
    borderRadius: PICTURE_SIZE / 2,
    overflow: 'hidden',
  },
  smallPicture: {
    marginTop: PICTURE_SIZE * (SHORT_WINDOW_SCALE - 1),
    transform: [{ scale: SHORT_WINDOW_SCALE }],
    transformOrigin: 'bottom',
  },
  message: { maxWidth: 320 },
  actions: { gap: SPACING.sm, minWidth: 200, maxWidth: '100%', marginTop: SPACING.md },
});

import { useLocalSearchParams, useNavigation, type NativeStackNavigationProp } from 'expo-router';
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const HIGHLIGHT_DURATION_MS = 2500;

/** `FormScreen` provides the function that scrolls a descendant view to the top. */
export const FormScrollContext = createContext<((view: View) => void) | null>(null);

interface FormSectionProps {
  /** The value of the route's `section` parameter that targets this section. */
  name: string;
  /** True if `children` is one card, whose border the highlight then covers. */
  isCard?: boolean;
  children: ReactNode;
}

/** A part of a `FormScreen` that a link scrolls to and highlights with `?section=<name>`. */
export function FormSection({ name, isCard, children }: FormSectionProps) {
  const { section } = useLocalSearchParams<{ section?: string }>();
  return (
    <View>
      {section === name && <SectionHighlight name={name} isCard={isCard} />}
      {children}
    </View>
  );
}

function SectionHighlight({ name, isCard }: Omit<FormSectionProps, 'children'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation<NativeStackNavigationProp<Record<string, undefined>>>();
  const scrollToView = use(FormScrollContext);
  const anchorRef = useRef<View>(null);
  const hasScrolledRef = useRef(false);
  const [isVisible, setIsVisible] = useState(true);
  // With reduced motion, Reanimated applies the final opacity without a transition.
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isVisible ? 1 : 0) }));

  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(false), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  useEffect(() => {
    // A screen transition resets the screen reader's focus, so it is set after the first one.
    const unsubscribe = navigation.addListener('transitionEnd', () => {
      unsubscribe();
      if (anchorRef.current) AccessibilityInfo.sendAccessibilityEvent(anchorRef.current, 'focus');
    });
    return unsubscribe;
  }, [navigation]);

  function scrollToAnchor(): void {
    if (hasScrolledRef.current || !anchorRef.current) return;
    hasScrolledRef.current = true;
    scrollToView?.(anchorRef.current);
  }

  return (
    <>
      <View
        ref={anchorRef}
        accessible
        role="heading"
        aria-label={t('controls.linkedSetting')}
        onLayout={scrollToAnchor}
        style={styles.anchor}
      />
      <Animated.View
        testID={`highlight-${name}`}
        style={[
          styles.outline,
          isCard ? styles.cardInsets : styles.rowInsets,
          { borderColor: colors.brand },
          fadeStyle,
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, left: 0, right: 0, height: SPACING.xs },
  cardInsets: { top: 0, bottom: 0, left: 0, right: 0 },
  rowInsets: { top: -SPACING.xxs, bottom: -SPACING.xxs, left: -SPACING.sm, right: -SPACING.sm },
  outline: {
    position: 'absolute',
    zIndex: 1,
    borderWidth: 2,
    borderRadius: RADIUS.lg,
    pointerEvents: 'none',
  },
});

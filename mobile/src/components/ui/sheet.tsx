import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';

const DISMISS_DISTANCE = 80;
const ENTRY_OFFSET = 240;
/** Above this font scale, a fixed footer would leave too little height for the content. */
const MAX_FIXED_FOOTER_FONT_SCALE = 1.3;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Drawn beside the title. */
  accessory?: ReactNode;
  /** Actions that stay in view below the scrolling content. With large text they scroll too. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. iOS shows one modal at a time: never nest two. */
export function Sheet({ title, subtitle, accessory, footer, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const hasFixedFooter = Boolean(footer) && fontScale <= MAX_FIXED_FOOTER_FONT_SCALE;
  // A link can open another screen at any time, which the modal must not cover.
  const isFocused = useIsFocused();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0));
    });

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={() => offsetY.set(withTiming(0, { duration: 200 }))}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.backdrop }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.root}>
          <Pressable
            role="button"
            aria-label={t('actions.close')}
            onPress={onClose}
            onAccessibilityEscape={onClose}
            style={[styles.backdrop, { minHeight: insets.top + 2 * SPACING.xl }]}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.panel, { backgroundColor: colors.card }, panelStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={[styles.handle, { backgroundColor: colors.fieldBorder }]} />
                <View style={styles.header}>
                  <AppText variant="title" role="heading" style={styles.title}>
                    {title}
                  </AppText>
                  {accessory}
                  {subtitle && (
                    <AppText variant="caption" color="textSecondary" style={styles.subtitle}>
                      {subtitle}
                    </AppText>
                  )}
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: hasFixedFooter ? SPACING.md : insets.bottom + SPACING.lg },
              ]}
            >
              {children}
              {!hasFixedFooter && footer}
            </ScrollView>
            {hasFixedFooter && (
              <View
                style={[
                  styles.content,
                  styles.footer,
                  { borderColor: colors.border, paddingBottom: insets.bottom + SPACING.md },
                ]}
              >
                {footer}
              </View>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  backdrop: { flexGrow: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    opacity: 0.6,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: { flexShrink: 1 },
  subtitle: { width: '100%', marginTop: -SPACING.xs },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1 },
});

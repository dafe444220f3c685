import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { goBack } from '@/lib/navigation';

import { AppText } from './app-text';
import { IconButton, TextButton } from './button';
import { StorageNotices } from './storage-notices';

export interface ScreenProps {
  /** A string is drawn as the standard title. */
  title: ReactNode;
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  /** True if each side holds at most one icon, which leaves more width for a long title. */
  hasNarrowSides?: boolean;
  children: ReactNode;
}

/** The page background under the white header. */
export function Screen({ title, headerLeft, headerRight, hasNarrowSides, children }: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sideStyle = [styles.side, hasNarrowSides && styles.narrowSide];
  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <View
        style={[
          styles.header,
          { paddingTop: insets.top, backgroundColor: colors.card, borderColor: colors.border },
        ]}
      >
        <View style={[sideStyle, !headerLeft && styles.emptySide]}>{headerLeft}</View>
        <View style={styles.title}>
          {typeof title === 'string' ? <HeaderTitle title={title} /> : title}
        </View>
        <View style={[sideStyle, styles.rightSide, !headerRight && styles.emptySide]}>
          {headerRight}
        </View>
      </View>
      <StorageNotices />
      {children}
    </View>
  );
}

export function HeaderTitle({ title }: { title: string }) {
  return (
    <AppText
      variant="title"
      role="heading"
      numberOfLines={2}
      isCentered
      isDense
      style={styles.titleText}
    >
      {title}
    </AppText>
  );
}

export function BackButton() {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="chevron-back-circle-outline"
      size={28}
      label={t('actions.back')}
      onPress={goBack}
    />
  );
}

export function CancelButton() {
  const { t } = useTranslation();
  return (
    <TextButton label={t('actions.cancel')} onPress={goBack} style={screenStyles.headerAction} />
  );
}

/** A scrolling column of cards, for screens above the tab bar. */
export function ScreenScroll({ contentContainerStyle, ...scrollProps }: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenStyles.content, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

export const screenStyles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
  /** For a text button in the header. */
  headerAction: { paddingHorizontal: SPACING.sm },
});

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { flexDirection: 'row', paddingHorizontal: SPACING.xs, borderBottomWidth: 1 },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 2 * MIN_TARGET_SIZE,
    minHeight: 48,
  },
  narrowSide: { minWidth: MIN_TARGET_SIZE },
  // A title is centred while it fits, and then extends into an empty side.
  emptySide: { minWidth: SPACING.sm },
  rightSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, justifyContent: 'center' },
  titleText: { flexShrink: 1, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xxs },
});

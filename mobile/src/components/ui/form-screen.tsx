import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { goBack } from '@/lib/navigation';

import { TextButton } from './button';
import { Screen, screenStyles } from './screen';

interface FormScreenProps {
  title: string;
  /** The submit button and its messages. It stays above the keyboard. */
  footer: ReactNode;
  /** Drawn edge to edge above the fields, such as a map. */
  top?: ReactNode;
  children: ReactNode;
}

/** A full-screen form with Cancel. Pair it with `useDiscardGuard`. */
export function FormScreen({ title, footer, top, children }: FormScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen
      title={title}
      headerLeft={
        <TextButton
          label={t('actions.cancel')}
          onPress={goBack}
          style={screenStyles.headerAction}
        />
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
      >
        {top}
        <View style={screenStyles.content}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

/** The white bar that holds a screen's main action, above the bottom safe area inset. */
export function ScreenFooter(viewProps: Pick<ViewProps, 'children' | 'onLayout'>) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        {
          paddingBottom: insets.bottom + SPACING.md,
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});

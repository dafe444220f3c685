import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { FormScrollContext } from './form-section';
import { BackButton, CancelButton, Screen, screenStyles } from './screen';

interface FormScreenProps {
  title: string;
  /** The submit button and its messages. It stays above the keyboard. */
  footer: ReactNode;
  /** Drawn edge to edge above the fields, such as a map. */
  top?: ReactNode;
  /** Replaces Cancel, for a form's second page. */
  hasBackButton?: boolean;
  children: ReactNode;
}

/** A full-screen form with Cancel. Pair it with `useDiscardGuard`. */
export function FormScreen({ title, footer, top, hasBackButton, children }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  // Not animated: it runs during the screen's opening transition.
  function scrollToView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - SPACING.xl), animated: false }),
    );
  }

  return (
    <Screen
      title={title}
      headerLeft={hasBackButton ? <BackButton /> : <CancelButton />}
      hasNarrowSides={hasBackButton}
    >
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
      >
        <FormScrollContext value={scrollToView}>
          <View ref={contentRef} collapsable={false}>
            {top}
            <View style={screenStyles.content}>{children}</View>
          </View>
        </FormScrollContext>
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

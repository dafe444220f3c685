import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { usePendingConfirmation } from '@/stores/confirmation';

import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';

/** Shows the request of `requestConfirmation`. The root layout mounts it once. */
export function ConfirmationDialog() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const confirmation = usePendingConfirmation();
  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel, isDestructive, respond } = confirmation;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => respond(false)}
    >
      <ScrollView
        style={{ backgroundColor: colors.backdrop }}
        contentContainerStyle={[
          styles.backdrop,
          { paddingTop: insets.top + SPACING.xl, paddingBottom: insets.bottom + SPACING.xl },
        ]}
      >
        <Card onAccessibilityEscape={() => respond(false)} style={styles.dialog}>
          <AppText variant="title" role="heading" isCentered>
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered style={styles.message}>
            {message}
          </AppText>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => respond(true)}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={() => respond(false)}
          />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
  },
  dialog: { width: '100%', maxWidth: 360, padding: SPACING.xl, borderRadius: RADIUS.xl },
  message: { marginBottom: SPACING.sm },
});

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/lib/navigation';
import { requestConfirmation } from '@/stores/confirmation';

/**
 * Asks before a form with `hasChanges` is left by Cancel, a swipe or Android Back.
 * `onBack`, given on a form's second page, handles those gestures instead.
 * Returns the function that leaves without asking, for after a save or a delete.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  onBack?: () => void,
): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges || onBack !== undefined, async ({ data }) => {
    if (onBack && !isSavedRef.current) return onBack();
    const canLeave =
      isSavedRef.current ||
      (await requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return (navigate = goBack) => {
    isSavedRef.current = true;
    navigate();
  };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { updateSettings } from '@/stores/settings';

import { Tutorial } from './tutorial';

/** Accepting the disclaimer satisfies the root stack's guard, which then navigates to Spots. */
export function FirstRunScreen() {
  const { t } = useTranslation();
  const [isAccepted, setIsAccepted] = useState(false);
  return (
    <Tutorial
      lastCardFooter={
        <>
          <Touchable
            role="checkbox"
            label={t('tutorial.accept')}
            aria-checked={isAccepted}
            onPress={() => setIsAccepted(!isAccepted)}
            style={styles.checkbox}
          >
            <Icon name={isAccepted ? 'checkbox' : 'square-outline'} size={28} color="brand" />
            <AppText variant="action" style={styles.label}>
              {t('tutorial.accept')}
            </AppText>
          </Touchable>
          <Button
            label={t('tutorial.start')}
            disabled={!isAccepted}
            onPress={() => updateSettings({ tutorialDone: true, disclaimerAccepted: true })}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});

import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/form-screen';
import { Screen } from '@/components/ui/screen';

interface FullScreenMapProps {
  /** Drawn above the Done button. */
  notice: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Shows the map in `children` over the form, while it is mounted. */
export function FullScreenMap({ notice, onClose, children }: FullScreenMapProps) {
  const { t } = useTranslation();
  const title = t('position.fullScreenTitle');
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Screen title={title}>
          {children}
          <ScreenFooter>
            {notice}
            <Button label={t('position.done')} onPress={onClose} />
          </ScreenFooter>
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}

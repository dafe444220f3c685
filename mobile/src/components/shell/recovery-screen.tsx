import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/empty-state';
import { BackButton, Screen } from '@/components/ui/screen';
import { COLOR_SCHEMES } from '@/constants/theme';
import { ColorsContext } from '@/hooks/use-colors';
import { useLanguage } from '@/hooks/use-language';
import { i18n } from '@/lib/i18n';
import { useServices } from '@/services/services';

/** Replaces one screen that failed to render. The tab bar and the other screens keep working. */
export function RecoveryScreen(props: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t('recovery.header')} headerLeft={<BackButton />}>
      <RecoveryMessage {...props} />
    </Screen>
  );
}

/** Replaces the whole app after an error in a provider or a navigator, so it uses neither. */
export function AppRecoveryScreen(props: ErrorBoundaryProps) {
  const colors = useColorScheme() === 'dark' ? COLOR_SCHEMES.dark : COLOR_SCHEMES.light;

  useEffect(() => {
    void hideAsync();
  }, []);

  return (
    <ColorsContext value={colors}>
      <StatusBar style="auto" />
      <SafeAreaView style={[styles.screen, { backgroundColor: colors.page }]}>
        <RecoveryMessage {...props} />
      </SafeAreaView>
    </ColorsContext>
  );
}

function RecoveryMessage({ error, retry }: ErrorBoundaryProps) {
  const { logger } = useServices();
  useEffect(() => logger.logError('Render', error), [error, logger]);
  // LocaleProvider may have failed before it set the language of `i18n`.
  const t = i18n.getFixedT(useLanguage());
  return (
    <EmptyState
      icon="help-buoy"
      title={t('recovery.title')}
      message={t('recovery.message')}
      action={{ label: t('actions.retry'), onPress: () => void retry() }}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';
import { BackButton, Screen } from './screen';

/** For an unknown address, and for a link to a record that no longer exists. */
export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('notFound.header')} headerLeft={<BackButton />}>
      <EmptyState
        icon="compass"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { BackButton, Screen } from '@/components/ui/screen';

/** Says why a link does not open its session. `action` defaults to opening Spots. */
export function LinkNoticeScreen(props: ComponentProps<typeof EmptyState>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('share.header')} headerLeft={<BackButton />}>
      <EmptyState
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
        {...props}
      />
    </Screen>
  );
}

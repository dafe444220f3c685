import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/lib/navigation';

import { EmptyState } from './empty-state';
import { BackButton, Screen } from './screen';

interface LimitScreenProps extends ComponentProps<typeof EmptyState> {
  header: string;
}

/** Replaces the form for a new record when its collection is full. */
export function LimitScreen({ header, ...emptyStateProps }: LimitScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen title={header} headerLeft={<BackButton />}>
      <EmptyState action={{ label: t('actions.gotIt'), onPress: goBack }} {...emptyStateProps} />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { useIsOnline } from '@/hooks/use-is-online';

const SKELETON_BLOCKS = [
  { height: 88 },
  { height: 340, isCard: true },
  { height: 160, isCard: true },
];

/** Stands in for the day strip and the cards while there is no forecast to show. */
export function ForecastPlaceholder(props: { isLoading: boolean; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const status = useIsOnline() ? 'failed' : 'offline';
  if (props.isLoading) return <Skeleton blocks={SKELETON_BLOCKS} />;
  return (
    <EmptyState
      icon={status === 'offline' ? 'cloud-offline' : 'thunderstorm'}
      title={t(`forecast.${status}.title`)}
      message={t(`forecast.${status}.message`)}
      action={{ label: t('actions.retry'), onPress: () => void props.onRetry() }}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';

/** Says that a card's download failed with nothing cached, and offers a retry. */
export function CardFailure({ message, onRetry }: { message: string; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Banner
      message={isOnline ? message : t('forecastCards.offline')}
      action={{ label: t('actions.retry'), onPress: () => void onRetry() }}
    />
  );
}

/** The age of a card's cached data, after a failed refresh. */
export function CardAge({ fetchedAt }: { fetchedAt: number }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const now = useNow();
  return (
    <AppText variant="caption" color="textSecondary">
      {t('forecastCards.stale', { age: formatAge(fetchedAt, now) })}
    </AppText>
  );
}

import { useTranslation } from 'react-i18next';

import { DAY_MS } from '@/domain/time';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';

import { Banner } from './banner';

interface StaleDataBannerProps {
  /** When the data on screen was downloaded; null when there is none. */
  fetchedAt: number | null;
  /** The zone in which `fetchedAt` is shown. Defaults to the phone's. */
  timeZone?: string;
  hasRefreshFailed: boolean;
  /** Also shows the banner while a refresh is pending. */
  isOutdated?: boolean;
  onRetry: () => unknown;
}

/** Shows the age of the displayed data, while offline or after a failed refresh. */
export function StaleDataBanner(props: StaleDataBannerProps) {
  const { fetchedAt, timeZone, hasRefreshFailed, isOutdated = false, onRetry } = props;
  const { t } = useTranslation();
  const { formatAge, formatDateTime, formatTime } = useFormatter();
  const isOnline = useIsOnline();
  const now = useNow();
  const isPending = isOnline && !hasRefreshFailed;
  if (isPending && !isOutdated) return null;

  const failure = isOnline ? 'failed' : 'offline';
  const sentences: string[] = [t(`forecast.freshness.${isPending ? 'refreshing' : failure}`)];
  if (fetchedAt !== null) {
    const time =
      now - fetchedAt < DAY_MS
        ? formatTime(fetchedAt, timeZone)
        : formatDateTime(fetchedAt, 'shortWeekdayDayMonth', timeZone);
    sentences.push(t('forecast.freshness.lastUpdated', { time, age: formatAge(fetchedAt, now) }));
  }
  if (isPending) return <Banner icon="time-outline" message={sentences.join(' ')} />;
  return (
    <Banner
      icon="cloud-offline-outline"
      message={sentences.join(' ')}
      action={{ label: t('actions.retry'), onPress: () => void onRetry() }}
    />
  );
}

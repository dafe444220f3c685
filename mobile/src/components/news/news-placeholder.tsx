import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { useRefreshFeeds, type SourceFeed } from '@/hooks/news/use-source-feeds';
import { useIsOnline } from '@/hooks/use-is-online';

import { describeFeedError } from './describe-feed-error';

const SKELETON_BLOCKS = [
  { height: 20, width: 80 },
  { height: 132, isCard: true },
  { height: 132, isCard: true },
  { height: 132, isCard: true },
];
const STATE_ICONS = {
  offline: 'cloud-offline',
  failed: 'alert-circle',
  empty: 'newspaper',
} as const;

/** The loading, offline, error or empty state of a news list without items. */
export function NewsPlaceholder({ feeds }: { feeds: SourceFeed[] }) {
  const refreshFeeds = useRefreshFeeds();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (feeds.some(({ isPending }) => isPending)) return <Skeleton blocks={SKELETON_BLOCKS} />;

  const error = feeds.find((feed) => feed.error)?.error;
  const onlineState = error ? 'failed' : 'empty';
  const state = isOnline ? onlineState : 'offline';
  return (
    <EmptyState
      icon={STATE_ICONS[state]}
      title={t(`news.${state}.title`)}
      message={
        error && feeds.length === 1 ? describeFeedError(t, error) : t(`news.${state}.message`)
      }
      action={{ label: t('actions.retry'), onPress: () => void refreshFeeds(feeds) }}
    />
  );
}

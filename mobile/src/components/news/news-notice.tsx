import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { StaleDataBanner } from '@/components/ui/stale-data-banner';
import { SPACING } from '@/constants/theme';
import { useRefreshFeeds, type SourceFeed } from '@/hooks/news/use-source-feeds';
import { useIsOnline } from '@/hooks/use-is-online';

import { describeFeedError } from './describe-feed-error';

/** Shows why the list may be stale. At least one of `feeds` must have an entry. */
export function NewsNotice({ feeds }: { feeds: SourceFeed[] }) {
  const refreshFeeds = useRefreshFeeds();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const failedFeeds = feeds.filter(({ error }) => error);
  const [failedFeed] = failedFeeds;
  if (isOnline && !failedFeed) return null;

  return (
    <View style={styles.notice}>
      {!failedFeed ? (
        <StaleDataBanner
          fetchedAt={Math.max(...feeds.flatMap(({ entry }) => entry?.fetchedAt ?? []))}
          hasRefreshFailed={false}
          onRetry={() => refreshFeeds(feeds)}
        />
      ) : feeds.length === 1 ? (
        <Banner
          message={t('news.sourceFailed', {
            title: failedFeed.source.title,
            reason: describeFeedError(t, failedFeed.error),
          })}
          action={{ label: t('actions.retry'), onPress: () => void refreshFeeds(failedFeeds) }}
        />
      ) : (
        <Banner
          message={t('news.sourcesFailed', { count: failedFeeds.length })}
          action={{ label: t('news.details'), onPress: () => router.push('/more/news/sources') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.md },
});

import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { screenStyles } from '@/components/ui/screen';
import { mergeNews } from '@/domain/news/news-list';
import { useRefreshFeeds, type SourceFeed } from '@/hooks/news/use-source-feeds';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import { DayHeading } from './day-heading';
import { NewsCard } from './news-card';
import { NewsNotice } from './news-notice';
import { NewsPlaceholder } from './news-placeholder';

export function NewsList({ feeds }: { feeds: SourceFeed[] }) {
  const refreshFeeds = useRefreshFeeds();
  const refreshControlProps = useRefreshControl(() => refreshFeeds(feeds));
  const entries = mergeNews(
    feeds.flatMap(({ source, entry }) =>
      entry ? { source, items: entry.value, fetchedAt: entry.fetchedAt } : [],
    ),
  );
  return (
    <FlatList
      data={entries}
      renderItem={({ item: entry, index }) => (
        <>
          <DayHeading time={entry.time} previousTime={entries[index - 1]?.time} />
          <NewsCard item={entry.item} sourceTitle={entry.source.title} time={entry.time} />
        </>
      )}
      initialNumToRender={6}
      windowSize={7}
      ListHeaderComponent={entries.length > 0 ? <NewsNotice feeds={feeds} /> : null}
      ListEmptyComponent={<NewsPlaceholder feeds={feeds} />}
      refreshControl={<RefreshControl {...refreshControlProps} />}
      contentContainerStyle={[screenStyles.content, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // Rows use margins, because `gap` would also apply after an empty header's wrapper.
  content: { flexGrow: 1, gap: 0 },
});

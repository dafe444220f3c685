import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/button';
import { BackButton, Screen, screenStyles } from '@/components/ui/screen';
import { useSourceFeeds } from '@/hooks/news/use-source-feeds';

import { NewsList } from './news-list';
import { NoSourcesState } from './no-sources-state';
import { SourceFilter } from './source-filter';

export function NewsScreen() {
  const { t } = useTranslation();
  const feeds = useSourceFeeds();
  const [requestedId, setRequestedId] = useState<string | null>(null);
  // With one source there is no filter, and a removed source falls back to all of them.
  const selectedFeed = feeds.find(({ source }) => feeds.length === 1 || source.id === requestedId);
  const selectedId = selectedFeed?.source.id ?? null;

  return (
    <Screen
      title={t('news.title')}
      headerLeft={<BackButton />}
      headerRight={
        <TextButton
          label={t('news.sources.title')}
          onPress={() => router.push('/more/news/sources')}
          style={screenStyles.headerAction}
        />
      }
    >
      {feeds.length > 1 && (
        <SourceFilter feeds={feeds} selectedId={selectedId} onSelect={setRequestedId} />
      )}
      {feeds.length === 0 ? (
        <NoSourcesState />
      ) : (
        <NewsList key={selectedId} feeds={selectedFeed ? [selectedFeed] : feeds} />
      )}
    </Screen>
  );
}

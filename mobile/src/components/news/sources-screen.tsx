import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/floating-button';
import { Icon } from '@/components/ui/icon';
import { ListCard, ListRow } from '@/components/ui/list';
import { BackButton, Screen, ScreenScroll } from '@/components/ui/screen';
import { shortenUrl } from '@/domain/news/feed-source';
import { useSourceFeeds } from '@/hooks/news/use-source-feeds';

import { describeFeedError } from './describe-feed-error';
import { openNewSourceForm, openSourceForm } from './news-navigation';
import { NoSourcesState } from './no-sources-state';

export function SourcesScreen() {
  const { t } = useTranslation();
  const feeds = useSourceFeeds();
  return (
    <Screen title={t('news.sources.title')} headerLeft={<BackButton />}>
      {feeds.length === 0 ? (
        <NoSourcesState />
      ) : (
        <>
          <ScreenScroll contentContainerStyle={styles.content}>
            <ListCard>
              {feeds.map(({ source, error }) => (
                <ListRow
                  key={source.id}
                  icon={<Icon name="logo-rss" color="brand" />}
                  title={source.title}
                  subtitle={shortenUrl(source.url).split('?')[0]}
                  error={error ? describeFeedError(t, error) : undefined}
                  onPress={() => openSourceForm(source.id)}
                />
              ))}
            </ListCard>
          </ScreenScroll>
          <FloatingButton label={t('news.sources.add')} onPress={openNewSourceForm} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});

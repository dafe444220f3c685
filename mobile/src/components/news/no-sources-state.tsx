import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

import { openNewSourceForm } from './news-navigation';

export function NoSourcesState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="newspaper"
      title={t('news.noSources.title')}
      message={t('news.noSources.message')}
      action={{ label: t('news.sources.add'), onPress: openNewSourceForm }}
    />
  );
}

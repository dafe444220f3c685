import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { MAX_EXPORT_MEGABYTES } from '@/domain/personal-data';
import { useDataExport } from '@/hooks/data/use-data-export';

export function ExportCard() {
  const { t } = useTranslation();
  const { mutate: exportData, data: warnings, isPending, isError } = useDataExport();

  const collections = warnings?.unreadableNames
    .map((name) => t(`storage.collections.${name}`))
    .join(', ');

  return (
    <Card title={t('data.export.title')}>
      <AppText color="textSecondary">{t('data.export.text')}</AppText>
      {Boolean(collections) && (
        <Banner isAnnounced message={t('data.export.incomplete', { collections })} />
      )}
      {warnings?.isTooLargeToImport && (
        <Banner
          isAnnounced
          message={t('data.export.tooLarge', { megabytes: MAX_EXPORT_MEGABYTES })}
        />
      )}
      {isError && <Banner tone="error" message={t('data.export.failed')} />}
      <Button
        icon="share-outline"
        label={t(warnings ? 'data.export.anyway' : 'data.export.action')}
        isBusy={isPending}
        onPress={() => exportData({ acceptsWarnings: Boolean(warnings) })}
      />
    </Card>
  );
}

import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { MAX_EXPORT_MEGABYTES } from '@/domain/personal-data';
import type { ImportProblem, useDataImport } from '@/hooks/data/use-data-import';

import { ImportPreviewCard } from './import-preview-card';

export function describeImportProblem(t: TFunction, problem: ImportProblem): string {
  return t(`data.import.problems.${problem.kind}`, {
    megabytes: MAX_EXPORT_MEGABYTES,
    collection: 'collection' in problem ? t(`storage.collections.${problem.collection}`) : '',
    recordNumber: 'recordNumber' in problem ? problem.recordNumber : '',
  });
}

/** The preview is inline, because iOS cannot present a modal while its file chooser closes. */
export function ImportCard({ dataImport }: { dataImport: ReturnType<typeof useDataImport> }) {
  const { t } = useTranslation();
  const { state, pickFile, confirmImport, cancelImport } = dataImport;

  if ('preview' in state) {
    return (
      <ImportPreviewCard
        preview={state.preview}
        isWriting={state.status === 'writing'}
        onConfirm={(mode) => confirmImport(state.preview, mode)}
        onCancel={cancelImport}
      />
    );
  }

  return (
    <Card title={t('data.import.title')}>
      <AppText color="textSecondary">{t('data.import.text')}</AppText>
      {state.status === 'failed' && (
        <Banner tone="error" message={describeImportProblem(t, state.problem)} />
      )}
      {state.status === 'imported' && (
        <Banner
          isAnnounced
          tone="info"
          icon="checkmark-circle-outline"
          message={t('data.import.done')}
        />
      )}
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('data.import.action')}
        isBusy={state.status === 'reading'}
        onPress={pickFile}
      />
    </Card>
  );
}

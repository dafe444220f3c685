import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { ImportMode, ImportPreview } from '@/hooks/data/use-data-import';
import { useFormatter } from '@/hooks/use-formatter';

import { ImportPreviewTable } from './import-preview-table';

const MODES = ['add', 'replace'] as const;

interface ImportPreviewCardProps {
  preview: ImportPreview;
  isWriting: boolean;
  onConfirm: (mode: ImportMode) => void;
  onCancel: () => void;
}

export function ImportPreviewCard(props: ImportPreviewCardProps) {
  const { preview, isWriting, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const [mode, setMode] = useState<ImportMode>('add');
  const isAdding = mode === 'add';
  const problem = isAdding ? preview.mergeProblem : undefined;
  const date = formatDateTime(Date.parse(preview.file.exportedAt), 'date');

  return (
    <Card title={t('data.import.title')}>
      <AppText variant="rowTitle">{t('data.import.exportedAt', { date })}</AppText>
      {!isWriting && (
        <SegmentedControl
          label={t('data.import.mode')}
          options={MODES.map((value) => ({ value, label: t(`data.import.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      )}
      {problem && (
        <Banner
          tone="error"
          message={t(`data.import.mergeProblems.${problem.kind}`, {
            collection: t(`storage.collections.${problem.collection}`),
          })}
        />
      )}
      {/* Without the unreadable records, the counts to add would be wrong. */}
      {problem?.kind !== 'unreadable' && <ImportPreviewTable preview={preview} mode={mode} />}
      {!problem && (
        <>
          <Banner
            isAnnounced
            tone={isAdding ? 'info' : undefined}
            message={t(isAdding ? 'data.import.addNote' : 'data.import.warning')}
          />
          <Button
            variant={isAdding ? 'primary' : 'destructive'}
            label={t(isAdding ? 'data.import.confirmAdd' : 'data.import.confirm')}
            isBusy={isWriting}
            onPress={() => onConfirm(mode)}
          />
        </>
      )}
      {!isWriting && <Button variant="secondary" label={t('actions.cancel')} onPress={onCancel} />}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { MAX_IMPORT_BYTES } from '@/domain/imports/import-file';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { FileImportFailure } from '@/hooks/use-file-import';

interface ImportFailureProps {
  kind: 'spots' | 'track';
  reason: FileImportFailure;
  onPickFile: () => void;
}

/** Fills a screen with the cause of a failed import, and offers another file. */
export function ImportFailure({ kind, reason, onPickFile }: ImportFailureProps) {
  const { t } = useTranslation();
  const title = t(`imports.failures.${reason}.title`);
  const message =
    reason === 'tooLarge' || reason === 'unsupportedFormat'
      ? t(`imports.failures.${reason}.${kind}`, { megabytes: MAX_IMPORT_BYTES / 1024 ** 2 })
      : t(`imports.failures.${reason}.message`);
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      icon="alert-circle"
      title={title}
      message={message}
      action={{ label: t('imports.pickAnother'), onPress: onPickFile }}
    />
  );
}

import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { CancelButton, Screen } from '@/components/ui/screen';
import type { useFileImport } from '@/hooks/use-file-import';

import { ImportFailure } from './import-failure';
import { ImportProgress } from './import-progress';

const KINDS = {
  spots: { scope: 'spotImport', icon: 'map' },
  track: { scope: 'trackImport', icon: 'watch' },
} as const;

interface FileImportScreenProps extends ReturnType<typeof useFileImport> {
  kind: keyof typeof KINDS;
}

/** Opens the picker at once, and shows the states that precede a result: idle, reading and failed. */
export function FileImportScreen({ kind, state, pickFile, cancelImport }: FileImportScreenProps) {
  const { t } = useTranslation();
  const { scope, icon } = KINDS[kind];
  const openPicker = useEffectEvent(pickFile);

  useEffect(() => openPicker(), []);

  return (
    <Screen title={t(`${scope}.title`)} headerLeft={<CancelButton />}>
      {state.status === 'idle' && (
        <EmptyState
          icon={icon}
          title={t(`${scope}.intro.title`)}
          message={t(`${scope}.intro.message`)}
          action={{ label: t('imports.pick'), onPress: pickFile }}
        />
      )}
      {state.status === 'reading' && (
        <ImportProgress progress={state.progress} onCancel={cancelImport} />
      )}
      {state.status === 'failed' && (
        <ImportFailure kind={kind} reason={state.reason} onPickFile={pickFile} />
      )}
    </Screen>
  );
}

import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { BackButton, Screen, ScreenScroll } from '@/components/ui/screen';
import { useDataImport } from '@/hooks/data/use-data-import';
import { useAnnouncement } from '@/hooks/use-announcement';

import { describeImportProblem, ImportCard } from './import-card';

/** The backup import by itself. It opens the picker at once, and returns to Spots when done. */
export function RestoreScreen() {
  const { t } = useTranslation();
  const dataImport = useDataImport();
  const { state } = dataImport;
  const isImported = state.status === 'imported';
  const errorMessage =
    state.status === 'failed' ? describeImportProblem(t, state.problem) : undefined;
  useAnnouncement(errorMessage);
  const pickFile = useEffectEvent(dataImport.pickFile);

  useEffect(() => pickFile(), []);

  useEffect(() => {
    if (isImported) router.dismissTo('/');
  }, [isImported]);

  return (
    <Screen title={t('spotImport.restoreTitle')} headerLeft={<BackButton />}>
      {'preview' in state ? (
        <ScreenScroll>
          <ImportCard dataImport={dataImport} />
        </ScreenScroll>
      ) : (
        <EmptyState
          icon={errorMessage ? 'alert-circle' : 'archive'}
          title={t(errorMessage ? 'spotImport.restoreFailed' : 'spotImport.restoreIntro')}
          message={errorMessage ?? t('data.import.text')}
          action={{
            label: t(errorMessage ? 'imports.pickAnother' : 'imports.pick'),
            isBusy: state.status === 'reading',
            onPress: dataImport.pickFile,
          }}
        />
      )}
    </Screen>
  );
}

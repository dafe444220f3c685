import { useTranslation } from 'react-i18next';

import { ImportFailure } from '@/components/imports/import-failure';
import { ImportProgress } from '@/components/imports/import-progress';
import { LoadingSessionScreen } from '@/components/session-form/loading-session-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { CancelButton, Screen } from '@/components/ui/screen';
import { readSessionTrack } from '@/domain/imports/track-session';
import { useFileImport } from '@/hooks/use-file-import';
import { useSessions } from '@/stores/sessions';

import { TrackReview } from './track-review';

export function ImportTrackScreen() {
  const { t } = useTranslation();
  const { state, pickFile, cancelImport } = useFileImport(readSessionTrack);
  const { sessions, isLoading } = useSessions();

  if (state.status === 'done') {
    if (isLoading) return <LoadingSessionScreen title={t('trackImport.title')} />;
    return <TrackReview imported={state.result} sessions={sessions} onPickFile={pickFile} />;
  }
  return (
    <Screen title={t('trackImport.title')} headerLeft={<CancelButton />}>
      {state.status === 'idle' && (
        <EmptyState
          icon="watch"
          title={t('trackImport.intro.title')}
          message={t('trackImport.intro.message')}
          action={{ label: t('imports.pick'), onPress: pickFile }}
        />
      )}
      {state.status === 'reading' && (
        <ImportProgress progress={state.progress} onCancel={cancelImport} />
      )}
      {state.status === 'failed' && (
        <ImportFailure kind="track" reason={state.reason} onPickFile={pickFile} />
      )}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { FileImportScreen } from '@/components/imports/file-import-screen';
import { LoadingSessionScreen } from '@/components/session-form/loading-session-screen';
import { readSessionTrack } from '@/domain/imports/track-session';
import { useFileImport } from '@/hooks/use-file-import';
import { useSessions } from '@/stores/sessions';

import { TrackReview } from './track-review';

export function ImportTrackScreen() {
  const { t } = useTranslation();
  const fileImport = useFileImport(readSessionTrack);
  const { state, pickFile } = fileImport;
  const { sessions, isLoading } = useSessions();

  if (state.status !== 'done') return <FileImportScreen kind="track" {...fileImport} />;
  if (isLoading) return <LoadingSessionScreen title={t('trackImport.title')} />;
  return <TrackReview imported={state.result} sessions={sessions} onPickFile={pickFile} />;
}

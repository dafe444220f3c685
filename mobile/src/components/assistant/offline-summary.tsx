import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useSummaryDraft } from '@/hooks/forecast/use-summary-draft';
import { useAssistant } from '@/hooks/use-assistant';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSpots } from '@/stores/spots';

import { PlaybackResult } from './playback-result';

/** Offers the local summary on the setup prompt while offline, and reads it there. */
export function OfflineSummary() {
  const { t } = useTranslation();
  const spots = useSpots();
  const isOnline = useIsOnline();
  const { createDraft, isLoading } = useSummaryDraft(spots);
  const { status, transcript, hasSpeechFailed, playTranscript, stopPlayback } = useAssistant();
  if (spots.length === 0 || (isOnline && !transcript)) return null;

  return (
    <>
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('assistant.setup.offline')} />}
      {status === 'idle' ? (
        <Button
          variant="secondary"
          icon="volume-high"
          label={t('assistant.readLocal')}
          isBusy={isLoading}
          onPress={() => playTranscript({ summary: createDraft().localSummary })}
        />
      ) : (
        <Button
          variant="secondary"
          icon="stop"
          label={t('assistant.stop')}
          onPress={stopPlayback}
        />
      )}
      <PlaybackResult {...{ transcript, hasSpeechFailed, playTranscript }} />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import type { useAssistant } from '@/hooks/use-assistant';

import { TranscriptCard } from './transcript-card';

type PlaybackResultProps = Pick<
  ReturnType<typeof useAssistant>,
  'transcript' | 'hasSpeechFailed' | 'playTranscript'
>;

/** The transcript of the last summary, below a notice if its speech failed. */
export function PlaybackResult(props: PlaybackResultProps) {
  const { transcript, hasSpeechFailed, playTranscript } = props;
  const { t } = useTranslation();
  return (
    <>
      {hasSpeechFailed && (
        <Banner isAnnounced icon="volume-mute-outline" message={t('assistant.speechFailed')} />
      )}
      {transcript && (
        <TranscriptCard summary={transcript.summary} onReplay={() => playTranscript(transcript)} />
      )}
    </>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenFooter } from '@/components/ui/form-screen';
import { HeroCard, HeroText } from '@/components/ui/hero-card';
import { BackButton, Screen, ScreenScroll } from '@/components/ui/screen';
import { RADIUS, SPACING } from '@/constants/theme';
import type { Spot } from '@/domain/spot';
import { useSummaryDraft } from '@/hooks/forecast/use-summary-draft';
import { useAssistant, type Transcript } from '@/hooks/use-assistant';
import { useColors } from '@/hooks/use-colors';
import { useSpots } from '@/stores/spots';

import { PlaybackResult } from './playback-result';
import { Waveform } from './waveform';

function openKeyForm(): void {
  router.push('/assistant/key');
}

export function AssistantScreen() {
  const { t } = useTranslation();
  const spots = useSpots();
  return (
    <Screen
      title={t('assistant.title')}
      headerLeft={<BackButton />}
      headerRight={
        <IconButton icon="key-outline" label={t('assistant.setup.title')} onPress={openKeyForm} />
      }
    >
      {spots.length > 0 ? (
        <Conversation spots={spots} />
      ) : (
        <EmptyState
          icon="volume-high"
          title={t('assistant.empty.title')}
          message={t('assistant.empty.message')}
          action={{ label: t('spots.add'), onPress: () => router.push('/spot/new') }}
        />
      )}
    </Screen>
  );
}

function Conversation({ spots }: { spots: Spot[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { createDraft, isLoading } = useSummaryDraft(spots);
  const { status, transcript, hasSpeechFailed, summarizeDay, playTranscript, stopPlayback } =
    useAssistant(openKeyForm);

  return (
    <>
      <ScreenScroll>
        <HeroCard style={styles.hero}>
          <Waveform isActive={status === 'speaking'} />
          <HeroText variant="overline">{t(`assistant.statuses.${status}`)}</HeroText>
        </HeroCard>
        {transcript || status === 'requesting' ? (
          <View style={[styles.request, { backgroundColor: colors.selected }]}>
            <AppText variant="label" color="onSelected">
              {t('assistant.summarise')}
            </AppText>
          </View>
        ) : (
          <Card title={t('assistant.intro.title')} style={styles.intro}>
            <AppText variant="prose">{t('assistant.intro.text')}</AppText>
            <Button
              variant="secondary"
              label={t('assistant.readLocal')}
              isBusy={isLoading}
              onPress={() => playTranscript({ summary: createDraft().localSummary })}
            />
          </Card>
        )}
        {transcript?.failure && <FailureBanner failure={transcript.failure} />}
        <PlaybackResult {...{ transcript, hasSpeechFailed, playTranscript }} />
      </ScreenScroll>
      <ScreenFooter>
        {status === 'idle' ? (
          <Button
            icon="volume-high"
            label={t(isLoading ? 'assistant.loading' : 'assistant.summarise')}
            isBusy={isLoading}
            onPress={() => summarizeDay(createDraft())}
          />
        ) : (
          <Button icon="stop" label={t('assistant.stop')} onPress={stopPlayback} />
        )}
      </ScreenFooter>
    </>
  );
}

function FailureBanner({ failure }: Required<Pick<Transcript, 'failure'>>) {
  const { t } = useTranslation();
  const isSetupFailure = ['keyInvalid', 'rejected', 'keyUnreadable'].includes(failure);
  return (
    <Banner
      tone={isSetupFailure ? 'error' : 'warning'}
      message={`${t(`assistant.failures.${failure}`)} ${t('summary.local')}`}
      action={isSetupFailure ? { label: t('actions.edit'), onPress: openKeyForm } : undefined}
    />
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xl },
  intro: { gap: SPACING.md },
  request: {
    alignSelf: 'flex-end',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.xl,
  },
});

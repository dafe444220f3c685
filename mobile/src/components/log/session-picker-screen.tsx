import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { BackButton, Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { useSession, useSessions } from '@/stores/sessions';

import { LogEmptyState } from './log-empty-state';
import { LogSkeleton } from './log-skeleton';
import { SessionList } from './session-list';
import { useSessionText } from './use-session-text';

/** Selecting a second session opens the comparison. */
export function SessionPickerScreen() {
  const { t } = useTranslation();
  const text = useSessionText();
  const { firstId } = useLocalSearchParams<{ firstId?: string }>();
  const [selectedId, setSelectedId] = useState(firstId);
  const { sessions, isLoading } = useSessions();
  const { session: selected } = useSession(selectedId);

  function toggleSession(id: string): void {
    if (!selected) setSelectedId(id);
    else if (selected.id === id) setSelectedId(undefined);
    // Replacing the picker makes Back return to the screen that opened it.
    else
      router.replace({ pathname: '/log/compare', params: { firstId: selected.id, secondId: id } });
  }

  const prompt = selected
    ? t('log.compare.pickSecond', {
        session: `${text.getSpotName(selected)}, ${text.formatStart(selected, 'dayMonth')}`,
      })
    : t('log.compare.pickFirst');
  const placeholder = isLoading ? <LogSkeleton /> : <LogEmptyState />;
  return (
    <Screen title={t('log.compare.pickTitle')} headerLeft={<BackButton />}>
      {sessions.length === 0 ? (
        placeholder
      ) : (
        <>
          <View style={styles.prompt}>
            <Banner tone="info" icon="git-compare-outline" message={prompt} />
          </View>
          <SessionList
            sessions={sessions}
            selectedId={selected?.id ?? null}
            onPress={toggleSession}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});

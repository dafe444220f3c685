import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/button';
import { FloatingButton } from '@/components/ui/floating-button';
import { Screen, screenStyles } from '@/components/ui/screen';
import { useProvisionalRefresh } from '@/hooks/forecast/use-session-snapshot';
import { useSessions } from '@/stores/sessions';

import { BestSessionsCard } from './best-sessions-card';
import { ImportTrackButton } from './import-track-button';
import { LogEmptyState } from './log-empty-state';
import { LogSkeleton } from './log-skeleton';
import { openSessionPicker } from './open-session-picker';
import { SessionList } from './session-list';
import { YearTotalsCard } from './year-totals-card';

export function LogScreen() {
  const { t } = useTranslation();
  const { sessions, isLoading } = useSessions();
  useProvisionalRefresh();
  if (sessions.length === 0) {
    return (
      <Screen title={t('log.title')}>{isLoading ? <LogSkeleton /> : <LogEmptyState />}</Screen>
    );
  }

  const compareButton = sessions.length > 1 && (
    <TextButton
      label={t('log.compare.title')}
      onPress={() => openSessionPicker()}
      style={screenStyles.headerAction}
    />
  );
  return (
    <Screen title={t('log.title')} headerRight={compareButton}>
      <SessionList
        sessions={sessions}
        onPress={(id) => router.push({ pathname: '/log/[id]', params: { id } })}
        header={
          <>
            <YearTotalsCard sessions={sessions} />
            <BestSessionsCard sessions={sessions} />
            <ImportTrackButton />
          </>
        }
      />
      <FloatingButton label={t('log.add')} onPress={() => router.push('/session/new')} />
    </Screen>
  );
}

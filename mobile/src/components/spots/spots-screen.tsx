import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NextSessionCard } from '@/components/planner/next-session-card';
import { openPlanner } from '@/components/planner/open-planner';
import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FloatingButton } from '@/components/ui/floating-button';
import { Screen } from '@/components/ui/screen';
import { StaleDataBanner } from '@/components/ui/stale-data-banner';
import { Wordmark } from '@/components/ui/wordmark';
import { SPACING } from '@/constants/theme';
import { isForecastOutdated } from '@/domain/verdict/outlook';
import { useDeferredSpots } from '@/hooks/forecast/use-deferred-spots';
import { useForecastSync } from '@/hooks/forecast/use-forecast-sync';
import { HOUR_BOUNDARY_RESOLUTION_MS, useNow } from '@/hooks/use-now';
import { useSetting } from '@/stores/settings';
import { useSpots } from '@/stores/spots';

import { SpotList } from './spot-list';

export function SpotsScreen() {
  const { t } = useTranslation();
  const spots = useSpots();
  const now = useNow(HOUR_BOUNDARY_RESOLUTION_MS);
  const model = useSetting('defaultModel');
  const deferredSpots = useDeferredSpots(spots, model);
  const { oldestFetchedAt, hasRefreshFailed, refreshAll } = useForecastSync(deferredSpots, model);

  const header = (
    <View style={styles.header}>
      <StaleDataBanner
        fetchedAt={oldestFetchedAt}
        isOutdated={isForecastOutdated(oldestFetchedAt, now)}
        hasRefreshFailed={hasRefreshFailed}
        onRetry={refreshAll}
      />
      <NextSessionCard spots={deferredSpots} />
    </View>
  );

  return (
    <Screen
      title={<Wordmark />}
      headerLeft={
        <IconButton
          icon="calendar-outline"
          label={t('planner.open')}
          onPress={() => openPlanner()}
        />
      }
      headerRight={
        <IconButton
          icon="volume-high-outline"
          label={t('assistant.title')}
          onPress={() => router.push('/assistant')}
        />
      }
    >
      {spots.length === 0 ? (
        <EmptyState
          icon="location"
          title={t('spots.empty.title')}
          message={t('spots.empty.message')}
        />
      ) : (
        <SpotList spots={spots} header={header} onRefresh={refreshAll} />
      )}
      <FloatingButton label={t('spots.add')} onPress={() => router.push('/spot/new')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ForecastBanners } from '@/components/forecast/forecast-banners';
import { Banner } from '@/components/ui/banner';
import { TextButton } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';
import { isAlwaysFree } from '@/domain/planner/free-hours';
import type { Planner } from '@/hooks/forecast/use-planner';
import type { PlannerRowState } from '@/queries/planner-rows';
import { useSetting } from '@/stores/settings';
import { updateSpot } from '@/stores/spots';

import { NoWindowCard } from './no-window-card';

/** Titles the list of windows, and says why it is incomplete or empty. */
export function WindowsHeader({
  planner: { rows, states, windows, refresh },
}: {
  planner: Planner;
}) {
  const { t } = useTranslation();
  const hasFreeHours = !isAlwaysFree(useSetting('freeHours'));
  const countRows = (status: PlannerRowState['status']) =>
    rows.filter((row) => row.status === status).length;
  const loadingCount = countRows('loading');
  const missingCount = countRows('unavailable');
  const seaMissingCount = countRows('seaMissing');
  const spotsWithoutSea = states
    .filter(({ forecast }) => forecast?.seaStatus === 'absent')
    .map(({ spot }) => spot)
    .filter(({ id }) => rows.some(({ spot, status }) => spot.id === id && status === 'seaMissing'));
  const [spotWithoutSea] = spotsWithoutSea;
  const seaFailedCount = seaMissingCount - spotsWithoutSea.length;
  const hasWindows = windows.length > 0;
  const hasHiddenWindows = rows.some(({ plan }) => plan?.windows.length);
  return (
    <View style={styles.header}>
      <ForecastBanners states={states} onRetry={refresh} />
      <SectionTitle
        title={t('planner.windows.best')}
        accessory={
          <TextButton
            label={t(`planner.windows.${hasFreeHours ? 'inFreeHours' : 'setFreeHours'}`)}
            onPress={() => router.push('/week')}
            style={styles.link}
          />
        }
      />
      {missingCount > 0 && <Banner message={t('planner.missingSpots', { count: missingCount })} />}
      {spotWithoutSea && (
        <Banner
          tone="info"
          icon="water-outline"
          message={t('planner.seaAbsent', { spot: spotWithoutSea.name })}
          action={{
            label: t('forecast.sea.confirmFlat'),
            onPress: () => updateSpot(spotWithoutSea.id, { isFlatWater: true }),
          }}
        />
      )}
      {seaFailedCount > 0 && (
        <Banner
          message={t('planner.seaMissing', { count: seaFailedCount })}
          action={{ label: t('actions.retry'), onPress: refresh }}
        />
      )}
      {hasWindows && loadingCount > 0 && (
        <Banner tone="info" message={t('planner.loadingSpots', { count: loadingCount })} />
      )}
      {!hasWindows && loadingCount > 0 && <Skeleton blocks={[{ height: 194, isCard: true }]} />}
      {!hasWindows && loadingCount === 0 && (hasHiddenWindows || seaMissingCount === 0) && (
        <NoWindowCard rows={rows} hasHiddenWindows={hasHiddenWindows} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  link: { marginVertical: -SPACING.md },
});

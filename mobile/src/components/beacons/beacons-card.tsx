import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { ExternalLink } from '@/components/ui/external-link';
import { DividedList } from '@/components/ui/list';
import { Skeleton } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';
import { BEACON_RADIUS_KM, type BeaconKind } from '@/domain/forecast/beacon';
import type { SpotForecast } from '@/domain/forecast/forecast';
import type { Position } from '@/domain/spot';
import { useNearbyBeacons, type NearbyBeaconsResult } from '@/hooks/forecast/use-nearby-beacons';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';

import { BeaconRow } from './beacon-row';

const SKELETON_BLOCKS = [{ height: 52 }, { height: 52 }];
const CREDIT_URLS: Record<BeaconKind, string> = {
  station: 'https://openwindmap.org',
  airfield: 'https://aviationweather.gov',
};

interface BeaconsCardProps {
  position: Position;
  /** Without it, the rows show no difference from the forecast. */
  forecast: SpotForecast | undefined;
}

export function BeaconsCard({ position, forecast }: BeaconsCardProps) {
  const { t } = useTranslation();
  const radius = useFormatter().formatDistance(BEACON_RADIUS_KM * 1000);
  const result = useNearbyBeacons(position, useIsFocused());
  const { nearbyBeacons, kinds, failedKinds, isLoading } = result;
  const isEmpty = nearbyBeacons.length === 0;
  const hasFailed = failedKinds.length > 0;

  return (
    <Card testID="beacons-card" title={t('beacons.title')} info={t('beacons.info', { radius })}>
      {hasFailed && <FailureBanner {...result} />}
      {isEmpty && isLoading && <Skeleton blocks={SKELETON_BLOCKS} />}
      {isEmpty && !isLoading && !hasFailed && (
        <AppText color="textSecondary">{t('beacons.empty', { radius })}</AppText>
      )}
      {!isEmpty && (
        <View>
          <DividedList>
            {nearbyBeacons.map((item) => (
              <BeaconRow key={item.beacon.id} {...item} forecast={forecast} />
            ))}
          </DividedList>
          <View style={styles.credits}>
            {kinds.map((kind) => (
              <ExternalLink
                key={kind}
                label={t(`beacons.credits.${kind}`)}
                url={CREDIT_URLS[kind]}
              />
            ))}
          </View>
        </View>
      )}
    </Card>
  );
}

function FailureBanner({ kinds, failedKinds, fallbackFetchedAt, refresh }: NearbyBeaconsResult) {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const now = useNow();
  const isOnline = useIsOnline();

  const failedSource = failedKinds.length < kinds.length ? failedKinds[0]! : 'all';
  const sentences: string[] = [t(`beacons.failure.${isOnline ? failedSource : 'offline'}`)];
  if (fallbackFetchedAt !== null) {
    sentences.push(t('beacons.failure.lastUpdated', { age: formatAge(fallbackFetchedAt, now) }));
  }
  const action = { label: t('beacons.failure.action'), onPress: () => void refresh() };
  return <Banner icon="cloud-offline-outline" message={sentences.join(' ')} action={action} />;
}

const styles = StyleSheet.create({
  credits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    marginBottom: -SPACING.md,
  },
});

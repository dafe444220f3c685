import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { WindDirection } from '@/components/ui/wind-direction';
import { WindPair } from '@/components/ui/wind-pair';
import { SPACING } from '@/constants/theme';
import {
  getSpeedDifference,
  isCalm,
  type Beacon,
  type NearbyBeacon,
} from '@/domain/forecast/beacon';
import type { SpotForecast } from '@/domain/forecast/forecast';
import { getHourAt } from '@/domain/forecast/forecast-days';
import { SPEED_DECIMALS } from '@/domain/units';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';

interface BeaconRowProps extends NearbyBeacon {
  forecast: SpotForecast | undefined;
}

export function BeaconRow({ beacon, distanceM, isLive, forecast }: BeaconRowProps) {
  const { t } = useTranslation();
  const { formatAge, formatDistance } = useFormatter();
  const now = useNow();
  const windLabel = useWindLabel(beacon);
  const difference = useDifferenceText(beacon, forecast);
  const details = [
    formatDistance(distanceM),
    formatAge(Date.parse(beacon.observedAt), now),
    beacon.kind === 'airfield' && t('beacons.airfield'),
    !isLive && t('beacons.notLive'),
  ].filter(Boolean);
  const textColor = isLive ? 'text' : 'textSecondary';

  return (
    <View
      testID="beacon-row"
      accessible
      role="group"
      aria-label={[beacon.name, ...details, windLabel, difference].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={styles.line}>
        <View style={styles.summary}>
          <AppText variant="strong" color={textColor} numberOfLines={2}>
            {beacon.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {details.join(' · ')}
          </AppText>
        </View>
        <View style={styles.line}>
          {isCalm(beacon) || beacon.isVariable ? (
            <AppText variant="value" isDense>
              {t(isCalm(beacon) ? 'beacons.calm' : 'beacons.variable')}
            </AppText>
          ) : (
            <WindDirection dirDeg={beacon.dirDeg} />
          )}
          <WindPair size="small" windKt={beacon.windKt} gustKt={beacon.gustKt} isMuted={!isLive} />
        </View>
      </View>
      {difference && (
        <AppText variant="caption" color={textColor}>
          {difference}
        </AppText>
      )}
    </View>
  );
}

/** Returns the reading as a screen reader says it. */
function useWindLabel(beacon: Beacon): string {
  const { t } = useTranslation();
  const { formatDirectionName, formatWindAndGust } = useFormatter();
  const { windKt, gustKt, dirDeg, isVariable } = beacon;
  const speeds = formatWindAndGust(windKt, gustKt);

  if (isCalm(beacon)) return `${speeds}, ${t('beacons.calm')}`;
  if (isVariable) return `${speeds}, ${t('beacons.variableLong')}`;
  if (dirDeg === null) return speeds;
  return `${speeds}, ${t('wind.from', { direction: formatDirectionName(dirDeg) })}`;
}

/** Returns null when `forecast` has no wind for the hour of the reading. */
function useDifferenceText(beacon: Beacon, forecast: SpotForecast | undefined): string | null {
  const { t } = useTranslation();
  const { formatQuantity, speedUnitLabel, units } = useFormatter();
  const unit = units.speed;
  const hour = forecast && getHourAt(forecast, Date.parse(beacon.observedAt));
  if (!hour || hour.windKt === null) return null;

  const difference = getSpeedDifference(beacon.windKt, hour.windKt, unit);
  if (difference === 0) return t('beacons.difference.equal');
  const speed = formatQuantity(Math.abs(difference), speedUnitLabel, SPEED_DECIMALS[unit]);
  return t(difference > 0 ? 'beacons.difference.above' : 'beacons.difference.below', { speed });
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  summary: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { VALUE_AXIS_WIDTH } from '@/components/charts/chart-scale';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import type { ForecastHour } from '@/domain/forecast/forecast';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { splitIntoChunks } from '@/lib/chunk';

const HOURS_PER_ITEM = 3;
const ITEM_COUNT = 8;
const MIN_RAIN_MM_H = 0.2;
const MAX_CLEAR_CLOUD_PCT = 30;
const MIN_OVERCAST_CLOUD_PCT = 75;

/** Thunder or rain in any of `hours` has precedence over the cloud of `middleHour`. */
function getSkyIcon(hours: ForecastHour[], middleHour: ForecastHour): IconName | undefined {
  if (hours.some(({ isThunderNear }) => isThunderNear)) return 'thunderstorm-outline';
  if (hours.some(({ rainMmH }) => (rainMmH ?? 0) >= MIN_RAIN_MM_H)) return 'rainy-outline';
  const { cloudPct, isDay } = middleHour;
  if (cloudPct === null) return undefined;
  if (cloudPct >= MIN_OVERCAST_CLOUD_PCT) return 'cloud-outline';
  const isClear = cloudPct <= MAX_CLEAR_CLOUD_PCT;
  if (isDay === false) return isClear ? 'moon-outline' : 'cloudy-night-outline';
  return isClear ? 'sunny-outline' : 'partly-sunny-outline';
}

/** The sky and the air of every three hours. Screen readers get them from the hour rows. */
export function SkyRow({ hours }: { hours: ForecastHour[] }) {
  const { formatDegrees } = useFormatter();
  return (
    <View aria-hidden style={styles.row}>
      {splitIntoChunks(hours, HOURS_PER_ITEM)
        .slice(0, ITEM_COUNT)
        .map((group, index) => {
          const middleHour = group[1] ?? group[0]!;
          const icon = getSkyIcon(group, middleHour);
          return <SkyItem key={index} icon={icon} text={formatDegrees(middleHour.tempC)} />;
        })}
    </View>
  );
}

function SkyItem({ icon, text }: { icon: IconName | undefined; text: string }) {
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.item, !isNarrow && styles.wideItem]}>
      {icon && <Icon name={icon} size={14} />}
      <AppText variant="micro" color="textSecondary" maxFontSizeMultiplier={1}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: VALUE_AXIS_WIDTH, paddingBottom: 6 },
  item: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  wideItem: { flexDirection: 'row', gap: SPACING.xxs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { WavesIcon } from '@/components/ui/sport-icon';
import { WindDirection } from '@/components/ui/wind-direction';
import { WindPair } from '@/components/ui/wind-pair';
import { SPACING } from '@/constants/theme';
import type { ForecastHour } from '@/domain/forecast/forecast';
import { useFormatter } from '@/hooks/use-formatter';

interface CurrentWindProps {
  hour: ForecastHour;
  isFlatWater: boolean;
}

/** The wind and swell line of a spot card. */
export function CurrentWind({ hour, isFlatWater }: CurrentWindProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <WindPair windKt={hour.windKt} gustKt={hour.gustKt} />
      <WindDirection dirDeg={hour.dirDeg} />
      <View style={styles.swell}>
        <WavesIcon size={18} />
        {isFlatWater ? (
          <AppText variant="value" isDense>
            {t('spots.flatWater')}
          </AppText>
        ) : (
          <>
            <Quantity value={hour.swellM} decimals={1} unit="m" />
            {hour.swellPeriodS !== null && <Quantity value={hour.swellPeriodS} unit="s" />}
          </>
        )}
      </View>
    </View>
  );
}

interface QuantityProps {
  value: number | null;
  unit: string;
  decimals?: number;
}

function Quantity({ value, unit, decimals }: QuantityProps) {
  const { formatNumber } = useFormatter();
  return (
    <AppText variant="value" isDense>
      {formatNumber(value, decimals)}
      {value !== null && <AppText variant="unit" isDense style={styles.unit}>{` ${unit}`}</AppText>}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  swell: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginLeft: 'auto' },
  unit: { lineHeight: undefined },
});

import { View } from 'react-native';

import { isLedBySwell, type Activity } from '@/domain/activity';
import type { ForecastHour } from '@/domain/forecast/forecast';
import { useFormatter } from '@/hooks/use-formatter';

import { tileStyles, ValueTile, type TileSize } from './value-tile';
import { WindPair } from './wind-pair';

interface LeadingPairProps {
  /** Without one, the wind leads. */
  activity: Pick<Activity, 'sport'> | undefined;
  /** A forecast hour, or the summary of a window. */
  values: Pick<ForecastHour, 'windKt' | 'gustKt' | 'surfHeightM' | 'surfPeriodS'>;
  size?: TileSize;
}

/** The measure that leads for `activity`: swell height and period for surf, else wind and gust. */
export function LeadingPair({ activity, values, size = 'large' }: LeadingPairProps) {
  const { formatHeightValue, formatPeriodValue, heightUnitLabel, periodUnitLabel } = useFormatter();
  const { windKt, gustKt, surfHeightM, surfPeriodS } = values;
  if (!activity || !isLedBySwell(activity)) {
    return <WindPair windKt={windKt} gustKt={gustKt} size={size} />;
  }
  const tileProps = { size, isSwell: surfHeightM !== null };
  return (
    <View style={tileStyles.pair}>
      <ValueTile
        side="left"
        value={formatHeightValue(surfHeightM)}
        unit={heightUnitLabel}
        {...tileProps}
      />
      {/* Flat water has a period of 0, which means none. */}
      <ValueTile
        side="right"
        value={formatPeriodValue(surfPeriodS || null)}
        unit={periodUnitLabel}
        {...tileProps}
      />
    </View>
  );
}

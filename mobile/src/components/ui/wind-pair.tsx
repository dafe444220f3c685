import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/use-formatter';

import { tileStyles, ValueTile, type TileSize } from './value-tile';

interface WindPairProps {
  windKt: number | null;
  gustKt: number | null;
  /** Small tiles omit the unit. */
  size?: TileSize;
  /** Draws grey tiles, for an outdated reading. */
  isMuted?: boolean;
}

/** Mean wind and gust, side by side, in the rider's unit. */
export function WindPair({ windKt, gustKt, size = 'large', isMuted }: WindPairProps) {
  const { t } = useTranslation();
  const { formatSpeedValue, speedUnitLabel } = useFormatter();
  const hasUnits = size !== 'small';
  return (
    <View style={tileStyles.pair}>
      <ValueTile
        side="left"
        size={size}
        windKt={isMuted ? null : windKt}
        value={formatSpeedValue(windKt)}
        unit={hasUnits ? speedUnitLabel : undefined}
      />
      <ValueTile
        side="right"
        size={size}
        windKt={isMuted ? null : gustKt}
        value={formatSpeedValue(gustKt)}
        unit={hasUnits ? t('wind.gust') : undefined}
      />
    </View>
  );
}

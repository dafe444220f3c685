import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatWaves } from '@/components/forecast/format-waves';
import { AppText } from '@/components/ui/app-text';
import { LeadingPair } from '@/components/ui/leading-pair';
import { WavesIcon } from '@/components/ui/sport-icon';
import { WindArrow } from '@/components/ui/wind-arrow';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { isLedBySwell, type Activity } from '@/domain/activity';
import type { ForecastHour } from '@/domain/forecast/forecast';
import type { Spot } from '@/domain/spot';
import type { SpotConditions } from '@/domain/verdict/spot-conditions';
import { useFormatter } from '@/hooks/use-formatter';
import { capitalize } from '@/lib/capitalize';

interface MeasureProps {
  hour: ForecastHour;
  /** Its sport chooses the leading measure. Without one, the wind leads. */
  activity: Activity | undefined;
}

/** The tiles of the wind or the swell, and its direction. */
export function LeadingMeasure({ hour, activity }: MeasureProps) {
  const { formatDirection } = useFormatter();
  const dirDeg = activity && isLedBySwell(activity) ? hour.surfDirDeg : hour.dirDeg;
  return (
    <View testID="leading-measure" style={styles.leading}>
      <LeadingPair activity={activity} values={hour} />
      {dirDeg !== null && (
        <View style={styles.direction}>
          <WindArrow dirDeg={dirDeg} />
          <AppText variant="micro" color="textSecondary" isDense>
            {formatDirection(dirDeg)}
          </AppText>
        </View>
      )}
    </View>
  );
}

interface OtherMeasuresProps extends MeasureProps {
  spot: Spot;
  conditions: SpotConditions;
}

/** A nearby station's reading, and whichever of the wind and the swell does not lead. */
export function OtherMeasures({ spot, hour, activity, conditions }: OtherMeasuresProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDirection, formatSpeed } = formatter;
  const station = conditions.liveWind?.station;
  const shoreText = formatter.formatShoreAngle(hour.dirDeg, conditions.exposure);
  const windText = `${formatSpeed(hour.windKt)} ${formatDirection(hour.dirDeg)}`;
  const swellText = formatWaves(formatter, hour.swellM, hour.swellPeriodS);

  return (
    <View style={styles.others}>
      {station && (
        <AppText
          variant="captionStrong"
          color="brand"
          aria-label={t('spots.stops.liveWind', {
            station: station.name,
            reading: formatter.formatWindAndGust(station.windKt, station.gustKt),
          })}
        >
          {`●\u00A0${t('spots.liveWind', { wind: formatSpeed(station.windKt) })}`}
        </AppText>
      )}
      {activity && isLedBySwell(activity) ? (
        <View style={styles.item}>
          <WindArrow dirDeg={hour.dirDeg} size={13} color="textSecondary" />
          <Caption text={shoreText ? `${windText}, ${shoreText}` : windText} />
        </View>
      ) : (
        <>
          {shoreText && <Caption text={capitalize(shoreText)} />}
          <View style={styles.item}>
            <WavesIcon size={14} />
            <Caption text={spot.isFlatWater ? t('spots.flatWater') : swellText} />
          </View>
        </>
      )}
    </View>
  );
}

function Caption({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.caption}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TARGET_SIZE },
  direction: { alignItems: 'center', minWidth: 22 },
  others: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  item: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
  caption: { flexShrink: 1 },
});

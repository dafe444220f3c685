import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { tileStyles } from '@/components/ui/value-tile';
import type { SessionTrack } from '@/domain/sessions/session-track';
import { useFormatter } from '@/hooks/use-formatter';

/** The distance and the best speed, as items of the parent's row. */
export function TrackFigures({ track: { distanceM, bestSpeedKt } }: { track: SessionTrack }) {
  const { t } = useTranslation();
  const { formatDistanceValue, distanceUnitLabel, formatSpeedValue, speedUnitLabel } =
    useFormatter();
  return (
    <>
      <Figure
        value={formatDistanceValue(distanceM)}
        unit={distanceUnitLabel}
        label={t('log.track.distance')}
      />
      {bestSpeedKt !== null && (
        <Figure
          value={formatSpeedValue(bestSpeedKt, 1)}
          unit={speedUnitLabel}
          label={t('log.track.bestSpeed')}
        />
      )}
    </>
  );
}

export function Figure({ value, unit, label }: { value: string; unit?: string; label: string }) {
  return (
    <View
      accessible
      aria-label={[value, unit, label].filter(Boolean).join(' ')}
      style={styles.figure}
    >
      <AppText variant="valueLarge" isDense>
        {value}
        {unit && (
          <AppText variant="unit" isDense style={tileStyles.unit}>
            {` ${unit}`}
          </AppText>
        )}
      </AppText>
      <AppText variant="caption" color="textSecondary" isDense>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
});

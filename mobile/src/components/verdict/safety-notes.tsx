import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { Activity } from '@/domain/activity';
import type { ForecastHour } from '@/domain/forecast/forecast';
import { listSkippedStops } from '@/domain/verdict/outlook';
import type { SpotConditions } from '@/domain/verdict/spot-conditions';

export function SafetyStopLine({ text }: { text: string }) {
  return (
    <View style={styles.line}>
      <Icon name="warning" size={15} color="onNo" />
      <AppText variant="captionStrong" color="onNo" style={styles.lineText}>
        {text}
      </AppText>
    </View>
  );
}

interface SkippedStopLinesProps {
  spotId: string;
  conditions: SpotConditions;
  hours: ForecastHour[];
  activities: Activity[];
}

/** Names the safety stops that the verdicts of `hours` leave out. */
export function SkippedStopLines({ spotId, conditions, hours, activities }: SkippedStopLinesProps) {
  const { t } = useTranslation();
  const stopsWithoutData = listSkippedStops(hours, activities, conditions).filter(
    (stop) => stop !== 'offshore',
  );
  const isOffshoreSkipped =
    conditions.orientationDeg === null && activities.some((activity) => activity.avoidsOffshore);
  return (
    <>
      {stopsWithoutData.map((stop) => (
        <View key={stop} style={styles.line}>
          <Icon name="help-circle-outline" size={15} />
          <AppText variant="caption" color="textSecondary" style={styles.lineText}>
            {t(`spots.skippedStops.${stop}`)}
          </AppText>
        </View>
      ))}
      {isOffshoreSkipped && <OrientationLink spotId={spotId} />}
    </>
  );
}

function OrientationLink({ spotId }: { spotId: string }) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={`${t('spots.offshoreUnchecked')} ${t('spots.setOrientation')}`}
      onPress={() => router.push(`/spot/${spotId}`)}
      style={[styles.line, styles.link]}
    >
      <Icon name="compass-outline" size={15} />
      <AppText variant="caption" color="textSecondary" style={styles.lineText}>
        {t('spots.offshoreUnchecked')}{' '}
        <AppText variant="captionStrong" color="brand">
          {t('spots.setOrientation')}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  lineText: { flex: 1 },
  // Negative margins cancel the empty part of the 44-point target.
  link: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});

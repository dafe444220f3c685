import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActivityPill } from '@/components/ui/activity-pill';
import { PillStrip } from '@/components/ui/pill';
import { SPACING } from '@/constants/theme';
import type { Activity } from '@/domain/activity';
import { useColors } from '@/hooks/use-colors';
import { updateForecastSelection } from '@/stores/forecast-selection';

import { ModelButton, ModelOptions } from './model-selector';

interface ActivityBarProps {
  activities: Activity[];
  activityId: string | undefined;
}

/** Chooses the activity that the page judges, and the model that it reads. */
export function ActivityBar({ activities, activityId }: ActivityBarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [showsModels, setShowsModels] = useState(false);
  return (
    <View style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <View style={styles.row}>
        <PillStrip label={t('forecast.activity')} style={styles.pills}>
          {activities.map((activity) => (
            <ActivityPill
              key={activity.id}
              activity={activity}
              isSelected={activity.id === activityId}
              onPress={() => updateForecastSelection({ activityId: activity.id })}
            />
          ))}
        </PillStrip>
        <LinearGradient
          colors={[`${colors.card}00`, colors.card]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.fade}
        />
        <ModelButton isExpanded={showsModels} onPress={() => setShowsModels(!showsModels)} />
      </View>
      {showsModels && <ModelOptions />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  pills: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  // Overlaps the strip's end padding, so that a pill fades out instead of being cut.
  fade: {
    alignSelf: 'stretch',
    width: SPACING.lg,
    marginLeft: -SPACING.lg,
    marginRight: SPACING.xs,
    pointerEvents: 'none',
  },
});

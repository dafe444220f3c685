import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActivityPill } from '@/components/ui/activity-pill';
import { AppText } from '@/components/ui/app-text';
import { PillStrip } from '@/components/ui/pill';
import { SPACING } from '@/constants/theme';
import type { Activity } from '@/domain/activity';
import { DAY_MS } from '@/domain/time';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { updateForecastSelection } from '@/stores/forecast-selection';

import type { ForecastView } from './forecast-view';

/** Chooses the activity that the page judges, and dates the forecast. */
export function ActivityBar({ view, activities }: { view: ForecastView; activities: Activity[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatAge, formatTime } = useFormatter();
  const now = useNow();
  const { fetchedAt, timeZone } = view.forecast;
  const time =
    now - fetchedAt < DAY_MS / 2 ? formatTime(fetchedAt, timeZone) : formatAge(fetchedAt, now);
  return (
    <View style={styles.bar}>
      <PillStrip label={t('forecast.activity')} style={styles.pills}>
        {activities.map((activity) => (
          <ActivityPill
            key={activity.id}
            activity={activity}
            isSelected={activity.id === view.activity?.id}
            onPress={() => updateForecastSelection({ activityId: activity.id })}
          />
        ))}
      </PillStrip>
      <LinearGradient
        colors={[`${colors.page}00`, colors.page]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.fade}
      />
      <AppText variant="caption" color="textSecondary" isDense>
        {t('forecast.freshness.updated', { time })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  pills: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  // Overlaps the end of the strip, so that a pill fades out instead of being cut.
  fade: {
    alignSelf: 'stretch',
    width: SPACING.xxl,
    marginLeft: -SPACING.xxl,
    marginRight: SPACING.xs,
    pointerEvents: 'none',
  },
});

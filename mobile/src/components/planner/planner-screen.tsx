import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ForecastPlaceholder } from '@/components/forecast/forecast-placeholder';
import { ActivityPill } from '@/components/ui/activity-pill';
import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { PillStrip } from '@/components/ui/pill';
import { BackButton, Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import type { Activity } from '@/domain/activity';
import type { Spot } from '@/domain/spot';
import { usePlanner } from '@/hooks/forecast/use-planner';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import { useActivities } from '@/stores/activities';
import { useSpots } from '@/stores/spots';

import { PlannerList } from './planner-list';

export function PlannerScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('planner.title')}
      headerLeft={<BackButton />}
      headerRight={
        <IconButton
          icon="notifications-outline"
          label={t('alerts.title')}
          onPress={() => router.push('/week')}
        />
      }
    >
      <PlannerContent />
    </Screen>
  );
}

/** Returns `activities` with those that a spot has first. */
function sortByUse(activities: Activity[], spots: Spot[]): Activity[] {
  const usedIds = new Set(spots.flatMap((spot) => spot.activityIds));
  return [...activities].sort((a, b) => Number(usedIds.has(b.id)) - Number(usedIds.has(a.id)));
}

function openSpotForm(): void {
  router.push('/spot/new');
}

function PlannerContent() {
  const { t } = useTranslation();
  const colors = useColors();
  const { activityId } = useLocalSearchParams<{ activityId?: string }>();
  const spots = useSpots();
  const activities = sortByUse(useActivities(), spots);
  const selectedActivity = activities.find(({ id }) => id === activityId) ?? activities[0];

  if (spots.length === 0) {
    return (
      <EmptyState
        icon="calendar"
        title={t('forecast.empty.title')}
        message={t('forecast.empty.message')}
        action={{ label: t('spots.add'), onPress: openSpotForm }}
      />
    );
  }
  if (!selectedActivity) {
    return (
      <EmptyState
        icon="calendar"
        title={t('planner.noActivities.title')}
        message={t('planner.noActivities.message')}
        action={{
          label: t('planner.noActivities.action'),
          onPress: () => router.push('/activity/new'),
        }}
      />
    );
  }
  return (
    <>
      <PillStrip
        label={t('forecast.activity')}
        style={[styles.pills, { backgroundColor: colors.card, borderColor: colors.border }]}
      >
        {activities.map((activity) => (
          <ActivityPill
            key={activity.id}
            activity={activity}
            isSelected={activity === selectedActivity}
            onPress={() => router.setParams({ activityId: activity.id })}
          />
        ))}
      </PillStrip>
      <ActivityPlanner spots={spots} activities={activities} activity={selectedActivity} />
    </>
  );
}

interface ActivityPlannerProps {
  spots: Spot[];
  activities: Activity[];
  activity: Activity;
}

function ActivityPlanner({ spots, activities, activity }: ActivityPlannerProps) {
  const { t } = useTranslation();
  const { formatActivityName } = useFormatter();
  const planner = usePlanner(spots, activities, activity);

  if (
    planner.rows.length === 0 &&
    spots.some(({ activityIds }) => activityIds.includes(activity.id))
  ) {
    return (
      <EmptyState
        icon="pause"
        title={t('planner.allPaused.title')}
        message={t('planner.allPaused.message')}
      />
    );
  }
  if (planner.rows.length === 0) {
    return (
      <EmptyState
        icon="location"
        title={t('planner.noSpotForActivity.title', { activity: formatActivityName(activity) })}
        message={t('planner.noSpotForActivity.message')}
        action={{
          label: t('planner.noSpotForActivity.action'),
          onPress: () => router.push(`/activity/spots/${activity.id}`),
        }}
      />
    );
  }
  if (planner.rows.every(({ status }) => status === 'unavailable')) {
    return <ForecastPlaceholder isLoading={false} onRetry={planner.refresh} />;
  }
  return <PlannerList planner={planner} />;
}

const styles = StyleSheet.create({
  pills: { paddingVertical: SPACING.xxs, borderBottomWidth: 1 },
});

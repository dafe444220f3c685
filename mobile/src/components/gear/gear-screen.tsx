import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityPill } from '@/components/ui/activity-pill';
import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListCard } from '@/components/ui/list';
import { PillStrip } from '@/components/ui/pill';
import { BackButton, Screen, ScreenScroll } from '@/components/ui/screen';
import { listActivityGear } from '@/domain/gear';
import { getDefaultActivityIds } from '@/domain/spot-defaults';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import { useActivities } from '@/stores/activities';
import { useGear } from '@/stores/gear';
import { useSpots } from '@/stores/spots';

import { CoverageCard } from './coverage-card';
import { GearRow } from './gear-row';

export function GearScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatActivityName } = useFormatter();
  const activities = useActivities();
  const gear = useGear();
  const spots = useSpots();
  const [selectedId, setSelectedId] = useState(
    () =>
      activities.find(({ id }) => gear.some(({ activityId }) => activityId === id))?.id ??
      getDefaultActivityIds(spots, activities)[0],
  );
  const activity = activities.find(({ id }) => id === selectedId) ?? activities[0];

  if (!activity) {
    return (
      <Screen title={t('gear.title')} headerLeft={<BackButton />}>
        <EmptyState
          icon="bag-handle"
          title={t('gear.noActivities.title')}
          message={t('gear.noActivities.message')}
          action={{
            label: t('gear.noActivities.action'),
            onPress: () => router.push('/activity/new'),
          }}
        />
      </Screen>
    );
  }

  const items = listActivityGear(gear, activity.id);
  const addAction = {
    label: t('gear.add'),
    onPress: () => router.push({ pathname: '/gear/new', params: { activityId: activity.id } }),
  };
  return (
    <Screen
      title={t('gear.title')}
      headerLeft={<BackButton />}
      headerRight={<IconButton icon="add-circle" color="brand" size={32} {...addAction} />}
    >
      <PillStrip label={t('sessionForm.activity')} style={{ backgroundColor: colors.card }}>
        {activities.map((option) => (
          <ActivityPill
            key={option.id}
            activity={option}
            isSelected={option === activity}
            onPress={() => setSelectedId(option.id)}
          />
        ))}
      </PillStrip>
      {items.length > 0 ? (
        <ScreenScroll>
          <ListCard>
            {items.map((item) => (
              <GearRow key={item.id} item={item} />
            ))}
          </ListCard>
          <CoverageCard activity={activity} items={items} />
        </ScreenScroll>
      ) : (
        <EmptyState
          icon="bag-handle"
          title={t('gear.empty.title')}
          message={t('gear.empty.message', { activity: formatActivityName(activity) })}
          action={addAction}
        />
      )}
    </Screen>
  );
}

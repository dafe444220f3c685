import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FormScreen } from '@/components/ui/form-screen';
import { CheckboxRow, ListCard } from '@/components/ui/list';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import type { Activity } from '@/domain/activity';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormatter } from '@/hooks/use-formatter';
import { useRouteRecord } from '@/hooks/use-route-record';
import { setActivitySpots, useActivities, useActivitySpotIds } from '@/stores/activities';
import { useSpots } from '@/stores/spots';

export function ActivitySpotsScreen() {
  const activity = useRouteRecord(useActivities());
  return activity ? <ActivitySpotsForm activity={activity} /> : <NotFoundScreen />;
}

function ActivitySpotsForm({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const name = useFormatter().formatActivityName(activity);
  const spots = useSpots();
  const storedIds = useActivitySpotIds(activity.id);
  const [selectedIds, setSelectedIds] = useState(storedIds);
  const leaveForm = useDiscardGuard(
    spots.some(({ id }) => selectedIds.includes(id) !== storedIds.includes(id)),
  );

  function setSpotSelected(spotId: string, isSelected: boolean): void {
    setSelectedIds((ids) => (isSelected ? [...ids, spotId] : ids.filter((id) => id !== spotId)));
  }

  function saveSpots(): void {
    setActivitySpots(activity.id, selectedIds);
    leaveForm();
  }

  return (
    <FormScreen
      title={t('activities.spots.title')}
      footer={<Button label={t('activities.spots.save')} onPress={saveSpots} />}
    >
      <AppText variant="prose">{t('activities.spots.question', { name })}</AppText>
      {spots.length > 1 && (
        <ListCard>
          <CheckboxRow
            title={t('activities.spots.all')}
            value={selectedIds.length === spots.length}
            onChange={(isSelected) => setSelectedIds(isSelected ? spots.map(({ id }) => id) : [])}
          />
        </ListCard>
      )}
      <ListCard>
        {spots.map((spot) => {
          const isSelected = selectedIds.includes(spot.id);
          const isOnlyActivity = spot.activityIds.length === 1 && storedIds.includes(spot.id);
          return (
            <CheckboxRow
              key={spot.id}
              title={spot.name}
              subtitle={
                isOnlyActivity && !isSelected ? t('activities.spots.lastActivity') : undefined
              }
              value={isSelected}
              onChange={(value) => setSpotSelected(spot.id, value)}
            />
          );
        })}
      </ListCard>
    </FormScreen>
  );
}

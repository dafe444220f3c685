import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/floating-button';
import { ListCard, ListRow } from '@/components/ui/list';
import { BackButton, Screen, ScreenScroll } from '@/components/ui/screen';
import { SportIcon } from '@/components/ui/sport-icon';
import type { Activity } from '@/domain/activity';
import { SECTORS_DEG } from '@/domain/compass';
import { useFormatter } from '@/hooks/use-formatter';
import { useActivities } from '@/stores/activities';

import { useSpotCountText } from './use-spot-count-text';

export function ActivitiesScreen() {
  const { t } = useTranslation();
  const activities = useActivities();
  const addAction = { label: t('activities.add'), onPress: () => router.push('/activity/new') };
  return (
    <Screen title={t('activities.header')} headerLeft={<BackButton />}>
      {activities.length === 0 ? (
        <EmptyState
          icon="options"
          title={t('activities.empty.title')}
          message={t('activities.empty.message')}
          action={addAction}
        />
      ) : (
        <>
          <ScreenScroll contentContainerStyle={styles.content}>
            <Banner tone="info" message={t('activities.notSafetyLimits')} />
            <ListCard>
              {activities.map((activity) => (
                <ActivityRow key={activity.id} activity={activity} />
              ))}
            </ListCard>
          </ScreenScroll>
          <FloatingButton {...addAction} />
        </>
      )}
    </Screen>
  );
}

function ActivityRow({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const { formatActivityName, formatDirection, measures } = useFormatter();
  const { windMinKt, windMaxKt, swellMinM, swellMaxM, swellPeriodMinS, dirsAllowed } = activity;
  const spotCountText = useSpotCountText(activity.id);
  const summaryParts = [
    measures.speed.formatLimitRange(windMinKt, windMaxKt),
    swellMaxM === null
      ? t('activities.summary.anySwell')
      : t('activities.summary.swell', {
          range: measures.height.formatLimitRange(swellMinM ?? 0, swellMaxM),
        }),
    swellPeriodMinS !== null &&
      t('activities.summary.period', { period: measures.period.formatLimit(swellPeriodMinS) }),
    dirsAllowed.length < SECTORS_DEG.length && dirsAllowed.map(formatDirection).join(', '),
  ];
  const summary = summaryParts.filter(Boolean).join(' · ');
  return (
    <ListRow
      icon={<SportIcon sport={activity.sport} size={22} />}
      title={formatActivityName(activity)}
      subtitle={spotCountText ? `${summary}\n${spotCountText}` : summary}
      onPress={() => router.push(`/activity/${activity.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card, SectionTitle } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile, ListCard } from '@/components/ui/list';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { getWindowPath } from '@/lib/window-path';
import type { ScheduledNotification } from '@/services/notifications';
import { useAlertStatus } from '@/stores/alert-status';

import { useAlertTimeText } from './use-alert-time-text';

/** The alerts that have yet to fire, as the phone will show them. */
export function ScheduledAlerts({ isEveningOn }: { isEveningOn: boolean }) {
  const { t } = useTranslation();
  const now = useNow();
  const { scheduled, failure } = useAlertStatus();
  const pendingAlerts = scheduled.filter(({ fireAt }) => fireAt > now);
  // After a failure, an empty list says nothing about the forecast.
  if (pendingAlerts.length === 0 && failure) return null;
  return (
    <>
      <SectionTitle title={t('alerts.scheduled.title')} />
      {pendingAlerts.length === 0 ? (
        <Card>
          <AppText color="textSecondary">
            {t(isEveningOn ? 'alerts.scheduled.none' : 'alerts.scheduled.changesOnly')}
          </AppText>
        </Card>
      ) : (
        <ListCard>
          {pendingAlerts.map((notification) => (
            <AlertRow key={notification.id} {...notification} />
          ))}
        </ListCard>
      )}
    </>
  );
}

function AlertRow({ title, body, fireAt, target }: ScheduledNotification) {
  const timeText = useAlertTimeText()(fireAt);
  return (
    <Touchable
      testID="alert-row"
      label={[timeText, title, body].join(', ')}
      onPress={() => router.push(getWindowPath(target))}
      style={styles.row}
    >
      <IconTile>
        <Icon name="notifications-outline" color="brand" />
      </IconTile>
      <View style={styles.texts}>
        <AppText variant="caption" color="textSecondary">
          {timeText}
        </AppText>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption">{body}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: SPACING.xxs },
});

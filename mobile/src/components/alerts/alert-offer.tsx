import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/list';
import { SPACING } from '@/constants/theme';
import type { SpotWindow } from '@/domain/planner/planner';
import { useFormatter } from '@/hooks/use-formatter';
import { capitalize } from '@/lib/capitalize';
import { updateAlertSettings } from '@/stores/settings';

import { PermissionBanner } from './permission-banner';
import { useAlerts } from './use-alerts';

/** Offers alerts until the rider answers, if a favourite has a likely window after today. */
export function AlertOffer({ windows }: { windows: SpotWindow[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const alerts = useAlerts();
  const spotWindow = windows.find(
    ({ spot, dayIndex, confidence }) => spot.favourite && dayIndex > 0 && confidence === 'likely',
  );

  if (alerts.wasRefused && alerts.isBlocked) return <PermissionBanner alerts={alerts} />;
  if (alerts.settings.wasOffered || alerts.isOn || !spotWindow) return null;
  const { spot, window, timeZone } = spotWindow;

  async function acceptOffer(): Promise<void> {
    if (await alerts.enableAlerts({ isEveningOn: true, isChangeOn: true })) router.push('/week');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <IconTile>
          <Icon name="notifications-outline" color="brand" />
        </IconTile>
        <View style={styles.texts}>
          <AppText variant="strong">
            {t('alerts.offer.title', {
              day: capitalize(formatDate(window.start, 'weekday', timeZone)),
              spot: spot.name,
            })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('alerts.offer.message')}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <TextButton
          color="textSecondary"
          label={t('alerts.offer.decline')}
          onPress={() => updateAlertSettings({ wasOffered: true })}
        />
        <TextButton label={t('alerts.offer.accept')} onPress={() => void acceptOffer()} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
  content: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xl,
  },
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/list';
import { QUIET_END_MINUTE, QUIET_START_MINUTE } from '@/domain/alerts/change-alerts';
import { MINUTE_MS } from '@/domain/time';
import { useFormatter } from '@/hooks/use-formatter';
import { useAlertStatus } from '@/stores/alert-status';
import { updateAlertSettings } from '@/stores/settings';

import { AlertNotices } from './alert-notices';
import { EveningTimeField } from './evening-time-field';
import { ScheduledAlerts } from './scheduled-alerts';
import { useAlertTimeText } from './use-alert-time-text';
import { useAlerts } from './use-alerts';

export function AlertsSection() {
  const { t } = useTranslation();
  const { formatShortTime } = useFormatter();
  const formatMinuteOfDay = (minutes: number) => formatShortTime(minutes * MINUTE_MS, 'UTC');
  const formatAlertTime = useAlertTimeText();
  const checkedAt = useAlertStatus((status) => status.checkedAt);
  const alerts = useAlerts();
  const { isEveningOn, eveningMinutes, isChangeOn } = alerts.settings;

  function setSwitch(name: 'isEveningOn' | 'isChangeOn', isOn: boolean): void {
    if (isOn) void alerts.enableAlerts({ [name]: true });
    else updateAlertSettings({ [name]: false });
  }

  const statusTexts = [
    alerts.isActive &&
      (checkedAt === null
        ? t('alerts.neverChecked')
        : t('alerts.lastChecked', { time: formatAlertTime(checkedAt) })),
    alerts.isBackgroundAvailable && t('alerts.background'),
  ].filter(Boolean);

  return (
    <>
      <Card
        title={t('alerts.title')}
        info={t('alerts.info', {
          quietStart: formatMinuteOfDay(QUIET_START_MINUTE),
          quietEnd: formatMinuteOfDay(QUIET_END_MINUTE),
        })}
      >
        <View>
          <SwitchRow
            title={t('alerts.evening.title')}
            subtitle={t('alerts.evening.hint', {
              time: formatMinuteOfDay(eveningMinutes),
            })}
            value={isEveningOn}
            onChange={(isOn) => setSwitch('isEveningOn', isOn)}
          />
          {isEveningOn && (
            <EveningTimeField
              minutes={eveningMinutes}
              onChange={(minutes) => updateAlertSettings({ eveningMinutes: minutes })}
            />
          )}
          <SwitchRow
            title={t('alerts.change.title')}
            subtitle={t('alerts.change.hint')}
            value={isChangeOn}
            onChange={(isOn) => setSwitch('isChangeOn', isOn)}
          />
        </View>
        <AlertNotices alerts={alerts} />
        {statusTexts.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {statusTexts.join(' ')}
          </AppText>
        )}
      </Card>
      {alerts.isActive && checkedAt !== null && <ScheduledAlerts isEveningOn={isEveningOn} />}
    </>
  );
}

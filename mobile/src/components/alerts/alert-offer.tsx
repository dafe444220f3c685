import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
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
  return (
    <Banner
      tone="info"
      icon="notifications-outline"
      message={t('alerts.offer.message', {
        day: capitalize(formatDate(window.start, 'weekday', timeZone)),
        spot: spot.name,
      })}
      action={{
        label: t('alerts.offer.accept'),
        onPress: () => void alerts.enableAlerts({ isEveningOn: true, isChangeOn: true }),
      }}
      secondaryAction={{
        label: t('alerts.offer.decline'),
        onPress: () => updateAlertSettings({ wasOffered: true }),
      }}
    />
  );
}

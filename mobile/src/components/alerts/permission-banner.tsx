import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';

import type { Alerts } from './use-alerts';

/** Says that notifications are not allowed, with the action that can allow them. */
export function PermissionBanner({ alerts }: { alerts: Alerts }) {
  const { t } = useTranslation();
  const canPrompt = alerts.permission === 'undetermined' && !alerts.wasRefused;
  return (
    <Banner
      icon="notifications-off-outline"
      isAnnounced={alerts.wasRefused}
      message={t(canPrompt ? 'alerts.notices.undetermined' : 'alerts.notices.denied')}
      action={
        canPrompt
          ? { label: t('alerts.notices.allow'), onPress: () => void alerts.enableAlerts({}) }
          : { label: t('position.openSettings'), onPress: alerts.openSettings }
      }
    />
  );
}

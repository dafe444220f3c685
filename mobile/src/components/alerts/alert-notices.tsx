import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useAlertStatus } from '@/stores/alert-status';
import { useSpots } from '@/stores/spots';

import { PermissionBanner } from './permission-banner';
import type { Alerts } from './use-alerts';

/** Lists what keeps alerts from reaching the rider. */
export function AlertNotices({ alerts }: { alerts: Alerts }) {
  const { t } = useTranslation();
  const failure = useAlertStatus((status) => status.failure);
  const favourites = useSpots().filter(({ favourite }) => favourite);
  const { isBlocked, isActive, isBackgroundAvailable } = alerts;
  return (
    <>
      {isBlocked && <PermissionBanner alerts={alerts} />}
      {favourites.every(({ isPaused }) => isPaused) && (
        <Banner
          tone={isActive ? 'warning' : 'info'}
          icon="star-outline"
          message={t(`alerts.notices.${favourites.length === 0 ? 'noFavourite' : 'allPaused'}`)}
        />
      )}
      {isActive && !isBackgroundAvailable && <Banner message={t('alerts.notices.restricted')} />}
      {isActive && failure && <Banner message={t(`alerts.failures.${failure}`)} />}
    </>
  );
}

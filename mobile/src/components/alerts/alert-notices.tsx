import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SpotPickerSheet } from '@/components/spots/spot-picker-sheet';
import { Banner } from '@/components/ui/banner';
import { useAlertStatus } from '@/stores/alert-status';
import { toggleFavourite, useSpots } from '@/stores/spots';

import { PermissionBanner } from './permission-banner';
import type { Alerts } from './use-alerts';

/** Lists what keeps alerts from reaching the rider. */
export function AlertNotices({ alerts }: { alerts: Alerts }) {
  const { t } = useTranslation();
  const failure = useAlertStatus((status) => status.failure);
  const spots = useSpots();
  const favourites = spots.filter(({ favourite }) => favourite);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pickAction = { label: t('forecast.chooseSpot'), onPress: () => setIsPickerOpen(true) };
  const { isBlocked, isActive, isBackgroundAvailable } = alerts;
  return (
    <>
      {isBlocked && <PermissionBanner alerts={alerts} />}
      {favourites.every(({ isPaused }) => isPaused) && (
        <Banner
          tone={isActive ? 'warning' : 'info'}
          icon="star-outline"
          message={t(`alerts.notices.${favourites.length === 0 ? 'noFavourite' : 'allPaused'}`)}
          action={favourites.length === 0 && spots.length > 0 ? pickAction : undefined}
        />
      )}
      {isPickerOpen && (
        <SpotPickerSheet
          selectedSpotId={null}
          onSelect={toggleFavourite}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {isActive && !isBackgroundAvailable && <Banner message={t('alerts.notices.restricted')} />}
      {isActive && failure && <Banner message={t(`alerts.failures.${failure}`)} />}
    </>
  );
}

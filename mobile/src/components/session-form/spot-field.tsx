import { router } from 'expo-router';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SpotPickerSheet } from '@/components/spots/spot-picker-sheet';
import { Banner } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { ListCard, ListRow } from '@/components/ui/list';
import type { Spot } from '@/domain/spot';
import { copySpot, type SessionFormValues } from '@/lib/forms/session-form';
import { useSpots } from '@/stores/spots';

import { FormField } from './form-field';

/** `initialValues` has the session's copy of its spot, which can differ from the stored spot. */
export function SpotField({ initialValues }: { initialValues: SessionFormValues }) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<SessionFormValues>();
  const [spotId, { name, lat, lon, timeZone }] = useWatch({ control, name: ['spotId', 'spot'] });
  const spots = useSpots();
  const hasSpots = spots.length > 0;
  const movedSpot = spots.find(
    (spot) => spot.id === spotId && (spot.lat !== lat || spot.lon !== lon),
  );
  const [isOpen, setIsOpen] = useState(false);

  function applySelection(selection: Pick<SessionFormValues, 'spotId' | 'spot'>): void {
    setValue('spotId', selection.spotId, { shouldDirty: true });
    setValue('spot', selection.spot, { shouldDirty: true });
  }

  function selectSpot(spot: Spot): void {
    if (spot.id === spotId) return;
    applySelection(spot.id === initialValues.spotId ? initialValues : copySpot(spot));
  }

  return (
    <FormField label={t('sessionForm.spot')}>
      <ListCard>
        <ListRow
          title={name}
          icon={<Icon name="location-outline" color="brand" />}
          onPress={() => (hasSpots ? setIsOpen(true) : router.push('/spot/new'))}
        />
      </ListCard>
      {movedSpot && (
        <Banner
          tone="info"
          message={t('sessionForm.movedSpot.message')}
          action={{
            label: t('sessionForm.movedSpot.action'),
            // Without `timeZone`, the times would shift to the phone's zone until a forecast loads.
            onPress: () =>
              applySelection({ spotId, spot: { ...copySpot(movedSpot).spot, timeZone } }),
          }}
        />
      )}
      {isOpen && (
        <SpotPickerSheet
          selectedSpotId={spotId}
          onSelect={selectSpot}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FormField>
  );
}

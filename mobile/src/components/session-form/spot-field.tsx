import { router } from 'expo-router';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SpotPickerSheet } from '@/components/spots/spot-picker-sheet';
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
  const [spotId, name] = useWatch({ control, name: ['spotId', 'spot.name'] });
  const hasSpots = useSpots().length > 0;
  const [isOpen, setIsOpen] = useState(false);

  function selectSpot(spot: Spot): void {
    const selection = spot.id === initialValues.spotId ? initialValues : copySpot(spot);
    setValue('spotId', selection.spotId, { shouldDirty: true });
    setValue('spot', selection.spot, { shouldDirty: true });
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

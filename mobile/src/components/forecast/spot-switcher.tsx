import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SpotPickerSheet } from '@/components/spots/spot-picker-sheet';
import { Icon } from '@/components/ui/icon';
import { HeaderTitle } from '@/components/ui/screen';
import { Touchable } from '@/components/ui/touchable';
import type { Spot } from '@/domain/spot';
import { updateSettings } from '@/stores/settings';

/** The header title. Switching keeps the day, activity and model, to compare spots. */
export function SpotSwitcher({ spot }: { spot: Spot }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        label={t('forecast.switchSpot', { name: spot.name })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <HeaderTitle title={spot.name} />
        <Icon name="chevron-down" size={18} color="text" />
      </Touchable>
      {isOpen && (
        <SpotPickerSheet
          selectedSpotId={spot.id}
          showsVerdicts
          onSelect={({ id }) => updateSettings({ lastSpotId: id })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center' },
});

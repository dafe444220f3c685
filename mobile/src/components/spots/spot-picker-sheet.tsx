import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { DividedList, ListRow } from '@/components/ui/list';
import { Sheet } from '@/components/ui/sheet';
import type { Spot } from '@/domain/spot';
import { useSpots } from '@/stores/spots';

interface SpotPickerSheetProps {
  selectedSpotId: string | null;
  onSelect: (spot: Spot) => void;
  onClose: () => void;
}

export function SpotPickerSheet({ selectedSpotId, onSelect, onClose }: SpotPickerSheetProps) {
  const { t } = useTranslation();
  const spots = useSpots();
  return (
    <Sheet title={t('forecast.chooseSpot')} onClose={onClose}>
      <DividedList>
        {spots.map((spot) => (
          <ListRow
            key={spot.id}
            title={spot.name}
            icon={<Icon name={spot.favourite ? 'star' : 'location-outline'} color="brand" />}
            isSelected={spot.id === selectedSpotId}
            onPress={() => {
              onSelect(spot);
              onClose();
            }}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}

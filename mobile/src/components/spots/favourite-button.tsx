import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import type { Spot } from '@/domain/spot';
import { toggleFavourite } from '@/stores/spots';

export function FavouriteButton({ spot, onLongPress }: { spot: Spot; onLongPress?: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={spot.favourite ? 'star' : 'star-outline'}
      color={spot.favourite ? 'star' : 'textSecondary'}
      label={t(spot.favourite ? 'spots.unstar' : 'spots.star', { name: spot.name })}
      onPress={() => {
        void selectionAsync();
        toggleFavourite(spot);
      }}
      onLongPress={onLongPress}
    />
  );
}

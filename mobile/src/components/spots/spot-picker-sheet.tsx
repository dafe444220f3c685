import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { DividedList, ListRow } from '@/components/ui/list';
import { Sheet } from '@/components/ui/sheet';
import { VerdictBadge } from '@/components/ui/verdict';
import type { Spot } from '@/domain/spot';
import { pickBestVerdict } from '@/domain/verdict/card-outlook';
import { useSpotState } from '@/hooks/forecast/use-spot-states';
import { useSetting } from '@/stores/settings';
import { useSpots } from '@/stores/spots';

import { useCardVerdicts } from './use-card-verdicts';

interface SpotPickerSheetProps {
  selectedSpotId: string | null;
  /** Adds each spot's best verdict in the next three hours, as on its card. */
  showsVerdicts?: boolean;
  onSelect: (spot: Spot) => void;
  onClose: () => void;
}

export function SpotPickerSheet(props: SpotPickerSheetProps) {
  const { selectedSpotId, showsVerdicts, onSelect, onClose } = props;
  const { t } = useTranslation();
  const spots = useSpots();
  const Row = showsVerdicts ? VerdictRow : SpotRow;
  return (
    <Sheet
      title={t('forecast.chooseSpot')}
      subtitle={showsVerdicts ? t('spots.pickerVerdicts') : undefined}
      onClose={onClose}
    >
      <DividedList>
        {spots.map((spot) => (
          <Row
            key={spot.id}
            spot={spot}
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

interface RowProps {
  spot: Spot;
  isSelected: boolean;
  onPress: () => void;
}

function SpotRow({ spot, ...rowProps }: RowProps) {
  const icon = <Icon name={spot.favourite ? 'star' : 'location-outline'} color="brand" />;
  return <ListRow title={spot.name} icon={icon} {...rowProps} />;
}

function VerdictRow({ spot, ...rowProps }: RowProps) {
  const state = useSpotState(spot, useSetting('defaultModel'));
  const verdict = pickBestVerdict(useCardVerdicts(state).verdicts);
  if (!verdict) return <SpotRow spot={spot} {...rowProps} />;
  const icon = <VerdictBadge level={verdict.level} size={26} />;
  return <ListRow title={spot.name} subtitle={verdict.text} icon={icon} {...rowProps} />;
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Pill, PillWrap } from '@/components/ui/pill';
import { getSector } from '@/domain/compass';
import type { Shore } from '@/domain/shore/shore';
import { updateSpot } from '@/stores/spots';

interface SidePillsProps {
  shore: Shore;
  orientationDeg: number | null;
  onChange: (orientationDeg: number) => void;
}

/** One pill for each side of `shore`, which selects that side's bearing. */
export function SidePills({ shore, orientationDeg, onChange }: SidePillsProps) {
  const { t } = useTranslation();
  const sidesDeg = shore.facingsDeg
    .map((facingDeg) => Math.round(facingDeg) % 360)
    // Western sides come first, as they lie on the map.
    .sort((a, b) => b - a);
  return (
    <PillWrap label={t('spotForm.shore.twoSided.title')}>
      {sidesDeg.map((sideDeg) => (
        <Pill
          key={sideDeg}
          label={t(`spotForm.shore.sides.${getSector(sideDeg)}`)}
          isSelected={sideDeg === orientationDeg}
          onPress={() => onChange(sideDeg)}
        />
      ))}
    </PillWrap>
  );
}

/** Asks for the launch side of a stored two-sided spot, and stores it as the orientation. */
export function SidePicker({ spotId, shore }: { spotId: string; shore: Shore }) {
  const { t } = useTranslation();
  return (
    <View>
      <AppText variant="strong">{t('spotForm.shore.twoSided.title')}</AppText>
      <AppText variant="caption" color="textSecondary">
        {t('spotForm.shore.twoSided.message')}
      </AppText>
      <SidePills
        shore={shore}
        orientationDeg={null}
        onChange={(orientationDeg) => updateSpot(spotId, { orientationDeg })}
      />
    </View>
  );
}

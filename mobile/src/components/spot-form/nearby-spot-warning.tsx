import { useTranslation } from 'react-i18next';

import { useEnteredPosition } from '@/components/position-picker/use-entered-position';
import { Banner } from '@/components/ui/banner';
import { findNearest, NEARBY_SPOT_RADIUS_M } from '@/domain/distance';
import type { Spot } from '@/domain/spot';
import { useFormatter } from '@/hooks/use-formatter';

/** Shows the nearest of `otherSpots` when the entered position probably duplicates it. */
export function NearbySpotWarning({ otherSpots }: { otherSpots: Spot[] }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const position = useEnteredPosition();
  const nearest = position && findNearest(position, otherSpots, NEARBY_SPOT_RADIUS_M);
  if (!nearest) return null;
  return (
    <Banner
      isAnnounced
      message={t('spotForm.nearby', {
        distance: formatDistance(nearest.distanceM),
        name: nearest.candidate.name,
      })}
    />
  );
}

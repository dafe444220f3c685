import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import type { SeaStatus } from '@/domain/forecast/forecast';
import { updateSpot } from '@/stores/spots';

interface SeaNoticeProps {
  spotId: string;
  seaStatus: SeaStatus;
  onRetry: () => unknown;
}

/** Says why a spot has no wave data, with the action that resolves it. */
export function SeaNotice({ spotId, seaStatus, onRetry }: SeaNoticeProps) {
  const { t } = useTranslation();
  if (seaStatus === 'absent') {
    return (
      <Banner
        tone="info"
        icon="water-outline"
        message={t('forecast.sea.absent')}
        action={{
          label: t('forecast.sea.confirmFlat'),
          onPress: () => updateSpot(spotId, { isFlatWater: true }),
        }}
      />
    );
  }
  if (seaStatus === 'failed' || seaStatus === 'partial') {
    return (
      <Banner
        message={t(`forecast.sea.${seaStatus}`)}
        action={{ label: t('actions.retry'), onPress: () => void onRetry() }}
      />
    );
  }
  return null;
}

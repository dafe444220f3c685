import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { MAX_PIN_MOVE_M } from '@/domain/position-settings';
import { useFormatter } from '@/hooks/use-formatter';

import { usePositionSettings } from './use-position-settings';

/** Names the settings that no longer hold because the pin has moved away from them. */
export function MovedPinNotice() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { clearedNames } = usePositionSettings();
  if (clearedNames.length === 0) return null;
  return (
    <Banner
      isAnnounced
      message={t('spotForm.moved.message', {
        distance: formatDistance(MAX_PIN_MOVE_M),
        settings: clearedNames.map((name) => t(`spotForm.moved.${name}`)).join(', '),
      })}
    />
  );
}

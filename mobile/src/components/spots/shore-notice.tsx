import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import type { Activity } from '@/domain/activity';
import { useFormatter } from '@/hooks/use-formatter';
import type { SpotState } from '@/queries/spot-state';
import { requestConfirmation } from '@/stores/confirmation';
import { updateSpot } from '@/stores/spots';

interface ShoreNoticeProps {
  result: SpotState;
  activities: Activity[];
  onSetOrientation: () => void;
}

/** Says why offshore wind is unknown at a spot, with the actions that resolve it. */
export function ShoreNotice({ result, activities, onSetOrientation }: ShoreNoticeProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { spot, shore } = result;
  const { shoreUncertainty } = result.conditions;
  const action = { label: t('spots.setOrientation'), onPress: onSetOrientation };
  if (shore === 'failed') return <Banner message={t('spots.shoreUnreadable')} action={action} />;
  if (!shore || shore === 'loading' || !shoreUncertainty) return null;
  if (spot.isOffshoreSafe || !activities.some(({ avoidsOffshore }) => avoidsOffshore)) return null;

  async function confirmOffshoreSafe(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('spots.confirmSafe.title'),
      message: t('spots.confirmSafe.message'),
      confirmLabel: t('spots.confirmSafe.action'),
      isDestructive: true,
    });
    if (isConfirmed) updateSpot(spot.id, { isOffshoreSafe: true });
  }

  const markSafeAction = { label: t('spots.markSafe'), onPress: () => void confirmOffshoreSafe() };
  return (
    <Banner
      message={t(`spots.shoreUncertain.${shoreUncertainty}`, {
        distance: formatDistance(shore.setbackM),
      })}
      action={action}
      // Near known open water, turning the stop off must not be the quickest way to a verdict.
      secondaryAction={shoreUncertainty === 'distant' ? undefined : markSafeAction}
    />
  );
}

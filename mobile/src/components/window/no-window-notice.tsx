import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Skeleton } from '@/components/ui/skeleton';
import { findLimitingFactor } from '@/domain/planner/limiting-factors';
import { HOUR_MS } from '@/domain/time';
import type { WindowTarget } from '@/hooks/forecast/use-current-window';
import { useNow } from '@/hooks/use-now';
import type { PlannerRowState } from '@/queries/planner-rows';
import type { SpotState } from '@/queries/spot-state';

const SKELETON_BLOCKS = [{ height: 44 }, { height: 44 }, { height: 44 }];

interface NoWindowNoticeProps {
  target: WindowTarget;
  state: SpotState;
  status: PlannerRowState['status'];
  onRetry: () => void;
}

/** Says why the current forecast has no window at `target`. */
export function NoWindowNotice({ target, state, status, onRetry }: NoWindowNoticeProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { start, end } = target.span;
  if (end <= now) return <Banner isAnnounced tone="info" message={t('windows.sheet.over')} />;
  if (status === 'loading') return <Skeleton blocks={SKELETON_BLOCKS} />;

  const hours = (state.forecast?.hours ?? []).filter(
    ({ time }) => time + HOUR_MS > Math.max(start, now) && time < end,
  );
  const factor = findLimitingFactor(hours, target.activity, state.conditions);
  if (status !== 'ready' || hours.length === 0 || factor === 'noData') {
    return (
      <Banner
        isAnnounced
        message={t('windows.sheet.unavailable')}
        action={state.forecast ? undefined : { label: t('actions.retry'), onPress: onRetry }}
      />
    );
  }
  const reason = factor && t(`planner.limitingFactors.${factor}`).toLowerCase();
  return (
    <Banner
      isAnnounced
      message={reason ? t('windows.sheet.gone', { reason }) : t('windows.sheet.tooShort')}
    />
  );
}

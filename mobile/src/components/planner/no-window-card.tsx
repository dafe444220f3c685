import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { findMainLimitingFactor } from '@/domain/planner/limiting-factors';
import type { PlannerRow } from '@/domain/planner/planner';

interface NoWindowCardProps {
  rows: PlannerRow[];
  /** True when `rows` have windows, all outside the rider's free hours. */
  hasHiddenWindows: boolean;
}

export function NoWindowCard({ rows, hasHiddenWindows }: NoWindowCardProps) {
  const { t } = useTranslation();

  function formatReason(): string {
    if (hasHiddenWindows) return t('planner.notFree.message');
    const mainFactor = findMainLimitingFactor(rows);
    if (!mainFactor) return t('planner.noWindow.noReason');
    return t('planner.noWindow.reason', {
      factor: t(`planner.limitingFactors.${mainFactor.factor}`),
      count: mainFactor.dayCount,
    });
  }

  return (
    <Card>
      <AppText variant="subtitle">
        {t(`planner.${hasHiddenWindows ? 'notFree' : 'noWindow'}.title`)}
      </AppText>
      <AppText color="textSecondary">{formatReason()}</AppText>
    </Card>
  );
}

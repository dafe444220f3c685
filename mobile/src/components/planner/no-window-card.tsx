import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { findMainLimitingFactor } from '@/domain/planner/limiting-factors';
import type { PlannerRow } from '@/domain/planner/planner';

export function NoWindowCard({ rows }: { rows: PlannerRow[] }) {
  const { t } = useTranslation();
  const main = findMainLimitingFactor(rows);
  return (
    <Card>
      <AppText variant="subtitle">{t('planner.noWindow.title')}</AppText>
      <AppText color="textSecondary">
        {main
          ? t('planner.noWindow.reason', {
              factor: t(`planner.limitingFactors.${main.factor}`),
              count: main.dayCount,
            })
          : t('planner.noWindow.noReason')}
      </AppText>
    </Card>
  );
}

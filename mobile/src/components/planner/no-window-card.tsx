import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { findMainObstacle } from '@/domain/planner/obstacles';
import type { PlannerRow } from '@/domain/planner/planner';

export function NoWindowCard({ rows }: { rows: PlannerRow[] }) {
  const { t } = useTranslation();
  const mainObstacle = findMainObstacle(rows);
  return (
    <Card>
      <AppText variant="subtitle">{t('planner.noWindow.title')}</AppText>
      <AppText color="textSecondary">
        {mainObstacle
          ? t('planner.noWindow.reason', {
              obstacle: t(`planner.obstacles.${mainObstacle.obstacle}`),
              count: mainObstacle.dayCount,
            })
          : t('planner.noWindow.noReason')}
      </AppText>
    </Card>
  );
}

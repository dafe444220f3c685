import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { getReportTime, type SpotReport } from '@/domain/reports/report-feed';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useReporter } from '@/stores/reporter';

/** Shows whether a report is the rider's own, its distance from the spot and its age. */
export function ReportOrigin({ report, distanceM }: Pick<SpotReport, 'report' | 'distanceM'>) {
  const { t } = useTranslation();
  const { formatAge, formatDistance } = useFormatter();
  const { ownReports } = useReporter();
  const now = useNow();
  const parts = [
    ownReports.some(({ id }) => id === report.id) && t('community.ownReport'),
    distanceM > 0 && t('community.distance', { distance: formatDistance(distanceM) }),
    formatAge(getReportTime(report), now),
  ];
  return (
    <AppText variant="caption" color="textSecondary">
      {parts.filter(Boolean).join(' · ')}
    </AppText>
  );
}

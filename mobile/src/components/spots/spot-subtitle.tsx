import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { getReportTime } from '@/domain/reports/report-feed';
import { hasDifferentUtcOffset } from '@/domain/time-zone';
import { useSpotReports } from '@/hooks/reports/use-report-feed';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import type { SpotState } from '@/queries/spot-state';

/** The spot's local time, if it differs from the phone's, and the age of its newest report. */
export function SpotSubtitle({ state: { spot, forecast } }: { state: SpotState }) {
  const { t } = useTranslation();
  const { formatAge, formatTime } = useFormatter();
  const now = useNow();
  const newestReport = useSpotReports(spot)[0]?.report;

  const parts: string[] = [];
  if (forecast && hasDifferentUtcOffset(forecast.timeZone, now)) {
    parts.push(t('spots.localTime', { time: formatTime(now, forecast.timeZone) }));
  }
  if (newestReport) {
    const key = newestReport.isDisputed ? 'newestDisputedReport' : 'newestReport';
    parts.push(t(`community.${key}`, { age: formatAge(getReportTime(newestReport), now) }));
  }
  if (parts.length === 0) return null;
  return (
    <AppText variant="caption" color="textSecondary">
      {parts.join(' · ')}
    </AppText>
  );
}

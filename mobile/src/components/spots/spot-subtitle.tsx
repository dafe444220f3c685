import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import type { SpotForecast } from '@/domain/forecast/forecast';
import { getHourAt } from '@/domain/forecast/forecast-days';
import type { Spot } from '@/domain/spot';
import { isForeignTimeZone } from '@/domain/time-zone';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { capitalize } from '@/lib/capitalize';
import { useNewestReportDate } from '@/stores/report-feed';

interface SpotSubtitleProps {
  spot: Spot;
  forecast: SpotForecast | undefined;
}

/** The line under a spot card's name. */
export function SpotSubtitle({ spot, forecast }: SpotSubtitleProps) {
  const { t } = useTranslation();
  const { formatAge, formatShoreAngle, formatTime } = useFormatter();
  const now = useNow();
  const reportDate = useNewestReportDate(spot.id);
  const dirDeg = (forecast && getHourAt(forecast, now)?.dirDeg) ?? null;

  const shoreText = formatShoreAngle(dirDeg, spot.orientationDeg);

  const parts = shoreText ? [capitalize(shoreText)] : [];
  if (forecast && isForeignTimeZone(forecast.timeZone, now)) {
    parts.push(t('spots.localTime', { time: formatTime(now, forecast.timeZone) }));
  }
  if (reportDate) {
    parts.push(t('community.newestReport', { age: formatAge(Date.parse(reportDate), now) }));
  }
  if (parts.length === 0) return null;
  return (
    <AppText variant="caption" color="textSecondary">
      {parts.join(' · ')}
    </AppText>
  );
}

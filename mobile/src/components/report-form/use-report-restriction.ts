import { useTranslation } from 'react-i18next';

import type { BannerProps } from '@/components/ui/banner';
import { MAX_REPORTER_DISTANCE_M, toSpotKey } from '@/domain/reports/report';
import { getCooldownMinutes, isInReportingRange } from '@/domain/reports/reporter';
import type { Spot } from '@/domain/spot';
import type { ReporterPosition } from '@/hooks/reports/use-reporter-position';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useReporter } from '@/stores/reporter';

/** Returns the banner that says why the rider cannot report on `spot` now, or null if they can. */
export function useReportRestriction(
  spot: Spot,
  distanceM: number | null,
  { status, position, requestLocation, openSettings }: ReporterPosition,
): BannerProps | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const minutes = getCooldownMinutes(useReporter(), toSpotKey(spot), useNow());
  const icon = 'location-outline';

  if (minutes > 0) return { icon: 'time-outline', message: t('reportForm.cooldown', { minutes }) };
  const isInRange = isInReportingRange(position, spot);
  if (isInRange && (status === 'found' || status === 'approximate')) return null;
  if (status === 'denied' || status === 'approximate') {
    const action = { label: t('position.openSettings'), onPress: openSettings };
    return { icon, message: t(`reportForm.${status}`), action };
  }
  const action = { label: t('reportForm.checkAgain'), onPress: () => void requestLocation() };
  if (status === 'unavailable') return { icon, message: t('reportForm.unavailable'), action };
  if (distanceM === null) return { icon, tone: 'info', message: t('reportForm.locating') };
  const message = t('reportForm.tooFar', {
    name: spot.name,
    // Rounded up, so that 5,020 m does not read as the 5 km limit.
    distance: formatDistance(Math.max(distanceM, MAX_REPORTER_DISTANCE_M + 100)),
    limit: formatDistance(MAX_REPORTER_DISTANCE_M),
  });
  return { icon, message, action };
}

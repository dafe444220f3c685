import { useTranslation } from 'react-i18next';

import type { NearbyGauge } from '@/domain/tides/gauge';
import { useFormatter } from '@/hooks/use-formatter';
import { formatTideShift } from '@/lib/tide-text';

/** Returns "Gauge: Port Tudy, 10 km · shifted +30 min". A null `gauge` is the model. */
export function useTideSourceText(gauge: NearbyGauge | null, shiftMinutes: number): string {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const source = gauge
    ? t('tides.source.gauge', { name: gauge.name, distance: formatDistance(gauge.distanceM) })
    : t('tides.source.model');
  if (shiftMinutes === 0) return source;
  return t('tides.source.shifted', { source, shift: formatTideShift(t, shiftMinutes) });
}

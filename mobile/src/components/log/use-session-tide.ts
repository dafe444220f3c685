import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/domain/sessions/session';
import { getSessionSpot } from '@/domain/sessions/session-spot';
import { computeSessionTide, type SessionTide } from '@/domain/sessions/session-tide';
import { hasTide, selectGauge } from '@/domain/tides/gauge';
import { useShore } from '@/hooks/forecast/use-shore';
import { useRuntime } from '@/hooks/runtime-provider';
import { useFormatter } from '@/hooks/use-formatter';
import { createGaugesQueryOptions } from '@/queries/tides';
import { useSpots } from '@/stores/spots';

/** Returns null while the shore and the gauges load, and where there is no tide to show. */
export function useSessionTide(session: Session): SessionTide | 'failed' | null {
  const spot = useSpots().find(({ id }) => id === session.spotId);
  const shore = useShore(session.spot);
  const { data: gauges, isError } = useQuery(createGaugesQueryOptions(useRuntime(), session.spot));
  const { tideSource, tideShiftMinutes } = getSessionSpot(session, spot);
  if (shore === 'loading') return null;
  if (typeof shore === 'object' && !hasTide(shore, tideSource)) return null;
  if (!gauges) return isError ? 'failed' : null;
  return computeSessionTide(session, selectGauge(gauges, tideSource), tideShiftMinutes);
}

/** Returns a function that gives "High 16:04 · 4.8 m", or "High about 16:00" for the model. */
export function useExtremumFormatter() {
  const { t } = useTranslation();
  const { formatTime, formatHeight } = useFormatter();
  return ({ extremum, gauge }: SessionTide, { spot }: Session): string | null => {
    if (!extremum) return null;
    const time = formatTime(extremum.time, spot.timeZone ?? undefined);
    const key = `tides.card.${extremum.kind}` as const;
    return gauge
      ? `${t(key, { time })} · ${formatHeight(extremum.levelM)}`
      : t(key, { time: t('tides.card.about', { time }) });
  };
}

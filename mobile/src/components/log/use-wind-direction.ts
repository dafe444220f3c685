import type { Session } from '@/domain/sessions/session';
import { summarizeSession } from '@/domain/sessions/session-summary';
import { getShoreConditions } from '@/domain/verdict/spot-conditions';
import { useShore } from '@/hooks/forecast/use-shore';
import { useFormatter } from '@/hooks/use-formatter';

/** Returns the session's mean wind direction against the shore, and its text: "W · cross-on". */
export function useWindDirection(session: Session) {
  const { formatDirection, formatShoreAngle } = useFormatter();
  const { dirDeg } = summarizeSession(session);
  const { spot } = session;
  const shore = useShore(spot.orientationDeg === null ? spot : null);
  const { exposure } = getShoreConditions(spot, typeof shore === 'object' ? shore : null);
  return {
    dirDeg,
    orientationDeg: exposure?.orientationDeg ?? null,
    text: [formatDirection(dirDeg), formatShoreAngle(dirDeg, exposure)].filter(Boolean).join(' · '),
  };
}

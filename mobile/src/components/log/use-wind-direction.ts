import type { Session } from '@/domain/sessions/session';
import { summarizeSession } from '@/domain/sessions/session-summary';
import { getExposure } from '@/domain/verdict/spot-conditions';
import { useShore } from '@/hooks/forecast/use-shore';
import { useFormatter } from '@/hooks/use-formatter';

/** Returns the session's mean wind direction against the shore, and its text: "W · cross-on". */
export function useWindDirection(session: Session) {
  const { formatDirection, formatShoreAngle } = useFormatter();
  const { dirDeg } = summarizeSession(session);
  const { orientationDeg } = session.spot;
  const shore = useShore(orientationDeg === null ? session.spot : null);
  const exposure = getExposure(orientationDeg, typeof shore === 'object' ? shore : null);
  return {
    dirDeg,
    orientationDeg: exposure?.orientationDeg ?? null,
    text: [formatDirection(dirDeg), formatShoreAngle(dirDeg, exposure)].filter(Boolean).join(' · '),
  };
}

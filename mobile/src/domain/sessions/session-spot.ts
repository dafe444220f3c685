import { hasPinMoved } from '../position-settings';
import type { Spot } from '../spot';
import type { Session } from './session';

/**
 * Returns the session's copy of its spot, with the current name of `spot`, and with its tide
 * settings unless it has moved to another beach. `spot` is undefined once it is deleted.
 */
export function getSessionSpot(session: Session, spot: Spot | undefined): Session['spot'] {
  if (!spot) return session.spot;
  const { tideSource, tideShiftMinutes } = hasPinMoved(session.spot, spot) ? session.spot : spot;
  return { ...session.spot, name: spot.name, tideSource, tideShiftMinutes };
}

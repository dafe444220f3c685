import type { Session } from '@/domain/sessions/session';

import { buildSession, buildSnapshot } from './session-builders';

/** Builds a session at a constant `windKt`, with gusts 5 kt above it. */
export function buildSessionWithWind(windKt: number, overrides: Partial<Session> = {}): Session {
  const session = buildSession({ id: `session-${windKt}`, ...overrides });
  return { ...session, snapshot: buildSnapshot(session, { windKt }) };
}

export function markProvisional(session: Session): Session {
  return {
    ...session,
    snapshot: session.snapshot.map((hour) => ({ ...hour, isProvisional: true })),
  };
}

import { activityCollection, sessionStore, spotCollection } from '@/stores/collections';
import { saveSession } from '@/stores/sessions';

import { buildSampleSessions } from './sample-sessions';

/** Adds the sample sessions that are missing and whose spot and activity exist. */
export async function loadSampleSessions(): Promise<void> {
  await sessionStore.readAll();
  const spots = spotCollection.getValue();
  const sessions = await buildSampleSessions(spots, activityCollection.getValue(), Date.now());
  for (const session of sessions) {
    if (!sessionStore.getSession(session.id)) await saveSession(session);
  }
}

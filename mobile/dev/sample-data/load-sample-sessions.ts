import { setHours, startOfDay, subDays } from 'date-fns';

import { copyActivity, copySpot, toSession } from '@/domain/session-form';
import { HOUR_MS } from '@/domain/time';
import { activityCollection } from '@/stores/activities';
import { saveSession, sessionStore } from '@/stores/sessions';
import { spotCollection } from '@/stores/spots';

import { addFakeSnapshot } from '../../test/helpers/realistic-sessions';

type SampleSession = [
  ageDays: number,
  durationHours: number,
  spotName: string,
  activityId: string,
  rating: number,
  gearNotes: string,
  notes: string,
];

const START_HOUR = 14;

const SAMPLE_SESSIONS: SampleSession[] = [
  [2, 2.5, 'Penthièvre', 'kitesurf', 5, '9 m, twin-tip', 'Steady all afternoon.'],
  [5, 1.5, 'La Torche', 'surf', 3, '7′2 funboard', 'Crowded at the point.'],
  [9, 2, 'Kerhillio', 'kitesurf', 4, '10 m, twin-tip', 'Best once the tide turned.'],
  [16, 3, 'Lac de Guerlédan', 'kayak', 4, '', 'Down to the dam and back.'],
  [27, 1.25, 'Kerhillio', 'wingfoil', 2, '5 m wing, 95 l board', 'More pumping than flying.'],
  [38, 2, 'Penthièvre', 'kitesurf', 4, '12 m, surfboard', ''],
  [52, 1.75, 'La Torche', 'windsurf', 5, '4.7 m, 86 l wave board', 'Long, clean walls.'],
];

/** Adds the sample sessions that are missing and whose spot and activity exist. */
export async function loadSampleSessions(): Promise<void> {
  await sessionStore.ensureRead();
  for (const [index, sample] of SAMPLE_SESSIONS.entries()) {
    const [ageDays, durationHours, spotName, activityId, rating, gearNotes, notes] = sample;
    const id = `sample-${index}`;
    const spot = spotCollection.getValue().find(({ name }) => name === spotName);
    const activity = activityCollection.getValue().find((stored) => stored.id === activityId);
    if (!spot || !activity || sessionStore.getSession(id)) continue;
    const startTime = setHours(startOfDay(subDays(Date.now(), ageDays)), START_HOUR).getTime();
    const session = toSession(id, {
      ...copySpot(spot),
      ...copyActivity(activity),
      startTime,
      endTime: startTime + durationHours * HOUR_MS,
      rating,
      gearNotes,
      notes,
    });
    await saveSession(await addFakeSnapshot(session));
  }
}

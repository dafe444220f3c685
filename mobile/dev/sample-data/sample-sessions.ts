import type { Activity } from '@/domain/activity';
import { getShoreAngle } from '@/domain/compass';
import type { Session } from '@/domain/sessions/session';
import type { Spot } from '@/domain/spot';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { copyActivity, copySpot, toSession } from '@/lib/forms/session-form';

import { getFakeWeather } from '../../test/fakes/fake-weather';
import { addFakeSnapshot } from '../../test/helpers/realistic-sessions';
import { buildSampleTrack } from './sample-track';

type SampleSession = [
  spotName: string,
  activityId: string,
  targetWindKt: number,
  durationHours: number,
  rating: number,
  gearNotes: string,
  notes: string,
];

const SEARCH_DAY_COUNT = 10;
const START_HOURS_UTC = [8, 10, 12, 14];
const OFFSHORE_PENALTY_KT = 5;

/** The reaches of the first sample session. */
const SAMPLE_ROUTE = { bearingDeg: 262, reachM: 1500, reachCount: 34, driftM: 700 };

const SAMPLE_SESSIONS: SampleSession[] = [
  ['Penthièvre', 'kitesurf', 21, 2.5, 5, '9 m² kite, twin-tip', 'Steady from start to finish.'],
  ['La Torche', 'surf', 7, 1.5, 3, '7′2 funboard', 'Crowded at the point.'],
  ['Kerhillio', 'kitesurf', 19, 2, 4, '9 m² kite, twin-tip', 'Best once the tide turned.'],
  ['Lac de Guerlédan', 'kayak', 4, 3, 4, '', 'Down to the dam and back.'],
  ['Kerhillio', 'wingfoil', 10, 1.25, 2, '5 m² wing, 95 l board', 'More pumping than flying.'],
  ['Penthièvre', 'kitesurf', 17, 2, 4, '12 m² kite, surfboard', ''],
  ['La Torche', 'windsurf', 24, 1.75, 5, '4.7 m, 86 l wave board', 'Long, clean walls.'],
];

/** Returns the start in the SEARCH_DAY_COUNT days before `endTime` that best fits `targetWindKt`. */
function findStartTime(spot: Spot, targetWindKt: number, endTime: number): number {
  function getDeviationKt(time: number): number {
    const { windKt, dirDeg } = getFakeWeather(spot, 'mixed', time + HOUR_MS);
    const angle = getShoreAngle(Number(dirDeg), spot.orientationDeg ?? Number(dirDeg));
    const isOffshore = angle === 'offshore' || angle === 'crossOff';
    return Math.abs(Number(windKt) - targetWindKt) + (isOffshore ? OFFSHORE_PENALTY_KT : 0);
  }
  const firstDayIndex = Math.floor(endTime / DAY_MS) - SEARCH_DAY_COUNT;
  return Array.from({ length: SEARCH_DAY_COUNT }, (_, offset) => (firstDayIndex + offset) * DAY_MS)
    .flatMap((midnight) => START_HOURS_UTC.map((hour) => midnight + hour * HOUR_MS))
    .reduce((best, time) => (getDeviationKt(time) < getDeviationKt(best) ? time : best));
}

/** Builds the sample sessions whose spot and activity exist, dated by `findStartTime`. */
export function buildSampleSessions(
  spots: Spot[],
  activities: Activity[],
  now: number,
): Promise<Session[]> {
  const sessions = SAMPLE_SESSIONS.flatMap((sample, index) => {
    const [spotName, activityId, targetWindKt, durationHours, rating, gearNotes, notes] = sample;
    const spot = spots.find(({ name }) => name === spotName);
    const activity = activities.find(({ id }) => id === activityId);
    if (!spot || !activity) return [];
    const startTime = findStartTime(spot, targetWindKt, now - index * SEARCH_DAY_COUNT * DAY_MS);
    return toSession(`sample-${index}`, {
      ...copySpot(spot),
      ...copyActivity(activity),
      startTime,
      endTime: startTime + durationHours * HOUR_MS,
      rating,
      track: index === 0 ? buildSampleTrack({ ...SAMPLE_ROUTE, launch: spot }, startTime) : null,
      gearNotes,
      notes,
    });
  });
  return Promise.all(sessions.map(addFakeSnapshot));
}

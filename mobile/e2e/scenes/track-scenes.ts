import type { Sport } from '@/domain/activity';
import type { Session } from '@/domain/sessions/session';

import { buildSampleTrack, type SampleRoute } from '../../dev/sample-data/sample-track';
import { markProvisional } from '../../test/helpers/log-builders';
import { buildSession } from '../../test/helpers/session-builders';
import type { Scene, Step } from './scene';
import { chainSteps, tapBack, tapControl, tapTestId, waitForTestId, waitForText } from './steps';

function buildTrackedSession(day: number, name: string, sport: Sport, route: SampleRoute): Session {
  const session = buildSession({ id: name, start: `2026-06-0${day}T12:00:00.000Z` });
  return {
    ...session,
    spotId: name,
    spot: { ...session.spot, ...route.launch, name, orientationDeg: null },
    activityId: sport,
    activity: { name: null, sport },
    track: buildSampleTrack(route, Date.parse(session.start)),
  };
}

const DOWNWINDER = buildTrackedSession(8, 'Lacanau', 'kitesurf', {
  launch: { lat: 45.0, lon: -1.204 },
  bearingDeg: 278,
  reachM: 2500,
  reachCount: 24,
  driftM: 40_000,
  isOneWay: true,
});
const SURF_SESSION = buildTrackedSession(7, 'La Torche', 'surf', {
  launch: { lat: 47.8405, lon: -4.3462 },
  bearingDeg: 290,
  reachM: 200,
  reachCount: 16,
  driftM: 90,
});
const LAKE_SESSION = buildTrackedSession(6, 'Grand Large', 'wingfoil', {
  launch: { lat: 45.78, lon: 4.98 },
  bearingDeg: 70,
  reachM: 1000,
  reachCount: 20,
  driftM: 400,
});
const ANTIMERIDIAN_SESSION = buildTrackedSession(5, 'Taveuni', 'windsurf', {
  launch: { lat: -16.772, lon: -179.98 },
  bearingDeg: 290,
  reachM: 4500,
  reachCount: 10,
  driftM: 1500,
});

const openSession = (index: number): Step =>
  chainSteps(tapTestId('session-row', index), waitForTestId('session-track'));

export const TRACK_SCENES: Scene[] = [
  {
    url: '/log',
    sessions: [
      { ...DOWNWINDER, rating: null },
      markProvisional(SURF_SESSION),
      LAKE_SESSION,
      ANTIMERIDIAN_SESSION,
    ],
    devState: { isOffline: true },
    states: {
      'log-tracks': waitForText('log.unrated'),
      'track-lake': openSession(2),
      'track-antimeridian': chainSteps(tapBack, openSession(3)),
      'track-surf': chainSteps(tapBack, openSession(1), waitForTestId('session-tide')),
      'track-unrated': chainSteps(tapBack, openSession(0), waitForTestId('session-tide')),
      'compare-tracks': chainSteps(
        tapControl('log.detail.compare'),
        ({ page }) => page.getByRole('checkbox', { name: /La Torche/ }).click(),
        waitForText('log.measures.tide'),
      ),
    },
  },
  {
    url: '/log/sample-1',
    states: { 'session-without-track': waitForTestId('session-tide') },
  },
];

import { createStartingActivity, type Sport } from '@/domain/activity';
import {
  findSessionMatch,
  findTrackActivity,
  findTrackSpot,
  readSessionTrack,
} from '@/domain/imports/track-session';
import { getSessionRange } from '@/domain/sessions/session-snapshot';

import { buildSpot } from '../../helpers/builders';
import { buildSession, buildTrack } from '../../helpers/session-builders';
import { buildTrackGpx } from '../../helpers/track-file';

test('a track that a session cannot store is refused', () => {
  const bytes = new TextEncoder().encode(buildTrackGpx({ startTime: Date.UTC(2300, 0) }));
  expect(() => [...readSessionTrack(bytes)]).toThrow(
    expect.objectContaining({ name: 'ImportError' }),
  );
});

describe('findSessionMatch', () => {
  const range = getSessionRange(buildSession());

  test('finds the same file after its session was moved to another day', () => {
    const session = buildSession({ start: '2026-06-01T12:00:00.000Z', track: buildTrack() });
    const sessions = [buildSession({ id: 'typed' }), session];
    expect(findSessionMatch(sessions, range)).toEqual({ kind: 'duplicate', session });
  });

  test('prefers the longest overlap', () => {
    const sessions = ['13:50', '11:30'].map((time) =>
      buildSession({ id: time, start: `2026-06-15T${time}:00.000Z` }),
    );
    expect(findSessionMatch(sessions, range)?.session.id).toBe('11:30');
  });

  test('ignores a session that starts as the track ends', () => {
    expect(findSessionMatch([buildSession({ start: buildSession().end })], range)).toBeNull();
  });
});

test.each([
  [[0.04, 0.01], '0.01'],
  [[0.044], '0.044'],
  [[0.046], undefined],
])(
  'among spots %j degrees north of the start, findTrackSpot gives %s',
  (offsetsDeg, expectedId) => {
    const start = buildSpot();
    const spots = offsetsDeg.map((offset) =>
      buildSpot({ id: `${offset}`, lat: start.lat + offset }),
    );
    expect(findTrackSpot(spots, start)?.id).toBe(expectedId);
  },
);

test.each<[Sport | null, string[], string]>([
  ['windsurf', ['surf'], 'windsurf'],
  ['windsurf', ['surf', 'slalom'], 'slalom'],
  ['kayak', ['surf'], 'surf'],
  [null, ['surf'], 'surf'],
  [null, [], 'windsurf'],
])(
  'for the sport %s at a spot with %j, findTrackActivity gives %s',
  (sport, activityIds, expectedId) => {
    const windsurf = createStartingActivity('windsurf');
    const activities = [windsurf, createStartingActivity('surf'), { ...windsurf, id: 'slalom' }];
    expect(findTrackActivity(activities, buildSpot({ activityIds }), sport)?.id).toBe(expectedId);
  },
);

import type { Session } from '@/domain/sessions/session';
import {
  computeYearTotals,
  filterSessions,
  groupSessionsByMonth,
  listWindSuggestions,
} from '@/domain/sessions/session-log';
import { HOUR_MS } from '@/domain/time';

import { buildActivity } from '../helpers/builders';
import { buildSessionWithWind, markProvisional } from '../helpers/log-builders';
import { buildSession } from '../helpers/session-builders';

describe('groupSessionsByMonth', () => {
  function buildSessionInZone(start: string, timeZone: string): Session {
    return buildSession({ start, spot: { ...buildSession().spot, timeZone } });
  }

  test.each([
    ['2025-12-31T23:30:00.000Z', 'Europe/Paris', 2026, 0],
    ['2026-01-01T08:00:00.000Z', 'Pacific/Honolulu', 2025, 11],
    ['2026-05-31T10:00:00.000Z', 'Pacific/Kiritimati', 2026, 5],
  ])('%s in %s is in year %d, month index %d', (start, timeZone, year, monthIndex) => {
    const months = groupSessionsByMonth([buildSessionInZone(start, timeZone)]);
    expect(months).toMatchObject([{ year, monthIndex }]);
  });

  test('lists each month once, newest first, when time zones interleave them', () => {
    const months = groupSessionsByMonth([
      buildSessionInZone('2026-06-01T03:00:00.000Z', 'Pacific/Honolulu'),
      buildSessionInZone('2026-05-31T23:00:00.000Z', 'Europe/Paris'),
      buildSessionInZone('2026-05-10T12:00:00.000Z', 'Europe/Paris'),
    ]);
    expect(months.map(({ monthIndex, sessions }) => [monthIndex, sessions.length])).toEqual([
      [5, 1],
      [4, 2],
    ]);
  });
});

test('filterSessions requires both the activity and the spot', () => {
  const match = buildSession({ activityId: 'surf', spotId: 'reef' });
  const sessions = [buildSession({ activityId: 'surf' }), match, buildSession({ spotId: 'reef' })];
  expect(filterSessions(sessions, { activityId: 'surf', spotId: 'reef' })).toEqual([match]);
});

describe('computeYearTotals', () => {
  const computeTotals = (sessions: Session[]) =>
    computeYearTotals(groupSessionsByMonth(sessions), 2026);

  test('excludes other years', () => {
    const sessions = [buildSession({ start: '2025-06-15T12:00:00.000Z' })];
    expect(computeTotals(sessions)).toEqual({ sessionCount: 0, durationMs: 0, windKt: null });
  });

  test('counts a hike as a session, but not as time on the water', () => {
    const hike = buildSession({ activity: { name: null, sport: 'hiking' } });
    expect(computeTotals([buildSession(), hike])).toMatchObject({
      sessionCount: 2,
      durationMs: 2 * HOUR_MS,
    });
  });

  test('weights the wind by duration', () => {
    const longSession = buildSessionWithWind(30, { end: '2026-06-15T18:00:00.000Z' });
    expect(computeTotals([buildSessionWithWind(10), longSession]).windKt).toBe(25);
  });

  test('leaves provisional conditions out of the wind', () => {
    const sessions = [buildSessionWithWind(27), markProvisional(buildSessionWithWind(15))];
    expect(computeTotals(sessions)).toMatchObject({ sessionCount: 2, windKt: 27 });
  });

  test('counts a session without conditions in everything but the wind', () => {
    expect(computeTotals([buildSessionWithWind(20), buildSession({ snapshot: [] })])).toEqual({
      sessionCount: 2,
      durationMs: 4 * HOUR_MS,
      windKt: 20,
    });
  });
});

describe('listWindSuggestions', () => {
  const activity = buildActivity();
  const twoSessions = [buildSessionWithWind(17.2), buildSessionWithWind(23.6, { rating: 5 })];
  const threeSessions = [...twoSessions, buildSessionWithWind(20)];

  test('gives the range of three well-rated sessions in whole knots', () => {
    expect(listWindSuggestions(threeSessions, [activity])).toEqual([
      { activity, riddenMinKt: 17, riddenMaxKt: 24, windMinKt: 17, windMaxKt: 24 },
    ]);
  });

  describe.each([
    ['kitesurf', 20, 17, 23],
    ['kitesurf', 25, 19, 25],
    ['kitesurf', 30, 24, 30],
    ['kitesurf', 12, 12, 18],
    ['sup', 0, 0, 6],
    ['surf', 9, 0, 12],
  ] as const)('three %s sessions at %d kt', (sport, windKt, windMinKt, windMaxKt) => {
    const sessions = Array.from({ length: 3 }, () =>
      buildSessionWithWind(windKt, { activityId: sport }),
    );

    test(`give ${windMinKt} to ${windMaxKt} kt`, () => {
      expect(listWindSuggestions(sessions, [buildActivity({ sport })])).toMatchObject([
        { windMinKt, windMaxKt },
      ]);
    });

    test('give nothing more once that is applied', () => {
      expect(
        listWindSuggestions(sessions, [buildActivity({ sport, windMinKt, windMaxKt })]),
      ).toEqual([]);
    });
  });

  test.each([
    ['is rated 3', buildSession({ rating: 3 })],
    ['has no conditions', buildSession({ snapshot: [] })],
    ['has provisional conditions', markProvisional(buildSession())],
    ['is an outlier', buildSessionWithWind(3)],
    ['is of another activity', buildSession({ activityId: 'surf' })],
  ])('gives none when the third session %s', (_, third) => {
    expect(listWindSuggestions([...twoSessions, third], [activity])).toEqual([]);
  });

  test.each([
    [[3, 18, 22, 28], 18, 28],
    [[3, 4, 18, 20, 22, 28], 18, 28],
    [[17, 20, 24, 45], 17, 24],
  ])('ignores the outliers of %j', (windsKt, windMinKt, windMaxKt) => {
    const sessions = windsKt.map((windKt) => buildSessionWithWind(windKt));
    expect(listWindSuggestions(sessions, [activity])).toMatchObject([{ windMinKt, windMaxKt }]);
  });

  test('gives none once the activity has that range', () => {
    const updatedActivity = buildActivity({ windMinKt: 17, windMaxKt: 24 });
    expect(listWindSuggestions(threeSessions, [updatedActivity])).toEqual([]);
  });

  test('gives none above the wind that an activity can store', () => {
    const sessions = Array.from({ length: 3 }, () => buildSessionWithWind(80));
    expect(listWindSuggestions(sessions, [activity])).toEqual([]);
  });

  test('gives none for a deleted activity', () => {
    expect(listWindSuggestions(threeSessions, [buildActivity({ sport: 'surf' })])).toEqual([]);
  });
});

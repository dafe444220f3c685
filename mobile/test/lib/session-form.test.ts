import {
  copySpot,
  createSessionValues,
  getSessionValues,
  sessionFormSchema,
  toSession,
  type SessionFormValues,
} from '@/lib/forms/session-form';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { buildActivity, buildSpot, TEST_NOW } from '../helpers/builders';
import { buildSession } from '../helpers/session-builders';

describe('sessionFormSchema', () => {
  beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(TEST_NOW));
  afterEach(() => jest.restoreAllMocks());

  function listIssues(changes: Partial<SessionFormValues>) {
    const values = { ...createSessionValues(buildSpot(), buildActivity(), TEST_NOW), rating: 3 };
    const { error } = sessionFormSchema.safeParse({ ...values, ...changes });
    return error?.issues.map(({ path, message }) => `${path.join()}: ${message}`) ?? [];
  }

  test.each([
    [0, HOUR_MS, []],
    [-DAY_MS, 0, []],
    [MINUTE_MS, HOUR_MS, ['startTime: startInFuture']],
    [-HOUR_MS, -HOUR_MS, ['endTime: endNotAfterStart']],
    [-DAY_MS, MINUTE_MS, ['endTime: tooLong']],
  ])('from %d to %d ms after now gives %j', (startOffsetMs, endOffsetMs, expected) => {
    const times = { startTime: TEST_NOW + startOffsetMs, endTime: TEST_NOW + endOffsetMs };
    expect(listIssues(times)).toEqual(expected);
  });

  test('checks the times of an unrated session', () => {
    expect(listIssues({ rating: 0, endTime: 0 })).toContain('endTime: endNotAfterStart');
  });
});

describe('toSession', () => {
  const session = buildSession();
  const values = getSessionValues(session, [], []);
  const editSession = (changes: Partial<SessionFormValues>) =>
    toSession(session.id, { ...values, ...changes }, session);

  test('changes nothing in an unedited session whose spot and activity were deleted', () => {
    expect(editSession({})).toEqual(session);
  });

  test('keeps the position that was ridden after the spot is moved', () => {
    expect(getSessionValues(session, [buildSpot({ lat: 10 })], []).spot).toEqual(session.spot);
  });

  test('keeps only the hours that a shortened session covers', () => {
    const { snapshot } = editSession({ endTime: values.endTime - HOUR_MS });
    expect(snapshot).toEqual(session.snapshot.slice(0, 1));
  });

  test('drops hours that cover only part of the session', () => {
    expect(editSession({ endTime: values.endTime + MINUTE_MS }).snapshot).toEqual([]);
  });

  test('drops the hours of another spot', () => {
    expect(editSession(copySpot(buildSpot({ id: 'spot-2', lat: 48 }))).snapshot).toEqual([]);
  });
});

import {
  copySpot,
  createSessionFormSchema,
  createSessionValues,
  getSessionValues,
  toSession,
  type SessionFormValues,
} from '@/lib/forms/session-form';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { buildActivity, buildSpot, TEST_NOW } from '../helpers/builders';
import { listIssues, t } from '../helpers/form-issues';
import { buildSession, buildTrack } from '../helpers/session-builders';

afterEach(() => jest.restoreAllMocks());

describe('createSessionFormSchema', () => {
  beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(TEST_NOW));

  function getIssues(changes: Partial<SessionFormValues>) {
    const values = { ...createSessionValues(buildSpot(), buildActivity(), TEST_NOW), rating: 3 };
    return listIssues(createSessionFormSchema(t), { ...values, ...changes });
  }

  test.each([
    [-HOUR_MS, 22 * HOUR_MS, [`endTime: ${t('sessionForm.errors.endInFuture')}`]],
    [-DAY_MS, 0, []],
    [MINUTE_MS, HOUR_MS, [`startTime: ${t('sessionForm.errors.startInFuture')}`]],
    [-HOUR_MS, -HOUR_MS, ['endTime: The end must be after the start.']],
    [-DAY_MS - MINUTE_MS, 0, ['endTime: A session lasts 24 hours at most. Check the end date.']],
  ])('from %d to %d ms after now gives %j', (startOffsetMs, endOffsetMs, expected) => {
    const times = { startTime: TEST_NOW + startOffsetMs, endTime: TEST_NOW + endOffsetMs };
    expect(getIssues(times)).toEqual(expected);
  });

  test('accepts an unrated session', () => {
    expect(getIssues({ rating: null })).toEqual([]);
  });

  test('checks the times while another field is invalid', () => {
    expect(getIssues({ rating: 0, endTime: 0 })).toContain(
      'endTime: The end must be after the start.',
    );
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

  test('keeps the saved hours of an extended session', () => {
    expect(editSession({ endTime: values.endTime + MINUTE_MS }).snapshot).toEqual(session.snapshot);
  });

  test('keeps the hours at a corrected position when they are too old to fetch again', () => {
    jest.spyOn(Date, 'now').mockReturnValueOnce(TEST_NOW + 100 * DAY_MS);
    expect(editSession(copySpot(buildSpot({ lat: 48 }))).snapshot).toEqual(session.snapshot);
  });

  test('keeps the track when the times are edited', () => {
    const previous = buildSession({ track: buildTrack() });
    const startTime = values.startTime + HOUR_MS;
    const editedValues = { ...getSessionValues(previous, [], []), startTime };
    expect(toSession(previous.id, editedValues, previous).track).toEqual(buildTrack());
  });

  test('drops the hours of another spot', () => {
    expect(editSession(copySpot(buildSpot({ id: 'spot-2', lat: 48 }))).snapshot).toEqual([]);
  });
});

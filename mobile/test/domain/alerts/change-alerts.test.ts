import { MINUTE_MS } from '@/domain/time';

import { getTime, runDecision, type RunOptions, type WindSpan } from './alert-fixtures';

const THURSDAY: WindSpan[] = [[2, 13, 19]];

const decideChangeAlerts = (spans: WindSpan[], options: RunOptions = {}) =>
  runDecision(spans, { ...options, settings: { isChangeOn: true, ...options.settings } });

describe('a new window', () => {
  test('is announced a minute later', () => {
    expect(decideChangeAlerts(THURSDAY).alerts).toMatchObject([
      { kind: 'appeared', fireAt: getTime(0, 12) + MINUTE_MS, target: { start: getTime(2, 13) } },
    ]);
  });

  test('is not announced more than 3 days ahead', () => {
    expect(decideChangeAlerts([[3, 13, 19]]).alerts).toEqual([]);
  });

  test('is not announced while it is only possible', () => {
    expect(decideChangeAlerts(THURSDAY, { modelSpans: [[2, 13, 16]] }).alerts).toEqual([]);
  });

  test.each([22, 23, 24, 30])('found at hour %d waits for 07:00', (hour) => {
    expect(decideChangeAlerts(THURSDAY, { now: getTime(0, hour) }).alerts[0]?.fireAt).toBe(
      getTime(1, 7),
    );
  });

  test("leaves the day's second alert unused", () => {
    const { alerts } = decideChangeAlerts([[1, 13, 19], ...THURSDAY]);
    expect(alerts.map(({ fireAt }) => fireAt)).toEqual([getTime(0, 12) + MINUTE_MS, getTime(1, 7)]);
  });

  test('is not announced after its evening alert', () => {
    const settings = { isEveningOn: true, eveningMinutes: 22.5 * 60 };
    const { alerts } = decideChangeAlerts([[1, 13, 19]], { now: getTime(0, 22), settings });
    expect(alerts.map(({ kind }) => kind)).toEqual(['evening']);
  });

  test('is not announced on the day of its evening alert', () => {
    const { alerts } = decideChangeAlerts([[1, 13, 19]], { settings: { isEveningOn: true } });
    expect(alerts.map(({ kind }) => kind)).toEqual(['evening']);
  });

  test('is announced a day before its evening alert', () => {
    const { alerts } = decideChangeAlerts(THURSDAY, { settings: { isEveningOn: true } });
    expect(alerts.map(({ kind }) => kind)).toEqual(['appeared', 'evening']);
  });
});

describe('an announced window', () => {
  const { history } = decideChangeAlerts(THURSDAY);
  const now = getTime(0, 15);

  test.each<[string, WindSpan[]]>([
    ['is unchanged', THURSDAY],
    ['shifts by one hour', [[2, 14, 20]]],
    ['keeps half of its hours', [[2, 13, 16]]],
    ['is joined by another on its day', [[2, 8, 11], ...THURSDAY]],
    ['loses its data', [[2, 13, 19, null]]],
  ])('causes no alert when it %s', (_, spans) => {
    expect(decideChangeAlerts(spans, { history, now }).alerts).toEqual([]);
  });

  test('is off when the wind drops', () => {
    expect(decideChangeAlerts([], { history, now }).alerts).toMatchObject([
      { kind: 'off', limitingFactor: 'windLow', target: { start: getTime(2, 13) } },
    ]);
  });

  test('is off only once', () => {
    const offHistory = decideChangeAlerts([], { history, now }).history;
    expect(decideChangeAlerts([], { history: offHistory, now: getTime(1, 9) }).alerts).toEqual([]);
  });

  test('is not announced again when it returns', () => {
    const offHistory = decideChangeAlerts([], { history, now }).history;
    expect(
      decideChangeAlerts(THURSDAY, { history: offHistory, now: getTime(1, 9) }).alerts,
    ).toEqual([]);
  });

  test.each<[string, RunOptions]>([
    ['the refresh failed', { hasRefreshFailed: true }],
    ['the forecast is the one that announced it', { fetchedAt: getTime(0, 12) }],
    ['its spot is no longer a favourite', { spot: { favourite: false } }],
    ['its last hour has started', { now: getTime(2, 18.5) }],
  ])('is not off when %s', (_, options) => {
    expect(decideChangeAlerts([], { history, now, ...options }).alerts).toEqual([]);
  });

  test('stays off after a failed refresh during the night', () => {
    const nightHistory = decideChangeAlerts([], { history, now: getTime(0, 23) }).history;
    const options = { now: getTime(1, 3), fetchedAt: getTime(0, 23), hasRefreshFailed: true };
    expect(decideChangeAlerts([], { ...options, history: nightHistory }).alerts).toMatchObject([
      { kind: 'off', fireAt: getTime(1, 7) },
    ]);
  });
});

describe('an announced window that loses most of its hours', () => {
  const { history } = decideChangeAlerts(THURSDAY);
  const now = getTime(0, 15);
  const SHORTENED: WindSpan[] = [[2, 13, 15]];

  test.each<WindSpan>([
    [2, 13, 15],
    [2, 18, 21],
    [2, 9, 14],
  ])('is announced on day %d with its new hours, %d to %d', (dayIndex, startHour, endHour) => {
    const target = { start: getTime(dayIndex, startHour), end: getTime(dayIndex, endHour) };
    expect(
      decideChangeAlerts([[dayIndex, startHour, endHour]], { history, now }).alerts,
    ).toMatchObject([{ kind: 'changed', limitingFactor: 'windLow', target }]);
  });

  test('is announced shortly before its start', () => {
    expect(decideChangeAlerts(SHORTENED, { history, now: getTime(2, 12) }).alerts).toMatchObject([
      { kind: 'changed' },
    ]);
  });

  test('is off when its new hours are not free', () => {
    const span = { startHour: 13, endHour: 24 };
    const freeHours = { weekdays: span, weekends: span };
    expect(decideChangeAlerts([[2, 9, 14]], { history, now, freeHours }).alerts).toMatchObject([
      { kind: 'off' },
    ]);
  });

  test('is not announced after a failed refresh', () => {
    expect(decideChangeAlerts(SHORTENED, { history, now, hasRefreshFailed: true }).alerts).toEqual(
      [],
    );
  });

  test.each<[string, WindSpan[], string[]]>([
    ['is announced only once', SHORTENED, []],
    ['is off when its remaining hours are no longer Go', [], ['off']],
  ])('%s', (_, spans, expectedKinds) => {
    const changedHistory = decideChangeAlerts(SHORTENED, { history, now }).history;
    const { alerts } = decideChangeAlerts(spans, { history: changedHistory, now: getTime(1, 9) });
    expect(alerts.map(({ kind }) => kind)).toEqual(expectedKinds);
  });
});

test('a short window that starts one hour early is not off while it ends', () => {
  const { history } = decideChangeAlerts([[1, 13, 15]]);
  expect(decideChangeAlerts([[1, 12, 14]], { history, now: getTime(1, 12.75) }).alerts).toEqual([]);
});

test('a window that is off is announced before a new one', () => {
  const { history } = decideChangeAlerts(THURSDAY);
  const { alerts } = decideChangeAlerts([[3, 8, 12]], { history, now: getTime(1, 9) });
  expect(alerts.map(({ kind }) => kind)).toEqual(['off', 'appeared']);
});

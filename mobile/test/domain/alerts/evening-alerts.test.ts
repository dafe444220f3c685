import { ALL_DAY } from '@/domain/planner/free-hours';
import { MINUTE_MS } from '@/domain/time';

import { getTime, runDecision, type RunOptions, type WindSpan } from './alert-fixtures';

const TOMORROW: WindSpan[] = [[1, 13, 19]];

const decideEveningAlerts = (spans: WindSpan[], options: RunOptions = {}) =>
  runDecision(spans, { ...options, settings: { isEveningOn: true, ...options.settings } });

test('nothing is scheduled by default', () => {
  expect(runDecision(TOMORROW, {}).alerts).toEqual([]);
});

test("tomorrow's best window is announced at the rider's time", () => {
  const { alerts } = decideEveningAlerts([[1, 8, 10], ...TOMORROW], {
    settings: { eveningMinutes: 20.5 * 60 },
  });
  expect(alerts).toMatchObject([
    { fireAt: getTime(0, 20.5), target: { start: getTime(1, 13), end: getTime(1, 19) } },
  ]);
});

test('the window is trimmed to free hours', () => {
  const freeHours = { weekdays: { startHour: 17, endHour: 22 }, weekends: ALL_DAY };
  expect(decideEveningAlerts(TOMORROW, { freeHours }).alerts[0]?.target.start).toBe(getTime(1, 17));
});

test("a window that starts today is announced for tomorrow's hours", () => {
  expect(decideEveningAlerts([[0, 20, 30]]).alerts[0]?.target.start).toBe(getTime(1, 0));
});

test.each<[string, RunOptions]>([
  ['at a spot that is not a favourite', { spot: { favourite: false } }],
  ['that the models do not confirm', { modelSpans: [[1, 13, 16]] }],
  ['whose forecast would be over 36 hours old', { fetchedAt: getTime(0, 19 - 36) - MINUTE_MS }],
])('a window %s is not announced', (_, options) => {
  expect(decideEveningAlerts(TOMORROW, options).alerts).toEqual([]);
});

test('the following evening is scheduled too', () => {
  const { alerts } = decideEveningAlerts([...TOMORROW, [2, 13, 19]]);
  expect(alerts.map(({ fireAt }) => fireAt)).toEqual([getTime(0, 19), getTime(1, 19)]);
});

describe('after a run at noon', () => {
  const { history } = decideEveningAlerts(TOMORROW);
  const now = getTime(0, 19.25);

  test('a later time does not repeat the delivered alert', () => {
    const settings = { eveningMinutes: 21 * 60 };
    expect(decideEveningAlerts(TOMORROW, { history, now, settings }).alerts).toEqual([]);
  });

  test('a flight west does not repeat the delivered alert', () => {
    expect(
      decideEveningAlerts(TOMORROW, { history, now, timeZone: 'Atlantic/Azores' }).alerts,
    ).toEqual([]);
  });

  test('an alert that the phone delays is kept', () => {
    const scheduledIds = history.scheduled.map(({ id }) => id);
    expect(decideEveningAlerts(TOMORROW, { history, now, scheduledIds }).alerts).toMatchObject([
      { fireAt: now + MINUTE_MS },
    ]);
  });

  test('the alert is cancelled when the wind drops before it fires', () => {
    expect(decideEveningAlerts([], { history, now: getTime(0, 18) }).alerts).toEqual([]);
  });
});

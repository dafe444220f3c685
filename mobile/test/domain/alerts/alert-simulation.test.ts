import { TZDate } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isWeekend } from 'date-fns/isWeekend';

import type { SpotForecast } from '@/domain/forecast/forecast';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { computeVerdict } from '@/domain/verdict/verdict';

import { buildActivity, buildConditions } from '../../helpers/builders';
import { FREE_HOURS, simulateAlerts, type Delivery } from './alert-simulation';

const getPhoneClock = ({ fireAt, phoneTimeZone }: Delivery) => new TZDate(fireAt, phoneTimeZone);
const getSpotClock = (time: number) => new TZDate(time, 'Europe/Paris');
const getPhoneDate = (delivery: Delivery) => format(getPhoneClock(delivery), 'y-MM-dd');

function listGoFlags({ hours }: SpotForecast, { target }: Delivery): boolean[] {
  return hours
    .filter(({ time }) => time >= target.start && time < target.end)
    .map((hour) => computeVerdict(hour, buildActivity(), buildConditions()).level === 'go');
}

function getMaxDailyCount(deliveries: Delivery[]): number {
  const dates = deliveries.map(getPhoneDate);
  return Math.max(...dates.map((date) => dates.filter((other) => other === date).length));
}

describe.each([1, 2, 3, 4, 5, 6, 7, 8])('over four weeks with seed %d', (seed) => {
  const deliveries = simulateAlerts(seed);
  const listKinds = (...kinds: Delivery['kind'][]) =>
    deliveries.filter(({ kind }) => kinds.includes(kind));
  const announcements = listKinds('evening', 'appeared');
  const changes = listKinds('appeared', 'changed', 'off');

  /** Returns the earlier alerts about the window of `delivery`. */
  function listPredecessors(delivery: Delivery): Delivery[] {
    const { spotId, start, end } = delivery.target;
    return deliveries
      .slice(0, deliveries.indexOf(delivery))
      .filter(({ target }) => target.spotId === spotId && target.start < end && start < target.end);
  }

  test('the frequent kinds are delivered', () => {
    expect(deliveries.map(({ kind }) => kind)).toEqual(
      expect.arrayContaining(['evening', 'appeared', 'off']),
    );
  });

  test('alerts continue after the change of time zone', () => {
    expect(deliveries.at(-1)?.phoneTimeZone).toBe('America/New_York');
  });

  test('only favourites are announced', () => {
    expect(deliveries.filter(({ target }) => target.spotId === 'other')).toEqual([]);
  });

  test('every announced hour is Go in the forecast behind the alert', () => {
    for (const delivery of listKinds('evening', 'appeared', 'changed')) {
      const hourCount = (delivery.target.end - delivery.target.start) / HOUR_MS;
      expect(listGoFlags(delivery.forecast, delivery)).toEqual(Array(hourCount).fill(true));
    }
  });

  test('the models confirm every announced window', () => {
    for (const delivery of announcements) {
      expect(listGoFlags(delivery.modelForecast, delivery)).not.toContain(false);
    }
  });

  test('weekday windows are within free hours', () => {
    const { startHour, endHour } = FREE_HOURS.weekdays;
    for (const { target } of announcements) {
      const start = getSpotClock(target.start);
      if (isWeekend(start)) continue;
      expect(start.getHours()).toBeGreaterThanOrEqual(startHour);
      expect(start.getHours() + (target.end - target.start) / HOUR_MS).toBeLessThanOrEqual(endHour);
    }
  });

  test('no alert fires from a forecast over 36 hours old', () => {
    for (const { fireAt, fetchedAt, forecast } of deliveries) {
      expect(fetchedAt).toBe(forecast.fetchedAt);
      expect(fireAt - fetchedAt).toBeLessThanOrEqual(36 * HOUR_MS);
    }
  });

  test("evening alerts fire at 19:00 on the phone's clock, about the spot's next day", () => {
    for (const delivery of listKinds('evening')) {
      const { target, fireAt } = delivery;
      expect(format(getPhoneClock(delivery), 'HH:mm')).toBe('19:00');
      expect(differenceInCalendarDays(getSpotClock(target.start), getSpotClock(fireAt))).toBe(1);
    }
  });

  test('an evening has at most one alert', () => {
    expect(getMaxDailyCount(listKinds('evening'))).toBe(1);
  });

  test('a day has at most two changes', () => {
    expect(getMaxDailyCount(changes)).toBeLessThanOrEqual(2);
  });

  test('no change fires from 22:00 to 07:00', () => {
    const hours = changes.map((delivery) => getPhoneClock(delivery).getHours());
    expect(hours.filter((hour) => hour < 7 || hour >= 22)).toEqual([]);
  });

  test('a new window starts within 3 days of its alert', () => {
    for (const { target, fireAt } of listKinds('appeared')) {
      expect(target.start).toBeGreaterThan(fireAt);
      expect(target.start - fireAt).toBeLessThanOrEqual(3 * DAY_MS);
    }
  });

  test('no window is new twice, however it shifts', () => {
    expect(listKinds('appeared').flatMap(listPredecessors)).toEqual([]);
  });

  test('a window changes or is off only while announced, and on a newer download', () => {
    for (const delivery of listKinds('changed', 'off')) {
      const predecessor = listPredecessors(delivery).at(-1);
      expect(['evening', 'appeared', 'changed']).toContain(predecessor?.kind);
      expect(delivery.fetchedAt).toBeGreaterThan(predecessor!.fetchedAt);
    }
  });

  test('a window that is off has at most one Go hour left', () => {
    for (const delivery of listKinds('off')) {
      expect(listGoFlags(delivery.forecast, delivery).filter(Boolean).length).toBeLessThan(2);
    }
  });
});

import { computeThermalPotential, getInlandPosition } from '@/domain/forecast/thermal';
import { HOUR_MS } from '@/domain/time';

import { buildLandSeries, type LandConditions } from '../fakes/series-builders';
import { START_TIME } from './series-fixtures';

function scoreDay(getConditions: (hourIndex: number) => LandConditions, dayStart = START_TIME) {
  const hours = Array.from({ length: 24 }, (_, hourIndex) => getConditions(hourIndex));
  return computeThermalPotential(buildLandSeries(dayStart, hours), dayStart, 'Europe/Paris');
}

test.each([
  [12, 17.9, 80, 'none'],
  [12, 18, 80, 'weak'],
  [12, 21.9, 80, 'weak'],
  [12, 22, 80, 'moderate'],
  [12, 22, 30, 'strong'],
  [12, 22, 31, 'moderate'],
  [12, 17.9, 30, 'weak'],
  [12, 19, null, 'weak'],
  [10.4, 16.4, 80, 'weak'],
  [12, 9, 80, 'none'],
])('%d °C to %d °C under %s percent cloud is %s', (morningC, afternoonC, cloudPct, level) => {
  const thermal = scoreDay((hour) => ({ tempC: hour < 12 ? morningC : afternoonC, cloudPct }));
  expect(thermal?.level).toBe(level);
});

test('reads 06:00 to 09:00 and 12:00 to 17:00 only', () => {
  const tempsC: Record<number, number> = { 5: 0, 6: 12, 10: 0, 11: 40, 17: 19, 18: 40 };
  expect(scoreDay((hour) => ({ tempC: tempsC[hour] ?? 15, cloudPct: 0 }))?.riseC).toBe(7);
});

test('uses the mean cloud of the afternoon', () => {
  const thermal = scoreDay((hour) => ({ tempC: 15, cloudPct: hour <= 12 ? 100 : 10 }));
  expect(thermal?.sky).toBe('clear');
});

test('gives no point to an afternoon with one missing cloud value', () => {
  const thermal = scoreDay((hour) => ({ tempC: 15, cloudPct: hour === 14 ? null : 0 }));
  expect(thermal).toMatchObject({ sky: 'unknown', score: 0 });
});

test('has no score without an afternoon temperature', () => {
  expect(scoreDay((hour) => ({ tempC: hour < 12 ? 15 : null, cloudPct: 0 }))).toBeNull();
});

test('reads local hours on the day that the clocks go forward', () => {
  // Index 5 is 06:00 and index 17 is 18:00.
  const tempsC: Record<number, number> = { 5: 9, 17: 40 };
  const thermal = scoreDay(
    (index) => ({ tempC: tempsC[index] ?? 15, cloudPct: 0 }),
    START_TIME + 48 * HOUR_MS,
  );
  expect(thermal?.riseC).toBe(6);
});

test('puts the land of orientation 0 to the south', () => {
  const { lat, lon } = getInlandPosition({ lat: 51.05, lon: 2.37 }, 0);
  expect([lat.toFixed(3), lon.toFixed(3)]).toEqual(['51.014', '2.370']);
});

test('wraps the inland longitude at 180°', () => {
  expect(getInlandPosition({ lat: -16.8, lon: 179.99 }, 270).lon).toBeCloseTo(-179.97);
});

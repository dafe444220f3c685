import { DAY_MS, HOUR_MS } from '@/domain/time';
import { computeVerdict } from '@/domain/verdict/verdict';

import { buildActivity, buildHour, buildSpot, TEST_NOW } from '../helpers/builders';
import { getFakeSea, getFakeWeather } from './fake-weather';

const SPOT = buildSpot();
const NEARBY_POSITION = { lat: 47.6087, lon: -3.1693 };
const DAY_COUNT = 120;

function getConditions(position: typeof NEARBY_POSITION, time: number) {
  return { ...getFakeWeather(position, 'mixed', time), ...getFakeSea(position, time) };
}

test.each([
  ['windKt', 4],
  ['dirDeg', 15],
  ['swellM', 0.3],
  ['seaLevelM', 0.1],
] as const)('%s differs by under %d between positions 6 km apart', (name, limit) => {
  const differences = Array.from({ length: 30 * 24 }, (_, index) => {
    const time = TEST_NOW + index * HOUR_MS;
    const difference = Math.abs(
      Number(getConditions(SPOT, time)[name]) - Number(getConditions(NEARBY_POSITION, time)[name]),
    );
    return Math.min(difference, 360 - difference);
  });
  expect(Math.max(...differences)).toBeLessThan(limit);
});

test.each(['go', 'no'])('over a fifth of middays are %s for kitesurf', (level) => {
  const levels = Array.from({ length: DAY_COUNT }, (_, index) => {
    const hour = buildHour(getConditions(SPOT, TEST_NOW + index * DAY_MS));
    return computeVerdict(hour, buildActivity(), SPOT.orientationDeg).level;
  });
  expect(levels.filter((item) => item === level).length).toBeGreaterThan(DAY_COUNT / 5);
});

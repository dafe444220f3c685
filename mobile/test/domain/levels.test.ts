import { createStartingActivity, SPORTS, type Sport } from '@/domain/activity';
import {
  findMatchingLevel,
  getLevelLimits,
  LEVEL_FIELDS,
  LEVELS,
  type Level,
} from '@/domain/levels';

const WATER_SPORTS = SPORTS.filter((sport) => sport !== 'hiking');

test.each<[Sport, Level, number, number, number]>([
  ['kitesurf', 'beginner', 14, 20, 0.8],
  ['kitesurf', 'advanced', 12, 32, 3.5],
  ['windsurf', 'beginner', 6, 14, 0.5],
  ['windsurf', 'advanced', 14, 35, 3.5],
  ['wingfoil', 'beginner', 13, 20, 0.5],
  ['wingfoil', 'advanced', 10, 32, 2.5],
  ['sup', 'beginner', 0, 6, 0.3],
  ['sup', 'advanced', 0, 15, 1],
  ['kayak', 'beginner', 0, 6, 0.3],
  ['kayak', 'advanced', 0, 15, 1],
  ['sailing', 'beginner', 4, 10, 0.5],
  ['sailing', 'advanced', 5, 22, 2],
])('%s at %s is %d to %d kt, up to %d m', (sport, level, windMinKt, windMaxKt, swellMaxM) => {
  expect(getLevelLimits(sport, level)).toMatchObject({
    windMinKt,
    windMaxKt,
    swellMinM: 0,
    swellMaxM,
  });
});

test.each<[Level, number, number, number]>([
  ['beginner', 0.4, 1, 6],
  ['advanced', 1, 3.5, 8],
])('surf at %s is %d to %d m, from %d s', (level, swellMinM, swellMaxM, swellPeriodMinS) => {
  expect(getLevelLimits('surf', level)).toMatchObject({ swellMinM, swellMaxM, swellPeriodMinS });
});

test.each(WATER_SPORTS)('the gust margin of %s is 6 kt only for a beginner', (sport) => {
  expect(LEVELS.map((level) => getLevelLimits(sport, level).gustMarginKt)).toEqual([6, 10, 10]);
});

test.each(WATER_SPORTS)('the starting %s activity is intermediate', (sport) => {
  expect(findMatchingLevel(sport, createStartingActivity(sport))).toBe('intermediate');
});

test.each(WATER_SPORTS)('each preset of %s matches its own level', (sport) => {
  const levels = LEVELS.map((level) => findMatchingLevel(sport, getLevelLimits(sport, level)));
  expect(levels).toEqual(LEVELS);
});

test.each(LEVEL_FIELDS)('a changed %s matches no level', (field) => {
  expect(findMatchingLevel('surf', { ...createStartingActivity('surf'), [field]: 1.5 })).toBeNull();
});

test('hiking matches no level', () => {
  expect(findMatchingLevel('hiking', createStartingActivity('hiking'))).toBeNull();
});

import { joinWaveModels, type SeaInput } from '@/domain/forecast/sea';

import { createMarine, repeatHour } from './series-fixtures';

const WAVES = createMarine([{ swellM: 1, swellPeriodS: 7 }, { swellM: null }]);
const LONG_RANGE_WAVES = createMarine(repeatHour(3, { swellM: 2, swellPeriodS: 9 }));

test('continues the waves from the long-range model', () => {
  expect(joinWaveModels(WAVES, LONG_RANGE_WAVES).marine).toMatchObject({
    swellM: [1, 2, 2],
    swellPeriodS: [7, 9, 9],
  });
});

test("the swell's period does not follow the total sea's from mean to peak", () => {
  const longRange = createMarine(repeatHour(2, { swellPeriodS: 12, surfPeriodS: 7.2 }));
  expect(joinWaveModels(WAVES, longRange).marine?.surfPeriodS).toEqual([7, 7.2]);
});

test.each<[string, SeaInput, SeaInput, string]>([
  ['both have no sea', null, null, 'absent'],
  ['one has no sea and the other is loading', null, 'loading', 'loading'],
  ['one has no sea and the other failed', null, 'failed', 'failed'],
  ['the default failed and the other has no sea', 'failed', null, 'failed'],
  ['only the long-range model has waves', null, LONG_RANGE_WAVES, 'available'],
  ['the long-range model is loading', WAVES, 'loading', 'available'],
  ['the long-range model failed', WAVES, 'failed', 'partial'],
  ['the default model failed', 'failed', LONG_RANGE_WAVES, 'partial'],
])('the sea status when %s', (_name, sea, longRangeSea, expected) => {
  expect(joinWaveModels(sea, longRangeSea).seaStatus).toBe(expected);
});

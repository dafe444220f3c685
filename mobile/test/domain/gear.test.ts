import type { ForecastHour } from '@/domain/forecast/forecast';
import { listWindGaps, mergeWindRanges } from '@/domain/gear';
import { chooseWindowGear } from '@/domain/planner/window-gear';
import { countGearSessions, hasGearName, toggleGearName } from '@/domain/sessions/gear-notes';

import { buildActivity, buildGearItem, buildHour } from '../helpers/builders';
import { buildSession } from '../helpers/session-builders';

const toRange = (windMinKt: number, windMaxKt: number) => ({ windMinKt, windMaxKt });
const GEAR = [
  buildGearItem({ name: '7', ...toRange(24, 32) }),
  buildGearItem({ name: '9', ...toRange(18, 25) }),
  buildGearItem({ name: '12', ...toRange(13, 19) }),
  buildGearItem({ name: 'wing', activityId: 'wingfoil', ...toRange(0, 50) }),
];
const chooseGear = (hours: Partial<ForecastHour>[], activity = buildActivity()) =>
  chooseWindowGear(
    GEAR,
    activity,
    hours.map((hour) => buildHour(hour)),
  );

describe('the gear of a window', () => {
  test.each([
    ['the item that covers its wind', [19, 22], ['9']],
    ['the item whose middle is nearest, if two cover it', [18, 18], ['12']],
    ['one item where one is enough', [18, 25], ['9']],
    ['an item whose bound the wind rounds to', [12.6, 19.4], ['12']],
    ['two items if it needs both', [23, 15], ['12', '9']],
    ['the best two if it needs three', [14, 21, 22, 28, 29], ['9', '7']],
    ['nothing if no item of the activity covers it', [8, 10], []],
    ['nothing if half of it is above every range', [30, 36], []],
  ])('is %s', (_, speedsKt, expectedNames) => {
    const { items } = chooseGear(speedsKt.map((windKt) => ({ windKt })));
    expect(items.map(({ name }) => name)).toEqual(expectedNames);
  });

  test.each([
    [26, 'rashVest', false],
    [19, 'threeTwo', false],
    [15, 'fourThree', false],
    [14.9, 'fourThree', true],
    [7, 'hooded', true],
  ])('in water of %s °C has %s, and isCold is %s', (tempC, wetsuit, isCold) => {
    const { water } = chooseGear([{ waterTempC: tempC + 3 }, { waterTempC: tempC }]);
    expect(water).toEqual({ tempC, wetsuit, isCold });
  });

  test('has no wetsuit without a water temperature', () => {
    expect(chooseGear([{ waterTempC: null }]).water).toBeNull();
  });

  test('has no wetsuit on land', () => {
    expect(chooseGear([{ waterTempC: 10 }], buildActivity({ sport: 'hiking' })).water).toBeNull();
  });
});

describe('coverage', () => {
  const ranges = [toRange(12, 18), toRange(13, 15), toRange(19, 20), toRange(24, 30)];

  test('joins nested and adjacent ranges', () => {
    expect(mergeWindRanges(ranges)).toEqual([toRange(12, 20), toRange(24, 30)]);
  });

  test.each([
    [toRange(10, 35), [toRange(10, 12), toRange(20, 24), toRange(30, 35)]],
    [toRange(15, 22), [toRange(20, 22)]],
    [toRange(12, 20), []],
  ])('lists the gaps within %j', (target, expectedGaps) => {
    expect(listWindGaps(ranges, target)).toEqual(expectedGaps);
  });
});

describe('gear notes', () => {
  test.each([
    ['wetsuit, 9M Kite', '9 m kite', true],
    ['19 m kite', '9 m kite', false],
    ['5,9 m', '9 m', false],
    ['wetsuit,5,3 m', '5,3 m', true],
  ])('"%s" has "%s": %s', (gearNotes, name, expected) => {
    expect(hasGearName(gearNotes, name)).toBe(expected);
  });

  test.each(['9 m kite', 'Rebel, red; 5,3'])('toggling "%s" twice restores the text', (name) => {
    expect(toggleGearName(toggleGearName('4/3, boots', name), name)).toBe('4/3, boots');
  });

  test('count only in the activity of the item', () => {
    const item = buildGearItem();
    const sessions = ['kitesurf', 'wingfoil'].map((activityId) =>
      buildSession({ activityId, gearNotes: item.name }),
    );
    expect(countGearSessions(item, sessions)).toBe(1);
  });
});

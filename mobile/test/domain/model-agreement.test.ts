import { getConfidence } from '@/domain/planner/confidence';
import {
  measureAgreement,
  type ComparedModel,
  type ModelForecasts,
} from '@/domain/planner/model-agreement';
import { DAY_MS } from '@/domain/time';

import { buildActivity, buildConditions } from '../helpers/builders';
import { buildForecast, createWeather, repeatHour } from './series-fixtures';

const KITESURF = buildActivity();
const GO_WINDS_KT = [20, 20, 20];

/** Hours past `windsKt` are filled from a Mixed series that is Go. */
function createForecast(model: ComparedModel, windsKt: number[] | null) {
  return buildForecast({
    model,
    weather: windsKt && createWeather(windsKt.map((windKt) => ({ windKt }))),
    fill: createWeather(repeatHour(3)),
    sea: 'flatWater',
  });
}

describe('measureAgreement', () => {
  const { hours } = createForecast('gfs', GO_WINDS_KT);
  const getAgreement = (forecasts: ModelForecasts) =>
    measureAgreement(forecasts, hours, KITESURF, buildConditions());

  test.each([
    ['is Go throughout', GO_WINDS_KT, { goShare: 1, modelCount: 2 }],
    ['is Marginal in one hour', [20, 14, 20], { goShare: 5 / 6, modelCount: 2 }],
    ['is filled from Mixed throughout', [], { goShare: 1, modelCount: 1 }],
    ['does not cover the spot', null, { goShare: 1, modelCount: 1 }],
    ['is No before it ends inside the window', [5], { goShare: 3 / 4, modelCount: 2 }],
  ])('with a second model that %s', (_, windsKt, expected) => {
    const forecasts = {
      arome: createForecast('arome', windsKt),
      gfs: createForecast('gfs', GO_WINDS_KT),
    };
    expect(getAgreement(forecasts)).toEqual(expected);
  });

  test("leaves out a model's last hour, which has no rain", () => {
    const weather = createWeather([{}, {}, { rainMmH: null }]);
    const arome = buildForecast({
      model: 'arome',
      weather,
      fill: createWeather([{}, {}]),
      sea: 'flatWater',
    });
    expect(getAgreement({ arome })?.goShare).toBe(1);
  });

  test('is null when no model has a verdict', () => {
    expect(getAgreement({})).toBeNull();
  });
});

test.each([
  [4, { goShare: 0.75, modelCount: 2 }, 'likely'],
  [4.1, { goShare: 1, modelCount: 4 }, 'possible'],
  [1, { goShare: 1, modelCount: 1 }, 'possible'],
  [1, { goShare: 0.74, modelCount: 4 }, 'possible'],
  [1, { goShare: 0.4, modelCount: 4 }, 'possible'],
  [1, { goShare: 0.39, modelCount: 4 }, 'uncertain'],
  [6, null, 'possible'],
  [6.1, { goShare: 1, modelCount: 2 }, 'uncertain'],
])('a window in %s days with agreement %j is %s', (dayCount, agreement, expected) => {
  expect(getConfidence(dayCount * DAY_MS, agreement)).toBe(expected);
});

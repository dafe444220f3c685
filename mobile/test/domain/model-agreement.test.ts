import {
  countAgreeingModels,
  findDayAgreement,
  type ComparedModel,
  type ModelForecasts,
} from '@/domain/planner/model-agreement';
import { HOUR_MS } from '@/domain/time';

import { buildActivity, buildConditions } from '../helpers/builders';
import { buildForecast, createWeather, repeatHour, START_TIME } from './series-fixtures';

const KITESURF = buildActivity();
const GO_WINDS_KT = [20, 20, 20];

function createSpan(startHour: number, endHour: number) {
  return { start: START_TIME + startHour * HOUR_MS, end: START_TIME + endHour * HOUR_MS };
}

/** Hours past `windsKt` are filled from a Mixed series that is Go. */
function createForecast(model: ComparedModel, windsKt: number[] | null) {
  return buildForecast({
    model,
    weather: windsKt && createWeather(windsKt.map((windKt) => ({ windKt }))),
    fill: createWeather(repeatHour(3)),
    sea: 'flatWater',
  });
}

describe('countAgreeingModels', () => {
  test.each([
    ['is Go throughout', GO_WINDS_KT, { goCount: 2, modelCount: 2 }],
    ['is Marginal in one hour', [20, 14, 20], { goCount: 1, modelCount: 2 }],
    ['is filled from Mixed throughout', [], { goCount: 1, modelCount: 1 }],
    ['does not cover the spot', null, { goCount: 1, modelCount: 1 }],
    ['is Go until it ends inside the span', [20], { goCount: 1, modelCount: 1 }],
    ['is No before it ends inside the span', [5], { goCount: 1, modelCount: 2 }],
  ])('counts a second model that %s', (_, windsKt, expected) => {
    const forecasts = {
      arome: createForecast('arome', windsKt),
      gfs: createForecast('gfs', GO_WINDS_KT),
    };
    expect(countAgreeingModels(forecasts, createSpan(0, 3), KITESURF, buildConditions())).toEqual(
      expected,
    );
  });

  test('does not count a model against a span for its last hour, which has no rain', () => {
    const weather = createWeather([{}, {}, { rainMmH: null }]);
    const forecasts = { arome: buildForecast({ model: 'arome', weather, sea: 'flatWater' }) };
    const agreement = countAgreeingModels(forecasts, createSpan(0, 3), KITESURF, buildConditions());
    expect(agreement.modelCount).toBe(0);
  });

  test('counts no model for an empty span', () => {
    const forecasts = { gfs: createForecast('gfs', GO_WINDS_KT) };
    expect(
      countAgreeingModels(forecasts, createSpan(1, 1), KITESURF, buildConditions()).modelCount,
    ).toBe(0);
  });
});

describe('findDayAgreement', () => {
  const forecasts: ModelForecasts = {
    ecmwf: createForecast('ecmwf', [20, 20, 20]),
    gfs: createForecast('gfs', [5, 20, 20]),
  };
  const calmHours = createForecast('arome', [5, 5, 5]).hours;

  test("counts the selected model's window when it has one", () => {
    const { hours } = createForecast('arome', [20, 20, 5]);
    expect(findDayAgreement(forecasts, hours, KITESURF, buildConditions())).toEqual({
      span: createSpan(0, 2),
      goCount: 1,
      modelCount: 2,
    });
  });

  test('otherwise finds the longest span with the most Go models', () => {
    expect(findDayAgreement(forecasts, calmHours, KITESURF, buildConditions())).toEqual({
      span: createSpan(1, 3),
      goCount: 2,
      modelCount: 2,
    });
  });

  test('is undefined when no model has a Go hour', () => {
    const calmForecasts = { gfs: createForecast('gfs', [5, 5, 5]) };
    expect(findDayAgreement(calmForecasts, calmHours, KITESURF, buildConditions())).toBeUndefined();
  });
});

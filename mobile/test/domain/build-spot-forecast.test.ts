import { buildSpotForecast } from '@/domain/forecast/build-spot-forecast';
import type { ForecastHour, SpotForecast } from '@/domain/forecast/forecast';
import { HOUR_MS } from '@/domain/time';

import type { HourConditions } from '../fakes/constant-forecast-provider';
import {
  buildForecast,
  createMarine,
  createWeather,
  repeatHour,
  START_TIME,
} from './series-fixtures';

function getColumn(forecast: SpotForecast, field: keyof ForecastHour) {
  return forecast.hours.map((hour) => hour[field]);
}

describe('weather values', () => {
  test('raises a gust below the mean wind to it', () => {
    const weather = createWeather([{ windKt: 18, gustKt: 12 }]);
    expect(getColumn(buildForecast({ weather }), 'gustKt')).toEqual([18]);
  });

  test('keeps missing values null', () => {
    const missingValues = { gustKt: null, dirDeg: null, rainMmH: null, tempC: null, isDay: null };
    expect(buildForecast({ weather: createWeather([missingValues]) }).hours[0]).toMatchObject(
      missingValues,
    );
  });

  test('keeps 0 as a value', () => {
    const zeros = { windKt: 0, gustKt: 0, dirDeg: 0, tempC: 0, cloudPct: 0, rainMmH: 0 };
    expect(buildForecast({ weather: createWeather([zeros]) }).hours[0]).toMatchObject(zeros);
  });
});

describe('thunder', () => {
  test('marks the hour and both adjacent ones', () => {
    const weather = createWeather([{}, {}, { hasThunder: true }, {}, {}]);
    expect(getColumn(buildForecast({ weather }), 'isThunderNear')).toEqual([
      false,
      true,
      true,
      true,
      false,
    ]);
  });

  test('is unknown without a weather code, unless an adjacent hour has thunder', () => {
    const weather = createWeather([
      { hasThunder: null },
      { hasThunder: null },
      { hasThunder: true },
    ]);
    expect(getColumn(buildForecast({ weather }), 'isThunderNear')).toEqual([null, true, true]);
  });

  test('crosses the handover to Mixed', () => {
    const forecast = buildForecast({
      model: 'arome',
      weather: createWeather([{}]),
      fill: createWeather([{}, { hasThunder: true }]),
    });
    expect(getColumn(forecast, 'isThunderNear')).toEqual([true, true]);
  });
});

describe("Mixed's share in another model's hour", () => {
  const buildFirstHour = (own: Partial<HourConditions>, mixed: Partial<HourConditions>) =>
    buildForecast({ model: 'arome', weather: createWeather([own]), fill: createWeather([mixed]) })
      .hours[0];

  test.each([
    ['thunder', {}, { hasThunder: true }, { isThunderNear: true }],
    ['fog', {}, { hasFog: true }, { hasFog: true }],
    ['no clearing of fog', { hasFog: true }, {}, { hasFog: true }],
    ['a missing gust', { gustKt: null }, { gustKt: 31 }, { gustKt: 31 }],
    ['a missing weather code', { hasThunder: null }, {}, { isThunderNear: false, hasFog: false }],
    ['nothing that it lacks too', { gustKt: null }, { gustKt: null }, { gustKt: null }],
  ])('is %s', (_name, own, mixed, expected) => {
    expect(buildFirstHour(own, mixed)).toMatchObject({ model: 'arome', ...expected });
  });
});

test.each([
  [{}, { isThunderNear: null, hasFog: null }],
  [{ hasThunder: true }, { isThunderNear: true, hasFog: null }],
  [{ hasFog: true }, { isThunderNear: null, hasFog: true }],
])('without Mixed, an AROME hour of %j rules out no hazard', (own, expected) => {
  const forecast = buildForecast({ model: 'arome', weather: createWeather([own]), fill: null });
  expect(forecast.hours[0]).toMatchObject(expected);
});

test.each([
  [45, { hasFog: true, isThunderNear: false }],
  [48, { hasFog: true, isThunderNear: false }],
  [86, { hasFog: false, isThunderNear: false }],
  [99, { hasFog: false, isThunderNear: true }],
])('weather code %i is %j', (code, expected) => {
  const weather = { ...createWeather([{}]), weatherCode: [code] };
  expect(buildForecast({ weather }).hours[0]).toMatchObject(expected);
});

describe('fill from Mixed', () => {
  const fill = createWeather(repeatHour(3, { windKt: 10 }));

  test("fills and marks the hours past the model's horizon", () => {
    const forecast = buildForecast({ model: 'arome', weather: createWeather([{}]), fill });
    expect(getColumn(forecast, 'windKt')).toEqual([20, 10, 10]);
    expect(getColumn(forecast, 'model')).toEqual(['arome', 'mixed', 'mixed']);
  });

  test("replaces the model's last hour, which has no rain value", () => {
    const weather = createWeather([{}, { rainMmH: null }]);
    expect(getColumn(buildForecast({ model: 'arome', weather, fill }), 'model')).toEqual([
      'arome',
      'mixed',
      'mixed',
    ]);
  });

  test('joins series that start at different times', () => {
    const weather = createWeather([{}], START_TIME + HOUR_MS);
    expect(getColumn(buildForecast({ model: 'arome', weather, fill }), 'windKt')).toEqual([
      10, 20, 10,
    ]);
  });

  test("shows Mixed outside the model's area and says so", () => {
    const forecast = buildForecast({ model: 'arome', weather: null, fill });
    expect(forecast.modelStatus).toBe('notCovered');
    expect(getColumn(forecast, 'model')).toEqual(['mixed', 'mixed', 'mixed']);
  });

  test("has no forecast outside the model's area until Mixed arrives", () => {
    expect(
      buildSpotForecast({
        model: 'arome',
        weather: null,
        fill: null,
        sea: null,
        longRangeSea: null,
        fetchedAt: 0,
      }),
    ).toBeUndefined();
  });
});

describe('sea', () => {
  test('joins marine data on the timestamp and leaves other hours missing', () => {
    const sea = createMarine([{ swellM: 1.4 }], START_TIME + HOUR_MS);
    expect(getColumn(buildForecast({ sea }), 'swellM')).toEqual([null, 1.4, null]);
  });

  test('counts swell as 0 on flat water', () => {
    const forecast = buildForecast({ sea: 'flatWater' });
    expect(forecast.seaStatus).toBe('flatWater');
    expect(forecast.hours[0]).toMatchObject({ swellM: 0, swellPeriodS: 0, swellDirDeg: null });
  });

  test.each([
    ['no sea data', null],
    ['null throughout', createMarine(repeatHour(3, { swellM: null }))],
    ['0 throughout', createMarine(repeatHour(3, { swellM: 0 }))],
  ])('has missing swell when the answer is %s', (_name, sea) => {
    const forecast = buildForecast({ sea });
    expect(forecast.seaStatus).toBe('absent');
    expect(getColumn(forecast, 'swellM')).toEqual([null, null, null]);
  });

  test('keeps a calm hour in a sea that has waves', () => {
    const sea = createMarine([{ swellM: 0 }, { swellM: 0.2 }]);
    expect(getColumn(buildForecast({ sea }), 'swellM')).toEqual([0, 0.2, null]);
  });

  test('keeps the wind when the marine request failed', () => {
    const forecast = buildForecast({ sea: 'failed' });
    expect(forecast.seaStatus).toBe('failed');
    expect(forecast.hours[0]).toMatchObject({ windKt: 20, swellM: null });
  });
});

import { createStartingActivity } from '@/domain/activity';
import { ALL_DAY } from '@/domain/planner/free-hours';
import { createTideRule } from '@/domain/tides/tide-rule';
import { HOUR_MS } from '@/domain/time';

import { buildWindForecast } from '../domain/planner-fixtures';
import { buildGearItem, TEST_NOW } from '../helpers/builders';
import { buildDraft, buildLocalText, type SpotScenario } from '../helpers/summary-builders';
import { buildTide } from '../helpers/tide-builders';

describe('free hours', () => {
  const freeHours = { weekdays: { startHour: 17, endHour: 24 }, weekends: ALL_DAY };
  const earlySpot: SpotScenario = { getHour: (hour) => (hour < 16 ? {} : { windKt: 5 }) };

  test('trim the best window', () => {
    expect(buildLocalText([{}], { freeHours, units: { clock: '24h' } })).toMatch(
      /Kitesurf is on from 17:00 until/,
    );
  });

  test('are named when they exclude every window, and change no verdict', () => {
    expect(buildLocalText([earlySpot], { freeHours })).toMatch(
      /No good window falls within your free hours today\.\n.*Go for Kitesurf from now .*, outside your free hours\./,
    );
  });

  test('leave out the other spots whose window they exclude', () => {
    expect(buildLocalText([{ favourite: true }, earlySpot], { freeHours })).not.toContain('also');
  });
});

test.each([
  [20, 'This window is likely'],
  [5, 'This window is uncertain'],
])('models that forecast %s kt give "%s"', (windKt, expected) => {
  const forecast = buildWindForecast(Array(12).fill(windKt));
  const toModel = (model: 'ecmwf' | 'gfs') => ({
    ...forecast,
    hours: forecast.hours.map((hour) => ({ ...hour, model })),
  });
  const modelsBySpotId = new Map([['spot-0', { ecmwf: toModel('ecmwf'), gfs: toModel('gfs') }]]);
  expect(buildLocalText([{}], { modelsBySpotId })).toContain(expected);
});

describe('gear', () => {
  const draft = buildDraft([{ getHour: () => ({ waterTempC: 14 }) }], {
    gear: [buildGearItem({ name: 'Rebel 9' })],
  });

  test('is named with a wetsuit', () => {
    expect(draft.localSummary.spokenText).toContain(
      'Take your Rebel 9 and a 4 millimetre wetsuit.',
    );
  });

  test('is followed by cold water in an arranged summary', () => {
    expect(draft.applyAnswer('{1}')?.paragraphs[1]).toEqual({
      text: 'The water is cold at Penthièvre: 14 degrees.',
      isWarning: true,
    });
  });
});

describe('surf', () => {
  const activities = [createStartingActivity('surf')];
  const surfSpot: SpotScenario = {
    getHour: () => ({ windKt: 4, gustKt: 6, swellM: 1.2, surfHeightM: 1.2, surfPeriodS: 11 }),
  };

  test.each([
    ['m', 'with a swell of 1.2 metres at 11 seconds, and wind of 4 knots'],
    ['ft', 'with a swell of 3.9 feet at 11 seconds, and wind of 4 knots'],
  ] as const)('leads with height and period in %s', (height, expected) => {
    expect(buildLocalText([surfSpot], { activities, units: { height } })).toContain(expected);
  });
});

test.each([
  [3.5, /High water is at 15:30\./],
  [0, /High water has passed\./],
])('a spot with a tide rule gives a high water that is %s h away', (hourCount, expected) => {
  const tide = buildTide(TEST_NOW + hourCount * HOUR_MS);
  const conditions = { tide, tideRule: createTideRule('high') };
  expect(buildLocalText([{ conditions }], { units: { clock: '24h' } })).toMatch(expected);
});

import { HOUR_MS } from '@/domain/time';

import { buildBeacon } from '../helpers/beacon-builders';
import { buildActivity, TEST_NOW } from '../helpers/builders';
import { buildDraft, buildLocalText, type SpotScenario } from '../helpers/summary-builders';

const CALM_SPOT: SpotScenario = { getHour: () => ({ windKt: 5 }) };
const GUSTY_SPOT: SpotScenario = {
  name: 'La Torche',
  getHour: (hour) => (hour >= 14 && hour < 17 ? { gustKt: 38 } : {}),
};

describe('the local summary', () => {
  test('says that it is local, then gives the best window, and ends with the reminder', () => {
    expect(buildLocalText([{}])).toMatch(
      /^Here is the local summary\.\nPenthièvre is the pick today: Kitesurf is on from now until 9 pm, with wind of 20 knots from the [a-z-]+, gusting to 25 knots\. This window is possible.*\n.*on site before you go out\.$/,
    );
  });

  test.each([
    ['en', 'kmh', '37 kilometres per hour'],
    ['en', 'ms', '10.3 metres per second'],
    ['fr', 'kt', 'de maintenant à 21 heures, avec un vent de 20 nœuds'],
    ['fr', 'ms', '10,3 mètres par seconde'],
  ] as const)('speaks units as words in %s and %s', (language, unit, expected) => {
    expect(buildLocalText([{}], { language, unit })).toContain(expected);
  });

  test('describes each favourite, and no other spot without a window or a stop', () => {
    const text = buildLocalText([
      {},
      { ...CALM_SPOT, name: 'Bay', favourite: true },
      { ...CALM_SPOT, name: 'Lake' },
    ]);
    expect(text).toMatch(/At Bay, expect wind of 5 knots.* No for Kitesurf: not enough wind\./);
    expect(text).not.toContain('Lake');
  });

  test('stays short with 100 spots and no favourite', () => {
    const text = buildLocalText(Array.from({ length: 100 }, (_, index) => ({ name: `S${index}` })));
    expect(text).toContain('There is also a window at S3, S4, S5 and 94 other spots.');
    expect(text.length).toBeLessThan(700);
  });

  test('gives the next window when today has none', () => {
    expect(buildLocalText([{ getHour: (hour) => (hour < 10 ? {} : { windKt: 5 }) }])).toContain(
      'None of your spots has a good window today. The next one is tomorrow: Kitesurf at Penthièvre, from 7 am until 10 am.',
    );
  });

  test('describes tomorrow after dark', () => {
    expect(buildLocalText([{}], { now: TEST_NOW + 10 * HOUR_MS })).toContain(
      'so here is tomorrow.\nPenthièvre is the pick tomorrow: Kitesurf is on from 7 am until 9 pm',
    );
  });

  test.each<[string, SpotScenario, string]>([
    ['no forecast', { getHour: null }, 'summary.\nNone of your spots has a forecast.'],
    ['no swell', { getHour: () => ({ swellM: null }) }, 'No verdict for Kitesurf'],
    ['an unknown shore', { conditions: { exposure: null } }, 'No verdict for Kitesurf'],
    ['no gusts', { getHour: () => ({ gustKt: null }) }, 'No verdict for Kitesurf'],
    ['fog', { getHour: () => ({ hasFog: true }) }, 'for Kitesurf: fog between now and 9 pm'],
    ['gusty wind', { getHour: () => ({ windKt: 15, gustKt: 35 }) }, ': very gusty wind between'],
    ['a wind rule', { conditions: { windSectors: [0] } }, 'wrong wind direction for the spot'],
    [
      'a strong live reading',
      { conditions: { liveWind: { station: buildBeacon({ gustKt: 39 }), now: TEST_NOW } } },
      'a nearby station reads gusts of 39 knots between now and 1 pm',
    ],
    [
      'two spells of offshore wind',
      { getHour: (hour) => (hour === 13 || hour === 18 ? { dirDeg: 90 } : {}) },
      'offshore wind between 6 pm and 7 pm',
    ],
    ['a marginal wind', { getHour: () => ({ windKt: 27 }) }, 'Marginal at best for Kitesurf'],
  ])('reports a spot with %s', (_, scenario, expected) => {
    expect(buildLocalText([scenario])).toContain(expected);
  });

  test('calls a forecast of three hours old before any verdict', () => {
    expect(buildLocalText([{}], { now: TEST_NOW + 3 * HOUR_MS })).toContain(
      'this forecast is old: it was updated 3 hours ago.\nPenthièvre is the pick',
    );
  });

  test('keeps a later stop of one activity beside an earlier stop of another', () => {
    const activities = [buildActivity({ sport: 'sup' }), buildActivity()];
    const { paragraphs } = buildDraft([GUSTY_SPOT], { activities }).localSummary;
    expect(paragraphs.filter(({ isWarning }) => isWarning).map(({ text }) => text)).toEqual([
      'Safety stop at La Torche for SUP: gusts up to 38 knots between now and 9 pm.',
      'Safety stop at La Torche for Kitesurf: gusts up to 38 knots between 2 pm and 5 pm.',
    ]);
  });

  test('names a spot that is not featured and has no forecast', () => {
    expect(buildLocalText([{ favourite: true }, { name: 'Bay', getHour: null }])).toContain(
      'There is no forecast for Bay.',
    );
  });

  test('names the stops of spots that are not featured', () => {
    const text = buildLocalText([
      { favourite: true },
      { name: 'Bay', getHour: () => ({ isThunderNear: true }) },
    ]);
    expect(text).toContain('Safety stop for thunder at Bay.');
  });
});

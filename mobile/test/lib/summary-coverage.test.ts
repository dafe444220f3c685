import { ALL_DAY } from '@/domain/planner/free-hours';
import { HOUR_MS } from '@/domain/time';

import { TEST_NOW } from '../helpers/builders';
import { buildLocalText, type SpotScenario } from '../helpers/summary-builders';

describe('after dark, with one spot in daylight', () => {
  const options = { now: TEST_NOW + 10 * HOUR_MS };
  const daylightSpot: SpotScenario = { name: 'Maui', getHour: () => ({ isDay: true, windKt: 5 }) };

  test('a dark spot is described for tomorrow', () => {
    expect(buildLocalText([{}, daylightSpot], options)).toMatch(
      /At Penthièvre tomorrow, expect wind of 20 knots.* Go for Kitesurf from 7 am until 9 pm/,
    );
  });

  test('the spot in daylight is described for today', () => {
    expect(buildLocalText([{}, daylightSpot], options)).toContain('At Maui, expect wind of 5');
  });

  test('the stops of a dark spot are those of tomorrow', () => {
    const stormySpot = { getHour: () => ({ isThunderNear: true }) };
    expect(buildLocalText([stormySpot, daylightSpot], options)).toContain(
      'Safety stop at Penthièvre tomorrow for Kitesurf: thunder between 7 am and 9 pm.',
    );
  });

  test('dark spots that are not featured have the windows and stops of tomorrow', () => {
    const stormySpot = { name: 'Bay', getHour: () => ({ isThunderNear: true }) };
    expect(
      buildLocalText([{ ...daylightSpot, favourite: true }, {}, stormySpot], options),
    ).toContain(
      'There is also a window tomorrow at Penthièvre.\nSafety stop for thunder tomorrow at Bay.',
    );
  });
});

describe('a spot that is not featured and is Go for one hour', () => {
  const spots: SpotScenario[] = [
    { favourite: true, getHour: () => ({ windKt: 5 }) },
    { name: 'Bay', getHour: (hour) => (hour === 15 ? {} : { windKt: 5 }) },
  ];

  test('is named with its activity and time', () => {
    expect(buildLocalText(spots)).toContain('A brief Go: Kitesurf at Bay from 3 pm.');
  });

  test('is left out when that hour is not free', () => {
    const freeHours = { weekdays: { startHour: 17, endHour: 24 }, weekends: ALL_DAY };
    expect(buildLocalText(spots, { freeHours })).not.toContain('Bay');
  });
});

test('the French summary contracts the article of each spot name', () => {
  const spots = [
    { name: 'Le Dossen', favourite: true },
    { name: 'Les Sables', favourite: true },
    { name: 'La Torche' },
    { name: 'Le Steir' },
  ];
  expect(buildLocalText(spots, { language: 'fr' })).toMatch(
    /est au Dossen.*\nAux Sables, prévoyez.*\n.*créneau à La Torche et au Steir\./,
  );
});

import type { Shore } from '@/domain/shore/shore';
import { i18n } from '@/lib/i18n';
import { describeOffshoreWind, describeShore } from '@/lib/shore-text';

const t = i18n.getFixedT('en');

function buildShore(overrides: Partial<Shore>): Shore {
  return {
    kind: 'open',
    isLake: false,
    launch: null,
    setbackM: 0,
    orientationDeg: 225,
    facingsDeg: [225],
    offshoreArcs: [[337.5, 112.5]],
    ...overrides,
  };
}

test.each<[Shore['offshoreArcs'], string]>([
  [[[337.5, 112.5]], 'NNW to ESE'],
  [[[355, 160]], 'N to SSE'],
  [[[88, 95]], 'E'],
  [
    [
      [45, 135],
      [247, 293],
    ],
    'NE to SE or WSW to WNW',
  ],
])('names the arcs %j as %s', (offshoreArcs, expectedRanges) => {
  expect(describeOffshoreWind(t, buildShore({ offshoreArcs }))).toContain(
    `Wind from ${expectedRanges} would`,
  );
});

test.each<[Shore['offshoreArcs'], string]>([
  [[[135, 67.5]], 'Every wind counts as offshore, except from ENE to SE.'],
  [
    [
      [180, 45],
      [90, 135],
    ],
    'Every wind counts as offshore, except from SE to S or NE to E.',
  ],
  [[[95, 88]], 'Every wind counts as offshore here.'],
])('names the complement of the arcs %j, of which one exceeds 180°', (offshoreArcs, expected) => {
  expect(describeOffshoreWind(t, buildShore({ offshoreArcs }))).toBe(expected);
});

test('uses the French compass letters', () => {
  expect(describeOffshoreWind(i18n.getFixedT('fr'), buildShore({}))).toContain('NNO à ESE');
});

test.each<[Partial<Shore>, string]>([
  [{}, 'Open sea to the SW'],
  [{ isLake: true }, 'Lake to the SW'],
  [{ orientationDeg: null }, 'Open water, uneven shore'],
])('titles an open shore with %j "%s"', (overrides, expectedTitle) => {
  expect(describeShore(t, buildShore(overrides)).title).toBe(expectedTitle);
});

import { getShoreUncertainty } from '@/domain/shore/uncertainty';

import { findShore } from '../../helpers/shore';

/** 390 m from the sea, and beside the Étang de l'Or, which the shoreline lacks. */
const CARNON = { lat: 43.552, lon: 3.995 };

test.each([
  ['flat water far from the sea', true, { lat: 45.76, lon: 4.84 }],
  ['a car park behind a beach', false, CARNON],
  ['a position at sea, 8 km from the shore', false, { lat: 44.9774, lon: -1.31 }],
  ['an enclosed lagoon', true, { lat: 47.703, lon: -3.333 }],
  ['an enclosed channel', true, { lat: 47.65, lon: -2.76 }],
  ['a beach 1.4 km from the outline of its lake', true, { lat: 45.003, lon: -1.163 }],
] as const)('the shore of %s is reliable', async (_, isFlatWater, position) => {
  expect(getShoreUncertainty(await findShore(position), isFlatWater)).toBeNull();
});

test.each([
  ['south', { lat: 43.433, lon: 5.165 }],
  ['north', { lat: 43.545, lon: 5.03 }],
])('the %s shore of the Étang de Berre is missing', async (_, position) => {
  expect(getShoreUncertainty(await findShore(position), true)).toBe('missing');
});

test.each([
  ['a lagoon 2 km from the sea', false, { lat: 43.575, lon: 4.03 }],
  ['a lagoon 1.4 km from an enclosed harbour', false, { lat: 43.56, lon: 3.97 }],
  ['flat water 390 m from the sea', true, CARNON],
  ['a position 2 km from a lake', true, { lat: 46.535, lon: 6.62 }],
] as const)('the shore of %s is distant', async (_, isFlatWater, position) => {
  expect(getShoreUncertainty(await findShore(position), isFlatWater)).toBe('distant');
});

test('the shore of a lake that its outline encloses is rough', async () => {
  const zurich = await findShore({ lat: 47.354, lon: 8.55 });
  expect(getShoreUncertainty(zurich, true)).toBe('rough');
});

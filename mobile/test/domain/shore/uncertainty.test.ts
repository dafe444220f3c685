import { getShoreUncertainty } from '@/domain/shore/uncertainty';

import { findShore } from '../../helpers/shore';

const LYON = { lat: 45.76, lon: 4.84 };
/** 390 m from the sea, and beside the Étang de l'Or, which the shoreline lacks. */
const CARNON = { lat: 43.552, lon: 3.995 };

test.each([
  ['an inland position without a sea forecast', 'absent', LYON],
  ['a car park behind a beach', 'available', CARNON],
  ['a position at sea, 8 km from the shore', 'available', { lat: 44.9774, lon: -1.31 }],
  ['an enclosed lagoon', 'flatWater', { lat: 47.703, lon: -3.333 }],
  ['an enclosed channel', 'flatWater', { lat: 47.65, lon: -2.76 }],
  ['a beach 1.4 km from the outline of its lake', 'flatWater', { lat: 45.003, lon: -1.163 }],
] as const)('the shore of %s is reliable', async (_, seaStatus, position) => {
  expect(getShoreUncertainty(await findShore(position), seaStatus)).toBeNull();
});

test.each(['available', 'partial', 'flatWater', 'loading', 'failed'] as const)(
  'the shore of an inland position is missing when the sea status is %s',
  async (seaStatus) => {
    expect(getShoreUncertainty(await findShore(LYON), seaStatus)).toBe('missing');
  },
);

test.each([
  ['a lagoon 2 km from the sea', 'available', { lat: 43.575, lon: 4.03 }],
  ['a lagoon 1.4 km from an enclosed harbour', 'available', { lat: 43.56, lon: 3.97 }],
  ['flat water 390 m from the sea', 'flatWater', CARNON],
  ['a position 2 km from a lake', 'flatWater', { lat: 46.535, lon: 6.62 }],
] as const)('the shore of %s is distant', async (_, seaStatus, position) => {
  expect(getShoreUncertainty(await findShore(position), seaStatus)).toBe('distant');
});

test('the shore of a lake that its outline encloses is rough', async () => {
  const zurich = await findShore({ lat: 47.354, lon: 8.55 });
  expect(getShoreUncertainty(zurich, 'flatWater')).toBe('rough');
});

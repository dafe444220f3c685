import { groupBusinesses } from '@/domain/business-groups';

import { buildBusiness, buildSpot } from '../helpers/builders';

const business = buildBusiness();
const spots = [buildSpot({ id: 'far', name: 'La Torche', lat: 48 }), buildSpot()];

test('lists only the categories in use, in display order', () => {
  const groups = groupBusinesses([buildBusiness({ category: 'food' }), business], null, []);
  expect(groups.map(({ category }) => category)).toEqual(['schools', 'food']);
});

test('measures from the rider when the position is known', () => {
  const [group] = groupBusinesses([business], business, spots);
  expect(group?.entries[0]?.distance).toEqual({ distanceM: 0, spotName: null });
});

test('measures from the nearest spot otherwise', () => {
  const [group] = groupBusinesses([business], null, spots);
  expect(group?.entries[0]?.distance).toEqual({ distanceM: 301, spotName: 'Penthièvre' });
});

test('sorts a group by distance', () => {
  const [group] = groupBusinesses([buildBusiness({ name: 'A', lat: 47.6 }), business], null, spots);
  expect(group?.entries.map((entry) => entry.business.name)).toEqual([business.name, 'A']);
});

test('sorts a group by name without a position or a spot', () => {
  const [group] = groupBusinesses([business, buildBusiness({ name: 'A' })], null, []);
  expect(group?.entries.map((entry) => entry.business.name)).toEqual(['A', business.name]);
});

import { getAngleBetween, SECTORS_DEG } from '@/domain/compass';
import { getDistanceM } from '@/domain/distance';
import { getStraightExposure, isOffshoreWind, type Shore } from '@/domain/shore/shore';

import { findShore } from '../../helpers/shore';

const KERHILLIO = { lat: 47.609, lon: -3.166 };

function listOffshoreSectors(shore: Shore): number[] {
  return SECTORS_DEG.filter((sectorDeg) => isOffshoreWind(sectorDeg, shore));
}

test('an open beach has an orientation', async () => {
  const shore = await findShore(KERHILLIO);
  expect(shore).toMatchObject({ kind: 'open', isLake: false });
  expect(getAngleBetween(shore.orientationDeg!, 222)).toBeLessThan(10);
});

test('only wind from the land is offshore on an open beach', async () => {
  expect(listOffshoreSectors(await findShore(KERHILLIO))).toEqual([0, 45, 90]);
});

test('the cross-off bands of a clear orientation are offshore in a narrow bay', async () => {
  const hoddevik = await findShore({ lat: 62.124, lon: 5.165 });
  const { offshoreArcs } = getStraightExposure(hoddevik.orientationDeg!);
  expect(offshoreArcs.flat().map((edgeDeg) => isOffshoreWind(edgeDeg, hoddevik))).toEqual([
    true,
    true,
  ]);
});

test('both sides of an isthmus count', async () => {
  const shore = await findShore({ lat: 47.5505, lon: -3.1335 });
  expect(shore).toMatchObject({ kind: 'twoSided', orientationDeg: null });
  expect(shore.facingsDeg.map((facingDeg) => Math.round(facingDeg / 90) * 90)).toEqual([270, 90]);
  expect(listOffshoreSectors(shore)).toEqual(expect.arrayContaining([90, 270]));
  expect(listOffshoreSectors(shore)).not.toContain(180);
});

test.each([
  ['a lagoon', { lat: 47.703, lon: -3.333 }],
  ['a channel', { lat: 47.65, lon: -2.76 }],
  ['a harbour', { lat: 43.295, lon: 5.373 }],
])('%s is enclosed water, where no wind is offshore', async (_, position) => {
  expect(await findShore(position)).toMatchObject({ kind: 'enclosed', offshoreArcs: [] });
});

test('south wind is offshore between a harbour and a beach', async () => {
  expect(isOffshoreWind(180, await findShore({ lat: 51.05, lon: 2.37 }))).toBe(true);
});

test('a lake over 10 km² has offshore wind, as the sea has', async () => {
  const podersdorf = await findShore({ lat: 47.861, lon: 16.828 });
  expect(podersdorf).toMatchObject({ kind: 'open', isLake: true });
  expect(listOffshoreSectors(podersdorf)).toEqual([90, 135, 180]);
});

test.each([
  ['Torbole', { lat: 45.8705, lon: 10.8725 }],
  ['the mouth of the Sarca', { lat: 45.872, lon: 10.866 }],
  ['Riva', { lat: 45.88, lon: 10.85 }],
])('wind down a misplaced lake is offshore at %s, and wind up it is not', async (_, position) => {
  const shore = await findShore(position);
  const windsFromDeg = [350, 0, 20, 180, 200];
  expect(windsFromDeg.filter((windDeg) => isOffshoreWind(windDeg, shore))).toEqual([350, 0, 20]);
});

test('a lagoon that OpenStreetMap counts as land is a lake', async () => {
  const workum = await findShore({ lat: 52.968, lon: 5.405 });
  expect(workum).toMatchObject({ kind: 'open', isLake: true });
  expect(listOffshoreSectors(workum)).toEqual([45, 90, 135]);
});

test('no wind is offshore inland', async () => {
  expect(await findShore({ lat: 45.76, lon: 4.84 })).toMatchObject({
    kind: 'inland',
    launch: null,
    offshoreArcs: [],
  });
});

test.each([
  ['open', 'under', { lat: 44.1, lon: -1.295 }],
  ['inland', 'over', { lat: 44.1, lon: -1.275 }],
])('a position on land is %s at %s 3 km from the shore', async (kind, _, position) => {
  expect((await findShore(position)).kind).toBe(kind);
});

test('a position on water launches from a shore within 10 km', async () => {
  const position = { lat: 44.9774, lon: -1.31 };
  const shore = await findShore(position);
  expect(getDistanceM(position, shore.launch!)).toBeGreaterThan(8000);
  expect(listOffshoreSectors(shore)).toEqual([45, 90, 135]);
});

test.each([
  ['far out at sea', { lat: 40, lon: -30 }],
  ['on an island under 1 km²', { lat: -17.857, lon: 177.202 }],
])('every wind is offshore %s', async (_, position) => {
  const shore = await findShore(position);
  expect(shore).toMatchObject({ kind: 'open', facingsDeg: SECTORS_DEG });
  expect(listOffshoreSectors(shore)).toEqual(SECTORS_DEG);
});

test.each([180, -180, 179.9995, -179.9995])(
  'the shore continues across longitude %d',
  async (lon) => {
    const taveuni = await findShore({ lat: -16.795, lon });
    expect(getAngleBetween(taveuni.orientationDeg!, 320)).toBeLessThan(15);
    expect(listOffshoreSectors(taveuni)).toEqual([90, 135, 180]);
  },
);

test('the border between two tiles of land is not a shore', async () => {
  expect((await findShore({ lat: 47, lon: 2 })).kind).toBe('inland');
});

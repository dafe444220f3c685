import { wrapLongitude } from '@/domain/geometry';
import { BEACH_SPAN_DEG, fitMapArea, getTimeZoneArea } from '@/domain/map-area';

import { TEST_NOW } from '../helpers/builders';

test('has no area for no positions', () => {
  expect(fitMapArea([])).toBeNull();
});

test('uses the minimum span for a single position', () => {
  expect(fitMapArea([{ lat: 47, lon: -3 }])).toEqual({
    lat: 47,
    lon: -3,
    latSpanDeg: BEACH_SPAN_DEG,
    lonSpanDeg: BEACH_SPAN_DEG,
  });
});

test('crosses the antimeridian when that is narrower', () => {
  const area = fitMapArea([
    { lat: -17, lon: 179 },
    { lat: -17, lon: -177 },
  ]);
  expect(area).toMatchObject({ lon: -179, lonSpanDeg: 7.6 });
});

test('keeps a worldwide area within the coordinate range', () => {
  const area = fitMapArea([
    { lat: 70, lon: -120 },
    { lat: -50, lon: 0 },
    { lat: 0, lon: 120 },
  ])!;
  expect(area.lat + area.latSpanDeg / 2).toBeLessThanOrEqual(85);
  expect(area.lonSpanDeg).toBeLessThan(360);
});

test.each([
  ['Europe/Lisbon', 38.7, -9.1],
  ['Europe/Paris', 47.6, -3.1],
  ['America/New_York', 41.5, -71.3],
  ['America/Los_Angeles', 37.8, -122.4],
  ['America/Sao_Paulo', -23, -43.2],
  ['Africa/Johannesburg', -33.9, 18.4],
  ['Australia/Sydney', -33.9, 151.2],
  ['Pacific/Auckland', -36.8, 174.8],
  ['Pacific/Honolulu', 20.9, -156.4],
])('the area of %s contains %d, %d', (timeZone, lat, lon) => {
  const area = getTimeZoneArea(timeZone, TEST_NOW);
  expect(Math.abs(lat - area.lat)).toBeLessThan(area.latSpanDeg / 2);
  expect(Math.abs(wrapLongitude(lon - area.lon))).toBeLessThan(area.lonSpanDeg / 2);
});

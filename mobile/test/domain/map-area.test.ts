import { BEACH_SPAN_DEG, fitMapArea } from '@/domain/map-area';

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

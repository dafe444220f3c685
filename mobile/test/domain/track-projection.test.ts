import { projectTrack } from '@/domain/sessions/track-projection';

test('north and east are positive, in metres from the centre', () => {
  const { points } = projectTrack([
    { lat: 59.99, lon: 10 },
    { lat: 60.01, lon: 10.02 },
  ]);
  expect(points[1]).toEqual({ x: expect.closeTo(556, 0), y: expect.closeTo(1112, 0) });
});

test('a track across the antimeridian stays narrow', () => {
  const projection = projectTrack([
    { lat: 0, lon: 179.99 },
    { lat: 0, lon: -179.97 },
  ]);
  expect(projection).toMatchObject({
    center: { lon: expect.closeTo(-179.99, 6) },
    widthM: expect.closeTo(4448, 0),
  });
});

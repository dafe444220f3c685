import { createBeaconProvider } from '@/api/beacons/beacon-provider';
import { getBeaconTile } from '@/domain/forecast/beacon-tile';

import { startMockServer } from './mock-server';

const TILE = getBeaconTile({ lat: 47.6512, lon: -2.7634 });
const STATION = {
  id: 7,
  meta: { name: ' La  Pointe ' },
  location: { latitude: 47.5, longitude: -3.1, success: true },
  measurements: {
    date: '2026-06-16T10:00:00.000Z',
    wind_speed_avg: 18.52,
    wind_speed_max: 37.04,
    wind_heading: 360,
  },
  status: { state: 'on' },
};
const METAR = {
  icaoId: 'LFRV',
  name: 'Vannes/Meucon Arpt, BR, FR',
  lat: 47.722,
  lon: -2.727,
  obsTime: Date.parse('2026-06-16T10:00:00Z') / 1000,
  wspd: 12,
  wdir: 260,
};

async function startProvider(body: unknown, status = 200) {
  const userAgents: unknown[] = [];
  const { origin, requestUrls } = await startMockServer((_url, response) => {
    userAgents.push(response.req.headers['user-agent']);
    response.writeHead(status).end(JSON.stringify(body));
  });
  const options = { stationApiUrl: origin, metarApiUrl: origin, userAgent: 'Shorecall' };
  const { fetchStations, fetchAirfields } = createBeaconProvider(options);
  return {
    fetchStations: fetchStations!,
    fetchAirfields: fetchAirfields!,
    requestUrls,
    userAgents,
  };
}

function buildStation(measurements: object) {
  return { ...STATION, measurements: { ...STATION.measurements, ...measurements } };
}

test('has only the sources that have an address', () => {
  expect(createBeaconProvider({ stationApiUrl: '', metarApiUrl: 'http://127.0.0.1' })).toEqual({
    fetchAirfields: expect.any(Function),
  });
});

describe('stations', () => {
  test('converts a station to knots', async () => {
    const { fetchStations } = await startProvider({ data: [STATION] });
    await expect(fetchStations()).resolves.toEqual([
      {
        id: 'station:7',
        kind: 'station',
        name: 'La Pointe',
        lat: 47.5,
        lon: -3.1,
        windKt: 10,
        gustKt: 20,
        dirDeg: 0,
        isVariable: false,
        observedAt: '2026-06-16T10:00:00.000Z',
      },
    ]);
  });

  test.each([
    ['is off', { ...STATION, status: { state: 'off' } }],
    ['has no latitude', { ...STATION, location: { longitude: 0, success: true } }],
    ['is at 0, 0', { ...STATION, location: { latitude: 0, longitude: 0, success: true } }],
    ['has an invalid position', { ...STATION, location: { ...STATION.location, success: false } }],
    ['has no mean wind', buildStation({ wind_speed_avg: null })],
    ['has a negative wind', buildStation({ wind_speed_avg: -1 })],
    ['has an invalid date', buildStation({ date: 'yesterday' })],
    ['is null', null],
  ])('skips only the station that %s', async (_description, entry) => {
    const { fetchStations } = await startProvider({ data: [entry, { ...STATION, id: 8 }] });
    await expect(fetchStations()).resolves.toMatchObject([{ id: 'station:8' }]);
  });

  test('keeps a station whose name, gust and heading are invalid', async () => {
    const entry = { ...buildStation({ wind_speed_max: 9999, wind_heading: 'N' }), meta: null };
    const { fetchStations } = await startProvider({ data: [entry] });
    await expect(fetchStations()).resolves.toMatchObject([
      { name: 'OpenWindMap 7', gustKt: null, dirDeg: null },
    ]);
  });

  test.each([
    [200, 'invalidResponse'],
    [429, 'rateLimited'],
    [503, 'serverError'],
  ])('rejects an error body with status %d as %s', async (status, kind) => {
    const { fetchStations } = await startProvider({ error_code: 'failure' }, status);
    await expect(fetchStations()).rejects.toMatchObject({ kind });
  });
});

describe('airfields', () => {
  test("sends the tile's box, not the position", async () => {
    const { fetchAirfields, requestUrls } = await startProvider([]);
    await fetchAirfields(TILE);
    expect(requestUrls.map((url) => Object.fromEntries(url.searchParams))).toEqual([
      { bbox: '44.70,-5.47,50.30,0.47', format: 'json' },
    ]);
  });

  test('identifies the app', async () => {
    const { fetchAirfields, userAgents } = await startProvider([]);
    await fetchAirfields(TILE);
    expect(userAgents).toEqual(['Shorecall']);
  });

  test('splits a box that crosses 180°', async () => {
    const { fetchAirfields, requestUrls } = await startProvider([]);
    await fetchAirfields(getBeaconTile({ lat: -16.7, lon: 179.9 }));
    expect(requestUrls.map((url) => url.searchParams.get('bbox')).sort()).toEqual([
      '-20.30,-180.00,-14.70,-179.68',
      '-20.30,174.68,-14.70,180.00',
    ]);
  });

  test('keeps the latest report of an airfield', async () => {
    const earlierMetar = { ...METAR, obsTime: METAR.obsTime - 1800, wspd: 5 };
    const { fetchAirfields } = await startProvider([earlierMetar, METAR, earlierMetar]);
    await expect(fetchAirfields(TILE)).resolves.toMatchObject([
      { name: 'Vannes/Meucon (LFRV)', windKt: 12, observedAt: '2026-06-16T10:00:00.000Z' },
    ]);
  });

  test('reads a variable direction and an absent gust', async () => {
    const { fetchAirfields } = await startProvider([{ ...METAR, wdir: 'VRB' }]);
    await expect(fetchAirfields(TILE)).resolves.toMatchObject([
      { isVariable: true, dirDeg: null, gustKt: null },
    ]);
  });

  test.each([{ wspd: undefined }, { lat: 'north' }, { obsTime: 1e20 }])(
    'skips only the report with %j',
    async (fields) => {
      const { fetchAirfields } = await startProvider([{ ...METAR, icaoId: 'X', ...fields }, METAR]);
      await expect(fetchAirfields(TILE)).resolves.toMatchObject([{ id: 'airfield:LFRV' }]);
    },
  );

  test('reads status 204 as no airfields', async () => {
    const { fetchAirfields } = await startProvider(undefined, 204);
    await expect(fetchAirfields(TILE)).resolves.toEqual([]);
  });
});

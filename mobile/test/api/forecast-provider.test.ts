import { createForecastProvider } from '@/api/forecast/forecast-provider';
import type { ForecastProvider } from '@/services/forecast-provider';

import { createMarineBody, createWeatherBody } from './forecast-bodies';
import { startMockServer, type RequestHandler } from './mock-server';

const POSITION = { lat: 47.6543, lon: -2.7589 };

async function startProvider(handleRequest: RequestHandler, timeoutMs?: number) {
  const server = await startMockServer(handleRequest);
  const { origin } = server;
  const provider = createForecastProvider({
    forecastApiUrl: origin,
    marineApiUrl: origin,
    timeoutMs,
  });
  return { server, provider };
}

function respondWith(body: string, status = 200, headers = {}): RequestHandler {
  return (_url, response) => response.writeHead(status, headers).end(body);
}

afterEach(() => jest.restoreAllMocks());

describe('fetchWeather', () => {
  test('requests one model in knots, with coordinates rounded to 2 decimals', async () => {
    const { server, provider } = await startProvider(respondWith(createWeatherBody()));
    await provider.fetchWeather(POSITION, 'gfs');
    expect(server.requestUrls.map((url) => url.pathname)).toEqual(['/v1/forecast']);
    expect(Object.fromEntries(server.requestUrls[0]?.searchParams ?? [])).toMatchObject({
      latitude: '47.65',
      longitude: '-2.76',
      models: 'ncep_gfs_global',
      wind_speed_unit: 'kn',
      forecast_days: '13',
    });
  });

  test.each([0, -0.001])('sends longitude %d as 0', async (lon) => {
    const { server, provider } = await startProvider(respondWith(createWeatherBody()));
    await provider.fetchWeather({ lat: 49.35, lon }, 'mixed');
    expect(server.requestUrls[0]?.searchParams.get('longitude')).toBe('0');
  });

  test('resolves to null for the 400 response that means not covered', async () => {
    const body = '{"error":true,"reason":"No data is available for this location"}';
    const { provider } = await startProvider(respondWith(body, 400));
    await expect(provider.fetchWeather(POSITION, 'arome')).resolves.toBeNull();
  });

  describe('priority', () => {
    async function listSentLatitudes(setPriority: (provider: ForecastProvider) => void) {
      const { server, provider } = await startProvider(respondWith(createWeatherBody()));
      const requests = [1, 2, 3].map((lat) => provider.fetchWeather({ lat, lon: 0 }, 'mixed'));
      setPriority(provider);
      await Promise.all(requests);
      return server.requestUrls.map((url) => Number(url.searchParams.get('latitude')));
    }

    test('moves a position before others that were queued earlier', async () => {
      const latitudes = await listSentLatitudes((provider) =>
        provider.prioritizePosition({ lat: 3, lon: 0 }),
      );
      expect(latitudes).toEqual([1, 3, 2]);
    });

    test('ends when it is released', async () => {
      const latitudes = await listSentLatitudes((provider) =>
        provider.prioritizePosition({ lat: 3, lon: 0 })(),
      );
      expect(latitudes).toEqual([1, 2, 3]);
    });

    test('outlasts the release of an older one', async () => {
      const latitudes = await listSentLatitudes((provider) => {
        const releaseOlderPriority = provider.prioritizePosition({ lat: 2, lon: 0 });
        provider.prioritizePosition({ lat: 3, lon: 0 });
        releaseOlderPriority();
      });
      expect(latitudes).toEqual([1, 3, 2]);
    });
  });
});

describe('failures', () => {
  const failures: [string, string, RequestHandler][] = [
    ['status 429', 'rateLimited', respondWith('{}', 429)],
    ['status 400', 'rejected', respondWith('{"error":true,"reason":"Invalid timezone"}', 400)],
    ['status 403', 'rejected', respondWith('{}', 403)],
    ['status 503', 'serverError', respondWith('', 503)],
    ['HTML with status 200', 'invalidResponse', respondWith('<html>Log in to Wi-Fi</html>')],
    ['truncated JSON', 'invalidResponse', respondWith(createWeatherBody().slice(0, 80))],
    ['no wind from Mixed', 'invalidResponse', respondWith('{"latitude":null}')],
    ['a dropped connection', 'unreachable', (_url, response) => response.destroy()],
    [
      'a connection dropped during the body',
      'unreachable',
      (_url, response) => response.write('{"latitude"', () => response.destroy()),
    ],
  ];

  test.each(failures)('reports %s as %s', async (_name, kind, handleRequest) => {
    const { provider } = await startProvider(handleRequest);
    await expect(provider.fetchWeather(POSITION, 'mixed')).rejects.toMatchObject({ kind });
  });

  test('reports a server that does not respond as timeout', async () => {
    const { provider } = await startProvider(() => undefined, 20);
    await expect(provider.fetchWeather(POSITION, 'mixed')).rejects.toMatchObject({
      kind: 'timeout',
    });
  });

  test('sends nothing to the service during the Retry-After delay', async () => {
    const { server, provider } = await startProvider(
      respondWith('{}', 429, { 'Retry-After': '600' }),
    );
    await expect(provider.fetchWeather(POSITION, 'mixed')).rejects.toMatchObject({
      retryAfterMs: 600_000,
    });
    await expect(provider.fetchWeather(POSITION, 'gfs')).rejects.toMatchObject({
      kind: 'rateLimited',
    });
    expect(server.requestUrls).toHaveLength(1);
  });

  test.each([
    ['the phone has slept, which pauses performance.now', Date],
    ['the system time was set back', performance],
  ])('sends again after the Retry-After delay when %s', async (_, runningClock) => {
    const { server, provider } = await startProvider(
      respondWith('{}', 429, { 'Retry-After': '600' }),
    );
    await expect(provider.fetchWeather(POSITION, 'mixed')).rejects.toThrow('status 429');
    const endTime = runningClock.now() + 600_000;
    jest.spyOn(runningClock, 'now').mockReturnValue(endTime);
    await expect(provider.fetchWeather(POSITION, 'gfs')).rejects.toThrow('status 429');
    expect(server.requestUrls).toHaveLength(2);
  });
});

describe('fetchMarine', () => {
  test.each([
    ['default', null],
    ['longRange', 'ncep_gfswave025'],
  ] as const)('requests the %s wave model', async (waveModel, expectedId) => {
    const { server, provider } = await startProvider(respondWith(createMarineBody()));
    await provider.fetchMarine(POSITION, waveModel);
    expect(server.requestUrls.map((url) => url.searchParams.get('models'))).toEqual([expectedId]);
  });

  test.each([null, 0])('resolves to null when the height is %s throughout', async (height) => {
    const { provider } = await startProvider(
      respondWith(createMarineBody({ wave_height: [height, height] })),
    );
    await expect(provider.fetchMarine(POSITION, 'default')).resolves.toBeNull();
  });
});

describe('fetchLand', () => {
  const body = createWeatherBody({ temperature_2m: [12, 99, 19], cloud_cover: [10, null, 30] });

  test('requests a land cell 4 km behind the beach, rounded to 2 decimals', async () => {
    const { server, provider } = await startProvider(respondWith(body));
    await provider.fetchLand(POSITION, 0);
    expect(Object.fromEntries(server.requestUrls[0]?.searchParams ?? [])).toMatchObject({
      latitude: '47.62',
      longitude: '-2.76',
      hourly: 'temperature_2m,cloud_cover',
      cell_selection: 'land',
    });
  });

  test('keeps missing and impossible values null', async () => {
    const { provider } = await startProvider(respondWith(body));
    await expect(provider.fetchLand(POSITION, 0)).resolves.toMatchObject({
      tempC: [12, null, 19],
      cloudPct: [10, null, 30],
    });
  });

  test('rejects an answer without a temperature', async () => {
    const emptyBody = createWeatherBody({ temperature_2m: [null, null, null] });
    const { provider } = await startProvider(respondWith(emptyBody));
    await expect(provider.fetchLand(POSITION, 0)).rejects.toMatchObject({
      kind: 'invalidResponse',
    });
  });
});

describe('past hours', () => {
  const range = {
    startTime: Date.parse('2026-05-10T11:00:00Z'),
    endTime: Date.parse('2026-05-10T13:00:00Z'),
  };

  test.each([
    ['fetchPastWeather', '/v1/forecast', createWeatherBody()],
    ['fetchPastMarine', '/v1/marine', createMarineBody()],
  ] as const)('%s requests the dates of the range in every zone', async (method, path, body) => {
    const { server, provider } = await startProvider(respondWith(body));
    expect(await provider[method](POSITION, range)).not.toBeNull();
    expect(server.requestUrls.map((url) => url.pathname)).toEqual([path]);
    const params = Object.fromEntries(server.requestUrls[0]?.searchParams ?? []);
    expect(params).toMatchObject({ start_date: '2026-05-09', end_date: '2026-05-11' });
    // The server refuses dates together with a day count.
    expect(params).not.toHaveProperty('past_days');
    expect(params).not.toHaveProperty('forecast_days');
  });
});

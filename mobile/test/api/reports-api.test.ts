import { createReportsApi } from '@/api/reports/reports-api';

import { startMockServer } from './mock-server';

const AREA = { spotKeys: ['47.650_-2.760'], radiusKm: 2 };

test.each([
  [503, '{"detail":"Database unavailable"}', 'serverError'],
  [200, '<html>Wi-Fi login</html>', 'invalidResponse'],
  [200, '[{"id":"1","windKt":"strong"}]', 'invalidResponse'],
])('status %i with body %s rejects as %s', async (status, body, kind) => {
  const server = await startMockServer((_url, response) => response.writeHead(status).end(body));

  await expect(createReportsApi(server.origin).listReports(AREA)).rejects.toMatchObject({ kind });
});

test('a dropped connection rejects as unreachable', async () => {
  const server = await startMockServer((_url, response) => response.destroy());

  await expect(createReportsApi(server.origin).listReports(AREA)).rejects.toMatchObject({
    kind: 'unreachable',
  });
});

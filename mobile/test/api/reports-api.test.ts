import { createReportsApi } from '@/api/reports/reports-api';
import { HOUR_MS } from '@/domain/time';

import { buildReport, buildReportDraft } from '../helpers/report-builders';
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

test.each([
  [400, '{"detail":[{"loc":["body"],"msg":"Invalid","type":"x"}]}', { kind: 'rejected' }],
  [400, '<html>Bad Request</html>', { kind: 'invalidResponse' }],
  [403, '<html>Forbidden</html>', { kind: 'invalidResponse' }],
  [404, '{"detail":"Not Found"}', { kind: 'invalidResponse' }],
  [429, '<html>Slow down</html>', { kind: 'rateLimited' }],
  [429, '{"detail":"Limit","limit":"address"}', { kind: 'rateLimited', limit: 'address' }],
])('a post with status %i and body %s rejects as %j', async (status, body, expectedError) => {
  const server = await startMockServer((_url, response) => response.writeHead(status).end(body));

  await expect(
    createReportsApi(server.origin).postReport(buildReportDraft(), 'tag', 'key'),
  ).rejects.toMatchObject(expectedError);
});

test.each([3, -3])('the Date header shows that the clock is %d hours fast', async (hours) => {
  const server = await startMockServer((_url, response) => {
    response.setHeader('Date', new Date(Date.now() - hours * HOUR_MS).toUTCString());
    response.end(JSON.stringify([buildReport()]));
  });

  expect(await createReportsApi(server.origin).listReports(AREA)).toEqual([
    buildReport({ clockOffsetMs: hours * HOUR_MS }),
  ]);
});

test("a captive portal's 200 does not confirm a flag", async () => {
  const server = await startMockServer((_url, response) => response.end('<html>Login</html>'));

  await expect(createReportsApi(server.origin).flagReport('1')).rejects.toMatchObject({
    kind: 'invalidResponse',
  });
});

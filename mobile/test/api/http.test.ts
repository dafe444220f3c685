import * as z from 'zod';

import { parseJsonBody, sendRequest } from '@/api/http';

import { startMockServer } from './mock-server';
import { startThrottledServer } from './throttled-server';

const BODY = 'x'.repeat(460_000);

const startSlowServer = () => startThrottledServer(BODY, { chunkCount: 20, chunkIntervalMs: 100 });

describe('sendRequest', () => {
  test('reads a body that takes longer than `timeout` and never stalls', async () => {
    const { origin } = await startSlowServer();
    // This adapter's own timeout limits the total time, as XMLHttpRequest's does.
    const { data } = await sendRequest({ url: origin, timeout: 1500, adapter: 'fetch' });
    expect(data).toHaveLength(BODY.length);
  });

  test('times out when the body stalls', async () => {
    const { origin } = await startMockServer((_, response) => response.write('{'));
    await expect(sendRequest({ url: origin, timeout: 50 })).rejects.toMatchObject({
      kind: 'timeout',
    });
  });

  test('times out after `totalTimeoutMs`, although the body never stalls', async () => {
    const { origin } = await startSlowServer();
    await expect(sendRequest({ url: origin, totalTimeoutMs: 300 })).rejects.toMatchObject({
      kind: 'timeout',
    });
  });

  test('does not report an abort as a timeout', async () => {
    const controller = new AbortController();
    const { origin } = await startMockServer(() => controller.abort());
    await expect(sendRequest({ url: origin, signal: controller.signal })).rejects.toMatchObject({
      kind: 'unreachable',
    });
  });

  test('keeps the cause of a failure', async () => {
    const { origin } = await startMockServer((_, response) => response.destroy());
    await expect(sendRequest({ url: origin })).rejects.toHaveProperty('cause.code', 'ECONNRESET');
  });
});

test('parseJsonBody keeps the cause of a failure', () => {
  expect(() => parseJsonBody('1', z.string())).toThrow(
    expect.objectContaining({ kind: 'invalidResponse', cause: expect.any(z.ZodError) }),
  );
});

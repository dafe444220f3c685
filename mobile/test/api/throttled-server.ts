import type { ServerResponse } from 'node:http';

import { startMockServer, type MockServer } from './mock-server';

interface ThrottleOptions {
  chunkCount: number;
  chunkIntervalMs: number;
}

/** Simulates one slow link: the open responses share one chunk of `body` per interval. */
export function startThrottledServer(
  body: string,
  { chunkCount, chunkIntervalMs }: ThrottleOptions,
): Promise<MockServer> {
  const chunkLength = Math.ceil(body.length / chunkCount);
  let linkQueue = Promise.resolve();

  async function writeBody(response: ServerResponse): Promise<void> {
    for (let offset = 0; offset < body.length && !response.destroyed; offset += chunkLength) {
      linkQueue = linkQueue.then(
        () => new Promise((resolve) => setTimeout(resolve, chunkIntervalMs)),
      );
      await linkQueue;
      response.write(body.slice(offset, offset + chunkLength));
    }
    response.end();
  }

  return startMockServer((_, response) => void writeBody(response));
}

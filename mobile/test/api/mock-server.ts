import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export type RequestHandler = (url: URL, response: ServerResponse, request: IncomingMessage) => void;

export interface MockServer {
  origin: string;
  /** The URL of each request received, in order. */
  requestUrls: URL[];
  close(): Promise<void>;
}

const openServers = new Set<MockServer>();

afterEach(() => Promise.all([...openServers].map((server) => server.close())));

/** Starts an HTTP server on a free loopback port. It closes after the current test. */
export async function startMockServer(handleRequest: RequestHandler): Promise<MockServer> {
  const httpServer = createServer((request, response) => {
    const url = new URL(request.url ?? '/', server.origin);
    server.requestUrls.push(url);
    handleRequest(url, response, request);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const server: MockServer = {
    origin: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    requestUrls: [],
    async close() {
      openServers.delete(server);
      httpServer.closeAllConnections();
      await once(httpServer.close(), 'close');
    },
  };
  openServers.add(server);
  return server;
}

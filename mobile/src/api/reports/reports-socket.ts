import * as z from 'zod';

import { tryParseJson } from '@/domain/json';
import { serverReportSchema, type Report, type ServerReport } from '@/domain/reports/report';
import type { ReportArea, ReportListener } from '@/services/reports-api';

import { REQUEST_TIMEOUT_MS } from '../http';
import type { components } from './reports-schema.generated';

/** The server sends a heartbeat every 25 s, so this allows for one to be late. */
export const HEARTBEAT_TIMEOUT_MS = 60_000;
const MIN_RECONNECT_DELAY_MS = 1000;
export const MAX_RECONNECT_DELAY_MS = 30_000;

type ServerMessage = components['schemas']['ServerMessage'];

const messageSchema: z.ZodType<ServerMessage> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('subscribed') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('report'), report: serverReportSchema }),
  z.object({ type: z.literal('removed'), id: z.string(), spotKey: z.string() }),
]);

/** Exponential back-off. The jitter spreads the reconnections that follow a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}

/** Keeps a subscription to `area` open on the WebSocket at `url`, until the result is called. */
export function openReportsSocket(
  url: string,
  area: ReportArea,
  listener: ReportListener,
  addClockOffset: (report: ServerReport) => Report,
): () => void {
  let socket: WebSocket;
  /** The pending timeout while a socket exists, and the pending reconnection otherwise. */
  let timer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function connectSocket(): void {
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify(area));
    socket.onmessage = (event) => handleMessage(String(event.data));
    socket.onclose = handleFailure;
    restartTimer(handleFailure, REQUEST_TIMEOUT_MS);
  }

  /** Does not wait for the close event, which a half-open connection delays for minutes. */
  function disconnectSocket(): void {
    clearTimeout(timer);
    const closingSocket = socket;
    socket.onmessage = socket.onclose = null;
    // Android ignores close() until the connection is open.
    socket.onopen = () => closingSocket.close();
    socket.close();
  }

  function handleMessage(text: string): void {
    const message = tryParseJson(text, messageSchema);
    // A newer server can send other types.
    if (!message) return;
    restartTimer(handleFailure, HEARTBEAT_TIMEOUT_MS);
    if (message.type === 'report') listener.onReport(addClockOffset(message.report));
    if (message.type === 'removed') listener.onRemoval(message.id);
    if (message.type === 'subscribed') {
      // Not reset on open: while Redis is unavailable, the server accepts and then closes.
      failureCount = 0;
      listener.onLiveChange(true);
    }
  }

  function handleFailure(): void {
    disconnectSocket();
    restartTimer(connectSocket, getReconnectDelayMs(failureCount));
    failureCount += 1;
    listener.onLiveChange(false);
  }

  connectSocket();
  return disconnectSocket;
}

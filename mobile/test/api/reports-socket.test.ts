import { REQUEST_TIMEOUT_MS } from '@/api/http';
import { createReportsApi } from '@/api/reports/reports-api';
import { HEARTBEAT_TIMEOUT_MS, MAX_RECONNECT_DELAY_MS } from '@/api/reports/reports-socket';

const AREA = { spotKeys: ['47.650_-2.760'], radiusKm: 2 };

let sockets: FakeWebSocket[];

class FakeWebSocket {
  onopen?: (() => void) | null;
  onclose?: (() => void) | null;
  onmessage?: ((event: { data: string }) => void) | null;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

function getLastSocket(): FakeWebSocket {
  return sockets.at(-1)!;
}

function receiveMessage(message: object): void {
  getLastSocket().onmessage?.({ data: JSON.stringify(message) });
}

function openSubscription(apiUrl = 'https://reports.invalid') {
  const listener = { onReport: jest.fn(), onRemoval: jest.fn(), onLiveChange: jest.fn() };
  return { ...listener, unsubscribe: createReportsApi(apiUrl).subscribeToReports(AREA, listener) };
}

/** Opens and closes the last socket. Returns the fake-clock delay until the next one. */
function getDelayAfterClose(): number {
  const closeTime = Date.now();
  getLastSocket().onopen?.();
  getLastSocket().onclose?.();
  jest.advanceTimersToNextTimer();
  return Date.now() - closeTime;
}

beforeEach(() => {
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('derives a wss URL from an https URL with a path', () => {
  openSubscription('https://reports.invalid/api/');

  expect(getLastSocket().url).toBe('wss://reports.invalid/api/reports/live');
});

test('is live only between the confirmation and the close', () => {
  const { onLiveChange } = openSubscription();
  getLastSocket().onopen?.();
  expect(onLiveChange).not.toHaveBeenCalled();

  receiveMessage({ type: 'subscribed' });
  getLastSocket().onclose?.();

  expect(onLiveChange.mock.calls).toEqual([[true], [false]]);
});

test('sends the subscription again after reconnecting', () => {
  openSubscription();
  getDelayAfterClose();

  sockets[1]!.onopen?.();

  expect(sockets[1]!.send).toHaveBeenCalledWith(JSON.stringify(AREA));
});

test('doubles the reconnection delay up to the maximum', () => {
  openSubscription();

  const delaysMs = Array.from({ length: 6 }, getDelayAfterClose);

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, MAX_RECONNECT_DELAY_MS]);
});

test('resets the reconnection delay after a confirmed subscription', () => {
  openSubscription();
  const firstDelayMs = getDelayAfterClose();

  receiveMessage({ type: 'subscribed' });

  expect(getDelayAfterClose()).toBe(firstDelayMs);
});

test('closes a connection that is not confirmed before the timeout', () => {
  const { onLiveChange } = openSubscription();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(getLastSocket().close).toHaveBeenCalled();
  expect(onLiveChange).toHaveBeenLastCalledWith(false);
});

test('reconnects without a close event when the heartbeat times out', () => {
  const { onLiveChange } = openSubscription();
  receiveMessage({ type: 'subscribed' });

  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS + 1000);

  expect(onLiveChange).toHaveBeenLastCalledWith(false);
  expect(sockets).toHaveLength(2);
});

test('a heartbeat restarts the timeout', () => {
  openSubscription();
  receiveMessage({ type: 'subscribed' });
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);

  receiveMessage({ type: 'heartbeat' });
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);

  expect(sockets[0]!.close).not.toHaveBeenCalled();
});

test('passes on the id of a removed report', () => {
  const { onRemoval } = openSubscription();

  receiveMessage({ type: 'removed', id: '1', spotKey: '47.650_-2.760' });

  expect(onRemoval).toHaveBeenCalledWith('1');
});

test('ignores an invalid report', () => {
  const { onReport } = openSubscription();

  receiveMessage({ type: 'report', report: { id: '1' } });

  expect(onReport).not.toHaveBeenCalled();
});

test('unsubscribing cancels a pending reconnection', () => {
  const { unsubscribe } = openSubscription();
  getLastSocket().onclose?.();

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});

test('closes a socket that opens after unsubscribing', () => {
  const { unsubscribe } = openSubscription();
  unsubscribe();
  getLastSocket().close.mockClear();

  getLastSocket().onopen?.();

  expect(getLastSocket().close).toHaveBeenCalled();
});

test('closes only the timed-out socket when it opens after its replacement', () => {
  openSubscription();
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS + 1000);
  sockets[0]!.close.mockClear();

  sockets[0]!.onopen?.();

  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});

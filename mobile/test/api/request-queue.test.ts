import { createRequestQueue } from '@/api/forecast/request-queue';
import { ServiceError } from '@/services/service-error';

function createRecordingQueue(priorityGroup?: string) {
  const enqueueRequest = createRequestQueue(() => priorityGroup);
  const sentGroups: string[] = [];
  const enqueue = (group: string, signal?: AbortSignal) =>
    enqueueRequest(group, async () => sentGroups.push(group), signal);
  return { enqueueRequest, sentGroups, enqueue };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('starts a request only when the previous one has ended', async () => {
  const { enqueueRequest, sentGroups, enqueue } = createRecordingQueue();
  void enqueueRequest('a', () => new Promise((resolve) => setTimeout(resolve, 1000)));
  void enqueue('b');
  await jest.advanceTimersByTimeAsync(999);
  expect(sentGroups).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(sentGroups).toEqual(['b']);
});

test('sends the priority group first, then in arrival order', async () => {
  const { sentGroups, enqueue } = createRecordingQueue('d');
  await Promise.all(['a', 'b', 'c', 'd'].map((group) => enqueue(group)));
  expect(sentGroups).toEqual(['a', 'd', 'b', 'c']);
});

test.each([
  [1, 'fulfilled'],
  [2, 'rejected'],
])('after %i consecutive timeouts, a queued request is %s', async (timeoutCount, expected) => {
  const { enqueueRequest, enqueue } = createRecordingQueue();
  const timeOut = () => Promise.reject(new ServiceError('timeout', 'No response'));
  const requests = Array.from({ length: timeoutCount }, () => enqueueRequest('a', timeOut));
  const results = await Promise.allSettled([...requests, enqueue('b')]);
  expect(results.at(-1)?.status).toBe(expected);
});

test('skips a request that is aborted while queued', async () => {
  const { sentGroups, enqueue } = createRecordingQueue();
  const controller = new AbortController();
  const requests = [enqueue('a'), enqueue('b', controller.signal), enqueue('c')];
  controller.abort();
  await Promise.allSettled(requests);
  expect(sentGroups).toEqual(['a', 'c']);
});

test.each([
  [30_000, 30_000],
  [null, 10_000],
])('after a 429 with retryAfterMs %s, sends nothing for %i ms', async (retryAfterMs, delayMs) => {
  const { enqueueRequest, sentGroups, enqueue } = createRecordingQueue();
  const error = new ServiceError('rateLimited', 'Status 429', { retryAfterMs });
  await expect(enqueueRequest('a', () => Promise.reject(error))).rejects.toBe(error);
  jest.advanceTimersByTime(delayMs - 1);
  await expect(enqueue('b')).rejects.toMatchObject({ kind: 'rateLimited', retryAfterMs: 1 });
  jest.advanceTimersByTime(1);
  await enqueue('c');
  expect(sentGroups).toEqual(['c']);
});

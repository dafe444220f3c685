import { createRequestQueue } from '@/api/forecast/request-queue';
import { ServiceError } from '@/services/service-error';

function createRecordingQueue(priorityGroup?: string) {
  const enqueueRequest = createRequestQueue(() => priorityGroup);
  const sentGroups: string[] = [];
  const enqueueGroupRequest = (group: string, signal?: AbortSignal) =>
    enqueueRequest(group, async () => sentGroups.push(group), signal);
  return { enqueueRequest, sentGroups, enqueueGroupRequest };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('starts a request only when the previous one has ended', async () => {
  const { enqueueRequest, sentGroups, enqueueGroupRequest } = createRecordingQueue();
  void enqueueRequest('a', () => new Promise((resolve) => setTimeout(resolve, 1000)));
  void enqueueGroupRequest('b');
  await jest.advanceTimersByTimeAsync(999);
  expect(sentGroups).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(sentGroups).toEqual(['b']);
});

test('sends the priority group first, then in arrival order', async () => {
  const { sentGroups, enqueueGroupRequest } = createRecordingQueue('d');
  await Promise.all(['a', 'b', 'c', 'd'].map((group) => enqueueGroupRequest(group)));
  expect(sentGroups).toEqual(['a', 'd', 'b', 'c']);
});

test.each([
  [1, 'fulfilled'],
  [2, 'rejected'],
])('after %i consecutive timeouts, a queued request is %s', async (timeoutCount, expected) => {
  const { enqueueRequest, enqueueGroupRequest } = createRecordingQueue();
  const rejectWithTimeout = () => Promise.reject(new ServiceError('timeout', 'No response'));
  const requests = Array.from({ length: timeoutCount }, () =>
    enqueueRequest('a', rejectWithTimeout),
  );
  const results = await Promise.allSettled([...requests, enqueueGroupRequest('b')]);
  expect(results.at(-1)?.status).toBe(expected);
});

test('skips a request that is aborted while queued', async () => {
  const { sentGroups, enqueueGroupRequest } = createRecordingQueue();
  const controller = new AbortController();
  const requests = [
    enqueueGroupRequest('a'),
    enqueueGroupRequest('b', controller.signal),
    enqueueGroupRequest('c'),
  ];
  controller.abort();
  await Promise.allSettled(requests);
  expect(sentGroups).toEqual(['a', 'c']);
});

test.each([
  [30_000, 30_000],
  [null, 10_000],
])('after a 429 with retryAfterMs %s, sends nothing for %i ms', async (retryAfterMs, delayMs) => {
  const { enqueueRequest, sentGroups, enqueueGroupRequest } = createRecordingQueue();
  const error = new ServiceError('rateLimited', 'Status 429', { retryAfterMs });
  await expect(enqueueRequest('a', () => Promise.reject(error))).rejects.toBe(error);
  jest.advanceTimersByTime(delayMs - 1);
  await expect(enqueueGroupRequest('b')).rejects.toMatchObject({
    kind: 'rateLimited',
    retryAfterMs: 1,
  });
  jest.advanceTimersByTime(1);
  await enqueueGroupRequest('c');
  expect(sentGroups).toEqual(['c']);
});

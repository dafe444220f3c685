import { createRequestQueue } from '@/api/forecast/request-queue';
import { ServiceError } from '@/services/service-error';

function createRecordingQueue() {
  const queue = createRequestQueue();
  const sentGroups: string[] = [];
  const enqueue = (group: string, signal?: AbortSignal) =>
    queue.enqueue(group, async () => sentGroups.push(group), signal);
  return { queue, sentGroups, enqueue };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('starts a request only when the previous one has ended', async () => {
  const { queue, sentGroups, enqueue } = createRecordingQueue();
  void queue.enqueue('a', () => new Promise((resolve) => setTimeout(resolve, 1000)));
  void enqueue('b');
  await jest.advanceTimersByTimeAsync(999);
  expect(sentGroups).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(sentGroups).toEqual(['b']);
});

test('finishes a group before it starts the next', async () => {
  const { sentGroups, enqueue } = createRecordingQueue();
  await Promise.all(['a', 'b', 'c', 'a', 'b'].map((group) => enqueue(group)));
  expect(sentGroups).toEqual(['a', 'a', 'b', 'b', 'c']);
});

test('returns to arrival order when the priority is released', async () => {
  const { queue, sentGroups, enqueue } = createRecordingQueue();
  queue.prioritizeGroup('c')();
  await Promise.all(['a', 'b', 'c'].map((group) => enqueue(group)));
  expect(sentGroups).toEqual(['a', 'b', 'c']);
});

test('keeps a newer priority when an older one is released', async () => {
  const { queue, sentGroups, enqueue } = createRecordingQueue();
  const releaseOlderPriority = queue.prioritizeGroup('b');
  queue.prioritizeGroup('c');
  releaseOlderPriority();
  await Promise.all(['a', 'b', 'c'].map((group) => enqueue(group)));
  expect(sentGroups).toEqual(['a', 'c', 'b']);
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
  const { queue, sentGroups, enqueue } = createRecordingQueue();
  const error = new ServiceError('rateLimited', 'Status 429', { retryAfterMs });
  await expect(queue.enqueue('a', () => Promise.reject(error))).rejects.toBe(error);
  jest.advanceTimersByTime(delayMs - 1);
  await expect(enqueue('b')).rejects.toMatchObject({ kind: 'rateLimited', retryAfterMs: 1 });
  jest.advanceTimersByTime(1);
  await enqueue('c');
  expect(sentGroups).toEqual(['c']);
});

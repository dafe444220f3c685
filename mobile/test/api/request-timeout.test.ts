import { startRequestTimeout } from '@/api/request-timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [119, false],
  [120, true],
])('after %i s of one chunk a second, hasExpired returns %s', (secondCount, expected) => {
  const timeout = startRequestTimeout({ stallTimeoutMs: 8000 });
  for (let second = 0; second < secondCount; second += 1) {
    jest.advanceTimersByTime(1000);
    timeout.restartStallTimer();
  }
  expect(timeout.hasExpired()).toBe(expected);
});

test('a progress event after dispose starts no timer', () => {
  const timeout = startRequestTimeout({ stallTimeoutMs: 8000 });
  timeout.dispose();
  timeout.restartStallTimer();
  expect(jest.getTimerCount()).toBe(0);
});

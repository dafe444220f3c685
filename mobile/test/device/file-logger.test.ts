import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileLogger, MAX_LOG_BYTES } from '@/device/file-logger';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function readSharedLog(): Promise<string> {
  await fileLogger.shareLog();
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '').text();
}

afterEach(() => {
  jest.restoreAllMocks();
  fileLogger.deleteLog();
});

test('records the operation and the chain of causes', async () => {
  const cause = new TypeError('Request failed', { cause: 'ECONNRESET' });
  fileLogger.logError('Load marine', new Error('Unreachable', { cause }));
  expect(await readSharedLog()).toMatch(
    /Load marine: Error: Unreachable\s+caused by TypeError: Request failed\s+caused by ECONNRESET/,
  );
});

test('keeps the earlier entries', async () => {
  fileLogger.logError('First', 'error');
  fileLogger.logError('Second', 'error');
  expect(await readSharedLog()).toMatch(/First.*\n.*Second/);
});

test('records an error that is its own cause', async () => {
  const error = new Error('Cyclic');
  error.cause = error;
  fileLogger.logError('Read', error);
  expect(await readSharedLog()).toContain('Cyclic');
});

test('drops the oldest entries to stay under MAX_LOG_BYTES', async () => {
  for (let index = 0; index < 200; index++) fileLogger.logError(`Entry ${index}`, '€'.repeat(400));
  const log = await readSharedLog();
  expect(Buffer.byteLength(log)).toBeLessThanOrEqual(MAX_LOG_BYTES);
  expect(log).toContain('Entry 199');
});

test.each([
  ['Authorization: Bearer secret', 'secret'],
  ['Invalid key sk-proj-abcdefghijklmnopqrstuvwx9', 'abcdefgh'],
])('redacts the key in "%s"', async (message, secret) => {
  fileLogger.logError('Summarize', new Error('Rejected', { cause: new Error(message) }));
  expect(await readSharedLog()).not.toContain(secret);
});

test('does not throw when the file cannot be written', () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('Disk full');
  });
  expect(() => fileLogger.logError('Read', new Error('Failed'))).not.toThrow();
});

test('has nothing to share after deleteLog', async () => {
  fileLogger.logError('Read', new Error('Failed'));
  fileLogger.deleteLog();
  expect(await fileLogger.shareLog()).toBe(false);
});

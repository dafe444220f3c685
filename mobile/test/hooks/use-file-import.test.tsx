import { act, renderHook } from '@testing-library/react-native';

import { ImportError, type ImportSteps } from '@/domain/imports/import-file';
import { useFileImport } from '@/hooks/use-file-import';
import { ServicesContext, type Services } from '@/services/services';

import { createMemoryFileExchange } from '../fakes/memory-file-exchange';
import { createMemoryLogger } from '../fakes/memory-logger';

const runNextTimer = () => act(async () => jest.runOnlyPendingTimers());

/** Each step moves the clock past a time slice. */
function createSlowReader(onStep = jest.fn()) {
  return function* readSlowly(bytes: Uint8Array): ImportSteps<number> {
    for (const progress of [0.25, 0.5]) {
      jest.setSystemTime(Date.now() + 100);
      onStep();
      yield progress;
    }
    return bytes.length;
  };
}

async function startImport(
  readFile: (bytes: Uint8Array) => ImportSteps<number>,
  files = createMemoryFileExchange('abc', 'places.gpx'),
) {
  const services = { files, logger: createMemoryLogger() } as unknown as Services;
  const hook = renderHook(() => useFileImport(readFile), {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(async () => hook.result.current.pickFile());
  await runNextTimer();
  return hook;
}

beforeEach(() => jest.useFakeTimers());

test('reports the progress, then the result with the name of the file', async () => {
  const { result } = await startImport(createSlowReader());
  expect(result.current.state).toEqual({ status: 'reading', progress: 0.25 });

  await act(() => jest.runAllTimersAsync());
  expect(result.current.state).toEqual({ status: 'done', result: 3, fileName: 'places.gpx' });
});

test('runs no step after cancel', async () => {
  const onStep = jest.fn();
  const { result } = await startImport(createSlowReader(onStep));
  act(() => result.current.cancelImport());
  await act(() => jest.runAllTimersAsync());

  expect(onStep).toHaveBeenCalledTimes(1);
  expect(result.current.state).toEqual({ status: 'idle' });
});

test('runs no step after unmounting', async () => {
  const onStep = jest.fn();
  const { unmount } = await startImport(createSlowReader(onStep));
  unmount();
  await jest.runAllTimersAsync();
  expect(onStep).toHaveBeenCalledTimes(1);
});

test('ignores a second pickFile call while the picker is open', async () => {
  const files = createMemoryFileExchange('abc', 'places.gpx');
  const pickedFile = await files.pickFile(3);
  let closePicker = () => {};
  const promise = new Promise<typeof pickedFile>((resolve) => {
    closePicker = () => resolve(pickedFile);
  });
  jest
    .spyOn(files, 'pickFile')
    .mockReturnValueOnce(promise)
    // As expo-document-picker does on both platforms.
    .mockRejectedValueOnce(new Error('Different document picking in progress'));
  const { result } = await startImport(createSlowReader(), files);
  act(() => result.current.pickFile());
  closePicker();
  await act(() => jest.runAllTimersAsync());

  expect(result.current.state).toEqual({ status: 'done', result: 3, fileName: 'places.gpx' });
});

test('is idle after a cancelled picker', async () => {
  const { result } = await startImport(createSlowReader(), createMemoryFileExchange());
  expect(result.current.state).toEqual({ status: 'idle' });
});

test.each([
  ['damaged', new ImportError('damaged', 'The file is truncated')],
  ['readFailed', new Error('Out of memory')],
])('fails with the reason %s', async (reason, error) => {
  const { result } = await startImport(function* () {
    yield 0;
    throw error;
  });
  expect(result.current.state).toEqual({ status: 'failed', reason });
});

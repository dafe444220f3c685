import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask } from '@/device/background-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const { BackgroundTaskResult, BackgroundTaskStatus } = BackgroundTask;

test.each([
  [() => Promise.resolve(), BackgroundTaskResult.Success],
  [() => Promise.reject(new Error('Timeout')), BackgroundTaskResult.Failed],
])('reports the outcome of a run to the system (%#)', async (run, expected) => {
  backgroundTask.define(run);
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  const executionInfo = { eventId: '1', taskName };
  expect(await executeTask({ data: null, error: null, executionInfo })).toBe(expected);
});

describe('setEnabled', () => {
  let taskName: string;

  beforeEach(() => {
    backgroundTask.define(() => Promise.resolve());
    [taskName] = jest.mocked(defineTask).mock.lastCall!;
  });

  test('registers the defined task, with its interval in minutes', async () => {
    await backgroundTask.setEnabled(true);

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
      minimumInterval: 180,
    });
  });

  test('unregisters the defined task', async () => {
    await backgroundTask.setEnabled(false);

    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
  });
});

test.each([
  [BackgroundTaskStatus.Available, true],
  [BackgroundTaskStatus.Restricted, false],
])('with status %d, isAvailable is %s', async (status, expected) => {
  jest.mocked(BackgroundTask.getStatusAsync).mockResolvedValue(status);
  expect(await backgroundTask.isAvailable()).toBe(expected);
});

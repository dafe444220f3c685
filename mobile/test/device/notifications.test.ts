import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '@/device/notifications';
import { i18n } from '@/lib/i18n';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const [handler] = library.setNotificationHandler.mock.lastCall!;
const TARGET = { spotId: 'spot-1', activityId: 'kitesurf', start: 1, end: 2 };

function buildNotification(fireAt: number) {
  return { id: `alert-${fireAt}`, title: 'Title', body: 'Body', fireAt, target: TARGET };
}

function buildResponse(data: object) {
  const notification = { date: 1, request: { identifier: 'alert-1', content: { data } } };
  return { notification } as ExpoNotifications.NotificationResponse;
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(0);
  jest.clearAllMocks();
  library.getAllScheduledNotificationsAsync.mockResolvedValue([]);
});

test('shows a notification that fires in the foreground', async () => {
  expect(await handler?.handleNotification(buildResponse(TARGET).notification)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test.each([
  ['granted', 'granted', true, true, 'granted'],
  ['not asked on iOS', 'undetermined', false, true, 'undetermined'],
  ['not asked on Android 13', 'denied', false, true, 'undetermined'],
  ['refused', 'denied', false, false, 'denied'],
  ['off in the settings of Android 13', 'denied', true, true, 'denied'],
])('reads a permission that is %s', async (_name, status, granted, canAskAgain, expected) => {
  library.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain } as never);
  expect(await notifications.getPermission()).toBe(expected);
});

test('on Android only, creates the translated channel before the prompt', async () => {
  await i18n.changeLanguage('fr');
  let channelNames: unknown[] = [];
  library.requestPermissionsAsync.mockImplementation(async () => {
    channelNames = library.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name);
    return { status: 'granted' } as never;
  });
  expect(await notifications.requestPermission()).toBe('granted');
  expect(channelNames).toEqual(Platform.OS === 'android' ? ['Alertes de session'] : []);
});

describe('replaceScheduled, with two scheduled ids', () => {
  beforeEach(async () => {
    const requests = [{ identifier: 'alert-1' }, { identifier: 'alert-9000' }];
    library.getAllScheduledNotificationsAsync.mockResolvedValue(requests as never);
    await notifications.replaceScheduled([buildNotification(9000)]);
  });

  test('cancels only the id that is no longer listed', () => {
    expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([['alert-1']]);
  });

  test('schedules the listed id by date', () => {
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'alert-9000',
      content: { title: 'Title', body: 'Body', data: TARGET, sound: true },
      trigger: { type: 'date', date: 9000, channelId: 'alerts' },
    });
  });
});

test.each([-500, 500])('postpones a date %d ms from now, which iOS rejects', async (fireAt) => {
  await notifications.replaceScheduled([buildNotification(fireAt)]);
  const [request] = library.scheduleNotificationAsync.mock.lastCall!;
  expect(request.trigger).toMatchObject({ date: 3000 });
});

test('schedules only the soonest, under the 64 that iOS keeps', async () => {
  await notifications.replaceScheduled(
    Array.from({ length: 70 }, (_, index) => buildNotification(70 - index)),
  );
  expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(60);
  expect(library.scheduleNotificationAsync.mock.lastCall?.[0].identifier).toBe('alert-60');
});

describe('the tap that launched the app', () => {
  beforeEach(() => library.getLastNotificationResponse.mockReturnValueOnce(buildResponse(TARGET)));

  test('is reported once', () => {
    const listener = jest.fn();

    notifications.subscribeToTaps(listener);
    library.addNotificationResponseReceivedListener.mock.lastCall![0](buildResponse(TARGET));

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('is cleared', () => {
    notifications.subscribeToTaps(jest.fn());

    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

test('ignores a tap whose data is not a window', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  library.addNotificationResponseReceivedListener.mock.lastCall![0](buildResponse({ spotId: 1 }));
  expect(listener).not.toHaveBeenCalled();
});

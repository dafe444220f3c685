import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { DEFAULT_ALERT_SETTINGS } from '@/domain/alerts/alert';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { settingsCollection, spotCollection } from '@/stores/collections';

import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { createManualBackgroundTask } from '../fakes/manual-background-task';
import { createMemoryNotifications, type NotificationsState } from '../fakes/memory-notifications';
import { buildSpot } from '../helpers/builders';
import { createOneWindowProvider } from '../helpers/planner-forecast';
import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp, type RenderAppOptions } from '../helpers/render-app';

const EVENING = 'The evening before';
const ALERTS_ON = { alerts: { ...DEFAULT_ALERT_SETTINGS, isEveningOn: true } };
const DENIED_TEXT = /^Notifications are off for Shorecall/;
const OFFER_TEXT = /^Thursday looks good at Penthièvre/;

const getAlertSettings = () => settingsCollection.getValue().alerts;

async function renderAlerts(
  { services, ...options }: RenderAppOptions = {},
  state: Partial<NotificationsState> = {},
) {
  const notifications = createMemoryNotifications(state);
  await renderApp({
    url: '/more/week',
    spots: [buildSpot({ favourite: true })],
    services: { notifications, forecast: createOneWindowProvider(), ...services },
    ...options,
  });
  await advanceTime(5000);
  return notifications.store;
}

describe('the Alerts card', () => {
  test('requests the permission only when a switch is turned on', async () => {
    const notificationsStore = await renderAlerts();
    expect(notificationsStore.getState().permission).toBe('undetermined');
    await pressControl('switch', EVENING);
    expect(notificationsStore.getState().permission).toBe('granted');
    expect(getAlertSettings()).toMatchObject({ isEveningOn: true, isChangeOn: false });
  });

  test.each(['denied', 'undetermined'] as const)(
    'keeps the switch off after a refusal that leaves the permission %s',
    async (promptAnswer) => {
      await renderAlerts({}, { promptAnswer });
      await pressControl('switch', EVENING);
      expect(screen.getByRole('switch', { name: EVENING })).not.toBeChecked();
      expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
    },
  );

  test('opens the system settings after a refusal', async () => {
    const notificationsStore = await renderAlerts({}, { promptAnswer: 'denied' });
    await pressControl('switch', EVENING);

    await pressControl('button', 'Settings');

    expect(notificationsStore.getState().settingsOpenCount).toBe(1);
  });

  test('shows a permission that was revoked in the background', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener');
    addListener.mockClear();
    const notificationsStore = await renderAlerts(
      { settings: ALERTS_ON },
      { permission: 'granted' },
    );
    expect(screen.queryByText(DENIED_TEXT)).toBeNull();
    notificationsStore.setState({ permission: 'denied' });
    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('active')));
    expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText('Coming up')).toBeNull();
  });

  test('schedules imported alerts once the rider allows notifications', async () => {
    const notificationsStore = await renderAlerts({ settings: ALERTS_ON });
    await pressControl('button', 'Allow');
    await advanceTime(5000);
    expect(notificationsStore.getState().scheduled).toHaveLength(1);
  });

  test('stores the evening time', async () => {
    await renderAlerts({ settings: ALERTS_ON });
    fireEvent(screen.getByLabelText('Time of the alert'), 'change', 9 * DAY_MS + 20.5 * HOUR_MS);
    await advanceTime(0);
    expect(getAlertSettings().eveningMinutes).toBe(20 * 60 + 30);
  });

  test('shows the evening time on the rider’s clock', async () => {
    const alerts = { ...ALERTS_ON.alerts, eveningMinutes: 20 * 60 + 30 };
    await renderAlerts({ settings: { alerts, clock: '12h' } });

    expect(screen.getByText(/^At 8:30\spm/)).toBeOnTheScreen();
  });

  test.each([
    [/^Alerts cover favourites only/, buildSpot()],
    [/^Your favourites are all paused/, buildSpot({ favourite: true, isPaused: true })],
  ])('shows %s without an active favourite', async (expectedText, spot) => {
    await renderAlerts({ spots: [spot] });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('without a favourite, a spot is starred from the notice', async () => {
    await renderAlerts({ spots: [buildSpot()] });
    await pressControl('button', 'Choose a spot');
    fireEvent.press(screen.getByText('Penthièvre'));
    await advanceTime(100);
    expect(spotCollection.getValue()).toMatchObject([{ favourite: true }]);
  });

  test('reports restricted background checks', async () => {
    const backgroundTask = createManualBackgroundTask({ isAvailable: false });
    await renderAlerts(
      { settings: ALERTS_ON, services: { backgroundTask } },
      { permission: 'granted' },
    );
    expect(screen.getByText(/only while the app is open/)).toBeOnTheScreen();
  });

  test('reports a failed forecast, and does not claim that there is no window', async () => {
    const forecast = {
      ...createConstantForecastProvider(),
      fetchWeather: () => Promise.reject(new Error('fetchWeather failed')),
    };
    await renderAlerts({ settings: ALERTS_ON, services: { forecast } }, { permission: 'granted' });
    await advanceTime(30_000);
    expect(screen.getByText(/^The last check couldn’t get/)).toBeOnTheScreen();
    expect(screen.queryByText(/^No alert is scheduled/)).toBeNull();
  });

  test('explains an empty schedule', async () => {
    const forecast = createConstantForecastProvider({ windKt: 5 });
    await renderAlerts({ settings: ALERTS_ON, services: { forecast } }, { permission: 'granted' });
    expect(screen.getByText(/^No alert is scheduled/)).toBeOnTheScreen();
    expect(screen.getByText(/^Last checked/)).toBeOnTheScreen();
  });

  test('opens the window of a scheduled alert', async () => {
    await renderAlerts({ settings: ALERTS_ON }, { permission: 'granted' });
    await pressControl('button', /Tomorrow is on at Penthièvre/);
    await advanceTime(100);
    expect(screen.getByText(/^Thu 18 · 14:00–17:00/)).toBeOnTheScreen();
  });
});

test.each([
  ['Alerts off', {}, 'granted'],
  ['Alerts on', ALERTS_ON, 'granted'],
  ['Alerts blocked by your phone', ALERTS_ON, 'denied'],
] as const)('More shows "%s"', async (expectedText, settings, permission) => {
  await renderAlerts({ url: '/more', settings }, { permission });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('the planner', () => {
  test('opens the Alerts card from its bell', async () => {
    await renderAlerts({ url: '/planner' });
    await pressControl('button', 'Alerts');
    expect(screen.getByRole('switch', { name: EVENING })).toBeOnTheScreen();
  });

  test.each([
    ['Turn on alerts', true],
    ['No thanks', false],
  ])('ends the offer after "%s"', async (answer, isOn) => {
    await renderAlerts({ url: '/planner' });
    expect(screen.getByText(OFFER_TEXT)).toBeOnTheScreen();
    await pressControl('button', answer);
    expect(screen).toHavePathname(isOn ? '/week' : '/planner');
    expect(screen.queryByText(OFFER_TEXT, { includeHiddenElements: true })).toBeNull();
    expect(getAlertSettings()).toMatchObject({
      isEveningOn: isOn,
      isChangeOn: isOn,
      wasOffered: true,
    });
  });

  test('explains a refused permission in place of the offer', async () => {
    await renderAlerts({ url: '/planner' }, { promptAnswer: 'denied' });
    await pressControl('button', 'Turn on alerts');
    expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
    expect(getAlertSettings()).toMatchObject({ isEveningOn: false, wasOffered: true });
  });

  test('makes no offer for a spot that is not a favourite', async () => {
    await renderAlerts({ url: '/planner', spots: [buildSpot()] });
    expect(screen.getByText('Likely · Penthièvre')).toBeOnTheScreen();
    expect(screen.queryByText(OFFER_TEXT)).toBeNull();
  });
});

import { screen, within } from 'expo-router/testing-library';

import { settingsCollection } from '@/stores/collections';

import { pressControl } from '../helpers/press-control';
import { renderApp } from '../helpers/render-app';

describe('More', () => {
  test.each([
    [/^Activities & conditions, 8/, '/more/activities'],
    [/^My week/, '/more/week'],
    [/^Gear/, '/more/gear'],
    [/^Settings/, '/more/settings'],
    [/^Tutorial/, '/tutorial'],
    [/^Disclaimer/, '/more/disclaimer'],
  ])('the row %s opens %s', async (name, expectedPathname) => {
    await renderApp({ url: '/more' });
    await pressControl('button', name);
    expect(screen).toHavePathname(expectedPathname);
  });

  test('summarises the settings', async () => {
    await renderApp({ url: '/more', settings: { units: 'kmh', defaultModel: 'gfs' } });
    expect(screen.getByText('km/h · GFS · English')).toBeOnTheScreen();
  });

  test('the disclaimer says who is responsible for safety', async () => {
    await renderApp({ url: '/more/disclaimer' });
    expect(screen.getByText(/your safety is your responsibility/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test.each(['Language', 'Appearance'])('%s defaults to the system setting', async (groupName) => {
    await renderApp({ url: '/more/settings' });
    const group = within(screen.getByLabelText(groupName));
    expect(group.getByRole('radio', { name: 'Same as the phone' })).toBeChecked();
  });

  test('the unit persists across a restart', async () => {
    const { services, unmount } = await renderApp({ url: '/more/settings' });
    await pressControl('radio', /^Metres per second/);
    unmount();
    await renderApp({ url: '/more/settings', services });
    expect(screen.getByRole('radio', { name: /^Metres per second/ })).toBeChecked();
  });

  test('stores the default model', async () => {
    await renderApp({ url: '/more/settings' });
    await pressControl('radio', /^AROME/);
    expect(settingsCollection.getValue().defaultModel).toBe('arome');
  });

  test('applies the language immediately', async () => {
    await renderApp({ url: '/more/settings' });
    await pressControl('radio', 'Français');
    expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
  });

  test('applies the appearance to the system controls', async () => {
    const { services } = await renderApp({ url: '/more/settings' });
    await pressControl('radio', 'Dark');
    expect(services.setSystemAppearance).toHaveBeenLastCalledWith('dark');
  });
});

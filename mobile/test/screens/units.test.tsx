import { screen } from 'expo-router/testing-library';

import type { Activity } from '@/domain/activity';
import { getUnits } from '@/domain/settings';
import { applyPhoneUnits } from '@/hooks/apply-phone-units';
import { settingsCollection } from '@/stores/collections';
import { openStorage } from '@/stores/storage/storage-handle';

import { createMemoryLogger } from '../fakes/memory-logger';
import { createMemoryStorage } from '../fakes/memory-storage';
import { setPhoneLocale, US_PHONE } from '../fakes/phone-locales';
import { saveForm } from '../helpers/activity-form';
import { buildActivity } from '../helpers/builders';
import { enterText } from '../helpers/enter-text';
import { METRIC_UNITS } from '../helpers/metric-units';
import { pressControl } from '../helpers/press-control';
import { renderApp } from '../helpers/render-app';
import { US_SETTINGS } from '../helpers/units';

describe('a United States phone', () => {
  async function startWithEntries(entries: [string, string][]) {
    setPhoneLocale(US_PHONE);
    const storage = createMemoryStorage();
    await storage.multiSet(entries);
    await openStorage(storage, createMemoryLogger());
    await applyPhoneUnits();
    return settingsCollection.getValue();
  }

  test('starts a fresh install in its own units, and in knots', async () => {
    expect(await startWithEntries([])).toMatchObject({ ...US_SETTINGS, units: 'kt' });
  });

  test('stays metric after an upgrade that finds data without settings', async () => {
    const settings = await startWithEntries([['data:spots', '{"version":1,"data":[]}']]);
    expect(getUnits(settings)).toEqual(METRIC_UNITS);
  });
});

describe('the activity form in feet and inches', () => {
  async function openForm(limits: Partial<Activity> = {}): Promise<void> {
    await renderApp({
      url: '/more/activities',
      settings: US_SETTINGS,
      activities: [buildActivity(limits)],
    });
    await pressControl('button', /^Kitesurf/);
  }

  test('keeps the stored metres after an increment and a decrement', async () => {
    await openForm();
    await pressControl('button', 'Increase: Maximum swell');
    await pressControl('button', 'Decrease: Maximum swell');
    expect(await saveForm()).toEqual(buildActivity());
    expect(screen).toHavePathname('/more/activities');
  });

  test('stores typed feet in metres', async () => {
    await openForm();
    await enterText('Maximum swell', '5');
    expect((await saveForm())?.swellMaxM).toBeCloseTo(1.524, 6);
  });

  test('keeps hundredths of an inch', async () => {
    await openForm();
    await enterText('Maximum rain', '0.04');
    expect((await saveForm())?.rainMaxMmH).toBeCloseTo(1.016, 6);
  });

  test('accepts a minimum that equals the displayed maximum', async () => {
    await openForm({ swellMaxM: 2 });
    await enterText('Minimum swell', '6.6');
    expect(await saveForm()).toMatchObject({ swellMinM: 2, swellMaxM: 2 });
  });

  test('names its limit in feet', async () => {
    await openForm();
    await enterText('Maximum swell', '60');
    await saveForm();
    expect(screen.getByText('Enter a number from 0 to 49 ft.')).toBeOnTheScreen();
  });
});

test('the activity list does not round a limit of 16.5 kt', async () => {
  await renderApp({ url: '/more/activities', activities: [buildActivity({ windMinKt: 16.5 })] });
  expect(screen.getByText(/^16\.5–25\skt/)).toBeOnTheScreen();
});

test('Settings stores a choice for each quantity', async () => {
  await renderApp({ url: '/more/settings' });
  for (const name of [/^Feet/, /^Fahrenheit/, 'Miles (mi)', /^Inches/, /^12-hour/]) {
    await pressControl('radio', name);
  }
  expect(settingsCollection.getValue()).toMatchObject(US_SETTINGS);
});

import { expect, type Page } from '@playwright/test';

import type { Activity } from '@/domain/activity';
import type { Business } from '@/domain/business';
import type { Checklist } from '@/domain/checklist';
import type { GearItem } from '@/domain/gear';
import type { Session } from '@/domain/sessions/session';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { Spot } from '@/domain/spot';
import {
  settingsCollection,
  spotCollection,
  activityCollection,
  checklistCollection,
  businessCollection,
  gearCollection,
} from '@/stores/collections';
import { encodeSession } from '@/stores/session-format';

import { DEV_STATE_KEY, type DevState } from '../../dev/dev-state';

export interface OpenAppOptions {
  url?: string;
  spots?: Spot[];
  sessions?: Session[];
  activities?: Activity[];
  gear?: GearItem[];
  checklists?: Checklist[];
  businesses?: Business[];
  settings?: Partial<Settings>;
  devState?: Partial<DevState>;
  /** Stored values by key. They take precedence over the other options. */
  storage?: Record<string, unknown>;
}

/** Every service uses its stand-in unless `state.serviceUrls` has its address. */
function encodeDevState(state: Partial<DevState>): string {
  return JSON.stringify({ state: { serviceUrls: {}, ...state }, version: 0 });
}

/** Opens the app with the disclaimer accepted. A reload keeps what the app has stored since. */
export async function openApp(page: Page, options: OpenAppOptions = {}): Promise<void> {
  const { url = '/', spots, activities, gear, checklists, businesses, devState = {} } = options;
  const settings = {
    ...DEFAULT_SETTINGS,
    tutorialDone: true,
    disclaimerAccepted: true,
    ...options.settings,
  };
  const items: Record<string, string> = { [DEV_STATE_KEY]: encodeDevState(devState) };
  const entries = [
    settingsCollection.toStorageEntry(settings),
    spots && spotCollection.toStorageEntry(spots),
    activities && activityCollection.toStorageEntry(activities),
    gear && gearCollection.toStorageEntry(gear),
    checklists && checklistCollection.toStorageEntry(checklists),
    businesses && businessCollection.toStorageEntry(businesses),
    ...(options.sessions ?? []).map(encodeSession),
  ];
  for (const [key, text] of entries.filter((entry) => entry !== undefined)) items[key] = text;
  for (const [key, value] of Object.entries(options.storage ?? {})) {
    items[key] = JSON.stringify(value);
  }
  await page.addInitScript((initialItems) => {
    if (localStorage.length > 0) return;
    for (const [key, value] of Object.entries(initialItems)) localStorage.setItem(key, value);
  }, items);
  await page.goto(url);
}

/** Starts the app again on its first screen. `devState`, if given, replaces the stored one. */
export async function restartApp(page: Page, devState?: Partial<DevState>): Promise<void> {
  if (devState) {
    await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
      key: DEV_STATE_KEY,
      value: encodeDevState(devState),
    });
  }
  await page.goto('/');
}

/** Waits until `spotCount` spots each have a stored Mixed entry and a stored marine entry. */
export async function waitForCachedForecasts(page: Page, spotCount: number): Promise<void> {
  const countEntries = () =>
    page.evaluate(
      () =>
        Object.keys(localStorage).filter((key) => /^cache:forecast:.+:(mixed|marine)$/.test(key))
          .length,
    );
  await expect.poll(countEntries).toBe(2 * spotCount);
}

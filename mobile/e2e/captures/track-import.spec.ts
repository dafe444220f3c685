import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Session } from '@/domain/sessions/session';
import { decodeTrackPath } from '@/domain/sessions/session-track';
import { decodeSession, SESSION_KEY_PREFIX } from '@/stores/session-format';

import { openApp, restartApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { getRequiredSetting } from '../support/replay-server';
import { getButton } from '../support/screens';
import { importTrack } from '../support/track-import';

/** The figures that the watch itself reports. */
const WATCH_DISTANCE_M = 33_600;
const WATCH_SPEED_KT = 33.6;

async function readStoredSessions(page: Page): Promise<Session[]> {
  const entries = await page.evaluate(() => Object.entries<string>({ ...localStorage }));
  return entries.filter(([key]) => key.startsWith(SESSION_KEY_PREFIX)).map(decodeSession);
}

test("a watch's GPX file makes one session with the watch's figures", async ({ page }) => {
  const directory = getRequiredSetting('CAPTURES_DIRECTORY');
  const filePath = path.join(directory, 'imports', 'windsurf-session.gpx');
  await openApp(page);
  await importTrack(page, filePath);
  await getButton(page, 'Add a spot here').click();
  await page.getByLabel('Name', { exact: true }).fill('Portland Harbour');
  await getButton(page, 'Save spot').click();
  await getButton(page, 'Save session').click();
  await expect(page).toHaveURL(/\/log\/[\w-]+/);
  const sessionUrl = page.url();
  await expect(page.getByText(/3[34]\.\d\skm/).filter({ visible: true })).toBeVisible();

  await restartApp(page);
  await importTrack(page, filePath);
  await expect(page.getByText('Already in your log')).toBeVisible();
  await getButton(page, 'Open the session').click();
  await expect(page).toHaveURL(sessionUrl);

  const sessions = await readStoredSessions(page);
  expect(sessions).toMatchObject([
    {
      start: expect.stringContaining('2021-11-12T12:28:38'),
      end: expect.stringContaining('2021-11-12T14:06:53'),
      spot: { lat: expect.closeTo(50.5713, 3), lon: expect.closeTo(-2.4567, 3) },
    },
  ]);
  const { distanceM, bestSpeedKt, path: trackPath } = sessions[0]!.track!;
  expect(Math.abs(distanceM / WATCH_DISTANCE_M - 1)).toBeLessThanOrEqual(0.03);
  expect(Math.abs(bestSpeedKt! - WATCH_SPEED_KT)).toBeLessThanOrEqual(1);
  const pointCount = decodeTrackPath(trackPath).length;
  expect(pointCount).toBeGreaterThan(100);
  expect(pointCount).toBeLessThanOrEqual(300);
});

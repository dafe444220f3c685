import path from 'node:path';

import type { Page } from '@playwright/test';

import { MAIN_SCENES, SCENES } from '../scenes/catalogue';
import {
  COMPACT_US_VARIANT,
  COMPACT_VARIANT,
  getSceneName,
  runScene,
  SCENE_NOW,
  STANDARD_VARIANT,
  waitForStableLayout,
} from '../scenes/scene';
import { test } from '../support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
/** A screen that scrolls by less has no full-length screenshot. */
const MIN_SCROLL_DISTANCE = 80;

test.use({ now: SCENE_NOW, reducedMotion: 'reduce', deviceScaleFactor: 1.5 });

async function saveScreenshot(page: Page, directoryName: string, name: string): Promise<void> {
  await waitForStableLayout(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, directoryName, `${name}.png`) });
}

/** Makes the viewport as tall as the scrolling content of the topmost screen or dialog. */
async function saveFullScreenshot(page: Page, directoryName: string, name: string): Promise<void> {
  const viewport = page.viewportSize()!;
  const scrollDistance = await page.evaluate(() => {
    const root = document.querySelector('[aria-modal]') ?? document.body;
    const distances = [...root.querySelectorAll('div')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => !element.closest('[aria-hidden=true]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...distances);
  });
  if (scrollDistance < MIN_SCROLL_DISTANCE) return;
  await page.setViewportSize({ ...viewport, height: viewport.height + scrollDistance });
  await saveScreenshot(page, directoryName, `${name}.full`);
  await page.setViewportSize(viewport);
}

for (const scene of SCENES) {
  test(`light and dark: ${getSceneName(scene)}`, ({ page }) =>
    runScene(page, scene, STANDARD_VARIANT, async (stateName) => {
      await saveScreenshot(page, 'light', stateName);
      await page.emulateMedia({ colorScheme: 'dark' });
      await saveScreenshot(page, 'dark', stateName);
      await page.emulateMedia({ colorScheme: 'light' });
    }));

  test(`compact: ${getSceneName(scene)}`, ({ page }) =>
    runScene(page, scene, COMPACT_VARIANT, async (stateName) => {
      await saveScreenshot(page, 'compact', stateName);
      await saveFullScreenshot(page, 'compact', stateName);
    }));
}

for (const scene of MAIN_SCENES) {
  test(`12-hour clock: ${getSceneName(scene)}`, ({ page }) =>
    runScene(page, scene, { ...COMPACT_US_VARIANT, language: 'en' }, async (stateName) => {
      await saveScreenshot(page, '12-hour', stateName);
      await saveFullScreenshot(page, '12-hour', stateName);
    }));
}

import { source as axeSource } from 'axe-core';

import { FONTS, MIN_TARGET_SIZE } from '@/constants/theme';

import { SCENES } from '../scenes/catalogue';
import { COMPACT_US_VARIANT, getSceneName, runScene, SCENE_NOW } from '../scenes/scene';
import { waitForRole } from '../scenes/steps';
import { expect, test } from '../support/fixtures';
import { findAxeViolations, findControlViolations, findOverflowViolations } from './page-checks';
import { findAmbiguousDirections, findMetricViolations } from './unit-checks';

test.use({ now: SCENE_NOW, reducedMotion: 'reduce' });

test.beforeEach(({ page }) => page.addInitScript(axeSource));

for (const scene of SCENES) {
  test(`accessible, within 320 pt and in US units: ${getSceneName(scene)}`, ({ page }) =>
    runScene(page, scene, COMPACT_US_VARIANT, async (stateName) => {
      const violations = [
        ...(await page.evaluate(findControlViolations, MIN_TARGET_SIZE)),
        ...(await page.evaluate(findOverflowViolations)),
        ...(await page.evaluate(findMetricViolations)),
        ...(await page.evaluate(findAmbiguousDirections, FONTS.display)),
        ...(await page.evaluate(findAxeViolations)),
      ];
      expect.soft(violations, stateName).toEqual([]);
    }));
}

test('the English tab labels fit within 320 pt', ({ page }) =>
  runScene(
    page,
    { url: '/more', states: { more: waitForRole('tablist') } },
    { ...COMPACT_US_VARIANT, language: 'en' },
    async () => expect(await page.evaluate(findOverflowViolations)).toEqual([]),
  ));

import { source as axeSource } from 'axe-core';

import { MIN_TARGET_SIZE } from '@/constants/theme';

import { SCENES } from '../scenes/catalogue';
import { COMPACT_VARIANT, getSceneName, playScene, SCENE_NOW } from '../scenes/scene';
import { waitForRole } from '../scenes/steps';
import { expect, test } from '../support/fixtures';
import { findAxeViolations, findControlViolations, findOverflowViolations } from './page-checks';

test.use({ now: SCENE_NOW, reducedMotion: 'reduce' });

test.beforeEach(({ page }) => page.addInitScript(axeSource));

for (const scene of SCENES) {
  test(`accessible and within 320 pt: ${getSceneName(scene)}`, ({ page }) =>
    playScene(page, scene, COMPACT_VARIANT, async (stateName) => {
      const violations = [
        ...(await page.evaluate(findControlViolations, MIN_TARGET_SIZE)),
        ...(await page.evaluate(findOverflowViolations)),
        ...(await page.evaluate(findAxeViolations)),
      ];
      expect.soft(violations, stateName).toEqual([]);
    }));
}

test('the English tab labels fit within 320 pt', ({ page }) =>
  playScene(
    page,
    { url: '/more', states: { more: waitForRole('tablist') } },
    { ...COMPACT_VARIANT, language: 'en' },
    async () => expect(await page.evaluate(findOverflowViolations)).toEqual([]),
  ));

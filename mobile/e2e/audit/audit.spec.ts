import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TARGET_SIZE } from '@/constants/theme';

import { SCENES } from '../scenes/catalogue';
import { COMPACT_VARIANT, getSceneName, playScene, SCENE_NOW } from '../scenes/scene';
import { waitForRole } from '../scenes/steps';
import { expect, test } from '../support/fixtures';
import { findControlViolations, findOverflowViolations } from './layout-checks';

test.use({ now: SCENE_NOW, reducedMotion: 'reduce' });

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second page to merge their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // Keyboard scrolling of a browser's <div>. A phone's scroll views need no focusable child.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

for (const scene of SCENES) {
  test(`accessible and within 320 pt: ${getSceneName(scene)}`, ({ page }) =>
    playScene(page, scene, COMPACT_VARIANT, async (stateName) => {
      const violations = [
        ...(await page.evaluate(findControlViolations, MIN_TARGET_SIZE)),
        ...(await page.evaluate(findOverflowViolations)),
        ...(await findAxeViolations(page)),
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

import { findMetricViolations } from '../audit/unit-checks';
import { expect, test } from '../support/fixtures';
import { getButton, getSpotCards } from '../support/screens';

test.use({ locale: 'en-US' });

test('a fresh install on a US phone shows feet, °F, miles and am/pm', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Skip')).toBeVisible();
  await getButton(page, 'Open the dev panel').click();
  await getButton(page, 'Load sample data').click();
  await expect(getSpotCards(page).first()).toContainText(/\d\s?ft/);

  // The reload proves that the units were stored.
  await page.goto('/forecast');

  for (const pattern of [/\d\s?ft/, /°F/, /\d\smi\b/, /\d\s?[ap]m/]) {
    await expect(page.locator('body')).toContainText(pattern);
  }
  expect(await page.evaluate(findMetricViolations)).toEqual([]);
});

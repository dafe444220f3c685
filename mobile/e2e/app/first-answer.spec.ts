import { expect, test } from '../support/fixtures';
import { getButton, getSpotCard } from '../support/screens';

test('seven taps and a name lead from a fresh install to a verdict', async ({ page }) => {
  await page.goto('/');

  await getButton(page, 'Skip').click();
  await page.getByRole('checkbox', { name: 'I understand and accept' }).click();
  await getButton(page, 'Get started').click();
  await getButton(page, 'Add a spot').click();
  await getButton(page, 'My location').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('My beach');
  await getButton(page, 'Save spot').click();

  const card = getSpotCard(page, 'My beach');
  await expect(getButton(card, /^Kitesurf · (Go|Marginal|No)( (until|from) .+)?$/)).toBeVisible();
});

import type { Page } from '@playwright/test';

import { buildChecklist } from '../../test/helpers/builders';
import { openApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/screens';

function openChecklist(page: Page): Promise<void> {
  const checklist = buildChecklist();
  return openApp(page, { url: `/more/checklists/${checklist.id}`, checklists: [checklist] });
}

test('acceptance 11: ticking items and tapping "Reset ticks" leaves all items unticked', async ({
  page,
}) => {
  await openChecklist(page);
  await page.getByRole('checkbox', { name: 'Kite' }).check();
  await page.getByRole('checkbox', { name: 'Pump' }).check();
  await expect(page.getByText('2 of 3 packed')).toBeVisible();

  await getButton(page, 'Reset ticks').click();

  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(3);
  await page.reload();
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(3);
});

test('a checklist is created from the keyboard', async ({ page }) => {
  await openApp(page, { url: '/more' });
  await getButton(page, 'Checklists').click();
  await getButton(page, 'Add a checklist').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Dawn surf');

  for (const [index, text] of ['Board', 'Leash', 'Wax'].entries()) {
    await page.keyboard.press('Enter');
    await expect(page.getByRole('textbox', { name: `Item ${index + 1}` })).toBeFocused();
    await page.keyboard.type(text);
  }
  await getButton(page, 'Save checklist').click();

  await getButton(page, /^Dawn surf/).click();
  await expect(page.getByRole('checkbox')).toContainText(['Board', 'Leash', 'Wax']);
});

test('several items are added in a row without leaving the field', async ({ page }) => {
  await openChecklist(page);
  await page.getByRole('textbox', { name: 'Add an item' }).click();

  await page.keyboard.type('Wax\nTowel\n');

  await expect(page.getByRole('checkbox')).toContainText(['Pump', 'Wax', 'Towel']);
});

test('an item dragged to the top stays there after a restart', async ({ page }) => {
  await openChecklist(page);
  const source = page.getByRole('checkbox', { name: 'Pump' });
  const target = page.getByRole('checkbox', { name: 'Kite' });
  await source.hover();
  const targetBox = (await target.boundingBox())!;

  await page.mouse.down();
  await expect(source.locator('../..'), 'the held row is raised').not.toHaveCSS(
    'box-shadow',
    'none',
  );
  await page.mouse.move(targetBox.x + targetBox.width / 2, targetBox.y, { steps: 30 });
  await expect
    .poll(async () => (await target.boundingBox())!.y, 'the target row moves down')
    .toBeGreaterThan(targetBox.y + targetBox.height / 2);
  await page.mouse.up();

  await expect(page.getByRole('checkbox').first()).toContainText('Pump');
  await page.reload();
  await expect(page.getByRole('checkbox')).toContainText(['Pump', 'Kite', 'Harness']);
});

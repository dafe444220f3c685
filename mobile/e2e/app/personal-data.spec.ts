import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import feedSourcesStorage from '../../test/fixtures/format-1/feed-sources-storage.json';
import baseStorage from '../../test/fixtures/format-1/storage.json';
import gearStorage from '../../test/fixtures/gear-1/storage.json';
import { openApp, restartApp, waitForCachedForecasts } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { expectSpotOrder, getButton } from '../support/screens';

const sampleStorage = { ...baseStorage, ...feedSourcesStorage, ...gearStorage };

function readStorage(page: Page, keyPattern: RegExp): Promise<Record<string, unknown>> {
  return page.evaluate(
    (pattern) =>
      Object.fromEntries(
        Object.entries<string>(localStorage)
          .filter(([key]) => pattern.test(key))
          .map(([key, text]) => [key, JSON.parse(text)]),
      ),
    keyPattern,
  );
}

async function openDataScreen(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, 'Export or delete all data').click();
}

test('export, delete all and import bring every record back', async ({ page }) => {
  await openApp(page, { storage: sampleStorage });
  await waitForCachedForecasts(page, 1);
  await openDataScreen(page);

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Export my data').click();
  const download = await downloadEvent;
  const exportPath = await download.path();
  expect(download.suggestedFilename()).toMatch(/^shorecall-2026-06-16-\d{4}\.json$/);
  expect(readFileSync(exportPath, 'utf8')).not.toContain('deviceTag');

  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await expect(page.getByRole('heading', { name: 'Know when to go' })).toBeVisible();
  expect(await readStorage(page, /^(?!dev:)/)).toEqual({});

  await getButton(page, 'Skip').click();
  await page.getByRole('checkbox', { name: 'I understand and accept' }).click();
  await getButton(page, 'Get started').click();
  await openDataScreen(page);
  const chooserEvent = page.waitForEvent('filechooser');
  await getButton(page, 'Import a file').click();
  await (await chooserEvent).setFiles(exportPath);
  await expect(page.getByLabel('Sessions: 0 on this phone, 1 to add')).toBeVisible();
  await getButton(page, 'Add to my data').click();
  await expect(page.getByText('Your data has been imported.')).toBeVisible();

  await restartApp(page);
  await expectSpotOrder(page, ['Penthièvre']);
  const reporter = sampleStorage['data:reporter'];
  const expectedEntries = Object.entries({
    ...sampleStorage,
    'data:reporter': { data: { ...reporter.data, deviceTag: null } },
  }).map(([key, { data }]) => [key, { data }]);
  // Migrations raise the versions and add fields.
  expect(await readStorage(page, /^data:/)).toMatchObject(Object.fromEntries(expectedEntries));
});

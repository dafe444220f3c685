import type { Page } from '@playwright/test';

import { HOUR_MS } from '@/domain/time';

import { TEST_NOW } from '../../test/helpers/builders';
import { openApp, restartApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/screens';

const getDate = (ageHours: number) => new Date(TEST_NOW - ageHours * HOUR_MS);

const BODIES: Record<string, string> = {
  'https://kite.test/': `<!doctype html><html><head>
    <link rel="alternate" type="application/rss+xml" href="/feed.xml"></head></html>`,
  'https://kite.test/feed.xml': `<rss version="2.0"><channel><title>Kite Journal</title>
    <item><title>Third</title><link>/3</link><pubDate>${getDate(30).toUTCString()}</pubDate></item>
    <item><title>First</title><link>/1</link><pubDate>${getDate(1).toUTCString()}</pubDate></item>
    </channel></rss>`,
  'https://surf.test/atom': `<feed xmlns="http://www.w3.org/2005/Atom"><title>Surf Notes</title>
    <entry><title>Second</title><link href="/2"/><updated>${getDate(5).toISOString()}</updated></entry>
    <entry><title>Fourth</title><link href="/4"/><updated>${getDate(80).toISOString()}</updated></entry>
    </feed>`,
};

async function addSource(page: Page, address: string): Promise<void> {
  await getButton(page, 'Add a source').click();
  await page.getByRole('textbox', { name: 'Website or feed address' }).fill(address);
  await getButton(page, 'Add source').click();
  await expect(page.getByRole('textbox')).toHaveCount(0);
}

async function openNews(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, 'News').click();
}

test('acceptance 12: adding two feed sources produces a merged news list sorted by date', async ({
  page,
}) => {
  await page.route(/^https:\/\/\w+\.test\//, (route) =>
    route.fulfill({
      body: BODIES[route.request().url()],
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
  const articles = page.getByRole('link', { name: /Kite Journal|Surf Notes/ });
  const expectedTexts = [
    /Kite Journal.*First/,
    /Surf Notes.*Second/,
    /Kite Journal.*Third/,
    /Surf Notes.*Fourth/,
  ];
  await openApp(page);
  await openNews(page);

  await addSource(page, 'kite.test');
  await getButton(page, 'Sources').click();
  await addSource(page, 'https://surf.test/atom');
  await getButton(page, 'Back').click();

  await expect(articles).toHaveText(expectedTexts);
  await restartApp(page, { isOffline: true });
  await openNews(page);
  await expect(articles).toHaveText(expectedTexts);
});

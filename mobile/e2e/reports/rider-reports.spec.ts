/** The tests share one database, so each reports at a different beach. */
import type { Locator, Page } from '@playwright/test';
import { computeDestinationPoint } from 'geolib';

import type { Position, Spot } from '@/domain/spot';
import { HOUR_MS } from '@/domain/time';

import { buildSpot } from '../../test/helpers/builders';
import { flagFromAddresses } from '../../test/helpers/flag-from-addresses';
import { openApp, restartApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { getButton, getSpotCard, selectPill } from '../support/screens';

// The server dates each report, so the browser's clock must agree with it.
// eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
test.use({ now: ({}, runTest) => runTest(Date.now()) });

function moveNorth({ lat, lon }: Position, distanceM: number): Position {
  const { latitude, longitude } = computeDestinationPoint({ lat, lon }, distanceM, 0);
  return { lat: latitude, lon: longitude };
}

function getReportCards(page: Page): Locator {
  return page.getByTestId('report-card');
}

/** Opens Community with `spot` as the only favourite, and waits for the live connection. */
async function openCommunity(page: Page, spot: Spot, riderDistanceM = 0): Promise<void> {
  await openApp(page, {
    url: '/community',
    spots: [{ ...spot, favourite: true }],
    devState: {
      serviceUrls: { reportsApiUrl: process.env.E2E_REPORTS_API_URL },
      position: moveNorth(spot, riderDistanceM),
      constantWeather: { windKt: 20 },
    },
  });
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
}

async function sendReport(page: Page, comment = ''): Promise<void> {
  await getButton(page, 'Report').click();
  await expect(page.getByText('Filled in from the forecast.')).toBeVisible();
  await getButton(page, 'Increase: Wind').click();
  await selectPill(page, 'Chop');
  await selectPill(page, 'Current 2 of 5');
  await page.getByRole('textbox', { name: 'Comment (optional)' }).fill(comment);
  await getButton(page, 'Send report').click();
}

test('acceptance 8: a report from 1 km away is listed, and a second is refused', async ({
  page,
}) => {
  await openCommunity(page, buildSpot(), 1000);

  await sendReport(page);

  await expect(getReportCards(page)).toHaveText([/Penthièvre.*21.*Chop.*Forecast said 20\skt/]);

  await getButton(page, 'Report').click();

  await expect(page.getByText(/You can report again in 1[45]\smin/)).toBeVisible();
  await expect(getButton(page, 'Send report')).toBeDisabled();
});

test('riders with pins 300 m apart see each other’s report without reloading', async ({
  page,
  secondPage,
}) => {
  const spot = buildSpot({ name: 'La Torche', lat: 47.84, lon: -4.351 });
  await openCommunity(page, spot);
  await openCommunity(secondPage, { ...spot, name: 'Pors Carn', ...moveNorth(spot, 300) });

  await sendReport(page, 'Building fast');

  await expect(getReportCards(secondPage)).toHaveText([/Pors Carn.*3\d0\sm away.*Building fast/]);

  await sendReport(secondPage, 'Dropping again');

  await expect(getReportCards(page)).toHaveText([
    /La Torche.*3\d0\sm away.*Dropping again/,
    /La Torche.*Your report.*Building fast/,
  ]);
});

test('a comment with emoji, accents, quotes and markup is shown as text', async ({
  page,
  secondPage,
}) => {
  const comment = `🏄‍♀️🌊 Ça "déchire", l'eau <b>monte</b> &amp; <img src=x> {{name}}`;
  const spot = buildSpot({ name: 'Le Dossen', lat: 48.7003, lon: -4.0636 });
  await openCommunity(page, spot);
  await sendReport(page, comment);
  await expect(getReportCards(page)).toBeVisible();

  // Opened after the post, so that the comment is read from MySQL.
  await openCommunity(secondPage, spot);

  await expect(getReportCards(secondPage).getByText(comment, { exact: true })).toBeVisible();
});

test('the spot card shows the age of a report after a restart', async ({ page }) => {
  await openCommunity(page, buildSpot({ name: 'Le Sillon', lat: 48.6572, lon: -2.0058 }));
  await sendReport(page);
  await expect(getReportCards(page)).toBeVisible();

  await restartApp(page);

  await expect(getSpotCard(page, 'Le Sillon')).toContainText(/Report (just now|\d\smin ago)/);
});

test.describe('when the phone has no record of its first report', () => {
  test.use({ expectedErrorPattern: /status of 429/ });

  test('the server refuses the second, and the form shows the time left', async ({ page }) => {
    await openCommunity(page, buildSpot({ name: 'Kerhillio', lat: 47.6087, lon: -3.1693 }));
    await sendReport(page);
    await expect(getReportCards(page)).toContainText('Your report');
    await page.evaluate(() => {
      const stored = JSON.parse(localStorage.getItem('data:reporter')!);
      stored.data.ownReports = [];
      localStorage.setItem('data:reporter', JSON.stringify(stored));
    });
    await page.reload();

    await sendReport(page);

    await expect(
      page.getByText(/You already have a report at this spot.* 1[345]\smin/),
    ).toBeVisible();
  });
});

test('a flag hides a report for one rider, and more dispute it for all, live', async ({
  page,
  secondPage,
}) => {
  const spot = buildSpot({ name: 'Sainte-Marguerite', lat: 48.596, lon: -4.606 });
  await openCommunity(page, spot);
  await openCommunity(secondPage, spot);
  await sendReport(page, 'Squall coming');

  const flagResponse = secondPage.waitForResponse(/\/flags$/);
  await getButton(secondPage, 'Flag this report').click();
  await getButton(secondPage, 'Flag and hide').click();

  expect((await flagResponse).status()).toBe(204);
  await expect(getReportCards(secondPage)).toHaveCount(0);
  await expect(getReportCards(page)).toContainText('Squall coming');

  const reportId = (await flagResponse).url().split('/').at(-2)!;
  await flagFromAddresses(process.env.E2E_REPORTS_API_URL!, reportId);

  await expect(getReportCards(page)).toHaveText([/21.*Disputed/]);
  await expect(page.getByText('Squall coming')).toBeHidden();
});

test('a phone whose clock is 4 hours fast lists its report with the true age', async ({ page }) => {
  await page.clock.setSystemTime(Date.now() + 4 * HOUR_MS);
  await openCommunity(page, buildSpot({ name: 'Goulien', lat: 48.24, lon: -4.55 }));

  await sendReport(page);

  await expect(getReportCards(page)).toContainText('Your report · just now');
});

test.describe('when the response to a post is lost', () => {
  test.use({ expectedErrorPattern: /net::ERR_/ });

  test('the report ends as sent, once', async ({ page }) => {
    await openCommunity(page, buildSpot({ name: 'Tréompan', lat: 48.57, lon: -4.68 }));
    await page.route(/\/reports$/, async (route) => {
      await route.fetch();
      await getReportCards(page).waitFor({ state: 'attached' });
      await route.abort();
    });

    await sendReport(page);

    await expect(getReportCards(page)).toHaveText([/Your report/]);
    await expect(getButton(page, 'Report')).toBeVisible();
  });
});

import { FORECAST_DAY_COUNT } from '@/domain/forecast/forecast';

import { expect, test } from '../support/fixtures';
import { fetchServedHours, readCapturedColumns } from '../support/replay-server';
import { getButton, getDayTabs, getSpotCard, openForecast, selectModel } from '../support/screens';
import {
  addSite,
  ARGENTINE_SITE,
  COAST_SITE,
  expectDayRows,
  getDayHours,
  INLAND_SITE,
  TIDAL_SITE,
} from './sites';

const DAY_INDEXES = Array.from({ length: FORECAST_DAY_COUNT }, (_, index) => index);
const KMH_PER_KNOT = 1.852;
const NOON_INDEX = 12;

test('the card of 47.65, −2.76 shows the captured wind and swell', async ({ page }) => {
  // A capture is served as starting yesterday.
  const rowIndex = 24 + NOON_INDEX;
  const { wind_speed_10m_meteofrance_arome_france: windsKmh } =
    readCapturedColumns('forecast_lyon_7_models');
  const { wave_height: swellsM } = readCapturedColumns('marine_gaeta_8_days');

  await addSite(page, COAST_SITE, ['Sailing'], NOON_INDEX);

  const card = getSpotCard(page, COAST_SITE.name);
  // The server converts to knots with one decimal, and the card rounds that.
  const windKt = Math.round(Number((windsKmh![rowIndex]! / KMH_PER_KNOT).toFixed(1)));
  await expect(card).toContainText(new RegExp(`\\D${windKt}\\s*kt`));
  await expect(card).toContainText(`${Number(swellsM![rowIndex]!.toFixed(1))} m`);
});

for (const [sport, name, hasGoHours] of [
  ['sailing', 'Sailing', true],
  ['hiking', 'Hiking', true],
  ['kitesurf', 'Kitesurf', false],
] as const) {
  test(`47.65, −2.76 matches the served values for 12 days of ${name}`, async ({ page }) => {
    const hours = await addSite(page, COAST_SITE, [name]);
    await openForecast(page, COAST_SITE.name);

    const rows: string[][] = [];
    for (const dayIndex of DAY_INDEXES) {
      rows.push(...(await expectDayRows(page, { site: COAST_SITE, hours, sport }, dayIndex)));
    }

    expect(rows.some((row) => row.includes('Go'))).toBe(hasGoHours);
  });
}

test('swell carries on past the default wave model', async ({ page }) => {
  const dayIndex = 6;
  const defaultModelHours = await fetchServedHours(COAST_SITE, { waveModelId: 'best_match' });
  expect(getDayHours(COAST_SITE, defaultModelHours, dayIndex)[NOON_INDEX]!.swellM).toBeNull();
  const hours = await addSite(page, COAST_SITE, ['Sailing']);
  await openForecast(page, COAST_SITE.name);

  const rows = await expectDayRows(page, { site: COAST_SITE, hours, sport: 'sailing' }, dayIndex);

  expect(rows[NOON_INDEX]).toContainEqual(expect.stringMatching(/^swell [\d.]+ m, /));
});

test("AROME's later days are filled from Mixed and marked", async ({ page }) => {
  const aromeHours = await fetchServedHours(COAST_SITE, {
    weatherModelId: 'meteofrance_arome_france',
  });
  const mixedHours = await addSite(page, COAST_SITE, ['Sailing']);
  await openForecast(page, COAST_SITE.name);

  await selectModel(page, 'AROME');

  await expect(getDayTabs(page).nth(4)).toHaveAccessibleName(/, Mixed$/);
  await expect(getDayTabs(page).nth(1)).not.toHaveAccessibleName(/Mixed/);
  await expect(getDayTabs(page)).toHaveCount(FORECAST_DAY_COUNT);
  await expectDayRows(page, { site: COAST_SITE, hours: aromeHours, sport: 'sailing' }, 1);
  await expectDayRows(page, { site: COAST_SITE, hours: mixedHours, sport: 'sailing' }, 4);
  await expect(page.getByText('AROME doesn’t reach this day. Showing Mixed.')).toBeVisible();
});

test('the inland site asks about flat water, and has verdicts after one tap', async ({ page }) => {
  const servedHours = await addSite(page, INLAND_SITE, ['SUP'], NOON_INDEX);
  const card = getSpotCard(page, INLAND_SITE.name);
  await expect(card).toContainText('No sea forecast here. Is this flat water?');
  await expect(getButton(card, /^SUP · No data/)).toBeVisible();

  await getButton(card, 'Yes, it’s flat').click();

  await expect(getButton(card, /^SUP · (Go|Marginal|No)( .+)?$/)).toBeVisible();
  await openForecast(page, INLAND_SITE.name);
  const hours = servedHours.map((hour) => ({ ...hour, swellM: 0, swellPeriodS: 0 }));
  await expectDayRows(page, { site: INLAND_SITE, hours, sport: 'sup' }, 1);
});

test('hours past the sea data have no swell and are never Go', async ({ page }) => {
  const hours = await addSite(page, TIDAL_SITE, ['SUP']);
  await openForecast(page, TIDAL_SITE.name);
  await expectDayRows(page, { site: TIDAL_SITE, hours, sport: 'sup' }, 1);

  const rows = await expectDayRows(page, { site: TIDAL_SITE, hours, sport: 'sup' }, 3);

  expect(new Set(rows.map((row) => row.at(-1)))).toEqual(new Set(['No', 'No data']));
});

test('hours past all data show dashes and "No data"', async ({ page }) => {
  const lastDayIndex = FORECAST_DAY_COUNT - 1;
  const hours = await addSite(page, TIDAL_SITE, ['Hiking']);
  await openForecast(page, TIDAL_SITE.name);

  const rows = await expectDayRows(
    page,
    { site: TIDAL_SITE, hours, sport: 'hiking' },
    lastDayIndex,
  );

  expect(rows).toContainEqual(['12:00', '–', '–', 'swell –, –', 'No data']);
  await expect(getDayTabs(page).last()).toHaveAccessibleName(/wind up to –, No data$/);
});

test('AROME says that it does not cover the Argentine site, and shows Mixed', async ({ page }) => {
  const hours = await addSite(page, ARGENTINE_SITE, ['Sailing']);
  await openForecast(page, ARGENTINE_SITE.name);

  await selectModel(page, 'AROME');

  await expect(page.getByText('AROME doesn’t cover this spot. Showing Mixed.')).toBeVisible();
  await expectDayRows(page, { site: ARGENTINE_SITE, hours, sport: 'sailing' }, 1);
});

import { TZDate } from '@date-fns/tz';
import { expect, type Page } from '@playwright/test';
import { differenceInCalendarDays, format } from 'date-fns';

import { createStartingActivity, type Sport } from '@/domain/activity';
import type { ForecastHour } from '@/domain/forecast/forecast';
import { getRiddenWaves } from '@/domain/verdict/measure-checks';
import { computeVerdict } from '@/domain/verdict/verdict';

import { buildConditions } from '../../test/helpers/builders';
import { findShore } from '../../test/helpers/shore';
import { openApp } from '../support/app-state';
import { fetchServedHours, getReplayServerUrl } from '../support/replay-server';
import { addSpot, getButton, getHourRows, readLabels, selectDay } from '../support/screens';

const LEVEL_LABELS = { go: 'Go', marginal: 'Marginal', no: 'No', noData: 'No data' };
const ROW_PATTERN =
  /^(.+?), Wind (.+?), gusts (.+?), from .+?, (no swell|swell .+?, .+?), .*, (.+)$/;

export const COAST_SITE = { name: 'Conleau', lat: 47.65, lon: -2.76, timeZone: 'Europe/Paris' };
export const INLAND_SITE = { name: 'Lyon', lat: 45.76, lon: 4.84, timeZone: 'Europe/Paris' };
export const TIDAL_SITE = { name: 'Dunkerque', lat: 51.05, lon: 2.37, timeZone: 'Europe/Paris' };
export const ARGENTINE_SITE = {
  name: 'Mar del Plata',
  lat: -38,
  lon: -57.5,
  timeZone: 'America/Argentina/Buenos_Aires',
};
type Site = typeof COAST_SITE;

/**
 * Adds `site` through the form and returns its served hours. The server dates its captures from
 * today, so the clock starts at `hourIndex` hours after today's midnight at the site.
 */
export async function addSite(page: Page, site: Site, activityNames: string[], hourIndex = 0) {
  const servedHours = await fetchServedHours(site);
  await page.clock.setSystemTime(servedHours[hourIndex]!.time);
  const url = getReplayServerUrl();
  await openApp(page, { devState: { serviceUrls: { forecastApiUrl: url, marineApiUrl: url } } });
  await addSpot(page, {
    name: site.name,
    latitude: String(site.lat),
    longitude: String(site.lon),
    activityNames,
  });
  return servedHours;
}

export function getDayHours(site: Site, hours: ForecastHour[], dayIndex: number): ForecastHour[] {
  const today = new TZDate(hours[0]!.time, site.timeZone);
  return hours.filter(
    (hour) => differenceInCalendarDays(new TZDate(hour.time, site.timeZone), today) === dayIndex,
  );
}

function formatValue(value: number | null, unit: string, decimals = 0): string {
  return value === null ? '–' : `${Number(value.toFixed(decimals))} ${unit}`;
}

/** Returns the visible hour rows as [time, wind, gust, swell, period, verdict]. */
async function readRows(page: Page): Promise<string[][]> {
  const labels = await readLabels(getHourRows(page));
  return labels.map((label) => ROW_PATTERN.exec(label)?.slice(1) ?? [label]);
}

function formatSwell(hour: ForecastHour, sport: Sport): string {
  const { heightM, periodS } = getRiddenWaves(hour, { sport });
  if (heightM === 0) return 'no swell';
  return `swell ${formatValue(heightM, 'm', 1)}, ${formatValue(periodS, 's')}`;
}

/** Opens the day at `dayIndex`, expects its rows to equal those of `hours`, and returns them. */
export async function expectDayRows(
  page: Page,
  { site, hours, sport }: { site: Site; hours: ForecastHour[]; sport: Sport },
  dayIndex: number,
): Promise<string[][]> {
  const conditions = buildConditions({ exposure: await findShore(site) });
  const expectedRows = getDayHours(site, hours, dayIndex).map((hour) => [
    format(new TZDate(hour.time, site.timeZone), 'HH:mm'),
    formatValue(hour.windKt, 'kt'),
    formatValue(hour.gustKt, 'kt'),
    formatSwell(hour, sport),
    LEVEL_LABELS[computeVerdict(hour, createStartingActivity(sport), conditions).level],
  ]);
  await selectDay(page, dayIndex);
  const showEarlyButton = getButton(page, 'Show the hours before dawn');
  // The table renders after the timeline, so the button can appear late.
  async function readAllRows(): Promise<string[][]> {
    if (await showEarlyButton.isVisible()) await showEarlyButton.click();
    return readRows(page);
  }
  await expect.poll(readAllRows, `rows of day ${dayIndex}`).toEqual(expectedRows);
  return expectedRows;
}

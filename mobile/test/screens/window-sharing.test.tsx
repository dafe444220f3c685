import { screen } from 'expo-router/testing-library';
import ICAL from 'ical.js';

import { HOUR_MS } from '@/domain/time';
import { getWindowPath } from '@/lib/window-path';

import { createMemoryFileExchange } from '../fakes/memory-file-exchange';
import { buildSpot } from '../helpers/builders';
import { createOneWindowProvider, WINDOW_START } from '../helpers/planner-forecast';
import { pressButton } from '../helpers/press-control';
import { advanceTime, renderApp, type RenderAppOptions } from '../helpers/render-app';
import { US_SETTINGS } from '../helpers/units';

const SPOT = buildSpot({ name: '{{time}} & Co', lat: 47.6087, lon: -3.1693, orientationDeg: 270 });
const SPAN = { start: WINDOW_START, end: WINDOW_START + 3 * HOUR_MS };

async function openSheet(options: RenderAppOptions = {}) {
  const files = createMemoryFileExchange();
  const { services } = await renderApp({
    url: getWindowPath({ spotId: SPOT.id, activityId: 'kitesurf', ...SPAN }),
    spots: [SPOT],
    services: { files, forecast: createOneWindowProvider() },
    ...options,
  });
  await advanceTime(100);
  return { files, logger: services.logger };
}

test('the sheet shares the window with a map link and an app link', async () => {
  const { files } = await openSheet();
  await pressButton('Share');
  expect(files.sharedTexts[0]!.replaceAll('\u00A0', ' ').split('\n')).toEqual([
    'Kitesurf · {{time}} & Co',
    'Thu 18 Jun · 14:00–17:00 GMT+2',
    expect.stringMatching(/^20 kt W, gusts \d+, onshore$/),
    'Go for my limits · Likely',
    'Forecast from Tue 16 · 12:00',
    'Map: https://www.google.com/maps?q=47.60870,-3.16930',
    'Open in Shorecall: shorecall://share?name=-7b-7btime-7d-7d-20-26-20Co&lat=47.60870&lon=-3.16930&sport=kitesurf&start=1781784000&end=1781794800',
  ]);
});

test('the answer line shares in the language and units of the rider', async () => {
  const { files } = await openSheet({ settings: { ...US_SETTINGS, units: 'kmh', language: 'fr' } });
  await pressButton('Fermer');
  await pressButton('Partager ce créneau');
  expect(files.sharedTexts[0]).toMatch(
    /2–5\spm GMT\+2\n37\skm\/h O, rafales.*\nGo selon mes limites/,
  );
});

test('a second calendar file updates the event of the first', async () => {
  const { files } = await openSheet();
  await pressButton('Calendar');
  await pressButton('Calendar');
  const [first, second] = files.calendarFiles.map(
    (text) => new ICAL.Event(ICAL.Component.fromString(text).getFirstSubcomponent('vevent')!),
  );
  expect(first!.startDate.toJSDate().getTime()).toBe(SPAN.start);
  expect(second!.uid).toBe(first!.uid);
  expect(second!.sequence).toBeGreaterThan(first!.sequence);
});

test.each([
  ['Share', 'shareText', /could not be shared/],
  ['Calendar', 'shareCalendarFile', /event could not be created/],
] as const)('a failure of %s is shown and logged', async (label, method, message) => {
  const { files, logger } = await openSheet();
  const error = new Error('Disk full');
  jest.spyOn(files, method).mockRejectedValue(error);
  const logError = jest.spyOn(logger, 'logError');
  await pressButton(label);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(logError).toHaveBeenCalledWith(expect.stringContaining('Share window'), error);
});

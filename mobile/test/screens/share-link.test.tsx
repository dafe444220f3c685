import { router } from 'expo-router';
import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import fc from 'fast-check';

import { MAX_SPOT_COUNT } from '@/domain/spot';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { getShareLink, type SharedSession } from '@/lib/share-link';
import { spotCollection } from '@/stores/collections';

import { buildSpot } from '../helpers/builders';
import { createOneWindowProvider, WINDOW_START } from '../helpers/planner-forecast';
import { pressButton } from '../helpers/press-control';
import { advanceTime, renderApp, type RenderAppOptions } from '../helpers/render-app';

const SESSION: SharedSession = {
  name: 'Kerhillio',
  lat: 47.6087,
  lon: -3.1693,
  sport: 'wingfoil',
  start: WINDOW_START,
  end: WINDOW_START + 3 * HOUR_MS,
};
const LINK = getShareLink(SESSION);
/** 0.001° of latitude is 111 m. */
const buildSpotAt = (latOffset: number) =>
  buildSpot({
    name: 'My beach',
    lat: SESSION.lat + latOffset,
    lon: SESSION.lon,
    activityIds: ['surf', 'wingfoil'],
  });

/** Converts `link` as the router does with a URL from the system. */
async function openLink(link: string, options: RenderAppOptions = {}) {
  const url = `/${extractExpoPathFromURL([], link)}`;
  const services = { forecast: createOneWindowProvider() };
  const view = await renderApp({ url, spots: [], services, ...options });
  await advanceTime(100);
  return view;
}

test('opens the own spot within 200 m, on that day and sport', async () => {
  await openLink(LINK, { spots: [buildSpotAt(0.0017)] });
  expect(await screen.findByText('Go 14:00–17:00')).toBeOnTheScreen();
  expect(screen).toHavePathname('/forecast');
});

test('beyond 200 m, fills a form that saves only on request', async () => {
  await openLink(LINK, { spots: [buildSpotAt(0.0019)] });
  expect(spotCollection.getValue()).toHaveLength(1);

  await pressButton('Save spot');
  expect(spotCollection.getValue().find(({ name }) => name === 'Kerhillio')).toMatchObject({
    lat: SESSION.lat,
    lon: SESSION.lon,
    activityIds: ['wingfoil'],
    orientationDeg: null,
  });
});

test('waits for the first-run disclaimer', async () => {
  await openLink(LINK, { settings: { tutorialDone: false, disclaimerAccepted: false } });
  expect(screen.queryByDisplayValue('Kerhillio')).toBeNull();

  await pressButton('Skip');
  fireEvent.press(await screen.findByRole('checkbox'));
  await pressButton('Get started');
  expect(await screen.findByDisplayValue('Kerhillio')).toBeOnTheScreen();
});

test('a second link opens its own form above an edited one', async () => {
  await openLink(LINK);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Edited');
  const secondLink = getShareLink({ ...SESSION, name: 'Gâvres' });
  act(() => router.navigate(`/${extractExpoPathFromURL([], secondLink)}`));
  await advanceTime(100);
  expect(screen.getByDisplayValue('Gâvres')).toBeOnTheScreen();

  await pressButton('Cancel');
  expect(screen.getByDisplayValue('Edited')).toBeOnTheScreen();
});

test('any name reaches the form unchanged', async () => {
  const tokens = [
    '%',
    '%25',
    '%41',
    '&lat=1',
    '#',
    '+',
    '-20',
    '"',
    "'",
    '🪁',
    '{{x}}',
    '<b>',
    '?',
  ];
  const token = fc.oneof(fc.constantFrom(...tokens), fc.string({ unit: 'grapheme', maxLength: 1 }));
  const names = fc
    .array(token, { minLength: 3, maxLength: 5 })
    .map((parts) => `a ${parts.join('')}z`);
  await fc.assert(
    fc.asyncProperty(names, async (name) => {
      const view = await openLink(getShareLink({ ...SESSION, name }));
      expect(screen.getByLabelText('Name').props.value).toBe(name);
      view.unmount();
    }),
    { seed: 13, numRuns: 15, examples: [[`%41&#+"'🪁{{x}}<b>-20 é`]] },
  );
});

test.each(['.', ').', '!»'])('ignores the trailing punctuation "%s"', async (suffix) => {
  await openLink(LINK + suffix);
  expect(screen.getByDisplayValue('Kerhillio')).toBeOnTheScreen();
});

test.each([
  ['It was cut short', LINK.slice(0, -1)],
  ['It was cut short', LINK.slice(0, 40)],
  ['position is not valid', LINK.replace('lat=47', 'lat=97')],
  ['position is not valid', LINK.replace('lon=-3.16930', 'lon=')],
  ['unreadable or too long', getShareLink({ ...SESSION, name: 'a'.repeat(41) })],
  ['unreadable or too long', LINK.replace('Kerhillio', '-c3')],
  ['know its sport', LINK.replace('wingfoil', 'golf')],
  ['date is not valid', LINK.replace('start=1', 'start=x')],
  ['date is not valid', getShareLink({ ...SESSION, end: SESSION.start })],
])('a damaged link says "%s"', async (text, link) => {
  await openLink(link);
  expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
});

test.each([
  ['This session is over', SESSION.end],
  ['Too far ahead', SESSION.start - 13 * DAY_MS],
])('says "%s", then opens the spot', async (title, now) => {
  await openLink(LINK, { now, spots: [buildSpotAt(0)] });
  expect(screen.getByText(title)).toBeOnTheScreen();
  await pressButton('See the forecast');
  expect(screen).toHavePathname('/forecast');
});

test('names the spot limit in place of the form', async () => {
  const spots = Array.from({ length: MAX_SPOT_COUNT }, (_, index) =>
    buildSpot({ id: `spot-${index}`, lat: 40 }),
  );
  await openLink(LINK, { spots });
  expect(screen.getAllByText(/100 spots/)[0]).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

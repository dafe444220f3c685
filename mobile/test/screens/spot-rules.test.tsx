import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import type { Spot } from '@/domain/spot';
import { spotCollection } from '@/stores/collections';

import { buildSpot } from '../helpers/builders';
import { enterText } from '../helpers/enter-text';
import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp } from '../helpers/render-app';
import { fillRequiredFields, saveSpot } from '../helpers/spot-form';

async function openRules(overrides: Partial<Spot> = {}): Promise<void> {
  await renderApp({ spots: [buildSpot(overrides)] });
  await act(async () => router.push('/spot/spot-1'));
  await pressControl('button', /^When it works here/);
  await advanceTime(100);
}

async function pressSector(roseLabel: string, direction: string): Promise<void> {
  fireEvent.press(within(screen.getByLabelText(roseLabel)).getByLabelText(`From the ${direction}`));
  await advanceTime(0);
}

test('stores the rules of a new spot with the rest of its form', async () => {
  await renderApp({ url: '/spot/new' });
  await fillRequiredFields();
  await pressControl('button', /^When it works here/);
  await pressControl('radio', 'High');
  await pressControl('switch', 'Offshore wind is safe here');
  await pressControl('switch', 'Pause this spot');
  await enterText('Note', ' Oyster beds ');
  await pressControl('button', 'Done');
  expect(await saveSpot()).toMatchObject({
    name: 'Conleau',
    tideRule: { stage: 'high' },
    isOffshoreSafe: true,
    isPaused: true,
    note: 'Oyster beds',
  });
});

test('one tap saves the rules of a stored spot and leaves the form', async () => {
  await openRules();
  await pressControl('radio', 'High');
  expect(await saveSpot()).toMatchObject({ tideRule: { stage: 'high' } });
  expect(screen).toHavePathname('/');
});

test('saving the rules shows an error of the first page', async () => {
  await renderApp({ url: '/spot/spot-1', spots: [buildSpot()] });
  await enterText('Name', '');
  await pressControl('button', /^When it works here/);
  await saveSpot();
  expect(await screen.findByText('Give this spot a name.')).toBeOnTheScreen();
});

test('sums up the rules in their row', async () => {
  const tideRule = { stage: 'high', minutesBefore: 120, minutesAfter: 60 } as const;
  await renderApp({
    url: '/spot/spot-1',
    spots: [buildSpot({ tideRule, windSectors: [180, 225] })],
  });
  expect(
    screen.getByText('2 h before to 1 h after high water · Wind from S, SW'),
  ).toBeOnTheScreen();
});

test('stores all eight wind sectors as null', async () => {
  await openRules({ windSectors: [45, 90, 135, 180, 225, 270, 315] });
  await pressSector('Wind', 'north');
  expect((await saveSpot())?.windSectors).toBeNull();
});

test('refuses to deselect the last sector', async () => {
  await openRules({ windSectors: [0] });
  await pressSector('Wind', 'north');
  expect(screen.getByText('Keep at least one direction.')).toBeOnTheScreen();
  expect((await saveSpot())?.windSectors).toEqual([0]);
});

test('leaves untouched swell sectors null', async () => {
  await openRules({ orientationDeg: 270 });
  expect((await saveSpot())?.swellSectors).toBeNull();
});

test('starts the swell sectors from those within 110° of the orientation', async () => {
  await openRules({ orientationDeg: 270 });
  await pressSector('Swell, for surf', 'north');
  expect((await saveSpot())?.swellSectors).toEqual([180, 225, 270, 315]);
});

test('stays open while the note is too long', async () => {
  await openRules();
  await enterText('Note', 'a'.repeat(301));
  await saveSpot();
  expect(screen.getByText('Shorten the note to 300 characters or fewer.')).toBeOnTheScreen();
});

test('Back keeps the edits unsaved, and leaving the form then asks', async () => {
  await openRules();
  await pressControl('switch', 'Pause this spot');
  await pressControl('button', 'Back');
  await pressControl('button', 'Cancel');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(spotCollection.getValue()).toMatchObject([{ isPaused: false }]);
});

test.each(['shore', 'activities', 'flatWater', 'tide', 'sectors', 'offshore', 'pause'])(
  'a link opens the section %s',
  async (section) => {
    await renderApp({ url: `/spot/spot-1?section=${section}`, spots: [buildSpot()] });
    await advanceTime(100);
    expect(screen.getByTestId(`highlight-${section}`)).toBeOnTheScreen();
  },
);

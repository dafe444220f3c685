import { screen } from 'expo-router/testing-library';

import { MAX_GEAR_COUNT } from '@/domain/gear';
import { gearCollection } from '@/stores/collections';

import { buildGearItem, buildSpot } from '../helpers/builders';
import { enterText } from '../helpers/enter-text';
import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp, type RenderAppOptions } from '../helpers/render-app';
import { buildSession } from '../helpers/session-builders';

const kite = buildGearItem();
const wing = buildGearItem({ id: 'wing', activityId: 'wingfoil', name: '5 m² wing' });

async function openGear(options: RenderAppOptions = {}): Promise<void> {
  await renderApp({ url: '/more/gear', gear: [kite, wing], ...options });
  await advanceTime(0);
}

describe('the list', () => {
  test('opens on the first activity that has gear', async () => {
    await openGear({ gear: [wing] });
    expect(screen.getByRole('radio', { name: 'Wingfoil' })).toBeChecked();
  });

  test("without gear, opens on an activity of the rider's spots", async () => {
    await openGear({ gear: [], spots: [buildSpot({ activityIds: ['sailing'] })] });
    expect(screen.getByRole('radio', { name: 'Sailing' })).toBeChecked();
  });

  test('counts the sessions that name an item', async () => {
    await openGear({ sessions: [buildSession({ gearNotes: '9 m² kite, boots' })] });
    expect(screen.getByText('1 session')).toBeOnTheScreen();
  });

  test('names the wind that no item covers', async () => {
    await openGear();
    expect(screen.getByText('You have nothing for 15–18 kt.')).toBeOnTheScreen();
  });

  test('links to the conditions of the activity', async () => {
    await openGear();
    await pressControl('button', 'Edit my conditions');
    expect(screen).toHavePathname('/activity/kitesurf');
  });
});

describe('the form', () => {
  test('adds an item to the selected activity, in the unit of the rider', async () => {
    await openGear({ gear: [wing], settings: { units: 'kmh' } });
    await pressControl('button', 'Add gear');
    await enterText('Name', ' 4 m² wing ');
    await enterText('Maximum wind', '50');
    await pressControl('button', 'Save gear');
    expect(gearCollection.getValue()[1]).toMatchObject({
      activityId: 'wingfoil',
      name: '4 m² wing',
      windMaxKt: expect.closeTo(27),
    });
  });

  test.each([
    ['Name', '9M² KITE', /already has an item with this name/],
    ['Name', ' ', /Give this item a name/],
    ['Minimum wind', '30', /cannot be above the maximum/],
    ['Maximum wind', '71', /from 0 to 70/],
    ['Maximum wind', '', /from 0 to 70/],
  ])('refuses %s "%s"', async (label, text, expectedMessage) => {
    await openGear({ url: '/gear/new?activityId=kitesurf' });
    await enterText('Name', 'New');
    await enterText(label, text);
    await pressControl('button', 'Save gear');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(gearCollection.getValue()).toEqual([kite, wing]);
  });

  test('saves an item under its own name', async () => {
    await openGear({ url: '/gear/gear-1' });
    await enterText('Minimum wind', '17');
    await pressControl('button', 'Save gear');
    expect(gearCollection.getValue()).toEqual([{ ...kite, windMinKt: 17 }, wing]);
  });

  test('deletes an item after a confirmation', async () => {
    await openGear({ url: '/gear/gear-1' });
    await pressControl('button', 'Delete item');
    await pressControl('button', 'Delete');
    expect(gearCollection.getValue()).toEqual([wing]);
  });

  test('is replaced by a message at the limit', async () => {
    const gear = Array.from({ length: MAX_GEAR_COUNT }, (_, id) => ({ ...kite, id: String(id) }));
    await openGear({ url: '/gear/new?activityId=kitesurf', gear });
    expect(screen.getByText('Your gear list is full')).toBeOnTheScreen();
  });
});

test('deleting an activity deletes its gear, as its confirmation says', async () => {
  await openGear({ url: '/activity/kitesurf' });
  await pressControl('button', 'Delete activity');
  expect(screen.getByText(/its gear will be deleted/)).toBeOnTheScreen();
  await pressControl('button', 'Delete');
  expect(gearCollection.getValue()).toEqual([wing]);
});

describe('the session form', () => {
  beforeEach(() => openGear({ url: '/session/new', spots: [buildSpot()] }));

  test('offers only the gear of its activity', () => {
    expect(screen.getAllByRole('checkbox', { name: /m²/ })).toHaveLength(1);
  });

  test('adds the name of a chip to the typed text', async () => {
    await enterText('Gear', 'boots');
    await pressControl('checkbox', kite.name);
    expect(screen.getByLabelText('Gear')).toHaveDisplayValue('boots, 9 m² kite');
  });
});

import { fireEvent, screen } from 'expo-router/testing-library';

import { createStartingActivity, type Activity } from '@/domain/activity';
import type { SpeedUnit } from '@/domain/units';

import { saveForm } from '../helpers/activity-form';
import { buildActivity } from '../helpers/builders';
import { enterText } from '../helpers/enter-text';
import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp } from '../helpers/render-app';

const RANGE_ERROR = 'The minimum cannot be above the maximum.';

async function openForm(units: SpeedUnit = 'kt', activity = buildActivity()): Promise<void> {
  await renderApp({ url: '/more/activities', settings: { units }, activities: [activity] });
  await pressControl('button', /^Kitesurf/);
}

test('the notice of a refused save disappears once the values are corrected', async () => {
  await openForm();
  await enterText('Minimum wind', '40');
  await saveForm();
  expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
  await enterText('Minimum wind', '15');
  expect(screen.queryByText(/^Not saved yet/)).toBeNull();
});

describe('units', () => {
  test.each(['kmh', 'ms'] as const)('saving unchanged in %s changes nothing', async (units) => {
    await openForm(units);
    expect(await saveForm()).toEqual(buildActivity());
    expect(screen).toHavePathname('/more/activities');
  });

  test('a speed typed in km/h is stored in knots', async () => {
    await openForm('kmh');
    await enterText('Minimum wind', '37');
    expect((await saveForm())?.windMinKt).toBeCloseTo(19.98);
  });

  test.each([
    ['kmh', '22'],
    ['ms', '6.2'],
  ] as const)('a maximum equal to the displayed minimum is accepted in %s', async (units, text) => {
    await openForm(units, buildActivity({ windMinKt: 12.1 }));
    await enterText('Maximum wind', text);
    const activity = await saveForm();
    expect(activity?.windMaxKt).toBeLessThan(12.1);
    expect(activity?.windMinKt).toBe(activity?.windMaxKt);
  });

  test('an increment and a decrement in km/h keep the stored knots', async () => {
    await openForm('kmh');
    await pressControl('button', 'Increase: Minimum wind');
    await pressControl('button', 'Decrease: Minimum wind');
    expect((await saveForm())?.windMinKt).toBe(15);
  });
});

describe('number fields', () => {
  test('accept a decimal comma', async () => {
    await openForm();
    await enterText('Maximum swell', '1,');
    expect(screen.getByLabelText('Maximum swell')).toHaveDisplayValue('1,');
    await enterText('Maximum swell', '1,4');
    expect((await saveForm())?.swellMaxM).toBe(1.4);
  });

  test('reject empty text instead of storing 0', async () => {
    await openForm();
    await enterText('Maximum rain', '');
    expect(await saveForm()).toEqual(buildActivity());
    expect(screen.getByText('Enter a number from 0 to 50 mm/h.')).toBeOnTheScreen();
  });

  test('do not step below 0', async () => {
    await openForm();
    await pressControl('button', 'Decrease: Minimum swell');
    expect(screen.getByLabelText('Minimum swell')).toHaveDisplayValue('0');
  });

  test('repeat a step while the button is held, until it is released', async () => {
    await openForm();
    const button = screen.getByRole('button', { name: 'Increase: Maximum wind' });
    fireEvent(button, 'longPress');
    await advanceTime(100);
    await advanceTime(100);
    fireEvent(button, 'pressOut');
    await advanceTime(1000);
    expect(screen.getByLabelText('Maximum wind')).toHaveDisplayValue('28');
  });

  test('reject a minimum above its maximum', async () => {
    await openForm();
    await enterText('Minimum wind', '30');
    expect(await saveForm()).toEqual(buildActivity());
    expect(screen.getByText(RANGE_ERROR)).toBeOnTheScreen();
  });

  test('clear the range error when the maximum is raised', async () => {
    await openForm();
    await enterText('Minimum wind', '30');
    await enterText('Maximum wind', '35');
    expect(screen.queryByText(RANGE_ERROR)).not.toBeOnTheScreen();
  });
});

test.each<[string, Partial<Activity>]>([
  ['Limit the swell', { swellMinM: null, swellMaxM: null }],
  ['Require a wave period', { swellPeriodMinS: 6 }],
  ['Limit the gusts', { gustMarginKt: null }],
  ['Avoid offshore wind', { avoidsOffshore: false }],
  ['Daylight only', { daylightOnly: false }],
])('the switch "%s" stores %j', async (name, expectedChanges) => {
  await openForm();
  await pressControl('switch', name);
  expect(await saveForm()).toEqual(buildActivity(expectedChanges));
});

describe('directions', () => {
  test('are stored clockwise from north', async () => {
    await openForm('kt', buildActivity({ dirsAllowed: [270] }));
    await pressControl('checkbox', 'From the north');
    expect((await saveForm())?.dirsAllowed).toEqual([0, 270]);
  });

  test('require at least one sector', async () => {
    await openForm('kt', buildActivity({ dirsAllowed: [270] }));
    await pressControl('checkbox', 'From the west');
    expect((await saveForm())?.dirsAllowed).toEqual([270]);
    expect(screen.getByText('Keep at least one direction.')).toBeOnTheScreen();
  });
});

describe('name', () => {
  test('is stored once it is changed', async () => {
    await openForm();
    await enterText('Name', 'Kite 9 m');
    expect((await saveForm())?.name).toBe('Kite 9 m');
  });

  test('does not change with the icon', async () => {
    await openForm();
    await pressControl('radio', 'Kayak');
    expect(await saveForm()).toMatchObject({ name: 'Kitesurf', sport: 'kayak' });
  });

  test('follows the language again when the icon is changed back', async () => {
    await openForm('kt', buildActivity({ name: 'Kitesurf', sport: 'kayak' }));
    await pressControl('radio', 'Kitesurf');
    expect(await saveForm()).toMatchObject({ name: null, sport: 'kitesurf' });
  });

  test.each(['wingfoil', ' Wing  foil', 'WÏNGFOIL'])('"%s" is a duplicate', async (name) => {
    await renderApp({ url: '/activity/kitesurf' });
    await enterText('Name', name);
    expect((await saveForm())?.name).toBeNull();
    expect(screen.getByText(/already have an activity called Wingfoil/)).toBeOnTheScreen();
  });

  test('that is already stored twice does not block other edits', async () => {
    const activities = [buildActivity(), buildActivity({ id: 'copy' })];
    await renderApp({ url: '/activity/kitesurf', activities });
    await enterText('Maximum wind', '22');
    expect((await saveForm())?.windMaxKt).toBe(22);
  });
});

describe('the onshore wind maximum', () => {
  const surfOptions = { url: '/activity/surf', activities: [createStartingActivity('surf')] };

  test('is edited for surf', async () => {
    await renderApp(surfOptions);
    await enterText('Maximum onshore wind', '11');
    expect((await saveForm())?.onshoreWindMaxKt).toBe(11);
  });

  test('is 8 kt when the sport becomes surf', async () => {
    await openForm();
    await pressControl('radio', 'Surf');
    expect((await saveForm())?.onshoreWindMaxKt).toBe(8);
  });

  test('is removed when the sport is no longer surf', async () => {
    await renderApp(surfOptions);
    await pressControl('radio', 'Kayak');
    expect((await saveForm())?.onshoreWindMaxKt).toBeNull();
  });
});

describe('the offshore stop', () => {
  test.each(['Hiking', 'Surf'])('is off when the sport becomes %s', async (sportName) => {
    await openForm();
    await pressControl('radio', sportName);
    expect((await saveForm())?.avoidsOffshore).toBe(false);
  });

  test.each(['hiking', 'surf'] as const)('is on when %s becomes kayak', async (sport) => {
    await renderApp({ url: `/activity/${sport}`, activities: [createStartingActivity(sport)] });
    await pressControl('radio', 'Kayak');
    expect((await saveForm())?.avoidsOffshore).toBe(true);
  });

  test('is on again after a change to hiking and back', async () => {
    await openForm();
    await pressControl('radio', 'Hiking');
    await pressControl('radio', 'Kitesurf');
    expect((await saveForm())?.avoidsOffshore).toBe(true);
  });
});

test.each([
  ['surf', /maximum applies to the total sea/],
  ['wingfoil', /at least twice the wind/],
])('%s has a help text that kayak lacks', async (sport, helpText) => {
  await renderApp({ url: `/activity/${sport}` });
  expect(screen.getByText(helpText)).toBeOnTheScreen();
  await pressControl('radio', 'Kayak');
  expect(screen.queryByText(helpText)).not.toBeOnTheScreen();
});

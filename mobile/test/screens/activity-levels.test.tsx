import { act, screen } from 'expo-router/testing-library';

import { createStartingActivity } from '@/domain/activity';
import { applyRiderLevel } from '@/stores/activities';
import { activityCollection } from '@/stores/collections';

import { buildActivity } from '../helpers/builders';
import { enterText } from '../helpers/enter-text';
import { pressControl } from '../helpers/press-control';
import { renderApp } from '../helpers/render-app';

describe('applyRiderLevel', () => {
  test('changes the limits that equal a preset, and no other field', async () => {
    const activity = buildActivity({ rainMaxMmH: 9 });
    await renderApp({ activities: [activity] });
    await act(async () => applyRiderLevel('beginner'));
    expect(activityCollection.getValue()).toEqual([
      { ...activity, windMinKt: 14, windMaxKt: 20, swellMaxM: 0.8, gustMarginKt: 6 },
    ]);
  });

  test("keeps hiking and the rider's own limits", async () => {
    const activities = [buildActivity({ windMaxKt: 24 }), createStartingActivity('hiking')];
    await renderApp({ activities });
    await act(async () => applyRiderLevel('beginner'));
    expect(activityCollection.getValue()).toEqual(activities);
  });
});

describe('the editor', () => {
  beforeEach(() => renderApp({ url: '/activity/kitesurf', activities: [buildActivity()] }));

  test('selects the matching level', () => {
    expect(screen.getByRole('radio', { name: 'Intermediate' })).toBeChecked();
  });

  test('selects no level for edited limits', async () => {
    await enterText('Maximum wind', '24');
    expect(screen.getByRole('radio', { name: 'Intermediate' })).not.toBeChecked();
  });

  test('replaces typed text with the preset', async () => {
    await enterText('Maximum wind', '');
    await pressControl('radio', 'Advanced');
    expect(screen.getByLabelText('Maximum wind')).toHaveDisplayValue('32');
    expect(screen.queryByText(/^Enter a number/)).not.toBeOnTheScreen();
  });

  test('stores the preset, with its switches on', async () => {
    await pressControl('switch', 'Limit the gusts');
    await pressControl('radio', 'Beginner');
    await pressControl('button', 'Save conditions');
    expect(activityCollection.getValue()).toEqual([
      buildActivity({ windMinKt: 14, windMaxKt: 20, swellMaxM: 0.8, gustMarginKt: 6 }),
    ]);
  });

  test('offers no level for hiking', async () => {
    await pressControl('radio', 'Hiking');
    expect(screen.queryByRole('radio', { name: 'Beginner' })).not.toBeOnTheScreen();
  });
});

import { screen } from 'expo-router/testing-library';

import { buildFeedSource, buildGearItem, buildSpot } from '../helpers/builders';
import { enterText } from '../helpers/enter-text';
import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp } from '../helpers/render-app';

const source = buildFeedSource();
const gearItem = buildGearItem();

describe.each([
  ['/activity/kitesurf', 'Minimum wind'],
  ['/assistant/key', 'Model'],
  ['/business/new', 'Name'],
  ['/checklist/new', 'Item 1'],
  ['/feed-source/new', 'Website or feed address'],
  [`/feed-source/${source.id}`, 'Name'],
  [`/gear/${gearItem.id}`, 'Name'],
  ['/report', 'Wind'],
  ['/session/new', 'Notes'],
  ['/spot/new', 'Latitude'],
])('Cancel in %s', (url, fieldLabel) => {
  beforeEach(async () => {
    await renderApp({ url, spots: [buildSpot()], feedSources: [source], gear: [gearItem] });
    await advanceTime(100);
  });

  test('closes the unedited form', async () => {
    await pressControl('button', 'Cancel');
    expect(screen).toHavePathname('/');
  });

  test('asks before discarding an edit', async () => {
    await enterText(fieldLabel, '12');
    await pressControl('button', 'Cancel');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

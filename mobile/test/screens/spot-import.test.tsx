import { fireEvent, screen } from 'expo-router/testing-library';

import { getLevelLimits } from '@/domain/levels';
import { MAX_SPOT_COUNT, type Spot } from '@/domain/spot';
import type { Services } from '@/services/services';
import { activityCollection, spotCollection } from '@/stores/collections';
import { encodeExportFile } from '@/stores/export-file';

import { createFileBundledData } from '../fakes/file-bundled-data';
import { createFixedLocationProvider } from '../fakes/fixed-location-provider';
import { createMemoryFileExchange } from '../fakes/memory-file-exchange';
import { buildSpot } from '../helpers/builders';
import { enterText } from '../helpers/enter-text';
import { buildPersonalData } from '../helpers/personal-data-builders';
import { buildPlaces } from '../helpers/place-builders';
import { buildGpxPlaces } from '../helpers/place-file-builders';
import { pressButton, pressControl } from '../helpers/press-control';
import { advanceTime, renderApp } from '../helpers/render-app';
import { fillRequiredFields, saveSpot } from '../helpers/spot-form';

const url = '/spot/import';
const KERHILLIO = buildSpot({ name: 'Kerhillio', lat: 47.609, lon: -3.166 });
const CONLEAU = { name: 'Conleau', lat: 47.65, lon: -2.76 };
const LA_TORCHE = { name: 'La Torche', lat: 47.8405, lon: -4.349 };
const GPX = buildGpxPlaces(
  [LA_TORCHE, CONLEAU, { name: 'Erdeven', lat: 47.6095, lon: -3.1665 }],
  1,
);

const buildSpots = (spotCount: number) =>
  Array.from({ length: spotCount }, (_, order) => buildSpot({ id: `spot-${order}`, order }));
const listSpotNames = () => spotCollection.getValue().map(({ name }) => name);
const getCheckbox = (name: RegExp) => screen.getByRole('checkbox', { name });

async function pickFile(text: string, spots: Spot[] = [KERHILLIO], services?: Partial<Services>) {
  const files = createMemoryFileExchange(text, 'Brittany.gpx');
  const app = await renderApp({ url, spots, services: { files, ...services } });
  await advanceTime(10);
  return app;
}

test('counts the places and what is left out', async () => {
  await pickFile(GPX);
  expect(
    screen.getByText('3 places in “Brittany.gpx”. 1 route or area was left out.'),
  ).toBeOnTheScreen();
});

test('a place beside a spot starts unticked and says why', async () => {
  await pickFile(GPX);
  expect(getCheckbox(/^Erdeven, \d+\sm from your spot Kerhillio$/)).not.toBeChecked();
});

test('adds the ticked places in one update, and returns to Spots', async () => {
  const app = await pickFile(GPX);
  await pressControl('checkbox', /^Conleau/);
  await pressControl('checkbox', /^Erdeven/);
  const onUpdate = jest.fn();
  const unsubscribe = spotCollection.store.subscribe(onUpdate);
  await pressButton('Add 2 spots');
  unsubscribe();

  expect(listSpotNames()).toEqual(['Kerhillio', 'La Torche', 'Erdeven']);
  expect(onUpdate).toHaveBeenCalledTimes(1);
  expect(app.getPathname()).toBe('/');
});

test('a double tap adds each place once', async () => {
  await pickFile(GPX);
  const button = screen.getByRole('button', { name: 'Add 2 spots' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(10);
  expect(listSpotNames()).toHaveLength(3);
});

test('an imported spot equals one from the spot form', async () => {
  const app = await renderApp({ url: '/spot/new' });
  await fillRequiredFields();
  const formSpot = await saveSpot();
  app.unmount();

  await pickFile(buildGpxPlaces([CONLEAU]), []);
  await pressButton('Add 1 spot');
  expect(spotCollection.getValue()).toEqual([
    { ...formSpot, id: expect.any(String), createdAt: expect.any(String) },
  ]);
});

test('reads the shore of a row only once it is in view', async () => {
  const bundledData = createFileBundledData();
  const readBytes = jest.spyOn(bundledData, 'readBytes');
  await pickFile(GPX, [], { bundledData });
  expect(readBytes).not.toHaveBeenCalled();

  const list = screen.getByTestId('spot-candidates');
  fireEvent(list, 'viewableItemsChanged', { viewableItems: [{ item: list.props.data[0] }] });
  expect(await screen.findByText(/^Open sea to the /)).toBeOnTheScreen();
  expect(getCheckbox(/^Conleau, Reading the shore$/)).toBeOnTheScreen();
});

test('None unticks every place', async () => {
  await pickFile(GPX);
  await pressButton('None');
  expect(screen.getByRole('button', { name: 'Tick the spots to add' })).toBeDisabled();
});

test('All ticks every place', async () => {
  await pickFile(GPX);
  await pressButton('None');

  await pressButton('All');

  expect(screen.getByRole('button', { name: 'Add 3 spots' })).toBeEnabled();
});

test('needs an activity', async () => {
  await pickFile(GPX);
  await pressControl('checkbox', 'Kitesurf');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one activity.');
  expect(screen.getByRole('button', { name: 'Add 2 spots' })).toBeDisabled();
});

test('the first spots set the level', async () => {
  await pickFile(GPX, []);
  await pressControl('radio', 'Beginner');
  await pressButton('Add 3 spots');
  expect(activityCollection.getValue()[0]).toMatchObject(getLevelLimits('kitesurf', 'beginner')!);
});

test('later spots do not ask the level', async () => {
  await pickFile(GPX);
  expect(screen.queryByRole('radio', { name: 'Beginner' })).toBeNull();
});

test('cannot tick past the limit', async () => {
  await pickFile(buildGpxPlaces([LA_TORCHE, CONLEAU]), buildSpots(MAX_SPOT_COUNT - 1));
  await pressControl('checkbox', /^Conleau/);
  expect(getCheckbox(/^La Torche/)).toBeDisabled();
  expect(screen.getByText('That fills your list of 100 spots.')).toBeOnTheScreen();
});

test('says the order when location is not granted', async () => {
  const location = createFixedLocationProvider({ status: 'denied' });
  await pickFile(buildGpxPlaces(buildPlaces(150)), [], { location });
  expect(
    screen.getByText('You have room for 100 more spots. Places are in the file’s order.'),
  ).toBeOnTheScreen();
});

test('a tick stays while the filter hides its place', async () => {
  await pickFile(buildGpxPlaces([...buildPlaces(150), LA_TORCHE, CONLEAU]), []);
  await enterText('Filter by name', 'TORCHE');
  await pressButton('All');
  await enterText('Filter by name', 'conleau');
  await pressControl('checkbox', /^Conleau/);
  await pressButton('Add 2 spots');
  expect(listSpotNames().sort()).toEqual(['Conleau', 'La Torche']);
});

test('a full list says so before a file is picked', async () => {
  await renderApp({ url, spots: buildSpots(MAX_SPOT_COUNT) });
  expect(screen.getByText('Your list is full')).toBeOnTheScreen();
});

test.each([
  ['This file is empty', ''],
  ['Not the right kind of file', 'Buy wax'],
  ['This file is damaged', GPX.slice(0, 90)],
  ['No places in this file', buildGpxPlaces([], 1)],
])('"%s" changes nothing and offers another file', async (title, text) => {
  await pickFile(text);
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
  expect(spotCollection.getValue()).toEqual([KERHILLIO]);
});

test.each(['/', '/more'])('opens from %s', async (startUrl) => {
  const app = await renderApp({ url: startUrl });
  await pressButton('Import spots');
  expect(app.getPathname()).toBe(url);
});

test('the empty Spots screen restores a backup in two taps', async () => {
  const data = buildPersonalData({ spots: [KERHILLIO], sessions: [] });
  const json = encodeExportFile({ exportedAt: '2026-06-01T10:00:00.000Z', data });
  const app = await renderApp({ services: { files: createMemoryFileExchange(json) } });
  await pressButton('Restore a backup');
  await pressButton('Add to my data');

  expect(listSpotNames()).toEqual(['Kerhillio']);
  expect(app.getPathname()).toBe('/');
});

test('a double tap on "Restore a backup" opens one picker', async () => {
  const files = createMemoryFileExchange();
  const pickFileSpy = jest.spyOn(files, 'pickFile');
  await renderApp({ services: { files } });
  const button = screen.getByRole('button', { name: 'Restore a backup' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(1000);
  expect(pickFileSpy).toHaveBeenCalledTimes(1);
});

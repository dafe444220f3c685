import { fireEvent, screen } from 'expo-router/testing-library';

import { businessCollection, spotCollection } from '@/stores/collections';

import { createFixedLocationProvider } from '../fakes/fixed-location-provider';
import { buildSpot } from '../helpers/builders';
import { enterText, typeText } from '../helpers/enter-text';
import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp } from '../helpers/render-app';

const url = '/spot/new';
const DEVICE_POSITION = { lat: 43.1234567, lon: 6.1 };

function getFieldTexts(): string[] {
  return ['Latitude', 'Longitude'].map((label) => screen.getByLabelText(label).props.value);
}

function getMapCenter() {
  return screen.getByTestId('map').props.center;
}

async function blurField(label: string): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime(0);
}

test.each(['Latitude', 'Longitude'])(
  'fills both fields from a pair pasted in %s',
  async (label) => {
    await renderApp({ url });
    await enterText(label, '47,65; -2,76');
    expect(getFieldTexts()).toEqual(['47,65', '-2,76']);
  },
);

test('fills both fields from a pasted map link', async () => {
  await renderApp({ url });
  await enterText('Latitude', 'https://www.google.com/maps/@47.65,-2.76,15z');
  expect(getFieldTexts()).toEqual(['47.65', '-2.76']);
});

test('says at once how to copy a position when a link has none', async () => {
  await renderApp({ url });
  await enterText('Latitude', 'https://maps.app.goo.gl/AbC123');
  expect(await screen.findByText(/This link holds no position/)).toBeOnTheScreen();
});

test('splits a typed pair only on blur', async () => {
  await renderApp({ url });
  await typeText('Latitude', '47.65, -2.76');
  expect(getFieldTexts()).toEqual(['47.65, -2.76', '']);

  await blurField('Latitude');
  expect(getFieldTexts()).toEqual(['47.65', '-2.76']);
});

test('makes a coordinate negative without a minus key', async () => {
  await renderApp({ url });
  await enterText('Longitude', '2.76');
  await pressControl('button', 'Switch between east and west');
  expect(getFieldTexts()).toEqual(['', '−2.76']);
});

test('names the cause of an invalid coordinate on blur', async () => {
  await renderApp({ url });
  await enterText('Latitude', '95');
  await blurField('Latitude');
  expect(screen.getByText('Latitude runs from −90 to 90.')).toBeOnTheScreen();
});

test('moves the pin and the map to typed coordinates', async () => {
  await renderApp({ url });
  await enterText('Latitude', '47.65, -2.76');
  const position = { lat: 47.65, lon: -2.76 };
  expect(screen.getByTestId('map').props).toMatchObject({ center: position, pin: position });
});

test('fills the fields from a tap on the map', async () => {
  await renderApp({ url });
  fireEvent(screen.getByTestId('map'), 'pickPosition', { lat: 47.123456789, lon: -2.5 });
  await advanceTime(0);
  expect(getFieldTexts()).toEqual(['47.12346', '−2.5']);
});

test('fills the fields from My location', async () => {
  const location = createFixedLocationProvider({ status: 'found', position: DEVICE_POSITION });
  await renderApp({ url, services: { location } });
  await pressControl('button', 'My location');
  expect(getFieldTexts()).toEqual(['43.12346', '6.1']);
});

test.each([
  ['denied', /not allowed to use your location/],
  ['unavailable', /could not be found/],
] as const)('explains a location that is %s and keeps the fields', async (status, message) => {
  await renderApp({ url, services: { location: createFixedLocationProvider({ status }) } });
  await enterText('Latitude', '47.65');
  await pressControl('button', 'My location');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getFieldTexts()).toEqual(['47.65', '']);
});

describe('with an approximate location', () => {
  beforeEach(async () => {
    const location = createFixedLocationProvider({
      status: 'approximate',
      position: DEVICE_POSITION,
    });
    await renderApp({ url, services: { location } });
    await pressControl('button', 'My location');
  });

  test('asks for a precise one', () => {
    expect(screen.getByText(/Allow precise location/)).toBeOnTheScreen();
  });

  test('leaves the fields empty', () => {
    expect(getFieldTexts()).toEqual(['', '']);
  });

  test('centres the map on it', () => {
    expect(getMapCenter()).toEqual(DEVICE_POSITION);
  });
});

test('centres the map on the known device position', async () => {
  const location = createFixedLocationProvider({ status: 'found', position: DEVICE_POSITION });
  await renderApp({ url, spots: [buildSpot()], services: { location } });
  await advanceTime(0);
  expect(getMapCenter()).toEqual(DEVICE_POSITION);
});

test('centres the map on the first spot without location', async () => {
  const spots = [buildSpot(), buildSpot({ id: 'favourite', favourite: true, lat: 36, lon: -5.6 })];
  await renderApp({
    url,
    spots,
    services: { location: createFixedLocationProvider({ status: 'denied' }) },
  });
  expect(getMapCenter()).toMatchObject({ lat: 36, lon: -5.6 });
});

describe('a typed pair whose field still has the focus', () => {
  const position = { lat: 47.65, lon: -2.76 };

  test.each([
    ['/spot/new', 'Latitude', spotCollection],
    ['/spot/new', 'Longitude', spotCollection],
    ['/business/new', 'Latitude', businessCollection],
  ])('is saved by %s from %s', async (formUrl, label, collection) => {
    await renderApp({ url: formUrl });
    await enterText('Name', 'Conleau');
    await typeText(label, '47.65, -2.76');
    await pressControl('button', /^Save/);
    expect(collection.getValue()).toMatchObject([position]);
  });

  test('replaces both coordinates of a stored spot', async () => {
    await renderApp({ url: '/spot/spot-1', spots: [buildSpot()] });
    await typeText('Latitude', '47.65, -2.76');
    await pressControl('button', 'Save spot');
    expect(spotCollection.getValue()).toMatchObject([position]);
  });
});

test('switches the map to the satellite layer', async () => {
  await renderApp({ url });
  await pressControl('switch', 'Satellite view');
  expect(screen.getByTestId('map')).toHaveProp('mapType', 'satellite');
});

test('returns from the full-screen map centred on the pin placed there', async () => {
  await renderApp({ url });
  await pressControl('button', 'Full-screen map');
  fireEvent(screen.getAllByTestId('map').at(-1)!, 'pickPosition', { lat: 47.65, lon: -2.76 });
  await pressControl('button', 'Done');
  expect(getMapCenter()).toEqual({ lat: 47.65, lon: -2.76 });
});

import { fireEvent, screen } from 'expo-router/testing-library';
import { FlatList } from 'react-native';

import { MAX_BUSINESS_COUNT } from '@/domain/business';
import type { MapViewProps } from '@/services/map-view';
import { businessCollection } from '@/stores/collections';

import { createFixedLocationProvider } from '../fakes/fixed-location-provider';
import { createManualNetworkMonitor } from '../fakes/manual-network-monitor';
import { buildBusiness, buildSpot } from '../helpers/builders';
import { enterText } from '../helpers/enter-text';
import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp, type RenderAppOptions } from '../helpers/render-app';

const school = buildBusiness({ lat: 47.55881234 });
const cafe = buildBusiness({
  id: 'cafe',
  name: 'Sample Cafe',
  category: 'food',
  note: 'Opens at 8',
});
const maxBusinesses = Array.from({ length: MAX_BUSINESS_COUNT }, (_, index) =>
  buildBusiness({ id: String(index) }),
);

async function openBusinesses(options: RenderAppOptions = {}): Promise<void> {
  await renderApp({ url: '/more/businesses', businesses: [cafe, school], ...options });
  await advanceTime(0);
}

function getMapProps(): MapViewProps {
  return screen.getByTestId('map').props as MapViewProps;
}

describe('the list', () => {
  test('shows the empty state without businesses', async () => {
    await openBusinesses({ businesses: [] });
    expect(screen.getByText('Keep your local places')).toBeOnTheScreen();
  });

  test('says that a distance is from the rider', async () => {
    await openBusinesses({ businesses: [school] });
    expect(screen.getByText('300 m from you')).toBeOnTheScreen();
  });

  test('names the nearest spot without location permission', async () => {
    const location = createFixedLocationProvider({ status: 'denied' });
    await openBusinesses({ businesses: [school], spots: [buildSpot()], services: { location } });
    expect(screen.getByText('300 m from Penthièvre')).toBeOnTheScreen();
  });

  test('filters the rows and the pins by category', async () => {
    await openBusinesses();
    await pressControl('radio', 'Food');
    expect(screen.queryByText(school.name)).toBeNull();
    expect(getMapProps().markers).toMatchObject([{ id: cafe.id }]);
  });

  test('says when a category is empty', async () => {
    await openBusinesses();
    await pressControl('radio', 'Repairs');
    expect(screen.getByText('Nothing in Repairs yet')).toBeOnTheScreen();
  });

  test('selects and centres the pin of a pressed row', async () => {
    await openBusinesses();
    await pressControl('button', /^Sample Cafe/);
    expect(getMapProps()).toMatchObject({
      center: cafe,
      markers: [{ isSelected: false }, { isSelected: true }],
    });
  });

  test('selects and scrolls to the row of a pressed pin', async () => {
    const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex').mockReturnValueOnce();
    await openBusinesses();
    fireEvent(screen.getByTestId('map'), 'selectMarker', cafe.id);
    expect(screen.getByRole('button', { name: /^Sample Cafe/ })).toBeSelected();
    expect(scrollToIndex).toHaveBeenCalledWith({ index: 1 });
  });

  test('works offline with a map that draws nothing', async () => {
    const network = createManualNetworkMonitor({ isOnline: false });
    await openBusinesses({ services: { network, MapView: () => null } });
    await pressControl('button', /^Sample Cafe/);
    expect(screen.getByText(/the map may not load/)).toBeOnTheScreen();
    expect(screen.getByText(cafe.note)).toBeOnTheScreen();
  });

  test('renders only the first rows of a long list', async () => {
    await openBusinesses({ businesses: maxBusinesses });
    expect(screen.getAllByText(school.name).length).toBeLessThan(30);
  });
});

describe('the form', () => {
  test('adds a business in the filtered category, at the picked position', async () => {
    await openBusinesses();
    await pressControl('radio', 'Repairs');
    await pressControl('button', 'Add a business');
    fireEvent(screen.getByTestId('map'), 'pickPosition', { lat: 47.65, lon: -2.76 });
    await enterText('Name', 'Sample Loft');
    await pressControl('button', 'Save business');
    expect(businessCollection.getValue()[2]).toMatchObject({
      name: 'Sample Loft',
      category: 'repairs',
      lat: 47.65,
      lon: -2.76,
    });
  });

  test('shows a business that is added outside the filtered category', async () => {
    await openBusinesses();
    await pressControl('radio', 'Food');
    await pressControl('button', 'Add a business');
    fireEvent(screen.getByTestId('map'), 'pickPosition', { lat: 47.65, lon: -2.76 });
    await enterText('Name', 'Sample Loft');
    await pressControl('radio', 'Repairs');
    await pressControl('button', 'Save business');
    expect(screen.getByText('Sample Loft')).toBeOnTheScreen();
  });

  test('shows a business that is moved out of the filtered category', async () => {
    await openBusinesses();
    await pressControl('radio', 'Food');
    await pressControl('button', `Edit ${cafe.name}`);
    await pressControl('radio', 'Rental');
    await pressControl('button', 'Save business');
    expect(screen.getByText(cafe.name)).toBeOnTheScreen();
  });

  test('rejects a business without a name', async () => {
    await openBusinesses({ url: '/business/new' });
    fireEvent(screen.getByTestId('map'), 'pickPosition', { lat: 47.65, lon: -2.76 });
    await pressControl('button', 'Save business');
    expect(screen.getByText('Give this business a name.')).toBeOnTheScreen();
    expect(businessCollection.getValue()).toEqual([cafe, school]);
  });

  test('changes only the edited field', async () => {
    await openBusinesses();
    await pressControl('button', `Edit ${school.name}`);
    await pressControl('radio', 'Rental');
    await pressControl('button', 'Save business');
    expect(businessCollection.getValue()).toEqual([cafe, { ...school, category: 'rental' }]);
  });

  test('deletes a business after confirmation', async () => {
    await openBusinesses();
    await pressControl('button', `Edit ${school.name}`);
    await pressControl('button', 'Delete business');
    await pressControl('button', 'Delete');
    expect(businessCollection.getValue()).toEqual([cafe]);
  });

  test('states the limit once it is reached', async () => {
    await openBusinesses({ url: '/business/new', businesses: maxBusinesses });
    expect(screen.getByText(/You have 200 businesses/)).toBeOnTheScreen();
  });
});

import * as Location from 'expo-location';

import { locationProvider, POSITION_TIMEOUT_MS } from '@/device/location-provider';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const locationMock = jest.mocked(Location);
const LOCATION = { coords: { latitude: 47.65, longitude: 0 } } as Location.LocationObject;

const APPROXIMATE_PERMISSIONS = [
  { ios: { scope: 'whenInUse', accuracy: 'reduced' } },
  { android: { accuracy: 'coarse' } },
];

function setPermission(granted: boolean, details = {}): void {
  const response = { granted, ...details } as Location.LocationPermissionResponse;
  locationMock.getForegroundPermissionsAsync.mockResolvedValue(response);
  locationMock.requestForegroundPermissionsAsync.mockReset().mockResolvedValue(response);
}

beforeEach(() => {
  jest.useFakeTimers();
  setPermission(true);
  locationMock.getCurrentPositionAsync.mockResolvedValue(LOCATION);
  locationMock.getLastKnownPositionAsync.mockResolvedValue(LOCATION);
});

describe('requestPosition', () => {
  test('returns the current position', async () => {
    expect(await locationProvider.requestPosition()).toEqual({
      status: 'found',
      position: { lat: 47.65, lon: 0 },
    });
  });

  test.each(APPROXIMATE_PERMISSIONS)(
    'reports the permission %j as approximate',
    async (details) => {
      setPermission(true, details);
      expect(await locationProvider.requestPosition()).toEqual({
        status: 'approximate',
        position: { lat: 47.65, lon: 0 },
      });
    },
  );

  test.each([
    [500, 'found'],
    [501, 'approximate'],
  ])('reports an accuracy of %i m as %s', async (accuracy, status) => {
    const coords = { ...LOCATION.coords, accuracy };
    locationMock.getCurrentPositionAsync.mockResolvedValue({ ...LOCATION, coords });
    expect(await locationProvider.requestPosition()).toMatchObject({ status });
  });

  test('reports a denied permission', async () => {
    setPermission(false);
    expect(await locationProvider.requestPosition()).toEqual({ status: 'denied' });
  });

  test('reports disabled location services as unavailable', async () => {
    locationMock.getCurrentPositionAsync.mockRejectedValue(
      new Error('Location services are disabled'),
    );
    expect(await locationProvider.requestPosition()).toEqual({ status: 'unavailable' });
  });

  test('reports a timeout as unavailable', async () => {
    locationMock.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const result = locationProvider.requestPosition();
    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);
    expect(await result).toEqual({ status: 'unavailable' });
  });
});

describe('getKnownPosition', () => {
  test('returns the last known position', async () => {
    expect(await locationProvider.getKnownPosition()).toEqual({ lat: 47.65, lon: 0 });
  });

  test.each(APPROXIMATE_PERMISSIONS)('returns null with the permission %j', async (details) => {
    setPermission(true, details);
    expect(await locationProvider.getKnownPosition()).toBeNull();
  });

  test('returns null without prompting when permission is missing', async () => {
    setPermission(false);
    expect(await locationProvider.getKnownPosition()).toBeNull();
    expect(locationMock.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('returns null when the native call fails', async () => {
    locationMock.getLastKnownPositionAsync.mockRejectedValue(
      new Error('Location services are disabled'),
    );
    expect(await locationProvider.getKnownPosition()).toBeNull();
  });
});

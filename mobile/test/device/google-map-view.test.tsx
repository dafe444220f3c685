import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as ReactNative from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { GoogleMapView } from '@/device/google-map-view';
import { MARKER_TRACKING_DURATION_MS } from '@/device/google-marker';
import type { MapMarker, MapViewProps } from '@/services/map-view';

// The library's own components run. Only its native module is absent under Jest.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
// On iOS the library renders Google markers only if the SDK's view manager is registered.
jest.mock('react-native-maps', () => {
  const { UIManager } = jest.requireActual('react-native');
  UIManager.hasViewManagerConfig = (name: string) => name === 'AIRGoogleMap';
  return jest.requireActual('react-native-maps');
});

const BEACH = { lat: 47.65, lon: -2.76 };
const BEACH_COORDINATE = { latitude: 47.65, longitude: -2.76 };
const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion');

function createMap(props: Partial<MapViewProps> = {}) {
  return <GoogleMapView center={null} accessibilityLabel="Map" {...props} />;
}

function getMapProps() {
  return screen.UNSAFE_getByType(MapView).props;
}

function finishLoading(): void {
  act(() => screen.getByLabelText('Map').props.onMapReady({ nativeEvent: {} }));
}

beforeEach(() => {
  animateToRegion.mockReset().mockImplementation(() => {});
});

test('opens a Google map on the centre', () => {
  render(createMap({ center: BEACH }));
  expect(getMapProps()).toMatchObject({ provider: 'google', initialRegion: BEACH_COORDINATE });
});

test.each([
  [undefined, 'standard'],
  ['satellite', 'hybrid'],
] as const)('passes mapType %s to the native map as %s', (mapType, expectedType) => {
  render(createMap({ mapType }));
  expect(screen.getByLabelText('Map')).toHaveProp('mapType', expectedType);
});

test('uses the dark style in the dark scheme', () => {
  jest.spyOn(ReactNative, 'useColorScheme').mockReturnValueOnce('dark');
  render(createMap());
  expect(screen.getByLabelText('Map')).toHaveProp('userInterfaceStyle', 'dark');
});

test.each(['press', 'poiClick'])('picks the coordinate of a %s event', (eventName) => {
  const onPickPosition = jest.fn();
  render(createMap({ onPickPosition }));
  fireEvent(screen.getByLabelText('Map'), eventName, {
    nativeEvent: { coordinate: BEACH_COORDINATE },
  });
  expect(onPickPosition).toHaveBeenCalledWith(BEACH);
});

test('draws the pin as a marker', () => {
  render(createMap({ pin: BEACH }));
  finishLoading();
  expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual(BEACH_COORDINATE);
});

test('picks the position that the pin is dragged to', () => {
  const onPickPosition = jest.fn();
  render(createMap({ pin: { lat: 0, lon: 0 }, onPickPosition }));
  finishLoading();
  fireEvent(screen.UNSAFE_getByType(Marker), 'dragEnd', {
    nativeEvent: { coordinate: BEACH_COORDINATE },
  });
  expect(onPickPosition).toHaveBeenCalledWith(BEACH);
});

test('defers a move until the map is ready', () => {
  render(createMap());
  screen.rerender(createMap({ center: BEACH }));
  expect(animateToRegion).not.toHaveBeenCalled();
  finishLoading();
  expect(animateToRegion).toHaveBeenCalledWith(expect.objectContaining(BEACH_COORDINATE));
});

test('does not move the camera when only the pin changes', () => {
  render(createMap({ center: BEACH }));
  finishLoading();
  animateToRegion.mockClear();
  screen.rerender(createMap({ center: BEACH, pin: { lat: 47.66, lon: -2.77 } }));
  expect(animateToRegion).not.toHaveBeenCalled();
});

describe('markers', () => {
  function buildMarker(id: string, lat: number, isSelected = false): MapMarker {
    return { id, label: id, position: { lat, lon: 1 }, isSelected, content: <ReactNative.View /> };
  }

  function renderMarkers(props: Partial<MapViewProps> = {}): void {
    render(createMap({ markers: [buildMarker('south', 47), buildMarker('north', 48)], ...props }));
    finishLoading();
  }

  function selectSouthMarker(): void {
    screen.rerender(
      createMap({ markers: [buildMarker('south', 47, true), buildMarker('north', 48)] }),
    );
  }

  function getMarkerProps() {
    return screen.UNSAFE_getAllByType(Marker).map((marker) => marker.props);
  }

  beforeEach(() => jest.useFakeTimers());

  test('fits every marker in the view', () => {
    renderMarkers();
    expect(animateToRegion).toHaveBeenCalledWith(
      expect.objectContaining({ latitude: 47.7, longitude: 1, latitudeDelta: 1.9 }),
    );
  });

  test('fits again when the markers change', () => {
    renderMarkers();
    screen.rerender(createMap({ markers: [buildMarker('north', 48)] }));
    expect(animateToRegion).toHaveBeenLastCalledWith(expect.objectContaining({ latitude: 48 }));
  });

  test('prefers the centre to the fitted area', () => {
    renderMarkers({ center: BEACH });
    expect(animateToRegion.mock.calls).toEqual([[expect.objectContaining(BEACH_COORDINATE)]]);
  });

  test('gives the selected marker the highest zIndex', () => {
    renderMarkers();
    selectSouthMarker();
    expect(getMarkerProps().map(({ zIndex }) => zIndex)).toEqual([1, 0]);
  });

  test('does not move the camera when a marker is selected', () => {
    renderMarkers();
    selectSouthMarker();
    expect(animateToRegion).toHaveBeenCalledTimes(1);
  });

  test('reports the id of a pressed marker', () => {
    const onSelectMarker = jest.fn();
    renderMarkers({ onSelectMarker });
    fireEvent(screen.UNSAFE_getAllByType(Marker)[1]!, 'press');
    expect(onSelectMarker).toHaveBeenCalledWith('north');
  });

  test('stops tracking view changes once the content is drawn', () => {
    renderMarkers();
    expect(getMarkerProps()[0]).toMatchObject({ tracksViewChanges: true });
    act(() => jest.advanceTimersByTime(MARKER_TRACKING_DURATION_MS));
    expect(getMarkerProps()[0]).toMatchObject({ tracksViewChanges: false });
  });
});

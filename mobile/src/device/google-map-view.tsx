import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';

import { COLOR_SCHEMES } from '@/constants/theme';
import { BEACH_SPAN_DEG, fitMapArea, getTimeZoneArea, type MapArea } from '@/domain/map-area';
import type { Position } from '@/domain/spot';
import type { MapMarker, MapViewProps } from '@/services/map-view';

import { GoogleMarker } from './google-marker';

function toLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

function getRegion(center: Position): Region {
  return { ...toLatLng(center), latitudeDelta: BEACH_SPAN_DEG, longitudeDelta: BEACH_SPAN_DEG };
}

function toRegion(area: MapArea): Region {
  return { ...toLatLng(area), latitudeDelta: area.latSpanDeg, longitudeDelta: area.lonSpanDeg };
}

function getTimeZoneRegion(): Region {
  return toRegion(getTimeZoneArea(getCalendars()[0].timeZone, Date.now()));
}

/** fitToCoordinates has no minimum span, so it would show a single marker at maximum zoom. */
function fitRegion(markers: MapMarker[]): Region | null {
  const area = fitMapArea(markers.map(({ position }) => position));
  return area && toRegion(area);
}

export function GoogleMapView({
  center,
  pin,
  mapType,
  onPickPosition,
  markers = [],
  onSelectMarker,
  accessibilityLabel,
}: MapViewProps) {
  // setSystemAppearance makes this follow the app's appearance setting.
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [timeZoneRegion] = useState(getTimeZoneRegion);

  // The native map drops camera commands that arrive before onMapReady.
  useEffect(() => {
    if (isReady && center) mapRef.current?.animateToRegion(getRegion(center));
  }, [isReady, center]);

  // Compared by value, so that selecting a marker does not move the camera.
  const fittedRegion = center ? null : fitRegion(markers);
  const fittedRegionKey = JSON.stringify(fittedRegion);
  const showFittedRegion = useEffectEvent(() => {
    if (fittedRegion) mapRef.current?.animateToRegion(fittedRegion);
  });
  useEffect(() => {
    if (isReady) showFittedRegion();
  }, [isReady, fittedRegionKey]);

  function pickCoordinate({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    const { latitude, longitude } = nativeEvent.coordinate;
    onPickPosition?.({ lat: latitude, lon: longitude });
  }

  return (
    <MapView
      // Android reads userInterfaceStyle only when the map is created.
      key={scheme}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={accessibilityLabel}
      userInterfaceStyle={scheme}
      // 'hybrid' is the satellite layer with place names.
      mapType={mapType === 'satellite' ? 'hybrid' : 'standard'}
      initialRegion={center ? getRegion(center) : (fittedRegion ?? timeZoneRegion)}
      // North stays up, as on the shore dial.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={pickCoordinate}
      // A tap on a place label, such as a beach's name, fires this in place of onPress.
      onPoiClick={pickCoordinate}
      style={StyleSheet.absoluteFill}
    >
      {pin && (
        <Marker
          coordinate={toLatLng(pin)}
          pinColor={COLOR_SCHEMES[scheme].brand}
          draggable={onPickPosition !== undefined}
          onDragEnd={pickCoordinate}
        />
      )}
      {markers.map(({ id, ...markerProps }) => (
        <GoogleMarker key={id} onPress={() => onSelectMarker?.(id)} {...markerProps} />
      ))}
    </MapView>
  );
}

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { CoastDrawing, type CoastPalette } from '@/components/shore/coast-drawing';
import { Touchable } from '@/components/ui/touchable';
import { DEGREE_M, wrapLongitude } from '@/domain/geometry';
import { fitMapArea, type MapArea } from '@/domain/map-area';
import type { Position } from '@/domain/spot';
import { useColors } from '@/hooks/use-colors';
import type { MapViewProps } from '@/services/map-view';

const DEFAULT_CENTER: Position = { lat: 47.553, lon: -3.134 };
const LATITUDE_DEG_PER_POINT = 0.0001;
/** A wider view, which only scattered markers need, would decode too many tiles. */
const MIN_DRAWN_SCALE = 0.02;
const SATELLITE_PALETTE: CoastPalette = {
  sea: '#12384F',
  shallows: '#24697A',
  land: '#4C5B3A',
  shoreline: '#D9CBA0',
};
const PIN_PATH = 'M0 0C-6-8-15-16-15-26A15 15 0 1 1 15-26C15-16 6-8 0 0Z';

function getLongitudeDegPerPoint({ lat }: Position): number {
  return LATITUDE_DEG_PER_POINT / Math.max(0.05, Math.cos((lat * Math.PI) / 180));
}

/** `x` and `y` are points from the middle of the map. */
function getPositionAt(origin: Position, x: number, y: number): Position {
  return {
    lat: Math.max(-90, Math.min(90, origin.lat - y * LATITUDE_DEG_PER_POINT)),
    lon: wrapLongitude(origin.lon + x * getLongitudeDegPerPoint(origin)),
  };
}

/** Returns points from the middle of the map, at `scale` times the beach scale. */
function getOffset(origin: Position, { lat, lon }: Position, scale = 1): [number, number] {
  const x = wrapLongitude(lon - origin.lon) / getLongitudeDegPerPoint(origin);
  const y = (origin.lat - lat) / LATITUDE_DEG_PER_POINT;
  return [x * scale, y * scale];
}

function getFittingScale(area: MapArea, width: number, height: number): number {
  return Math.min(
    (width * getLongitudeDegPerPoint(area)) / area.lonSpanDeg,
    (height * LATITUDE_DEG_PER_POINT) / area.latSpanDeg,
  );
}

/** Replaces the Google map in a browser. It draws the bundled shoreline. */
export function CoastMapView({
  center,
  pin,
  mapType,
  onPickPosition,
  markers = [],
  onSelectMarker,
  accessibilityLabel,
}: MapViewProps) {
  const colors = useColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const area = center ? null : fitMapArea(markers.map(({ position }) => position));
  const origin = center ?? area ?? DEFAULT_CENTER;
  const scale = area ? getFittingScale(area, width, height) : 1;
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => onPickPosition?.(getPositionAt(origin, x - width / 2, y - height / 2)));

  return (
    <>
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View
          role="img"
          aria-label={accessibilityLabel}
          onLayout={(event) => setSize(event.nativeEvent.layout)}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.land }]}
        >
          {width > 0 && scale >= MIN_DRAWN_SCALE && (
            <CoastDrawing
              position={origin}
              width={width}
              height={height}
              metresPerPoint={(LATITUDE_DEG_PER_POINT * DEGREE_M) / scale}
              palette={mapType === 'satellite' ? SATELLITE_PALETTE : undefined}
            >
              <G transform={`translate(${width / 2} ${height / 2})`}>
                {pin && (
                  <G transform={`translate(${getOffset(origin, pin).join(' ')})`}>
                    <Ellipse rx={7} ry={2.5} fill={colors.backdrop} opacity={0.5} />
                    <Path d={PIN_PATH} fill={colors.brand} stroke={colors.card} strokeWidth={2} />
                    <Circle cy={-26} r={5.5} fill={colors.card} />
                  </G>
                )}
              </G>
            </CoastDrawing>
          )}
        </View>
      </GestureDetector>
      {markers.map(({ id, position, label, isSelected, content }) => {
        const [x, y] = getOffset(origin, position, scale);
        return (
          <Touchable
            key={id}
            label={label}
            aria-expanded={isSelected}
            onPress={() => onSelectMarker?.(id)}
            style={[
              styles.marker,
              { left: width / 2 + x, bottom: height / 2 - y, zIndex: isSelected ? 1 : 0 },
            ]}
          >
            {content}
          </Touchable>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }] },
});

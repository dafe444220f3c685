import { View } from 'react-native';

import type { MapViewProps } from '@/services/map-view';

/**
 * Exposes its props on the element: `fireEvent(map, 'pickPosition', position)` drops a pin, and
 * `fireEvent(map, 'selectMarker', id)` presses a marker.
 */
export function FakeMapView(props: MapViewProps) {
  return <View testID="map" {...props} />;
}

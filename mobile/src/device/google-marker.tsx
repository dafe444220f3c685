import { useEffect, useState, type ReactNode } from 'react';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '@/services/map-view';

/** Long enough for the content's layout and first draw. */
export const MARKER_TRACKING_DURATION_MS = 500;

interface GoogleMarkerProps extends Omit<MapMarker, 'id'> {
  onPress: () => void;
}

/** The map redraws a tracked marker continuously, so tracking stops once `content` is drawn. */
export function GoogleMarker({ position, label, isSelected, content, onPress }: GoogleMarkerProps) {
  const [drawnContent, setDrawnContent] = useState<ReactNode>(null);

  useEffect(() => {
    const timer = setTimeout(() => setDrawnContent(content), MARKER_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <Marker
      // Android reads zIndex only when the marker is created.
      key={String(isSelected)}
      coordinate={{ latitude: position.lat, longitude: position.lon }}
      accessibilityLabel={label}
      zIndex={isSelected ? 1 : 0}
      tracksViewChanges={content !== drawnContent}
      onPress={onPress}
    >
      {content}
    </Marker>
  );
}

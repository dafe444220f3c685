import type { ReactNode } from 'react';

import type { Position } from '@/domain/spot';

export interface MapMarker {
  id: string;
  position: Position;
  /** Read by screen readers. */
  label: string;
  /** A selected marker is drawn above the others. */
  isSelected: boolean;
  /** A view of fixed size. Its bottom centre is placed on `position`. */
  content: ReactNode;
}

export type MapType = 'standard' | 'satellite';

/** A map that fills its parent. */
export interface MapViewProps {
  /**
   * The point to show at beach scale. The map moves each time this is a new object, so callers
   * keep its identity stable. Null fits `markers` in the view, or shows a default area.
   */
  center: Position | null;
  /** The picked position, drawn as a pin. */
  pin?: Position | null;
  /** Defaults to 'standard'. */
  mapType?: MapType;
  onPickPosition?: (position: Position) => void;
  markers?: MapMarker[];
  onSelectMarker?: (markerId: string) => void;
  accessibilityLabel: string;
}

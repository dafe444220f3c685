import type { Position } from '@/domain/spot';

/** A map that fills its parent. */
export interface MapViewProps {
  /**
   * The point to show at beach scale. The map moves each time this is a new object, so callers
   * keep its identity stable. Null shows a default area.
   */
  center: Position | null;
  /** The picked position, drawn as a pin. */
  pin?: Position | null;
  onPickPosition?: (position: Position) => void;
  accessibilityLabel: string;
}

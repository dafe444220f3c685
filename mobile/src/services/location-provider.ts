import type { Position } from '@/domain/spot';

export type LocationResult =
  /** An approximate position can be kilometres from the device. */
  | { status: 'found' | 'approximate'; position: Position }
  | { status: 'denied' }
  /** Location services are off, or no position arrived before the timeout. */
  | { status: 'unavailable' };

export interface LocationProvider {
  /** Asks for permission if needed, then reads the position. Never rejects. */
  requestPosition(): Promise<LocationResult>;
  /** Returns a recent precise position if permission is already granted. Never prompts or rejects. */
  getKnownPosition(): Promise<Position | null>;
}

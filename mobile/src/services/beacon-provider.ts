import type { Beacon } from '@/domain/forecast/beacon';
import type { BeaconTile } from '@/domain/forecast/beacon-tile';

/** A source that is not configured has no function. Requests reject with a ServiceError. */
export interface BeaconProvider {
  /** Resolves to the latest reading of every station of the network. */
  fetchStations?: (signal?: AbortSignal) => Promise<Beacon[]>;
  /** Resolves to the latest reading of every airfield in range of any position in `tile`. */
  fetchAirfields?: (tile: BeaconTile, signal?: AbortSignal) => Promise<Beacon[]>;
}

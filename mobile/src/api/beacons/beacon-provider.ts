import type { Beacon } from '@/domain/forecast/beacon';
import { listTileBoxes, type BeaconTile, type BoundingBox } from '@/domain/forecast/beacon-tile';
import type { BeaconProvider } from '@/services/beacon-provider';

import { sendRequest } from '../http';
import { parseMetarResponse, parseStationResponse } from './beacon-responses';

const NO_CONTENT_STATUS = 204;

interface BeaconProviderOptions {
  /** The origin that serves /v1/live/all. */
  stationApiUrl?: string;
  /** The origin that serves /api/data/metar. */
  metarApiUrl?: string;
  /** The METAR service asks its clients to identify themselves. Browsers forbid this header. */
  userAgent?: string;
}

/** Creates the adapter for the OpenWindMap and METAR protocols, with the sources that have a URL. */
export function createBeaconProvider({
  stationApiUrl,
  metarApiUrl,
  userAgent,
}: BeaconProviderOptions): BeaconProvider {
  async function fetchStations(signal?: AbortSignal): Promise<Beacon[]> {
    const { data } = await sendRequest({ baseURL: stationApiUrl, url: '/v1/live/all', signal });
    return parseStationResponse(data);
  }

  async function fetchBox(box: BoundingBox, signal?: AbortSignal): Promise<Beacon[]> {
    const { status, data } = await sendRequest({
      baseURL: metarApiUrl,
      url: '/api/data/metar',
      params: { bbox: box.map((degrees) => degrees.toFixed(2)).join(','), format: 'json' },
      headers: { 'User-Agent': userAgent },
      signal,
    });
    return status === NO_CONTENT_STATUS ? [] : parseMetarResponse(data);
  }

  async function fetchAirfields(tile: BeaconTile, signal?: AbortSignal): Promise<Beacon[]> {
    return (await Promise.all(listTileBoxes(tile).map((box) => fetchBox(box, signal)))).flat();
  }

  return {
    fetchStations: stationApiUrl ? fetchStations : undefined,
    fetchAirfields: metarApiUrl ? fetchAirfields : undefined,
  };
}

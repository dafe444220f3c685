import type { Beacon, BeaconKind } from '@/domain/forecast/beacon';
import { MINUTE_MS } from '@/domain/time';
import type { BeaconProvider } from '@/services/beacon-provider';

import { getFakeWeather } from './fake-weather';

interface FakeSite {
  name: string;
  lat: number;
  lon: number;
  /** The measured wind as a fraction of the fake weather's. */
  windFactor: number;
  /** The least age of a reading. */
  delayMinutes: number;
}

const REPORT_INTERVAL_MS: Record<BeaconKind, number> = {
  station: 5 * MINUTE_MS,
  airfield: 30 * MINUTE_MS,
};
/** A METAR has a gust only when it exceeds the mean wind by this much. */
const MIN_METAR_GUST_SPREAD_KT = 10;
const MAX_VARIABLE_WIND_KT = 3;

const STATIONS: FakeSite[] = [
  { name: 'Isthme', lat: 47.549, lon: -3.134, windFactor: 1.1, delayMinutes: 1 },
  { name: 'Port Haliguen', lat: 47.488, lon: -3.1, windFactor: 0.9, delayMinutes: 4 },
  { name: 'Barre d’Étel', lat: 47.644, lon: -3.213, windFactor: 1, delayMinutes: 45 },
  { name: 'Pors Carn', lat: 47.826, lon: -4.356, windFactor: 1.05, delayMinutes: 2 },
  { name: 'Île de Sieck', lat: 48.706, lon: -4.075, windFactor: 1.1, delayMinutes: 3 },
  { name: 'Pointe de la Varde', lat: 48.682, lon: -1.988, windFactor: 1, delayMinutes: 2 },
];

const AIRFIELDS: FakeSite[] = [
  { name: 'Quimper (LFRQ)', lat: 47.975, lon: -4.168, windFactor: 0.7, delayMinutes: 5 },
  { name: 'Lorient (LFRH)', lat: 47.761, lon: -3.44, windFactor: 0.8, delayMinutes: 5 },
  { name: 'Vannes (LFRV)', lat: 47.722, lon: -2.727, windFactor: 0.7, delayMinutes: 5 },
  { name: 'Landivisiau (LFRJ)', lat: 48.53, lon: -4.152, windFactor: 0.7, delayMinutes: 5 },
  { name: 'Dinard (LFRD)', lat: 48.588, lon: -2.08, windFactor: 0.8, delayMinutes: 5 },
];

function buildReading(kind: BeaconKind, { windFactor, delayMinutes, ...site }: FakeSite): Beacon {
  const time = Date.now() - (Date.now() % REPORT_INTERVAL_MS[kind]) - delayMinutes * MINUTE_MS;
  const weather = getFakeWeather(site, 'mixed', time);
  const windKt = Math.round(Number(weather.windKt) * windFactor);
  const gustKt = Math.round(Number(weather.gustKt) * windFactor);
  const isVariable = kind === 'airfield' && windKt <= MAX_VARIABLE_WIND_KT;
  return {
    ...site,
    id: `${kind}:${site.name}`,
    kind,
    windKt,
    gustKt: kind === 'station' || gustKt - windKt >= MIN_METAR_GUST_SPREAD_KT ? gustKt : null,
    dirDeg: isVariable ? null : weather.dirDeg,
    isVariable,
    observedAt: new Date(time).toISOString(),
  };
}

/** Beacons on the Breton coast, whose readings are close to the fake weather. */
export function createFakeBeaconProvider(): Required<BeaconProvider> {
  return {
    fetchStations: async () => STATIONS.map((site) => buildReading('station', site)),
    fetchAirfields: async () => AIRFIELDS.map((site) => buildReading('airfield', site)),
  };
}

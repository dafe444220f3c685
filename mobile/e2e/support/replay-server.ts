/** Reads the replay server without the app's adapter, to supply the tests' expected values. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ForecastHour } from '@/domain/forecast/forecast';
import type { Position } from '@/domain/spot';

import { buildHour } from '../../test/helpers/builders';

type Columns = Record<string, (number | null)[]>;

const WEATHER_VARIABLES =
  'wind_speed_10m,wind_gusts_10m,wind_direction_10m,temperature_2m,cloud_cover,precipitation,is_day,weather_code';
const MIN_THUNDER_CODE = 95;
const FOG_CODES = [45, 48];

export function getRequiredSetting(name: string, environment = process.env): string {
  const value = environment[name];
  if (!value) throw new Error(`${name} is required by the captures suite. See docs/testing.md.`);
  return value;
}

export function getReplayServerUrl(): string {
  return getRequiredSetting('REPLAY_SERVER_URL');
}

export function readCapturedColumns(captureName: string): Columns {
  const directory = getRequiredSetting('CAPTURES_DIRECTORY');
  const text = readFileSync(path.join(directory, 'weather', `${captureName}.json`), 'utf8');
  return (JSON.parse(text) as { hourly: Columns }).hourly;
}

async function fetchColumns(endpoint: string, position: Position, models: string, hourly: string) {
  const query = new URLSearchParams({
    latitude: String(position.lat),
    longitude: String(position.lon),
    models,
    hourly,
    timeformat: 'unixtime',
    timezone: 'auto',
    wind_speed_unit: 'kn',
    past_days: '1',
    forecast_days: '13',
  });
  const response = await fetch(`${getReplayServerUrl()}/v1/${endpoint}?${query}`);
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  return ((await response.json()) as { hourly: Columns }).hourly;
}

/** Returns the served hours from today's local midnight on. Model ids are the protocol's. */
export async function fetchServedHours(
  position: Position,
  { weatherModelId = 'best_match', waveModelId = 'ncep_gfswave025' } = {},
): Promise<ForecastHour[]> {
  const columns = {
    ...(await fetchColumns('forecast', position, weatherModelId, WEATHER_VARIABLES)),
    ...(await fetchColumns('marine', position, waveModelId, 'wave_height,wave_period')),
  };
  const hours = columns.time!.map((seconds, index) => {
    const readValue = (name: string, offset = 0) => columns[name]![index + offset] ?? null;
    const windKt = readValue('wind_speed_10m');
    // The protocol's gust and rain describe the preceding hour.
    const gustKt = readValue('wind_gusts_10m', 1);
    const code = readValue('weather_code');
    const weatherCodes = [-1, 0, 1].map((offset) => readValue('weather_code', offset) ?? 0);
    return buildHour({
      time: seconds! * 1000,
      windKt,
      gustKt: gustKt === null ? null : Math.max(gustKt, windKt ?? 0),
      dirDeg: readValue('wind_direction_10m'),
      swellM: readValue('wave_height'),
      swellPeriodS: readValue('wave_period'),
      tempC: readValue('temperature_2m'),
      cloudPct: readValue('cloud_cover'),
      rainMmH: readValue('precipitation', 1),
      // The server's sunset is at the end of its last daylight hour.
      isDay: readValue('is_day') === 1,
      isThunderNear: Math.max(...weatherCodes) >= MIN_THUNDER_CODE,
      hasFog: code === null ? null : FOG_CODES.includes(code),
    });
  });
  return hours.slice(24);
}

import type { Column } from '@/domain/forecast/forecast-series';

export const START_SECONDS = Date.parse('2027-03-26T00:00:00+01:00') / 1000;

function createEnvelope(columns: Record<string, Column>) {
  const length = Math.max(...Object.values(columns).map((column) => column.length));
  const time = Array.from({ length }, (_, index) => START_SECONDS + index * 3600);
  return {
    latitude: 47.65,
    longitude: -2.75,
    timezone: 'Europe/Paris',
    utc_offset_seconds: 7200,
    hourly: { time, ...columns },
  };
}

/** Returns a /v1/forecast body with these hourly `columns` and top-level `overrides`. */
export function createWeatherBody(
  columns: Record<string, Column> = {},
  overrides: object = {},
): string {
  return JSON.stringify({
    ...createEnvelope({ wind_speed_10m: [12, 14, 16], ...columns }),
    hourly_units: { wind_speed_10m: 'kn', wind_gusts_10m: 'kn' },
    daily: { sunrise: [], sunset: [] },
    ...overrides,
  });
}

/** Returns a /v1/marine body with these hourly `columns`. */
export function createMarineBody(columns: Record<string, Column> = {}): string {
  return JSON.stringify(createEnvelope({ wave_height: [1, 1, 1], ...columns }));
}

import { roundDecimal } from '@/domain/decimal';
import { FORECAST_MODELS, type ForecastModel } from '@/domain/forecast/forecast';
import type { Position } from '@/domain/spot';
import { HOUR_MS } from '@/domain/time';

import { getSeasonFactor, getSolarHour, isDaylight } from './fake-geography';
import { getFakeSeaLevelM } from './fake-tide';
import type { LandConditions, MarineConditions, WeatherConditions } from './series-builders';

/** Each quantity reads its own noise sequence. The models take the seeds from `model` up. */
const SEEDS = { wind: 1, front: 2, direction: 3, swell: 4, cloud: 5, gust: 6, model: 7 };

const DELAY_HOURS_PER_DEGREE = { east: 4, south: 6 };

/** Hashes two integers to a number from 0 to under 1. */
function hashToUnit(seed: number, index: number): number {
  let hash = Math.imul(seed, 0x9e3779b1) ^ Math.imul(index, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 16), 0x7feb352d);
  hash = Math.imul(hash ^ (hash >>> 15), 0x846ca68b);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/**
 * Smooth value noise from 0 to 1, with a new random level every `periodHours`. Every position reads
 * the same sequence with its own delay, so weather travels south-east and nearby positions agree.
 */
function sampleNoise({ lat, lon }: Position, seed: number, time: number, periodHours: number) {
  const delayHours = lon * DELAY_HOURS_PER_DEGREE.east - lat * DELAY_HOURS_PER_DEGREE.south;
  const offset = (time / HOUR_MS - delayHours) / periodHours + hashToUnit(seed, 0);
  const index = Math.floor(offset);
  const weight = (1 - Math.cos(Math.PI * (offset - index))) / 2;
  return hashToUnit(seed, index) * (1 - weight) + hashToUnit(seed, index + 1) * weight;
}

function clampToUnit(value: number): number {
  return Math.max(0, Math.min(1, value));
}

/** Returns 0 in settled weather and up to 1 while a front passes. */
function getFrontStrength(position: Position, time: number): number {
  return clampToUnit((sampleNoise(position, SEEDS.front, time, 16) - 0.7) / 0.25);
}

/** Returns the local wind as a fraction of the regional wind, from 0.9 to 1.1. */
function getExposureFactor({ lat, lon }: Position): number {
  return 1 + 0.1 * Math.sin(9 * lat + 7 * lon);
}

function getGradientWindKt(position: Position, time: number): number {
  return (
    2 + 21 * sampleNoise(position, SEEDS.wind, time, 34) + 10 * getFrontStrength(position, time)
  );
}

/** Returns the mean air temperature for the latitude and season. */
function getSeasonalTempC({ lat }: Position, time: number): number {
  return 28 - lat ** 2 / 150 + (lat / 7.5) * getSeasonFactor(time);
}

export function getFakeWeather(
  position: Position,
  model: ForecastModel,
  time: number,
): WeatherConditions {
  const frontStrength = getFrontStrength(position, time);
  const modelSeed = SEEDS.model + FORECAST_MODELS.indexOf(model);
  const modelError = sampleNoise(position, modelSeed, time, 7) - 0.5;
  const cloud = clampToUnit(
    1.2 * sampleNoise(position, SEEDS.cloud, time, 20) - 0.35 + 1.5 * frontStrength,
  );
  const gustiness = sampleNoise(position, SEEDS.gust, time, 2);

  // Daytime heating peaks at 15:00 solar time and drives the sea breeze under a clear sky.
  const heating = Math.cos((2 * Math.PI * (getSolarHour(position, time) - 15)) / 24);
  const seaBreezeKt = 6 * Math.max(0, heating) ** 2 * (1 - cloud);
  const windKt =
    (getGradientWindKt(position, time) + seaBreezeKt) *
    getExposureFactor(position) *
    (1 + 0.2 * modelError);
  const dirDeg = 160 + 200 * sampleNoise(position, SEEDS.direction, time, 40) - 35 * frontStrength;

  return {
    windKt: roundDecimal(windKt, 1),
    gustKt: roundDecimal(windKt * (1.15 + 0.15 * gustiness + 0.2 * frontStrength) + 1, 1),
    dirDeg: Math.round(dirDeg + 20 * modelError) % 360,
    tempC: roundDecimal(
      getSeasonalTempC(position, time) + heating * (5 - 3.5 * cloud) + modelError,
      1,
    ),
    cloudPct: Math.round(100 * cloud),
    rainMmH: roundDecimal(Math.max(0, frontStrength - 0.3) * (1 + 6 * gustiness), 1),
    // Daylight starts 30 minutes before sunrise, as in the real provider.
    isDay: isDaylight(position, time + HOUR_MS / 2) && isDaylight(position, time + HOUR_MS),
    hasThunder: frontStrength > 0.85 && gustiness > 0.7,
    hasFog: windKt < 6 && heating < -0.3 && gustiness > 0.6,
  };
}

/** Land has the coast's sky and a wider daily temperature range. */
export function getFakeLand(position: Position, time: number): LandConditions {
  const { tempC, cloudPct } = getFakeWeather(position, 'mixed', time);
  const meanTempC = getSeasonalTempC(position, time);
  return {
    tempC: roundDecimal(meanTempC + 1.15 * ((tempC ?? meanTempC) - meanTempC), 1),
    cloudPct,
  };
}

export function getFakeSea(position: Position, time: number): MarineConditions {
  const windSeaM = (getGradientWindKt(position, time - 3 * HOUR_MS) / 21) ** 2;
  const groundSwell = sampleNoise(position, SEEDS.swell, time, 55);

  return {
    swellM: roundDecimal(0.1 + Math.hypot(windSeaM, 1.6 * groundSwell ** 2), 2),
    swellPeriodS: roundDecimal(4 + 8 * groundSwell, 1),
    swellDirDeg: Math.round(235 + 55 * groundSwell),
    surfHeightM: roundDecimal(0.1 + 1.6 * groundSwell ** 2, 2),
    surfPeriodS: roundDecimal(6 + 8 * groundSwell, 1),
    surfDirDeg: Math.round(240 + 55 * groundSwell),
    seaLevelM: roundDecimal(getFakeSeaLevelM(position, time), 2),
    waterTempC: roundDecimal(Math.max(-1, 4 + 0.8 * getSeasonalTempC(position, time)), 1),
  };
}

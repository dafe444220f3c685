import { HOUR_MS } from '../time';
import type { ForecastHour, ForecastModel, SpotForecast } from './forecast';
import { type MarineSeries, type WeatherSeries } from './forecast-series';
import { type SeaInput, joinWaveModels } from './sea';

export interface SpotForecastInputs {
  model: ForecastModel;
  /** The series of `model`; null when it does not cover the spot. */
  weather: WeatherSeries | null | 'failed';
  /** The Mixed series, for the hours and gusts that `weather` lacks, and for its hazards. */
  fill: WeatherSeries | null;
  sea: SeaInput;
  longRangeSea: SeaInput;
  fetchedAt: number;
}

const MIN_THUNDER_CODE = 95;

const EMPTY_MARINE_COLUMNS: Omit<MarineSeries, 'startTime'> = {
  swellM: [],
  swellPeriodS: [],
  swellDirDeg: [],
  surfHeightM: [],
  surfPeriodS: [],
  surfDirDeg: [],
  seaLevelM: [],
  waterTempC: [],
};

function isFogCode(weatherCode: number): boolean {
  return weatherCode === 45 || weatherCode === 48;
}

/** Daylight is astronomical, so that column continues past a model's horizon. */
function getEndTime(series: WeatherSeries): number {
  return series.startTime + Math.max(series.windKt.length, series.daylight.length) * HOUR_MS;
}

function markHoursNearThunder(hours: ForecastHour[], thunderIndexes: number[]): void {
  for (const index of thunderIndexes) {
    for (const hour of [hours[index - 1], hours[index + 1]]) {
      if (hour) hour.isThunderNear = true;
    }
  }
}

/** This loop runs for every hour of every spot, so it allocates only one object per hour. */
function buildHours(
  model: ForecastModel,
  weather: WeatherSeries,
  fill: WeatherSeries | null,
  marine: MarineSeries,
  isFlatWater: boolean,
): ForecastHour[] {
  const startTime = Math.min(weather.startTime, (fill ?? weather).startTime);
  const endTime = Math.max(getEndTime(weather), getEndTime(fill ?? weather));
  const weatherOffset = (startTime - weather.startTime) / HOUR_MS;
  const fillOffset = (startTime - (fill ?? weather).startTime) / HOUR_MS;
  const marineOffset = (startTime - marine.startTime) / HOUR_MS;
  const hourCount = (endTime - startTime) / HOUR_MS;
  const { swellM, swellPeriodS, swellDirDeg, seaLevelM, waterTempC } = marine;
  const { surfHeightM, surfPeriodS, surfDirDeg } = marine;
  const hours: ForecastHour[] = [];
  const thunderIndexes: number[] = [];
  // Without Mixed, another model can report a hazard but cannot rule it out.
  const noHazard = model !== 'mixed' && fill === null ? null : false;

  for (let index = 0; index < hourCount; index++) {
    const weatherRow = index + weatherOffset;
    const fillRow = index + fillOffset;
    const marineRow = index + marineOffset;
    // A model's last hour has wind but no rain, which is reported an hour later.
    const isFilled =
      fill !== null &&
      (typeof weather.windKt[weatherRow] !== 'number' ||
        (typeof weather.rainMmH[weatherRow] !== 'number' &&
          typeof fill.rainMmH[fillRow] === 'number' &&
          typeof fill.windKt[fillRow] === 'number'));
    const source = isFilled ? fill : weather;
    const row = isFilled ? fillRow : weatherRow;

    const windKt = source.windKt[row] ?? null;
    const gustKt = source.gustKt[row] ?? fill?.gustKt[fillRow] ?? null;
    const daylight = source.daylight[row] ?? null;
    // A hazard counts if either model has it.
    const fillCode = fill?.weatherCode[fillRow];
    const code = weather.weatherCode[weatherRow] ?? fillCode ?? null;
    const otherCode = fillCode ?? 0;
    const hasThunder =
      code === null ? null : code >= MIN_THUNDER_CODE || otherCode >= MIN_THUNDER_CODE || noHazard;
    if (hasThunder) thunderIndexes.push(index);

    hours.push({
      time: startTime + index * HOUR_MS,
      model: isFilled ? 'mixed' : model,
      windKt,
      gustKt: gustKt !== null && windKt !== null && gustKt < windKt ? windKt : gustKt,
      dirDeg: source.dirDeg[row] ?? null,
      swellM: isFlatWater ? 0 : (swellM[marineRow] ?? null),
      swellPeriodS: isFlatWater ? 0 : (swellPeriodS[marineRow] ?? null),
      swellDirDeg: swellDirDeg[marineRow] ?? null,
      surfHeightM: isFlatWater ? 0 : (surfHeightM[marineRow] ?? null),
      surfPeriodS: isFlatWater ? 0 : (surfPeriodS[marineRow] ?? null),
      surfDirDeg: surfDirDeg[marineRow] ?? null,
      seaLevelM: seaLevelM[marineRow] ?? null,
      waterTempC: waterTempC[marineRow] ?? null,
      tempC: source.tempC[row] ?? null,
      cloudPct: source.cloudPct[row] ?? null,
      rainMmH: source.rainMmH[row] ?? null,
      isDay: daylight === null ? null : daylight === 1,
      isThunderNear: hasThunder,
      hasFog: code === null ? null : isFogCode(code) || isFogCode(otherCode) || noHazard,
    });
  }

  markHoursNearThunder(hours, thunderIndexes);
  return hours;
}

/** Joins weather and marine series on their timestamps. Undefined without any weather series. */
export function buildSpotForecast(inputs: SpotForecastInputs): SpotForecast | undefined {
  const { model, fill, sea, longRangeSea, fetchedAt } = inputs;
  const weather = inputs.weather === 'failed' ? null : inputs.weather;
  const primary = weather ?? fill;
  if (!primary) return undefined;

  const { marine, seaStatus } = joinWaveModels(sea, longRangeSea);
  const latest = fill && fill.startTime > primary.startTime ? fill : primary;
  return {
    timeZone: primary.timeZone,
    hours: buildHours(
      weather ? model : 'mixed',
      primary,
      weather ? fill : null,
      marine ?? { ...EMPTY_MARINE_COLUMNS, startTime: primary.startTime },
      seaStatus === 'flatWater',
    ),
    sunTimes: latest.sunTimes,
    model,
    modelStatus: inputs.weather === 'failed' ? 'failed' : weather ? 'available' : 'notCovered',
    seaStatus,
    fetchedAt,
  };
}

export const FORECAST_MODELS = ['mixed', 'arome', 'arpege', 'ecmwf', 'gfs'] as const;
export type ForecastModel = (typeof FORECAST_MODELS)[number];

/** The default wave model is the finer one, and ends after about 9 days. */
export type WaveModel = 'default' | 'longRange';

export const FORECAST_DAY_COUNT = 12;

/** Conditions from `time` to one hour later. A missing value is null, never 0. */
export interface ForecastHour {
  /** Start of the hour, in epoch milliseconds. */
  time: number;
  /** The model that supplied the weather values: 'mixed' past the requested model's horizon. */
  model: ForecastModel;
  windKt: number | null;
  /** Never below `windKt`. */
  gustKt: number | null;
  /** Bearing that the wind comes from, 0 to under 360. */
  dirDeg: number | null;
  /** Total sea. 0 on flat water. */
  swellM: number | null;
  /** 0 on flat water. */
  swellPeriodS: number | null;
  /** Bearing that the waves come from. */
  swellDirDeg: number | null;
  /** The swell component of the sea, without wind waves. 0 on flat water. */
  surfHeightM: number | null;
  surfPeriodS: number | null;
  surfDirDeg: number | null;
  seaLevelM: number | null;
  waterTempC: number | null;
  tempC: number | null;
  cloudPct: number | null;
  rainMmH: number | null;
  /** True from 30 minutes before sunrise, for an hour that ends by sunset. */
  isDay: boolean | null;
  /** True with thunder in this hour or an adjacent one; null when this hour has no weather code. */
  isThunderNear: boolean | null;
  /** Null when this hour has no weather code. */
  hasFog: boolean | null;
}

/** Epoch milliseconds. Polar days and nights have no entry. */
export interface SunTimes {
  sunrise: number;
  sunset: number;
}

/**
 * State of a spot's wave data. 'absent' is an answer that is null or 0 throughout;
 * 'failed' is a failed request with no cache; 'partial' is the same while the other wave model
 * has data.
 */
export type SeaStatus = 'available' | 'flatWater' | 'loading' | 'absent' | 'failed' | 'partial';

/** Weather and marine data of one spot, joined by hour. */
export interface SpotForecast {
  /** IANA time zone of the spot. */
  timeZone: string;
  /** Consecutive hours in time order, including past ones. */
  hours: ForecastHour[];
  sunTimes: SunTimes[];
  /** The requested model. */
  model: ForecastModel;
  /** Unless it is 'available', every hour is from Mixed. 'failed' is a failure with no cache. */
  modelStatus: 'available' | 'notCovered' | 'failed';
  seaStatus: SeaStatus;
  /** When the oldest of the weather and sea data was downloaded, in epoch milliseconds. */
  fetchedAt: number;
}

/** One calendar day in the spot's time zone. */
export interface ForecastDay {
  /** Local midnight, in epoch milliseconds. */
  start: number;
  /** The next local midnight. */
  end: number;
  isWeekend: boolean;
  /** Every hour of the day (23 to 25); an hour without data has null values. */
  hours: ForecastHour[];
  sunTimes: SunTimes | null;
}

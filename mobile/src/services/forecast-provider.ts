import type { ForecastModel, WaveModel } from '@/domain/forecast/forecast';
import type { LandSeries, MarineSeries, WeatherSeries } from '@/domain/forecast/forecast-series';
import type { Position } from '@/domain/spot';
import type { TimeRange } from '@/domain/time';

/** Requests reject with a ServiceError. Aborting `signal` cancels one that is still queued. */
export interface ForecastProvider {
  /** Resolves to null when `model` does not cover `position`. Mixed covers every position. */
  fetchWeather(
    position: Position,
    model: ForecastModel,
    signal?: AbortSignal,
  ): Promise<WeatherSeries | null>;
  /** Resolves to null when `waveModel` has no sea data for `position`. */
  fetchMarine(
    position: Position,
    waveModel: WaveModel,
    signal?: AbortSignal,
  ): Promise<MarineSeries | null>;
  /** Resolves to the forecast inland of a beach at `position` that faces `orientationDeg`. */
  fetchLand(position: Position, orientationDeg: number, signal?: AbortSignal): Promise<LandSeries>;
  /** Resolves to Mixed for whole days that include `range`, at most PAST_FORECAST_DAY_COUNT ago. */
  fetchPastWeather(position: Position, range: TimeRange): Promise<WeatherSeries>;
  /** The sea for the same days. Resolves to null when there is no sea data for `position`. */
  fetchPastMarine(position: Position, range: TimeRange): Promise<MarineSeries | null>;
  /** Sends the requests for `position` first, queued ones too, until the result is called. */
  prioritizePosition(position: Position): () => void;
}

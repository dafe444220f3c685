import type { Activity } from './activity';
import type { ForecastHour, SpotForecast } from './forecast';
import { getHourAt } from './forecast-days';
import { HOUR_MS } from './time';
import { computeVerdict } from './verdict';

/** Mixed is left out, because it is assembled from these and other models. */
export const COMPARED_MODELS = ['arome', 'arpege', 'ecmwf', 'gfs'] as const;
export type ComparedModel = (typeof COMPARED_MODELS)[number];

/** A model without data has no entry. */
export type ModelForecasts = Partial<Record<ComparedModel, SpotForecast>>;

/** Whole hours from `start` up to `end` (exclusive), in epoch milliseconds. */
export interface HourSpan {
  start: number;
  end: number;
}

export interface ModelAgreement {
  /** The models that are Go in every hour of the span. */
  goCount: number;
  /** `goCount` plus the models that are not Go in at least one hour that they reach. */
  modelCount: number;
}

/** Returns the hour at `time` if `model` itself forecasts its wind; never a Mixed hour. */
export function getModelHour(
  forecasts: ModelForecasts,
  model: ComparedModel,
  time: number,
): ForecastHour | undefined {
  const forecast = forecasts[model];
  const hour = forecast && getHourAt(forecast, time);
  return hour?.model === model && hour.windKt !== null ? hour : undefined;
}

/**
 * Counts the models that say Go for the whole of `span`. A model that ends inside `span` never
 * counts as Go, and counts against it if any hour that it does reach is not Go.
 */
export function countAgreeingModels(
  forecasts: ModelForecasts,
  span: HourSpan,
  activity: Activity,
  orientationDeg: number | null,
): ModelAgreement {
  const agreement = { goCount: 0, modelCount: 0 };
  for (const model of COMPARED_MODELS) {
    let reachesSpan = span.end > span.start;
    let disagrees = false;
    for (let time = span.start; time < span.end && !disagrees; time += HOUR_MS) {
      const hour = getModelHour(forecasts, model, time);
      if (hour) disagrees = computeVerdict(hour, activity, orientationDeg).level !== 'go';
      else reachesSpan = false;
    }
    if (reachesSpan || disagrees) agreement.modelCount++;
    if (reachesSpan && !disagrees) agreement.goCount++;
  }
  return agreement;
}

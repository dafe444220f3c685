import type { Activity } from '../activity';
import type { ForecastHour, SpotForecast } from '../forecast/forecast';
import { getHourAt } from '../forecast/forecast-days';
import type { SpotConditions } from '../verdict/spot-conditions';
import { computeLevel, type VerdictLevel } from '../verdict/verdict';
import type { Agreement } from './confidence';

/** Mixed is left out, because it is assembled from these and other models. */
export const COMPARED_MODELS = ['arome', 'arpege', 'ecmwf', 'gfs'] as const;
export type ComparedModel = (typeof COMPARED_MODELS)[number];

/** A model without fresh data has no entry. */
export type ModelForecasts = Partial<Record<ComparedModel, SpotForecast>>;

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

/** Returns the verdict of `model` at the time of each of `hours`: 'noData' where it has none. */
export function listModelLevels(
  forecasts: ModelForecasts,
  model: ComparedModel,
  hours: ForecastHour[],
  activity: Activity,
  conditions: SpotConditions,
): VerdictLevel[] {
  return hours.map(({ time }) => {
    const hour = getModelHour(forecasts, model, time);
    return hour ? computeLevel(hour, activity, conditions) : 'noData';
  });
}

/** Null when no model has a verdict for any of `hours`. */
export function measureAgreement(
  forecasts: ModelForecasts,
  hours: ForecastHour[],
  activity: Activity,
  conditions: SpotConditions,
): Agreement | null {
  const levelsByModel = COMPARED_MODELS.map((model) =>
    listModelLevels(forecasts, model, hours, activity, conditions).filter(
      (level) => level !== 'noData',
    ),
  ).filter((levels) => levels.length > 0);
  const levels = levelsByModel.flat();
  if (levels.length === 0) return null;
  const goCount = levels.filter((level) => level === 'go').length;
  return { goShare: goCount / levels.length, modelCount: levelsByModel.length };
}

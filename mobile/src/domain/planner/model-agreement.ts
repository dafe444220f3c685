import type { Activity } from '../activity';
import type { ForecastHour, SpotForecast } from '../forecast/forecast';
import { getHourAt } from '../forecast/forecast-days';
import { HOUR_MS } from '../time';
import type { SpotConditions } from '../verdict/spot-conditions';
import { computeLevel } from '../verdict/verdict';
import { groupIntoWindows } from './windows';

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
  /** `goCount` plus the models that are not Go in at least one hour with a verdict. */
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
 * Counts the models that say Go for the whole of `span`. A model without a verdict for part of
 * `span` never counts as Go, and counts against it if any of its verdicts is not Go.
 */
export function countAgreeingModels(
  forecasts: ModelForecasts,
  span: HourSpan,
  activity: Activity,
  conditions: SpotConditions,
): ModelAgreement {
  const agreement = { goCount: 0, modelCount: 0 };
  for (const model of COMPARED_MODELS) {
    let reachesSpan = span.end > span.start;
    let disagrees = false;
    for (let time = span.start; time < span.end && !disagrees; time += HOUR_MS) {
      const hour = getModelHour(forecasts, model, time);
      const level = hour ? computeLevel(hour, activity, conditions) : 'noData';
      if (level === 'noData') reachesSpan = false;
      else disagrees = level !== 'go';
    }
    if (reachesSpan || disagrees) agreement.modelCount++;
    if (reachesSpan && !disagrees) agreement.goCount++;
  }
  return agreement;
}

export interface SpanAgreement extends ModelAgreement {
  span: HourSpan;
}

function getDuration({ start, end }: HourSpan): number {
  return end - start;
}

/**
 * Returns one span of `hours` with its count: the longest window of
 * `hours` themselves, or else the span that the most models call Go, the longest and earliest
 * first. Undefined when no model has a Go hour.
 */
export function findDayAgreement(
  forecasts: ModelForecasts,
  hours: ForecastHour[],
  activity: Activity,
  conditions: SpotConditions,
): SpanAgreement | undefined {
  const isGo = (hour: ForecastHour) => computeLevel(hour, activity, conditions) === 'go';
  const countSpan = ({ start, end }: HourSpan): SpanAgreement => ({
    span: { start, end },
    ...countAgreeingModels(forecasts, { start, end }, activity, conditions),
  });

  const [longestWindow] = groupIntoWindows(hours.filter(isGo)).sort(
    (a, b) => getDuration(b) - getDuration(a) || a.start - b.start,
  );
  if (longestWindow) return countSpan(longestWindow);

  let best: SpanAgreement | undefined;
  for (const [index, { time: start }] of hours.entries()) {
    for (const { time } of hours.slice(index)) {
      const candidate = countSpan({ start, end: time + HOUR_MS });
      // A longer span from the same start cannot gain a model.
      if (candidate.goCount < (best?.goCount ?? 1)) break;
      const isBetter =
        !best ||
        candidate.goCount > best.goCount ||
        getDuration(candidate.span) > getDuration(best.span);
      if (isBetter) best = candidate;
    }
  }
  return best;
}

import type { TFunction } from 'i18next';

import type { TideRule } from '@/domain/spot-rules';
import { MODEL_RESOLUTION_MINUTES } from '@/domain/tides/model-tide';
import { getTideState, type SpotTide } from '@/domain/tides/tide';
import { MINUTE_MS } from '@/domain/time';

import { formatMinutes } from './duration-text';

const GAUGE_RESOLUTION_MINUTES = 5;

/** Returns "2 h before to 2 h 30 after high water", or "any tide" for a null `rule`. */
export function formatTideRule(t: TFunction, rule: TideRule | null): string {
  if (!rule) return t('tides.rule.any');
  const values = {
    before: formatMinutes(t, rule.minutesBefore),
    after: formatMinutes(t, rule.minutesAfter),
    stage: t(`tides.stageNames.${rule.stage}`),
  };
  if (rule.minutesBefore === 0) return t('tides.rule.onlyAfter', values);
  if (rule.minutesAfter === 0) return t('tides.rule.onlyBefore', values);
  return t('tides.rule.around', values);
}

/** Returns "1 h 30 before high water", after "about" for the model. Null for an unknown tide. */
export function formatTideState(t: TFunction, tide: SpotTide, time: number): string | null {
  const extremum = getTideState(tide, time)?.nearestExtremum;
  if (!extremum) return null;
  const resolutionMinutes = tide.gauge ? GAUGE_RESOLUTION_MINUTES : MODEL_RESOLUTION_MINUTES;
  const stepCount = Math.round(Math.abs(time - extremum.time) / MINUTE_MS / resolutionMinutes);
  const relation = stepCount === 0 ? 'at' : time < extremum.time ? 'before' : 'after';
  return t(`tides.${tide.gauge ? 'state' : 'approximateState'}.${relation}`, {
    duration: formatMinutes(t, stepCount * resolutionMinutes),
    stage: t(`tides.stageNames.${extremum.kind}`),
  });
}

/** Returns "0 min", "+30 min" or "−1 h 15". */
export function formatTideShift(t: TFunction, shiftMinutes: number): string {
  const sign = shiftMinutes === 0 ? '' : shiftMinutes > 0 ? '+' : '−';
  return sign + formatMinutes(t, Math.abs(shiftMinutes));
}

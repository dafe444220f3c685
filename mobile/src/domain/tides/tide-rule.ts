import { clamp } from '../clamp';
import { MAX_TIDE_SPAN_MINUTES, type TideRule } from '../spot-rules';
import { HOUR_MS, MINUTE_MS, type TimeRange } from '../time';
import { findPreviousIndex, type SpotTide, type TideExtremum, type TideResult } from './tide';

export const TIDE_SPAN_STEP_MINUTES = 30;
/** A shorter span can fall between the middles of two hours, so that no hour passes. */
const MIN_TIDE_SPAN_MINUTES = 60;

export type TideSpanEdge = 'minutesBefore' | 'minutesAfter';

/** Returns the time of `stage` at `extrema[index]`, or for 'mid' halfway to the next extremum. */
function getStageTime(extrema: TideExtremum[], index: number, stage: TideRule['stage']) {
  const extremum = extrema[index];
  if (!extremum) return null;
  if (stage !== 'mid') return extremum.kind === stage ? extremum.time : null;
  const next = extrema[index + 1];
  return next ? (extremum.time + next.time) / 2 : null;
}

/** Judges the hour that starts at `hourStart` at its middle. A null `rule` is any tide. */
export function checkTideRule(
  rule: TideRule | null,
  tide: TideResult,
  hourStart: number,
): 'pass' | 'fail' | 'missing' {
  if (!rule) return 'pass';
  if (!tide || typeof tide === 'string') return 'missing';
  const { extrema } = tide;
  const time = hourStart + HOUR_MS / 2;
  const previousIndex = findPreviousIndex(extrema, time);
  // Extrema alternate, so these four include the stage's last and next occurrence.
  for (let index = previousIndex - 1; index <= previousIndex + 2; index++) {
    const stageTime = getStageTime(extrema, index, rule.stage);
    if (stageTime === null) continue;
    const offsetMinutes = (time - stageTime) / MINUTE_MS;
    if (offsetMinutes >= -rule.minutesBefore && offsetMinutes <= rule.minutesAfter) return 'pass';
  }
  return previousIndex >= 0 && previousIndex < extrema.length - 1 ? 'fail' : 'missing';
}

/** Returns the spans in which `rule` holds, clipped to `range`. Overlapping spans are merged. */
export function listTideSpans(
  rule: TideRule,
  { extrema }: SpotTide,
  range: TimeRange,
): TimeRange[] {
  const spans: TimeRange[] = [];
  for (const index of extrema.keys()) {
    const stageTime = getStageTime(extrema, index, rule.stage);
    if (stageTime === null) continue;
    const startTime = Math.max(stageTime - rule.minutesBefore * MINUTE_MS, range.startTime);
    const endTime = Math.min(stageTime + rule.minutesAfter * MINUTE_MS, range.endTime);
    if (startTime >= endTime) continue;
    const lastSpan = spans.at(-1);
    if (lastSpan && startTime <= lastSpan.endTime) lastSpan.endTime = endTime;
    else spans.push({ startTime, endTime });
  }
  return spans;
}

/** Returns the rule that a rider starts from. Mid water comes twice as often, so it is shorter. */
export function createTideRule(stage: TideRule['stage']): TideRule {
  const minutes = stage === 'mid' ? 90 : 120;
  return { stage, minutesBefore: minutes, minutesAfter: minutes };
}

/** Returns the longest useful edge. Three hours on each side of mid tide already cover a tide. */
export function getMaxTideSpanMinutes(stage: TideRule['stage']): number {
  return stage === 'mid' ? MAX_TIDE_SPAN_MINUTES / 2 : MAX_TIDE_SPAN_MINUTES;
}

/** Returns `rule` with `edge` at the valid step that is nearest to `minutes`. */
export function moveTideSpanEdge(rule: TideRule, edge: TideSpanEdge, minutes: number): TideRule {
  const otherMinutes = edge === 'minutesBefore' ? rule.minutesAfter : rule.minutesBefore;
  const steppedMinutes = Math.round(minutes / TIDE_SPAN_STEP_MINUTES) * TIDE_SPAN_STEP_MINUTES;
  const minMinutes = Math.max(0, MIN_TIDE_SPAN_MINUTES - otherMinutes);
  const maxMinutes = getMaxTideSpanMinutes(rule.stage);
  return { ...rule, [edge]: clamp(steppedMinutes, minMinutes, maxMinutes) };
}

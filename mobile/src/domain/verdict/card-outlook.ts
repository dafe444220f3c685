import { isWaterSport, type Activity } from '../activity';
import type { ForecastHour } from '../forecast/forecast';
import type { DayOutlook } from '../planner/day-outlook';
import type { TideRule } from '../spot-rules';
import type { SpotTide } from '../tides/tide';
import { listTideSpans } from '../tides/tide-rule';
import { DAY_MS } from '../time';
import { findBestHour, type BestHour } from './outlook';
import type { SpotConditions } from './spot-conditions';
import { computeLevel, isBetterLevel, type VerdictLevel } from './verdict';

/** A spot card judges the current hour and the next two. */
export const CARD_HOUR_COUNT = 3;
export const CARD_DAY_COUNT = 7;

interface BestSpell extends BestHour {
  /** Null when the spell includes the first hour. */
  start: number | null;
  /** Null when the spell includes the last hour. */
  end: number | null;
}

/** Returns the earliest run of `hours` with the best verdict, or undefined when `hours` is empty. */
export function findBestSpell(
  hours: ForecastHour[],
  activity: Activity,
  conditions: SpotConditions,
): BestSpell | undefined {
  const best = findBestHour(hours, activity, conditions);
  if (!best) return undefined;
  const endHour = hours.find(
    (hour) => hour.time > best.hour.time && computeLevel(hour, activity, conditions) !== best.level,
  );
  const start = best.hour === hours[0] ? null : best.hour.time;
  return { ...best, start, end: endHour?.time ?? null };
}

/** Returns the first best of `items`. Hiking nearly always works, so water sports take priority. */
function pickBestItem<Item extends { activity: Activity }>(
  items: Item[],
  isBetter: (item: Item, other: Item) => boolean,
): Item | undefined {
  const waterItems = items.filter(({ activity }) => isWaterSport(activity));
  const [first, ...others] = waterItems.length > 0 ? waterItems : items;
  return first && others.reduce((best, item) => (isBetter(item, best) ? item : best), first);
}

export function pickBestVerdict<Item extends { activity: Activity; level: VerdictLevel }>(
  verdicts: Item[],
): Item | undefined {
  return pickBestItem(verdicts, (verdict, other) => isBetterLevel(verdict.level, other.level));
}

interface ActivityDays {
  activity: Activity;
  days: DayOutlook[];
}

/** Returns the activity with a window on the most of the first CARD_DAY_COUNT days. */
export function pickBestWeek(weeks: ActivityDays[]): ActivityDays | undefined {
  const countWindowDays = ({ days }: ActivityDays) =>
    days.slice(0, CARD_DAY_COUNT).filter(({ bestWindow }) => bestWindow).length;
  return pickBestItem(weeks, (week, other) => countWindowDays(week) > countWindowDays(other));
}

/** Returns when `rule` next starts or stops holding, or null if it does not within a day. */
export function findTideChange(
  rule: TideRule,
  tide: SpotTide,
  now: number,
): { kind: 'start' | 'end'; time: number } | null {
  const endTime = now + DAY_MS;
  const [span] = listTideSpans(rule, tide, { startTime: now, endTime });
  if (!span) return null;
  if (span.startTime > now) return { kind: 'start', time: span.startTime };
  return span.endTime < endTime ? { kind: 'end', time: span.endTime } : null;
}

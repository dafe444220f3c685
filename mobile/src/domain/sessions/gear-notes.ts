import type { GearItem } from '../gear';
import { getComparisonKey } from '../text';
import type { Session } from './session';

/** A comma between two digits is a decimal separator. */
const SEPARATOR_PATTERN = /;|,(?!\d)|(?<!\d),/;

export function splitEntries(text: string): string[] {
  return text
    .split(SEPARATOR_PATTERN)
    .map((entry) => entry.trim())
    .filter(Boolean);
}

/** Returns `name` as a single entry. */
function removeSeparators(name: string): string {
  return splitEntries(name).join(' ');
}

function matchesName(entry: string, name: string): boolean {
  return getComparisonKey(entry) === getComparisonKey(removeSeparators(name));
}

/** True if `name` is one of the comma-separated entries of `gearNotes`. */
export function hasGearName(gearNotes: string, name: string): boolean {
  return splitEntries(gearNotes).some((entry) => matchesName(entry, name));
}

/** Removes `name` from `gearNotes`, or appends it. The other entries stay. */
export function toggleGearName(gearNotes: string, name: string): string {
  const otherEntries = splitEntries(gearNotes).filter((entry) => !matchesName(entry, name));
  return (
    hasGearName(gearNotes, name) ? otherEntries : [...otherEntries, removeSeparators(name)]
  ).join(', ');
}

export function countGearSessions({ activityId, name }: GearItem, sessions: Session[]): number {
  return sessions.filter(
    (session) => session.activityId === activityId && hasGearName(session.gearNotes, name),
  ).length;
}

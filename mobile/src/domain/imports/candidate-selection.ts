import { getComparisonKey } from '../text';
import type { CandidateList, SpotCandidate } from './spot-candidates';

export type CandidateSelection = ReadonlySet<SpotCandidate>;

/** Returns every candidate but the duplicates, or none if the rider has to choose among them. */
export function getDefaultSelection({ candidates, capacity }: CandidateList): CandidateSelection {
  const distinctCandidates = candidates.filter(({ duplicate }) => !duplicate);
  return new Set(distinctCandidates.length <= capacity ? distinctCandidates : []);
}

/** Adds `candidates` in order, duplicates last, until the selection holds `capacity`. */
export function selectCandidates(
  selection: CandidateSelection,
  candidates: SpotCandidate[],
  capacity: number,
): CandidateSelection {
  const nextSelection = new Set(selection);
  const distinctCandidates = candidates.filter(({ duplicate }) => !duplicate);
  for (const candidate of [...distinctCandidates, ...candidates]) {
    if (nextSelection.size >= capacity) break;
    nextSelection.add(candidate);
  }
  return nextSelection;
}

export function deselectCandidates(
  selection: CandidateSelection,
  candidates: SpotCandidate[],
): CandidateSelection {
  const nextSelection = new Set(selection);
  for (const candidate of candidates) nextSelection.delete(candidate);
  return nextSelection;
}

/** Returns the `candidates` whose name contains `query`, whatever its case, spaces and accents. */
export function filterCandidates(candidates: SpotCandidate[], query: string): SpotCandidate[] {
  const queryKey = getComparisonKey(query);
  return candidates.filter(({ searchKey }) => searchKey.includes(queryKey));
}

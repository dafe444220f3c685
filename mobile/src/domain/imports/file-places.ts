import type { Position } from '../spot';

export interface FilePlace extends Position {
  /** Trimmed, and otherwise as in the file. */
  name: string | null;
}

export interface FilePlaces {
  places: FilePlace[];
  /** Routes, tracks, lines and areas. */
  routeCount: number;
  /** Entries with no valid position. */
  skippedCount: number;
}

/** A waypoint, placemark or feature. */
export interface FileEntry {
  name: string | undefined;
  /** One for each of its points; null where the point is invalid. */
  positions: (Position | null)[];
  hasRoute: boolean;
}

/** An entry with both points and a line or an area counts as its points. */
export function addEntry(result: FilePlaces, { name, positions, hasRoute }: FileEntry): void {
  for (const position of positions) {
    if (position) result.places.push({ name: name?.trim() || null, ...position });
    else result.skippedCount++;
  }
  if (positions.length > 0) return;
  if (hasRoute) result.routeCount++;
  else result.skippedCount++;
}

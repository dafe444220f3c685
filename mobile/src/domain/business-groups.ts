import { BUSINESS_CATEGORIES, type Business, type BusinessCategory } from './business';
import { findNearest, getDistanceM } from './distance';
import type { Position, Spot } from './spot';

export interface BusinessEntry {
  business: Business;
  /** `spotName` is null for a distance from the rider. Null without a position or a spot. */
  distance: { distanceM: number; spotName: string | null } | null;
}

export interface BusinessGroup {
  category: BusinessCategory;
  entries: BusinessEntry[];
}

function measureDistance(
  business: Business,
  riderPosition: Position | null,
  spots: readonly Spot[],
): BusinessEntry['distance'] {
  if (riderPosition) return { distanceM: getDistanceM(business, riderPosition), spotName: null };
  const nearest = findNearest(business, spots, Infinity);
  return nearest && { distanceM: nearest.distanceM, spotName: nearest.candidate.name };
}

/** Returns the non-empty categories in display order, each sorted by distance, then by name. */
export function groupBusinesses(
  businesses: readonly Business[],
  riderPosition: Position | null,
  spots: readonly Spot[],
): BusinessGroup[] {
  const entries = businesses
    .map((business) => ({ business, distance: measureDistance(business, riderPosition, spots) }))
    .sort(
      (a, b) =>
        (a.distance?.distanceM ?? 0) - (b.distance?.distanceM ?? 0) ||
        a.business.name.localeCompare(b.business.name),
    );
  return BUSINESS_CATEGORIES.map((category) => ({
    category,
    entries: entries.filter(({ business }) => business.category === category),
  })).filter((group) => group.entries.length > 0);
}

import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  COORDINATE_DECIMALS,
  parseCoordinate,
  type Axis,
  type CoordinateProblem,
  type PositionText,
} from '@/domain/coordinates';
import type { Position } from '@/domain/spot';

import type { Formatter } from '../formatter';

function getProblemMessage(t: TFunction, axis: Axis, problem: CoordinateProblem): string {
  switch (problem) {
    case 'empty':
    case 'unreadable':
    case 'wrongAxis':
    case 'outOfRange':
      return t(`position.${axis}.${problem}`);
    default:
      return t(`position.problems.${problem}`);
  }
}

function createCoordinateSchema(t: TFunction, axis: Axis) {
  return z.string().transform((text, context) => {
    const result = parseCoordinate(text, axis);
    if ('degrees' in result) return result.degrees;
    context.addIssue(getProblemMessage(t, axis, result.problem));
    return z.NEVER;
  });
}

/** The schema of PositionPicker's two fields, from text to degrees. Forms extend it. */
export function createPositionSchema(t: TFunction) {
  return z.object({
    latitude: createCoordinateSchema(t, 'latitude'),
    longitude: createCoordinateSchema(t, 'longitude'),
  });
}

export function formatPositionText(
  { formatNumber }: Formatter,
  position: Position | undefined,
): PositionText {
  if (!position) return { latitude: '', longitude: '' };
  return {
    latitude: formatNumber(position.lat, COORDINATE_DECIMALS),
    longitude: formatNumber(position.lon, COORDINATE_DECIMALS),
  };
}

/** The fields show rounded values, so an unedited field keeps its coordinate from `stored`. */
export function getSubmittedPosition(
  { latitude, longitude }: Record<Axis, number>,
  dirtyFields: Partial<Record<Axis, boolean>>,
  stored: Position | undefined,
): Position {
  return {
    lat: stored && !dirtyFields.latitude ? stored.lat : latitude,
    lon: stored && !dirtyFields.longitude ? stored.lon : longitude,
  };
}

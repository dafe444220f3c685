import type { TFunction } from 'i18next';
import * as z from 'zod';

import {
  COORDINATE_DECIMALS,
  parseCoordinate,
  resolveCoordinatePair,
  type Axis,
  type CoordinateProblem,
  type PositionText,
} from '@/domain/coordinates';
import type { Position } from '@/domain/spot';

import type { Formatter } from '../formatter';

/** Just over half of the last decimal that the fields show. */
const ROUNDING_ERROR_DEG = 0.51 / 10 ** COORDINATE_DECIMALS;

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

/** Makes `schema` read a pair that is still in one field, because that field has the focus. */
export function acceptCoordinatePair<Output, Input extends PositionText>(
  schema: z.ZodType<Output, Input>,
) {
  return z
    .custom<Input>()
    .overwrite((values) => ({ ...values, ...resolveCoordinatePair(values) }))
    .pipe(schema);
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

function restorePrecision(enteredDeg: number, storedDeg = enteredDeg): number {
  return Math.abs(enteredDeg - storedDeg) < ROUNDING_ERROR_DEG ? storedDeg : enteredDeg;
}

/** The fields show rounded values, so an unchanged coordinate keeps its value from `stored`. */
export function getSubmittedPosition(
  { latitude, longitude }: Record<Axis, number>,
  stored: Position | undefined,
): Position {
  return {
    lat: restorePrecision(latitude, stored?.lat),
    lon: restorePrecision(longitude, stored?.lon),
  };
}

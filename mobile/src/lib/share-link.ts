import * as z from 'zod';

import { SPORTS } from '@/domain/activity';
import { COORDINATE_DECIMALS } from '@/domain/coordinates';
import { MAX_SPOT_NAME_LENGTH, positionSchema } from '@/domain/spot';
import { countCodePoints } from '@/domain/text';

const SECOND_MS = 1000;

/**
 * Percent-encodes all but ASCII letters and digits, with "-" in place of "%". The router decodes
 * a query several times, which corrupts a standard encoding of "%", "&", "#" and "+".
 */
function encodeName(name: string): string {
  return name.replace(/[^a-z\d]+/gi, (text) =>
    Array.from(new TextEncoder().encode(text), (byte) => byte.toString(16).padStart(2, '0'))
      .map((hex) => `-${hex}`)
      .join(''),
  );
}

function decodeName(text: string): string {
  try {
    return decodeURIComponent(text.replaceAll('-', '%')).trim();
  } catch {
    return '';
  }
}

const degreesSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/)
  .transform(Number);

/** Epoch seconds, followed by any punctuation that a chat app has included in the link. */
const timeSchema = z
  .string()
  .regex(/^\d{10}[^a-z\d]*$/i)
  .transform((text) => parseInt(text, 10) * SECOND_MS);

const paramsSchema = z
  .object({
    name: z
      .string()
      .transform(decodeName)
      .refine((name) => name !== '' && countCodePoints(name) <= MAX_SPOT_NAME_LENGTH),
    lat: degreesSchema.pipe(positionSchema.shape.lat),
    lon: degreesSchema.pipe(positionSchema.shape.lon),
    sport: z.enum(SPORTS),
    start: timeSchema,
    end: timeSchema,
  })
  .refine(({ start, end }) => start < end, { path: ['end'] });

/** All that a link carries: none of the sender's limits, orientation or safety switches. */
export type SharedSession = z.infer<typeof paramsSchema>;

const PROBLEMS_BY_PARAM = {
  name: 'name',
  lat: 'position',
  lon: 'position',
  sport: 'sport',
  start: 'time',
  end: 'time',
} as const;

type LinkProblem = (typeof PROBLEMS_BY_PARAM)[keyof SharedSession] | 'truncated';

/** `end` is last and has a fixed length, so that a truncated link is never valid. */
export function getShareParams({ name, lat, lon, sport, start, end }: SharedSession) {
  return {
    name: encodeName(name),
    lat: lat.toFixed(COORDINATE_DECIMALS),
    lon: lon.toFixed(COORDINATE_DECIMALS),
    sport,
    start: String(Math.floor(start / SECOND_MS)),
    end: String(Math.floor(end / SECOND_MS)),
  };
}

export function getShareLink(session: SharedSession): string {
  return `shorecall://share?${new URLSearchParams(getShareParams(session)).toString()}`;
}

export function parseShareParams(
  params: Record<string, string | string[] | undefined>,
): { session: SharedSession; problem?: never } | { session?: never; problem: LinkProblem } {
  const { data, error } = paramsSchema.safeParse(params);
  if (data) return { session: data };
  if (/^\d{0,9}$/.test(String(params.end ?? ''))) return { problem: 'truncated' };
  return { problem: PROBLEMS_BY_PARAM[error.issues[0]!.path[0] as keyof SharedSession] };
}

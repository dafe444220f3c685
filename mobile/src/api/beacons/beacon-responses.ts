import * as z from 'zod';

import { roundDecimal } from '@/domain/decimal';
import type { Beacon } from '@/domain/forecast/beacon';
import { positionSchema } from '@/domain/spot';
import { convertToKnots } from '@/domain/units';

import { parseJsonBody } from '../http';

/** A higher speed is a sensor fault. */
const MAX_SPEED_KT = 200;
/** The end of year 9999, the last that ISO 8601 writes with four digits. */
const MAX_EPOCH_SECONDS = 253_402_300_799;
/** Matches the region and country codes in "Vannes/Meucon Arpt, BR, FR". */
const AIRFIELD_SUFFIX_PATTERN = /( Arpt)?, [^,]*, [A-Z]{2}$/;

const { lat: latitudeSchema, lon: longitudeSchema } = positionSchema.shape;
const knotsSchema = z.number().min(0).max(MAX_SPEED_KT);
const kmhAsKnotsSchema = z
  .number()
  .transform((speed) => roundDecimal(convertToKnots(speed, 'kmh'), 2))
  .pipe(knotsSchema);
const bearingSchema = z
  .number()
  .min(0)
  .max(360)
  .transform((degrees) => degrees % 360);
const nameSchema = z
  .string()
  .transform((name) => name.trim().replace(/\s+/g, ' '))
  .catch('');

const stationSchema = z
  .object({
    id: z.int(),
    meta: z.object({ name: nameSchema }).catch({ name: '' }),
    location: z
      .object({ latitude: latitudeSchema, longitude: longitudeSchema, success: z.literal(true) })
      .refine(({ latitude, longitude }) => latitude !== 0 || longitude !== 0),
    measurements: z.object({
      date: z.iso.datetime(),
      wind_speed_avg: kmhAsKnotsSchema,
      wind_speed_max: kmhAsKnotsSchema.nullable().catch(null),
      wind_heading: bearingSchema.nullable().catch(null),
    }),
    status: z.object({ state: z.string().nullish() }).nullish(),
  })
  .refine(({ status }) => status?.state !== 'off')
  .transform(({ id, meta, location, measurements }): Beacon => ({
    id: `station:${id}`,
    kind: 'station',
    name: meta.name || `OpenWindMap ${id}`,
    lat: location.latitude,
    lon: location.longitude,
    windKt: measurements.wind_speed_avg,
    gustKt: measurements.wind_speed_max,
    dirDeg: measurements.wind_heading,
    isVariable: false,
    observedAt: measurements.date,
  }));

const metarSchema = z
  .object({
    icaoId: z.string().min(1),
    name: nameSchema,
    lat: latitudeSchema,
    lon: longitudeSchema,
    obsTime: z.number().min(0).max(MAX_EPOCH_SECONDS),
    wspd: knotsSchema,
    wgst: knotsSchema.nullable().catch(null),
    wdir: bearingSchema.or(z.literal('VRB')).nullable().catch(null),
  })
  .transform(({ icaoId, name, lat, lon, obsTime, wspd, wgst, wdir }): Beacon => ({
    id: `airfield:${icaoId}`,
    kind: 'airfield',
    name: name ? `${name.replace(AIRFIELD_SUFFIX_PATTERN, '')} (${icaoId})` : icaoId,
    lat,
    lon,
    windKt: wspd,
    gustKt: wgst,
    dirDeg: wdir === 'VRB' ? null : wdir,
    isVariable: wdir === 'VRB',
    observedAt: new Date(obsTime * 1000).toISOString(),
  }));

const entriesSchema = z.array(z.unknown());
const stationBodySchema = z.object({ data: entriesSchema });

/** Skips the entries that do not match `schema`, and keeps the latest reading of each beacon. */
function parseEntries(entries: unknown[], schema: z.ZodType<Beacon>): Beacon[] {
  const oldestFirst = entries
    .flatMap((entry) => schema.safeParse(entry).data ?? [])
    .sort((a, b) => Date.parse(a.observedAt) - Date.parse(b.observedAt));
  return [...new Map(oldestFirst.map((beacon) => [beacon.id, beacon])).values()];
}

export function parseStationResponse(body: string): Beacon[] {
  return parseEntries(parseJsonBody(body, stationBodySchema).data, stationSchema);
}

export function parseMetarResponse(body: string): Beacon[] {
  return parseEntries(parseJsonBody(body, entriesSchema), metarSchema);
}

import * as z from 'zod';

import { sessionSchema, type Session, type SnapshotHour } from '@/domain/sessions/session';

import { DATA_KEY_PREFIX, type StorageEntry } from './storage/storage-keys';
import { createEnvelope, readEnvelope, type StoredFormat } from './storage/stored-format';

export const SESSION_KEY_PREFIX = `${DATA_KEY_PREFIX}sessions:`;

/** A stored hour is an array of these fields. Changing the list requires a migration. */
const HOUR_FIELDS = [
  'time',
  'model',
  'windKt',
  'gustKt',
  'dirDeg',
  'swellM',
  'swellPeriodS',
  'swellDirDeg',
  'seaLevelM',
  'waterTempC',
  'tempC',
  'cloudPct',
  'rainMmH',
  'isDay',
  'isThunderNear',
  // Omitted when undefined, so it must stay last.
  'isProvisional',
] satisfies (keyof SnapshotHour)[];

/** Checks only the packing; `sessionSchema` checks the values. */
const recordSchema = z.looseObject({ snapshot: z.array(z.array(z.unknown())) });

const version2Schema = z.looseObject({ spot: z.looseObject({}) });

/** Version 3 adds the track and the spot's tide settings, and allows a null rating. */
function migrateRecordToVersion3(data: unknown) {
  const record = version2Schema.parse(data);
  const spot = { ...record.spot, tideSource: null, tideShiftMinutes: 0 };
  return { ...record, spot, track: null };
}

const RECORD_FORMAT: StoredFormat<z.infer<typeof recordSchema>> = {
  schema: recordSchema,
  migrations: [
    // Version 2 adds the optional `isProvisional`, which no hour of version 1 has.
    (record) => record,
    migrateRecordToVersion3,
  ],
};

/** Returns the envelope that storage and export files hold. Throws if `session` is invalid. */
export function packSession(session: Session) {
  const { snapshot, ...fields } = sessionSchema.parse(session);
  const rows = snapshot.map((hour) =>
    HOUR_FIELDS.map((field) => hour[field]).filter((value) => value !== undefined),
  );
  return createEnvelope(RECORD_FORMAT, { ...fields, snapshot: rows });
}

/** Throws if `envelope` is invalid or from a newer release. */
export function unpackSession(envelope: unknown): Session {
  const record = readEnvelope(RECORD_FORMAT, envelope);
  const snapshot = record.snapshot.map((row) => {
    const hour: Record<string, unknown> = {};
    HOUR_FIELDS.forEach((field, index) => {
      if (index < row.length) hour[field] = row[index];
    });
    return hour;
  });
  return sessionSchema.parse({ ...record, snapshot });
}

export function encodeSession(session: Session): StorageEntry {
  return [SESSION_KEY_PREFIX + session.id, JSON.stringify(packSession(session))];
}

export function decodeSession([key, text]: StorageEntry): Session {
  const session = unpackSession(JSON.parse(text));
  if (key !== SESSION_KEY_PREFIX + session.id) {
    throw new Error(`Key ${key} holds session ${session.id}`);
  }
  return session;
}

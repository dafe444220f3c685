import * as z from 'zod';

/** Converts the data of one format version to the next. */
type Migration = (data: unknown) => unknown;

export interface StoredFormat<Value> {
  schema: z.ZodType<Value>;
  /** `migrations[0]` converts version 1 to 2, and so on. The current version is length + 1. */
  migrations: Migration[];
}

export class NewerFormatError extends Error {}

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown().nonoptional() });

/** Throws if `value` is invalid, so that nothing unreadable is ever stored. */
export function createEnvelope<Value>(format: StoredFormat<Value>, value: Value) {
  return { version: format.migrations.length + 1, data: format.schema.parse(value) };
}

/** Throws if `envelope` lacks a version or data. */
export function parseEnvelope(envelope: unknown) {
  return envelopeSchema.parse(envelope);
}

/** Converts `data` to the current version, unvalidated. Throws if it is from a newer release. */
export function migrateData(
  format: StoredFormat<unknown>,
  { version, data }: z.infer<typeof envelopeSchema>,
): unknown {
  const currentVersion = format.migrations.length + 1;
  if (version > currentVersion) {
    throw new NewerFormatError(`Stored version ${version} exceeds version ${currentVersion}`);
  }
  return format.migrations
    .slice(version - 1)
    .reduce<unknown>((value, migrate) => migrate(value), data);
}

/** Migrates and validates `envelope`. Throws if it is invalid or from a newer release. */
export function readEnvelope<Value>(format: StoredFormat<Value>, envelope: unknown): Value {
  return format.schema.parse(migrateData(format, parseEnvelope(envelope)));
}

import { migrateData, parseEnvelope, type StoredFormat } from './stored-format';

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Drops the invalid records of a list, and takes the invalid fields of an object from `fallback`. */
function selectValidParts(
  stored: unknown,
  fallback: unknown,
  isValid: (candidate: unknown) => boolean,
): unknown {
  if (isValid(stored)) return stored;
  if (Array.isArray(stored)) {
    const records = stored.filter((record) => isValid([record]));
    // Valid records can still exceed the list's maximum length.
    while (records.length > 0 && !isValid(records)) records.pop();
    return records.length > 0 ? records : fallback;
  }
  if (!isObject(stored) || !isObject(fallback)) return fallback;
  const fields = { ...fallback };
  for (const key of Object.keys(fallback)) {
    fields[key] = selectValidParts(stored[key], fallback[key], (candidate) =>
      isValid({ ...fields, [key]: candidate }),
    );
  }
  return fields;
}

/** Migrates each record as a list of one, and omits those for which a migration throws. */
function migrateRecords(format: StoredFormat<unknown>, version: number, records: unknown[]) {
  return records.flatMap((record) => {
    try {
      return migrateData(format, { version, data: [record] });
    } catch {
      return [];
    }
  });
}

/** Returns the valid parts of the envelope in `text`, or null if it has none. */
export function recoverValue<Value>(
  format: StoredFormat<Value>,
  text: string,
  fallback: Value,
): Value | null {
  try {
    const { version, data } = parseEnvelope(JSON.parse(text));
    const stored = Array.isArray(data)
      ? migrateRecords(format, version, data)
      : migrateData(format, { version, data });
    const isValid = (candidate: unknown) => format.schema.safeParse(candidate).success;
    const value = selectValidParts(stored, fallback, isValid);
    return value === fallback ? null : format.schema.parse(value);
  } catch {
    return null;
  }
}

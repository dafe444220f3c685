import * as z from 'zod';

import {
  hasDuplicateIds,
  RECORD_COLLECTION_NAMES,
  type PersonalData,
} from '@/domain/personal-data';
import { reporterSchema } from '@/domain/reports/reporter';

import {
  activityCollection,
  businessCollection,
  checklistCollection,
  feedSourceCollection,
  gearCollection,
  reporterCollection,
  settingsCollection,
  spotCollection,
} from './collections';
import { packSession, unpackSession } from './session-format';
import type { CollectionName } from './storage/storage-problems';
import {
  createEnvelope,
  NewerFormatError,
  readEnvelope,
  type StoredFormat,
} from './storage/stored-format';

const FORMAT_NAME = 'shorecall-export';
const FORMAT_VERSION = 1;

const REPORTER_FORMAT: StoredFormat<PersonalData['reporter']> = {
  schema: reporterSchema.omit({ deviceTag: true }),
  migrations: reporterCollection.format.migrations,
};

const signatureSchema = z.object({ format: z.literal(FORMAT_NAME) });
const versionSchema = z.object({ version: z.int().min(1) });
const bodySchema = z.object({
  exportedAt: z.iso.datetime({ offset: true }),
  collections: z.record(z.string(), z.unknown()),
});

export interface ExportFile {
  exportedAt: string;
  data: PersonalData;
  /** The text of each corrupt entry by key, for manual recovery. An import ignores it. */
  corruptEntries?: Record<string, string | null>;
}

export type ExportFileProblem =
  | { kind: 'empty' | 'utf16' | 'unknownFormat' | 'corrupt' | 'newerVersion' }
  /** `recordNumber` counts from 1. */
  | { kind: 'invalidRecord'; collection: CollectionName; recordNumber: number }
  | { kind: 'invalidCollection' | 'duplicateId'; collection: CollectionName };

export class ExportFileError extends Error {
  constructor(
    readonly problem: ExportFileProblem,
    options?: ErrorOptions,
  ) {
    super(`Invalid export file: ${JSON.stringify(problem)}`, options);
  }
}

/** Each collection keeps its storage envelope, so that its migrations also apply to old files. */
export function encodeExportFile({ exportedAt, data, corruptEntries }: ExportFile): string {
  const collections: Record<CollectionName, unknown> = {
    spots: createEnvelope(spotCollection.format, data.spots),
    activities: createEnvelope(activityCollection.format, data.activities),
    gear: createEnvelope(gearCollection.format, data.gear),
    sessions: data.sessions.map(packSession),
    checklists: createEnvelope(checklistCollection.format, data.checklists),
    businesses: createEnvelope(businessCollection.format, data.businesses),
    feedSources: createEnvelope(feedSourceCollection.format, data.feedSources),
    settings: createEnvelope(settingsCollection.format, data.settings),
    reporter: createEnvelope(REPORTER_FORMAT, data.reporter),
  };
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt,
    collections,
    setAside: corruptEntries,
  });
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    // FORMAT_NAME is an export's first value, so a truncated export still contains it.
    const leadingText = new TextDecoder().decode(bytes.subarray(0, 256));
    // UTF-16 pairs each ASCII character with a zero byte, in either byte order.
    if (leadingText.includes([...FORMAT_NAME].join('\0'))) {
      throw new ExportFileError({ kind: 'utf16' }, { cause });
    }
    if (leadingText.trim() === '') throw new ExportFileError({ kind: 'empty' });
    const kind = leadingText.includes(FORMAT_NAME) ? 'corrupt' : 'unknownFormat';
    throw new ExportFileError({ kind }, { cause });
  }
}

/** Converts a failure of `read` to an ExportFileError. `index` is the record that it reads. */
function readCollection<Value>(collection: CollectionName, read: () => Value, index?: number) {
  try {
    return read();
  } catch (cause) {
    if (cause instanceof NewerFormatError) {
      throw new ExportFileError({ kind: 'newerVersion' }, { cause });
    }
    const recordIndex = index ?? (cause instanceof z.ZodError ? cause.issues[0]?.path[0] : null);
    throw new ExportFileError(
      typeof recordIndex === 'number'
        ? { kind: 'invalidRecord', collection, recordNumber: recordIndex + 1 }
        : { kind: 'invalidCollection', collection },
      { cause },
    );
  }
}

function readCollections(collections: Record<string, unknown>): PersonalData {
  function readValue<Value>(name: CollectionName, format: StoredFormat<Value>): Value {
    return readCollection(name, () => readEnvelope(format, collections[name]));
  }
  const sessionEnvelopes = readCollection('sessions', () =>
    z.array(z.unknown()).parse(collections.sessions),
  );
  return {
    spots: readValue('spots', spotCollection.format),
    activities: readValue('activities', activityCollection.format),
    sessions: sessionEnvelopes.map((envelope, index) =>
      readCollection('sessions', () => unpackSession(envelope), index),
    ),
    checklists: readValue('checklists', checklistCollection.format),
    businesses: readValue('businesses', businessCollection.format),
    // gear and feedSources are optional in version 1 of the file.
    gear: 'gear' in collections ? readValue('gear', gearCollection.format) : [],
    feedSources:
      'feedSources' in collections ? readValue('feedSources', feedSourceCollection.format) : [],
    settings: readValue('settings', settingsCollection.format),
    reporter: readValue('reporter', REPORTER_FORMAT),
  };
}

function checkUniqueIds(data: PersonalData): void {
  const collection = data.checklists.some(({ items }) => hasDuplicateIds(items))
    ? 'checklists'
    : RECORD_COLLECTION_NAMES.find((name) => hasDuplicateIds(data[name]));
  if (collection) throw new ExportFileError({ kind: 'duplicateId', collection });
}

/** Validates the whole file. Throws an ExportFileError that names the first problem. */
export function decodeExportFile(bytes: Uint8Array): ExportFile {
  const json = parseJson(bytes);
  const hasSignature = signatureSchema.safeParse(json).success;
  if (!hasSignature) throw new ExportFileError({ kind: 'unknownFormat' });
  const version = versionSchema.safeParse(json).data?.version;
  if (version && version > FORMAT_VERSION) throw new ExportFileError({ kind: 'newerVersion' });
  const body = bodySchema.safeParse(json).data;
  if (!version || !body) throw new ExportFileError({ kind: 'corrupt' });

  const data = readCollections(body.collections);
  // Importing without a collection that a later release added would lose its records.
  const hasUnknownCollection = Object.keys(body.collections).some((name) => !(name in data));
  if (hasUnknownCollection) throw new ExportFileError({ kind: 'newerVersion' });
  checkUniqueIds(data);
  return { exportedAt: body.exportedAt, data };
}

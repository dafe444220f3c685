import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import { Gunzip, Unzip, UnzipInflate } from 'fflate';

import { hasSignature } from './file-content';
import { ImportError, MAX_IMPORT_BYTES, type ImportSteps } from './import-file';
import { forEachChunk } from './steps';

/** DEFLATE expands by a factor of at most 1,032, so a step produces at most about 2 MB. */
const COMPRESSED_CHUNK_BYTES = 2048;
/** A zip's end record has 22 bytes, and a comment of up to 65,535. */
const MAX_END_RECORD_BYTES = 22 + 65_535;

function checkSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new ImportError('tooLarge', `${byteCount} bytes exceed the limit of ${MAX_IMPORT_BYTES}`);
  }
}

function concatChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns a function that receives the decompressed chunks of one new entry. */
type OpenEntry = () => (chunk: Uint8Array) => void;

function createUnzip(entryNamePattern: RegExp, openEntry: OpenEntry): Unzip {
  const unzip = new Unzip((entry) => {
    // macOS adds a metadata entry with the same extension for each file.
    if (!entryNamePattern.test(entry.name) || entry.name.startsWith('__MACOSX/')) return;
    checkSize(entry.originalSize ?? 0);
    const appendChunk = openEntry();
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      appendChunk(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  return unzip;
}

/**
 * Returns the entries of a zip that match `entryNamePattern`, the content of a gzip, or else
 * `bytes` itself. The size limit counts the bytes produced, since a header can understate them.
 */
export function* extractFiles(
  bytes: Uint8Array,
  entryNamePattern: RegExp,
): ImportSteps<[Uint8Array, ...Uint8Array[]]> {
  checkSize(bytes.length);
  const isZip = hasSignature(bytes, 'PK\x03\x04');
  if (!isZip && !hasSignature(bytes, '\x1f\x8b')) return [bytes];
  if (isZip && !isomorphicDecode(bytes.subarray(-MAX_END_RECORD_BYTES)).includes('PK\x05\x06')) {
    throw new ImportError('damaged', 'The zip has no end record');
  }

  const entries: Uint8Array[][] = [];
  let byteCount = 0;
  const openEntry: OpenEntry = () => {
    const chunks: Uint8Array[] = [];
    entries.push(chunks);
    return (chunk) => {
      byteCount += chunk.length;
      checkSize(byteCount);
      chunks.push(chunk);
    };
  };
  const stream = isZip ? createUnzip(entryNamePattern, openEntry) : new Gunzip(openEntry());
  try {
    yield* forEachChunk(bytes, COMPRESSED_CHUNK_BYTES, (chunk, isLast) =>
      stream.push(chunk, isLast),
    );
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('damaged', 'The archive cannot be decompressed', { cause: error });
  }

  const [firstFile, ...otherFiles] = entries.map(concatChunks);
  if (!firstFile) {
    throw new ImportError('unsupportedFormat', `No entry of the zip matches ${entryNamePattern}`);
  }
  return [firstFile, ...otherFiles];
}

import { Gunzip, Unzip, UnzipInflate, unzipSync, ZipPassThrough } from 'fflate';

import { concatChunks } from '../concat-chunks';
import { hasSignature } from './file-content';
import { ImportError, MAX_IMPORT_BYTES, type ImportSteps } from './import-file';
import { forEachChunk, forEachFile, scaleProgress } from './steps';

/** DEFLATE expands by a factor of at most 1,032, so a step produces at most about 2 MB. */
const COMPRESSED_CHUNK_BYTES = 2048;
const CRC_CHUNK_BYTES = 256 * 1024;
const DECOMPRESSED_PROGRESS = 0.7;

function checkSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new ImportError('tooLarge', `${byteCount} bytes exceed the limit of ${MAX_IMPORT_BYTES}`);
  }
}

/** Returns a function that receives the decompressed chunks of one new entry. */
type OpenEntry = () => (chunk: Uint8Array) => void;

function isMatchingEntry(name: string, entryNamePattern: RegExp): boolean {
  // macOS adds a metadata entry with the same extension for each file.
  return entryNamePattern.test(name) && !name.startsWith('__MACOSX/');
}

/** Sums the sizes that the central directory states for the matching entries. */
function readDeclaredSize(zip: Uint8Array, entryNamePattern: RegExp): number {
  let byteCount = 0;
  unzipSync(zip, {
    filter({ name, originalSize }) {
      if (isMatchingEntry(name, entryNamePattern)) byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

function createUnzip(entryNamePattern: RegExp, openEntry: OpenEntry): Unzip {
  const unzip = new Unzip((entry) => {
    if (!isMatchingEntry(entry.name, entryNamePattern)) return;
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

function* decompressFiles(archive: Uint8Array, isZip: boolean, entryNamePattern: RegExp) {
  // A gzip's size is in its last bytes, which a truncated file lacks.
  const declaredSize = isZip ? readDeclaredSize(archive, entryNamePattern) : undefined;
  checkSize(declaredSize ?? 0);

  const entries: Uint8Array[][] = [];
  let byteCount = 0;
  const openEntry: OpenEntry = () => {
    const chunks: Uint8Array[] = [];
    entries.push(chunks);
    return (chunk) => {
      byteCount += chunk.length;
      if (byteCount > (declaredSize ?? Infinity)) {
        throw new RangeError(`The content exceeds the declared size of ${declaredSize} bytes`);
      }
      checkSize(byteCount);
      chunks.push(chunk);
    };
  };
  const stream = isZip ? createUnzip(entryNamePattern, openEntry) : new Gunzip(openEntry());
  yield* forEachChunk(archive, COMPRESSED_CHUNK_BYTES, (chunk, isLast) =>
    stream.push(chunk, isLast),
  );
  if (byteCount < (declaredSize ?? 0)) {
    throw new RangeError(`The content has ${byteCount} of ${declaredSize} declared bytes`);
  }
  return entries.map(concatChunks);
}

/**
 * fflate neither verifies nor exposes a stored CRC-32. Zip and gzip both store it in little-endian
 * order near their end, so the CRC of `file` is searched for from there.
 */
function* checkCrc(file: Uint8Array, archive: Uint8Array): ImportSteps<void> {
  const crcStream = new ZipPassThrough('');
  crcStream.ondata = () => {};
  yield* forEachChunk(file, CRC_CHUNK_BYTES, (chunk) => crcStream.push(chunk));
  crcStream.push(new Uint8Array(), true);

  const crc = crcStream.crc | 0;
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  let offset = archive.length - 4;
  // Offset 0 holds the signature.
  while ((offset = archive.lastIndexOf(crc & 0xff, offset)) > 0) {
    if (view.getInt32(offset--, true) === crc) return;
  }
  throw new RangeError(`The archive does not contain the CRC-32 ${crc >>> 0} of its content`);
}

/**
 * Returns the entries of a zip that match `entryNamePattern`, the content of a gzip, or else
 * `bytes` itself.
 */
export function* extractFiles(
  bytes: Uint8Array,
  entryNamePattern: RegExp,
): ImportSteps<[Uint8Array, ...Uint8Array[]]> {
  checkSize(bytes.length);
  const isZip = hasSignature(bytes, 'PK\x03\x04');
  if (!isZip && !hasSignature(bytes, '\x1f\x8b')) return [bytes];

  let files: Uint8Array[];
  try {
    const steps = decompressFiles(bytes, isZip, entryNamePattern);
    files = yield* scaleProgress(steps, 0, DECOMPRESSED_PROGRESS);
    const crcSteps = forEachFile(files, (file) => checkCrc(file, bytes));
    yield* scaleProgress(crcSteps, DECOMPRESSED_PROGRESS, 1);
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('damaged', 'The archive cannot be decompressed', { cause: error });
  }

  const [firstFile, ...otherFiles] = files;
  if (!firstFile) {
    throw new ImportError('unsupportedFormat', `No entry of the zip matches ${entryNamePattern}`);
  }
  return [firstFile, ...otherFiles];
}

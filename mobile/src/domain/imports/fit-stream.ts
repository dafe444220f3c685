import { ImportError, type ImportSteps } from './import-file';
import { forEachChunk, scaleProgress } from './steps';

const BYTES_PER_STEP = 32 * 1024;
const CRC_BYTES = 2;
const TIMESTAMP_FIELD = 253;
/** The bits of a record header. */
const COMPRESSED_TIMESTAMP_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_FIELDS_FLAG = 0x20;
const TIME_OFFSET_MASK = 0x1f;

interface Definition {
  messageNumber: number;
  isLittleEndian: boolean;
  /** By field number. An offset is relative to the message's content. */
  fields: Map<number, { offset: number; size: number }>;
  byteCount: number;
}

export interface FitMessage {
  definition: Definition;
  view: DataView;
  offset: number;
  /** The file's latest timestamp up to this message, in seconds since the FIT epoch. */
  timestamp: number | undefined;
}

export function readFieldBytes(message: FitMessage, fieldNumber: number): Uint8Array {
  const { definition, view, offset } = message;
  const field = definition.fields.get(fieldNumber) ?? { offset: 0, size: 0 };
  return new Uint8Array(view.buffer, view.byteOffset + offset + field.offset, field.size);
}

/** Returns undefined if the field is absent, or does not have 32 bits. */
export function readInt32Field(message: FitMessage, fieldNumber: number): number | undefined {
  const { definition, view, offset } = message;
  const field = definition.fields.get(fieldNumber);
  if (field?.size !== 4) return undefined;
  return view.getInt32(offset + field.offset, definition.isLittleEndian);
}

/** CRC-16/ARC. The remainder of a file that ends with its own CRC is 0. */
function* computeCrc(bytes: Uint8Array): ImportSteps<number> {
  const table = Uint16Array.from({ length: 256 }, (_, byte) => {
    let value = byte;
    for (let bit = 0; bit < 8; bit++) value = value & 1 ? (value >>> 1) ^ 0xa001 : value >>> 1;
    return value;
  });
  let crc = 0;
  yield* forEachChunk(bytes, BYTES_PER_STEP, (chunk) => {
    crc = chunk.reduce((value, byte) => (value >>> 8) ^ (table[(value ^ byte) & 0xff] ?? 0), crc);
  });
  return crc;
}

function readDefinition(view: DataView, startOffset: number, hasDeveloperFields: boolean) {
  const isLittleEndian = view.getUint8(startOffset + 1) === 0;
  const messageNumber = view.getUint16(startOffset + 2, isLittleEndian);
  const definition: Definition = { messageNumber, isLittleEndian, fields: new Map(), byteCount: 0 };
  let offset = startOffset + 4;
  for (const isDeveloperList of hasDeveloperFields ? [false, true] : [false]) {
    const fieldCount = view.getUint8(offset++);
    for (let index = 0; index < fieldCount; index++, offset += 3) {
      const field = { offset: definition.byteCount, size: view.getUint8(offset + 1) };
      if (!isDeveloperList) definition.fields.set(view.getUint8(offset), field);
      definition.byteCount += field.size;
    }
  }
  return { definition, endOffset: offset };
}

function* readRecords(view: DataView, visitMessage: (message: FitMessage) => void) {
  const definitions = new Map<number, Definition>();
  let timestamp: number | undefined;
  let offset = 0;
  let stepEndOffset = 0;
  while (offset < view.byteLength) {
    if (offset >= stepEndOffset) {
      yield offset / view.byteLength;
      stepEndOffset = offset + BYTES_PER_STEP;
    }
    const header = view.getUint8(offset++);
    const isCompressed = (header & COMPRESSED_TIMESTAMP_FLAG) !== 0;
    const localType = isCompressed ? (header >> 5) & 0x03 : header & 0x0f;
    if (!isCompressed && header & DEFINITION_FLAG) {
      const result = readDefinition(view, offset, (header & DEVELOPER_FIELDS_FLAG) !== 0);
      definitions.set(localType, result.definition);
      offset = result.endOffset;
      continue;
    }

    const definition = definitions.get(localType);
    if (!definition) throw new RangeError(`The local message type ${localType} is not defined`);
    const message = { definition, view, offset, timestamp };
    if (isCompressed) {
      if (timestamp !== undefined) timestamp += (header - timestamp) & TIME_OFFSET_MASK;
    } else {
      const value = readInt32Field(message, TIMESTAMP_FIELD);
      // All bits set means "invalid".
      if (value !== undefined && value !== -1) timestamp = value >>> 0;
    }
    message.timestamp = timestamp;
    visitMessage(message);
    offset += definition.byteCount;
  }
}

/**
 * Streams the data messages of a FIT file (https://developer.garmin.com/fit/protocol/). It ignores
 * any file that is chained after the first, such as a heart rate strap's.
 */
export function* parseFit(
  bytes: Uint8Array,
  visitMessage: (message: FitMessage) => void,
): ImportSteps<void> {
  const fileView = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const headerSize = fileView.getUint8(0);
  const dataSize = fileView.getUint32(4, true);
  const fileSize = headerSize + dataSize + CRC_BYTES;
  if (fileSize > bytes.length) {
    throw new ImportError('damaged', `The FIT file has ${bytes.length} of ${fileSize} bytes`);
  }
  const crc = yield* scaleProgress(computeCrc(bytes.subarray(0, fileSize)), 0, 0.3);
  if (crc !== 0) throw new ImportError('damaged', 'The CRC of the FIT file does not match');

  const view = new DataView(bytes.buffer, bytes.byteOffset + headerSize, dataSize);
  try {
    yield* scaleProgress(readRecords(view, visitMessage), 0.3, 1);
  } catch (error) {
    throw new ImportError('damaged', 'A FIT record is invalid', { cause: error });
  }
}

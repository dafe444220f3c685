import { PbfReader } from 'pbf';

export type ByteReader = (offset: number, length: number) => Promise<Uint8Array>;

/** Resolves to a reader of exactly `length` bytes of a bundled asset. No section is empty. */
export async function readSection(readBytes: ByteReader, offset: number, length: number) {
  const bytes = await readBytes(offset, length);
  if (bytes.length === length && length > 0) return new PbfReader(bytes);
  throw new RangeError(`A truncated asset has ${bytes.length} of ${length} bytes at ${offset}`);
}

import {
  getBOMEncoding,
  isomorphicDecode,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding-lite.js';

import { readDeclaredEncoding } from '../xml-encoding';
import { ImportError, type ImportSteps } from './import-file';
import { forEachChunk } from './steps';

const TEXT_CHUNK_BYTES = 32 * 1024;

export function hasSignature(bytes: Uint8Array, signature: string, offset = 0): boolean {
  return isomorphicDecode(bytes.subarray(offset, offset + signature.length)) === signature;
}

/** The precedence is that of XML: byte order mark, declaration, UTF-8. */
function createDecoder(bytes: Uint8Array, options?: TextDecoderOptions) {
  const label = getBOMEncoding(bytes) ?? readDeclaredEncoding(bytes) ?? 'utf-8';
  try {
    return new TextDecoder(normalizeEncoding(label) ?? 'utf-8', options);
  } catch (error) {
    throw new ImportError('unsupportedFormat', `Unsupported encoding ${label}`, { cause: error });
  }
}

export function decodeText(
  bytes: Uint8Array,
  visitText: (text: string) => void,
  options?: TextDecoderOptions,
): ImportSteps<void> {
  const decoder = createDecoder(bytes, options);
  return forEachChunk(bytes, TEXT_CHUNK_BYTES, (chunk, isLast) =>
    visitText(decoder.decode(chunk, { stream: !isLast })),
  );
}

/** Throws `ImportError` if `bytes` has a sequence that `decodeText` replaces with U+FFFD. */
export function* checkEncoding(bytes: Uint8Array): ImportSteps<void> {
  try {
    yield* decodeText(bytes, () => {}, { fatal: true });
  } catch (error) {
    throw new ImportError('invalidEncoding', 'The text is invalid in its encoding', {
      cause: error,
    });
  }
}

/** Throws `ImportError` if `bytes` is blank, or in none of these syntaxes. */
export function detectSyntax(bytes: Uint8Array): 'fit' | 'xml' | 'json' {
  if (hasSignature(bytes, '.FIT', 8)) return 'fit';
  const prefix = createDecoder(bytes).decode(bytes.subarray(0, TEXT_CHUNK_BYTES)).trimStart();
  if (prefix === '') throw new ImportError('empty', 'The file is blank');
  if (prefix.startsWith('<')) return 'xml';
  if (/^\{\s*["}]/.test(prefix)) return 'json';
  throw new ImportError('unsupportedFormat', 'The file is neither FIT, XML nor a JSON object');
}

import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';

const DECLARATION_BYTE_LIMIT = 1024;

/** Returns the encoding label in the XML declaration of `bytes`, if there is one. */
export function readDeclaredEncoding(bytes: Uint8Array): string | undefined {
  const prolog = isomorphicDecode(bytes.subarray(0, DECLARATION_BYTE_LIMIT));
  // A declaration that is readable as ASCII is not in UTF-16, whatever it states.
  return /<\?xml[^>]*encoding\s*=\s*["'](?!utf-16)([\w-]+)/i.exec(prolog)?.[1];
}

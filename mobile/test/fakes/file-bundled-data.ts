import { closeSync, openSync, readSync } from 'node:fs';
import path from 'node:path';

import type { BundledData } from '@/services/bundled-data';

/** Reads the real assets in Node. Reads are synchronous, so that they finish under fake timers. */
export function createFileBundledData(
  directory = path.resolve(__dirname, '../../assets/data'),
): BundledData {
  return {
    async readBytes(assetName, offset, length) {
      const descriptor = openSync(path.join(directory, `${assetName}.db`), 'r');
      try {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
      } finally {
        closeSync(descriptor);
      }
    },
  };
}

export const unreadableBundledData: BundledData = {
  readBytes: (assetName) => Promise.reject(new Error(`Asset ${assetName} is unreadable`)),
};

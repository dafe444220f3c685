import type { ByteReader } from '@/domain/asset-section';
import { analyzeShore } from '@/domain/shore/analyze-shore';
import type { Shore } from '@/domain/shore/shore';
import { readCoast } from '@/domain/shore/shoreline-format';
import type { Position } from '@/domain/spot';

import { createFileBundledData } from '../fakes/file-bundled-data';

export function createShorelineReader(bundledData = createFileBundledData()): ByteReader {
  return (offset, length) => bundledData.readBytes('shoreline', offset, length);
}

/** Analyses `position` on the real shoreline asset. */
export function findShore(position: Position, readBytes = createShorelineReader()): Promise<Shore> {
  return analyzeShore(position, (radiusM) => readCoast(readBytes, position, radiusM));
}

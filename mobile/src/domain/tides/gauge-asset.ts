import type { PbfReader } from 'pbf';

import { readSection, type ByteReader } from '../asset-section';
import { getDistanceM } from '../distance';
import { RADIANS_PER_DEGREE, wrapLongitude } from '../geometry';
import type { Position } from '../spot';
import { NEARBY_GAUGE_COUNT, type NearbyGauge } from './gauge';

// The asset is the index's length, the index, and one record for each gauge. The index is a table
// of shared strings, then one row for each gauge: its latitude and longitude, and its record's
// offset and length. scripts/tide-gauges writes it.
const HEADER_BYTES = 4;
const ROW_BYTES = 16;

/** About 330 km. A more distant gauge does not predict the tide at a spot. */
const SEARCH_RADIUS_DEG = 3;

/** Returns the nearest of the rows that follow `index.pos`, ranked on a plane. */
function findNearestRows({ dataView, pos, length }: PbfReader, position: Position) {
  const lonScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
  const rows = [];
  for (let rowOffset = pos; rowOffset < length; rowOffset += ROW_BYTES) {
    const lat = dataView.getFloat32(rowOffset, true);
    if (Math.abs(lat - position.lat) > SEARCH_RADIUS_DEG) continue;
    const lon = dataView.getFloat32(rowOffset + 4, true);
    const lonDifferenceDeg = wrapLongitude(lon - position.lon);
    const distanceDeg = Math.hypot(lat - position.lat, lonDifferenceDeg * lonScale);
    if (distanceDeg > SEARCH_RADIUS_DEG) continue;
    const recordOffset = dataView.getUint32(rowOffset + 8, true);
    const recordLength = dataView.getUint32(rowOffset + 12, true);
    rows.push({ lat, lon, distanceDeg, recordOffset, recordLength });
  }
  return rows.sort((a, b) => a.distanceDeg - b.distanceDeg).slice(0, NEARBY_GAUGE_COUNT);
}

function decodeGauge(record: PbfReader, sharedStrings: string[]): Omit<NearbyGauge, 'distanceM'> {
  const readSharedString = () => sharedStrings[record.readVarint()]!;
  const readScaled = (scale: number) => record.readSVarint() / scale;
  const gauge = {
    id: record.readString(),
    name: record.readString(),
    attribution: readSharedString(),
    meanLevelM: readScaled(1000),
    constituents: Array.from({ length: record.readVarint() }, (): [string, number, number] => [
      readSharedString(),
      readScaled(1000),
      readScaled(10),
    ]),
  };
  // Only a subordinate gauge's record continues.
  if (record.pos === record.length) return gauge;
  return {
    ...gauge,
    offsets: {
      time: { high: readScaled(1), low: readScaled(1) },
      height: {
        high: readScaled(1000),
        low: readScaled(1000),
        type: record.readBoolean() ? 'fixed' : 'ratio',
      },
    },
  };
}

/** Resolves to at most NEARBY_GAUGE_COUNT gauges, nearest first. */
export async function readNearbyGauges(
  readBytes: ByteReader,
  position: Position,
): Promise<NearbyGauge[]> {
  const indexLength = (await readSection(readBytes, 0, HEADER_BYTES)).readFixed32();
  const index = await readSection(readBytes, HEADER_BYTES, indexLength);
  const sharedStrings = index.readString().split('\n');
  const gauges = await Promise.all(
    findNearestRows(index, position).map(async (row) => {
      const offset = HEADER_BYTES + indexLength + row.recordOffset;
      const gauge = decodeGauge(
        await readSection(readBytes, offset, row.recordLength),
        sharedStrings,
      );
      return { ...gauge, distanceM: getDistanceM(position, row) };
    }),
  );
  return gauges.sort((a, b) => a.distanceM - b.distanceM);
}

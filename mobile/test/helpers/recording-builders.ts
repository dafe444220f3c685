import { computeDestinationPoint } from 'geolib';

import type { Fix } from '@/domain/imports/recording';
import type { Position } from '@/domain/spot';

export const RECORDING_START_TIME = Date.UTC(2025, 5, 14, 10);
export const RECORDING_ORIGIN = { lat: 47.6, lon: -3.2 };

export function movePosition({ lat, lon }: Position, distanceM: number, bearingDeg = 0) {
  const { latitude, longitude } = computeDestinationPoint({ lat, lon }, distanceM, bearingDeg);
  return { lat: latitude, lon: longitude };
}

/** Fixes at 1 Hz and `speed` m/s: east, then on the other tack after every `tackSeconds`. */
export function buildFixes({
  durationS = 600,
  speed = 10,
  tackSeconds = Infinity,
  origin = RECORDING_ORIGIN,
  startTime = RECORDING_START_TIME,
} = {}): Fix[] {
  let position = origin;
  return Array.from({ length: durationS + 1 }, (_, second) => {
    const fix = { ...position, time: startTime + second * 1000 };
    position = movePosition(position, speed, Math.floor(second / tackSeconds) % 2 ? 275 : 85);
    return fix;
  });
}

const formatIsoTime = (time: number) => new Date(time).toISOString();

export function buildGpxTrack(
  segments: Fix[][],
  { formatTime = formatIsoTime, header = '' } = {},
): Buffer {
  const buildPoint = ({ lat, lon, time }: Fix) =>
    `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">\n  <ele>1.2</ele>\n` +
    `  <time>${formatTime(time)}</time>\n  <extensions><ns3:TrackPointExtension>` +
    `<ns3:hr>128</ns3:hr></ns3:TrackPointExtension></extensions>\n</trkpt>\n`;
  const body = segments.map((fixes) => `<trkseg>${fixes.map(buildPoint).join('')}</trkseg>`);
  return Buffer.from(`<?xml version="1.0"?>\n<gpx><trk>${header}${body.join('')}</trk></gpx>\n`);
}

export function buildTcxTrack(fixes: Fix[], containerName = 'Activity'): Buffer {
  const buildPoint = ({ lat, lon, time }: Fix) =>
    `<Trackpoint>\n  <Time>${formatIsoTime(time)}</Time>\n  <Position>\n` +
    `    <LatitudeDegrees>${lat}</LatitudeDegrees>\n` +
    `    <LongitudeDegrees>${lon}</LongitudeDegrees>\n  </Position>\n` +
    `  <HeartRateBpm><Value>128</Value></HeartRateBpm>\n</Trackpoint>\n`;
  const track = `<Track>${fixes.map(buildPoint).join('')}</Track>`;
  return Buffer.from(
    `<TrainingCenterDatabase><${containerName}>${track}</${containerName}></TrainingCenterDatabase>`,
  );
}

function computeFitCrc(bytes: Uint8Array): number {
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >>> 1) ^ 0xa001 : crc >>> 1;
  }
  return crc;
}

/** Adds the header and the CRC to `records`. */
export function buildFitFile(records: number[]): Buffer {
  const bytes = Buffer.from([12, 0x20, 0, 0, 0, 0, 0, 0, ...Buffer.from('.FIT'), ...records, 0, 0]);
  bytes.writeUInt32LE(records.length, 4);
  bytes.writeUInt16LE(computeFitCrc(bytes.subarray(0, -2)), bytes.length - 2);
  return bytes;
}

/** A NaN coordinate is written as FIT's invalid value. The default sport is "generic". */
export function buildFitTrack(
  fixes: Fix[],
  {
    fileType = 4,
    sport = 0,
    sportName = 'Other',
    isBigEndian = false,
    hasCompressedTimes = false,
    developerByteCount = 20,
  } = {},
): Buffer {
  const encodeInt = (value: number, size: number) => {
    const bytes = Array.from({ length: size }, (_, index) => (value >> (8 * index)) & 0xff);
    return isBigEndian ? bytes.reverse() : bytes;
  };
  const encodeDefinition = (header: number, messageNumber: number, fields: number[][]) =>
    [header, 0, +isBigEndian, encodeInt(messageNumber, 2), fields.length, ...fields].flat();
  const encodeDegrees = (degrees: number) =>
    encodeInt(Number.isNaN(degrees) ? 0x7fffffff : Math.round((degrees / 180) * 2 ** 31), 4);
  const positionFields = [0, 1].map((fieldNumber) => [fieldNumber, 4, 0x85]);

  const encodeFix = ({ lat, lon, time }: Fix, index: number) => {
    const timestamp = (time - Date.UTC(1989, 11, 31)) / 1000;
    const position = [...encodeDegrees(lat), ...encodeDegrees(lon)];
    return hasCompressedTimes && index > 0
      ? [0x80 | (2 << 5) | (timestamp % 32), ...position]
      : [1, ...encodeInt(timestamp, 4), ...position, ...Buffer.alloc(developerByteCount, 1)];
  };
  return buildFitFile(
    [
      [...encodeDefinition(0x40, 0, [[0, 1, 0]]), 0, fileType],
      [...encodeDefinition(0x40, 12, [[3, 16, 7]]), 0, ...Buffer.from(sportName.padEnd(16, '\0'))],
      [...encodeDefinition(0x61, 20, [[253, 4, 0x86], ...positionFields])],
      [1, 0, developerByteCount, 0],
      encodeDefinition(0x42, 20, positionFields),
      fixes.flatMap(encodeFix),
      [...encodeDefinition(0x40, 18, [[5, 1, 0]]), 0, sport],
    ].flat(),
  );
}

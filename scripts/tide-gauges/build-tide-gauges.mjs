// Writes the asset that mobile/src/domain/tides/gauge-asset.ts reads. That file has the layout.
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

import { stations } from '@neaps/tide-database';
import { PbfWriter } from 'pbf';

const OUTPUT_URL = new URL('../../mobile/assets/data/tide-gauges.db', import.meta.url);
const MAX_ASSET_BYTES = 1_500_000;
const MIN_AMPLITUDE_M = 0.005;
const MAIN_CONSTITUENT_NAMES = ['M2', 'S2', 'K1', 'O1'];
const SEASONAL_CONSTITUENT_NAMES = ['SA', 'SSA'];
const MIN_RIVER_SEASONAL_AMPLITUDE_M = 0.25;
const SOLAR_PERIGEE_DEG = 283.4;

function getMaxAmplitude(station, names) {
  const matches = station.harmonic_constituents.filter(({ name }) => names.includes(name));
  return Math.max(0, ...matches.map(({ amplitude }) => amplitude));
}

/** Far up a river, the seasonal flow outweighs the tide. */
function isUpriver(station) {
  return (
    getMaxAmplitude(station, SEASONAL_CONSTITUENT_NAMES) >
    Math.max(MIN_RIVER_SEASONAL_AMPLITUDE_M, 2 * getMaxAmplitude(station, MAIN_CONSTITUENT_NAMES))
  );
}

function getMeanLevelM({ datums, chart_datum: chartDatum }) {
  return datums?.MSL - datums?.[chartDatum];
}

function isUsable(station) {
  return (
    station.kind === 'tide' &&
    station.license.commercial_use &&
    Number.isFinite(getMeanLevelM(station)) &&
    !isUpriver(station)
  );
}

/** The names of the Channel Coastal Observatory's gauges are permuted. Their ids are right. */
function getName({ id, name }) {
  const slug = /^ticon\/(\w+)-\w+-gbr-cco$/.exec(id)?.[1];
  return slug?.replaceAll('_', ' ').replace(/\b\w/g, (letter) => letter.toUpperCase()) ?? name;
}

/** Kartverket's annual constituent, which the predictor lacks, is SA minus the solar perigee. */
function listConstituents(station) {
  return station.harmonic_constituents
    .filter(({ amplitude }) => amplitude >= MIN_AMPLITUDE_M)
    .map(({ name, amplitude, phase }) =>
      name === 'SA_KV'
        ? { name: 'SA', amplitude, phase: (phase + SOLAR_PERIGEE_DEG) % 360 }
        : { name, amplitude, phase },
    );
}

function encodeGauge(station, sharedStrings) {
  const writer = new PbfWriter();
  const writeScaled = (value, scale) => writer.writeSVarint(Math.round(value * scale));
  writer.writeString(station.id);
  writer.writeString(getName(station));
  writer.writeVarint(sharedStrings.indexOf(station.attribution));
  writeScaled(getMeanLevelM(station), 1000);

  const constituents = listConstituents(station);
  writer.writeVarint(constituents.length);
  for (const { name, amplitude, phase } of constituents) {
    writer.writeVarint(sharedStrings.indexOf(name));
    writeScaled(amplitude, 1000);
    writeScaled(phase, 10);
  }

  if (station.type === 'subordinate') {
    const { time, height } = station.offsets;
    writeScaled(time.high, 1);
    writeScaled(time.low, 1);
    writeScaled(height.high, 1000);
    writeScaled(height.low, 1000);
    writer.writeBoolean(height.type === 'fixed');
  }
  return writer.finish();
}

function encodeAsset(gauges) {
  const sharedStrings = [
    ...new Set(
      gauges.flatMap((gauge) => [
        gauge.attribution,
        ...listConstituents(gauge).map(({ name }) => name),
      ]),
    ),
  ];
  const records = gauges.map((gauge) => encodeGauge(gauge, sharedStrings));

  const index = new PbfWriter();
  index.writeString(sharedStrings.join('\n'));
  let recordOffset = 0;
  for (const [gaugeIndex, { latitude, longitude }] of gauges.entries()) {
    index.writeFloat(latitude);
    index.writeFloat(longitude);
    index.writeFixed32(recordOffset);
    index.writeFixed32(records[gaugeIndex].length);
    recordOffset += records[gaugeIndex].length;
  }
  const indexBytes = index.finish();

  const header = new PbfWriter();
  header.writeFixed32(indexBytes.length);
  return Buffer.concat([header.finish(), indexBytes, ...records]);
}

const gauges = stations.filter(isUsable).sort((a, b) => (a.id < b.id ? -1 : 1));
const asset = encodeAsset(gauges);
if (asset.length > MAX_ASSET_BYTES) {
  throw new RangeError(
    `The asset has ${asset.length} bytes; MAX_ASSET_BYTES is ${MAX_ASSET_BYTES}`,
  );
}
writeFileSync(OUTPUT_URL, asset);
console.log(`Wrote ${gauges.length} gauges in ${asset.length} bytes`);

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { selectGauge } from '@/domain/tides/gauge';
import { readNearbyGauges } from '@/domain/tides/gauge-asset';
import { predictGaugeTide } from '@/domain/tides/gauge-tide';
import { listTideExtrema } from '@/domain/tides/tide';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { createFileBundledData } from '../../test/fakes/file-bundled-data';
import { getRequiredSetting } from '../support/replay-server';

const SITES = [
  { fileName: 'san-diego.csv', lat: 32.714, lon: -117.174 },
  { fileName: 'bergen.csv', lat: 60.39, lon: 5.32 },
];

function readOfficialExtrema(fileName: string) {
  const filePath = path.join(getRequiredSetting('CAPTURES_DIRECTORY'), 'tides', fileName);
  const [, ...rows] = readFileSync(filePath, 'utf8').trim().split(/\r?\n/);
  return rows.map((row) => {
    const [time = '', kind, heightM] = row.split(',');
    return { time: Date.parse(time), kind, levelM: Number(heightM) };
  });
}

for (const site of SITES) {
  test(`the predicted tide matches ${site.fileName}`, async () => {
    const expectedExtrema = readOfficialExtrema(site.fileName);
    const range = {
      startTime: expectedExtrema[0]!.time - HOUR_MS,
      endTime: expectedExtrema.at(-1)!.time + HOUR_MS,
    };
    const { readBytes } = createFileBundledData();
    const gauges = await readNearbyGauges(
      (offset, length) => readBytes('tide-gauges', offset, length),
      site,
    );

    const extrema = listTideExtrema(predictGaugeTide(selectGauge(gauges, null)!, range), range);

    expect(extrema.map(({ kind }) => kind)).toEqual(expectedExtrema.map(({ kind }) => kind));
    const listErrors = (field: 'time' | 'levelM') =>
      extrema
        .map((extremum, index) => Math.abs(extremum[field] - expectedExtrema[index]![field]))
        .sort((a, b) => a - b);
    const errorsMinutes = listErrors('time').map((errorMs) => errorMs / MINUTE_MS);
    expect(errorsMinutes[Math.floor(errorsMinutes.length / 2)]).toBeLessThanOrEqual(5);
    expect(errorsMinutes.at(-1)).toBeLessThanOrEqual(15);
    expect(listErrors('levelM').at(-1)).toBeLessThanOrEqual(0.15);
  });
}

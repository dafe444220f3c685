import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { getAngleBetween } from '@/domain/compass';
import type { Shore } from '@/domain/shore/shore';
import { computeVerdict } from '@/domain/verdict/verdict';

import { buildActivity, buildConditions, buildHour } from '../../test/helpers/builders';
import { findShore } from '../../test/helpers/shore';
import { getRequiredSetting } from '../support/replay-server';

/** Onshore and cross-on wind, as angles from a beach's orientation. */
const ONSHORE_ANGLES_DEG = [-67, -45, -22, 0, 22, 45, 67];

async function loadBeaches() {
  const directory = getRequiredSetting('CAPTURES_DIRECTORY');
  const text = readFileSync(path.join(directory, 'shore/beaches.csv'), 'utf8');
  const rows = text.trim().split('\n').slice(1);
  expect(rows).not.toHaveLength(0);
  return Promise.all(
    rows.map(async (row) => {
      const [name, lat, lon, orientationDeg] = row.split(',');
      const shore = await findShore({ lat: Number(lat), lon: Number(lon) });
      return { name, expectedDeg: Number(orientationDeg), shore };
    }),
  );
}

function getKitesurfLevel(exposure: Shore, windFromDeg: number) {
  const hour = buildHour({ windKt: 20, dirDeg: (windFromDeg + 360) % 360 });
  return computeVerdict(hour, buildActivity(), buildConditions({ exposure })).level;
}

test('the orientation of each beach is within 20°', async () => {
  for (const { name, expectedDeg, shore } of await loadBeaches()) {
    const errorDeg = getAngleBetween(shore.orientationDeg ?? NaN, expectedDeg);
    expect.soft(errorDeg, name).toBeLessThanOrEqual(20);
  }
});

test('dead offshore wind is No on each beach', async () => {
  for (const { name, expectedDeg, shore } of await loadBeaches()) {
    expect.soft(getKitesurfLevel(shore, expectedDeg + 180), name).toBe('no');
  }
});

test('onshore and cross-on wind is Go on each beach', async () => {
  for (const { name, expectedDeg, shore } of await loadBeaches()) {
    const levels = ONSHORE_ANGLES_DEG.map((angleDeg) =>
      getKitesurfLevel(shore, expectedDeg + angleDeg),
    );
    expect.soft(levels, name).toEqual(ONSHORE_ANGLES_DEG.map(() => 'go'));
  }
});

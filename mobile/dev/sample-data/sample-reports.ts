import { getSector } from '@/domain/compass';
import { toSpotKey, type ReportDraft, type SeaState } from '@/domain/reports/report';
import type { Position } from '@/domain/spot';
import { MINUTE_MS } from '@/domain/time';

import { getFakeSea, getFakeWeather } from '../../test/fakes/fake-weather';

type SampleReport = ReportDraft & { ageMinutes: number; isDisputed?: boolean };

/** Each position is within 600 m of a sample spot, as another rider's pin would be. */
const SAMPLE_REPORTS = [
  { ageMinutes: 141, lat: 47.844, lon: -4.352, currentFeel: 3, comment: '' },
  {
    ageMinutes: 84,
    lat: 47.61,
    lon: -3.172,
    currentFeel: 1,
    comment: 'Smoother water behind the sandbank.',
  },
  {
    ageMinutes: 52,
    lat: 47.561,
    lon: -3.138,
    currentFeel: 1,
    comment: 'Weed along the shore.',
    isDisputed: true,
  },
  {
    ageMinutes: 27,
    lat: 47.84,
    lon: -4.351,
    currentFeel: 4,
    comment: 'Strong rip along the rocks.',
  },
  {
    ageMinutes: 6,
    lat: 47.558,
    lon: -3.138,
    currentFeel: 2,
    comment: 'Plenty of room at the north end.',
  },
];

function getSeaState(position: Position, time: number): SeaState {
  const swellM = Number(getFakeSea(position, time).swellM);
  if (swellM < 0.4) return 'flat';
  if (swellM < 1) return 'chop';
  return swellM < 1.8 ? 'medium' : 'big';
}

/** Returns reports that describe the fake weather `ageMinutes` before `now`. */
export function listSampleReports(now: number): SampleReport[] {
  return SAMPLE_REPORTS.map(({ lat, lon, ...sample }) => {
    const position = { lat, lon };
    const time = now - sample.ageMinutes * MINUTE_MS;
    const { windKt, gustKt, dirDeg } = getFakeWeather(position, 'mixed', time);
    return {
      ...sample,
      spotKey: toSpotKey(position),
      windKt: Math.round(Number(windKt)),
      gustKt: Math.round(Number(gustKt)),
      dirDeg: getSector(Number(dirDeg)),
      seaState: getSeaState(position, time),
    };
  });
}

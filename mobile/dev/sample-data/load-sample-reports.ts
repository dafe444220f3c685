import { randomUUID } from 'expo-crypto';

import { MINUTE_MS } from '@/domain/time';
import type { ReportsApi } from '@/services/reports-api';

import type { MemoryReportsApi } from '../stand-ins/memory-reports-api';
import { listSampleReports } from './sample-reports';

/** Adds the sample reports that are missing. Only the stand-in can backdate them. */
export async function loadSampleReports(api: ReportsApi | MemoryReportsApi): Promise<void> {
  const sampleReports = listSampleReports(Date.now());
  const spotKeys = sampleReports.map((report) => report.spotKey);
  const storedReports = await api.listReports({ spotKeys, radiusKm: 0 });
  for (const { ageMinutes, ...draft } of sampleReports) {
    if (storedReports.some((report) => report.spotKey === draft.spotKey)) continue;
    if ('addReport' in api) api.addReport(draft, ageMinutes * MINUTE_MS);
    else await api.postReport(draft, randomUUID());
  }
}

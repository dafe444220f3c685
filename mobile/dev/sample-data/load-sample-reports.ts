import { randomUUID } from 'expo-crypto';

import { MINUTE_MS } from '@/domain/time';
import type { ReportsApi } from '@/services/reports-api';

import { getLocalServerUrl } from '../service-urls';
import { DISPUTE_FLAG_COUNT, type MemoryReportsApi } from '../stand-ins/memory-reports-api';
import { listSampleReports } from './sample-reports';

/** Adds the sample reports that are missing. Only the stand-in can backdate and dispute them. */
export async function loadSampleReports(
  api: ReportsApi | MemoryReportsApi,
  apiUrl: string | undefined,
): Promise<void> {
  // A configured server can be production, where riders would act on invented reports.
  if (apiUrl && apiUrl !== getLocalServerUrl()) {
    throw new Error(`${apiUrl} is not the server that npm run dev started.`);
  }
  const sampleReports = listSampleReports(Date.now());
  const spotKeys = sampleReports.map((report) => report.spotKey);
  const storedReports = await api.listReports({ spotKeys, radiusKm: 0 });
  for (const { ageMinutes, isDisputed, ...draft } of sampleReports) {
    if (storedReports.some((report) => report.spotKey === draft.spotKey)) continue;
    if (!('addReport' in api)) {
      await api.postReport(draft, randomUUID(), randomUUID());
      continue;
    }
    const { id } = api.addReport(draft, ageMinutes * MINUTE_MS);
    for (let index = 0; isDisputed && index < DISPUTE_FLAG_COUNT; index++) {
      api.addFlag(id, `rider-${index}`);
    }
  }
}

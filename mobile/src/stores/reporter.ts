import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';

import type { Report } from '@/domain/reports/report';
import { getReportTime } from '@/domain/reports/report-feed';
import { pruneReporter, type Reporter } from '@/domain/reports/reporter';

import { reporterCollection } from './collections';

export function useReporter(): Reporter {
  return useStore(reporterCollection.store);
}

function updateReporter(changes: Partial<Reporter>): void {
  void reporterCollection.update((stored) => pruneReporter({ ...stored, ...changes }, Date.now()));
}

export function getOrCreateDeviceTag(): string {
  const deviceTag = reporterCollection.getValue().deviceTag ?? randomUUID();
  updateReporter({ deviceTag });
  return deviceTag;
}

function createReference(report: Report) {
  return { id: report.id, createdAt: new Date(getReportTime(report)).toISOString() };
}

export function hideReport(report: Report): void {
  const { hiddenReports } = reporterCollection.getValue();
  updateReporter({ hiddenReports: [...hiddenReports, createReference(report)] });
}

/** Returns false if `deviceTag` was deleted with the rider's data while `report` was posted. */
export function recordOwnReport(report: Report, deviceTag: string): boolean {
  const stored = reporterCollection.getValue();
  if (stored.deviceTag !== deviceTag) return false;
  // The response to a retry can be minutes younger than the report.
  const postedAt = Math.min(Date.now(), getReportTime(report));
  const ownReport = { ...createReference(report), spotKey: report.spotKey, postedAt };
  const otherReports = stored.ownReports.filter(({ id }) => id !== report.id);
  updateReporter({ ownReports: [...otherReports, ownReport] });
  return true;
}

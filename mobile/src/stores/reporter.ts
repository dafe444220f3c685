import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';

import type { Report } from '@/domain/reports/report';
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

export function hideReport({ id, createdAt }: Report): void {
  const { hiddenReports } = reporterCollection.getValue();
  updateReporter({ hiddenReports: [...hiddenReports, { id, createdAt }] });
}

export function recordOwnReport({ id, createdAt, spotKey }: Report): void {
  const { ownReports } = reporterCollection.getValue();
  updateReporter({ ownReports: [...ownReports, { id, createdAt, spotKey, postedAt: Date.now() }] });
}

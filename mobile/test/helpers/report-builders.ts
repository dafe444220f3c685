import { toSpotKey, type Report, type ReportDraft } from '@/domain/reports/report';

import { buildSpot, TEST_NOW } from './builders';

/** Builds a draft for the default spot. */
export function buildReportDraft(overrides: Partial<ReportDraft> = {}): ReportDraft {
  return {
    spotKey: toSpotKey(buildSpot()),
    windKt: 22,
    gustKt: 28,
    dirDeg: 225,
    seaState: 'chop',
    currentFeel: 2,
    comment: 'Steady',
    ...overrides,
  };
}

/** Builds a report that was created `ageMs` before TEST_NOW. */
export function buildReport(overrides: Partial<Report> = {}, ageMs = 0): Report {
  const createdAt = new Date(TEST_NOW - ageMs).toISOString();
  return {
    id: 'report-1',
    createdAt,
    isDisputed: false,
    clockOffsetMs: 0,
    ...buildReportDraft(),
    ...overrides,
  };
}

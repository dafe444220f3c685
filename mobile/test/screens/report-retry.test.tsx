/** The server stores a post, and its response is lost. */
import { screen } from 'expo-router/testing-library';

import { POLLING_INTERVAL_MS } from '@/queries/reports';
import { ServiceError } from '@/services/service-error';

import { createMemoryReportsApi } from '../../dev/stand-ins/memory-reports-api';
import { pressControl } from '../helpers/press-control';
import { advanceTime } from '../helpers/render-app';
import { buildReportDraft } from '../helpers/report-builders';
import { openForm, submitForm } from '../helpers/report-form';

const TIMEOUT_ERROR = new ServiceError('timeout', 'No response in 8000 ms');

async function submitWithLostResponse({ isLive = false } = {}): Promise<void> {
  const server = createMemoryReportsApi();
  const reports = isLive ? { ...server } : { ...server, subscribeToReports: () => () => {} };
  const postReport = await openForm(undefined, { reports });
  postReport.mockImplementationOnce(async (...args) => {
    await server.postReport(...args);
    throw TIMEOUT_ERROR;
  });
  await submitForm();
}

function expectOneOwnReport(): void {
  expect(screen).toHavePathname('/community');
  expect(screen.getAllByTestId('report-card')).toHaveLength(1);
  expect(screen.getByText(/^Your report ·/)).toBeOnTheScreen();
}

test('a retry ends as sent', async () => {
  await submitWithLostResponse();
  await submitForm('Try again');
  expectOneOwnReport();
});

test('a retry from a reopened form ends as sent', async () => {
  await submitWithLostResponse();
  await pressControl('button', 'Cancel');
  await pressControl('button', 'Discard');
  await pressControl('button', 'Report');
  await advanceTime(100);
  await submitForm();
  expectOneOwnReport();
});

test('a retry with edited values says that the edits were not sent', async () => {
  await submitWithLostResponse();
  await pressControl('button', 'Increase: Wind');
  await submitForm('Try again');
  expect(screen.getByText(/Changes made since then were not/)).toBeOnTheScreen();
  await pressControl('button', 'Done');
  expectOneOwnReport();
});

test('a report that arrives live ends as sent, with no retry', async () => {
  await submitWithLostResponse({ isLive: true });
  expectOneOwnReport();
});

test('a report that a later list contains replaces the failure', async () => {
  await submitWithLostResponse();
  await advanceTime(POLLING_INTERVAL_MS + 100);
  expect(screen.getByText(/Your report was sent/)).toBeOnTheScreen();
});

test("another rider's earlier report with the same values confirms nothing", async () => {
  const reports = createMemoryReportsApi();
  const postReport = await openForm(undefined, { reports });
  reports.addReport(buildReportDraft({ windKt: 20, gustKt: 25, dirDeg: 270, comment: '' }));
  postReport.mockRejectedValue(TIMEOUT_ERROR);
  await submitForm();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

import { act } from 'expo-router/testing-library';

import type { Report } from '@/domain/reports/report';
import type { ReportsApi } from '@/services/reports-api';

import { buildSpot } from './builders';
import { advanceTime, renderApp, type RenderAppOptions } from './render-app';

export const FAVOURITE = buildSpot({ favourite: true });

/** Renders Community on a mock API whose socket stays down until `setLive` is called. */
export async function renderCommunity(reports: Report[], options: RenderAppOptions = {}) {
  const unsubscribe = jest.fn();
  const api: jest.Mocked<ReportsApi> = {
    listReports: jest.fn(),
    postReport: jest.fn(),
    flagReport: jest.fn(),
    subscribeToReports: jest.fn(),
  };
  api.listReports.mockResolvedValue(reports);
  api.flagReport.mockResolvedValue();
  api.subscribeToReports.mockReturnValue(unsubscribe);
  const view = await renderApp({
    url: '/community',
    spots: [FAVOURITE],
    ...options,
    services: { reports: api, ...options.services },
  });
  await advanceTime(10);
  const getListener = () => api.subscribeToReports.mock.lastCall![1];

  async function setLive(): Promise<void> {
    act(() => getListener().onLiveChange(true));
    await advanceTime(10);
  }
  async function emitReport(report: Report): Promise<void> {
    act(() => getListener().onReport(report));
    await advanceTime(10);
  }
  async function emitRemoval(reportId: string): Promise<void> {
    act(() => getListener().onRemoval(reportId));
    await advanceTime(10);
  }
  return { view, api, unsubscribe, setLive, emitReport, emitRemoval };
}

import { screen } from 'expo-router/testing-library';

import { POLLING_INTERVAL_MS } from '@/queries/reports';
import { ServiceError } from '@/services/service-error';
import { useUnsentFlagIds } from '@/stores/unsent-flags';

import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp } from '../helpers/render-app';
import { renderCommunity } from '../helpers/render-community';
import { buildReport } from '../helpers/report-builders';

const DISPUTED_REPORT = buildReport({ isDisputed: true, comment: '' });
const UNSENT_PATTERN = /hidden on this phone, but your flag/;

async function flagReport(): Promise<void> {
  await pressControl('button', 'Flag this report');
  await pressControl('button', 'Flag and hide');
  await advanceTime(10);
}

beforeEach(() => useUnsentFlagIds.setState([], true));

test('a flag hides the report before the server answers', async () => {
  const { api } = await renderCommunity([buildReport()]);
  api.flagReport.mockReturnValue(new Promise(() => {}));
  await flagReport();
  expect(api.flagReport).toHaveBeenCalledWith('report-1');
  expect(screen.queryByText('Steady')).not.toBeOnTheScreen();
});

test('a cancelled flag sends and hides nothing', async () => {
  const { api } = await renderCommunity([buildReport()]);
  await pressControl('button', 'Flag this report');
  await pressControl('button', 'Cancel');
  expect(api.flagReport).not.toHaveBeenCalled();
  expect(screen.getByText('Steady')).toBeOnTheScreen();
});

test('a flagged report stays hidden after a restart', async () => {
  const { view } = await renderCommunity([buildReport()]);
  await flagReport();
  view.unmount();
  await renderApp({ url: '/community', services: view.services });
  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});

describe.each(['/community', '/forecast'])('%s', (url) => {
  test('a failed flag hides the report, and shows a notice until a retry succeeds', async () => {
    const { api } = await renderCommunity([buildReport()], { url });
    api.flagReport.mockRejectedValueOnce(new ServiceError('unreachable', 'No network'));
    await flagReport();
    expect(screen.queryByText('Steady')).not.toBeOnTheScreen();
    expect(screen.getByText(UNSENT_PATTERN)).toBeOnTheScreen();
    await pressControl('button', 'Retry');
    expect(api.flagReport).toHaveBeenCalledTimes(2);
    expect(screen.queryByText(UNSENT_PATTERN)).not.toBeOnTheScreen();
  });

  test('a report that becomes disputed keeps its wind and loses its comment', async () => {
    const { emitReport } = await renderCommunity([buildReport({ windKt: 38, gustKt: 44 })], {
      url,
    });
    await emitReport({ ...DISPUTED_REPORT, windKt: 38, gustKt: 44 });
    expect(screen.getByText(/^Disputed/)).toBeOnTheScreen();
    expect(screen.getByText(/^38/)).toBeOnTheScreen();
    expect(screen.queryByText('Steady')).not.toBeOnTheScreen();
  });
});

test('a spot card marks its newest report as disputed', async () => {
  await renderCommunity([DISPUTED_REPORT], { url: '/' });
  expect(screen.getByText(/Disputed report just now/)).toBeOnTheScreen();
});

test('a live removal drops the report', async () => {
  const { emitRemoval } = await renderCommunity([buildReport()]);
  await emitRemoval('report-1');
  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
});

test('a later fetch drops a removed report', async () => {
  const { api } = await renderCommunity([buildReport()]);
  api.listReports.mockResolvedValue([]);
  await advanceTime(POLLING_INTERVAL_MS + 100);
  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
});

test('a list response does not undo a later dispute or removal', async () => {
  const { api, setLive, emitReport, emitRemoval } = await renderCommunity([buildReport()]);
  const reports = [buildReport(), buildReport({ id: 'removed' })];
  api.listReports.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 1000, reports)));
  await setLive();
  await emitReport(DISPUTED_REPORT);
  await emitRemoval('removed');
  await advanceTime(2000);
  expect(screen.getAllByTestId('report-card')).toHaveLength(1);
  expect(screen.getByText(/^Disputed/)).toBeOnTheScreen();
});

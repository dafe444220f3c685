/** The behaviour that the app relies on, for the stand-in and for the adapter on the real server. */
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { WebSocket } from 'ws';

import { createReportsApi } from '@/api/reports/reports-api';
import {
  MAX_COMMENT_LENGTH,
  REPORT_INTERVAL_MS,
  toSpotKey,
  type ReportDraft,
} from '@/domain/reports/report';
import { MINUTE_MS } from '@/domain/time';
import type { ReportArea, ReportsApi } from '@/services/reports-api';

import {
  createMemoryReportsApi,
  type MemoryReportsApi,
} from '../../dev/stand-ins/memory-reports-api';
import { flagFromAddresses, RIDER_ADDRESSES } from '../helpers/flag-from-addresses';
import { startReportsServer, type ReportsServer } from './reports-server';

const KM_PER_DEGREE = 111.2;

let server: ReportsServer | undefined;
/** Each test has its own latitude, because the server's database outlives a test. */
let lat = -60;

beforeAll(async () => {
  // Node 20 has no global WebSocket.
  Object.assign(globalThis, { WebSocket });
  server = await startReportsServer();
});
beforeEach(() => {
  lat += 1;
});
afterAll(() => server?.stop());

function getSpotKey(northOffsetKm = 0): string {
  return toSpotKey({ lat: lat + northOffsetKm / KM_PER_DEGREE, lon: -30 });
}

function buildDraft(overrides: Partial<ReportDraft> = {}): ReportDraft {
  return {
    spotKey: getSpotKey(),
    windKt: 18.5,
    gustKt: 24,
    dirDeg: 270,
    seaState: 'chop',
    currentFeel: 2,
    comment: '',
    ...overrides,
  };
}

describe.each([
  ['the stand-in', createMemoryReportsApi],
  ['the server', () => createReportsApi(server!.url)],
])('%s', (_name, createApi) => {
  let api: ReportsApi | MemoryReportsApi;
  let unsubscribeFunctions: (() => void)[];

  beforeEach(() => {
    api = createApi();
    unsubscribeFunctions = [];
  });
  afterEach(() => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()));

  function postReport(
    overrides: Partial<ReportDraft> = {},
    deviceTag = randomUUID(),
    idempotencyKey = randomUUID(),
  ) {
    return api.postReport(buildDraft(overrides), deviceTag, idempotencyKey);
  }

  function listReports(overrides: Partial<ReportArea> = {}) {
    return api.listReports({ spotKeys: [getSpotKey()], radiusKm: 2, ...overrides });
  }

  async function disputeReport(reportId: string): Promise<void> {
    if (!('addFlag' in api)) return flagFromAddresses(server!.url, reportId);
    for (const address of RIDER_ADDRESSES) api.addFlag(reportId, address);
  }

  /** Resolves once the subscription is live. */
  async function openSubscription() {
    const events = new EventEmitter();
    const onReport = jest.fn((report) => events.emit('report', report));
    const liveEvent = once(events, 'live');
    const unsubscribe = api.subscribeToReports(
      { spotKeys: [getSpotKey()], radiusKm: 2 },
      {
        onReport,
        onRemoval: (id) => events.emit('removal', id),
        onLiveChange: (isLive) => isLive && events.emit('live'),
      },
    );
    unsubscribeFunctions.push(unsubscribe);
    await liveEvent;
    return {
      onReport,
      unsubscribe,
      firstRemovedId: once(events, 'removal').then(([id]) => id),
      firstReport: once(events, 'report').then(([report]) => report),
    };
  }

  test('returns a posted report with an id and a time', async () => {
    const { createdAt, ...report } = await postReport();

    expect(report).toEqual({
      ...buildDraft(),
      id: expect.any(String),
      isDisputed: false,
      clockOffsetMs: 0,
    });
    expect(Math.abs(Date.parse(createdAt) - Date.now())).toBeLessThan(5 * MINUTE_MS);
  });

  test('lists nothing for a spot without reports', async () => {
    expect(await listReports()).toEqual([]);
  });

  test('lists the reports of several spots, newest first', async () => {
    const olderReport = await postReport();
    const newerReport = await postReport({ spotKey: getSpotKey(20) });

    expect(await listReports({ spotKeys: [getSpotKey(), getSpotKey(20)] })).toEqual([
      newerReport,
      olderReport,
    ]);
  });

  test('lists only the reports within radiusKm', async () => {
    const nearReport = await postReport({ spotKey: getSpotKey(1.8) });
    await postReport({ spotKey: getSpotKey(2.2) });

    expect(await listReports()).toEqual([nearReport]);
  });

  test('matches exact keys when radiusKm is 0', async () => {
    const exactReport = await postReport();
    await postReport({ spotKey: getSpotKey(0.1) });

    expect(await listReports({ radiusKm: 0 })).toEqual([exactReport]);
  });

  test('lists a report once when it is near two keys', async () => {
    const report = await postReport();

    expect(await listReports({ spotKeys: [getSpotKey(), getSpotKey(1)] })).toEqual([report]);
  });

  test('finds a report across the antimeridian', async () => {
    const report = await postReport({ spotKey: toSpotKey({ lat, lon: 179.999 }) });

    expect(await listReports({ spotKeys: [toSpotKey({ lat, lon: -179.999 })] })).toEqual([report]);
  });

  test.each([
    ['emoji, accents, quotes and markup', `🌊 Ça "déchire", l'eau <b>&amp;</b> \\n`],
    ['the maximum number of code points', '🌊'.repeat(MAX_COMMENT_LENGTH)],
  ])('stores a comment with %s unchanged', async (_description, comment) => {
    await postReport({ comment });

    expect(await listReports()).toMatchObject([{ comment }]);
  });

  test.each([
    { windKt: 0, gustKt: 0, dirDeg: 0, currentFeel: 1 },
    { windKt: 100, gustKt: 150, dirDeg: 359, currentFeel: 5 },
  ])('accepts the limits %j', async (fields) => {
    expect(await postReport(fields)).toMatchObject(fields);
  });

  test.each([
    ['spotKey', { spotKey: '47.65_-2.76' }],
    ['windKt', { windKt: 101, gustKt: 110 }],
    ['gustKt below windKt', { windKt: 20, gustKt: 19 }],
    ['gustKt', { gustKt: 151 }],
    ['dirDeg', { dirDeg: 361 }],
    ['currentFeel', { currentFeel: 0 }],
    ['comment', { comment: 'a'.repeat(MAX_COMMENT_LENGTH + 1) }],
  ])('rejects an invalid %s', async (_field, fields) => {
    await expect(postReport(fields)).rejects.toMatchObject({ kind: 'rejected' });
  });

  test('refuses a second report with the same tag and key, with the time left', async () => {
    const deviceTag = randomUUID();
    const report = await postReport({}, deviceTag);

    const error = await postReport({}, deviceTag).catch((reason) => reason);

    expect(error).toMatchObject({ kind: 'rateLimited', limit: 'device' });
    expect(error.retryAfterMs).toBeGreaterThan(REPORT_INTERVAL_MS / 2);
    expect(error.retryAfterMs).toBeLessThanOrEqual(REPORT_INTERVAL_MS);
    expect(await listReports()).toEqual([report]);
  });

  test('answers a repeated idempotency key with the stored report', async () => {
    const [deviceTag, idempotencyKey] = [randomUUID(), randomUUID()];
    const report = await postReport({}, deviceTag, idempotencyKey);

    expect(await postReport({ windKt: 5 }, deviceTag, idempotencyKey)).toEqual(report);
    expect(await listReports()).toEqual([report]);
  });

  test('lists a converted speed unchanged, so that its author can recognise it', async () => {
    const windKt = 20 / 1.852;
    await postReport({ windKt });

    expect(await listReports()).toMatchObject([{ windKt }]);
  });

  test('three flags from one address dispute nothing', async () => {
    const report = await postReport({ comment: 'Squall' });

    for (let index = 0; index < 3; index++) await api.flagReport(report.id);

    expect(await listReports()).toEqual([report]);
  });

  test('flags from three addresses dispute a report, live and in the list', async () => {
    const publishedReport = (await openSubscription()).firstReport;
    const report = await postReport({ comment: 'Squall' });
    await publishedReport;
    const { firstReport } = await openSubscription();

    await disputeReport(report.id);

    const expectedReport = { ...report, comment: '', isDisputed: true };
    expect(await firstReport).toEqual(expectedReport);
    expect(await listReports()).toEqual([expectedReport]);
  });

  test('a removal by the operator is announced live, and leaves the list', async () => {
    const report = await postReport();
    const { firstRemovedId } = await openSubscription();

    await ('removeReport' in api ? api : server!).removeReport(report.id);

    expect(await firstRemovedId).toBe(report.id);
    expect(await listReports()).toEqual([]);
  });

  test('rejects a flag for an unknown report', async () => {
    await expect(api.flagReport('999999')).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test('accepts the same tag for another key', async () => {
    const deviceTag = randomUUID();
    await postReport({}, deviceTag);

    await postReport({ spotKey: getSpotKey(1) }, deviceTag);

    expect(await listReports()).toHaveLength(2);
  });

  test('accepts the same key from another tag', async () => {
    await postReport();

    await postReport();

    expect(await listReports()).toHaveLength(2);
  });

  test('delivers only the reports within radiusKm to a subscriber', async () => {
    const { firstReport } = await openSubscription();

    await postReport({ spotKey: getSpotKey(2.2) });
    const nearReport = await postReport({ spotKey: getSpotKey(0.3) });

    expect(await firstReport).toEqual(nearReport);
  });

  test('delivers nothing after unsubscribing', async () => {
    const closedSubscription = await openSubscription();
    const { firstReport } = await openSubscription();
    closedSubscription.unsubscribe();

    await postReport();
    await firstReport;

    expect(closedSubscription.onReport).not.toHaveBeenCalled();
  });
});

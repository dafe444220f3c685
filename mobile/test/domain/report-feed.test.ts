import { parseSpotKey, REPORT_MAX_AGE_MS, toSpotKey } from '@/domain/reports/report';
import {
  assignReports,
  isReportCurrent,
  listCommunityReports,
  listSpotKeys,
  mergeReports,
  selectPreviewReports,
} from '@/domain/reports/report-feed';

import { buildSpot, TEST_NOW } from '../helpers/builders';
import { buildReport } from '../helpers/report-builders';

const FAVOURITE = buildSpot({ id: 'favourite', lat: 47.5, lon: -3, favourite: true });
const NEARBY_SPOT = buildSpot({ id: 'nearby', lat: 47.51, lon: -3 });
const DISTANT_SPOT = buildSpot({ id: 'distant', lat: 48, lon: -3 });
const SPOTS = [FAVOURITE, NEARBY_SPOT, DISTANT_SPOT];

function listCommunitySpotIds(spotKey: string, ownReportIds: string[] = []): string[] {
  const reports = [buildReport({ spotKey })];
  return listCommunityReports(reports, SPOTS, ownReportIds).map(({ spot }) => spot.id);
}

test.each([
  [47.65, -2.76, '47.650_-2.760'],
  [47.6504, -2.7596, '47.650_-2.760'],
  [-0.0004, -0, '0.000_0.000'],
  [-90, 180, '-90.000_180.000'],
])('the key of %d, %d is %s', (lat, lon, expectedKey) => {
  expect(toSpotKey({ lat, lon })).toBe(expectedKey);
});

test('a key parses to its position', () => {
  expect(parseSpotKey('47.650_-2.760')).toEqual({ lat: 47.65, lon: -2.76 });
});

test('spot keys are distinct and independent of the spot order', () => {
  expect(listSpotKeys([DISTANT_SPOT, FAVOURITE, FAVOURITE])).toEqual([
    '47.500_-3.000',
    '48.000_-3.000',
  ]);
});

test('a report expires once it is older than 3 hours', () => {
  expect(isReportCurrent(buildReport({}, REPORT_MAX_AGE_MS), TEST_NOW)).toBe(true);
  expect(isReportCurrent(buildReport({}, REPORT_MAX_AGE_MS + 1), TEST_NOW)).toBe(false);
});

test('merged reports are distinct and newest first', () => {
  const [older, newer] = [buildReport({ id: 'older' }, 1), buildReport({ id: 'newer' })];
  expect(mergeReports([older], [older, newer])).toEqual([newer, older]);
});

test('a report is assigned once, to the nearest spot, with its distance', () => {
  const report = buildReport({ spotKey: '47.507_-3.000' });
  expect(assignReports([report], SPOTS)).toEqual([{ report, spot: NEARBY_SPOT, distanceM: 334 }]);
});

test('rounding a spot to its key adds no distance', () => {
  expect(assignReports([buildReport()], [buildSpot()])).toMatchObject([{ distanceM: 0 }]);
});

test('a report over 2 km from every spot is omitted', () => {
  expect(assignReports([buildReport({ spotKey: '47.481_-3.000' })], SPOTS)).toEqual([]);
});

test('a report is assigned across the antimeridian', () => {
  const spot = buildSpot({ lat: 0, lon: 179.999 });
  expect(assignReports([buildReport({ spotKey: '0.000_-179.999' })], [spot])).toHaveLength(1);
});

test('Community lists a report under a favourite although another spot is nearer', () => {
  expect(listCommunitySpotIds('47.510_-3.000')).toEqual(['favourite']);
});

test('Community omits a report that is near no favourite', () => {
  expect(listCommunitySpotIds('48.000_-3.000')).toEqual([]);
});

test("Community lists the rider's own report on any spot", () => {
  expect(listCommunitySpotIds('48.000_-3.000', ['report-1'])).toEqual(['distant']);
});

test.each([
  ['adds an older report with the highest gust', [8, 9, 8, 9, 45, 9], [8, 9, 8, 45]],
  ['is the 3 newest if one of them has the highest gust', [8, 20, 8, 9, 20], [8, 20, 8]],
  ['is empty without reports', [], []],
])('the preview %s', (_name, gustsKt, expectedGustsKt) => {
  const spotReports = gustsKt.map((gustKt) => ({
    report: buildReport({ gustKt }),
    spot: FAVOURITE,
    distanceM: 0,
  }));

  const preview = selectPreviewReports(spotReports);

  expect(preview.map(({ report }) => report.gustKt)).toEqual(expectedGustsKt);
});

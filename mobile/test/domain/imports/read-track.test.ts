import { readTrack } from '@/domain/imports/read-track';

import { getErrorReason, runSteps } from '../../helpers/import-steps';
import {
  buildFitTrack,
  buildFixes,
  buildGpxTrack,
  buildTcxTrack,
  RECORDING_ORIGIN,
  RECORDING_START_TIME,
} from '../../helpers/recording-builders';

const FIXES = buildFixes({ durationS: 100 });
const FIT = buildFitTrack(FIXES);
const FIXES_WITHOUT_POSITION = FIXES.map(({ time }) => ({ lat: NaN, lon: NaN, time: time - 2e5 }));

test.each([
  ['GPX', buildGpxTrack([FIXES])],
  ['GPX in two segments', buildGpxTrack([FIXES.slice(0, 50), FIXES.slice(50)])],
  ['TCX', buildTcxTrack(FIXES)],
  ['FIT', FIT],
  ['big-endian FIT', buildFitTrack(FIXES, { isBigEndian: true })],
  ['FIT with compressed timestamps', buildFitTrack(FIXES, { hasCompressedTimes: true })],
  ['FIT that starts with no position', buildFitTrack([...FIXES_WITHOUT_POSITION, ...FIXES])],
  ['FIT with a chained file', Buffer.concat([FIT, buildFitTrack([])])],
  ['FIT at an offset in its buffer', Buffer.concat([Buffer.alloc(3), FIT]).subarray(3)],
])('reads %s', (_, bytes) => {
  expect(runSteps(readTrack(bytes))).toEqual({
    startTime: RECORDING_START_TIME,
    endTime: RECORDING_START_TIME + 100_000,
    start: RECORDING_ORIGIN,
    distanceM: expect.closeTo(1000, -1.4),
    bestSpeedKt: 19.4,
    points: [
      RECORDING_ORIGIN,
      { lat: expect.closeTo(FIXES[100]!.lat, 4), lon: expect.closeTo(FIXES[100]!.lon, 4) },
    ],
    sport: null,
  });
});

test.each([
  ['T10:00:SS.999+0000', 999],
  ['T12:00:SS+02:00', 0],
  ['T06:30:SS-0330', 0],
  ['T10:00:SS.2500000Z', 250],
  [' 10:00:SS', 0],
  ['t10:00:SSz', 0],
])('reads times such as %j', (pattern, offsetMs) => {
  const formatTime = (time: number) =>
    `2025-06-14${pattern.replace('SS', new Date(time).toISOString().slice(17, 19))}`;
  const bytes = buildGpxTrack([FIXES.slice(0, 30)], { formatTime });
  expect(runSteps(readTrack(bytes)).startTime).toBe(RECORDING_START_TIME + offsetMs);
});

test.each([
  ['<type>kiteboarding_v2</type>', 'kitesurf'],
  ['<type>wind_kite_surfing</type>', null],
  ['<name>Hyères Wind/Kite Surfing</name><type>wind_kite_surfing</type>', null],
  ['<type>stand_up_paddleboarding</type>', 'sup'],
  ['<name>Surf trip</name><type>Windsurfing</type>', 'windsurf'],
  ['<name>Evening wing foil</name><type>Other</type>', 'wingfoil'],
  ['<name>Planche\u00a0a\u0300 voile</name>', 'windsurf'],
  ['<name>Superb rowing to Wingate</name>', null],
])('reads the sport of %s as %s', (header, sport) => {
  expect(runSteps(readTrack(buildGpxTrack([FIXES], { header }))).sport).toBe(sport);
});

test.each([
  [{ sport: 44 }, 'kitesurf'],
  [{ sport: 43, sportName: 'Wingfoil' }, 'wingfoil'],
])('reads the FIT sport %j as %s', (options, sport) => {
  expect(runSteps(readTrack(buildFitTrack(FIXES, options))).sport).toBe(sport);
});

test.each([
  ['waypoints only', Buffer.from('<gpx><wpt lat="1" lon="2"/></gpx>'), 'noTrack'],
  ['one fix', buildGpxTrack([FIXES.slice(0, 1)]), 'noTrack'],
  ['an indoor activity', buildFitTrack(FIXES_WITHOUT_POSITION), 'noTrack'],
  ['empty times', buildGpxTrack([FIXES], { formatTime: () => '' }), 'noTimes'],
  ['equal times', buildGpxTrack([FIXES.map((fix) => ({ ...fix, time: 1e12 }))]), 'noTimes'],
  ['a TCX course', buildTcxTrack(FIXES, 'Course'), 'noTimes'],
  ['a FIT course', buildFitTrack(FIXES, { fileType: 6 }), 'noTimes'],
  [
    'over 24 hours',
    buildGpxTrack([FIXES, buildFixes({ startTime: RECORDING_START_TIME + 86_400_000 })]),
    'trackTooLong',
  ],
])('refuses %s', (_, bytes, reason) => {
  expect(getErrorReason(readTrack(bytes))).toBe(reason);
});

test('yields progress that increases from 0 to 1', () => {
  const progress = [
    ...readTrack(buildGpxTrack([buildFixes({ durationS: 3000, tackSeconds: 60 })])),
  ];
  expect(progress.length).toBeGreaterThan(20);
  expect([0, ...progress, 1]).toEqual([0, ...progress, 1].sort((a, b) => a - b));
});

import { packSession, unpackSession } from '@/stores/session-format';

import version2Record from '../fixtures/session-2/record.json';
import version3Record from '../fixtures/session-3/record.json';

test('a version 2 session opens whole, with no track and the nearest gauge', () => {
  const { data } = version2Record;
  expect(packSession(unpackSession(version2Record)).data).toEqual({
    ...data,
    spot: { ...data.spot, tideSource: null, tideShiftMinutes: 0 },
    track: null,
  });
});

test('a version 3 session opens whole', () => {
  expect(packSession(unpackSession(version3Record)).data).toEqual(version3Record.data);
});

test.each([{ distanceM: -1 }, { bestSpeedKt: 1e9 }, { startTime: 1e18 }, { path: '<svg>' }])(
  'a track with %j is rejected',
  (fields) => {
    const data = { ...version3Record.data, track: { ...version3Record.data.track, ...fields } };
    expect(() => unpackSession({ version: 3, data })).toThrow(/track/);
  },
);

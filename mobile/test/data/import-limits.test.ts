import { ACTIVITY_MAXIMUMS, createStartingActivity } from '@/domain/activity';
import { decodeExportFile, encodeExportFile } from '@/stores/export-file';

import { buildPersonalData } from '../helpers/personal-data-builders';

const exportedAt = '2026-06-16T12:00:00+02:00';
const JSON_TEXT = encodeExportFile({
  exportedAt: '2026-06-16T10:00:00Z',
  data: buildPersonalData(),
});

test('exportedAt may have an offset', () => {
  const text = encodeExportFile({ exportedAt, data: buildPersonalData() });
  expect(decodeExportFile(Buffer.from(text)).exportedAt).toBe(exportedAt);
});

test.each([
  ['little-endian', Buffer.from(`\uFEFF${JSON_TEXT}`, 'utf16le')],
  ['big-endian', Buffer.from(`\uFEFF${JSON_TEXT}`, 'utf16le').swap16()],
  ['without a BOM', Buffer.from(JSON_TEXT, 'utf16le')],
])('UTF-16 %s is named', (_title, bytes) => {
  expect(() => decodeExportFile(bytes)).toThrow('utf16');
});

test.each(Object.entries(ACTIVITY_MAXIMUMS))('an activity’s %s is at most %d', (field, maximum) => {
  const activities = [{ ...createStartingActivity('surf'), ...ACTIVITY_MAXIMUMS }];
  const json = JSON.parse(
    encodeExportFile({ exportedAt, data: buildPersonalData({ activities }) }),
  );
  const decodeFile = () => decodeExportFile(Buffer.from(JSON.stringify(json)));
  expect(decodeFile().data.activities).toEqual(activities);

  // A minimum above its own maximum would be refused even without a limit.
  const upperField = field.replace(/^(wind|swell)Min/, '$1Max');
  Object.assign(json.collections.activities.data[0], {
    [field]: maximum + 1,
    [upperField]: maximum + 1,
  });
  expect(decodeFile).toThrow('invalidRecord');
});

test.each([
  ['gear wind', /("gear":.*?"windMaxKt":)\d+/, '$11e9'],
  ['snapshot time', /("snapshot":\[\[)\d+/, '$11e18'],
  ['snapshot wind', /("snapshot":\[\[\d+,"\w+",)[\d.]+/, '$11e9'],
])('an out-of-range %s is refused', (_title, pattern, replacement) => {
  const text = JSON_TEXT.replace(pattern, replacement);
  expect(() => decodeExportFile(Buffer.from(text))).toThrow('invalidRecord');
});

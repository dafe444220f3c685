import { getInitialReportValues, reportFormSchema } from '@/lib/forms/report-form';

import { buildHour } from '../helpers/builders';
import { buildReportDraft } from '../helpers/report-builders';

function listInvalidFields(values: object): string[] {
  return reportFormSchema.safeParse(values).error?.issues.map(({ path }) => path.join()) ?? [];
}

test('the wind starts from the rounded forecast', () => {
  const values = getInitialReportValues(buildHour({ windKt: 19.6, gustKt: 24.2, dirDeg: 350 }));
  expect(values).toMatchObject({ windKt: 20, gustKt: 24, dirDeg: 0 });
});

test('without a forecast, every field but the comment must be entered', () => {
  expect(listInvalidFields(getInitialReportValues(undefined))).toEqual([
    'windKt',
    'gustKt',
    'dirDeg',
    'seaState',
    'currentFeel',
  ]);
});

test.each([
  [{ windKt: 0, gustKt: 0 }, []],
  [{ windKt: 100, gustKt: 150 }, []],
  [{ windKt: 101, gustKt: 120 }, ['windKt']],
  [{ gustKt: 151 }, ['gustKt']],
  [{ windKt: 20, gustKt: 19 }, ['gustKt']],
])('%j has the invalid fields %j', (overrides, expectedFields) => {
  expect(listInvalidFields(buildReportDraft(overrides))).toEqual(expectedFields);
});

test('the comment limit counts code points', () => {
  expect(listInvalidFields(buildReportDraft({ comment: '🌊'.repeat(200) }))).toEqual([]);
  expect(listInvalidFields(buildReportDraft({ comment: '🌊'.repeat(201) }))).toEqual(['comment']);
});

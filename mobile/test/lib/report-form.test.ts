import { convertToKnots } from '@/domain/units';
import { createFormatter } from '@/lib/formatter';
import { createReportFormSchema, getInitialReportValues } from '@/lib/forms/report-form';

import { buildHour } from '../helpers/builders';
import { formatter, listIssues, t } from '../helpers/form-issues';
import { METRIC_UNITS } from '../helpers/metric-units';
import { buildReportDraft } from '../helpers/report-builders';

const schema = createReportFormSchema(t, formatter);

function listInvalidFields(values: object): string[] {
  return schema.safeParse(values).error?.issues.map(({ path }) => path.join()) ?? [];
}

test('the wind starts from the rounded forecast', () => {
  const values = getInitialReportValues(buildHour({ windKt: 19.6, gustKt: 24.2, dirDeg: 350 }));
  expect(values).toMatchObject({ windKt: 20, gustKt: 24, dirDeg: 0 });
});

test('a gust equal to the displayed wind in km/h is stored as the wind', () => {
  const kmhSchema = createReportFormSchema(
    t,
    createFormatter(t, 'en', { ...METRIC_UNITS, speed: 'kmh' }),
  );
  const values = {
    ...buildReportDraft(),
    comment: '',
    windKt: 12,
    gustKt: convertToKnots(22, 'kmh'),
  };
  expect(kmhSchema.parse(values).gustKt).toBe(12);
});

test('without a forecast, every field but the comment must be entered', () => {
  expect(listIssues(schema, getInitialReportValues(undefined))).toEqual([
    'windKt: Set the wind, from 0 to 100 kt.',
    'gustKt: Set the gust, from the wind speed up to 150 kt.',
    'dirDeg: Choose where the wind comes from.',
    'seaState: Choose the sea state.',
    'currentFeel: Choose how strong the current feels.',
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

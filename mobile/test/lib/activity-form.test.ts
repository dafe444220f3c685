import { createStartingActivity, SPORTS } from '@/domain/activity';
import {
  applyActivityValues,
  createActivityFormSchema,
  getActivityValues,
  type ActivityFormValues,
} from '@/lib/forms/activity-form';

import { formatter, listIssues, t } from '../helpers/form-issues';

const schema = createActivityFormSchema(t, formatter, ['Big air']);

function getIssues(changes: Partial<ActivityFormValues>): string[] {
  const values = { ...getActivityValues(createStartingActivity('surf'), 'Surf'), ...changes };
  return listIssues(schema, values);
}

test.each(SPORTS)('an unchanged form returns the default %s activity', (sport) => {
  const activity = createStartingActivity(sport);
  const values = schema.parse(getActivityValues(activity, sport));
  expect(applyActivityValues(activity, values, sport)).toEqual(activity);
});

test.each<[Partial<ActivityFormValues>, string]>([
  [{ name: '  ' }, 'name: Give this activity a name.'],
  [{ name: 'a'.repeat(25) }, 'name: Use 24 characters or fewer.'],
  [{ name: 'bigair' }, 'name: You already have an activity called Big air.'],
  [{ onshoreWindMaxKt: null }, 'onshoreWindMaxKt: Enter a number from 0 to 70 kt.'],
  [{ windMinKt: 16 }, 'windMinKt: The minimum cannot be above the maximum.'],
  [{ swellMinM: 1.9 }, 'swellMinM: The minimum cannot be above the maximum.'],
  [{ windMaxKt: null }, 'windMaxKt: Enter a number from 0 to 70 kt.'],
  [{ windMaxKt: 71 }, 'windMaxKt: Enter a number from 0 to 70 kt.'],
  [{ rainMaxMmH: -1 }, 'rainMaxMmH: Enter a number from 0 to 50 mm/h.'],
  [{ dirsAllowed: [] }, 'dirsAllowed: Keep at least one direction.'],
])('rejects %j', (changes, expectedIssue) => {
  expect(getIssues(changes)).toEqual([expectedIssue]);
});

test.each<Partial<ActivityFormValues>>([
  { name: '🏄'.repeat(24) },
  { windMinKt: 15, windMaxKt: 15 },
  { hasSwellLimits: false, swellMinM: 9, swellMaxM: null },
])('accepts %j', (changes) => {
  expect(getIssues(changes)).toEqual([]);
});

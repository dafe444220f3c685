import { createStartingActivity, SPORTS } from '@/domain/activity';
import {
  activityFormSchema,
  applyFormValues,
  createFormValues,
  type ActivityFormValues,
} from '@/lib/forms/activity-form';

function getIssues(changes: Partial<ActivityFormValues>): string[] {
  const values = { ...createFormValues(createStartingActivity('surf'), 'Surf'), ...changes };
  const issues = activityFormSchema.safeParse(values).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

test.each(SPORTS)('an unchanged form returns the starting %s activity', (sport) => {
  const activity = createStartingActivity(sport);
  const values = activityFormSchema.parse(createFormValues(activity, sport));
  expect(applyFormValues(activity, values, sport)).toEqual(activity);
});

test.each<[Partial<ActivityFormValues>, string]>([
  [{ name: '  ' }, 'name: nameMissing'],
  [{ name: 'a'.repeat(25) }, 'name: nameTooLong'],
  [{ windMinKt: 16 }, 'windMinKt: aboveMaximum'],
  [{ swellMinM: 1.9 }, 'swellMinM: aboveMaximum'],
  [{ windMaxKt: null }, 'windMaxKt: outOfRange'],
  [{ windMaxKt: 71 }, 'windMaxKt: outOfRange'],
  [{ rainMaxMmH: -1 }, 'rainMaxMmH: outOfRange'],
])('refuses %j', (changes, expectedIssue) => {
  expect(getIssues(changes)).toEqual([expectedIssue]);
});

test.each<Partial<ActivityFormValues>>([
  { name: '🏄'.repeat(24) },
  { windMinKt: 15, windMaxKt: 15 },
  { hasSwellLimits: false, swellMinM: 9, swellMaxM: null },
])('accepts %j', (changes) => {
  expect(getIssues(changes)).toEqual([]);
});

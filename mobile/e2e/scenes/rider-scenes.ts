import { ALL_DAY } from '@/domain/planner/free-hours';

import type { Scene } from './scene';
import { chainSteps, closeDialog, openDialog, tapControl, waitForText } from './steps';

export const RIDER_SCENES: Scene[] = [
  {
    url: '/more/week',
    settings: { freeHours: { weekdays: { startHour: 17, endHour: 24 }, weekends: ALL_DAY } },
    states: {
      week: waitForText('week.freeHours'),
      'week-sheet': openDialog('week.weekdays'),
      'week-never': chainSteps(tapControl('week.span.never', 'radio'), closeDialog),
    },
  },
  {
    url: '/more/gear',
    states: {
      gear: waitForText('gear.coverage.edit'),
      'gear-gap': chainSteps(
        tapControl('sports.wingfoil', 'radio'),
        waitForText('gear.coverage.gaps'),
      ),
      'gear-empty': chainSteps(tapControl('sports.surf', 'radio'), waitForText('gear.empty.title')),
      'gear-form-error': chainSteps(
        tapControl('gear.add'),
        tapControl('gear.form.save'),
        waitForText('gear.form.nameMissing'),
      ),
    },
  },
  {
    url: '/session/new',
    states: {
      'session-form-gear': ({ page }) => page.getByRole('checkbox', { name: '9 m² kite' }).click(),
    },
  },
  { url: '/gear/sample-gear-0', states: { 'gear-edit': waitForText('gear.delete.action') } },
  {
    url: '/more/gear',
    activities: [],
    states: { 'gear-no-activities': waitForText('gear.noActivities.title') },
  },
];

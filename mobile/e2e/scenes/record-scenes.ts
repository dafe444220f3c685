import { markProvisional } from '../../test/helpers/log-builders';
import { buildSession } from '../../test/helpers/session-builders';
import type { Scene, Step } from './scene';
import {
  chainSteps,
  closeDialog,
  fillField,
  goOffline,
  openDialog,
  tapBack,
  tapControl,
  tapTestId,
  waitForRole,
  waitForSection,
  waitForTestId,
  waitForText,
} from './steps';

const openFirstChecklist: Step = ({ page }) => page.getByRole('button', { name: /kite/i }).click();

export const RECORD_SCENES: Scene[] = [
  {
    url: '/log',
    states: {
      log: waitForTestId('session-row'),
      session: chainSteps(tapTestId('session-row'), waitForTestId('snapshot-row')),
      'session-picker': chainSteps(
        tapControl('log.detail.compare'),
        waitForText('log.compare.pickSecond'),
      ),
      compare: chainSteps(
        ({ page }) =>
          page
            .getByRole('checkbox', { name: /Kerhillio/ })
            .first()
            .click(),
        waitForText('log.measures.duration'),
      ),
    },
  },
  {
    url: '/log/session-1',
    sessions: [buildSession({ start: '2026-06-07T12:00:00.000Z', snapshot: [] })],
    devState: { isOffline: true },
    states: {
      'session-without-conditions': waitForText('log.missing.fetch'),
      'session-delete-dialog': openDialog('log.detail.delete'),
      'session-edit': chainSteps(
        closeDialog,
        tapControl('actions.edit'),
        waitForText('sessionForm.save'),
      ),
    },
  },
  {
    url: '/log',
    sessions: [markProvisional(buildSession({ start: '2026-06-07T12:00:00.000Z' }))],
    devState: { isOffline: true },
    states: {
      'log-provisional': waitForText('log.provisional.label'),
      'session-provisional': chainSteps(
        tapTestId('session-row'),
        waitForText('log.provisional.message'),
      ),
    },
  },
  {
    url: '/session/new',
    states: {
      'session-form': waitForText('sessionForm.save'),
      'session-form-errors': chainSteps(
        fillField('sessionForm.endTime.date', '2026-06-01'),
        tapControl('sessionForm.save'),
        waitForText('sessionForm.errors.endNotAfterStart'),
      ),
    },
  },
  {
    url: '/more',
    states: {
      checklists: chainSteps(tapControl('checklists.title'), waitForText('checklists.progress')),
      checklist: chainSteps(openFirstChecklist, waitForText('checklists.resetTicks')),
      'checklist-edit': chainSteps(
        tapControl('checklists.edit'),
        waitForText('checklists.form.save'),
      ),
    },
  },
  {
    url: '/more/businesses',
    states: {
      businesses: waitForText('businesses.categories.schools'),
      'businesses-offline': chainSteps(goOffline, waitForText('businesses.offline')),
      'business-form': chainSteps(
        tapControl('businesses.add'),
        waitForText('businesses.form.save'),
      ),
    },
  },
  {
    url: '/business/sample-business-1',
    states: { 'business-edit': waitForText('businesses.form.editTitle') },
  },
  {
    url: '/more',
    activities: [],
    checklists: [],
    businesses: [],
    storage: {},
    states: {
      'activities-empty': chainSteps(
        tapControl('activities.title'),
        waitForText('activities.empty.title'),
      ),
      'businesses-empty': chainSteps(
        tapBack,
        tapControl('businesses.title'),
        waitForText('businesses.empty.title'),
      ),
      'news-empty': chainSteps(
        tapBack,
        tapControl('news.title'),
        waitForText('news.noSources.title'),
      ),
      'checklists-empty': chainSteps(
        tapBack,
        tapControl('checklists.title'),
        waitForText('checklists.empty.title'),
      ),
      'checklist-form-errors': chainSteps(
        tapControl('checklists.add'),
        tapControl('checklists.form.save'),
        waitForText('checklists.form.nameEmpty'),
      ),
    },
  },
  {
    url: '/more/activities',
    states: {
      activities: waitForText('activities.notSafetyLimits'),
      'activity-form': chainSteps(tapControl('activities.add'), waitForRole('switch')),
      'activity-duplicate-name': chainSteps(
        fillField('activities.form.name', 'kayak'),
        waitForText('activities.errors.nameTaken'),
      ),
      'activity-new-spots': chainSteps(
        fillField('activities.form.name', 'Big air'),
        tapControl('activities.form.save'),
        tapControl('activities.spots.all', 'checkbox'),
      ),
    },
  },
  {
    url: '/activity/windsurf',
    states: {
      'activity-edit': waitForRole('switch'),
      'activity-level': tapControl('activities.levels.beginner', 'radio'),
      'activity-spots': chainSteps(
        tapControl('activities.spots.title'),
        waitForText('activities.spots.question'),
      ),
    },
  },
  {
    url: '/activity/surf?section=onshoreWind',
    states: { 'activity-onshore-link': waitForSection },
  },
  { url: '/activity/kitesurf?section=gusts', states: { 'activity-gusts-link': waitForSection } },
];

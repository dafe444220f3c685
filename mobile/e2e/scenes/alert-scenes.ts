import { DEFAULT_ALERT_SETTINGS } from '@/domain/alerts/alert';

import { DEV_NOTIFICATIONS_KEY } from '../../dev/dev-state';
import type { Scene, Step } from './scene';
import { chainSteps, tapControl, waitForTestId, waitForText } from './steps';

const ALERTS_ON = { alerts: { ...DEFAULT_ALERT_SETTINGS, isEveningOn: true, isChangeOn: true } };

const openInfo: Step = async ({ page, t }) => {
  await page
    .getByRole('button', { name: t('actions.about', { title: t('alerts.title') }) })
    .click();
  await page.getByRole('dialog').waitFor();
};

export const ALERT_SCENES: Scene[] = [
  {
    url: '/planner',
    settings: { alerts: DEFAULT_ALERT_SETTINGS },
    states: {
      'alerts-offer': waitForText('alerts.offer.message'),
      'alerts-on': chainSteps(tapControl('alerts.offer.accept'), waitForTestId('alert-row')),
      'alerts-info': openInfo,
    },
  },
  {
    url: '/more/week',
    spots: [],
    storage: { [DEV_NOTIFICATIONS_KEY]: { promptAnswer: 'denied' } },
    states: {
      'alerts-refused': chainSteps(
        tapControl('alerts.evening.title', 'switch'),
        waitForText('alerts.notices.denied'),
      ),
    },
  },
  {
    url: '/more/week',
    settings: ALERTS_ON,
    devState: { constantWeather: { windKt: 45 } },
    states: {
      'alerts-imported': waitForText('alerts.notices.undetermined'),
      'alerts-none': chainSteps(
        tapControl('alerts.notices.allow'),
        waitForText('alerts.scheduled.none'),
      ),
    },
  },
];

import { createTideRule } from '@/domain/tides/tide-rule';

import { buildSpot } from '../../test/helpers/builders';
import type { Scene, Step } from './scene';
import {
  chainSteps,
  closeDialog,
  goOffline,
  openDialog,
  tapControl,
  tapTab,
  tapTestId,
  waitForContent,
  waitForRole,
  waitForTestId,
  waitForText,
} from './steps';

const waitForSpots = chainSteps(waitForTestId('spot-card'), waitForContent);
const waitForForecast = chainSteps(waitForTestId('models-card'), waitForContent);

function selectDay(index: number): Step {
  return ({ page, t }) =>
    page
      .getByRole('tablist', { name: t('forecast.days.label') })
      .getByRole('tab')
      .nth(index)
      .click();
}

function scrollTo(testId: string): Step {
  return ({ page }) =>
    page
      .getByTestId(testId)
      .first()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export const FORECAST_SCENES: Scene[] = [
  {
    url: '/forecast',
    states: {
      forecast: waitForForecast,
      'forecast-later-day': selectDay(4),
      'forecast-model-menu': tapControl('forecast.model'),
      'spot-picker-sheet': chainSteps(
        tapControl('forecast.model'),
        openDialog('forecast.switchSpot'),
      ),
      'card-info-sheet': chainSteps(closeDialog, openDialog('actions.about')),
      'verdict-sheet': chainSteps(closeDialog, tapTestId('hour-row', 1), waitForRole('dialog')),
      'forecast-hours': chainSteps(closeDialog, scrollTo('hour-row')),
      'forecast-models': scrollTo('models-card'),
      'data-sources-sheet': openDialog('forecast.credits.title'),
    },
  },
  {
    url: '/forecast',
    states: {
      'forecast-offline': chainSteps(
        waitForForecast,
        goOffline,
        waitForText('forecast.freshness.offline'),
      ),
    },
  },
  {
    // Without a window, Spots downloads no model to rate it.
    devState: { constantWeather: { windKt: 6 } },
    states: {
      'forecast-model-fallback': chainSteps(
        waitForSpots,
        goOffline,
        tapTab('forecast'),
        tapControl('forecast.model'),
        tapControl('models.arome', 'radio'),
        waitForText('forecast.fallback.offline'),
      ),
    },
  },
  {
    url: '/forecast',
    spots: [
      buildSpot({
        activityIds: ['surf'],
        note: 'Oyster beds to the east',
        tideRule: createTideRule('high'),
      }),
    ],
    states: {
      'forecast-surf': waitForForecast,
      'verdict-sheet-surf': chainSteps(tapTestId('hour-row', 1), waitForRole('dialog')),
    },
  },
  {
    url: '/forecast',
    devState: { constantWeather: { windKt: 6, hasThunder: true } },
    states: { 'forecast-no-day': chainSteps(waitForForecast, waitForText('forecast.answer.no')) },
  },
  {
    url: '/forecast',
    spots: [buildSpot({ activityIds: [], isFlatWater: true })],
    states: { 'forecast-no-activities': waitForForecast },
  },
];

import { createTideRule } from '@/domain/tides/tide-rule';

import { buildSpot } from '../../test/helpers/builders';
import type { Scene } from './scene';
import {
  chainSteps,
  closeDialog,
  goOffline,
  openDialog,
  tapTestId,
  waitForContent,
  waitForRole,
  waitForTestId,
  waitForText,
} from './steps';

const waitForSpots = chainSteps(waitForTestId('spot-card'), waitForContent);
const waitForForecast = chainSteps(waitForTestId('models-card'), waitForContent);

export const FORECAST_SCENES: Scene[] = [
  {
    url: '/forecast',
    states: {
      forecast: waitForForecast,
      'spot-picker-sheet': openDialog('forecast.switchSpot'),
      'card-info-sheet': chainSteps(closeDialog, openDialog('actions.about')),
      'verdict-sheet': chainSteps(closeDialog, tapTestId('hour-row', 1), waitForRole('dialog')),
      'data-sources-sheet': chainSteps(closeDialog, openDialog('forecast.credits.title')),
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
    states: {
      'forecast-model-fallback': chainSteps(
        waitForSpots,
        goOffline,
        tapTestId('spot-card', 2),
        ({ page }) => page.getByRole('radio', { name: 'AROME' }).click(),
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
];

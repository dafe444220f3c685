import { buildSpot } from '../../test/helpers/builders';
import type { Scene } from './scene';
import {
  chainSteps,
  goOffline,
  waitForContent,
  waitForSkeleton,
  waitForTestId,
  waitForText,
} from './steps';

const waitForPlanner = chainSteps(waitForTestId('planner-row'), waitForContent);

export const PLANNER_SCENES: Scene[] = [
  {
    url: '/planner',
    states: {
      planner: waitForPlanner,
      'planner-offline': chainSteps(goOffline, waitForText('forecast.freshness.offline')),
    },
  },
  {
    url: '/planner',
    devState: { serviceModes: { weather: 'pending', marine: 'pending' } },
    states: { 'planner-loading': waitForSkeleton },
  },
  {
    url: '/planner',
    devState: { serviceModes: { weather: 'failing' } },
    states: { 'planner-error': waitForText('forecast.failed.message') },
  },
  {
    url: '/planner',
    devState: { serviceModes: { marine: 'failing' } },
    states: { 'planner-sea-missing': waitForPlanner },
  },
  {
    url: '/planner',
    spots: [buildSpot()],
    devState: { constantWeather: { windKt: 5 } },
    states: { 'planner-no-window': waitForText('planner.noWindow.title') },
  },
];

import { buildSpot } from '../../test/helpers/builders';
import type { Scene } from './scene';
import {
  chainSteps,
  closeDialog,
  goOffline,
  tapControl,
  tapTestId,
  waitForContent,
  waitForSkeleton,
  waitForTestId,
  waitForText,
} from './steps';

const waitForPlanner = chainSteps(waitForTestId('planner-row'), waitForContent);
const openWindow = chainSteps(tapTestId('window-row'), waitForText('windows.models.title'));

const NEVER = { startHour: 0, endHour: 0 };

export const PLANNER_SCENES: Scene[] = [
  {
    url: '/planner',
    states: {
      planner: waitForPlanner,
      'window-sheet': openWindow,
      'window-sheet-seen': chainSteps(closeDialog, openWindow, waitForText('windows.change.since')),
      'window-sheet-checklists': chainSteps(
        tapControl('windows.sheet.pack'),
        waitForText('windows.sheet.chooseChecklist'),
      ),
      'planner-all-windows': chainSteps(closeDialog, tapControl('planner.windows.showAll')),
      'planner-offline': chainSteps(
        tapControl('planner.windows.showBest'),
        goOffline,
        waitForText('forecast.freshness.offline'),
      ),
      'window-sheet-offline': openWindow,
    },
  },
  {
    url: '/planner?activityId=surf',
    states: { 'planner-surf': waitForPlanner, 'window-sheet-surf': openWindow },
  },
  {
    url: '/planner',
    settings: { freeHours: { weekdays: NEVER, weekends: NEVER } },
    states: { 'planner-not-free': waitForText('planner.notFree.title') },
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

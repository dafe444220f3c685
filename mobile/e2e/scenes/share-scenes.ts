import { DAY_MS, HOUR_MS } from '@/domain/time';
import { getShareLink, type SharedSession } from '@/lib/share-link';
import { getWindowPath } from '@/lib/window-path';

import { SCENE_NOW, type Scene } from './scene';
import { chainSteps, closeDialog, tapControl, waitForContent, waitForText } from './steps';

/** Tomorrow from 14:00 to 17:00. */
const START = Date.parse('2026-06-10T12:00:00Z');
const SPAN = { start: START, end: START + 3 * HOUR_MS };
const PAST_SPAN = { start: SCENE_NOW - DAY_MS, end: SCENE_NOW - HOUR_MS };
const TARGET = { spotId: 'spot-0', activityId: 'kitesurf', ...SPAN };

function getSharePath(overrides: Partial<SharedSession>): string {
  const spot = { name: 'Sainte-Barbe', lat: 47.5955, lon: -3.1555 };
  const link = getShareLink({ ...spot, sport: 'wingfoil', ...SPAN, ...overrides });
  return link.replace('shorecall:/', '');
}

export const SHARE_SCENES: Scene[] = [
  {
    url: getWindowPath(TARGET),
    devState: { constantWeather: { windKt: 20 } },
    states: {
      'link-window': chainSteps(waitForText('share.calendar'), waitForContent),
      'link-window-day': closeDialog,
    },
  },
  {
    url: getWindowPath(TARGET),
    devState: { constantWeather: { windKt: 5 } },
    states: { 'link-window-gone': chainSteps(waitForText('windows.sheet.gone'), waitForContent) },
  },
  {
    url: getWindowPath({ ...TARGET, spotId: 'deleted' }),
    states: { 'link-no-spot': waitForText('share.noSpot.title') },
  },
  {
    url: getSharePath(PAST_SPAN),
    states: {
      'link-past': waitForText('share.past.title'),
      'link-spot-form': chainSteps(
        tapControl('share.addSpot'),
        waitForText('share.prefilled'),
        waitForContent,
      ),
    },
  },
  {
    url: getSharePath({}).slice(0, -20),
    states: { 'link-damaged': waitForText('share.damaged.truncated') },
  },
];

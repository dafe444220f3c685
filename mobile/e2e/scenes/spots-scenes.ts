import { createTideRule } from '@/domain/tides/tide-rule';

import { buildSpot } from '../../test/helpers/builders';
import type { Scene } from './scene';
import {
  chainSteps,
  goOffline,
  tapControl,
  waitForContent,
  waitForRole,
  waitForSkeleton,
  waitForTestId,
  waitForText,
} from './steps';

const waitForSpots = chainSteps(waitForTestId('spot-week'), waitForContent);
const GAVRES = { id: 'spot-2', name: 'Gâvres', lat: 47.703, lon: -3.333, order: 1 };

export const SPOTS_SCENES: Scene[] = [
  {
    states: {
      spots: waitForSpots,
      'spots-offline': chainSteps(goOffline, waitForText('forecast.freshness.offline')),
    },
  },
  {
    spots: [
      buildSpot({ name: 'La Torche', lat: 47.838, lon: -4.354, activityIds: ['surf'] }),
      buildSpot({ ...GAVRES, name: 'Scheveningen Noord', tideRule: createTideRule('high') }),
    ],
    settings: { clock: '12h' },
    states: { 'spots-surf-and-tide': chainSteps(waitForSpots, waitForText('spots.tide.end')) },
  },
  {
    devState: { serviceModes: { weather: 'pending', marine: 'pending', reports: 'pending' } },
    states: { 'spots-loading': waitForSkeleton },
  },
  {
    devState: { serviceModes: { marine: 'pending' }, constantWeather: { windKt: 20 } },
    states: { 'spots-sea-loading': waitForText('spots.chip.pending') },
  },
  {
    devState: { serviceModes: { weather: 'failing' } },
    states: { 'spots-error': waitForText('forecast.failed.title') },
  },
  {
    devState: { isOffline: true },
    states: { 'spots-offline-uncached': waitForText('forecast.offline.title') },
  },
  {
    spots: [
      buildSpot({ lat: 47.5505, lon: -3.1335, orientationDeg: null }),
      buildSpot({ ...GAVRES, isPaused: true }),
    ],
    devState: { constantWeather: { windKt: 15, gustKt: 35, hasFog: true } },
    states: {
      'spots-two-sides': chainSteps(waitForSpots, waitForText('spots.stops.offshore')),
      'verdict-sheet-stops': chainSteps(tapControl('verdict.chip'), waitForRole('dialog')),
    },
  },
  {
    spots: [buildSpot({ favourite: true, orientationDeg: null })],
    devState: {
      constantWeather: { windKt: 34, gustKt: 48, hasThunder: true },
      serviceModes: { marine: 'failing' },
    },
    states: { 'spots-safety-stop': chainSteps(waitForSpots, waitForText('spots.stops.thunder')) },
  },
  {
    spots: [buildSpot({ isPaused: true }), buildSpot({ ...GAVRES, activityIds: [] })],
    states: {
      'spots-paused-and-no-activities': chainSteps(waitForSpots, waitForText('spots.noActivities')),
    },
  },
  {
    spots: [buildSpot({ name: 'Le Jaï', lat: 43.43, lon: 5.17, orientationDeg: null })],
    devState: { constantWeather: { windKt: 20 } },
    states: {
      'spots-shore-missing': chainSteps(waitForSpots, waitForText('spots.shoreUncertain.missing')),
      'verdict-sheet-shore-unknown': chainSteps(tapControl('verdict.chip'), waitForRole('dialog')),
    },
  },
  {
    spots: [
      buildSpot({ name: 'Étang de l’Or', lat: 43.575, lon: 4.03, orientationDeg: null }),
      buildSpot({ ...GAVRES, name: 'Zürich', lat: 47.354, lon: 8.55, orientationDeg: null }),
    ],
    devState: { constantWeather: { windKt: 20, dirDeg: 180 } },
    states: {
      'spots-shore-distant-and-rough': chainSteps(
        waitForText('spots.shoreUncertain.distant'),
        waitForText('spots.shoreUncertain.rough'),
      ),
      'spot-form-shore-distant': chainSteps(
        tapControl('spots.setOrientation'),
        waitForText('spotForm.shore.movePin'),
      ),
    },
  },
  { spots: [], sessions: [], states: { 'spots-empty': waitForText('spots.empty.title') } },
];

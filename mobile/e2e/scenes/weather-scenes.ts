import { buildSpot } from '../../test/helpers/builders';
import type { Scene } from './scene';
import {
  chainSteps,
  closeDialog,
  goOffline,
  openDialog,
  tapControl,
  tapTab,
  waitForSkeleton,
  waitForTestId,
  waitForText,
} from './steps';

export const WEATHER_SCENES: Scene[] = [
  {
    states: {
      community: chainSteps(tapTab('community'), waitForTestId('report-card')),
      'community-flag-dialog': openDialog('community.flag.label'),
      'community-offline': chainSteps(
        closeDialog,
        goOffline,
        waitForText('forecast.freshness.offline'),
      ),
      'community-flag-unsent': chainSteps(
        openDialog('community.flag.label'),
        tapControl('community.flag.confirm'),
        waitForText('community.flag.unsent'),
      ),
      'forecast-reports-cached': chainSteps(tapTab('forecast'), ({ page }) =>
        page.getByTestId('report-row').last().scrollIntoViewIfNeeded(),
      ),
    },
  },
  {
    url: '/community',
    spots: [buildSpot(), buildSpot({ id: 'nearby', name: 'Les Sables', lat: 47.565, order: 1 })],
    states: { 'community-all-spots': waitForText('community.alsoNear') },
  },
  {
    url: '/forecast',
    devState: { serviceModes: { weather: 'pending', marine: 'pending', reports: 'pending' } },
    states: {
      'forecast-loading': waitForSkeleton,
      'community-loading': chainSteps(tapTab('community'), waitForSkeleton),
    },
  },
  {
    devState: { serviceModes: { weather: 'failing', reports: 'failing' } },
    states: {
      'forecast-error': chainSteps(tapTab('forecast'), waitForText('forecast.failed.message')),
      'community-error': chainSteps(
        tapTab('community'),
        waitForText('community.unavailable.title'),
      ),
    },
  },
  {
    devState: { isOffline: true },
    states: {
      'forecast-offline-uncached': chainSteps(
        tapTab('forecast'),
        waitForText('forecast.offline.message'),
      ),
    },
  },
  {
    spots: [buildSpot({ favourite: true, orientationDeg: null })],
    devState: {
      hasSampleReports: false,
      constantWeather: { windKt: 34, gustKt: 48, hasThunder: true },
      serviceModes: {
        marine: 'failing',
        land: 'failing',
        stations: 'failing',
        airfields: 'failing',
      },
    },
    states: {
      'forecast-card-errors': chainSteps(tapTab('forecast'), waitForText('beacons.failure.all')),
      'community-no-reports': chainSteps(
        tapTab('community'),
        waitForText('community.noReports.title'),
      ),
    },
  },
  {
    spots: [],
    sessions: [],
    states: {
      'forecast-empty': chainSteps(tapTab('forecast'), waitForText('forecast.empty.title')),
      'community-empty': chainSteps(tapTab('community'), waitForText('community.noSpots.title')),
      'log-empty': chainSteps(tapTab('log'), waitForText('log.empty.title')),
    },
  },
  {
    url: '/report',
    devState: { serviceModes: { reports: 'failing' } },
    states: {
      'report-form': waitForText('reportForm.fromForecast'),
      'report-form-errors': chainSteps(
        tapControl('reportForm.send'),
        waitForText('reportForm.errors.incomplete'),
      ),
      'report-form-failed': chainSteps(
        tapControl('community.seaStates.chop', 'radio'),
        tapControl('community.currentLevel', 'radio'),
        tapControl('reportForm.send'),
        waitForText('reportForm.failed'),
      ),
    },
  },
  {
    url: '/report',
    devState: { losesFirstPostResponse: true },
    states: {
      'report-form-sent-earlier': chainSteps(
        waitForText('reportForm.fromForecast'),
        tapControl('community.seaStates.chop', 'radio'),
        tapControl('community.currentLevel', 'radio'),
        tapControl('reportForm.send'),
        waitForText('reportForm.failed'),
        tapControl('community.seaStates.big', 'radio'),
        tapControl('reportForm.retry'),
        waitForText('reportForm.sentEarlier'),
      ),
    },
  },
  {
    url: '/report',
    devState: { isLocationDenied: true },
    states: { 'report-form-denied': waitForText('reportForm.denied') },
  },
];

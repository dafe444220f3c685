import { buildSpot } from '../../test/helpers/builders';
import type { Scene, Step } from './scene';
import { chainSteps, fillField, openDialog, tapControl, waitForRole, waitForText } from './steps';

const LAGOON_SPOT = buildSpot({
  name: 'Gâvres',
  lat: 47.703,
  lon: -3.333,
  orientationDeg: null,
  isFlatWater: true,
  tideRule: { stage: 'high', minutesBefore: 120, minutesAfter: 150 },
  windSectors: [180, 225, 270],
  isOffshoreSafe: true,
  note: 'Oyster beds to the east',
});

function enterPosition(pairText: string): Step {
  return fillField('position.latitude.label', pairText);
}

export const SPOT_FORM_SCENES: Scene[] = [
  {
    url: '/spot/new',
    spots: [],
    states: {
      'spot-form': waitForText('spotForm.shore.noPin.title'),
      'spot-form-errors': chainSteps(
        fillField('position.latitude.label', '95'),
        tapControl('spotForm.save'),
        waitForText('position.latitude.outOfRange'),
      ),
      'spot-form-open-sea': chainSteps(
        fillField('spotForm.name.label', 'Kerhillio'),
        enterPosition('47.609, -3.166'),
        waitForText('spotForm.shore.sea'),
      ),
      'spot-form-full-screen-map': chainSteps(
        openDialog('position.expand'),
        waitForText('position.fullScreenTitle'),
      ),
      'spot-form-dial': chainSteps(
        tapControl('position.done'),
        tapControl('spotForm.shore.adjust'),
        waitForRole('slider'),
      ),
      'discard-dialog': openDialog('actions.cancel'),
    },
  },
  {
    url: '/spot/new',
    states: {
      'spot-form-two-sided': chainSteps(
        enterPosition('47.5505, -3.1335'),
        waitForText('spotForm.shore.twoSided.title'),
      ),
      'spot-form-side-chosen': chainSteps(
        ({ page }) => page.getByRole('radio').first().click(),
        tapControl('spotForm.shore.adjust'),
        waitForText('spotForm.shore.useEstimate'),
      ),
      'spot-form-moved-inland': chainSteps(
        tapControl('spotForm.shore.hideDial'),
        enterPosition('45.76, 4.84'),
        waitForText('spotForm.shore.inland.title'),
      ),
      'spot-form-lake': chainSteps(
        enterPosition('46.51, 6.61'),
        waitForText('spotForm.shore.checkLake'),
      ),
      'spot-form-lake-rough': chainSteps(
        enterPosition('47.354, 8.55'),
        waitForText('spotForm.shore.rough.message'),
      ),
    },
  },
  {
    url: '/spot/new',
    devState: { isBundledDataUnreadable: true },
    states: {
      'spot-form-shore-unreadable': chainSteps(
        enterPosition('47.609, -3.166'),
        waitForText('spotForm.shore.failed.title'),
      ),
    },
  },
  {
    url: '/spot/spot-0',
    states: {
      'spot-edit': waitForText('spotForm.editTitle'),
      'spot-rules-default': chainSteps(
        tapControl('spotForm.rules.title'),
        waitForText('spotForm.sectors.swell'),
      ),
    },
  },
  {
    url: `/spot/${LAGOON_SPOT.id}?section=tide`,
    spots: [LAGOON_SPOT],
    states: {
      'spot-rules': waitForText('spotForm.sectors.swell'),
      'spot-form-enclosed': chainSteps(
        tapControl('actions.back'),
        waitForText('spotForm.shore.enclosed.title'),
      ),
    },
  },
];

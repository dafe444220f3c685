import { expect } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import { buildSpot } from '../../test/helpers/builders';
import { buildPlaces } from '../../test/helpers/place-builders';
import { buildGpxPlaces } from '../../test/helpers/place-file-builders';
import { chooseFile } from '../support/choose-file';
import type { Scene, Step } from './scene';
import {
  chainSteps,
  fillField,
  openFileChooser,
  tapControl,
  waitForRole,
  waitForText,
} from './steps';

const url = '/more';
const BEACHES = [
  { name: 'La Torche', lat: 47.8405, lon: -4.349 },
  { name: 'Le Dossen', lat: 48.7005, lon: -4.0625 },
  { name: 'Gâvres, the car park behind the oyster beds', lat: 47.703, lon: -3.333 },
  { name: 'Penthièvre', lat: 47.549, lon: -3.1335 },
  { name: 'Erdeven', lat: 47.6095, lon: -3.1665 },
];

function pickFile(key: ParseKeys, content: string, name = 'Brittany kite.gpx'): Step {
  return (context) => chooseFile(context.page, () => tapControl(key)(context), name, content);
}

const waitForShore: Step = ({ page }) =>
  expect(page.getByTestId('spot-candidates').getByTestId('coast-land').first()).toBeAttached();

export const SPOT_IMPORT_SCENES: Scene[] = [
  {
    url,
    spots: [buildSpot({ name: 'Kerhillio', lat: 47.609, lon: -3.166 })],
    sessions: [],
    states: {
      'spot-import-reading': chainSteps(
        openFileChooser('spotImport.open'),
        waitForRole('progressbar'),
      ),
      'spot-import-start': chainSteps(
        tapControl('imports.stop'),
        waitForText('spotImport.intro.title'),
      ),
      'spot-import-error': chainSteps(
        pickFile('imports.pick', 'Buy wax'),
        waitForText('imports.failures.unsupportedFormat.title'),
      ),
      'spot-import-list': chainSteps(
        pickFile('imports.pickAnother', buildGpxPlaces(BEACHES, 1)),
        waitForShore,
      ),
    },
  },
  {
    url,
    spots: [],
    sessions: [],
    states: {
      'spot-import-many': chainSteps(
        pickFile('spotImport.open', buildGpxPlaces([...BEACHES, ...buildPlaces(120)])),
        waitForText('spotImport.order.phone'),
      ),
      'spot-import-at-limit': chainSteps(
        tapControl('spotImport.selectAll'),
        fillField('spotImport.filter', 'r'),
        waitForShore,
      ),
      'spot-import-no-match': chainSteps(
        fillField('spotImport.filter', 'Tarifa'),
        waitForText('spotImport.noMatch'),
      ),
    },
  },
  {
    spots: [],
    sessions: [],
    states: {
      'restore-error': chainSteps(
        pickFile('spotImport.restore', '', 'backup.json'),
        waitForText('data.import.problems.empty'),
      ),
      'restore-reading': chainSteps(
        openFileChooser('imports.pickAnother'),
        waitForText('spotImport.restoreIntro'),
      ),
    },
  },
];

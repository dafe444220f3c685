import type { ParseKeys } from 'i18next';

import { buildSession, buildTrack } from '../../test/helpers/session-builders';
import { buildTrackGpx, TRACK_START_TIME } from '../../test/helpers/track-file';
import { chooseFile } from '../support/choose-file';
import { SCENE_NOW, type Scene, type Step } from './scene';
import { chainSteps, openFileChooser, tapControl, waitForRole, waitForText } from './steps';

const SESSION = buildSession({ spotId: 'deleted-spot', start: '2026-06-08T12:00:00.000Z' });

function pickFile(contents: string, buttonKey: ParseKeys = 'imports.pickAnother'): Step {
  return (context) =>
    chooseFile(context.page, () => tapControl(buttonKey)(context), 'track.gpx', contents);
}

export const TRACK_IMPORT_SCENES: Scene[] = [
  {
    url: '/log',
    sessions: [],
    states: {
      'track-import-entry': waitForText('trackImport.action'),
      'track-import-reading': chainSteps(
        openFileChooser('trackImport.action'),
        waitForRole('progressbar'),
      ),
      'track-import': chainSteps(tapControl('imports.stop'), waitForText('imports.pick')),
      'track-import-error': chainSteps(
        pickFile('{}', 'imports.pick'),
        waitForText('imports.failures.unsupportedFormat.title'),
      ),
      'track-import-future': chainSteps(
        pickFile(buildTrackGpx({ startTime: SCENE_NOW })),
        waitForText('trackImport.future.title'),
      ),
      'track-import-form': chainSteps(pickFile(buildTrackGpx()), waitForText('sessionForm.save')),
    },
  },
  {
    url: '/log',
    sessions: [SESSION],
    states: {
      'track-import-overlap': chainSteps(
        pickFile(buildTrackGpx({ start: { lat: 50.585, lon: -2.43 } }), 'trackImport.action'),
        waitForText('trackImport.withoutTrack.title'),
      ),
      'track-import-no-spot': chainSteps(
        tapControl('trackImport.createSession'),
        waitForText('trackImport.noSpot.message'),
      ),
      'track-import-spot-form': chainSteps(
        tapControl('trackImport.noSpot.add'),
        waitForText('trackImport.spotPrefilled'),
      ),
    },
  },
  {
    url: '/log',
    sessions: [{ ...SESSION, track: buildTrack({ startTime: TRACK_START_TIME }) }],
    states: {
      'track-import-duplicate': chainSteps(
        pickFile(buildTrackGpx(), 'trackImport.action'),
        waitForText('trackImport.duplicate.title'),
      ),
      'track-edit': chainSteps(
        tapControl('trackImport.openSession'),
        tapControl('actions.edit'),
        waitForText('sessionForm.track.remove'),
      ),
      'track-edit-removed': chainSteps(
        tapControl('sessionForm.track.remove'),
        waitForText('sessionForm.track.removed'),
      ),
    },
  },
];

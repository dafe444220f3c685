import { parseISO } from 'date-fns/parseISO';

import { parseFilePosition } from './file-position';
import type { ImportSteps } from './import-file';
import { addFix, createRecording, discardTimes, type Recording } from './recording';
import { findSport } from './sport-name';
import { findChild, getChildText, parseXml } from './xml-stream';

/** Returns NaN unless `text` has a date and a time. GPX and TCX times with no offset are in UTC. */
function parseTime(text = ''): number {
  const match = /^(\d{4}-\d\d-\d\d[T ][\d:.,]+) ?(Z|[+-][\d:]+)?$/.exec(text.toUpperCase());
  return match ? parseISO(`${match[1]}${match[2] ?? 'Z'}`).getTime() : NaN;
}

/** Reads the track points of a GPX or TCX file. */
export function* readXmlRecording(bytes: Uint8Array): ImportSteps<Recording> {
  const recording = createRecording();
  yield* parseXml(bytes, {
    gpx: {
      trkpt(point) {
        const position = parseFilePosition(point.attributes.lat, point.attributes.lon);
        addFix(recording, position, parseTime(getChildText(point, 'time')));
      },
      // A route is a plan, so its times are not those of a session.
      rtept: () => recording.untimedCount++,
      trk(track) {
        recording.sport ??=
          findSport(getChildText(track, 'type')) ?? findSport(getChildText(track, 'name'));
      },
    },
    TrainingCenterDatabase: {
      Trackpoint(point) {
        const element = findChild(point, 'Position');
        const position = parseFilePosition(
          getChildText(element, 'LatitudeDegrees'),
          getChildText(element, 'LongitudeDegrees'),
        );
        addFix(recording, position, parseTime(getChildText(point, 'Time')));
      },
      Course: () => discardTimes(recording),
      Activity(activity) {
        recording.sport ??= findSport(activity.attributes.Sport);
      },
    },
  });
  return recording;
}

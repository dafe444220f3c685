import { parseISO } from 'date-fns/parseISO';

import type { Sport } from '../activity';
import { parseFilePosition } from './file-position';
import type { ImportSteps } from './import-file';
import { addFix, createRecording, type Recording } from './recording';
import { findChild, getChildText, parseXml } from './xml-stream';

/** The first match applies: "kitesurfing" also contains "surf". */
const SPORT_PATTERNS: [Sport, RegExp][] = [
  ['kitesurf', /\bkite/],
  ['wingfoil', /\bwing( ?(foil|surf)|ing\b|\b)/],
  ['windsurf', /\bwind ?(surf|foil)|planche [aà] voile/],
  ['sup', /\bsup\b|stand ?up ?paddl|paddle ?board/],
  ['surf', /\bsurf(ing)?\b/],
  ['kayak', /\bkayak/],
  ['sailing', /\bsail(ing)?\b|\bvoile\b/],
  ['hiking', /\bhik(e|ing)\b|\brando/],
];

function findSport(text = ''): Sport | null {
  const words = text.toLowerCase().replace(/[_-]/g, ' ');
  return SPORT_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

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
      Activity(activity) {
        recording.sport ??= findSport(activity.attributes.Sport);
      },
    },
  });
  return recording;
}

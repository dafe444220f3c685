import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';

import type { Sport } from '../activity';
import { parseFilePosition } from './file-position';
import { parseFit, readFieldBytes, readInt32Field, type FitMessage } from './fit-stream';
import type { ImportSteps } from './import-file';
import { addFix, createRecording, discardTimes, type Recording } from './recording';
import { findSport } from './sport-name';

/** The numbers of messages and of their fields, from the FIT profile. */
const FILE_ID = { message: 0, type: 0 };
const SPORT = { message: 12, name: 3 };
const SESSION = { message: 18, sport: 5 };
const RECORD = { message: 20, lat: 0, lon: 1 };

const COURSE_FILE_TYPE = 6;
const SPORTS_BY_NUMBER: Record<number, Sport> = {
  17: 'hiking',
  32: 'sailing',
  37: 'sup',
  38: 'surf',
  41: 'kayak',
  43: 'windsurf',
  44: 'kitesurf',
};

const FIT_EPOCH_MS = Date.UTC(1989, 11, 31);
/** A smaller timestamp counts the seconds since the device started. */
const MIN_ABSOLUTE_TIMESTAMP = 0x10000000;
const INVALID_SEMICIRCLES = 0x7fffffff;
const DEGREES_PER_SEMICIRCLE = 180 / 2 ** 31;

function readDegrees(message: FitMessage, fieldNumber: number): number {
  const semicircles = readInt32Field(message, fieldNumber) ?? INVALID_SEMICIRCLES;
  return semicircles === INVALID_SEMICIRCLES ? NaN : semicircles * DEGREES_PER_SEMICIRCLE;
}

function readTime({ timestamp = 0 }: FitMessage): number {
  return timestamp < MIN_ABSOLUTE_TIMESTAMP ? NaN : FIT_EPOCH_MS + timestamp * 1000;
}

export function* readFitRecording(bytes: Uint8Array): ImportSteps<Recording> {
  const recording = createRecording();
  let isCourse = false;
  yield* parseFit(bytes, (message) => {
    switch (message.definition.messageNumber) {
      case RECORD.message: {
        const lat = readDegrees(message, RECORD.lat);
        const lon = readDegrees(message, RECORD.lon);
        addFix(recording, parseFilePosition(lat, lon), readTime(message));
        break;
      }
      case FILE_ID.message:
        isCourse = readFieldBytes(message, FILE_ID.type)[0] === COURSE_FILE_TYPE;
        break;
      case SPORT.message: {
        // The name has precedence: riders record wingfoiling in a renamed profile of another sport.
        const [name] = isomorphicDecode(readFieldBytes(message, SPORT.name)).split('\0');
        recording.sport = findSport(name) ?? recording.sport;
        break;
      }
      case SESSION.message:
        recording.sport ??=
          SPORTS_BY_NUMBER[readFieldBytes(message, SESSION.sport)[0] ?? 0] ?? null;
    }
  });
  if (isCourse) discardTimes(recording);
  return recording;
}

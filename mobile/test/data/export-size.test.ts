import { randomUUID } from 'node:crypto';

import { MAX_BUSINESS_COUNT, MAX_BUSINESS_NOTE_LENGTH } from '@/domain/business';
import {
  MAX_CHECKLIST_COUNT,
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_CHECKLIST_ITEM_LENGTH,
} from '@/domain/checklist';
import { MAX_GEAR_COUNT } from '@/domain/gear';
import { MAX_FEED_SOURCE_COUNT, MAX_FEED_URL_LENGTH } from '@/domain/news/feed-source';
import {
  estimateSessionBytes,
  GUARANTEED_SESSION_COUNT,
  hasLogCapacity,
  MAX_LOG_BYTES,
} from '@/domain/sessions/log-capacity';
import { MAX_EXPORT_BYTES } from '@/domain/personal-data';
import { MAX_GEAR_NOTES_LENGTH, MAX_NOTES_LENGTH } from '@/domain/sessions/session';
import { MAX_SPOT_COUNT } from '@/domain/spot';
import { countUtf8Bytes } from '@/domain/text';
import { encodeExportFile } from '@/stores/export-file';

import {
  buildBusiness,
  buildChecklist,
  buildFeedSource,
  buildGearItem,
  buildSpot,
} from '../helpers/builders';
import { buildPersonalData } from '../helpers/personal-data-builders';
import { buildSession, LARGEST_TRACK } from '../helpers/session-builders';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const createFourByteText = (length: number) => '🪁'.repeat(length);

function repeatRecord<Value extends { id: string }>(record: Value, count: number): Value[] {
  return Array.from({ length: count }, (_, index) => ({
    ...record,
    id: String(index).padStart(36, '0'),
  }));
}

const LARGEST_SESSION = buildSession({
  start: '2026-06-14T12:30:00.000Z',
  end: '2026-06-15T12:30:00.000Z',
  gearNotes: createFourByteText(MAX_GEAR_NOTES_LENGTH),
  notes: createFourByteText(MAX_NOTES_LENGTH),
  track: LARGEST_TRACK,
});
const FULL_LOG_COUNT = Math.floor(
  MAX_LOG_BYTES / estimateSessionBytes({ ...LARGEST_SESSION, id: randomUUID() }),
);
const FULL_LOG = repeatRecord(LARGEST_SESSION, FULL_LOG_COUNT);

test('the log holds GUARANTEED_SESSION_COUNT of the largest sessions', () => {
  expect(FULL_LOG_COUNT).toBeGreaterThanOrEqual(GUARANTEED_SESSION_COUNT);
});

test.each([
  ['the largest sessions without a track', { ...LARGEST_SESSION, track: null }],
  [
    'sessions with the largest track and full notes',
    buildSession({ track: LARGEST_TRACK, notes: 'é'.repeat(MAX_NOTES_LENGTH) }),
  ],
])('the log holds 2,000 of %s', (_description, session) => {
  expect(hasLogCapacity(repeatRecord(session, 1999), session)).toBe(true);
});

test('a full log refuses another session', () => {
  expect(hasLogCapacity(FULL_LOG, { ...LARGEST_SESSION, id: randomUUID() })).toBe(false);
});

test('a full log accepts an edit that does not enlarge it', () => {
  expect(hasLogCapacity([...FULL_LOG.slice(1), LARGEST_SESSION], LARGEST_SESSION)).toBe(true);
});

test('a full log and full lists fit the import limit', () => {
  const item = {
    id: '',
    text: createFourByteText(MAX_CHECKLIST_ITEM_LENGTH),
    done: false,
    order: 0,
  };
  const data = buildPersonalData({
    spots: repeatRecord(buildSpot(), MAX_SPOT_COUNT),
    gear: repeatRecord(buildGearItem(), MAX_GEAR_COUNT),
    sessions: FULL_LOG,
    checklists: repeatRecord(
      buildChecklist({ items: repeatRecord(item, MAX_CHECKLIST_ITEM_COUNT) }),
      MAX_CHECKLIST_COUNT,
    ),
    feedSources: repeatRecord(
      buildFeedSource({ url: 'https://kite.example/'.padEnd(MAX_FEED_URL_LENGTH, 'x') }),
      MAX_FEED_SOURCE_COUNT,
    ),
    businesses: repeatRecord(
      buildBusiness({ note: createFourByteText(MAX_BUSINESS_NOTE_LENGTH) }),
      MAX_BUSINESS_COUNT,
    ),
  });

  const json = encodeExportFile({ exportedAt: LARGEST_SESSION.end, data });

  expect(countUtf8Bytes(json)).toBeLessThanOrEqual(MAX_EXPORT_BYTES);
});

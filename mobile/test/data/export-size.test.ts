import { MAX_BUSINESS_COUNT, MAX_BUSINESS_NOTE_LENGTH } from '@/domain/business';
import {
  MAX_CHECKLIST_COUNT,
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_CHECKLIST_ITEM_LENGTH,
} from '@/domain/checklist';
import { MAX_EXPORT_BYTES } from '@/domain/personal-data';
import { MAX_GEAR_NOTES_LENGTH, MAX_NOTES_LENGTH } from '@/domain/session';
import { MAX_SPOT_COUNT } from '@/domain/spot';
import { countUtf8Bytes } from '@/domain/text';
import { encodeExportFile } from '@/stores/export-file';

import { buildBusiness, buildChecklist, buildSpot } from '../helpers/builders';
import { buildPersonalData } from '../helpers/personal-data-builders';
import { buildSession } from '../helpers/session-builders';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const createFourByteText = (length: number) => '🪁'.repeat(length);

function repeatRecord<Value extends { id: string }>(record: Value, count: number): Value[] {
  return Array.from({ length: count }, (_, index) => ({
    ...record,
    id: String(index).padStart(36, '0'),
  }));
}

test('2,000 sessions of 24 hours with full notes, and full lists, fit the import limit', () => {
  const item = {
    id: '',
    text: createFourByteText(MAX_CHECKLIST_ITEM_LENGTH),
    done: false,
    order: 0,
  };
  const session = buildSession({
    start: '2026-06-14T12:30:00.000Z',
    end: '2026-06-15T12:30:00.000Z',
    gearNotes: createFourByteText(MAX_GEAR_NOTES_LENGTH),
    notes: createFourByteText(MAX_NOTES_LENGTH),
  });
  const data = buildPersonalData({
    spots: repeatRecord(buildSpot(), MAX_SPOT_COUNT),
    sessions: repeatRecord(session, 2000),
    checklists: repeatRecord(
      buildChecklist({ items: repeatRecord(item, MAX_CHECKLIST_ITEM_COUNT) }),
      MAX_CHECKLIST_COUNT,
    ),
    businesses: repeatRecord(
      buildBusiness({ note: createFourByteText(MAX_BUSINESS_NOTE_LENGTH) }),
      MAX_BUSINESS_COUNT,
    ),
  });

  const json = encodeExportFile({ exportedAt: session.end, data });

  expect(countUtf8Bytes(json)).toBeLessThanOrEqual(MAX_EXPORT_BYTES);
});

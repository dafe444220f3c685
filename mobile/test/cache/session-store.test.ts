import { MAX_GEAR_NOTES_LENGTH, MAX_NOTES_LENGTH, type Session } from '@/domain/sessions/session';
import { encodeSession } from '@/stores/session-format';
import { SessionStore } from '@/stores/session-store';
import { corruptionNoticeStore } from '@/stores/storage/corrupt-entries';
import { MAX_CACHE_BYTES } from '@/stores/storage/persistent-cache';
import { storageProblemStore } from '@/stores/storage/storage-problems';

import { createMemoryStorage, type MemoryStorage } from '../fakes/memory-storage';
import { addFakeSnapshot, buildRealisticSessions } from '../helpers/realistic-sessions';
import { buildSession, LARGEST_TRACK } from '../helpers/session-builders';
import { createConnection } from '../helpers/storage-connection';
import { readStorageContents } from '../helpers/storage-contents';

const ANDROID_DEFAULT_TOTAL_BYTES = 6 * 1024 * 1024;
const ANDROID_CONFIGURED_TOTAL_BYTES = 64 * 1024 * 1024;

const OLDER = buildSession({ id: 'older', start: '2026-06-01T12:00:00.000Z' });
const NEWER = buildSession({ id: 'newer', start: '2026-06-10T12:00:00.000Z' });

const VERSION_1_RECORD =
  '{"version":1,"data":{"snapshot":[[1781524800000,"mixed",20,25,270,1,8,260,0,15,18,20,0,true,false]],"id":"session-1","spotId":"spot-1","spot":{"name":"Penthièvre","lat":47.5561,"lon":-3.1372,"orientationDeg":270,"isFlatWater":false,"timeZone":"Europe/Paris"},"activityId":"kitesurf","activity":{"name":null,"sport":"kitesurf"},"start":"2026-06-15T12:00:00.000Z","end":"2026-06-15T13:00:00.000Z","rating":4,"gearNotes":"","notes":""}}';
const VERSION_2_RECORD = VERSION_1_RECORD.replace('"version":1', '"version":2');
const VERSION_3_RECORD = VERSION_1_RECORD.replace('"version":1', '"version":3')
  .replace('"timeZone"', '"tideSource":null,"tideShiftMinutes":0,"timeZone"')
  .replace('"notes":""', '"notes":"","track":null');

async function openStore(sessions: Session[] = [], storage = createMemoryStorage()) {
  const store = new SessionStore();
  await storage.multiSet(sessions.map(encodeSession));
  await store.load(createConnection(storage));
  return { store, storage };
}

async function readAfterRestart(storage: MemoryStorage): Promise<Session[]> {
  const { store } = await openStore([], storage);
  return store.readAll();
}

function getProblem() {
  return storageProblemStore.getState().sessions ?? corruptionNoticeStore.getState().sessions;
}

beforeEach(() => corruptionNoticeStore.setState({}, true));

describe('reading', () => {
  test('reads nothing until the sessions are needed', async () => {
    const storage = createMemoryStorage();
    const getAllKeys = jest.spyOn(storage, 'getAllKeys');
    await openStore([OLDER], storage);
    expect(getAllKeys).not.toHaveBeenCalled();
  });

  test('lists the stored sessions newest first', async () => {
    const { store } = await openStore([OLDER, NEWER]);
    expect(await store.readAll()).toEqual([NEWER, OLDER]);
  });

  test('opens a version 1 record', async () => {
    const { store, storage } = await openStore();
    await storage.setItem('data:sessions:session-1', VERSION_1_RECORD);
    expect(await store.readAll()).toEqual([buildSession({ end: '2026-06-15T13:00:00.000Z' })]);
  });

  test('opens a version 2 record with a provisional hour', async () => {
    const { store, storage } = await openStore();
    const record = VERSION_2_RECORD.replace('true,false]', 'true,false,true]');
    await storage.setItem('data:sessions:session-1', record);
    expect(await store.readAll()).toMatchObject([{ snapshot: [{ isProvisional: true }] }]);
  });

  test('discards a read that load interrupts', async () => {
    const { store } = await openStore([OLDER]);
    const reading = store.readAll();
    await store.load(createConnection());
    expect(await reading).toEqual([]);
  });
});

describe('writing', () => {
  test('keeps the stored sessions when one is saved before they are read', async () => {
    const { store } = await openStore([OLDER]);
    await store.setSession(NEWER.id, NEWER);
    expect(await store.readAll()).toEqual([NEWER, OLDER]);
  });

  test('stores no field that a forecast hour, a spot or an activity gains', async () => {
    const { store, storage } = await openStore();
    const session = buildSession({ end: '2026-06-15T13:00:00.000Z' });
    const addField = <Value>(value: Value) => ({ ...value, addedField: 1 });
    await store.setSession(session.id, {
      ...session,
      spot: addField(session.spot),
      activity: addField(session.activity),
      snapshot: session.snapshot.map(addField),
    });
    expect(await storage.getItem('data:sessions:session-1')).toBe(VERSION_3_RECORD);
  });

  test('writes only the saved session', async () => {
    const { store, storage } = await openStore([OLDER, NEWER]);
    const multiSet = jest.spyOn(storage, 'multiSet');
    await store.setSession(OLDER.id, { ...OLDER, rating: 1 });
    expect(multiSet.mock.calls).toEqual([[[['data:sessions:older', expect.any(String)]]]]);
  });

  test('moves a session whose start changes', async () => {
    const { store } = await openStore([OLDER, NEWER]);
    const movedSession = buildSession({ id: OLDER.id, start: '2026-06-12T12:00:00.000Z' });
    await store.setSession(movedSession.id, movedSession);
    expect(await store.readAll()).toEqual([movedSession, NEWER]);
  });

  test('deletes one of two sessions with the same start', async () => {
    const sameStartSession = { ...OLDER, id: 'same-start' };
    const { store, storage } = await openStore([OLDER, sameStartSession]);
    await store.setSession(sameStartSession.id, null);
    expect(await store.readAll()).toEqual([OLDER]);
    expect(await readAfterRestart(storage)).toEqual([OLDER]);
  });
});

describe.each([
  ['a corrupt record', '{"version":1,"da', 'recordCorrupt', 'unreadable:sessions:other:'],
  ['a newer record', '{"version":99,"data":{}}', 'recordReadFailed', 'data:sessions:other'],
])('%s', (_description, text, problem, keyPrefix) => {
  async function readWithRecord() {
    const { store, storage } = await openStore([OLDER]);
    await storage.setItem('data:sessions:other', text);
    return { sessions: await store.readAll(), storage };
  }

  test('leaves the other sessions readable', async () => {
    expect((await readWithRecord()).sessions).toEqual([OLDER]);
  });

  test(`is reported as ${problem}`, async () => {
    await readWithRecord();
    expect(getProblem()).toBe(problem);
  });

  test(`is kept under ${keyPrefix}`, async () => {
    const { storage } = await readWithRecord();
    expect(Object.values(await readStorageContents(storage, keyPrefix))).toEqual([text]);
  });
});

describe('a row that storage cannot return', () => {
  const ADDED = buildSession({ id: 'added', start: '2026-06-12T12:00:00.000Z' });

  async function openWithUnreadableRow() {
    const storage = createMemoryStorage();
    const multiGet: MemoryStorage['multiGet'] = (keys) =>
      keys.includes('data:sessions:older')
        ? Promise.reject(new Error('Row too big'))
        : storage.multiGet(keys);
    const openedStore = await openStore([OLDER, NEWER], { ...storage, multiGet });
    return { ...openedStore, readableStorage: storage };
  }

  test('hides no other session', async () => {
    const { store } = await openWithUnreadableRow();
    expect(await store.readAll()).toEqual([NEWER]);
    expect(getProblem()).toBe('recordReadFailed');
  });

  test('is untouched while other sessions are saved and deleted', async () => {
    const { store, readableStorage } = await openWithUnreadableRow();
    await store.setSession(ADDED.id, ADDED);
    await store.setSession(NEWER.id, null);
    expect(getProblem()).toBe('recordReadFailed');
    expect(await readAfterRestart(readableStorage)).toEqual([ADDED, OLDER]);
  });

  test('is reported again once a failed write is repeated', async () => {
    const { store, storage } = await openWithUnreadableRow();
    jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('Storage is full'));
    await store.setSession(ADDED.id, ADDED);
    expect(getProblem()).toBe('writeFailed');
    await store.save();
    expect(getProblem()).toBe('recordReadFailed');
  });
});

test('reload stores a session that was saved after a failed read', async () => {
  const { store, storage } = await openStore([OLDER]);
  jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));
  await store.setSession(NEWER.id, NEWER);
  await store.reload();
  expect(await store.readAll()).toEqual([NEWER, OLDER]);
  expect(await readAfterRestart(storage)).toEqual([NEWER, OLDER]);
});

describe('a failed write', () => {
  async function saveWithFailedWrite() {
    const { store, storage } = await openStore([OLDER]);
    jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('Storage is full'));
    await store.setSession(NEWER.id, NEWER);
    return { store, storage };
  }

  test('is reported', async () => {
    await saveWithFailedWrite();
    expect(getProblem()).toBe('writeFailed');
  });

  test('is repeated by save', async () => {
    const { store, storage } = await saveWithFailedWrite();
    await store.save();
    expect(await readAfterRestart(storage)).toEqual([NEWER, OLDER]);
  });
});

describe('size', () => {
  test("fits 2,000 sessions beside a full cache in Android's default limit", async () => {
    const { storage } = await openStore(await buildRealisticSessions(2000));
    expect(storage.getUsedBytes()).toBeLessThan(ANDROID_DEFAULT_TOTAL_BYTES - MAX_CACHE_BYTES);
  });

  test('fits 2,000 sessions with the largest track, and their rollback copies, on Android', async () => {
    const sessions = await buildRealisticSessions(2000);
    const { storage } = await openStore(
      sessions.map((session) => ({ ...session, track: LARGEST_TRACK })),
    );
    expect(2 * storage.getUsedBytes()).toBeLessThan(
      ANDROID_CONFIGURED_TOTAL_BYTES - MAX_CACHE_BYTES,
    );
  });

  test('stores the longest session, with the longest notes and track, in under 16 KB', async () => {
    // JSON writes a control character as six bytes, the most that a code point can take.
    const session = await addFakeSnapshot(
      buildSession({
        start: '2026-06-14T12:30:00.000Z',
        end: '2026-06-15T12:30:00.000Z',
        gearNotes: '\u0001'.repeat(MAX_GEAR_NOTES_LENGTH),
        notes: '\u0001'.repeat(MAX_NOTES_LENGTH),
        track: LARGEST_TRACK,
      }),
    );
    const { storage } = await openStore([session]);
    expect(session.snapshot).toHaveLength(25);
    expect(storage.getUsedBytes()).toBeLessThan(16_000);
  });
});

import { screen } from 'expo-router/testing-library';

import { sessionStore } from '@/stores/collections';

import { buildSpot } from '../helpers/builders';
import { enterText } from '../helpers/enter-text';
import { pressControl } from '../helpers/press-control';
import { advanceTime, renderApp } from '../helpers/render-app';
import { buildSession, buildTrack } from '../helpers/session-builders';
import { TRACK_START_TIME } from '../helpers/track-file';
import { importTrack, pickTrackFile, submitSession } from '../helpers/track-import';

const TYPED_SESSION = buildSession({ start: '2026-06-08T12:00:00.000Z', notes: 'Gusty' });

test('the same file twice makes one session, and offers to open it', async () => {
  await importTrack();
  const sessions = await submitSession();
  await pressControl('button', 'Back');
  await pickTrackFile();
  expect(screen.getByText('Already in your log')).toBeOnTheScreen();
  await pressControl('button', 'Open the session');
  expect(screen).toHavePathname(`/log/${sessions[0]?.id}`);
  expect(await sessionStore.readAll()).toEqual(sessions);
});

describe('a track that overlaps a typed session', () => {
  beforeEach(() => importTrack({ sessions: [TYPED_SESSION] }));

  test('is added to it, and changes nothing else', async () => {
    await pressControl('button', 'Add the track to it');
    const track = expect.objectContaining({ startTime: TRACK_START_TIME });
    expect(await submitSession()).toEqual([{ ...TYPED_SESSION, track }]);
    expect(screen).toHavePathname(`/log/${TYPED_SESSION.id}`);
  });

  test('makes a new session on request', async () => {
    await pressControl('button', 'Make a new session');
    expect(await submitSession()).toMatchObject([{ rating: null }, TYPED_SESSION]);
  });
});

test("a track is not offered in place of a session's own", async () => {
  await importTrack({ sessions: [{ ...TYPED_SESSION, track: buildTrack() }] });
  expect(screen.getByText('Already logged at this time')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add the track to it' })).toBeNull();
});

describe('editing an unrated session with a track', () => {
  const session = buildSession({ track: buildTrack(), rating: null });

  beforeEach(async () => {
    const url = `/session/edit/${session.id}`;
    await renderApp({ url, spots: [buildSpot()], sessions: [session] });
    await advanceTime(10);
  });

  test('keeps the track', async () => {
    await enterText('Notes', 'Gusty');
    expect(await submitSession()).toEqual([{ ...session, notes: 'Gusty' }]);
  });

  test('removes the track on request', async () => {
    await pressControl('button', 'Remove the track');
    expect(await submitSession()).toEqual([{ ...session, track: null }]);
  });

  test('undoes a removal', async () => {
    await pressControl('button', 'Remove the track');
    await pressControl('button', 'Keep it');
    expect(await submitSession()).toEqual([session]);
  });

  test('asks before discarding a removal', async () => {
    await pressControl('button', 'Remove the track');
    await pressControl('button', 'Cancel');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

import { sessionStore } from '@/stores/collections';

import { createMemoryFileExchange } from '../fakes/memory-file-exchange';
import { buildSpot } from './builders';
import { pressControl } from './press-control';
import { advanceTime, renderApp, type RenderAppOptions } from './render-app';
import { buildTrackGpx } from './track-file';

type ImportOptions = RenderAppOptions & { fileText?: string };

export async function pickTrackFile(): Promise<void> {
  await pressControl('button', 'Import a track');
  await advanceTime(1000);
}

/** Opens the Log, and imports `fileText` up to the screen that follows its reading. */
export async function importTrack({ fileText = buildTrackGpx(), ...options }: ImportOptions = {}) {
  const services = { files: createMemoryFileExchange(fileText), ...options.services };
  await renderApp({ url: '/log', spots: [buildSpot()], ...options, services });
  await advanceTime(10);
  await pickTrackFile();
}

/** Submits the session form, and returns every session. */
export async function submitSession() {
  await pressControl('button', 'Save session');
  await advanceTime(1000);
  return sessionStore.readAll();
}

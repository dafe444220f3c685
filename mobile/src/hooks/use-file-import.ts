import { useEffect, useRef, useState } from 'react';

import {
  ImportError,
  MAX_IMPORT_BYTES,
  type ImportErrorReason,
  type ImportSteps,
} from '@/domain/imports/import-file';
import { useServices } from '@/services/services';

/** A timer can take a whole frame, so consecutive steps share a task for this duration. */
const TIME_SLICE_MS = 30;

export type FileImportFailure = ImportErrorReason | 'readFailed';

type FileImportState<Result> =
  | { status: 'idle' }
  /** `progress` runs from 0 to 1. It is also 0 while the picker is open. */
  | { status: 'reading'; progress: number }
  | { status: 'failed'; reason: FileImportFailure }
  | { status: 'done'; result: Result; fileName: string };

/** Returns the result of `steps`, or null if `signal` aborts first. */
async function runSteps<Result>(
  steps: ImportSteps<Result>,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<{ result: Result } | null> {
  while (true) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal.aborted) return null;
    const sliceEndTime = Date.now() + TIME_SLICE_MS;
    let step = steps.next();
    while (!step.done && Date.now() < sliceEndTime) step = steps.next();
    if (step.done) return { result: step.value };
    onProgress(step.value);
  }
}

/** Picks a file and runs `readFile` on it without blocking the screen. Unmounting cancels it. */
export function useFileImport<Result>(readFile: (bytes: Uint8Array) => ImportSteps<Result>) {
  const { files, logger } = useServices();
  const [state, setState] = useState<FileImportState<Result>>({ status: 'idle' });
  /** Null unless an import is running. */
  const controllerRef = useRef<AbortController>(null);
  /** The inputs of `readFile`, such as the phone's position, can load while the picker is open. */
  const readFileRef = useRef(readFile);

  useEffect(() => {
    readFileRef.current = readFile;
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function readPickedFile(signal: AbortSignal): Promise<FileImportState<Result>> {
    const file = await files.pickFile(MAX_IMPORT_BYTES);
    if (file.status === 'cancelled') return { status: 'idle' };
    if (file.status === 'tooLarge') return { status: 'failed', reason: 'tooLarge' };
    const outcome = await runSteps(readFileRef.current(file.bytes), signal, (progress) =>
      setState({ status: 'reading', progress }),
    );
    return outcome ? { status: 'done', fileName: file.fileName, ...outcome } : { status: 'idle' };
  }

  function getFailedState(error: unknown): FileImportState<Result> {
    logger.logError('Import a file', error);
    return { status: 'failed', reason: error instanceof ImportError ? error.reason : 'readFailed' };
  }

  function pickFile(): void {
    // A second picker would be rejected, since the first is open.
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ status: 'reading', progress: 0 });
    void readPickedFile(controller.signal)
      .catch(getFailedState)
      .then((nextState) => {
        if (controller.signal.aborted) return;
        controllerRef.current = null;
        setState(nextState);
      });
  }

  /** Stops reading, or discards the result or the failure. */
  function cancelImport(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState({ status: 'idle' });
  }

  return { state, pickFile, cancelImport };
}

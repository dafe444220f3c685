import { useEffect, useState } from 'react';

import { findOverfullCollection, mergeBackup } from '@/domain/backup-merge';
import { MAX_EXPORT_BYTES, type PersonalData } from '@/domain/personal-data';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { getPhoneUnits } from '@/hooks/apply-phone-units';
import { useServices } from '@/services/services';
import {
  decodeExportFile,
  ExportFileError,
  type ExportFile,
  type ExportFileProblem,
} from '@/stores/export-file';
import {
  readPersonalData,
  replacePersonalData,
  subscribeToPersonalData,
  type StoredPersonalData,
} from '@/stores/personal-data';
import { RollbackError } from '@/stores/storage/replace-entries';
import type { CollectionName } from '@/stores/storage/storage-problems';

export type ImportProblem =
  ExportFileProblem | { kind: 'tooLarge' | 'readFailed' | 'writeFailed' | 'rollbackFailed' };

export interface ImportPreview {
  file: ExportFile;
  stored: StoredPersonalData;
  /** The result of adding `file` to `stored`. */
  merged: PersonalData;
  /** Why `merged` cannot be stored, if it cannot. */
  mergeProblem?: { kind: 'unreadable' | 'overfull'; collection: CollectionName };
}

export type ImportMode = 'add' | 'replace';

type ImportState =
  | { status: 'idle' | 'reading' | 'imported' }
  | { status: 'previewing' | 'writing'; preview: ImportPreview }
  | { status: 'failed'; problem: ImportProblem };

async function createPreview(file: ExportFile): Promise<ImportPreview> {
  const stored = await readPersonalData();
  const merged = mergeBackup(stored.data, file.data, { ...DEFAULT_SETTINGS, ...getPhoneUnits() });
  // Storing `merged` would overwrite the records of an unreadable collection.
  const [unreadableName] = stored.unreadableNames;
  const collection = unreadableName ?? findOverfullCollection(merged);
  const kind = unreadableName ? 'unreadable' : 'overfull';
  return { file, stored, merged, mergeProblem: collection && { kind, collection } };
}

/** Reads the stores again, so that a change since the preview is kept. */
async function writeImport(file: ExportFile, mode: ImportMode): Promise<ImportState> {
  let { data } = file;
  if (mode === 'add') {
    const preview = await createPreview(file);
    if (preview.mergeProblem) return { status: 'previewing', preview };
    data = preview.merged;
  }
  await replacePersonalData(data);
  return { status: 'imported' };
}

/** The steps of an import: pick and validate a file, preview it, then add it or replace the data. */
export function useDataImport() {
  const { files, logger } = useServices();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const previewedFile = state.status === 'previewing' ? state.preview.file : null;

  useEffect(() => {
    if (!previewedFile) return;
    return subscribeToPersonalData(() => {
      void createPreview(previewedFile).then((preview) =>
        setState((current) =>
          current.status === 'previewing' ? { ...current, preview } : current,
        ),
      );
    });
  }, [previewedFile]);

  async function readPickedFile(): Promise<ImportState> {
    const pickedFile = await files.pickFile(MAX_EXPORT_BYTES);
    if (pickedFile.status === 'cancelled') return { status: 'idle' };
    if (pickedFile.status === 'tooLarge')
      return { status: 'failed', problem: { kind: 'tooLarge' } };
    const file = decodeExportFile(pickedFile.bytes);
    return { status: 'previewing', preview: await createPreview(file) };
  }

  function reportFailure(error: unknown, fallbackKind: 'readFailed' | 'writeFailed'): void {
    logger.logError('Import data', error);
    const kind = error instanceof RollbackError ? 'rollbackFailed' : fallbackKind;
    setState({
      status: 'failed',
      problem: error instanceof ExportFileError ? error.problem : { kind },
    });
  }

  function pickFile(): void {
    setState({ status: 'reading' });
    readPickedFile().then(setState, (error: unknown) => reportFailure(error, 'readFailed'));
  }

  function confirmImport(preview: ImportPreview, mode: ImportMode): void {
    setState({ status: 'writing', preview });
    writeImport(preview.file, mode).then(setState, (error: unknown) =>
      reportFailure(error, 'writeFailed'),
    );
  }

  return { state, pickFile, confirmImport, cancelImport: () => setState({ status: 'idle' }) };
}

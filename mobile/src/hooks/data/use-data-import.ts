import { useState } from 'react';

import { MAX_EXPORT_BYTES } from '@/domain/personal-data';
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
  type StoredPersonalData,
} from '@/stores/personal-data';
import { RollbackError } from '@/stores/storage/replace-entries';

export type ImportProblem =
  ExportFileProblem | { kind: 'tooLarge' | 'readFailed' | 'writeFailed' | 'rollbackFailed' };

export interface ImportPreview {
  file: ExportFile;
  stored: StoredPersonalData;
}

type ImportState =
  | { status: 'idle' | 'reading' | 'imported' }
  | { status: 'previewing' | 'writing'; preview: ImportPreview }
  | { status: 'failed'; problem: ImportProblem };

/** The steps of an import: pick and validate a file, preview it, then replace the data. */
export function useDataImport() {
  const { files, logger } = useServices();
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  async function readPickedFile(): Promise<ImportState> {
    const pickedFile = await files.pickFile(MAX_EXPORT_BYTES);
    if (pickedFile.status === 'cancelled') return { status: 'idle' };
    if (pickedFile.status === 'tooLarge')
      return { status: 'failed', problem: { kind: 'tooLarge' } };
    const file = decodeExportFile(pickedFile.bytes);
    return { status: 'previewing', preview: { file, stored: await readPersonalData() } };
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

  function confirmImport(preview: ImportPreview): void {
    setState({ status: 'writing', preview });
    replacePersonalData(preview.file.data).then(
      () => setState({ status: 'imported' }),
      (error: unknown) => reportFailure(error, 'writeFailed'),
    );
  }

  return { state, pickFile, confirmImport, cancelImport: () => setState({ status: 'idle' }) };
}

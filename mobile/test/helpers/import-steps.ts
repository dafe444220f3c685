import { ImportError, type ImportSteps } from '@/domain/imports/import-file';

export function runSteps<Result>(steps: ImportSteps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Returns null if the steps succeed. Any error other than `ImportError` is thrown again. */
export function getErrorReason(steps: ImportSteps<unknown>): ImportError['reason'] | null {
  try {
    runSteps(steps);
    return null;
  } catch (error) {
    if (error instanceof ImportError) return error.reason;
    throw error;
  }
}

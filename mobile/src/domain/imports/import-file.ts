/** Applies to the picked file, and again to its content after decompression. */
export const MAX_IMPORT_BYTES = 25 * 1024 * 1024;

export type ImportErrorReason =
  | 'empty'
  | 'tooLarge'
  | 'unsupportedFormat'
  | 'damaged'
  // A place's name has bytes that are invalid in the file's encoding.
  | 'invalidEncoding'
  | 'noPlaces'
  // A KML file with no place of its own, only a link to an online map.
  | 'networkLink'
  // An archive with more than one track file.
  | 'multipleTracks'
  | 'noTrack'
  | 'noTimes'
  | 'trackTooLong';

export class ImportError extends Error {
  constructor(
    readonly reason: ImportErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ImportError';
  }
}

/**
 * Work on a file, in steps short enough to run between frames. Each step yields the progress, from
 * 0 to 1. The caller cancels by not resuming it. Throws `ImportError` on a file that it refuses.
 */
export type ImportSteps<Result> = Generator<number, Result, void>;

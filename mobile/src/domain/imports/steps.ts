import type { ImportSteps } from './import-file';

const ITEMS_PER_STEP = 2000;

/** Runs `steps`, and maps their progress onto the range from `start` to `end`. */
export function* scaleProgress<Result>(
  steps: ImportSteps<Result>,
  start: number,
  end: number,
): ImportSteps<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield start + step.value * (end - start);
  }
}

export function* forEachItem<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): ImportSteps<void> {
  for (let offset = 0; offset < items.length; offset += ITEMS_PER_STEP) {
    yield offset / items.length;
    items
      .slice(offset, offset + ITEMS_PER_STEP)
      .forEach((item, index) => visitItem(item, offset + index));
  }
}

export function* forEachChunk(
  bytes: Uint8Array,
  chunkSize: number,
  visitChunk: (chunk: Uint8Array, isLast: boolean) => void,
): ImportSteps<void> {
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    yield offset / bytes.length;
    visitChunk(bytes.subarray(offset, offset + chunkSize), offset + chunkSize >= bytes.length);
  }
}

/** Runs the steps of each file in turn, with an equal share of the progress. */
export function* forEachFile(
  files: Uint8Array[],
  createSteps: (file: Uint8Array) => ImportSteps<void>,
): ImportSteps<void> {
  for (const [index, file] of files.entries()) {
    yield* scaleProgress(createSteps(file), index / files.length, (index + 1) / files.length);
  }
}

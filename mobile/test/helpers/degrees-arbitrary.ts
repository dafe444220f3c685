import fc from 'fast-check';

/** Generates degrees with five decimals, from `-limit` to `limit`. */
export function createDegreesArbitrary(limit: number) {
  return fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((units) => units / 1e5);
}

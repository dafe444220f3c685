/** Returns the lowest and highest of the known `values`, or nulls when none is known. */
export function getExtent(values: (number | null)[]): { min: number | null; max: number | null } {
  const knownValues = values.filter((value) => value !== null);
  if (knownValues.length === 0) return { min: null, max: null };
  return { min: Math.min(...knownValues), max: Math.max(...knownValues) };
}

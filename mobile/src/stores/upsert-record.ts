/** Replaces the element of `records` that has `record.id`, or appends `record` if there is none. */
export function upsertRecord<Value extends { id: string }>(
  records: readonly Value[],
  record: Value,
): Value[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((stored) => (stored.id === record.id ? record : stored))
    : [...records, record];
}

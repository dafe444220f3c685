import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/**
 * Returns the element of `records` that the route's `id` parameter names. `records` is read only
 * on mount, so that a deleted record's form stays on screen during the closing transition.
 */
export function useRouteRecord<Value extends { id: string }>(records: Value[]): Value | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [initialRecords] = useState(records);
  return initialRecords.find((record) => record.id === id);
}

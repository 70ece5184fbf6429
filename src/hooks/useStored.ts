import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { STORAGE_READS } from '../actions/runtime';
import type { Database } from '../storage/database';
import { useRuntime } from './useRuntime';

/**
 * Reads from the database, and again after each commit. A covered screen waits until it
 * is in front. Unchanged rows keep their identity, so memoised rows do not render again.
 */
export function useStored<T>(
  key: readonly unknown[],
  read: (db: Database) => Promise<T>,
  { keepWhileKeyChanges = false } = {},
): UseQueryResult<T> {
  const { db } = useRuntime();
  return useQuery({
    queryKey: [STORAGE_READS, ...key],
    queryFn: () => read(db),
    enabled: useIsFocused(),
    placeholderData: keepWhileKeyChanges ? keepPreviousData : undefined,
  });
}

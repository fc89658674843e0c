import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { LOCAL_DATA } from '@app/api/query-client';

import { localDb } from './current';
import type { LocalDb } from './database';

const asItIs = <T>(data: T) => data;

/** Reads the device's database, and reads again whenever it changes. */
export function useLocalQuery<T>(
  key: readonly unknown[],
  read: (db: LocalDb) => Promise<T>,
  {
    keepPrevious,
    ...options
  }: {
    enabled?: boolean;
    keepPrevious?: boolean;
    refetchInterval?: number;
  } = {},
): UseQueryResult<T> {
  return useQuery({
    queryKey: [LOCAL_DATA, ...key],
    queryFn: async () => read(await localDb()),
    ...options,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    // With a `select`, what equals the previous key's data stays the same object.
    select: keepPrevious ? asItIs : undefined,
    staleTime: Infinity,
    gcTime: 10_000,
  });
}

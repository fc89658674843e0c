import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listCashiers } from '@consign/domain/cashiers/routes';
import type { Cashier } from '@consign/domain/cashiers/schemas';

import { call } from '@app/api/client';

const REFRESH_MS = 60_000;

/** Not `useApi`, which would read them again after every sale. */
export const useCashiers = (): UseQueryResult<Cashier[]> =>
  useQuery({
    queryKey: ['cashiers'],
    queryFn: async () => (await call(listCashiers)).cashiers,
    refetchInterval: REFRESH_MS,
  });

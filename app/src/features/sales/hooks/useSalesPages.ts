import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { SalesFilter } from '@consign/domain/sales/requests';
import { listSales } from '@consign/domain/sales/routes';
import type { Sale } from '@consign/domain/sales/schemas';

import { call } from '@app/api/client';
import { SERVER_DATA } from '@app/api/query-client';

const PAGE = 50;

export function useSalesPages(
  filter: SalesFilter & { number?: number },
): UseInfiniteQueryResult<{ sales: Sale[]; today?: string }> {
  return useInfiniteQuery({
    queryKey: [SERVER_DATA, 'sales pages', filter],
    queryFn: ({ pageParam: after }) =>
      call(listSales, { query: { ...filter, limit: PAGE, after } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next,
    select: ({ pages }) => ({
      sales: pages.flatMap(page => page.sales),
      today: pages[0]?.today,
    }),
    placeholderData: keepPreviousData,
  });
}

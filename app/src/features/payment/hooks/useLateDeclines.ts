import { useEffect } from 'react';

import { useQueries } from '@tanstack/react-query';

import { deviceRefusal } from '@consign/card-methods/checkout/state';
import { getSale } from '@consign/domain/sales/routes';
import type { Sale } from '@consign/domain/sales/schemas';

import { call } from '@app/api/client';
import { SERVER_DATA } from '@app/api/query-client';
import { useAppSelector } from '@app/store/hooks';

import { useCheckout } from './useCheckout';

const loaded = (results: { data?: Sale }[]) =>
  results.flatMap(({ data }) => data ?? []);

/** The sales that this till set aside, and whose card was then declined. */
export function useLateDeclines(enabled: boolean): Sale[] {
  const checkout = useCheckout();
  const ids = useAppSelector(({ payment }) => payment.setAside);
  const sales = useQueries({
    queries: ids.map(id => ({
      enabled,
      queryKey: [SERVER_DATA, getSale.path, { params: { id } }],
      queryFn: () => call(getSale, { params: { id } }),
    })),
    combine: loaded,
  });
  useEffect(() => sales.forEach(checkout.takeSale), [checkout, sales]);
  return sales.filter(deviceRefusal);
}

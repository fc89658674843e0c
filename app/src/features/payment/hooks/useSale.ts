import { useEffect } from 'react';

import { knownSale } from '@consign/card-methods/checkout/state';
import { isRefusal } from '@consign/domain/api/refusal';
import { getSale } from '@consign/domain/sales/routes';
import type { Sale } from '@consign/domain/sales/schemas';
import { isPaid, transfersOf } from '@consign/domain/sales/transfers';

import { useApi } from '@app/api/hooks';
import { useAppSelector } from '@app/store/hooks';

import { useCheckout } from './useCheckout';

const POLL_MS = 1500;

/** Another till can settle it, and a device can approve even after a cancel. */
const mayChange = (sale?: Sale) =>
  !sale ||
  sale.status === 'pending' ||
  sale.toReturn > 0 ||
  !transfersOf(sale).every(isPaid);

export type SaleProblem = 'missing' | 'unreachable' | null;

/** The newest copy of a sale, from any reply, kept fresh while it may change. */
export function useSale(id: string): { sale?: Sale; problem: SaleProblem } {
  const checkout = useCheckout();
  const sale = useAppSelector(state => knownSale(state.payment, id));
  const { data, error } = useApi(
    getSale,
    { params: { id } },
    { refetchInterval: mayChange(sale) && POLL_MS, staleTime: POLL_MS },
  );
  useEffect(() => checkout.watch(id), [checkout, id]);
  useEffect(() => {
    if (data) checkout.takeSale(data);
  }, [checkout, data]);

  const missing = isRefusal(error) && [400, 404].includes(error.status);
  return { sale, problem: error && (missing ? 'missing' : 'unreachable') };
}

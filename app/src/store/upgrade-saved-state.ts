import type { CartSale } from '@consign/card-methods/checkout/state';

type SavedSlices = Partial<Record<string, Record<string, unknown>>>;

/** The slices that an earlier release saved in another shape, as they are saved now. */
export function upgradedSlices({ till, payment }: SavedSlices): SavedSlices {
  // Up to 0.1, the till's slice also held the payment under way.
  if (!till || !('paying' in till)) return {};
  const { saleId, paying, method, ...rest } = till;
  const cartSale: CartSale | null =
    typeof saleId === 'string'
      ? { id: saleId, holdsCart: paying === true, request: null }
      : null;
  return { payment: { ...payment, method, cartSale }, till: rest };
}

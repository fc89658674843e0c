import type { CartSale } from '@consign/card-methods/checkout/state';
import { type Cart, emptyCart } from '@consign/domain/till/cart';
import { plainChoice } from '@consign/domain/till/payment-plan';

type SavedSlices = Partial<Record<string, Record<string, unknown>>>;

/** The slices that an earlier release saved in another shape, as they are saved now. */
export function upgradedSlices({ till, payment }: SavedSlices): SavedSlices {
  // Up to 0.1, the till's slice also held the payment under way.
  if (!till || !('paying' in till)) return {};
  const { saleId, paying, method, part, cart, parked } = till;
  const whole = (saved: unknown) => ({
    ...emptyCart,
    ...(saved as Partial<Cart>),
  });
  const cartSale: CartSale | null =
    typeof saleId === 'string'
      ? { id: saleId, holdsCart: paying === true, request: null }
      : null;
  return {
    payment: { ...payment, method, cartSale },
    till: {
      cart: whole(cart),
      parked: (parked as { cart: unknown }[]).map(each => ({
        ...each,
        cart: whole(each.cart),
      })),
      choice: { ...plainChoice, part },
    },
  };
}

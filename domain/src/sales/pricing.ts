import type { VatScheme } from '../accounts/schemas';
import { percentOf, spread, sum, vatWithin } from '../money/arithmetic';

import type { Discount } from './requests';
import type { SaleLine } from './schemas';

export interface CartLine {
  listPrice: number;
  discount?: Discount | null;
}

export interface PricedLine {
  listPrice: number;
  lineDiscount: number;
  /** The line's own discount and its part of the cart's. */
  discount: number;
  /** The part of `discount` that the consignor does not share. */
  borneByShop: number;
  price: number;
}

export interface PricedCart {
  lines: PricedLine[];
  /** Before any discount. */
  listTotal: number;
  cartDiscount: number;
  /** All discounts together. */
  discount: number;
  total: number;
}

type MaybeDiscount = Discount | null | undefined;

/** The cents that a discount takes off an amount, never more than all of it. */
export function discountOn(amount: number, discount: MaybeDiscount): number {
  if (!discount) return 0;
  return 'amount' in discount
    ? Math.min(discount.amount, amount)
    : percentOf(amount, discount.percent);
}

const shopsPart = (cents: number, discount: MaybeDiscount) =>
  discount?.borneBy === 'shop' ? cents : 0;

/** What the customer pays. The till and the server both price with this. */
export function priceCart(
  cart: readonly CartLine[],
  discount?: MaybeDiscount,
): PricedCart {
  const afterOwn = cart.map(
    line => line.listPrice - discountOn(line.listPrice, line.discount),
  );
  const cartDiscount = discountOn(sum(afterOwn), discount);
  const parts = spread(cartDiscount, afterOwn);
  const lines = cart.map(({ listPrice, discount: own }, index) => {
    const lineDiscount = discountOn(listPrice, own);
    const part = parts[index] ?? 0;
    return {
      listPrice,
      lineDiscount,
      discount: lineDiscount + part,
      borneByShop: shopsPart(lineDiscount, own) + shopsPart(part, discount),
      price: listPrice - lineDiscount - part,
    };
  });
  const listTotal = sum(cart.map(line => line.listPrice));
  const total = sum(afterOwn) - cartDiscount;
  return { lines, listTotal, cartDiscount, discount: listTotal - total, total };
}

/** Whether staff need the owner for this cart's discounts. */
export function aboveCeiling(cart: PricedCart, ceiling: number): boolean {
  // The ceiling itself is allowed, whether taken line by line or on the cart.
  const byLine = cart.lines.map(line => percentOf(line.listPrice, ceiling));
  const allowed = Math.max(sum(byLine), percentOf(cart.listTotal, ceiling));
  return cart.discount > allowed;
}

export interface LineTerms {
  vatRate: number;
  vatScheme: VatScheme;
  cost: number | null;
  /** Null on the shop's own pieces. */
  commissionPct: number | null;
}

export type LineSplit = Pick<
  SaleLine,
  'scheme' | 'vatRate' | 'vat' | 'cost' | 'commission' | 'consignorShare'
>;

/** How a line's price divides between the consignor, the shop and VAT. */
export function splitLine(line: PricedLine, terms: LineTerms): LineSplit {
  const { vatRate, vatScheme, cost, commissionPct } = terms;
  if (commissionPct === null) {
    const taxed = line.price - (vatScheme === 'margin' ? (cost ?? 0) : 0);
    return {
      scheme: vatScheme,
      vatRate,
      vat: vatWithin(taxed, vatRate),
      cost,
      commission: null,
      consignorShare: null,
    };
  }
  const shared = line.price + line.borneByShop;
  const consignorShare = shared - percentOf(shared, commissionPct);
  const commission = line.price - consignorShare;
  return {
    scheme: 'commission',
    vatRate,
    vat: vatWithin(commission, vatRate),
    cost: null,
    commission,
    consignorShare,
  };
}

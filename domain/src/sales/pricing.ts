import type { VatScheme } from '../accounts/schemas';
import { percentOf, spread, sum, vatWithin } from '../money/arithmetic';

import type { Discount } from './requests';
import type { Offer, SaleLine } from './schemas';

type PartOffer = Pick<Offer, 'listPrice'> & Partial<Offer>;

export interface CartLine extends PartOffer {
  discount?: Discount | null;
}

export interface PricedLine {
  listPrice: number;
  /** After its promotion, and before any cashier's discount. */
  offerPrice: number;
  staffMarkdown: number;
  lineDiscount: number;
  /** Its promotion, its own discount and its part of the cart's. */
  discount: number;
  /** The part of `discount` that the consignor does not share. */
  borneByShop: number;
  price: number;
}

export interface PricedCart {
  lines: PricedLine[];
  /** Before any promotion or discount. */
  listTotal: number;
  cartDiscount: number;
  /** Promotions and discounts together. */
  discount: number;
  /** What counts toward the staff ceiling: discounts, and prices that staff lowered. */
  staffDiscount: number;
  /** An agreed price is above the price. It takes nothing off, and the server refuses it. */
  agreedTooHigh: boolean;
  /** Of the pieces. Gift cards and deposits come on top. */
  total: number;
}

type MaybeDiscount = Discount | null | undefined;

/** The cents that a discount takes off an amount, never more than all of it. */
export function discountOn(amount: number, discount: MaybeDiscount): number {
  if (!discount) return 0;
  if ('price' in discount) return Math.max(amount - discount.price, 0);
  return 'amount' in discount
    ? Math.min(discount.amount, amount)
    : percentOf(amount, discount.percent);
}

export const offerPrice = ({ listPrice, promotion }: PartOffer): number =>
  listPrice - (promotion ? percentOf(listPrice, promotion.percent) : 0);

/** The price to strike through beside a promoted one; null if it is no higher. */
export function struckPrice(line: PartOffer): number | null {
  const reference = line.promotion?.referencePrice ?? 0;
  return reference > offerPrice(line) ? reference : null;
}

const isAbove = (amount: number, discount: MaybeDiscount) =>
  !!discount && 'price' in discount && discount.price > amount;

/** How many of the cents that a reduction takes off the consignor does not share. */
export const shopsPart = (cents: number, cause: MaybeDiscount): number =>
  cause?.borneBy === 'shop' ? cents : Math.min(cause?.borneByShop ?? 0, cents);

/** What the customer pays. The till and the server both price with this. */
export function priceCart(
  cart: readonly CartLine[],
  discount?: MaybeDiscount,
): PricedCart {
  const afterOwn = cart.map(
    line => offerPrice(line) - discountOn(offerPrice(line), line.discount),
  );
  const cartDiscount = discountOn(sum(afterOwn), discount);
  const parts = spread(cartDiscount, afterOwn);
  const shopsParts = spread(shopsPart(cartDiscount, discount), parts);
  const lines = cart.map((line, index): PricedLine => {
    const { listPrice, promotion, staffMarkdown = 0, discount: own } = line;
    const offered = offerPrice(line);
    const lineDiscount = discountOn(offered, own);
    const part = parts[index] ?? 0;
    const price = offered - lineDiscount - part;
    return {
      listPrice,
      offerPrice: offered,
      staffMarkdown,
      lineDiscount,
      discount: listPrice - price,
      borneByShop:
        shopsPart(listPrice - offered, promotion) +
        shopsPart(lineDiscount, own) +
        (shopsParts[index] ?? 0),
      price,
    };
  });
  const listTotal = sum(cart.map(line => line.listPrice));
  const total = sum(afterOwn) - cartDiscount;
  return {
    lines,
    listTotal,
    cartDiscount,
    discount: listTotal - total,
    staffDiscount: sum(lines.map(ceilingBase)) - total,
    agreedTooHigh:
      isAbove(sum(afterOwn), discount) ||
      cart.some(line => isAbove(offerPrice(line), line.discount)),
    total,
  };
}

/** What a line would sell for, had staff taken nothing off. */
function ceilingBase(line: PricedLine): number {
  return line.offerPrice + line.staffMarkdown;
}

/** Whether staff need the owner for this cart's discounts. */
export function aboveCeiling(cart: PricedCart, ceiling: number): boolean {
  // The ceiling itself is allowed, whether taken line by line or on the cart.
  const bases = cart.lines.map(ceilingBase);
  const byLine = bases.map(base => percentOf(base, ceiling));
  const allowed = Math.max(sum(byLine), percentOf(sum(bases), ceiling));
  return cart.staffDiscount > allowed;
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

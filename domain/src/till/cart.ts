import type { Hold } from '../holds/schemas';
import type { Item, ItemDraft } from '../items/schemas';
import { sum } from '../money/arithmetic';
import {
  priceCart,
  type PricedCart,
  type PricedLine,
  shopsPart,
} from '../sales/pricing';
import {
  type Discount,
  MAX_LINES,
  type VoucherRequest,
} from '../sales/requests';
import type { Customer, Offer, Sale } from '../sales/schemas';
import { isPaid } from '../sales/transfers';

/** Its offer is what it sells for. The server may have corrected that before a sync does. */
export interface CartPiece extends Partial<Offer> {
  /** As this device last saw it. */
  item: Item;
  listPrice: number;
  /** The offer that this device last worked out by itself. */
  ownOffer?: Offer;
  /** The price that the cashier first saw, once it has changed. */
  earlierPrice?: number;
  discount?: Discount;
  /** For a piece made at the till, which enters stock with the sale. */
  draft?: ItemDraft;
}

export interface HeldCreditNote {
  code: string;
  balance: number;
}

/** A gift card to sell or, with the name on its hold, a deposit to take. */
export type CartVoucher = VoucherRequest & { holdName?: string };

export interface Cart {
  pieces: CartPiece[];
  vouchers: CartVoucher[];
  /** The hold that this sale collects. */
  hold: Hold | null;
  discount: Discount | null;
  /** An owner's approval of discounts above the staff ceiling. */
  approvalId: string | null;
  customer: Customer | null;
  creditNotes: HeldCreditNote[];
}

export const emptyCart: Cart = {
  pieces: [],
  vouchers: [],
  hold: null,
  discount: null,
  approvalId: null,
  customer: null,
  creditNotes: [],
};

export const hasGoods = (cart: Cart): boolean =>
  cart.pieces.length > 0 || cart.vouchers.length > 0;

export const isEmpty = (cart: Cart): boolean =>
  !hasGoods(cart) && cart.creditNotes.length === 0;

export const isFull = (cart: Cart): boolean => cart.pieces.length >= MAX_LINES;

export const itemIdsOf = (cart: Cart): string[] =>
  cart.pieces.map(piece => piece.item.id);

export const holds = (cart: Cart, itemId: string): boolean =>
  cart.pieces.some(piece => piece.item.id === itemId);

/** Of the pieces alone. */
export const priceOf = (cart: Cart): PricedCart =>
  priceCart(cart.pieces, cart.discount);

const vouchersTotal = (cart: Cart) =>
  sum(cart.vouchers.map(voucher => voucher.amount));

export const totalOf = (cart: Cart): number =>
  priceOf(cart).total + vouchersTotal(cart);

/** What each note pays, in order. Notes pay for pieces, and never for a voucher. */
export function creditOf(cart: Cart): { code: string; amount: number }[] {
  // Naming one of a hold's deposits has the server spend them all.
  const first = cart.hold?.deposits.find(deposit => deposit.balance > 0);
  const deposits = first
    ? [{ code: first.code, balance: cart.hold?.deposited ?? 0 }]
    : [];
  let left = priceOf(cart).total;
  return [...deposits, ...cart.creditNotes].flatMap(({ code, balance }) => {
    const amount = Math.min(balance, left);
    left -= amount;
    return amount > 0 ? [{ code, amount }] : [];
  });
}

/** What the cart's deposits and credit notes leave to pay. */
export const dueOf = (cart: Cart): number =>
  totalOf(cart) - sum(creditOf(cart).map(note => note.amount));

export const cartPiece = (item: Item, offer: Offer): CartPiece => ({
  ...offer,
  item,
  ownOffer: offer,
});

/** A line's own discount and its part of the cart's as one, in which each cent keeps its bearer. */
function asAgreedPrice(
  line: PricedLine,
  { promotion }: CartPiece,
  onCart: Discount,
): Discount {
  const { listPrice, offerPrice, price } = line;
  const borneByShop =
    line.borneByShop - shopsPart(listPrice - offerPrice, promotion);
  return borneByShop === shopsPart(offerPrice - price, onCart)
    ? { ...onCart, price }
    : { price, borneBy: 'shared', borneByShop };
}

/** A price agreed for the cart was for the pieces in it, so each keeps its part. */
function withAgreedPriceOnLines(cart: Cart): Cart {
  const { discount } = cart;
  if (!discount || !('price' in discount)) return cart;
  const { lines } = priceOf(cart);
  const pieces = cart.pieces.map((piece, index) => {
    const line = lines[index];
    return {
      ...piece,
      discount: line && asAgreedPrice(line, piece, discount),
    };
  });
  return { ...cart, pieces, discount: null };
}

/** Each piece is unique, so adding one that is there changes nothing. */
export function withPiece(cart: Cart, piece: CartPiece): Cart {
  if (holds(cart, piece.item.id) || isFull(cart)) return cart;
  const before = withAgreedPriceOnLines(cart);
  return { ...before, pieces: [...before.pieces, piece] };
}

/** A sum off the cart was given for all of its pieces, so it leaves with any of them. */
export function withoutPieces(cart: Cart, itemIds: string[]): Cart {
  const pieces = cart.pieces.filter(piece => !itemIds.includes(piece.item.id));
  if (pieces.length === cart.pieces.length) return cart;
  const stays =
    pieces.length > 0 && cart.discount && 'percent' in cart.discount;
  const collects = pieces.some(({ item }) =>
    cart.hold?.itemIds.includes(item.id),
  );
  return {
    ...cart,
    pieces,
    discount: stays ? cart.discount : null,
    hold: collects ? cart.hold : null,
  };
}

/** `itemId` null means the whole cart, and `discount` null removes it. */
export function withDiscount(
  cart: Cart,
  itemId: string | null,
  discount: Discount | null,
): Cart {
  if (itemId === null) return { ...cart, discount };
  return {
    ...cart,
    pieces: cart.pieces.map(piece =>
      piece.item.id === itemId
        ? { ...piece, discount: discount ?? undefined }
        : piece,
    ),
  };
}

/** Drops each agreed price that the price itself has since gone below. */
export function withoutOutdatedAgreements(cart: Cart): Cart {
  if (!priceOf(cart).agreedTooHigh) return cart;
  const pieces = cart.pieces.map(piece =>
    priceCart([piece]).agreedTooHigh
      ? { ...piece, discount: undefined }
      : piece,
  );
  const stillTooHigh = priceCart(pieces, cart.discount).agreedTooHigh;
  return { ...cart, pieces, discount: stillTooHigh ? null : cart.discount };
}

export const withCreditNote = (cart: Cart, note: HeldCreditNote): Cart => ({
  ...cart,
  creditNotes: cart.creditNotes.some(({ code }) => code === note.code)
    ? cart.creditNotes.map(old => (old.code === note.code ? note : old))
    : [...cart.creditNotes, note],
});

export const withoutCreditNote = (cart: Cart, code: string): Cart => ({
  ...cart,
  creditNotes: cart.creditNotes.filter(note => note.code !== code),
});

/** One customer's two carts as one. The second has no discount, and at most one has a hold. */
export function joined(cart: Cart, added: Cart): Cart {
  const held = added.hold?.itemIds ?? [];
  const start = added.hold ? withoutPieces(cart, held) : cart;
  const withPieces = added.pieces.reduce(withPiece, start);
  return {
    ...added.creditNotes.reduce(withCreditNote, withPieces),
    vouchers: [...cart.vouchers, ...added.vouchers],
    hold: added.hold ?? cart.hold,
    customer: cart.customer ?? added.customer,
  };
}

/**
 * A voucher's id serves one sale only. The next is made from the failed sale's,
 * so that the cart and "Try another card" arrive at the same one.
 */
export const vouchersAfter = <Voucher extends { id: string }>(
  failedSaleId: string,
  vouchers: Voucher[],
): Voucher[] =>
  vouchers.map(voucher => ({
    ...voucher,
    id: failedSaleId.slice(0, -12) + voucher.id.slice(-12),
  }));

/**
 * The cart once a sale made from it has ended, or been set aside. A failed
 * sale's goods are `kept`. Those that were added since always stay.
 */
export function afterOwnSale(cart: Cart, sale: Sale, kept: boolean): Cart {
  const { pieces, hold } = withoutPieces(
    cart,
    sale.lines.map(line => line.itemId),
  );
  const vouchers = cart.vouchers.filter(
    ({ id }) => !sale.vouchers.some(sold => sold.id === id),
  );
  if (pieces === cart.pieces && vouchers.length === cart.vouchers.length)
    return cart;
  if (!kept) return { ...emptyCart, pieces, hold, vouchers };
  // What a credit note paid comes back as a new one.
  const spent = sale.payments.filter(isPaid).flatMap(({ code }) => code ?? []);
  return {
    ...spent.reduce(withoutCreditNote, cart),
    vouchers: vouchersAfter(sale.id, cart.vouchers),
  };
}

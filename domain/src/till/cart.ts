import type { Item, ItemDraft } from '../items/schemas';
import { sum } from '../money/arithmetic';
import { priceCart, type PricedCart } from '../sales/pricing';
import { type Discount, MAX_LINES, type SaleRequest } from '../sales/requests';
import type { Customer, Sale } from '../sales/schemas';
import { isPaid } from '../sales/transfers';

export interface CartPiece {
  /** As this device last saw it. */
  item: Item;
  /** What it sells for. The server may have corrected it before a sync does. */
  listPrice: number;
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

export interface Cart {
  pieces: CartPiece[];
  discount: Discount | null;
  /** An owner's approval of discounts above the staff ceiling. */
  approvalId: string | null;
  customer: Customer | null;
  creditNotes: HeldCreditNote[];
}

export const emptyCart: Cart = {
  pieces: [],
  discount: null,
  approvalId: null,
  customer: null,
  creditNotes: [],
};

export const isEmpty = (cart: Cart): boolean =>
  cart.pieces.length === 0 && cart.creditNotes.length === 0;

export const isFull = (cart: Cart): boolean => cart.pieces.length >= MAX_LINES;

export const itemIdsOf = (cart: Cart): string[] =>
  cart.pieces.map(piece => piece.item.id);

export const holds = (cart: Cart, itemId: string): boolean =>
  cart.pieces.some(piece => piece.item.id === itemId);

export const priceOf = (cart: Cart): PricedCart =>
  priceCart(cart.pieces, cart.discount);

/** What the cart's credit notes leave to pay. */
export const dueOf = (cart: Cart): number =>
  Math.max(
    priceOf(cart).total - sum(cart.creditNotes.map(note => note.balance)),
    0,
  );

/** Each piece is unique, so adding one that is there changes nothing. */
export const withPiece = (cart: Cart, piece: CartPiece): Cart =>
  holds(cart, piece.item.id) || isFull(cart)
    ? cart
    : { ...cart, pieces: [...cart.pieces, piece] };

/** A sum off the cart was given for all of its pieces, so it leaves with any of them. */
export function withoutPieces(cart: Cart, itemIds: string[]): Cart {
  const pieces = cart.pieces.filter(piece => !itemIds.includes(piece.item.id));
  if (pieces.length === cart.pieces.length) return cart;
  const stays =
    pieces.length > 0 && cart.discount && 'percent' in cart.discount;
  return { ...cart, pieces, discount: stays ? cart.discount : null };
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

/**
 * The cart once a sale made from it has ended, or been set aside. A failed
 * sale's pieces are `kept`. Pieces that were added since always stay.
 */
export function afterOwnSale(cart: Cart, sale: Sale, kept: boolean): Cart {
  const itemIds = sale.lines.map(line => line.itemId);
  if (!itemIds.some(id => holds(cart, id))) return cart;
  if (!kept)
    return { ...emptyCart, pieces: withoutPieces(cart, itemIds).pieces };
  // What a credit note paid comes back as a new one.
  const spent = sale.payments.filter(isPaid).flatMap(({ code }) => code ?? []);
  return spent.reduce(withoutCreditNote, cart);
}

export function repriced(piece: CartPiece, listPrice: number): CartPiece {
  if (listPrice === piece.listPrice) return piece;
  const first = piece.earlierPrice ?? piece.listPrice;
  const earlierPrice = first === listPrice ? undefined : first;
  return { ...piece, listPrice, earlierPrice };
}

/** Takes in this device's latest copy of the piece. */
export function refreshed(piece: CartPiece, item: Item): CartPiece {
  const changed = item.salePrice !== piece.item.salePrice;
  return { ...(changed ? repriced(piece, item.salePrice) : piece), item };
}

/** A sale's request, apart from what is new at each try at paying. */
export type CartRequest = Omit<SaleRequest, 'id' | 'payment'> & {
  expectedTotal: number;
};

export const cartRequestOf = (cart: Cart): CartRequest => ({
  lines: cart.pieces.map(({ item, discount }) => ({
    itemId: item.id,
    discount,
  })),
  discount: cart.discount,
  expectedTotal: priceOf(cart).total,
  customer: cart.customer,
  approvalId: cart.approvalId,
  newItems: cart.pieces.flatMap(piece => piece.draft ?? []),
});

export const lineIdsOf = (request: CartRequest): string[] =>
  request.lines.map(line => line.itemId);

import { offerOnHold } from '../holds/rules';
import type { Hold } from '../holds/schemas';
import type { Item } from '../items/schemas';
import type { PriceList } from '../promotions/price-list';
import { offerPrice } from '../sales/pricing';
import type { Offer } from '../sales/schemas';

import type { Cart, CartPiece } from './cart';

export function repriced(
  piece: CartPiece,
  offer: Pick<Offer, 'listPrice' | 'promotion'>,
): CartPiece {
  const first = piece.earlierPrice ?? offerPrice(piece);
  const earlierPrice = first === offerPrice(offer) ? undefined : first;
  return { ...piece, ...offer, earlierPrice };
}

const same = (one: unknown, other: unknown) =>
  JSON.stringify(one) === JSON.stringify(other);

/** Takes in this device's latest copy of the piece. The same object, if nothing is new. */
export function refreshed(
  piece: CartPiece,
  item: Item,
  offer: Offer,
): CartPiece {
  if (!same(offer, piece.ownOffer))
    return { ...repriced(piece, offer), item, ownOffer: offer };
  return same(item, piece.item) ? piece : { ...piece, item };
}

/** The cart with this device's latest pieces, hold and prices. The same object, if nothing is new. */
export function withLatest(
  cart: Cart,
  saved: { items: Item[]; hold: Hold | null },
  offerFor: PriceList,
): Cart {
  const paidMore =
    saved.hold &&
    cart.hold &&
    saved.hold.deposits.length > cart.hold.deposits.length;
  const closed = saved.hold && saved.hold.status !== 'open';
  const hold = closed ? null : paidMore ? saved.hold : cart.hold;
  const latest = new Map(saved.items.map(item => [item.id, item]));
  const pieces = cart.pieces.map(piece => {
    const item = latest.get(piece.item.id) ?? piece.item;
    return refreshed(piece, item, offerOnHold(hold, item.id, offerFor(item)));
  });
  const unchanged =
    hold === cart.hold &&
    pieces.every((piece, index) => piece === cart.pieces[index]);
  return unchanged ? cart : { ...cart, pieces, hold };
}

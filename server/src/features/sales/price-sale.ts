import { badInput, conflict } from '@consign/domain/api/refusal';
import { offerOnHold } from '@consign/domain/holds/rules';
import type { Hold } from '@consign/domain/holds/schemas';
import { sum } from '@consign/domain/money/arithmetic';
import {
  priceCart,
  type PricedCart,
  type PricedLine,
  splitLine,
} from '@consign/domain/sales/pricing';
import { salesReasons } from '@consign/domain/sales/reasons';
import type { SaleRequest } from '@consign/domain/sales/requests';
import type { Offer, SaleLine } from '@consign/domain/sales/schemas';

import type { ShopWrite } from '../../db/shop-write';
import { shopPrices } from '../promotions/read-promotions';

import { type Piece, piecesOnSale } from './pieces';

function freezeLine(
  { shop }: ShopWrite,
  piece: Piece,
  { promotion }: Offer,
  priced: PricedLine,
): SaleLine {
  const line: SaleLine = {
    itemId: piece.id,
    sku: piece.sku,
    title: piece.title,
    brand: piece.brand,
    size: piece.size,
    condition: piece.condition,
    consignorId: piece.consignorId,
    popUpId: piece.popUpId,
    listPrice: priced.listPrice,
    discount: priced.discount,
    price: priced.price,
    ...splitLine(priced, {
      vatRate: shop.vatRate,
      vatScheme: piece.vatScheme ?? shop.vatMode,
      cost: piece.purchasePrice,
      commissionPct: piece.commissionPct,
    }),
  };
  if (promotion) line.promotion = promotion;
  return line;
}

/** A cart's lines as they will be stored, or a refusal if the till showed another total. */
export async function priceSale(
  write: ShopWrite,
  request: SaleRequest,
  hold: Hold | null,
): Promise<{ cart: PricedCart; lines: SaleLine[]; total: number }> {
  const itemIds = request.lines.map(line => line.itemId);
  const pieces = await piecesOnSale(write, itemIds, hold?.id);
  const offerFor = await shopPrices(write);
  const offered = pieces.map((piece, index) => {
    const { listPrice, promotion, staffMarkdown } = offerOnHold(
      hold,
      piece.id,
      offerFor(piece),
    );
    const discount = request.lines[index]?.discount;
    return { piece, listPrice, promotion, staffMarkdown, discount };
  });
  const cart = priceCart(offered, request.discount);
  const vouchers = request.vouchers ?? [];
  const total = cart.total + sum(vouchers.map(voucher => voucher.amount));
  if (total !== (request.expectedTotal ?? total)) {
    const prices = offered.map(({ piece, listPrice, promotion }) => ({
      itemId: piece.id,
      salePrice: listPrice,
      ...(promotion && { promotion }),
    }));
    const why = salesReasons.priceChanged({ total });
    throw conflict('price_changed', why, { total, prices });
  }
  if (cart.agreedTooHigh) throw badInput(salesReasons.agreedTooHigh());
  const lines = offered.flatMap((offer, index) => {
    const priced = cart.lines[index];
    return priced ? freezeLine(write, offer.piece, offer, priced) : [];
  });
  return { cart, lines, total };
}

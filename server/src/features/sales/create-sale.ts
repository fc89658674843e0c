import { userLabel } from '@consign/domain/accounts/schemas';
import { badInput, conflict, forbidden } from '@consign/domain/api/refusal';
import { formatMoney } from '@consign/domain/money/format';
import { startPayment } from '@consign/domain/sales/paying';
import {
  aboveCeiling,
  priceCart,
  type PricedLine,
  splitLine,
} from '@consign/domain/sales/pricing';
import type { SaleRequest } from '@consign/domain/sales/requests';
import type { Sale, SaleLine, SaleRecord } from '@consign/domain/sales/schemas';

import { type Params, prepared } from '../../db/prepared';
import type { ShopWrite } from '../../db/shop-write';
import { saveItems } from '../items/save-items';

import { requireApproval } from './approvals';
import { customerKey, rememberCustomer } from './customers';
import { type Piece, piecesOnSale } from './pieces';
import { readSale } from './read-sales';
import { saveSale } from './save-sale';
import { paymentStart, userStepOf } from './steps';

/** Who sells, and whether this sale was sent before, in one statement. */
const selectSeller = prepared(
  (db, { value }: Params<Record<'shopId' | 'userId' | 'saleId', string>>) =>
    db
      .selectFrom('members as m')
      .innerJoin('users as u', 'u.id', 'm.userId')
      .leftJoin('sales as s', join =>
        join
          .onRef('s.shopId', '=', 'm.shopId')
          .on('s.id', '=', value('saleId')),
      )
      .select(['m.role', 'u.name', 'u.email', 's.id as knownSaleId'])
      .where('m.shopId', '=', value('shopId'))
      .where('m.userId', '=', value('userId')),
);

async function addNewPieces(write: ShopWrite, request: SaleRequest) {
  if (!request.newItems?.length) return;
  const inCart = new Set(request.lines.map(line => line.itemId));
  if (request.newItems.some(draft => !inCart.has(draft.id))) {
    throw badInput('Every new piece must be on a line of this sale.');
  }
  const options = { waiveLimit: true, createOnly: true };
  await saveItems(write, request.newItems, options);
}

function freezeLine(
  { shop }: ShopWrite,
  piece: Piece,
  priced: PricedLine,
): SaleLine {
  return {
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
}

const priceChanged = (total: number, pieces: readonly Piece[]) =>
  conflict(
    'price_changed',
    `A price was changed. The total is now ${formatMoney(total)}.`,
    {
      total,
      prices: pieces.map(({ id, salePrice }) => ({ itemId: id, salePrice })),
    },
  );

/** Reserves all of a cart's pieces or none, and starts its first payment. */
export async function createSale(
  write: ShopWrite,
  request: SaleRequest,
): Promise<Sale> {
  const step = userStepOf(write);
  const ids = { shopId: write.shopId, userId: step.userId, saleId: request.id };
  const [seller] = (await selectSeller(write.db, ids)).rows;
  if (!seller) throw forbidden('You were removed from this shop.');
  if (seller.knownSaleId) return readSale(write.db, write.shopId, request.id);

  await addNewPieces(write, request);
  const itemIds = request.lines.map(line => line.itemId);
  const pieces = await piecesOnSale(write, itemIds);
  const cart = priceCart(
    pieces.map((piece, index) => ({
      listPrice: piece.salePrice,
      discount: request.lines[index]?.discount,
    })),
    request.discount,
  );
  const { total, discount } = cart;
  if (total !== (request.expectedTotal ?? total)) {
    throw priceChanged(total, pieces);
  }
  const needsOwner =
    seller.role !== 'owner' &&
    aboveCeiling(cart, write.shop.staffDiscountCeiling);
  const approvedBy = needsOwner
    ? await requireApproval(write, request.approvalId, { itemIds, discount })
    : null;

  const named = { name: '', email: '', ...request.customer };
  const customer = customerKey(named) ? named : null;
  await rememberCustomer(write, customer);

  const unpaid: SaleRecord = {
    id: request.id,
    shopId: write.shopId,
    version: 0,
    userId: step.userId,
    userName: userLabel(seller),
    customer,
    approvedBy,
    lines: cart.lines.flatMap((priced, index) => {
      const piece = pieces[index];
      return piece ? freezeLine(write, piece, priced) : [];
    }),
    total,
    status: 'pending',
    number: null,
    createdAt: write.now,
    paidAt: null,
    voidedAt: null,
    overpaidReviewed: 0,
    payments: [],
    refunds: [],
    returns: [],
  };
  const first = await paymentStart(write, request.payment);
  return saveSale(write, null, startPayment(unpaid, first, step));
}

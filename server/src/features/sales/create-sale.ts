import { randomUUID } from 'node:crypto';

import { userLabel } from '@consign/domain/accounts/schemas';
import { badInput, conflict, forbidden } from '@consign/domain/api/refusal';
import { holdsReasons } from '@consign/domain/holds/reasons';
import { requireOpen } from '@consign/domain/holds/rules';
import type { Hold } from '@consign/domain/holds/schemas';
import { compactCode } from '@consign/domain/sales/codes';
import { spendDeposits, startPayment } from '@consign/domain/sales/paying';
import { aboveCeiling } from '@consign/domain/sales/pricing';
import { salesReasons } from '@consign/domain/sales/reasons';
import type {
  PaymentRequest,
  SaleRequest,
} from '@consign/domain/sales/requests';
import type { Sale, SaleRecord } from '@consign/domain/sales/schemas';
import type { UserStep } from '@consign/domain/sales/step';

import { type Params, prepared } from '../../db/prepared';
import type { ShopWrite } from '../../db/shop-write';

import { requireApproval } from './approvals';
import { customerKey, rememberCustomer } from './customers';
import { readHold } from './holds/read-holds';
import { addNewPieces } from './pieces';
import { priceSale } from './price-sale';
import { readSale } from './read-sales';
import { saveSale } from './save-sale';
import { paymentStart, requireNoLiveRefund, userStepOf } from './steps';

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

/** A request that collects a hold, with the hold's pieces and customer where it names none. */
function collecting(request: SaleRequest, hold: Hold): SaleRequest {
  requireOpen(hold);
  const { itemIds, name, email } = hold;
  const lines =
    request.lines.length > 0
      ? request.lines
      : itemIds.map(itemId => ({ itemId }));
  if (!lines.some(line => itemIds.includes(line.itemId))) {
    throw badInput(holdsReasons.noPieceOfIt());
  }
  return { ...request, lines, customer: request.customer ?? { name, email } };
}

/** Spends a hold's deposits, then starts the payment that the till asked for. */
async function firstPayments(
  write: ShopWrite,
  unpaid: SaleRecord,
  { hold, payment }: { hold: Hold | null; payment?: PaymentRequest },
  step: UserStep,
) {
  const deposits = hold?.deposits.filter(each => each.balance > 0) ?? [];
  for (const deposit of deposits) await requireNoLiveRefund(write, deposit);
  // The payment may itself name a deposit, which then goes under its id.
  const named = payment?.method === 'credit_note' && payment.code;
  const asked =
    named && deposits.find(each => each.code === compactCode(named));
  const moves = deposits.map(each => ({
    ...each,
    id: (each === asked && payment?.id) || randomUUID(),
  }));
  const sale = spendDeposits(unpaid, moves, step);
  if (payment && !asked && sale.status === 'pending') {
    return startPayment(sale, await paymentStart(write, sale, payment), step);
  }
  if (sale.payments.length === 0) throw badInput(salesReasons.noPayment());
  return sale;
}

/** Reserves all of a cart's pieces or none, and starts its first payment. */
export async function createSale(
  write: ShopWrite,
  sent: SaleRequest,
): Promise<Sale> {
  const step = userStepOf(write);
  const ids = { shopId: write.shopId, userId: step.userId, saleId: sent.id };
  const [seller] = (await selectSeller(write.db, ids)).rows;
  if (!seller) throw forbidden(salesReasons.sellerRemoved());
  if (seller.knownSaleId) return readSale(write.db, write.shopId, sent.id);

  const hold = sent.holdId
    ? await readHold(write.db, write.shopId, sent.holdId)
    : null;
  const request = hold ? collecting(sent, hold) : sent;
  const itemIds = request.lines.map(line => line.itemId);
  await addNewPieces(write, request.newItems, itemIds);
  const { cart, lines, total } = await priceSale(write, request, hold);
  const needsOwner =
    seller.role !== 'owner' &&
    aboveCeiling(cart, write.shop.staffDiscountCeiling);
  const approvedBy = needsOwner
    ? await requireApproval(write, request.approvalId, itemIds, cart)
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
    till: request.till ?? null,
    holdId: hold?.id ?? null,
    lines,
    vouchers: (request.vouchers ?? []).map(({ id, amount, holdId = null }) => ({
      id,
      amount,
      holdId,
      code: null,
      balance: 0,
    })),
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
  if (unpaid.vouchers.some(voucher => itemIds.includes(voucher.id))) {
    throw conflict('id_taken', salesReasons.idTaken());
  }
  const { payment } = request;
  const begun = await firstPayments(write, unpaid, { hold, payment }, step);
  return saveSale(write, null, begun);
}

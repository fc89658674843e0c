import { conflict } from '@consign/domain/api/refusal';
import { takesCards } from '@consign/domain/plans/plans';
import { withBalances } from '@consign/domain/sales/balances';
import { isCard } from '@consign/domain/sales/methods';
import type { Sale, SaleRecord, Transfer } from '@consign/domain/sales/schemas';
import { withTransfer } from '@consign/domain/sales/step';
import {
  findTransfer,
  isPaid,
  transfersOf,
} from '@consign/domain/sales/transfers';

import type { ShopWrite } from '../../db/shop-write';
import { claimDevice } from '../card-devices/payment-hook';
import { openDrawer } from '../drawer/open';

import { bookLines } from './book';
import { issueCreditNote, spendCreditNote } from './credit-notes';
import { claimPieces, releasePieces } from './pieces';
import { paymentRow, saleRow, saleState } from './rows';

/** Brings in what a new transfer needs from outside the sale. */
async function connect(
  write: ShopWrite,
  saleId: string,
  transfer: Transfer,
): Promise<Transfer> {
  const { id: paymentId, kind, method, amount, deviceId, code } = transfer;
  if (deviceId) {
    const action = kind === 'payment' ? 'debit' : 'refund';
    const claim = { deviceId, method, paymentId, saleId, amount };
    return {
      ...transfer,
      link: await claimDevice(write, { ...claim, action }),
    };
  }
  if (method !== 'credit_note') return transfer;
  if (!code) {
    return { ...transfer, code: await issueCreditNote(write, saleId, amount) };
  }
  await spendCreditNote(write, code, amount);
  return transfer;
}

async function insertTransfer(
  write: ShopWrite,
  sale: SaleRecord,
  transfer: Transfer,
): Promise<Transfer> {
  const insert = (saved: Transfer) =>
    write.db
      .insertInto('payments')
      .values({ ...paymentRow(write, sale.id, saved), position: sale.version })
      .onConflict(clash => clash.columns(['shopId', 'id']).doNothing())
      .executeTakeFirstOrThrow();
  // The id is taken first, so that no device is handed one that it has seen.
  if (!(await insert(transfer)).numInsertedOrUpdatedRows) {
    throw conflict('id_taken', 'This id belongs to another sale’s payment.');
  }
  const connected = await connect(write, sale.id, transfer);
  if (connected !== transfer) await updateTransfer(write, sale, connected);
  return connected;
}

async function updateTransfer(
  write: ShopWrite,
  sale: SaleRecord,
  transfer: Transfer,
) {
  const {
    shopId,
    id,
    saleId: _,
    ...row
  } = paymentRow(write, sale.id, transfer);
  await write.db
    .updateTable('payments')
    .set(row)
    .where('shopId', '=', shopId)
    .where('id', '=', id)
    .execute();
}

function noteCardPayment(write: ShopWrite) {
  // Devices learn that the Starter plan is included from the shop's version.
  if (!takesCards(write.shop.lastCardPaymentAt, new Date(write.now))) {
    write.nextVersion();
  }
  write.setShop({ lastCardPaymentAt: write.now });
}

async function transferChanged(
  write: ShopWrite,
  sale: Sale,
  before: Transfer | undefined,
  transfer: Transfer,
) {
  if (!isPaid(transfer)) return;
  const wasPaid = before !== undefined && isPaid(before);
  const newCard =
    isCard(transfer.method) && !(wasPaid && isCard(before.method));
  if (transfer.kind === 'payment' && newCard) noteCardPayment(write);
  if (wasPaid) return;
  await openDrawer(write, transfer.drawerId);
  if (transfer.kind !== 'refund' || transfer.number === null) return;
  const { number, itemIds } = transfer;
  const lines = sale.lines.filter(line => itemIds.includes(line.itemId));
  write.setShop({ lastReceiptNumber: number });
  await releasePieces(write, sale.id, lines);
  const transfers = [transfer];
  await bookLines(write, sale, { kind: 'refund', number, lines, transfers });
}

async function statusChanged(
  write: ShopWrite,
  before: SaleRecord | null,
  sale: Sale,
) {
  const { status, number, lines } = sale;
  if (status === 'pending') {
    await claimPieces(write, sale, 'in_stock', 'reserved');
  } else if (status === 'failed') {
    await releasePieces(write, sale.id, lines);
    if (!before || number === null) return;
    const transfers = before.payments.filter(isPaid);
    await bookLines(write, sale, { kind: 'void', number, lines, transfers });
  } else if (status === 'paid' && number !== null) {
    await claimPieces(write, sale, before ? 'reserved' : 'in_stock', 'sold');
    write.setShop({ lastReceiptNumber: number });
    const transfers = sale.payments.filter(isPaid);
    await bookLines(write, sale, { kind: 'sale', number, lines, transfers });
  }
}

/**
 * The one path by which a sale is stored. The domain's rules turn `before` into
 * `after`; this writes the difference and all that follows from it: devices,
 * credit notes, the drawer, pieces, the receipt number, journal and ledger.
 */
export async function saveSale(
  write: ShopWrite,
  before: SaleRecord | null,
  after: SaleRecord,
): Promise<Sale> {
  if (after === before) return withBalances(after);
  let record = { ...after, version: after.version + 1 };
  const changes = transfersOf(after)
    .map(next => ({
      next,
      old: before ? findTransfer(before, next.id) : undefined,
    }))
    .filter(({ old, next }) => old !== next);
  for (const { old, next } of changes) {
    if (old) await updateTransfer(write, record, next);
    else
      record = withTransfer(record, await insertTransfer(write, record, next));
  }

  const sale = withBalances(record);
  if (before) {
    await write.db
      .updateTable('sales')
      .set(saleState(write, sale))
      .where('shopId', '=', write.shopId)
      .where('id', '=', sale.id)
      .execute();
  } else {
    await write.db.insertInto('sales').values(saleRow(write, sale)).execute();
  }

  for (const { old, next } of changes) {
    await transferChanged(write, sale, old, next);
  }
  if (sale.status !== before?.status) await statusChanged(write, before, sale);
  return sale;
}

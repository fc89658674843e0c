import { randomUUID } from 'node:crypto';

import { withBalances } from '@consign/domain/sales/balances';
import { usesDevice } from '@consign/domain/sales/methods';
import { restoreDeposits } from '@consign/domain/sales/paying';
import type { Sale, SaleRecord, Transfer } from '@consign/domain/sales/schemas';
import { withTransfer } from '@consign/domain/sales/step';
import {
  findTransfer,
  isPaid,
  transfersOf,
} from '@consign/domain/sales/transfers';

import { insertRows, updateRows } from '../../db/insert-rows';
import type { ShopWrite } from '../../db/shop-write';

import { bookLines } from './book';
import { readHold } from './holds/read-holds';
import { followCollection } from './holds/store';
import { openDrawer } from './open-drawer';
import { claimPieces, releasePieces } from './pieces';
import { listedAt, saleRow, saleState } from './rows';
import { insertTransfer, updateTransfer } from './save-transfer';
import { userStepOf } from './steps';
import {
  cancelVouchers,
  issueVouchers,
  readVouchers,
  reserveVouchers,
} from './vouchers';

async function transferChanged(
  write: ShopWrite,
  sale: Sale,
  before: Transfer | undefined,
  transfer: Transfer,
) {
  if (!isPaid(transfer)) return;
  const wasPaid = before !== undefined && isPaid(before);
  const newCard =
    usesDevice(transfer.method) && !(wasPaid && usesDevice(before.method));
  if (transfer.kind === 'payment' && newCard) {
    write.setShop({ lastCardPaymentAt: write.now });
  }
  if (wasPaid) return;
  await openDrawer(write, transfer.drawerId);
  if (transfer.kind !== 'refund' || transfer.number === null) return;
  const { number, itemIds } = transfer;
  const lines = sale.lines.filter(line => itemIds.includes(line.itemId));
  const vouchers = sale.vouchers.filter(each => itemIds.includes(each.id));
  write.setShop({ lastReceiptNumber: number });
  await releasePieces(write, sale.id, lines);
  await cancelVouchers(write, { id: sale.id, vouchers });
  const transfers = [transfer];
  await bookLines(write, sale, {
    kind: 'refund',
    number,
    lines,
    vouchers,
    transfers,
  });
}

async function statusChanged(
  write: ShopWrite,
  before: SaleRecord | null,
  sale: Sale,
) {
  const { status, number, lines, vouchers } = sale;
  if (status === 'pending') {
    await claimPieces(write, sale, 'reserved');
  } else if (status === 'failed') {
    await releasePieces(write, sale.id, lines);
    await cancelVouchers(write, sale);
    if (!before || number === null) return;
    const transfers = before.payments.filter(isPaid);
    await bookLines(write, sale, {
      kind: 'void',
      number,
      lines,
      vouchers,
      transfers,
    });
  } else if (status === 'paid' && number !== null) {
    await claimPieces(write, sale, 'sold');
    await issueVouchers(write, sale);
    write.setShop({ lastReceiptNumber: number });
    const transfers = sale.payments.filter(isPaid);
    await bookLines(write, sale, {
      kind: 'sale',
      number,
      lines,
      vouchers,
      transfers,
    });
  }
}

/** A collection that has just failed, with its deposits back on their hold. */
async function withDepositsRestored(
  write: ShopWrite,
  before: SaleRecord | null,
  after: SaleRecord,
) {
  const justFailed = after.status === 'failed' && before?.status !== 'failed';
  // A decline, which needs no user, fails no sale that has spent a deposit.
  if (!after.holdId || !justFailed || !write.userId) return after;
  const { deposits } = await readHold(write.db, write.shopId, after.holdId);
  const moves = deposits.map(deposit => ({ ...deposit, id: randomUUID() }));
  return restoreDeposits(after, moves, userStepOf(write));
}

/**
 * The one path by which a sale is stored. The domain's rules turn `before` into
 * `ruled`; this writes the difference and all that follows from it: devices,
 * credit notes, the drawer, pieces, holds, the receipt number, journal and ledger.
 */
export async function saveSale(
  write: ShopWrite,
  before: SaleRecord | null,
  ruled: SaleRecord,
): Promise<Sale> {
  if (ruled === before) return withBalances(ruled);
  const after = await withDepositsRestored(write, before, ruled);
  const hasVouchers = after.vouchers.length > 0;
  if (hasVouchers && !before) await reserveVouchers(write, after);
  // Other tills refresh their screens when the shop's version moves.
  write.nextVersion();
  let record = { ...after, version: after.version + 1 };
  const changes = transfersOf(after)
    .map(next => ({
      next,
      old: before ? findTransfer(before, next.id) : undefined,
    }))
    .filter(({ old, next }) => old !== next);
  let added = 0;
  for (const { old, next } of changes) {
    if (old) {
      await updateTransfer(write, old, next);
    } else {
      // A transfer's position is the version that added it, so each takes its own.
      record = { ...record, version: after.version + ++added };
      record = withTransfer(record, await insertTransfer(write, record, next));
    }
  }

  const sale = withBalances(record);
  if (before) {
    await updateRows(
      write.db,
      'sales',
      { shopId: write.shopId, id: sale.id },
      {
        ...saleState(sale),
        ...(sale.paidAt !== before.paidAt && listedAt(write, sale)),
      },
    );
  } else {
    await insertRows(write.db, 'sales', [saleRow(write, sale)]);
  }

  for (const { old, next } of changes) {
    await transferChanged(write, sale, old, next);
  }
  if (sale.status !== before?.status) {
    await statusChanged(write, before, sale);
    if (sale.holdId) await followCollection(write, sale.holdId, sale);
  }
  if (!hasVouchers) return sale;
  const vouchers = await readVouchers(write.db, write.shopId, [sale.id]);
  return { ...sale, vouchers: vouchers.get(sale.id) ?? [] };
}

import { withBalances } from '@consign/domain/sales/balances';
import { usesDevice } from '@consign/domain/sales/methods';
import type { Sale, SaleRecord, Transfer } from '@consign/domain/sales/schemas';
import { withTransfer } from '@consign/domain/sales/step';
import {
  findTransfer,
  isPaid,
  transfersOf,
} from '@consign/domain/sales/transfers';

import { insertRows, updateRows } from '../../db/insert-rows';
import type { ShopWrite } from '../../db/shop-write';
import { openDrawer } from '../drawer/open';

import { bookLines } from './book';
import { claimPieces, releasePieces } from './pieces';
import { listedAt, saleRow, saleState } from './rows';
import { insertTransfer, updateTransfer } from './save-transfer';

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
    await claimPieces(write, sale, 'reserved');
  } else if (status === 'failed') {
    await releasePieces(write, sale.id, lines);
    if (!before || number === null) return;
    const transfers = before.payments.filter(isPaid);
    await bookLines(write, sale, { kind: 'void', number, lines, transfers });
  } else if (status === 'paid' && number !== null) {
    await claimPieces(write, sale, 'sold');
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
  // Other tills refresh their screens when the shop's version moves.
  write.nextVersion();
  let record = { ...after, version: after.version + 1 };
  const changes = transfersOf(after)
    .map(next => ({
      next,
      old: before ? findTransfer(before, next.id) : undefined,
    }))
    .filter(({ old, next }) => old !== next);
  for (const { old, next } of changes) {
    if (old) {
      await updateTransfer(write, old, next);
    } else {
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
  if (sale.status !== before?.status) await statusChanged(write, before, sale);
  return sale;
}

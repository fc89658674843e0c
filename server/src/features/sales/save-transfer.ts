import { conflict } from '@consign/domain/api/refusal';
import { salesReasons } from '@consign/domain/sales/reasons';
import type { SaleRecord, Transfer } from '@consign/domain/sales/schemas';

import { insertRows, updateRows } from '../../db/insert-rows';
import type { ShopWrite } from '../../db/shop-write';
import { claimDevice } from '../card-requests/payment-hook';
import { moveBalance } from '../ledger/purchases';

import { issueCreditNote, moveCreditNote } from './credit-notes';
import { transferColumns } from './rows';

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
  if (transfer.consignorId) {
    await moveBalance(write, transfer.consignorId, saleId, transfer);
  }
  if (method !== 'credit_note') return transfer;
  const move = { sourceId: paymentId, saleId, amount };
  if (!code) {
    const issued = await issueCreditNote(write, { ...move, kind: 'issued' });
    return { ...transfer, code: issued };
  }
  await moveCreditNote(
    write,
    kind === 'payment'
      ? { ...move, code, kind: 'spent', amount: -amount }
      : { ...move, code, kind: 'restored' },
  );
  return transfer;
}

export async function updateTransfer(
  write: ShopWrite,
  before: Transfer,
  after: Transfer,
): Promise<void> {
  const justPaid = before.paidAt === null && after.paidAt !== null;
  await updateRows(
    write.db,
    'payments',
    { shopId: write.shopId, id: after.id },
    {
      ...transferColumns(after),
      ...(justPaid && { day: write.today }),
    },
  );
}

/** Gives it back with its device's link, or the code of the credit note that it issued. */
export async function insertTransfer(
  write: ShopWrite,
  sale: SaleRecord,
  transfer: Transfer,
): Promise<Transfer> {
  // The id is taken first, so that no device is handed one that it has seen.
  const row = {
    shopId: write.shopId,
    id: transfer.id,
    saleId: sale.id,
    position: sale.version,
    day: write.today,
    ...transferColumns(transfer),
  };
  if (!(await insertRows(write.db, 'payments', [row], { skipKnown: true }))) {
    throw conflict('id_taken', salesReasons.idTaken());
  }
  const connected = await connect(write, sale.id, transfer);
  if (connected !== transfer) await updateTransfer(write, transfer, connected);
  return connected;
}

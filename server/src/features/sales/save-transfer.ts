import { conflict } from '@consign/domain/api/refusal';
import type { SaleRecord, Transfer } from '@consign/domain/sales/schemas';

import { insertRows, updateRows } from '../../db/insert-rows';
import type { ShopWrite } from '../../db/shop-write';
import { claimDevice } from '../card-devices/payment-hook';

import { issueCreditNote, spendCreditNote } from './credit-notes';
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
  if (method !== 'credit_note') return transfer;
  if (!code) {
    return { ...transfer, code: await issueCreditNote(write, saleId, amount) };
  }
  await spendCreditNote(write, code, amount);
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
    throw conflict('id_taken', 'This id belongs to another sale’s payment.');
  }
  const connected = await connect(write, sale.id, transfer);
  if (connected !== transfer) await updateTransfer(write, transfer, connected);
  return connected;
}

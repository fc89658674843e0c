import {
  type PayoutFacts,
  payoutNote,
  payoutSheet,
} from '@consign/documents/consignors/payout-receipt';
import { payoutReference } from '@consign/domain/payouts/rules';
import type { PayoutLine } from '@consign/domain/payouts/schemas';

import type { ShopWrite } from '../../db/shop-write';
import { letterheadOf } from '../accounts/letterhead';
import type { ShopRow } from '../accounts/tables';
import { type Attachment, queueMail } from '../mail/outbox';

import type { PayoutRow } from './tables';

const factsOf = (row: PayoutRow): PayoutFacts => ({
  ...row,
  lines: JSON.parse(row.lines) as PayoutLine[],
});

export const receiptAttachment = (
  row: PayoutRow,
  shop: Readonly<ShopRow>,
): Attachment => ({
  name: `payout-${payoutReference(row.number)}.pdf`,
  sheet: payoutSheet(factsOf(row), letterheadOf(shop)),
});

export async function mailReceipt(
  write: ShopWrite,
  row: PayoutRow,
  to: string,
): Promise<void> {
  const mail = await queueMail(write, {
    to,
    ...payoutNote(factsOf(row), letterheadOf(write.shop)),
    attachment: receiptAttachment(row, write.shop),
  });
  await write.db
    .updateTable('payouts')
    .set({ mailId: mail.id })
    .where('shopId', '=', write.shopId)
    .where('id', '=', row.id)
    .execute();
}

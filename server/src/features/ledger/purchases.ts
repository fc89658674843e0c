import { translatorFor } from '@consign/domain/language/translators';
import type { Transfer } from '@consign/domain/sales/schemas';

import { insertRows } from '../../db/insert-rows';
import type { ShopWrite } from '../../db/shop-write';
import { balanceOf } from '../consignors/balances';
import { readConsignor } from '../consignors/consignors';
import { queueMail } from '../mail/outbox';

import { entryId, unpaidNow } from './entries';

/** What is "to pay", never what is due later. The shop's lock keeps it from being spent twice. */
export async function spendableBalance(
  { db, shopId, today }: ShopWrite,
  consignorId: string,
): Promise<number> {
  await readConsignor(db, shopId, consignorId);
  return (await balanceOf(db, shopId, today, consignorId)).toPay;
}

/** Staff can spend a balance, so its owner hears of every move. */
async function tellConsignor(
  write: ShopWrite,
  consignorId: string,
  change: number,
) {
  const { db, shopId, shop } = write;
  const { name, email } = await readConsignor(db, shopId, consignorId);
  if (!email) return;
  const i18n = translatorFor(shop.language);
  const facts = { shop: shop.name, amount: i18n.money(Math.abs(change)) };
  const left = i18n.money(await spendableBalance(write, consignorId));
  await queueMail(write, {
    to: email,
    subject: i18n.t('Your balance at {shop}', facts),
    text: [
      i18n.t('Hello {name},', { name }),
      change < 0
        ? i18n.t('{amount} of your balance was spent at {shop} today.', facts)
        : i18n.t('{amount} was put back on your balance at {shop}.', facts),
      i18n.t('You now have {left} to spend or to be paid.', { left }),
    ].join('\n\n'),
  });
}

/** A payment from a consignor's balance, or money given back to it. It is due at once. */
export async function moveBalance(
  write: ShopWrite,
  consignorId: string,
  saleId: string,
  transfer: Transfer,
): Promise<void> {
  const amount =
    transfer.kind === 'payment' ? -transfer.amount : transfer.amount;
  await insertRows(write.db, 'ledgerEntries', [
    {
      shopId: write.shopId,
      id: entryId('purchase', saleId, transfer.id),
      kind: 'purchase',
      consignorId,
      saleId,
      itemId: '',
      sku: '',
      title: '',
      price: 0,
      amount,
      dueDate: write.today,
      ...unpaidNow(write),
    },
  ]);
  await tellConsignor(write, consignorId, amount);
}

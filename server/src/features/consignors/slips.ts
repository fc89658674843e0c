import {
  type SlipFacts,
  slipNote,
  slipSheet,
} from '@consign/documents/consignors/pieces-slip';
import { conflict, notFound } from '@consign/domain/api/refusal';
import { consignorsReasons } from '@consign/domain/consignors/reasons';
import type {
  ConsignorSlip,
  SlipRequest,
} from '@consign/domain/consignors/slips';
import { entryDay } from '@consign/domain/items/entry-day';
import { giveBack } from '@consign/domain/items/give-back';

import { findRow } from '../../db/find-row';
import { updateRows } from '../../db/insert-rows';
import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { letterheadOf } from '../accounts/letterhead';
import type { ShopRow } from '../accounts/tables';
import { checkItemLimit } from '../items/item-limit';
import { readItems } from '../items/rows';
import { updateItem } from '../items/store';
import { type Attachment, findMail, queueMail } from '../mail/outbox';

import { addressOf, readConsignor } from './consignors';
import type { SlipRow } from './tables';

const factsOf = (row: SlipRow): SlipFacts => ({
  ...row,
  pieces: JSON.parse(row.pieces) as SlipFacts['pieces'],
});

export async function readSlipRow(
  db: Db,
  shopId: string,
  id: string,
): Promise<SlipRow> {
  const row = await findRow(db, 'consignorSlips', shopId, id);
  if (!row) throw notFound(consignorsReasons.noSlip());
  return row;
}

export async function readSlip(
  db: Db,
  shopId: string,
  id: string,
): Promise<ConsignorSlip> {
  const row = await readSlipRow(db, shopId, id);
  const { kind, number, consignorId, pieces, createdAt, undoneAt } =
    factsOf(row);
  return {
    id,
    kind,
    number,
    consignorId,
    pieces,
    createdAt,
    undoneAt,
    mail: await findMail(db, shopId, row.mailId),
  };
}

/** With a known id, it changes nothing. */
export async function createSlip(
  write: ShopWrite,
  consignorId: string,
  { id, kind, itemIds }: SlipRequest,
): Promise<void> {
  const { db, shopId, shop, now } = write;
  const consignor = await readConsignor(db, shopId, consignorId);
  if (await findRow(db, 'consignorSlips', shopId, id)) return;
  const items = await readItems(db, shopId, itemIds);
  const pieces: SlipFacts['pieces'] = [];
  for (const itemId of new Set(itemIds)) {
    const item = items.get(itemId);
    if (item?.consignorId !== consignorId)
      throw notFound(consignorsReasons.notTheirPiece());
    const { sku, title, brand, size, status } = item;
    // Given back twice, it would be on two slips, of which undoing either would bring it back.
    if (status === 'returned' || status === 'merged')
      throw conflict(
        'item_unavailable',
        consignorsReasons.notInTheShop({ title }),
        { itemIds: [itemId] },
      );
    if (kind === 'return') await updateItem(write, item, giveBack(item, now));
    pieces.push({
      id: itemId,
      sku,
      title,
      brand,
      size,
      price: item.salePrice,
      commissionPct: item.commissionPct ?? consignor.commissionPct,
      depositedOn: entryDay(item, shop.timeZone),
    });
  }
  const { last } = await db
    .selectFrom('consignorSlips')
    .select(({ fn }) => fn.max('number').as('last'))
    .where('shopId', '=', shopId)
    .executeTakeFirstOrThrow();
  await db
    .insertInto('consignorSlips')
    .values({
      shopId,
      id,
      kind,
      number: write.numberAfter(last),
      consignorId,
      consignorName: consignor.name,
      consignorNumber: consignor.number,
      pieces: JSON.stringify(pieces),
      userId: write.userId,
      createdAt: now,
      undoneAt: null,
      mailId: null,
    })
    .execute();
}

/** The pieces keep their labels and their police register lines. */
export async function undoSlip(write: ShopWrite, id: string): Promise<void> {
  const { db, shopId, now } = write;
  const slip = factsOf(await readSlipRow(db, shopId, id));
  if (slip.kind !== 'return')
    throw conflict('not_a_return', consignorsReasons.notAReturn());
  if (slip.undoneAt) return;
  const items = await readItems(
    db,
    shopId,
    slip.pieces.map(piece => piece.id),
  );
  const away = [...items.values()].filter(item => item.status === 'returned');
  await checkItemLimit(db, write.shop, new Date(now), away.length);
  for (const item of away)
    await updateItem(write, item, {
      ...item,
      status: 'in_stock',
      updatedAt: now,
    });
  await updateRows(db, 'consignorSlips', { shopId, id }, { undoneAt: now });
}

export const slipAttachment = (
  row: SlipRow,
  shop: Readonly<ShopRow>,
): Attachment => ({
  name: `${row.kind}-${row.number}.pdf`,
  sheet: slipSheet(factsOf(row), letterheadOf(shop)),
});

export async function mailSlip(write: ShopWrite, id: string): Promise<void> {
  const { db, shopId, shop } = write;
  const row = await readSlipRow(db, shopId, id);
  const mail = await queueMail(write, {
    to: addressOf(await readConsignor(db, shopId, row.consignorId)),
    ...slipNote(factsOf(row), letterheadOf(shop)),
    attachment: slipAttachment(row, shop),
  });
  await updateRows(db, 'consignorSlips', { shopId, id }, { mailId: mail.id });
}

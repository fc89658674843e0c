import { notFound } from '@consign/domain/api/refusal';
import { addressText } from '@consign/domain/card-devices/address';
import { storedTemplates } from '@consign/domain/card-devices/hand-off';
import { linkRules } from '@consign/domain/card-devices/links';
import { cardDevicesReasons } from '@consign/domain/card-devices/reasons';
import {
  type CardDevice,
  handOffTrial,
} from '@consign/domain/card-devices/schemas';

import type { Context } from '../../context';
import type { ShopWrite, Writer } from '../../db/shop-write';
import type { Db } from '../../db/tables';

import { isOnline } from './bridge-rows';
import type { CardDeviceRow } from './tables';

/** A write, or a plain read of one shop. */
export type ShopView = Pick<ShopWrite, 'db' | 'shopId' | 'ctx'>;

export const viewShop = (ctx: Context, { shopId }: Writer): ShopView => ({
  db: ctx.db,
  shopId,
  ctx,
});

const selectDevices = (db: Db, shopId: string) =>
  db
    .selectFrom('cardDevices as d')
    .leftJoin('bridges as b', join =>
      join.onRef('b.shopId', '=', 'd.shopId').onRef('b.id', '=', 'd.id'),
    )
    .leftJoin('cardRequests as r', join =>
      join
        .onRef('r.shopId', '=', 'd.shopId')
        .onRef('r.paymentId', '=', 'd.busyPaymentId'),
    )
    .selectAll('d')
    .select([
      'b.tokenHash',
      'b.codeHash',
      'b.onlineUntil',
      'b.terminalAddress',
      'r.saleId',
      'r.amount',
    ])
    .where('d.shopId', '=', shopId)
    .where('d.removedAt', 'is', null);

type Joined = Awaited<
  ReturnType<ReturnType<typeof selectDevices>['execute']>
>[number];

function toDevice(row: Joined, ctx: Context): CardDevice {
  const bridged = linkRules[row.link].bridged;
  const moved = row.host !== '' && row.terminalAddress !== addressText(row);
  const { busyPaymentId: paymentId, saleId, amount } = row;
  return {
    id: row.id,
    name: row.name,
    method: row.method,
    link: row.link,
    feePercent: row.feePercent,
    feeFixed: row.feeFixed,
    host: row.host,
    port: row.port,
    tillNumber: row.tillNumber,
    lineEnding: row.lineEnding === 1,
    handOff: storedTemplates.parse(JSON.parse(row.handOff)),
    trial: row.trial ? handOffTrial.parse(JSON.parse(row.trial)) : null,
    staleAddress: moved ? row.terminalAddress : null,
    online: !bridged || isOnline(row.onlineUntil, ctx.now().toISOString()),
    paired: !bridged || row.tokenHash !== null,
    codeUnused: row.codeHash !== null,
    busyWith:
      paymentId && saleId && amount ? { paymentId, saleId, amount } : null,
  };
}

export async function readDevices({
  db,
  shopId,
  ctx,
}: ShopView): Promise<CardDevice[]> {
  const rows = await selectDevices(db, shopId)
    .orderBy('d.createdAt')
    .orderBy('d.id')
    .execute();
  return rows.map(row => toDevice(row, ctx));
}

export async function readDevice(
  { db, shopId, ctx }: ShopView,
  id: string,
): Promise<CardDevice> {
  const row = await selectDevices(db, shopId)
    .where('d.id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound(cardDevicesReasons.deviceNotFound());
  return toDevice(row, ctx);
}

export async function updateDeviceRow(
  write: ShopWrite,
  id: string,
  changes: Partial<CardDeviceRow>,
): Promise<void> {
  await write.db
    .updateTable('cardDevices')
    .set(changes)
    .where('shopId', '=', write.shopId)
    .where('id', '=', id)
    .execute();
}

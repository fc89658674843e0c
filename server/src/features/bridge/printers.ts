import { badInput, forbidden, notFound } from '@consign/domain/api/refusal';
import { bridgeReasons } from '@consign/domain/bridge/reasons';
import type { BridgePrinter, Pairing } from '@consign/domain/bridge/schemas';
import { cardDevicesReasons } from '@consign/domain/card-devices/reasons';

import { findRow } from '../../db/find-row';
import type { ShopWrite } from '../../db/shop-write';
import { newPairingCode } from '../card-devices/pairing';
import { isOnline, revokeBridge } from '../card-requests/bridge-rows';
import { readDevices, type ShopView } from '../card-requests/device-rows';

const MAX_PRINTER_BRIDGES = 100;

export async function readPrinters({
  db,
  shopId,
  ctx,
}: ShopView): Promise<BridgePrinter[]> {
  const rows = await db
    .selectFrom('bridges as b')
    .leftJoin('cardDevices as d', join =>
      join.onRef('d.shopId', '=', 'b.shopId').onRef('d.id', '=', 'b.id'),
    )
    .select(['b.id', 'b.onlineUntil', 'd.name'])
    .where('b.shopId', '=', shopId)
    .where('b.printer', '=', 1)
    .orderBy('b.id')
    .execute();
  return rows.map(({ id, name, onlineUntil }) => ({
    id,
    deviceName: name,
    online: isOnline(onlineUntil, ctx.now().toISOString()),
  }));
}

export async function newPrinterCode(
  write: ShopWrite,
  id: string,
): Promise<Pairing> {
  if (write.shop.practice)
    throw forbidden(cardDevicesReasons.realDeviceInPractice());
  if ((await readDevices(write)).some(device => device.id === id)) {
    throw badInput(bridgeReasons.idOfDevice());
  }
  await write.db
    .deleteFrom('bridges')
    .where('shopId', '=', write.shopId)
    .where('terminal', '=', 0)
    .where('tokenHash', 'is', null)
    .where('codeExpiresAt', '<', write.ctx.now().toISOString())
    .execute();
  const others = await write.db
    .selectFrom('bridges')
    .select('id')
    .where('shopId', '=', write.shopId)
    .where('terminal', '=', 0)
    .where('id', '!=', id)
    .execute();
  if (others.length >= MAX_PRINTER_BRIDGES) {
    throw badInput(
      bridgeReasons.tooManyPrinters({ most: MAX_PRINTER_BRIDGES }),
    );
  }
  return newPairingCode(write, { id, terminal: 0 });
}

export async function removePrinter(
  write: ShopWrite,
  id: string,
): Promise<void> {
  const bridge = await findRow(write.db, 'bridges', write.shopId, id);
  if (!bridge || bridge.terminal)
    throw notFound(bridgeReasons.printerNotFound());
  await revokeBridge(write, id);
}

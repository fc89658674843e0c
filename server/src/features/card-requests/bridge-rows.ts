import { Refusal } from '@consign/domain/api/refusal';
import { bridgeReasons } from '@consign/domain/bridge/reasons';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { hashSecret, shopOfToken } from '../../secrets';

import type { BridgeRow } from './bridge-tables';
import { wake } from './long-poll';

export const isOnline = (onlineUntil: string | null, now: string): boolean =>
  onlineUntil !== null && onlineUntil > now;

export async function bridgeOfToken(db: Db, token: string): Promise<BridgeRow> {
  const bridge = await db
    .selectFrom('bridges')
    .selectAll()
    .where('shopId', '=', shopOfToken(token))
    .where('tokenHash', '=', hashSecret(token))
    .executeTakeFirst();
  if (bridge) return bridge;
  throw new Refusal(401, 'unauthorized', bridgeReasons.revoked());
}

export async function updateBridge(
  { db, shopId }: Pick<ShopWrite, 'db' | 'shopId'>,
  id: string,
  changes: Partial<BridgeRow>,
): Promise<void> {
  await db
    .updateTable('bridges')
    .set(changes)
    .where('shopId', '=', shopId)
    .where('id', '=', id)
    .execute();
}

export async function announceWork(
  write: ShopWrite,
  id: string,
): Promise<void> {
  await updateBridge(write, id, { hasWork: 1 });
  wake(write, id);
}

export async function revokeBridge(
  write: ShopWrite,
  id: string,
): Promise<void> {
  await write.db
    .deleteFrom('bridges')
    .where('shopId', '=', write.shopId)
    .where('id', '=', id)
    .execute();
  wake(write, id);
}

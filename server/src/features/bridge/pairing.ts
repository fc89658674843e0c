import { randomInt } from 'node:crypto';

import { badInput, conflict, Refusal } from '@consign/domain/api/refusal';
import type { RouteParsed, RouteReply } from '@consign/domain/api/route';
import {
  CODE_LENGTH,
  CODE_LETTERS,
  plainCode,
} from '@consign/domain/bridge/command';
import type { pairBridge } from '@consign/domain/bridge/protocol';
import { type Pairing, PAIRING_MINUTES } from '@consign/domain/bridge/schemas';
import { instantAfter } from '@consign/domain/time/shop-time';

import type { Context } from '../../context';
import { type ShopWrite, writeShop } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { hashSecret, newShopToken } from '../../secrets';
import { readDevice } from '../card-devices/device-rows';

import { updateBridge } from './bridges';
import { wake } from './long-poll';
import type { BridgeRow } from './tables';

/** Gives a bridge a new code. One that is paired keeps working until the code is used. */
export async function newPairingCode(
  write: ShopWrite,
  { id, terminal }: Pick<BridgeRow, 'id' | 'terminal'>,
): Promise<Pairing> {
  const code = Array.from({ length: CODE_LENGTH }, () =>
    CODE_LETTERS.charAt(randomInt(CODE_LETTERS.length)),
  ).join('');
  const codeExpiresAt = instantAfter(write.now, PAIRING_MINUTES * 60_000);
  const fields = { codeHash: hashSecret(code), codeExpiresAt };
  await write.db
    .insertInto('bridges')
    .values({
      shopId: write.shopId,
      id,
      terminal,
      printer: 0,
      hasWork: 0,
      ...fields,
    })
    .onConflict(clash => clash.columns(['shopId', 'id']).doUpdateSet(fields))
    .execute();
  return {
    pairingCode: code.replace(/(.{4})(?=.)/g, '$1-'),
    pairingExpiresAt: codeExpiresAt,
  };
}

async function bridgeOfCode(db: Db, code: string, now: string) {
  const bridge = await db
    .selectFrom('bridges')
    .selectAll()
    .where('codeHash', '=', hashSecret(plainCode(code)))
    .where('codeExpiresAt', '>', now)
    .executeTakeFirst();
  if (bridge) return bridge;
  throw new Refusal(
    401,
    'bad_code',
    `This pairing code is wrong, used, or more than ${PAIRING_MINUTES} minutes old. Make a new one in Settings.`,
  );
}

/** The bridge that is replaced could no longer report the answer that it waits for. */
async function assertNoAnswerAwaited(write: ShopWrite, deviceId: string) {
  const { name, online, busyWith } = await readDevice(write, deviceId);
  if (!online || !busyWith) return;
  throw conflict(
    'device_busy',
    `${name} is in the middle of a payment. Finish it, or clear the device in Settings, then run this command again.`,
  );
}

export async function redeemPairingCode(
  ctx: Context,
  { code, terminal }: RouteParsed<typeof pairBridge>['body'],
): Promise<RouteReply<typeof pairBridge>> {
  const { shopId } = await bridgeOfCode(ctx.db, code, ctx.now().toISOString());
  return writeShop(ctx, { shopId }, async write => {
    // Again under the lock, so that only one of two bridges gets it.
    const bridge = await bridgeOfCode(write.db, code, write.now);
    if (Boolean(bridge.terminal) !== terminal) {
      throw badInput(
        terminal
          ? 'This code is for a printer alone. For a terminal, take the code in Settings, Card devices.'
          : 'This code is for a card terminal. Add --terminal HOST:PORT.',
      );
    }
    if (terminal) await assertNoAnswerAwaited(write, bridge.id);
    const token = newShopToken(shopId);
    await updateBridge(write, bridge.id, {
      tokenHash: hashSecret(token),
      codeHash: null,
      codeExpiresAt: null,
      onlineUntil: null,
    });
    wake(write, bridge.id);
    return { bridgeId: bridge.id, token, shopName: write.shop.name };
  });
}

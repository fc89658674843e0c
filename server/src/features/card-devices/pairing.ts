import { randomInt } from 'node:crypto';

import { badInput, conflict, Refusal } from '@consign/domain/api/refusal';
import type { RouteParsed, RouteReply } from '@consign/domain/api/route';
import {
  CODE_LENGTH,
  CODE_LETTERS,
  plainCode,
} from '@consign/domain/bridge/command';
import type { pairBridge } from '@consign/domain/bridge/protocol';
import { bridgeReasons } from '@consign/domain/bridge/reasons';
import { type Pairing, PAIRING_MINUTES } from '@consign/domain/bridge/schemas';
import { instantAfter } from '@consign/domain/time/shop-time';

import type { Context } from '../../context';
import { type ShopWrite, writeShop } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { hashSecret, newShopToken } from '../../secrets';
import { updateBridge } from '../card-requests/bridge-rows';
import type { BridgeRow } from '../card-requests/bridge-tables';
import { readDevice } from '../card-requests/device-rows';
import { wake } from '../card-requests/long-poll';

/** Gives a bridge a new code. One that is paired keeps working until the code is used. */
export async function newPairingCode(
  write: ShopWrite,
  { id, terminal }: Pick<BridgeRow, 'id' | 'terminal'>,
): Promise<Pairing> {
  const code = Array.from({ length: CODE_LENGTH }, () =>
    CODE_LETTERS.charAt(randomInt(CODE_LETTERS.length)),
  ).join('');
  const codeExpiresAt = instantAfter(write.ctx.now(), PAIRING_MINUTES * 60_000);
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
    bridgeReasons.badCode({ minutes: PAIRING_MINUTES }),
  );
}

/** The bridge that is replaced could no longer report the answer that it waits for. */
async function assertNoAnswerAwaited(write: ShopWrite, deviceId: string) {
  const { name, online, busyWith } = await readDevice(write, deviceId);
  if (!online || !busyWith) return;
  throw conflict('device_busy', bridgeReasons.midPayment({ name }));
}

export async function redeemPairingCode(
  ctx: Context,
  { code, terminal }: RouteParsed<typeof pairBridge>['body'],
): Promise<RouteReply<typeof pairBridge>> {
  const { shopId } = await bridgeOfCode(ctx.db, code, ctx.now().toISOString());
  return writeShop(ctx, { shopId }, async write => {
    // Again under the lock, so that only one of two bridges gets it.
    const bridge = await bridgeOfCode(write.db, code, ctx.now().toISOString());
    if (Boolean(bridge.terminal) !== terminal) {
      throw badInput(
        terminal ? bridgeReasons.printerCode() : bridgeReasons.terminalCode(),
      );
    }
    if (terminal) await assertNoAnswerAwaited(write, bridge.id);
    const token = newShopToken(shopId);
    await updateBridge(write, bridge.id, {
      tokenHash: hashSecret(token),
      codeHash: null,
      codeExpiresAt: null,
      onlineUntil: null,
      terminalAddress: null,
    });
    wake(write, bridge.id);
    return { bridgeId: bridge.id, token, shopName: write.shop.name };
  });
}

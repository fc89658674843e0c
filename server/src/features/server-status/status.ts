import { isWellBefore } from '@consign/domain/server-status/clock';
import type {
  ServerStatus,
  ServerTodo,
} from '@consign/domain/server-status/routes';
import { VERSION } from '@consign/domain/version';

import type { Context } from '../../context';
import type { Session } from '../accounts/sessions';
import { readShop } from '../accounts/shops';
import type { ShopRow } from '../accounts/tables';

import { backupProblem, backupStatus } from './daily-backup';

/** The shop's latest date, if the clock is before it. */
export function clockBehind(
  { createdAt, lastEntryAt }: Pick<ShopRow, 'createdAt' | 'lastEntryAt'>,
  now: Date,
): string | null {
  const latest = lastEntryAt || createdAt;
  return isWellBefore(now.toISOString(), latest) ? latest : null;
}

export async function readServerStatus(
  ctx: Context,
  { shopId, role }: Session,
): Promise<ServerStatus> {
  const shop = await readShop(ctx.db, shopId);
  const { lostFrom: from, lostUntil: until } = shop;
  return {
    version: VERSION,
    now: ctx.now().toISOString(),
    backup: role === 'owner' && !shop.practice ? await backupStatus(ctx) : null,
    lostPeriod: from && until ? { from, until } : null,
    clockBehind: clockBehind(shop, ctx.now()),
    entriesHeldAt: shop.entriesHeldAt,
    unverified: shop.unverified === 1 && !shop.practice,
  };
}

export async function serverTodos(
  ctx: Context,
  { shopId, role }: Session,
): Promise<ServerTodo[]> {
  if (role !== 'owner') return [];
  const shop = await readShop(ctx.db, shopId);
  if (shop.practice) return [];
  const due: [ServerTodo, unknown][] = [
    ['restore', shop.lostFrom],
    ['clock', shop.entriesHeldAt ?? clockBehind(shop, ctx.now())],
    ['backup', backupProblem(ctx)],
    ['verify', shop.unverified],
  ];
  return due.filter(([, isDue]) => isDue).map(([todo]) => todo);
}

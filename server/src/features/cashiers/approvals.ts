import { randomUUID } from 'node:crypto';

import type { ApprovalScope } from '@consign/domain/cashiers/schemas';
import { instantAfter } from '@consign/domain/time/shop-time';

import type { Context } from '../../context';
import type { ShopWrite } from '../../db/shop-write';
import type { Session } from '../accounts/sessions';

const VALID_MS = 15 * 60_000;

/** Gives the approval's id. */
export async function saveApproval(
  ctx: Context,
  { shopId, userId: cashierId }: Session,
  ownerId: string,
  scope: ApprovalScope,
): Promise<string> {
  const id = randomUUID();
  const expiresAt = instantAfter(ctx.now(), VALID_MS);
  await ctx.db
    .insertInto('approvals')
    .values({ ...scope, shopId, id, ownerId, cashierId, expiresAt })
    .execute();
  return id;
}

/** The owner who allowed the writer to do this, or null. */
export async function approverOf(
  write: ShopWrite,
  approvalId: string | null | undefined,
  { kind, saleId, amount }: ApprovalScope,
): Promise<string | null> {
  if (!approvalId) return null;
  const approval = await write.db
    .selectFrom('approvals')
    .select('ownerId')
    .where('shopId', '=', write.shopId)
    .where('id', '=', approvalId)
    .where('cashierId', '=', write.userId)
    .where('kind', '=', kind)
    .where('saleId', '=', saleId)
    .where('amount', '>=', amount)
    .where('expiresAt', '>', write.ctx.now().toISOString())
    .executeTakeFirst();
  return approval?.ownerId ?? null;
}
